import type { Database } from './database';

/** The seat that gives an install its tier: the one in its best purchase, and its own before a shared one. */
export function bestSeat(db: Database, installId: string) {
  return db
    .selectFrom('seats')
    .innerJoin('purchases', 'purchases.id', 'seats.purchaseId')
    .select(['seats.id', 'purchaseId', 'role', 'tier'])
    .where('seats.installId', '=', installId)
    .orderBy('tier', 'desc')
    .orderBy('role', 'desc')
    .orderBy('joinedAt')
    .executeTakeFirst();
}

/** Oldest first. */
export function seatsOf(db: Database, purchaseId: string) {
  return db
    .selectFrom('seats')
    .selectAll()
    .where('purchaseId', '=', purchaseId)
    .orderBy('joinedAt')
    .execute();
}

/** A purchase's seats change only under this lock, which is what keeps them within the cap. */
export function lockPurchase(trx: Database, purchaseId: string) {
  return trx
    .selectFrom('purchases')
    .select(['id as purchaseId', 'tier'])
    .where('id', '=', purchaseId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
