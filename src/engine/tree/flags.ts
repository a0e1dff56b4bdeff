/** The bits of the tree's `flags` column. Saved snapshots hold them, so a bit never changes its meaning. */
export const Flag = {
  Folder: 1 << 0,
  Link: 1 << 1,
  /** A socket, a pipe or a device. */
  Special: 1 << 2,
  /** Another volume is mounted here. It is not entered. */
  Mount: 1 << 3,
  /** Reading it would start a download. It is not entered or opened. */
  CloudOnly: 1 << 4,
  /** A hard link or a clone: its bytes have other names too. */
  Shared: 1 << 5,
  /** A folder that was not listed, or not to its end. */
  Unread: 1 << 6,
  /** The system refuses to move it, as with Finder's "Locked". */
  Locked: 1 << 7,
  /** Only its name is known. If it stays so, because it vanished or the scan stopped, it is left out. */
  Unsized: 1 << 8,
  /** A tool's objects lie in it. They count in the tool's location, and this is what is left. */
  Remainder: 1 << 9,

  // The rest is derived by `tally`.
  /** It, or a folder above it, was removed after the scan, or it was never sized. */
  Removed: 1 << 12,
  /** A shared file whose bytes count under another name. */
  Uncounted: 1 << 13,
  /** It is, or holds, something that the scan did not see whole. */
  Incomplete: 1 << 14,
} as const;

export const NOT_REGULAR_FILE = Flag.Folder | Flag.Link | Flag.Special;
export const NOT_ENTERED = Flag.Mount | Flag.CloudOnly;
export const DERIVED_FLAGS = Flag.Removed | Flag.Uncounted | Flag.Incomplete;
