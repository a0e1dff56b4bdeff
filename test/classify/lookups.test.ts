import { expect, it } from 'vitest';
import { Lookups } from '../../src/engine/classify/lookups';
import { manualClock } from '../support/clock';

it('gives up on a disk that never answers once the scan is stopped', async () => {
  const clock = manualClock();
  const stopper = new AbortController();
  const lookups = new Lookups({ clock, files: { stat: () => new Promise(() => {}) } }, stopper.signal);
  const answer = lookups.stat('/dead/.git');
  stopper.abort();
  clock.advance(500);
  expect([await answer, await lookups.text('/dead/.gitignore')]).toEqual(['unknown', 'unknown']);
});
