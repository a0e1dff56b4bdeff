import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { CONSEQUENCE_REASONS } from '../../model/cleanup-profile';
import type { About } from '../../model/finding';
import type { Node } from '../../model/node';
import type { RiskReason } from '../../model/risk';
import { consequenceText } from './consequences';
import { displayName } from './names';

const SENTENCES: Record<RiskReason, (file: string) => MessageDescriptor> = {
  rebuildable: () => msg`It is made or downloaded again when needed.`,
  extra_copy: () => msg`An identical copy stays.`,
  costly: () => msg`Getting it back takes time or a large download.`,
  looks_like_cache: () => msg`It looks like a cache, but no known app or tool owns it.`,
  leftover: () => msg`The app that it belongs to is no longer installed.`,
  copy_in_project: () => msg`An identical copy stays, but a project may need this one where it is.`,
  copy_on_other_volume: () => msg`The copy that stays is on another disk, so one of them may be a backup.`,
  unknown: () => msg`It is not a known cache or build output, so it may be your only copy.`,
  irreplaceable: () => msg`It may hold data that cannot be made or downloaded again.`,
  app_may_be_installed: () => msg`The app that it belongs to may still be installed.`,
  media: () => msg`Photos, video and audio usually cannot be made again.`,
  recent: () => msg`It changed in the last 7 days.`,
  documents: () => msg`It is in a documents folder, or holds one.`,
  user_data: () => msg`Containers keep their data in volumes, and this may be its only copy.`,
  precious: (file) => msg`It holds ${file}, which cannot be made again.`,
  synced: () => msg`It is synced: removing it here removes it from your other devices too.`,
};

type Judged = Pick<Node, 'riskReason' | 'riskDetail'>;

export function riskReasonText(item: Judged): MessageDescriptor {
  return SENTENCES[item.riskReason](displayName(item.riskDetail ?? ''));
}

/** Why an item has its risk, and what removing it costs. A reason that only sums up the consequence is left out. */
export function riskSentences(
  item: Judged,
  about?: Pick<About, 'consequence' | 'name'>,
): MessageDescriptor[] {
  if (!about) return [riskReasonText(item)];
  return item.riskReason === CONSEQUENCE_REASONS[about.consequence]
    ? [consequenceText(about)]
    : [riskReasonText(item), consequenceText(about)];
}
