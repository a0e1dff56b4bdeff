import type { BlockedPath } from '../../model/blocked-path';
import type { Snapshot } from '../../model/snapshot';
import type { Walk } from './walk';

/** What vanished during the scan is not blocked: there is nothing left to read. */
export function blockedPathsOf({ tree, problems }: Walk, snapshotId: string): BlockedPath[] {
  return [...problems]
    .filter(([, problem]) => problem !== 'missing')
    .map(([node, problem]) => ({
      id: `${snapshotId}:${node}`,
      snapshotId,
      path: tree.path(node),
      reason:
        problem === 'permission' || problem === 'sandbox' || problem === 'too_large' ? problem : 'io_error',
      resolution: 'open',
    }));
}

/** The status of a scan that ran to its end. */
export function finishedStatus(blocked: readonly BlockedPath[]): Snapshot['status'] {
  return blocked.some(({ resolution }) => resolution === 'open') ? 'partial' : 'completed';
}
