import type { Install, PaymentProvider } from '../../src/engine/ports/payment-provider';
import { DAY_MS, dateTime } from '../../src/model/basics';
import type { PaidTier } from '../../src/model/entitlement';
import { MAX_INSTALLS, type Family, type Role, type Seat } from '../../src/model/family';
import { Problem } from '../../src/model/problem';
import { LIST_PRICES, priceOf } from '../../src/model/purchase';
import { FIXED_TOKENS } from './fixed-tokens';

const OWN_SEAT = 'own';
const ANY_CODE = 'TEST-TEST-TEST';

/** Approves every purchase at once. Any code unlocks Developer, and every invitation is taken up. */
export class LocalPaymentProvider implements PaymentProvider {
  private role: Role = 'buyer';
  private invited: Seat[] = [];
  private invitations = 0;

  constructor(private tier?: PaidTier) {}

  order(_install: Install, tier: PaidTier) {
    const upgradeFrom = this.role === 'buyer' ? this.tier : undefined;
    return Promise.resolve({ orderId: tier, price: priceOf(LIST_PRICES, tier, upgradeFrom) });
  }

  async confirm(_install: Install, orderId: string) {
    await this.attach(orderId === 'core' ? 'core' : 'developer', 'buyer');
  }

  entitlement() {
    return Promise.resolve(this.tier ? FIXED_TOKENS[this.tier] : null);
  }

  sendRestoreCode() {
    console.log(`No mail is sent in development. Enter the code ${ANY_CODE}.`);
    return Promise.resolve();
  }

  restore() {
    return this.attach('developer', 'buyer');
  }

  join() {
    return this.attach('developer', 'member');
  }

  family({ platform }: Install): Promise<Family | null> {
    const own = { ...newSeat(OWN_SEAT), role: this.role, platform, isThisInstall: true };
    return Promise.resolve(this.tier ? { role: this.role, seats: [own, ...this.invited] } : null);
  }

  invite() {
    if (this.invited.length + 1 >= MAX_INSTALLS) return Promise.reject(new Problem('family_full'));
    this.invited.push(newSeat(`invited-${++this.invitations}`));
    return Promise.resolve({ code: ANY_CODE, expiresAt: dateTime(Date.now() + DAY_MS) });
  }

  removeSeat(_install: Install, seatId: string) {
    if (seatId === OWN_SEAT) this.tier = undefined;
    this.invited = this.invited.filter((seat) => seat.id !== seatId);
    return Promise.resolve();
  }

  private attach(tier: PaidTier, role: Role) {
    this.tier = tier;
    this.role = role;
    return Promise.resolve(FIXED_TOKENS[tier]);
  }
}

function newSeat(id: string): Seat {
  const joinedAt = dateTime(Date.now());
  return { id, role: 'member', name: null, platform: 'ios', joinedAt, isThisInstall: false };
}
