import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { DATABASE_FILE } from '../../src/platform/desktop/database';
import { SECRETS_FILE } from '../../src/platform/desktop/device/file-secrets';
import { removeSampleHome } from '../sample-home/place';

/** Forgets the records and the purchase. The app trash and its journals stay: they can hold real files. */
export async function forgetInstall(dataFolder: string): Promise<void> {
  const records = (await readdir(dataFolder)).filter(
    (name) => name.startsWith(DATABASE_FILE) || name === SECRETS_FILE,
  );
  await Promise.all(records.map((name) => rm(path.join(dataFolder, name))));
  await removeSampleHome(dataFolder);
}
