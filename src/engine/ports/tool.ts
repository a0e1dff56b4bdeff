import type { RawPath } from '../../model/path';
import type { ToolName, ToolObject } from '../../model/tool';

export interface LiveObject extends ToolObject {
  /** Removes this one object, whole or not at all. If the tool says that it is in use, the code is `busy`. */
  remove?(): Promise<void>;
}

export interface LiveListing {
  /** Those of one kind come together, and each comes before whatever it is built on. */
  objects: LiveObject[];
  storedIn: RawPath[];
  address: string;
}

/** A program that looks after its own data. A failure rejects with a `Problem` whose code is a `FileProblem`. */
export interface Tool {
  /** A folder on the volume that has its data, if the tool is there. It asks the tool nothing. */
  find(): Promise<RawPath | undefined>;
  /** The code is `missing` if the tool is absent or stopped. */
  list(): Promise<LiveListing>;
}

export type Tools = Partial<Record<ToolName, Tool>>;
