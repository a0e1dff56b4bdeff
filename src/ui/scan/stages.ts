import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ScanProgress, ScanStage } from '../../model/scan-progress';

export const STAGE_NAMES: Record<ScanStage, MessageDescriptor> = {
  enumerate: msg({ message: 'Enumerate', context: 'scan stage' }),
  size: msg({ message: 'Size', context: 'scan stage' }),
  classify: msg({ message: 'Classify', context: 'scan stage' }),
  duplicates: msg`Duplicates`,
  finalize: msg({ message: 'Finalize', context: 'scan stage' }),
};

/** The duplicates stage has a percentage of its own. */
export function percentOf({ stage, percent, duplicatesPercent }: ScanProgress): number {
  return Math.floor(stage === 'duplicates' ? duplicatesPercent : percent);
}
