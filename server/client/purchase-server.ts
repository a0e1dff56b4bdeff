import * as v from 'valibot';
import type { Services } from '../../src/engine/ports';
import type { PaymentProvider } from '../../src/engine/ports/payment-provider';
import { Family, Invitation } from '../../src/model/family';
import { Order } from '../../src/model/purchase';
import { Connection } from './connection';

const Done = v.pipe(
  v.object({ status: v.string() }),
  v.transform(() => undefined),
);
const TokenReply = v.object({ token: v.string() });
const EntitlementReply = v.object({ token: v.nullable(v.string()) });
const FamilyReply = v.object({ family: v.nullable(Family) });

/** The real `PaymentProvider` and `Telemetry`. A build that could not check a token takes no payment. */
export function purchaseServer({ url, publicKey = '' }: { url?: string; publicKey?: string }): Services {
  const server = new Connection(publicKey ? url : undefined);
  return {
    payments: paymentProvider(server),
    telemetry: { send: (event) => server.post('/telemetry', event, Done) },
    publicKey,
  };
}

function paymentProvider(server: Connection): PaymentProvider {
  return {
    order: ({ installId }, tier) => server.post('/purchase', { tier, installId }, Order),
    confirm: (install, orderId, email) =>
      server.post('/purchase/confirm', { ...install, orderId, email }, Done),
    entitlement: async ({ installId }) =>
      (await server.get('/entitlement', installId, EntitlementReply)).token,
    sendRestoreCode: (email, language) => server.post('/restore', { email, language }, Done),
    restore: async (install, code) =>
      (await server.post('/restore/verify', { ...install, code }, TokenReply)).token,
    family: async ({ installId }) => (await server.get('/family', installId, FamilyReply)).family,
    invite: ({ installId }) => server.post('/family/invite', { installId }, Invitation),
    join: async (install, code, name) =>
      (await server.post('/family/join', { ...install, code, name }, TokenReply)).token,
    removeSeat: ({ installId }, seatId) => server.post('/family/remove', { installId, seatId }, Done),
  };
}
