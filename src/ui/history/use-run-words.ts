import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Outputs } from '../api/client';
import { useFormat } from '../language/use-format';
import { dotted } from '../words/counts';

export type Run = Outputs['runs']['history']['items'][number];

/** A run's state in words. "Freed" is said only after the purge. */
export function useRunWords({ state, receipt, hasToolObjects, waitsForDisk, waitsForTool: tool }: Run) {
  const { t } = useLingui();
  const format = useFormat();
  const size = format.size(receipt[state === 'done' ? 'freed' : 'pending'].bytes);
  const [removed, restored, skipped, failed] = [
    receipt.freed,
    receipt.restored,
    receipt.skipped,
    receipt.failed,
  ].map(({ count }) => count);
  const headlines: Record<Run['state'], string> = {
    moving: hasToolObjects ? t`Preparing…` : t`Moving to app trash…`,
    waiting: hasToolObjects ? t`${size} waiting to be removed` : t`${size} waiting in the app trash`,
    purging: hasToolObjects ? t`Removing…` : t`Emptying the app trash…`,
    restoring: t`Putting everything back…`,
    done: t`${size} freed`,
    undone: t`Undone`,
    failed: t`Cleanup failed`,
  };
  const remedy = tool
    ? t`Start ${tool} again to finish this cleanup`
    : t`Connect the disk again to finish this cleanup`;
  return {
    headline: waitsForDisk ? remedy : headlines[state],
    outcome: dotted(
      removed > 0 && t`${plural(removed, { one: '# item removed', other: '# items removed' })}`,
      restored > 0 && t`${plural(restored, { one: '# item put back', other: '# items put back' })}`,
      skipped > 0 && t`${plural(skipped, { one: '# skipped', other: '# skipped' })}`,
      failed > 0 && t`${plural(failed, { one: '# failed', other: '# failed' })}`,
    ),
  };
}
