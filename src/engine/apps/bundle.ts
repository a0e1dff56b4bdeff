import type { App } from '../../model/app';
import { baseName, joinPath, pathText, type RawPath } from '../../model/path';
import { BUNDLE_NAME, HELPER_FOLDERS } from '../../rules/installed-apps';
import { expand } from '../classify/glob';
import { isLack } from '../classify/lookups';
import { readPropertyList } from '../classify/property-list';
import type { Disk } from './disk';
import { keyOf } from './keys';

/** No file name is longer, so a longer id or name could not be an entry's. */
const TEXT_LIMIT = 255;
const BUNDLES_AT_ONCE = 16;

export interface Bundle {
  app: App;
  /** It has an Info.plist that cannot be made out, so it could own anything. */
  isUnreadable: boolean;
}

function textOf(value: unknown): string | undefined {
  return (typeof value === 'string' && value.length <= TEXT_LIMIT && value.trim()) || undefined;
}

const keysOf = (values: unknown[]) => [...new Set(values.flatMap((value) => textOf(value) ?? []).map(keyOf))];

/** Of the `seen` apps, only those that have changed are read again. */
export async function readBundles(
  disk: Disk,
  paths: readonly RawPath[],
  seen: readonly App[],
): Promise<Bundle[]> {
  const known = new Map(seen.map((app) => [`${app.stamp}${app.path}`, app]));
  const unread = [...new Set(paths)].sort();
  const bundles = [];
  while (unread.length > 0) {
    const some = unread.splice(0, BUNDLES_AT_ONCE);
    bundles.push(...(await Promise.all(some.map((path) => readBundle(disk, path, known)))));
  }
  return bundles;
}

async function readBundle(disk: Disk, path: RawPath, known: ReadonlyMap<string, App>): Promise<Bundle> {
  const { lookups } = disk;
  // An iPhone app on a Mac is wrapped, and has no `Contents`.
  const wrapped = (await bundlesIn(disk, joinPath(path, 'Wrapper'))).at(0);
  const infoFileOf = (bundle: RawPath) => joinPath(bundle, wrapped ? 'Info.plist' : 'Contents/Info.plist');
  const file = await lookups.stat(infoFileOf(wrapped ?? path));
  const stamp = isLack(file)
    ? file
    : [file.inode, file.lengthBytes, file.modifiedSeconds, file.modifiedNanos].join();
  const unchanged = known.get(stamp + path);
  if (unchanged) return { app: unchanged, isUnreadable: false };

  const folders = wrapped ? [joinPath(wrapped, 'PlugIns')] : await helperFolders(disk, path);
  const helpers = await Promise.all(folders.map((folder) => bundlesIn(disk, folder)));
  const [info, ...ofHelpers] = await Promise.all(
    [wrapped ?? path, ...helpers.flat()].map((bundle) => readPropertyList(lookups, infoFileOf(bundle))),
  );
  const name = pathText(baseName(path)).replace(/\.\w+$/, '');
  const id = keysOf([info?.CFBundleIdentifier]).at(0);
  return {
    app: {
      path,
      name,
      id,
      version: textOf(info?.CFBundleShortVersionString),
      helperIds: keysOf(ofHelpers.map((helper) => helper?.CFBundleIdentifier)),
      names: keysOf([name, info?.CFBundleName, info?.CFBundleDisplayName]),
      stamp: id && ofHelpers.every(Boolean) && !lookups.hasGivenUp ? stamp : undefined,
    },
    isUnreadable: info ? !id && 'CFBundleIdentifier' in info : file !== 'missing',
  };
}

async function bundlesIn(disk: Disk, folder: RawPath): Promise<RawPath[]> {
  const names = await disk.namesIn(folder);
  return names.filter((name) => BUNDLE_NAME.test(name)).map((name) => joinPath(folder, name));
}

const HELPER_PATTERNS = HELPER_FOLDERS.flatMap(expand).map((pattern) => pattern.split('/*/'));

async function helperFolders(disk: Disk, app: RawPath): Promise<RawPath[]> {
  const folders = HELPER_PATTERNS.map(async ([start, end]) => {
    const folder = joinPath(app, start);
    return end ? (await disk.namesIn(folder)).map((name) => joinPath(folder, `${name}/${end}`)) : [folder];
  });
  return (await Promise.all(folders)).flat();
}
