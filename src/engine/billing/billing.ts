import { dateTime } from '../../model/basics';
import { tierCovers, type Entitlement, type PaidTier, type Tier } from '../../model/entitlement';
import type { Family, Invitation, Role } from '../../model/family';
import { Problem } from '../../model/problem';
import type { Order } from '../../model/purchase';
import type { Language } from '../../model/settings';
import type { Changes } from '../changes';
import type { Ports } from '../ports';
import type { Install } from '../ports/payment-provider';
import { verifiedClaims } from './token';
import { Wallet, type KeptToken } from './wallet';

type BillingPorts = Pick<Ports, 'payments' | 'publicKey' | 'secrets' | 'device' | 'clock'>;

const FREE: Entitlement = { tier: 'free', familyShared: false };

/** The tier that this install has, and the ways to change it. The tier is always known without a network. */
export class Billing {
  private current = FREE;
  private readonly wallet: Wallet;

  private constructor(
    private readonly ports: BillingPorts,
    private readonly changes: Changes,
  ) {
    this.wallet = new Wallet(ports.secrets);
  }

  static async open(ports: BillingPorts, changes: Changes): Promise<Billing> {
    const billing = new Billing(ports, changes);
    const kept = await billing.wallet.token();
    billing.current = (kept && billing.entitlementOf(kept)) ?? FREE;
    // A cleanup may have made room for what a full disk refused.
    changes.subscribe((topic) => topic !== 'scan' && void billing.wallet.flush());
    return billing;
  }

  get entitlement(): Entitlement {
    return this.current;
  }

  requireTier(tier: Tier): void {
    if (!tierCovers(this.current.tier, tier)) throw new Problem('tier_required', { tier });
  }

  /** Nothing is left to order when an earlier payment went through unheard. The tier is then unlocked. */
  async order(tier: PaidTier): Promise<Order | null> {
    try {
      return await this.ports.payments.order(await this.connect(), tier);
    } catch (error) {
      await this.adoptIfOwned(error);
      return null;
    }
  }

  async confirm(orderId: string, email: string): Promise<Tier> {
    const install = await this.connect();
    try {
      await this.ports.payments.confirm(install, orderId, email);
    } catch (error) {
      return this.adoptIfOwned(error);
    }
    const token = await this.ports.payments.entitlement(install);
    if (!token) throw new Problem('bad_token');
    return this.adopt(token, 'buyer');
  }

  async sendRestoreCode(email: string, language: Language): Promise<void> {
    await this.connect();
    await this.ports.payments.sendRestoreCode(email, language);
  }

  restore(code: string): Promise<Tier> {
    return this.redeem((install) => this.ports.payments.restore(install, code), 'buyer');
  }

  join(code: string, name?: string): Promise<Tier> {
    return this.redeem((install) => this.ports.payments.join(install, code, name), 'member');
  }

  /** Also brings the tier up to date: the buyer may have upgraded, or removed this install. */
  async family(): Promise<Family | null> {
    const install = await this.connect();
    const { payments } = this.ports;
    const [family, token] = await Promise.all([payments.family(install), payments.entitlement(install)]);
    await this.adopt(token, family?.role);
    return family;
  }

  async invite(): Promise<Invitation> {
    return this.ports.payments.invite(await this.connect());
  }

  async removeSeat(seatId: string): Promise<void> {
    await this.ports.payments.removeSeat(await this.connect(), seatId);
  }

  close(): Promise<void> {
    return this.wallet.flush();
  }

  private async connect(): Promise<Install> {
    const { device } = this.ports;
    if (!(await device.isOnline())) throw new Problem('offline');
    return { installId: await this.wallet.installId(() => device.newId()), platform: device.platform };
  }

  private async redeem(sendCode: (install: Install) => Promise<string>, role: Role): Promise<Tier> {
    const before = this.current.tier;
    try {
      return await this.adopt(await sendCode(await this.connect()), role);
    } catch (error) {
      // The code may have been used up by an earlier try whose answer was lost.
      if (error instanceof Problem && error.code === 'wrong_code') await this.family();
      if (tierCovers(before, this.current.tier)) throw error;
      return this.current.tier;
    }
  }

  private async adoptIfOwned(error: unknown): Promise<Tier> {
    if (!(error instanceof Problem && error.code === 'already_owned')) throw error;
    await this.family();
    return this.current.tier;
  }

  private async adopt(signedToken: string | null, role?: Role): Promise<Tier> {
    const familyShared = role === 'member';
    const verifiedAt = dateTime(this.ports.clock.now());
    const kept = signedToken === null ? undefined : { signedToken, familyShared, verifiedAt };
    const entitlement = kept ? this.entitlementOf(kept) : FREE;
    if (!entitlement) throw new Problem('bad_token');
    this.current = entitlement;
    await this.wallet.keep(kept);
    this.changes.next('all');
    return entitlement.tier;
  }

  private entitlementOf(kept: KeptToken): Entitlement | undefined {
    const claims = verifiedClaims(kept.signedToken, this.ports.publicKey);
    return claims && { ...kept, tier: claims.tier, purchaseId: claims.purchaseId };
  }
}
