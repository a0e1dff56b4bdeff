import type { PaidTier } from '../../model/entitlement';
import type { Family, Invitation } from '../../model/family';
import type { Platform } from '../../model/platform';
import type { Order } from '../../model/purchase';
import type { Language } from '../../model/settings';

/** Who asks. There is no sign-in: the install's random id stands for the buyer. */
export interface Install {
  installId: string;
  platform: Platform;
}

/** Sells the tiers. A refusal, or no answer, rejects with a `Problem` whose code is a `PurchaseProblem`. */
export interface PaymentProvider {
  order(install: Install, tier: PaidTier): Promise<Order>;
  /** Pays for the order. Repeating it never pays twice. */
  confirm(install: Install, orderId: string, email: string): Promise<void>;
  /** The install's signed token, if it has a purchase. */
  entitlement(install: Install): Promise<string | null>;
  sendRestoreCode(email: string, language: Language): Promise<void>;
  /** Attaches the install to the purchase that the mailed code stands for, and gives its token. */
  restore(install: Install, code: string): Promise<string>;
  family(install: Install): Promise<Family | null>;
  invite(install: Install): Promise<Invitation>;
  /** Attaches the install to the inviter's purchase, and gives its token. */
  join(install: Install, code: string, name?: string): Promise<string>;
  removeSeat(install: Install, seatId: string): Promise<void>;
}
