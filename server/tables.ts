import type { Generated } from 'kysely';
import type { PaidTier } from '../src/model/entitlement';
import type { Role } from '../src/model/family';
import type { Platform } from '../src/model/platform';
import type { TelemetryEvent } from '../src/model/telemetry';

export interface Tables {
  purchases: {
    id: Generated<string>;
    tier: PaidTier;
    installId: string;
    email: string;
    paidAt: Generated<Date>;
  };
  orders: {
    id: Generated<string>;
    installId: string;
    tier: PaidTier;
    amount: number;
    currency: string;
    /** From `settling` on, money may have moved: the order no longer changes and is never deleted. */
    state: Generated<'pending' | 'settling' | 'paid' | 'declined'>;
    /** The purchase that the order upgrades or, once it is paid, the one that it made. */
    purchaseId: string | null;
    /** Empty until the order is confirmed. */
    email: Generated<string>;
    platform: Platform | null;
    declineReason: string | null;
    /** Until then, one copy of the server is asking the billing service. */
    leasedUntil: Generated<Date>;
    createdAt: Generated<Date>;
    settledAt: Date | null;
  };
  seats: {
    id: Generated<string>;
    purchaseId: string;
    installId: string;
    role: Role;
    name: string | null;
    platform: Platform | null;
    joinedAt: Generated<Date>;
  };
  codes: { hash: Buffer; purchaseId: string; invitedBy: string | null; expiresAt: Date };
  limits: { key: Buffer; count: number; expiresAt: Date };
  telemetry: { event: TelemetryEvent; receivedAt: Generated<Date> };
}
