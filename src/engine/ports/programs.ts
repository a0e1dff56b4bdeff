import type { RawPath } from '../../model/path';

export interface ProgramPath {
  /** The program's name, as text. */
  program: string;
  path: RawPath;
}

/** The other programs on this machine, as far as the user may see them. A failure rejects with a `Problem`. */
export interface Programs {
  /** Each running program, with its executable. */
  running(): Promise<ProgramPath[]>;
  /** The files that they hold open or mapped, and the folders that they work in. */
  openPaths(): Promise<ProgramPath[]>;
}
