import { setTimeout as sleep } from 'node:timers/promises';
import type { BillingService, Verdict } from './billing-service';
import { fromNow, NOW, type Database } from './database';
import { orderOf, withInstallLocked, type OrderRow } from './orders';
import { Refusal } from './refusal';

/** Longer than the billing service is waited for, so a lease runs out only when its holder has died. */
const LEASE_MS = 20_000;
const WAIT_MS = 8000;
const POLL_MS = 50;
const RESUMED_AT_ONCE = 20;

/**
 * Turns a confirmed order into a purchase or a decline, once. Whoever holds the order's lease asks the billing
 * service, and the others wait for the outcome. Unlike a lock, a lease ties up no database connection meanwhile.
 */
export class Settlement {
  constructor(
    private readonly db: Database,
    private readonly charge: BillingService,
  ) {}

  async settle(confirmed: OrderRow): Promise<void> {
    const deadline = Date.now() + WAIT_MS;
    let order = confirmed;
    while (order.state === 'settling') {
      if (Date.now() > deadline) throw new Refusal('payment_pending');
      if (!(await this.attempt(order.id))) await sleep(POLL_MS);
      order = await readOrder(this.db, order.id);
    }
    if (order.state === 'declined') throw new Refusal('declined', order.declineReason ?? undefined);
  }

  /** Finishes the orders that a crash or an outage left in doubt: their buyers may have been charged. */
  async resume(): Promise<void> {
    const inDoubt = await this.db
      .selectFrom('orders')
      .select('id')
      .where('state', '=', 'settling')
      .orderBy('leasedUntil')
      .limit(RESUMED_AT_ONCE)
      .execute();
    const attempts = await Promise.allSettled(inDoubt.map(({ id }) => this.attempt(id)));
    for (const attempt of attempts) if (attempt.status === 'rejected') throw attempt.reason;
  }

  /** False if the order is settled, or someone else has its lease. */
  private async attempt(orderId: string): Promise<boolean> {
    const update = this.db.updateTable('orders').where('id', '=', orderId).where('state', '=', 'settling');
    const order = await update
      .set({ leasedUntil: fromNow(LEASE_MS) })
      .where('leasedUntil', '<=', NOW)
      .returningAll()
      .executeTakeFirst();
    if (!order) return false;
    const verdict = await this.charge({ ...orderOf(order), tier: order.tier, email: order.email }).catch(
      async (error: unknown) => {
        await update.set({ leasedUntil: NOW }).execute();
        throw error;
      },
    );
    await withInstallLocked(this.db, order.installId, (trx) => record(trx, order, verdict));
    return true;
  }
}

function readOrder(db: Database, orderId: string): Promise<OrderRow> {
  return db.selectFrom('orders').selectAll().where('id', '=', orderId).executeTakeFirstOrThrow();
}

async function record(trx: Database, order: OrderRow, verdict: Verdict): Promise<void> {
  // A holder that stalled past its lease can arrive here second.
  if ((await readOrder(trx, order.id)).state !== 'settling') return;
  const outcome =
    verdict.status === 'paid' ? { purchaseId: await grant(trx, order) } : { declineReason: verdict.reason };
  await trx
    .updateTable('orders')
    .set({ state: verdict.status, settledAt: NOW, ...outcome })
    .where('id', '=', order.id)
    .execute();
}

async function grant(
  trx: Database,
  { purchaseId, tier, installId, email, platform }: OrderRow,
): Promise<string> {
  if (purchaseId) {
    await trx.updateTable('purchases').set({ tier }).where('id', '=', purchaseId).execute();
    return purchaseId;
  }
  const { id } = await trx
    .insertInto('purchases')
    .values({ tier, installId, email })
    .returning('id')
    .executeTakeFirstOrThrow();
  await trx.insertInto('seats').values({ purchaseId: id, installId, role: 'buyer', platform }).execute();
  return id;
}
