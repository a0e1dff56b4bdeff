import { DAY_MS } from '../src/model/basics';
import { fromNow, NOW, type Database } from './database';

const TELEMETRY_DAYS = 30;
const UNCONFIRMED_ORDER_DAYS = 1;

export async function forgetExpired(db: Database): Promise<void> {
  await db.deleteFrom('codes').where('expiresAt', '<', NOW).execute();
  await db.deleteFrom('limits').where('expiresAt', '<', NOW).execute();
  await db.deleteFrom('telemetry').where('receivedAt', '<', daysAgo(TELEMETRY_DAYS)).execute();
  await db
    .deleteFrom('orders')
    .where('state', '=', 'pending')
    .where('createdAt', '<', daysAgo(UNCONFIRMED_ORDER_DAYS))
    .execute();
}

function daysAgo(days: number) {
  return fromNow(-days * DAY_MS);
}
