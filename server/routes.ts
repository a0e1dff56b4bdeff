import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { TelemetryEvent } from '../src/model/telemetry';
import type { Database } from './database';
import type { Families } from './family';
import type { Keys } from './keys';
import { networkOf, type Limits } from './limits';
import type { Orders } from './orders';
import {
  ConfirmRequest,
  InstallRequest,
  JoinRequest,
  PurchaseRequest,
  read,
  RemoveRequest,
  RestoreRequest,
  VerifyRequest,
} from './requests';
import type { Restores } from './restore';
import { bestSeat } from './seats';
import type { Settlement } from './settlement';

interface Parts {
  db: Database;
  keys: Keys;
  limits: Limits;
  orders: Orders;
  settlement: Settlement;
  restores: Restores;
  families: Families;
}

export function addRoutes(http: FastifyInstance, parts: Parts): void {
  const { db, keys, limits, orders, settlement, restores, families } = parts;

  http.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });

  http.post('/purchase', ({ body }) => {
    const { installId, tier } = read(PurchaseRequest, body);
    return orders.place(installId, tier);
  });

  http.post('/purchase/confirm', async ({ body }) => {
    await settlement.settle(await orders.confirm(read(ConfirmRequest, body)));
    return { status: 'paid' };
  });

  http.get('/entitlement', async ({ query }) => {
    const seat = await bestSeat(db, read(InstallRequest, query).installId);
    return { token: seat ? keys.token(seat) : null };
  });

  http.post('/restore', async ({ body, ip }) => {
    const { email, language } = read(RestoreRequest, body);
    await limits.take('restoreRequests', networkOf(ip));
    await restores.request(email, language);
    return { status: 'accepted' };
  });

  http.post('/restore/verify', async ({ body, ip }) => {
    const purchase = await limits.guess(networkOf(ip), () => restores.verify(read(VerifyRequest, body)));
    return { token: keys.token(purchase) };
  });

  http.get('/family', async ({ query }) => ({
    family: await families.of(read(InstallRequest, query).installId),
  }));

  http.post('/family/invite', ({ body }) => families.invite(read(InstallRequest, body).installId));

  http.post('/family/join', async ({ body, ip }) => {
    const purchase = await limits.guess(networkOf(ip), () => families.join(read(JoinRequest, body)));
    return { token: keys.token(purchase) };
  });

  http.post('/family/remove', async ({ body }) => {
    const { installId, seatId } = read(RemoveRequest, body);
    await families.remove(installId, seatId);
    return { status: 'removed' };
  });

  http.post('/telemetry', async ({ body, ip }) => {
    const event = read(TelemetryEvent, body);
    await limits.take('events', networkOf(ip));
    await db.insertInto('telemetry').values({ event }).execute();
    return { status: 'stored' };
  });
}
