import * as v from 'valibot';
import { PaidTier } from '../../model/entitlement';
import { problemOf } from '../api/client';
import { useOpenSheet } from '../design';
import { type Lock, PaywallSheet } from './paywall-sheet';

/** The Paywall opens over what is locked, and closes once that is unlocked. */
export function usePaywall() {
  const openSheet = useOpenSheet();
  return (lock: Lock) => openSheet(PaywallSheet, lock);
}

/** The tier for lack of which a call was refused. */
export function neededTier(error: unknown): PaidTier | undefined {
  const problem = problemOf(error);
  const tier = problem?.code === 'tier_required' && problem.details.tier;
  return v.is(PaidTier, tier) ? tier : undefined;
}
