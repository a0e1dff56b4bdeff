import { useLingui } from '@lingui/react/macro';
import type { Tier } from '../../model/entitlement';
import { SHOWS_OWN_ERROR } from '../api/client';
import { notify } from '../design';
import { TIER_NAMES } from '../words/tiers';

/** The props of a sheet that ends with a new tier. */
export interface Unlocking {
  onUnlocked?: (tier: Tier) => void;
  onClose: () => void;
}

/** The options for such a sheet's last mutation. */
export function useUnlock({ onUnlocked, onClose }: Unlocking) {
  const { t } = useLingui();
  return {
    ...SHOWS_OWN_ERROR,
    onSuccess: (tier: Tier) => {
      const tierName = t(TIER_NAMES[tier]);
      onClose();
      onUnlocked?.(tier);
      notify(t`${tierName} is unlocked.`);
    },
  };
}
