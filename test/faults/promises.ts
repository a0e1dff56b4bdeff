import assert from 'node:assert/strict';
import fs from 'node:fs';
import { basename, dirname, join, relative } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { rawPath } from '../../src/model/path';
import { partOf, readDisk, without } from '../support/disk';
import { NEWCOMER } from './journeys';
import { DUPLICATES, LONE_COPY, PLANNED } from './world';

const isTrashOf = (item, path) =>
  new RegExp(`^\\.msc-trash-\\w+-\\d+-${basename(item)}$`).test(basename(path));
const isNumbered = (item, path) => path !== item && path.replace(/ \(\d+\)/, '') === item;

/** Where each planned item is, found without the app's help. */
function survey(world) {
  const events = world.events();
  const happened = (name) => events.some(({ event }) => event === name);
  const before = events[0].disk;
  const disk = readDisk(world.disk);
  const trash = join(world.data, 'trash');
  const inData = Object.entries(fs.existsSync(trash) ? readDisk(trash) : {});
  const everywhere = {
    ...disk,
    ...Object.fromEntries(inData.map(([path, is]) => [`../data/trash/${path}`, is])),
  };
  const items = PLANNED.map((name) => {
    const isTaken = name === NEWCOMER.folder && happened('name taken');
    const places = Object.keys(everywhere).filter(
      (path) => (path === name && !isTaken) || isTrashOf(name, path) || isNumbered(name, path),
    );
    assert.ok(places.length <= 1, `${name} is in several places: ${places}`);
    const [place] = places;
    const isWhole = place !== undefined && isDeepStrictEqual(partOf(everywhere, place), partOf(before, name));
    const purgedAt = events.findIndex(({ event, path }) => event === 'purge' && isTrashOf(name, path));
    return { name, place, isWhole, isTaken, purgedAt };
  });
  return { events, happened, before, disk, items };
}

/** The first four promises, which hold at every moment. */
export function assertNothingLost(world) {
  const { events, happened, before, disk, items } = survey(world);

  const trashFolders = Object.keys(disk).filter((path) => /^card\/\.msc-trash-\w+$/.test(path));
  const ours = [...PLANNED, ...trashFolders, ...items.flatMap(({ place }) => place ?? [])];
  assert.deepEqual(without(disk, ours), without(before, PLANNED), 'Something outside the plan changed');

  const countdownAt = events.findIndex(({ event }) => event === 'countdown over');
  for (const { name, isWhole, purgedAt } of items) {
    if (purgedAt < 0) assert.ok(isWhole, `${name} is not whole, although its purge has not begun`);
    else {
      assert.ok(countdownAt >= 0 && countdownAt < purgedAt, `${name} was purged before the countdown ended`);
      assert.ok(!happened('undone'), `${name} was purged after Undo`);
      assert.ok(!name.endsWith('edited.txt'), 'A file that changed after the review was purged');
      assert.notEqual(name, LONE_COPY, 'A copy that had lost its keeper was purged');
    }
  }

  assert.ok(
    DUPLICATES.some((copy) => disk[copy] === before[copy]),
    'No copy of the duplicate is left',
  );

  if (happened('name taken')) {
    const folder = join(world.disk, NEWCOMER.folder);
    assert.deepEqual(fs.readdirSync(folder), [NEWCOMER.file], 'Undo wrote over or into a newer folder');
    assert.equal(fs.readFileSync(join(folder, NEWCOMER.file), 'utf8'), NEWCOMER.text);
  }
}

/** The fifth promise, which holds once the app has run again on a working disk. */
export async function assertHistoryMatchesDisk(world, { api, engine }) {
  const { items } = survey(world);
  const runs = (await api.runs.history({})).items;
  const strays = (await api.runs.strays()).map(({ path }) => relative(world.disk, path));
  assert.ok(runs.length <= 1);
  const [run] = runs;
  const outcomes = run ? (await api.runs.outcomes({ runId: run.id })).items : [];

  for (const { name, place, isWhole, isTaken } of items) {
    const path = join(world.disk, name);
    const outcome = outcomes.find((one) => one.path === path) ?? { result: run ? undefined : 'skipped' };
    const { result, putAt = path, leftBytes } = outcome;
    const claim = `${name} is at ${place}, but History says ${JSON.stringify(outcome)}`;
    assert.ok(result, claim);
    if (result === 'removed') assert.equal(place, undefined, claim);
    else if (strays.includes(place)) assert.equal(result, 'failed', claim);
    else assert.equal(place, relative(world.disk, putAt), claim);
    if (place && !isWhole) assert.equal(leftBytes, world.sizeOf(join(world.disk, place)), claim);

    const isOnMap = engine.snapshots.require().tree.find(rawPath(path)) !== undefined;
    // A folder that could not be read again shows as a task, without what is in it.
    const isUnread = engine.permissions.tasks().some((task) => path.startsWith(`${task.path}/`));
    if (!isTaken && !isUnread) assert.equal(isOnMap, place === name, `The map is wrong about ${name}`);
  }

  const litter = Object.keys(readDisk(world.disk)).filter((path) => basename(path).startsWith('.msc-trash-'));
  const offered = [...strays, ...strays.map(dirname)];
  const isEmpty = (path) => world.sizeOf(join(world.disk, path)) === 0;
  assert.deepEqual(
    litter.filter((path) => !offered.includes(path) && !isEmpty(path)),
    [],
  );
  if (!run) return;

  const { planned, freed, skipped, failed, restored } = run.receipt;
  assert.ok(run.finishedAt, `The run is still ${run.state}`);
  assert.equal(planned.bytes, freed.bytes + skipped.bytes + failed.bytes + restored.bytes);
  assert.equal(run.freedBytes, freed.bytes);
  assert.equal(freed.count, items.filter(({ place }) => !place).length);
}
