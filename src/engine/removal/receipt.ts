import { groupBy, sum } from '../../model/basics';
import type { Outcome } from '../../model/cleanup-run';
import { resultOf, type Obstacle } from '../../model/obstacle';

/** Planned = freed + skipped + failed + restored + pending, in items and in bytes. */
export function receiptOf(outcomes: readonly Outcome[]) {
  const none = () => ({ count: 0, bytes: 0 });
  const parts = { freed: none(), skipped: none(), failed: none(), restored: none(), pending: none() };
  for (const { result = 'pending', sizeBytes, leftBytes = sizeBytes, heldBytes = 0 } of outcomes) {
    const held = result === 'removed' ? heldBytes : 0;
    const part = parts[result === 'removed' ? 'freed' : result];
    part.count++;
    part.bytes += leftBytes - held;
    parts.skipped.bytes += held;
    parts.freed.bytes += sizeBytes - leftBytes;
  }
  return {
    planned: { count: outcomes.length, bytes: sum(outcomes, ({ sizeBytes }) => sizeBytes) },
    ...parts,
  };
}

interface ObstacleGroup {
  error: Obstacle;
  result: NonNullable<Outcome['result']>;
  /** The program to quit. */
  program?: string;
  count: number;
  bytes: number;
}

/** One line for each cause, however many items it stopped. */
export function obstaclesOf(outcomes: readonly Outcome[]): ObstacleGroup[] {
  const groups = groupBy(outcomes, ({ error, result, program }) => `${error}:${result}:${program}`);
  return [...groups.values()].flatMap((group) => {
    const [{ error, result, program }] = group;
    const bytes = sum(group, ({ sizeBytes, leftBytes = sizeBytes }) => leftBytes);
    return error ? [{ error, result: result ?? resultOf(error), program, count: group.length, bytes }] : [];
  });
}
