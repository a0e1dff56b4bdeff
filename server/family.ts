import { tierCovers } from '../src/model/entitlement';
import { MAX_INSTALLS } from '../src/model/family';
import type { Codes } from './codes';
import type { Database } from './database';
import type { Limits } from './limits';
import { Refusal } from './refusal';
import type { JoinRequest } from './requests';
import { bestSeat, lockPurchase, seatsOf } from './seats';

/** Shares a purchase among installs. */
export class Families {
  constructor(
    private readonly db: Database,
    private readonly codes: Codes,
    private readonly limits: Limits,
  ) {}

  async of(installId: string) {
    const own = await bestSeat(this.db, installId);
    if (!own) return null;
    const seats = (await seatsOf(this.db, own.purchaseId)).map(({ id, role, name, platform, joinedAt }) => {
      return { id, role, name, platform, joinedAt, isThisInstall: id === own.id };
    });
    return { role: own.role, seats };
  }

  async invite(installId: string) {
    await this.limits.take('invitations', installId);
    return this.db.transaction().execute(async (trx) => {
      const { own, seats } = await lockFamily(trx, installId);
      if (own.role !== 'buyer') throw new Refusal('not_buyer');
      if (seats.length >= MAX_INSTALLS) throw new Refusal('family_full');
      return this.codes.issue(trx, 'invitation', own.purchaseId, own.id);
    });
  }

  join({ code, installId, name, platform }: JoinRequest) {
    return this.db.transaction().execute(async (trx) => {
      const purchase = await this.codes.redeem(trx, 'invitation', code);
      const { purchaseId } = purchase;
      const own = await bestSeat(trx, installId);
      if (own && tierCovers(own.tier, purchase.tier)) throw new Refusal('already_owned');
      if ((await seatsOf(trx, purchaseId)).length >= MAX_INSTALLS) throw new Refusal('family_full');
      await trx
        .insertInto('seats')
        .values({ purchaseId, installId, role: 'member', name: name || null, platform })
        .execute();
      return purchase;
    });
  }

  /** A buyer can remove any install, and a member only their own. Its open invitations go with it. */
  remove(installId: string, seatId: string): Promise<void> {
    return this.db.transaction().execute(async (trx) => {
      const { own } = await lockFamily(trx, installId);
      if (own.role !== 'buyer' && own.id !== seatId) throw new Refusal('not_buyer');
      await trx
        .deleteFrom('seats')
        .where('id', '=', seatId)
        .where('purchaseId', '=', own.purchaseId)
        .execute();
    });
  }
}

async function lockFamily(trx: Database, installId: string) {
  const best = await bestSeat(trx, installId);
  if (!best) throw new Refusal('not_buyer');
  await lockPurchase(trx, best.purchaseId);
  const seats = await seatsOf(trx, best.purchaseId);
  // The install may have been removed while it waited for the lock.
  const own = seats.find((seat) => seat.id === best.id);
  if (!own) throw new Refusal('not_buyer');
  return { own, seats };
}
