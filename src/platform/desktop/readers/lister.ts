import type { BatchWriter } from '../../../engine/scan/batch';
import type { OpenFolder } from './open-folder';

/** The one thing that each system supplies. Both methods throw the system's error. */
export interface Lister {
  /** Adds a row for each entry of the folder. Sizes are wanted before row `sizeUntil`, but any may be left out. */
  list(folder: OpenFolder, batch: BatchWriter, parent: number, sizeUntil?: number): void;
  size(folder: OpenFolder, batch: BatchWriter, row: number): void;
}
