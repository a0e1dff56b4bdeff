import * as v from 'valibot';
import { CleanupRun } from '../../model/cleanup-run';
import { fileProblemOf } from '../../model/problem';
import type { Core } from '../core';
import { Journal, journaledRunIds, journalName, replay } from './journal';
import type { Reserve } from './reserve';

/**
 * The runs that an earlier start left unfinished, or that the database does not know to have ended.
 * A half-moved run is put back, a fully moved one gets a fresh countdown, and a begun purge is finished.
 */
export async function recover({ ports: { journals }, store }: Core, reserve: Reserve) {
  const unfinished = store.runs.all().flatMap(({ id, finishedAt }) => (finishedAt ? [] : [id]));
  const journaled = await journaledRunIds(journals).catch(() => []);
  const recovered: { record: CleanupRun; journal: Journal }[] = [];
  for (const id of new Set([...journaled, ...unfinished])) {
    const mirror = store.runs.get(id);
    if (mirror?.finishedAt) {
      // Only a record that has come back from the database is known to be in it.
      await journals.remove(journalName(id)).catch(fileProblemOf);
      continue;
    }
    const replayed = replay(await journals.read(journalName(id)).catch(() => ''));
    // A newer version's run is not ours to guess at. Its items are offered back.
    if (replayed === 'newer') continue;
    const isDamaged = replayed === 'damaged';
    const record = isDamaged ? mirror && v.parse(CleanupRun, mirror) : replayed;
    if (!record) continue;

    const journal = new Journal(record, journals, reserve, !isDamaged);
    // The mirror can lag behind an Undo, so it is never a reason to start a purge.
    if (record.state === 'moving' || (record.state === 'waiting' && isDamaged)) {
      record.state = 'restoring';
      record.outcomes.forEach(
        ({ result }, index) => result ?? journal.change(index, { error: 'interrupted' }),
      );
    }
    // It can also know of an Undo that the journal could not take.
    if (record.state === 'waiting' && mirror?.state === 'restoring') record.state = 'restoring';
    if (record.state === 'waiting') record.undoDeadline = undefined;
    recovered.push({ record, journal });
  }
  return recovered;
}
