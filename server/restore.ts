import { MAX_INSTALLS } from '../src/model/family';
import type { Language } from '../src/model/settings';
import type { Background } from './background';
import type { Codes } from './codes';
import type { Database } from './database';
import type { Limits } from './limits';
import type { Mailer } from './mailer';
import type { VerifyRequest } from './requests';
import { bestSeat, seatsOf } from './seats';

/** Gives a purchase back to whoever can read the mail of an address that paid for it. */
export class Restores {
  constructor(
    private readonly db: Database,
    private readonly codes: Codes,
    private readonly limits: Limits,
    private readonly mailer: Mailer,
    private readonly background: Background,
  ) {}

  /** Nothing that the reply waits for looks at the purchases, so neither it nor its timing can tell of one. */
  async request(email: string, language: Language): Promise<void> {
    await this.mailer.check();
    await this.limits.take('mailsToAddress', email);
    this.background.run('restore mail', async () => {
      const purchase = await this.bestPurchaseOf(email);
      if (!purchase) return;
      const { code } = await this.codes.issue(this.db, 'restore', purchase.id);
      await this.mailer.sendRestoreCode(email, code, language);
    });
  }

  verify({ code, installId, platform }: VerifyRequest) {
    return this.db.transaction().execute(async (trx) => {
      const purchase = await this.codes.redeem(trx, 'restore', code);
      if (!installId) return purchase;
      const { purchaseId } = purchase;
      const others = (await seatsOf(trx, purchaseId)).filter((seat) => seat.installId !== installId);
      if (others.length >= MAX_INSTALLS) {
        // The buyer's oldest install is the likeliest to be gone. There is one: an invitation needs its inviter.
        const [oldest] = others.filter((seat) => seat.role === 'buyer');
        await trx.deleteFrom('seats').where('id', '=', oldest.id).execute();
      }
      await trx
        .insertInto('seats')
        .values({ purchaseId, installId, role: 'buyer', platform })
        .onConflict((conflict) =>
          conflict.columns(['installId', 'purchaseId']).doUpdateSet({ role: 'buyer' }),
        )
        .execute();
      return (await bestSeat(trx, installId)) ?? purchase;
    });
  }

  /** Of several purchases, the highest tier, and then the one with the most room. */
  private bestPurchaseOf(email: string) {
    return this.db
      .selectFrom('purchases')
      .innerJoin('orders', 'orders.purchaseId', 'purchases.id')
      .select('purchases.id')
      .where('orders.email', '=', email)
      .where('orders.state', '=', 'paid')
      .orderBy('purchases.tier', 'desc')
      .orderBy((query) =>
        query
          .selectFrom('seats')
          .select(query.fn.countAll().as('taken'))
          .whereRef('seats.purchaseId', '=', 'purchases.id'),
      )
      .executeTakeFirst();
  }
}
