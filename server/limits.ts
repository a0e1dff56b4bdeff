import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { fromNow, type Database } from './database';
import type { Keys } from './keys';
import { Refusal } from './refusal';

export const HOUR_MS = 3_600_000;

const PER_HOUR = { wrongCodes: 20, restoreRequests: 30, mailsToAddress: 6, invitations: 30, events: 1000 };
type Limit = keyof typeof PER_HOUR;

/** Rate limits. They are counted in the database, so they hold over all copies of the server. */
export class Limits {
  constructor(
    private readonly db: Database,
    private readonly keys: Keys,
  ) {}

  async take(limit: Limit, subject: string): Promise<void> {
    const { count } = await this.db
      .insertInto('limits')
      .values({ key: this.keys.hash(limit, subject), count: 1, expiresAt: fromNow(HOUR_MS) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when limits.expires_at > now() then limits.count + 1 else 1 end`,
          expiresAt: sql`case when limits.expires_at > now() then limits.expires_at else excluded.expires_at end`,
        }),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    if (count > PER_HOUR[limit]) throw new Refusal('too_many_tries');
  }

  /** Counts the guess before it is checked, so that parallel guesses gain nothing. A right one is free. */
  async guess<Result>(network: string, check: () => Promise<Result>): Promise<Result> {
    await this.take('wrongCodes', network);
    const result = await check();
    await this.db
      .updateTable('limits')
      .set({ count: sql`count - 1` })
      .where('key', '=', this.keys.hash('wrongCodes', network))
      .execute();
    return result;
  }
}

/** One IPv6 customer holds a whole /64, and could otherwise use a new address for each request. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
