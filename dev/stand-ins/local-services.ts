import { verifiedClaims } from '../../src/engine/billing/token';
import { Wallet } from '../../src/engine/billing/wallet';
import type { Services } from '../../src/engine/ports';
import type { Secrets } from '../../src/engine/ports/secrets';
import { dateTime } from '../../src/model/basics';
import type { Tier } from '../../src/model/entitlement';
import { FIXED_TOKENS, LOCAL_PUBLIC_KEY } from './fixed-tokens';
import { LocalPaymentProvider } from './local-payment-provider';
import { noTelemetry } from './no-telemetry';

/** Stands in for the purchase server. With a `tier` the install starts at it; without, it keeps its own. */
export async function localServices(secrets: Secrets, tier?: Tier): Promise<Services> {
  const wallet = new Wallet(secrets);
  if (tier === 'free') await wallet.keep(undefined);
  else if (tier) {
    const verifiedAt = dateTime(Date.now());
    await wallet.keep({ signedToken: FIXED_TOKENS[tier], familyShared: false, verifiedAt });
  }
  const kept = await wallet.token();
  const owned = kept && verifiedClaims(kept.signedToken, LOCAL_PUBLIC_KEY)?.tier;
  return { payments: new LocalPaymentProvider(owned), telemetry: noTelemetry, publicKey: LOCAL_PUBLIC_KEY };
}
