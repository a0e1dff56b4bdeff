import * as v from 'valibot';
import { Count } from '../../model/basics';
import type { ScanPorts } from '../ports';
import type { Tree } from '../tree/tree';

/** What a scan learned about its nodes. It is saved with the snapshot. */
export const Classification = v.object({ homes: v.array(Count) });
export type Classification = v.InferOutput<typeof Classification>;

export function classify(tree: Tree, { device }: ScanPorts): Promise<Classification> {
  const home = device.home && tree.find(device.home);
  return Promise.resolve({ homes: home ? [home] : [] });
}
