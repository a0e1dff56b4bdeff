import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import type { Journals } from '../../../engine/ports/journals';
import { rawPath } from '../../../model/path';
import { attempt } from '../files/attempt';

export const JOURNALS_FOLDER = 'journals';

async function synced(path: string, flags: string, text?: string): Promise<void> {
  const handle = await fs.open(path, flags, 0o600);
  try {
    if (text !== undefined) await handle.appendFile(text);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function nodeJournals(dataFolder: string): Journals {
  const folder = join(dataFolder, JOURNALS_FOLDER);
  const inFolder = <Result>(work: () => Promise<Result>) =>
    attempt(rawPath(folder), () => fs.mkdir(folder, { recursive: true, mode: 0o700 }).then(work));
  return {
    names: () => inFolder(() => fs.readdir(folder)),
    read: (name) => inFolder(() => fs.readFile(join(folder, name), 'latin1')),
    append: (name, text) =>
      inFolder(async () => {
        await synced(join(folder, name), 'a', text);
        // A new file's name is safe only once its folder is.
        await synced(folder, 'r');
      }),
    remove: (name) => inFolder(() => fs.rm(join(folder, name), { force: true })),
  };
}
