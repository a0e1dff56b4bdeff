import { isWithin, joinPath, parentPath, type RawPath } from '../../model/path';
import { PROFILES } from '../../rules/catalog';
import { variableFolder } from '../classify/anchors';
import { expand, WILDCARD } from '../classify/glob';
import { isLack, Lookups } from '../classify/lookups';
import type { ScanPorts } from '../ports';
import { isRoot, isSystemPath } from '../refusals/system-paths';

export interface UnscannedStore {
  /** The folder to add as a location. */
  path: RawPath;
  category: 'dev' | 'cache';
  /** The tools and apps that have a store in it. */
  names: string[];
}

/** A location cannot be removed itself, so the one to add is the tool's folder or the system's cache folder. */
const FOLDER_TO_ADD = /^(Library\/[^/]+|\.local\/[^/]+|[^/]+)/;

/** Known stores that no location covers. It asks only whether each is there, and lists or reads none. */
export async function unscannedStores(
  ports: ScanPorts,
  granted: readonly RawPath[],
): Promise<UnscannedStore[]> {
  const lookups = new Lookups(ports);
  const stores = new Map<string, UnscannedStore>();
  const answers = new Map<RawPath, boolean>();
  async function exists(path: RawPath): Promise<boolean> {
    const answer =
      answers.get(path) ??
      ((path === '/' || (await exists(parentPath(path)))) && !isLack(await lookups.stat(path)));
    answers.set(path, answer);
    return answer;
  }

  for (const { name, category, paths } of PROFILES) {
    if (!name || (category !== 'dev' && category !== 'cache')) continue;
    for (const { store, path } of paths.flatMap(expand).flatMap((pattern) => placeOf(pattern, ports) ?? [])) {
      if (granted.some((folder) => isWithin(store, folder)) || !(await exists(store))) continue;
      const { names = [] } = stores.get(category + path) ?? {};
      stores.set(category + path, { path, category, names: [...new Set([...names, name])] });
    }
  }
  return [...stores.values()];
}

function placeOf(pattern: string, { device }: ScanPorts): { store: RawPath; path: RawPath } | undefined {
  const [start, ...names] = pattern.split('/');
  const open = names.findIndex((name) => WILDCARD.test(name));
  const rest = names.slice(0, open < 0 ? undefined : open).join('/');
  if (start.startsWith('$')) {
    const folder = variableFolder(device, start.slice(1));
    const path = folder && (names.length > 0 ? folder : parentPath(folder));
    if (!folder || !path || isRoot(path) || isSystemPath(path, device.home) || folder === device.home)
      return undefined;
    return { store: rest ? joinPath(folder, rest) : folder, path };
  }
  // macOS asks the user before another app's container is so much as looked at.
  if (start !== '~' || !device.home || /^$|Containers|^(\.var|snap)\b/.test(rest)) return undefined;
  return {
    store: joinPath(device.home, rest),
    path: joinPath(device.home, FOLDER_TO_ADD.exec(rest)?.[0] ?? rest),
  };
}
