import type { Obstacle } from '../../model/obstacle';
import type { RawPath } from '../../model/path';

/** What the system can tell about a removal without trying it. */
export interface Removability {
  /** What would stop the item from being moved and deleted whole. `folders` are all those at or below it. */
  obstacle(item: RawPath, folders: readonly RawPath[]): Promise<Obstacle | undefined>;
  /** Whether snapshots of the folder's volume will hold on to the space of deleted files. */
  hasSnapshots(folder: RawPath): Promise<boolean>;
  /** For each file, the bytes that no clone or snapshot shares, where its volume tells. */
  privateBytes?(files: RawPath[]): Promise<(number | undefined)[]>;
}
