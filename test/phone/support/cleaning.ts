import { waitFor } from '@testing-library/react-native';
import { MB } from '../../support/folder';
import { find, go, launch, pass, see, tap } from './app';
import { has } from './device';

export const CACHES = {
  'Stuff/Library/Caches/org.example.viewer/tiles.bin': 2 * MB,
  'Stuff/Library/Caches/org.example.player/songs.bin': 3 * MB,
};
export const KEPT = 'Stuff/notes.txt';

export const cachesOnDisk = () => Object.keys(CACHES).filter(has).length;

/** Scans, puts two caches in the plan, and opens the plan. */
export async function planCaches(tier) {
  const app = await launch({ files: { ...CACHES, [KEPT]: 4 * MB }, tier });
  await app.scan('Stuff');
  await go('Clean', 'Caches');
  await tap(/^Add all low risk/);
  await tap(/^Review plan.*2 items/);
  await see(/Remove 2 items · 5\sMB/);
  return app;
}

/** Runs the open plan, up to the start of its countdown. */
export async function run({ engine }) {
  await tap('Run');
  await find('Undo');
  await engine.removal.idle();
}

export async function runEndsAs({ api }, state) {
  await waitFor(async () => expect((await api.runs.history({})).items).toMatchObject([{ state }]));
}

export async function waitOutCountdown(app) {
  pass(10_000);
  await runEndsAs(app, 'done');
}
