import { randomInt } from 'node:crypto';
import { DAY_MS } from '../src/model/basics';
import { CODE_ALPHABET, CODE_LENGTH } from '../src/model/purchase';
import { fromNow, NOW, type Database } from './database';
import type { Keys } from './keys';
import { HOUR_MS } from './limits';
import { Refusal } from './refusal';
import { lockPurchase } from './seats';

// A restore code lasts as long as the limit on mails. So whoever uses up a buyer's mails leaves them a valid code.
const LIFE_MS = { restore: HOUR_MS, invitation: 7 * DAY_MS };
type Kind = keyof typeof LIFE_MS;

/** Single-use codes of 60 random bits. Only their hashes are stored. */
export class Codes {
  constructor(private readonly keys: Keys) {}

  async issue(db: Database, kind: Kind, purchaseId: string, invitedBy?: string) {
    const code = Array.from(
      { length: CODE_LENGTH },
      () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
    ).join('');
    const { expiresAt } = await db
      .insertInto('codes')
      .values({ hash: this.keys.hash(kind, code), purchaseId, invitedBy, expiresAt: fromNow(LIFE_MS[kind]) })
      .returning('expiresAt')
      .executeTakeFirstOrThrow();
    return { code: code.replace(/.{4}(?=.)/g, '$&-'), expiresAt };
  }

  /** Uses the code up and locks its purchase. If the transaction is rolled back, the code stays valid. */
  async redeem(trx: Database, kind: Kind, code: string) {
    const hash = this.keys.hash(kind, code);
    const found = await trx
      .selectFrom('codes')
      .select('purchaseId')
      .where('hash', '=', hash)
      .where('expiresAt', '>', NOW)
      .executeTakeFirst();
    if (!found) throw new Refusal('wrong_code');
    const purchase = await lockPurchase(trx, found.purchaseId);
    const { numDeletedRows } = await trx.deleteFrom('codes').where('hash', '=', hash).executeTakeFirst();
    if (!numDeletedRows) throw new Refusal('wrong_code');
    return purchase;
  }
}
