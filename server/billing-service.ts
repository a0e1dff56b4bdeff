import * as v from 'valibot';
import type { PaidTier } from '../src/model/entitlement';
import type { Price } from '../src/model/purchase';

const PATIENCE_MS = 7000;
const MAX_REASON_LENGTH = 300;

const Verdict = v.variant('status', [
  v.object({ status: v.literal('paid') }),
  v.object({
    status: v.literal('declined'),
    reason: v.nullish(
      v.pipe(
        v.string(),
        v.transform((reason) => reason.slice(0, MAX_REASON_LENGTH).replace(/\p{Cc}+/gu, ' ')),
      ),
    ),
  }),
]);
export type Verdict = v.InferOutput<typeof Verdict>;

/** Takes the money for an order. It rejects when the outcome is not known. */
export type BillingService = (charge: {
  orderId: string;
  tier: PaidTier;
  price: Price;
  email: string;
}) => Promise<Verdict>;

export function billingService(settlement: string, token: string | undefined): BillingService {
  if (settlement === 'on-confirm') return () => Promise.resolve({ status: 'paid' });
  return async (charge) => {
    try {
      const response = await fetch(settlement, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'idempotency-key': charge.orderId,
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(charge),
        redirect: 'error',
        signal: AbortSignal.timeout(PATIENCE_MS),
      });
      // Only a spelled-out verdict counts: a proxy's own "200 OK" must not unlock anything.
      const verdict = v.parse(Verdict, await response.json());
      if (response.ok || (response.status === 402 && verdict.status === 'declined')) return verdict;
    } catch (cause) {
      throw new NoVerdict('The billing service did not answer with a verdict.', { cause });
    }
    throw new NoVerdict('The billing service answered with an error.');
  };
}

export class NoVerdict extends Error {}
