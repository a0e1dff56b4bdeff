import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, open, readdir, realpath, rename, rm, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import { dataTrashFolder } from '../../../engine/removal/trash/names';
import { MB } from '../../../model/basics';
import { pathText, rawPath } from '../../../model/path';
import { DATABASE_FILE } from '../database';
import { SECRETS_FILE } from '../device/file-secrets';
import { JOURNALS_FOLDER } from '../removal/node-journals';
import { prepareDataFolder } from './data-folder';
import { APP_NAME } from './launch-settings';
import { LOCK_FILE } from './lock';
import { memoryFolder } from './memory-folder';
import { REDIRECT_FILE } from './redirect-file';

/** Enough for the database, the journals' reserve and the window's profile. */
const FIRST_START_BYTES = 16 * MB;
/** A folder that has a database is the one in use, so the database arrives last. */
const LASTING = [SECRETS_FILE, REDIRECT_FILE, JOURNALS_FOLDER, DATABASE_FILE];

export interface DataPlace {
  folder: string;
  /** Set while the data is in memory. Call it once nothing uses the data. */
  moveToDisk?: () => Promise<void>;
}

/**
 * Where this launch keeps its data. A first start on a full disk has no room for a journal, and no reserve to
 * give up. Its data takes refuge in memory, where a start after a crash finds it, until a quit moves it to the disk.
 */
export async function dataPlaceFor(wanted: string): Promise<DataPlace> {
  const key = createHash('sha256').update(`${process.getuid?.()}:${wanted}`).digest('hex').slice(0, 16);
  const refuge = memoryFolder(`${APP_NAME}-${key}`);
  const prepared = prepareDataFolder(wanted);
  const folder = await prepared.catch(() => undefined);
  if (folder && (await hasDatabase(folder))) return { folder };

  if (!(await refuge.holds(LOCK_FILE))) {
    if (await hasRoom(wanted)) return { folder: await prepared };
    try {
      await refuge.make();
      await prepareDataFolder(refuge.path);
      if (folder) await copyData(folder, refuge.path);
    } catch {
      return { folder: await prepared };
    }
  }
  return {
    folder: await realpath(refuge.path),
    async moveToDisk() {
      const home = await prepareDataFolder(wanted);
      if (await hasDatabase(home)) throw new Error(`${home} has other data`);
      await copyData(refuge.path, home);
      const trash = await readdir(pathText(dataTrashFolder(rawPath(refuge.path)))).catch(() => []);
      if (trash.length === 0) await refuge.remove().catch(() => {});
    },
  };
}

function hasDatabase(folder: string): Promise<boolean> {
  return stat(path.join(folder, DATABASE_FILE)).then(
    ({ size }) => size > 0,
    () => false,
  );
}

/** A volume that does not tell its size is given the benefit of the doubt. */
async function hasRoom(folder: string): Promise<boolean> {
  if (!existsSync(folder)) return hasRoom(path.dirname(folder));
  const { blocks, bavail, bsize } = await statfs(folder);
  return blocks === 0 || bavail * bsize >= FIRST_START_BYTES;
}

/** Each part arrives whole or not at all. */
async function copyData(from: string, to: string): Promise<void> {
  for (const name of LASTING.filter((part) => existsSync(path.join(from, part)))) {
    const target = path.join(to, name);
    const copy = `${target}.new`;
    try {
      await cp(path.join(from, name), copy, { recursive: true });
      const handle = await open(copy);
      await handle.sync().finally(() => handle.close());
      if (name === JOURNALS_FOLDER) await rm(target, { recursive: true, force: true });
      await rename(copy, target);
    } finally {
      await rm(copy, { recursive: true, force: true });
    }
  }
}
