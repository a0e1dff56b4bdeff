import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import type { Secrets } from '../../../engine/ports/secrets';
import { Problem } from '../../../model/problem';
import { problemOfError } from '../files/errors';
import { LaunchError } from '../host/launch-error';

export const SECRETS_FILE = 'secrets.json';

const VERSION = 1;
const SecretsFile = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(VERSION), secrets: v.record(v.string(), v.string()) }),
);

/** Secrets in a file that only the user can read. It is replaced whole, so a crash never tears it. */
export function fileSecrets(dataFolder: string): Secrets {
  const file = path.join(dataFolder, SECRETS_FILE);
  const secrets = new Map(Object.entries(read(file)));

  function save(): Promise<void> {
    const text = JSON.stringify({ version: VERSION, secrets: Object.fromEntries(secrets) });
    try {
      writeFileSync(`${file}.new`, text, { mode: 0o600, flush: true });
      renameSync(`${file}.new`, file);
      return Promise.resolve();
    } catch (cause) {
      return Promise.reject(new Problem(problemOfError(cause), { path: file }, { cause }));
    }
  }

  return {
    get: (key) => Promise.resolve(secrets.get(key)),
    set(key, value) {
      secrets.set(key, value);
      return save();
    },
    delete(key) {
      secrets.delete(key);
      return save();
    },
  };
}

function read(file: string): Record<string, string> {
  if (!existsSync(file)) return {};
  const result = v.safeParse(SecretsFile, readFileSync(file, 'utf8'));
  if (result.success) return result.output.secrets;
  throw new LaunchError(
    `${file} is damaged, or from a newer version. Move it away, then get your purchase back with Restore in Settings.`,
  );
}
