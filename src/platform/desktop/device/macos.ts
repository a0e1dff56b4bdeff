import { open, opendir, readdir, statfs } from 'node:fs/promises';
import { pathText, type RawPath } from '../../../model/path';
import type { System } from './device';
import { hasDisplay } from './display';
import { place } from './place';
import { run } from './run';

const FULL_DISK_ACCESS_PANE = 'x-apple.systempreferences:com.apple.preference.security?Privacy_AllFiles';

/** The start folder comes as an argument, so that no name is ever read as script. */
const CHOOSE_FOLDER = `on run argv
  activate
  try
    set startFolder to (POSIX file (item 1 of argv)) as alias
  on error
    set startFolder to path to home folder
  end try
  POSIX path of (choose folder default location startFolder)
end run`;

/** Finder's "available" figure, which counts purgeable space as free. */
const AVAILABLE_CAPACITY = `ObjC.import('Foundation');
function run(paths) {
  const key = $.NSURLVolumeAvailableCapacityForImportantUsageKey;
  const values = $.NSURL.fileURLWithPath(paths[0]).resourceValuesForKeysError($([key]), null);
  return JSON.stringify(ObjC.unwrap(values.objectForKey(key)));
}`;

export async function macos(home: string): Promise<System> {
  return {
    platform: 'macos',
    async places() {
      // The startup disk's entry is a link. Nothing here looks into a volume, which may be a dead share.
      const entries = await readdir('/Volumes', { withFileTypes: true });
      const volumes = entries.filter(
        (entry) => entry.isDirectory() && !/^(\.|com\.apple\.)/.test(entry.name),
      );
      return [
        place('applications', '/Applications'),
        ...volumes.map(({ name }) => place('volume', `/Volumes/${name}`)),
      ];
    },
    purgeableBytes,
    fullDiskAccess: {
      appName: await responsibleApp(),
      isGranted: () => hasFullDiskAccess(home),
      openSettings: async () => void (await run('open', [FULL_DISK_ACCESS_PANE])),
    },
    ...(hasDisplay() && {
      pickFolder,
      reveal: async (path) => void (await run('open', ['-R', pathText(path)])),
      quickLook: async (path) => void (await run('qlmanage', ['-p', pathText(path)])),
    }),
  };
}

async function purgeableBytes(folder: RawPath): Promise<number> {
  const available = await run('osascript', ['-l', 'JavaScript', '-e', AVAILABLE_CAPACITY, pathText(folder)]);
  const { bavail, bsize } = await statfs(pathText(folder));
  return Math.max(0, (Number(available) || 0) - bavail * bsize);
}

async function pickFolder(startAt?: RawPath): Promise<string | undefined> {
  try {
    return await run('osascript', ['-e', CHOOSE_FOLDER, ...(startAt ? [pathText(startAt)] : [])]);
  } catch (error) {
    // The words for "User canceled" are localized, and its number is not.
    if ((error as { stderr?: string }).stderr?.includes('(-128)')) return undefined;
    throw error;
  }
}

/** Only a real open reaches the privacy check. One probe can fail for reasons of its own, so any will do. */
async function hasFullDiskAccess(home: string): Promise<boolean> {
  const probes = [
    open('/Library/Application Support/com.apple.TCC/TCC.db'),
    ...['Mail', 'Messages', 'Safari'].map((name) => opendir(`${home}/Library/${name}`)),
  ];
  const results = await Promise.allSettled(probes.map(async (probe) => (await probe).close()));
  return results.some(({ status }) => status === 'fulfilled');
}

/** macOS holds the app at the top of this process's ancestry responsible: a terminal, or an editor. */
async function responsibleApp(): Promise<string> {
  const table = await run('ps', ['-axww', '-o', 'pid=,ppid=,comm=']).catch(() => '');
  const processes = new Map(
    [...table.matchAll(/^ *(\d+) +(\d+) (.*)$/gm)].map(([, id, parent, program]) => [
      Number(id),
      { parent: Number(parent), program },
    ]),
  );
  let app = 'Terminal';
  for (let id = process.pid; id > 1; id = processes.get(id)?.parent ?? 0) {
    app = /([^/]+)\.app\//.exec(processes.get(id)?.program ?? '')?.[1] ?? app;
  }
  return app;
}
