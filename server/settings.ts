import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';
import { LIST_PRICES } from '../src/model/purchase';

function text(isRight: (value: string) => boolean, message: string) {
  return v.pipe(v.string(), v.check(isRight, message));
}

function isListOfNetworks(list: string): boolean {
  return list.split(/\s*,\s*/).every((entry) => ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry));
}

function wholeNumber(min: number, max: number, fallback: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.optional(
    v.pipe(
      v.string(),
      v.digits(message),
      v.transform(Number),
      v.minValue(min, message),
      v.maxValue(max, message),
    ),
    String(fallback),
  );
}

const SigningKey = v.pipe(
  v.string(),
  v.rawTransform(({ dataset: { value: file }, addIssue, NEVER }) => {
    const expected = 'must name a P-256 private key in PEM, as `npm run server:keys` makes';
    try {
      const key = createPrivateKey(readFileSync(file));
      if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
      addIssue({ message: `${expected} (this is another kind of key)` });
    } catch (error) {
      addIssue({ message: `${expected} (${String(error)})` });
    }
    return NEVER;
  }),
);

const MAX_AMOUNT = 99_999_999;

const Settings = v.pipe(
  v.object(
    {
      DATABASE_URL: text((url) => /^postgres(ql)?:\/\//.test(url), 'must be a postgres:// address'),
      SMTP_URL: text(
        (url) => /^smtps?:\/\/./.test(url) && URL.canParse(url),
        'must be an smtp:// or smtps:// address',
      ),
      MAIL_FROM: text((sender) => sender.includes('@'), 'must be an e-mail address'),
      SIGNING_KEY_FILE: SigningKey,
      SETTLEMENT: text(
        (url) => url === 'on-confirm' || (/^https?:/.test(url) && URL.parse(url)?.username === ''),
        'must be "on-confirm", or the https:// address of a billing service with no login in it',
      ),
      SETTLEMENT_TOKEN: v.optional(v.string()),
      PORT: wholeNumber(0, 65535, 8080),
      HOST: v.optional(v.string(), '127.0.0.1'),
      TRUST_PROXY: v.optional(
        text(isListOfNetworks, 'must be IP addresses or CIDR ranges, separated by commas'),
      ),
      PRICE_CORE: wholeNumber(1, MAX_AMOUNT, LIST_PRICES.core),
      PRICE_DEVELOPER: wholeNumber(1, MAX_AMOUNT, LIST_PRICES.developer),
      CURRENCY: v.optional(
        v.pipe(
          v.string(),
          v.toUpperCase(),
          v.values(Intl.supportedValuesOf('currency'), 'must be a currency code such as EUR'),
        ),
        LIST_PRICES.currency,
      ),
    },
    'is missing',
  ),
  v.forward(
    v.check((settings) => settings.PRICE_DEVELOPER > settings.PRICE_CORE, 'must be above PRICE_CORE'),
    ['PRICE_DEVELOPER'],
  ),
);
export type Settings = v.InferOutput<typeof Settings>;

/** Throws an error that names every setting that is missing or wrong. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const parsed = v.safeParse(Settings, Object.fromEntries(given), { abortPipeEarly: true });
  if (parsed.success) return parsed.output;
  throw new Error(parsed.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'));
}
