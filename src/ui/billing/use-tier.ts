import { type Tier, tierCovers } from '../../model/entitlement';
import { api } from '../api/client';

export function useTier() {
  const { tier = 'free', familyShared = false } = api.billing.entitlement.useQuery().data ?? {};
  return { tier, familyShared, has: (needed: Tier) => tierCovers(tier, needed) };
}
