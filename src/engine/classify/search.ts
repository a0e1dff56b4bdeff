import type { RawPath } from '../../model/path';
import type { Pace } from '../pace';
import type { ScanPorts } from '../ports';
import type { Tree } from '../tree/tree';
import type { Lookups } from './lookups';

/** What every step of classifying one tree works with. */
export interface Search {
  tree: Tree;
  ports: ScanPorts;
  /** The paths of all granted folders, those inside another too. */
  granted: readonly RawPath[];
  /** Each node's `Mark` bits, once the survey has filled them in. */
  marks: Uint16Array;
  lookups: Lookups;
  pace: Pace;
}
