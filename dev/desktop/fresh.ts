import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { journaledRunIds, journalName, replay } from '../../src/engine/removal/journal';
import { DATABASE_FILE } from '../../src/platform/desktop/database';
import { SECRETS_FILE } from '../../src/platform/desktop/device/file-secrets';
import { nodeJournals } from '../../src/platform/desktop/removal/node-journals';
import { removeSampleHome } from '../sample-home/place';

/** Forgets the records and the purchase. A run that a crash cut short stays, since its trash holds real files. */
export async function forgetInstall(dataFolder: string): Promise<void> {
  const journals = nodeJournals(dataFolder);
  for (const name of (await journaledRunIds(journals)).map(journalName)) {
    const run = replay(await journals.read(name));
    if (typeof run === 'object' && run.finishedAt) await journals.remove(name);
  }
  for (const name of await readdir(dataFolder)) {
    if (name.startsWith(DATABASE_FILE) || name === SECRETS_FILE) await rm(path.join(dataFolder, name));
  }
  await removeSampleHome(dataFolder);
}
