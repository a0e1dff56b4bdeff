import { setTimeout as sleep } from 'node:timers/promises';
import { firstValueFrom, Subject } from 'rxjs';
import { openEngine, type Engine } from '../../../engine/engine';
import type { Ports } from '../../../engine/ports';
import { Problem } from '../../../model/problem';
import { newToken } from './guard';
import { exitWith, LaunchError } from './launch-error';
import { lockDataFolder } from './lock';
import { publishLink } from './redirect-file';
import { type DataPlace, dataPlaceFor } from './refuge';
import { findRunning, type Running } from './running';
import { serve } from './serve';

const PATIENCE_MS = 60_000;

interface LaunchOptions {
  dataFolder: string;
  ports: number[];
  screens: string;
  token?: string;
  /** Called once no other host can be using the data folder. */
  enginePorts(dataFolder: string): Promise<Ports>;
  /** Called as soon as the link works, so that a window can start while the engine opens. */
  onLink?(running: Running): void;
}

interface Launched extends Running {
  /** Lets a run finish, then stops what this launch started. */
  close: () => Promise<void>;
}

/** Starts the host, or finds the one that runs on the same data. */
export async function launch(options: LaunchOptions): Promise<Launched> {
  let place = await dataPlaceFor(options.dataFolder);
  // A host that has the lock and does not answer is starting, or finishing a run before it quits.
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await sleep(100)) {
    // Data that was in memory may have moved meanwhile.
    if (place.moveToDisk) place = await dataPlaceFor(options.dataFolder);
    const unlock = lockDataFolder(place.folder);
    if (unlock) return start(options, place, unlock);
    const running = await findRunning(place.folder);
    if (!running) continue;
    options.onLink?.(running);
    return { ...running, close: () => Promise.resolve() };
  }
  throw new LaunchError(
    `Mac Storage Cleaner is already running on ${place.folder}, but does not answer. Use the link in its terminal, or quit it there.`,
  );
}

async function start(
  options: LaunchOptions,
  { folder: dataFolder, moveToDisk }: DataPlace,
  unlock: () => void,
): Promise<Launched> {
  const { ports, screens, token = newToken() } = options;
  if (moveToDisk)
    console.log('The disk is full, so the app keeps its own data in memory, and saves it when you quit.');
  const opened = new Subject<Engine>();
  const server = await serve({ engine: firstValueFrom(opened), screens, token, ports });
  await publishLink(dataFolder, server.link).catch((error: Error) =>
    console.error(`No window can be opened for you (${error.message}). Use the link.`),
  );
  const running = { link: server.link, dataFolder, wasRunning: false };
  options.onLink?.(running);

  const engine = await openEngine(await options.enginePorts(dataFolder)).catch(async (error: unknown) => {
    await server.close();
    const isNewer = error instanceof Problem && error.code === 'newer_data';
    const cause = isNewer ? 'a newer version of the app wrote it' : (error as Error).message;
    throw new LaunchError(
      `Cannot open the data in ${dataFolder} (${cause}). Set MSC_DATA_DIR to start with other data.`,
    );
  });
  opened.next(engine);
  engine.faults.subscribe(console.error);
  const crash = (error: unknown) => void engine.reporter.engineFailed(error).then(() => exitWith(error));
  // Work that nobody waits for must not take a countdown or a scan down with it.
  const note = (error: unknown) => {
    console.error(error);
    void engine.reporter.engineFailed(error);
  };
  process.once('uncaughtException', crash).on('unhandledRejection', note);
  return {
    ...running,
    async close() {
      await server.close();
      await engine.removal.runs.finish();
      await engine.close();
      await moveToDisk?.().catch((error: Error) =>
        console.error(
          `The app's data stays in memory, and a restart of the computer will lose it (${error.message}).`,
        ),
      );
      unlock();
      process.off('uncaughtException', crash).off('unhandledRejection', note);
    },
  };
}
