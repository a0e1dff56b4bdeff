import { statfsSync } from 'node:fs';
import { NO_FOLDER, type OpenFolder } from './open-folder';

const REMOTE_TYPES = new Set(
  Object.values({
    nfs: 0x6969,
    cifs: 0xff534d42,
    smb2: 0xfe534d42,
    fuse: 0x65735546,
    ceph: 0xc36400,
    v9fs: 0x1021997,
    afs: 0x6b414653,
  }),
);

let last = { device: -1, isRemote: false };

/** Whether another machine may have changed a folder's files without this Linux kernel knowing. */
export function mayBeRemote(folder: OpenFolder): boolean {
  if (folder === NO_FOLDER) return true;
  if (folder.device !== last.device) {
    const { type } = statfsSync(`/proc/thread-self/fd/${folder.descriptor}`);
    last = { device: folder.device, isRemote: REMOTE_TYPES.has(type >>> 0) };
  }
  return last.isRemote;
}
