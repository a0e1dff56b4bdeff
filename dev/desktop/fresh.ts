import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { removeSampleHome } from '../sample-home/place';

/** Forgets the records and the purchase. The app trash and its journals stay: they can hold real files. */
export async function forgetInstall(dataFolder: string): Promise<void> {
  const records = (await readdir(dataFolder)).filter((name) => /\.sqlite|^secrets\./.test(name));
  await Promise.all(records.map((name) => rm(path.join(dataFolder, name))));
  await removeSampleHome(dataFolder);
}
