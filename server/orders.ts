import { sql, type Selectable } from 'kysely';
import { tierCovers, type PaidTier } from '../src/model/entitlement';
import { priceOf, type Order, type PriceList } from '../src/model/purchase';
import { isUniqueViolation, type Database } from './database';
import { Refusal } from './refusal';
import type { ConfirmRequest } from './requests';
import { bestSeat } from './seats';
import type { Tables } from './tables';

export type OrderRow = Selectable<Tables['orders']>;
type Quote = Pick<OrderRow, 'amount' | 'currency' | 'purchaseId'>;

/** An order up to the buyer's confirmation. No money moves here. */
export class Orders {
  constructor(
    private readonly db: Database,
    private readonly prices: PriceList,
  ) {}

  /** Gives the install's open order for the tier again, unless its price is out of date. */
  place(installId: string, tier: PaidTier): Promise<Order> {
    return withInstallLocked(this.db, installId, async (trx) => {
      const quote = await this.quote(trx, installId, tier);
      const open = await trx
        .selectFrom('orders')
        .selectAll()
        .where((row) => row.and({ installId, tier }))
        .where('state', 'in', ['pending', 'settling'])
        .executeTakeFirst();
      if (open && (open.state === 'settling' || isSameQuote(open, quote))) return orderOf(open);
      if (open) await trx.deleteFrom('orders').where('id', '=', open.id).execute();
      return orderOf(
        await trx
          .insertInto('orders')
          .values({ installId, tier, ...quote })
          .returningAll()
          .executeTakeFirstOrThrow(),
      );
    });
  }

  /** Records the confirmation before anyone is asked for money, so that no payment can be forgotten. */
  confirm({ orderId, installId, email, platform }: ConfirmRequest): Promise<OrderRow> {
    const expired = () => new Refusal('order_expired');
    return withInstallLocked(this.db, installId, async (trx) => {
      const order = await trx
        .selectFrom('orders')
        .selectAll()
        .where((row) => row.and({ id: orderId, installId }))
        .executeTakeFirstOrThrow(expired);
      if (order.state !== 'pending') return order;
      if (!isSameQuote(order, await this.quote(trx, installId, order.tier))) throw expired();
      return trx
        .updateTable('orders')
        .set({ state: 'settling', email, platform })
        .where('id', '=', orderId)
        .returningAll()
        .executeTakeFirstOrThrow(expired)
        .catch((error: unknown) => {
          // The install is paying for the other tier, or another of the buyer's installs for this upgrade.
          throw isUniqueViolation(error) ? new Refusal('payment_pending') : error;
        });
    });
  }

  /** Only a buyer upgrades. A family member who wants more buys a purchase of their own. */
  private async quote(trx: Database, installId: string, tier: PaidTier): Promise<Quote> {
    const seat = await bestSeat(trx, installId);
    if (seat && tierCovers(seat.tier, tier)) throw new Refusal('already_owned');
    const upgraded = seat?.role === 'buyer' ? seat : undefined;
    return { ...priceOf(this.prices, tier, upgraded?.tier), purchaseId: upgraded?.purchaseId ?? null };
  }
}

/** A transaction in which none of the install's orders can change, so that a quote stays true. */
export function withInstallLocked<Result>(
  db: Database,
  installId: string,
  work: (trx: Database) => Promise<Result>,
) {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${installId}, 0))`.execute(trx);
    return work(trx);
  });
}

export function orderOf({ id, amount, currency }: OrderRow): Order {
  return { orderId: id, price: { amount, currency } };
}

function isSameQuote(one: Quote, other: Quote): boolean {
  return (
    one.amount === other.amount && one.currency === other.currency && one.purchaseId === other.purchaseId
  );
}
