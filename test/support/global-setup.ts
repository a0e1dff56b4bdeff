import { bundleWorkers } from '../../apps/desktop/node-bundle.cjs';

export async function setup() {
  await bundleWorkers();
}
