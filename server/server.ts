import { Background } from './background';
import { billingService } from './billing-service';
import { Codes } from './codes';
import { connect, migrate } from './database';
import { Families } from './family';
import { createHttp, type LogStream } from './http';
import { Keys } from './keys';
import { Limits } from './limits';
import { openMailer } from './mailer';
import { Orders } from './orders';
import { Restores } from './restore';
import { forgetExpired } from './retention';
import { addRoutes } from './routes';
import type { Settings } from './settings';
import { Settlement } from './settlement';

const UPKEEP_EVERY_MS = 60_000;

/** Wires the server's parts together, brings the database up to date and starts listening. */
export async function startServer(settings: Settings, log: LogStream) {
  const http = createHttp(settings.TRUST_PROXY, log);
  const db = connect(settings.DATABASE_URL);
  const keys = new Keys(settings.SIGNING_KEY_FILE);
  const mailer = await openMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const background = new Background(http.log);
  const codes = new Codes(keys);
  const limits = new Limits(db, keys);
  const prices = {
    core: settings.PRICE_CORE,
    developer: settings.PRICE_DEVELOPER,
    currency: settings.CURRENCY,
  };
  const settlement = new Settlement(db, billingService(settings.SETTLEMENT, settings.SETTLEMENT_TOKEN));
  addRoutes(http, {
    db,
    keys,
    limits,
    settlement,
    orders: new Orders(db, prices),
    restores: new Restores(db, codes, limits, mailer, background),
    families: new Families(db, codes, limits),
  });

  await migrate(db);
  const url = await http.listen({ host: settings.HOST, port: settings.PORT });

  function upkeep() {
    background.run('resuming orders', () => settlement.resume());
    background.run('clean-up', () => forgetExpired(db));
  }
  upkeep();
  const timer = setInterval(upkeep, UPKEEP_EVERY_MS);

  return {
    url,
    /** Takes no more requests, and lets those under way finish. */
    async close(): Promise<void> {
      clearInterval(timer);
      await http.close();
      await background.finish();
      await db.destroy();
    },
  };
}
