import { joinPath, type RawPath } from '../../model/path';
import type { ScanPorts } from '../ports';
import type { Fence } from './fence';

/** macOS asks about these without end, or once for each app in them, and the read waits for the answer. */
const GUARDED_FOLDERS = [
  'Library/Containers',
  'Library/Group Containers',
  'Library/Calendars',
  'Library/Reminders',
  'Library/Application Support/AddressBook',
  'Music/Music',
  'Movies/TV',
];
const GUARDED_ENDINGS = ['.photoslibrary', '.imovielibrary'];
const ASKED_ABOUT_ONCE = ['Desktop', 'Documents', 'Downloads'];

export interface Privacy {
  /** Left unread until Full Disk Access is given. */
  guarded: Fence;
  /** Opened one at a time before the rest, so that their prompts come in turn. */
  prompting: RawPath[];
}

/** What a walk must mind on a Mac without Full Disk Access. Anywhere else, that is nothing. */
export async function privacyOf({ home, fullDiskAccess }: ScanPorts['device']): Promise<Privacy> {
  if (!home || !fullDiskAccess || (await fullDiskAccess.isGranted())) {
    return { guarded: { paths: new Set(), endings: [] }, prompting: [] };
  }
  const inHome = (name: string) => joinPath(home, name);
  return {
    guarded: { paths: new Set(GUARDED_FOLDERS.map(inHome)), endings: GUARDED_ENDINGS },
    prompting: ASKED_ABOUT_ONCE.map(inHome),
  };
}
