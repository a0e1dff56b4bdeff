/** What is known of the place where a node lies. Saved snapshots hold these bits. */
export const Mark = {
  Documents: 1 << 0,
  Synced: 1 << 1,
  /** Only a profile that names this very path offers it. */
  Kept: 1 << 2,
  /** No profile offers it. */
  Sealed: 1 << 3,
  InPackage: 1 << 4,
  /** A tool's store, or an installed program. */
  ToolFolder: 1 << 5,
  /** Where apps keep their own files, so nothing here is a person's project. */
  AppData: 1 << 6,
  Trash: 1 << 7,
  Repository: 1 << 8,
  Project: 1 << 9,

  // The marks above pass to all that is in a folder. These do not.
  Package: 1 << 10,
  Media: 1 << 11,
  /** Something in it is kept, is a tool's moved store, or is a socket. */
  HoldsKept: 1 << 12,
  /** The top folder of a repository. */
  WorkTree: 1 << 13,
} as const;

const INHERITED = Mark.Package - 1;

/** The marks that a folder with these gives to what is in it. */
export function passedDown(marks: number): number {
  return (marks & INHERITED) | (marks & Mark.Package ? Mark.InPackage : 0);
}
