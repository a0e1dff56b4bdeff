import { execFile } from 'node:child_process';
import { makeScratch, removeScratch } from '../support/folder';
import { JOURNEYS, waitOut } from './journeys';
import { assertHistoryMatchesDisk, assertNothingLost } from './promises';
import { FAULTS } from './saboteur';
import { World } from './world';

async function inWorld(Kind, work) {
  const folder = makeScratch();
  try {
    return await work(new Kind(folder));
  } finally {
    removeScratch(folder);
  }
}

export async function travel(world, { journey, kind, at }) {
  const { engine, saboteur } = await JOURNEYS[journey](world, { kind, at });
  await engine.close();
  return saboteur;
}

/** Each operation of each journey, with each kind of fault that can hit it. */
export async function allPoints(Kind = World) {
  const all = [];
  for (const journey of Object.keys(JOURNEYS)) {
    const { points } = await inWorld(Kind, (world) => travel(world, { journey, at: Infinity }));
    for (const [kind, count] of Object.entries(points)) {
      for (let at = 1; at <= count; at++) all.push({ journey, kind, at });
    }
  }
  return all;
}

function travelToDeath(world, point, victim) {
  return new Promise((resolve, reject) =>
    execFile(process.execPath, [victim, world.folder, JSON.stringify(point)], (error) =>
      !error || error.signal === 'SIGKILL' ? resolve({ struck: error?.signal }) : reject(error),
    ),
  );
}

/**
 * Fails one operation, checks the promises, starts the app again and checks them again. `victim` is the script
 * that is killed. Gives whether the operation was reached: work in parallel varies their number a little.
 */
export function tryPoint(point, victim, Kind = World) {
  return inWorld(Kind, async (world) => {
    let struck;
    try {
      ({ struck } = await (FAULTS[point.kind].kills
        ? travelToDeath(world, point, victim)
        : travel(world, point)));
      assertNothingLost(world);
      const app = await waitOut(world, await world.open());
      await assertHistoryMatchesDisk(world, app).finally(app.engine.close);
      assertNothingLost(world);
      return struck !== undefined;
    } catch (cause) {
      throw new Error(`${point.journey}, ${point.kind} at ${point.at} (${struck}): ${cause.message}`, {
        cause,
      });
    }
  });
}
