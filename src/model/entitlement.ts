import * as v from 'valibot';
import { DateTime, Id } from './basics';

const TIERS = ['free', 'core', 'developer'] as const;

export const Tier = v.picklist(TIERS);
export type Tier = v.InferOutput<typeof Tier>;

export const PaidTier = v.picklist(['core', 'developer']);
export type PaidTier = v.InferOutput<typeof PaidTier>;

export const Entitlement = v.object({
  tier: Tier,
  purchaseId: v.optional(Id),
  signedToken: v.optional(v.string()),
  familyShared: v.boolean(),
  verifiedAt: v.optional(DateTime),
});
export type Entitlement = v.InferOutput<typeof Entitlement>;

export function tierCovers(owned: Tier, needed: Tier): boolean {
  return TIERS.indexOf(owned) >= TIERS.indexOf(needed);
}
