import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Tier } from '../../model/entitlement';

export const TIER_NAMES: Record<Tier, MessageDescriptor> = {
  free: msg({ message: 'Free', context: 'tier' }),
  core: msg({ message: 'Core', context: 'tier' }),
  developer: msg({ message: 'Developer', context: 'tier' }),
};
