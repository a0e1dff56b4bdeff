import { constants } from 'node:fs';
import { release } from 'node:os';
import type { BatchWriter } from '../../../engine/scan/batch';
import { Flag } from '../../../engine/tree/flags';
import { onDevice, stampOf } from '../../../engine/tree/stamp';
import { BLOCK_BYTES } from '../files/entry';
import { systemError } from '../files/errors';
import { addressOf, AT_SYMLINK_NOFOLLOW, bind, checked, lastErrno } from '../files/libc';
import type { Lister } from './lister';
import { cName, LONGEST_NAME, type OpenFolder } from './open-folder';
import { mayBeRemote } from './remote-volumes';
import { Reply } from './reply';

const DIRENT = { length: 16, name: 19, alignment: 8 };
const STATX = {
  attributes: 8,
  links: 16,
  mode: 28,
  inode: 32,
  length: 40,
  blocks: 48,
  seconds: 112,
  nanos: 120,
  major: 136,
  minor: 140,
};
const WANT = { type: 0x1, links: 0x4, modified: 0x40, inode: 0x100, length: 0x200, blocks: 0x400 };
const ATTRIBUTE = { immutable: 0x10, appendOnly: 0x20, automount: 0x1000, mountRoot: 0x2000 };
const AT_NO_AUTOMOUNT = 0x800;
const AT_STATX_DONT_SYNC = 0x4000;

const WANTED = Object.values(WANT).reduce((all, bit) => all | bit);
const FRESH = AT_SYMLINK_NOFOLLOW | AT_NO_AUTOMOUNT;
/** The top of a dead network mount answers only this way. */
const CACHED = FRESH | AT_STATX_DONT_SYNC;
const { S_IFMT, S_IFDIR, S_IFREG, S_IFLNK } = constants;
const DOT = 0x2e;

/** `getdents64` gives the names and `statx` all else, so a file system that gives no types needs no more. */
export function linuxLister(): Lister {
  const [major, minor] = release()
    .split('.')
    .map((part) => parseInt(part));
  if (major * 100 + minor < 508) throw new Error('Before Linux 5.8, statx does not show bind mounts.');
  const getdents = bind<number[]>('intptr_t getdents64(int, uintptr_t, size_t)');
  const statx = bind<number[]>('int statx(int, uintptr_t, int, uint, uintptr_t)');
  const entries = new Reply(64 * 1024);
  const stats = new Reply(256);
  const name = new Uint8Array(LONGEST_NAME);
  const [entriesAddress, nameAddress, statsAddress] = [entries.bytes, name, stats.bytes].map(addressOf);

  /** Asks about the name at `address`, and tells whether there was an answer. */
  function look(folder: OpenFolder, address: number): boolean {
    if (statx(folder.descriptor, address, CACHED, WANTED, statsAddress) < 0) return false;
    if (!mayBeRemote(folder) || (stats.u16(STATX.mode) & S_IFMT) === S_IFDIR) return true;
    return statx(folder.descriptor, address, FRESH, WANTED, statsAddress) === 0;
  }

  function keepAnswer(folder: OpenFolder, batch: BatchWriter, row: number): void {
    const type = stats.u16(STATX.mode) & S_IFMT;
    const attributes = stats.i32(STATX.attributes);
    const low = stats.i32(STATX.inode);
    const high = stats.i32(STATX.inode + 4);
    const seconds = stats.i64(STATX.seconds);
    const device = deviceNumber(stats.i32(STATX.major), stats.i32(STATX.minor));
    let flags = attributes & (ATTRIBUTE.immutable | ATTRIBUTE.appendOnly) ? Flag.Locked : 0;

    if (type === S_IFDIR) {
      if (attributes & (ATTRIBUTE.mountRoot | ATTRIBUTE.automount) || device !== folder.device)
        flags |= Flag.Mount;
      return batch.setFolder(row, flags, seconds, stampOf(low, high));
    }
    if (type !== S_IFREG) flags |= type === S_IFLNK ? Flag.Link : Flag.Special;
    const length = stats.i64(STATX.length);
    const stamp = stampOf(low, high, length, seconds, stats.i32(STATX.nanos));
    batch.setFile(row, flags, seconds, stamp, stats.i64(STATX.blocks) * BLOCK_BYTES, length);
    const links = stats.i32(STATX.links);
    if (links > 1) batch.share(row, low, onDevice(high, device), links);
  }

  function addEntries(
    folder: OpenFolder,
    batch: BatchWriter,
    parent: number,
    filled: number,
    sizeUntil: number,
  ) {
    const { bytes } = entries;
    for (let at = 0; at < filled;) {
      const start = at + DIRENT.name;
      at += entries.u16(at + DIRENT.length);
      let end = Math.max(start, at - DIRENT.alignment);
      while (bytes[end] !== 0) end++;
      if (end - start <= 2 && bytes[start] === DOT && bytes[end - 1] === DOT) continue;
      const row = batch.addName(parent, bytes, start, end);
      // A row that fails here stays unsized, and `size` tells why.
      if (row < sizeUntil && look(folder, entriesAddress + start)) keepAnswer(folder, batch, row);
    }
  }

  return {
    list(folder, batch, parent, sizeUntil = 0) {
      const read = () => getdents(folder.descriptor, entriesAddress, entries.bytes.length);
      for (let filled; (filled = checked(read)) > 0;) addEntries(folder, batch, parent, filled, sizeUntil);
    },

    size(folder, batch, row) {
      cName(batch, row, name);
      if (!look(folder, nameAddress)) throw systemError(lastErrno());
      keepAnswer(folder, batch, row);
    },
  };
}

/** As `st_dev` has it, for the kernel's 12-bit major and 20-bit minor numbers. */
function deviceNumber(major: number, minor: number): number {
  return (((minor >> 8) << 20) | (major << 8) | (minor & 0xff)) >>> 0;
}
