import type { PurchaseProblem } from '../src/model/problem';

const REFUSALS: Record<PurchaseProblem, [status: number, message: string]> = {
  wrong_code: [400, 'The code is wrong, used or expired.'],
  declined: [402, 'The payment was declined.'],
  not_buyer: [403, 'Only the buyer can do this.'],
  order_expired: [404, 'This install has no such order, or its price has changed. Order again.'],
  already_owned: [409, 'This install already has that tier.'],
  payment_pending: [409, 'A payment is still being settled. Try again shortly.'],
  family_full: [409, 'The purchase has no place left for another install.'],
  too_many_tries: [429, 'Too many tries. Try again in an hour.'],
  server_unavailable: [503, 'A service that the server needs does not answer. Try again shortly.'],
};

/** A request that is understood and turned down. Thrown in a transaction, it also rolls that back. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: PurchaseProblem,
    readonly reason?: string,
  ) {
    super(REFUSALS[code][1]);
    this.status = REFUSALS[code][0];
  }
}
