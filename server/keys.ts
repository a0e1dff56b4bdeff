import { createHmac, hkdfSync, type KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { PaidTier } from '../src/model/entitlement';

/** Everything that the server does with its one secret. */
export class Keys {
  private readonly hashKey: Buffer;

  constructor(private readonly signingKey: KeyObject) {
    const secret = signingKey.export({ type: 'pkcs8', format: 'der' });
    this.hashKey = Buffer.from(hkdfSync('sha256', secret, '', 'stored hashes', 32));
  }

  token({ tier, purchaseId }: { tier: PaidTier; purchaseId: string }): string {
    // jsonwebtoken refuses `exp: null` in an object, and signs text as it is.
    const claims = JSON.stringify({ tier, purchaseId, exp: null });
    return jwt.sign(claims, this.signingKey, { algorithm: 'ES256', header: { alg: 'ES256', typ: 'JWT' } });
  }

  /** Keyed, so that a copy of the database cannot be searched for a code or a network address. */
  hash(purpose: string, value: string): Buffer {
    return createHmac('sha256', this.hashKey).update(`${purpose}:${value}`).digest();
  }
}
