import type { RawPath } from '../../model/path';

export interface Entry {
  name: RawPath;
  kind: 'file' | 'folder' | 'link' | 'special';
  /** Space on disk, or the length where the platform gives nothing else. Both are 0 for a folder. */
  sizeBytes: number;
  lengthBytes: number;
  modifiedSeconds: number;
  modifiedNanos: number;
  /** 0 where the platform gives none. */
  inode: bigint;
  /** Tells equal inodes on different volumes apart. */
  device?: number;
  /** How many names the file has. */
  links: number;
  /** A folder at which another volume is mounted. */
  isMount?: boolean;
  /** Reading it would start a download. */
  isCloudOnly?: boolean;
}

export interface Volume {
  /** Equal for two paths when one can be renamed to the other. It stays the same across restarts. */
  id: string;
  /** Equal for volumes that draw on the same space, such as those of one APFS container. Count it once. */
  spaceId?: string;
  name: string;
  /** Both are 0 where the system does not tell. */
  totalBytes: number;
  freeBytes: number;
}

/**
 * The disk. Paths are absolute, and only `resolve` follows a link at the end of one.
 * A failure rejects with a `Problem` whose code is a `FileProblem`.
 */
export interface Files {
  /** Regains access to a location, and gives its real path. Rejects unless it is a folder that can be listed. */
  resolve(uri: string): Promise<RawPath>;
  list(folder: RawPath): Promise<Entry[]>;
  stat(path: RawPath): Promise<Entry>;
  /** Reads a regular file. The result is shorter than `length` only at the end of the file. */
  read(path: RawPath, offset: number, length: number): Promise<Uint8Array>;
  /** The same bytes in base64, as a phone's native code hands them over. Decoding them there is slow. */
  readBase64(path: RawPath, offset: number, length: number): Promise<string>;
  /** The SHA-256 of a regular file, in hex. Native code works it out, and cannot be interrupted. */
  hash(path: RawPath): Promise<string>;
  volume(path: RawPath): Promise<Volume>;
  /** Makes one folder that only the user can open. */
  makeFolder(path: RawPath): Promise<void>;
  /** Never copies, and never replaces what is at `to`. */
  rename(from: RawPath, to: RawPath): Promise<void>;
  /** Deletes a file or a whole folder for good. It follows no link and stays on the item's volume. */
  purge(path: RawPath, onProgress?: (filesDeleted: number) => void): Promise<void>;
}
