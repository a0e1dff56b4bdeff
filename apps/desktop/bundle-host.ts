import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleForNode, bundleWorkers } from './node-bundle.cjs';

/** Bundles an entry to `host.js` in the folder. It starts several times faster than its sources would. */
export async function bundleHost(
  entry: string,
  folder: string,
  define?: Record<string, string>,
): Promise<void> {
  const [workers] = await Promise.all([
    bundleWorkers(),
    bundleForNode(entry, path.resolve(folder, 'host.js'), define),
  ]);
  // A host keeps the workers that it was built with, whatever is built later.
  await copyFile(workers, path.join(folder, 'workers.cjs'));
  await writeFile(
    path.join(folder, 'package.json'),
    JSON.stringify({ type: 'module', imports: { '#workers': './workers.cjs' } }),
  );
}

export function bundleProductionHost(folder: string, purchaseServer = {}): Promise<void> {
  return bundleHost(path.join(import.meta.dirname, 'host.ts'), folder, {
    PURCHASE_SERVER: JSON.stringify(purchaseServer),
  });
}
