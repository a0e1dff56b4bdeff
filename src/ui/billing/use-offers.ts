import { useLingui } from '@lingui/react/macro';
import { sum } from '../../model/basics';
import type { PaidTier } from '../../model/entitlement';
import { LIST_PRICES, priceOf } from '../../model/purchase';
import { api } from '../api/client';
import { TIER_NAMES } from '../words/tiers';
import { usePriceText } from './use-price-text';
import { useTier } from './use-tier';

export interface Offer {
  tier: PaidTier;
  tierName: string;
  price: string;
  isOwned: boolean;
  isUpgrade: boolean;
  features: string[];
  reclaimableBytes: number;
}

/** What each tier costs this install, and what it would do on this device. */
export function useOffers(): Record<PaidTier, Offer> {
  const { t } = useLingui();
  const owned = useTier();
  const priceText = usePriceText();
  const reclaimable = api.findings.reclaimable.useQuery().data?.categories ?? [];
  const platform = api.device.info.useQuery().data?.platform;
  const canUninstall = platform === 'macos' || platform === 'linux';

  function offer(tier: PaidTier, features: string[]): Offer {
    const isUpgrade = tier === 'developer' && owned.tier === 'core' && !owned.familyShared;
    return {
      tier,
      tierName: t(TIER_NAMES[tier]),
      price: priceText(priceOf(LIST_PRICES, tier, isUpgrade ? 'core' : undefined)),
      isOwned: owned.has(tier),
      isUpgrade,
      features,
      reclaimableBytes: sum(reclaimable, ({ category, bytes }) =>
        category !== 'dev' || tier === 'developer' ? bytes : 0,
      ),
    };
  }

  return {
    core: offer('core', [
      t`Remove caches, large files, duplicates`,
      canUninstall ? t`Uninstall apps and their leftovers` : t`Remove folders that apps left behind`,
    ]),
    developer: offer('developer', [
      t`Everything in Core`,
      t`Run Dev Cleanup`,
      t`Compare reports`,
      t`Export reports as JSON or CSV`,
    ]),
  };
}
