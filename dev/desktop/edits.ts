import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { watch } from 'chokidar';

/** A formatter or a checkout writes several files in a row. */
const SETTLE_MS = 150;

/** Starts watching. Each call of the result waits for, and gives, the files edited since the last. */
export function watchEdits(root: string, folders: string[]): () => Promise<string[]> {
  const edited: string[] = [];
  const watcher = watch(folders, { cwd: root, ignoreInitial: true, ignored: /\/(\.[^/]*|node_modules)$/ });
  watcher.on('all', (_, file) => edited.push(file));
  return async () => {
    if (edited.length === 0) await once(watcher, 'all');
    await sleep(SETTLE_MS);
    return [...new Set(edited.splice(0))];
  };
}
