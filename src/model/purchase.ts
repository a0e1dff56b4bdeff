import * as v from 'valibot';
import { Count, Id } from './basics';
import type { PaidTier } from './entitlement';

/** `amount` is in the currency's smallest unit, such as cents. */
export const Price = v.object({ amount: Count, currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)) });
export type Price = v.InferOutput<typeof Price>;

export type PriceList = Record<PaidTier, number> & { currency: string };

/** What the Paywall shows without asking the server, and what the server charges unless told otherwise. */
export const LIST_PRICES: PriceList = { core: 1499, developer: 2999, currency: 'USD' };

/** An upgrade of the buyer's own purchase costs the difference. */
export function priceOf(prices: PriceList, tier: PaidTier, upgradeFrom?: PaidTier): Price {
  return { amount: prices[tier] - (upgradeFrom ? prices[upgradeFrom] : 0), currency: prices.currency };
}

export const Order = v.object({ orderId: Id, price: Price });
export type Order = v.InferOutput<typeof Order>;

export const Email = v.pipe(
  v.string(),
  v.maxLength(1000),
  v.transform((typed) => typed.normalize('NFKC').replace(/\s/g, '').toLowerCase()),
  v.maxLength(254),
  v.rfcEmail(),
  v.regex(/\.[^.@]+$/),
);

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;

/** A restore code or an invitation code, however it was typed or pasted. */
export const Code = v.pipe(
  v.string(),
  v.maxLength(100),
  v.transform((typed) =>
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  ),
  v.length(CODE_LENGTH),
);
