import { baseName, comparable, isWithin, pathText, rawPath, type RawPath } from '../../model/path';
import { VARIABLES, type Layout } from '../../rules/variables';
import type { Device } from '../ports/device';
import { TOP } from '../tree/tree';
import type { Search } from './search';
import { holds, holdsOnly } from './select';

/** A folder from which anchored patterns start. */
export interface Anchor {
  path: RawPath;
  /** The start of the patterns that it stands for, such as `~`, `~/.cache` or `$CARGO_HOME`. */
  prefix: string;
  kind: 'own' | 'granted' | 'found' | 'variable';
}

const MAC_LAYOUT = '{Caches,Developer,Application Support}';
const HOME_ABOVE = /^(.*?)\/Library\/(Caches|Developer|Application Support)(\/|$)|^\/(Users|home)\/[^/]+/;

/** Where a variable points. Of a list of folders, the tool writes to the first. */
export function variableFolder({ variables }: Pick<Device, 'variables'>, name: string): RawPath | undefined {
  const folder = (variables[name] ?? variables[name.toUpperCase()])?.split(':')[0].replace(/\/+$/, '');
  return folder?.startsWith('/') ? rawPath(folder) : undefined;
}

/** The root, each home, and each store that a variable has moved. `found` are the folders laid out as a Mac's home. */
export function anchorsOf(search: Search, found: readonly RawPath[]): Anchor[] {
  const { home } = search.ports.device;
  const homes = new Map<RawPath, Anchor['kind']>([
    ...[...found, ...homesAbove(search)].map((path) => [path, 'found'] as const),
    ...search.granted.map((path) => [path, 'granted'] as const),
    ...(home ? [[home, 'own'] as const] : []),
  ]);
  // The root has a `Library` too, which is the system's.
  homes.delete(rawPath('/'));
  const isOwn = (path: RawPath) => home && comparable(path) === comparable(home);
  const realHomes = home ? [home, ...found] : found;
  const moved = Object.entries(VARIABLES).flatMap(([name, layout]): Anchor[] => {
    const path = variableFolder(search.ports.device, name);
    if (!path || realHomes.some((real) => isWithin(real, path)) || !hasLayout(search, path, layout))
      return [];
    return [{ path, prefix: layout.standsFor ?? `$${name}`, kind: 'variable' }];
  });
  return [
    { path: rawPath('/'), prefix: '', kind: 'own' },
    ...[...homes].map(([path, kind]) => ({ path, prefix: '~', kind: isOwn(path) ? 'own' : kind })),
    ...moved,
  ];
}

/** The homes that the locations lie in, as far as their paths tell. */
function homesAbove({ tree }: Search): RawPath[] {
  return tree.children(TOP).flatMap((location) => {
    const path = tree.name(location);
    const match = HOME_ABOVE.exec(holds(tree, location, MAC_LAYOUT) ? `${path}/Caches` : path);
    return match && match[1] !== '' ? [(match[1] ?? match[0]) as RawPath] : [];
  });
}

function hasLayout({ tree }: Search, path: RawPath, { has, orNamed, only }: Layout): boolean {
  const folder = tree.find(path);
  if (folder === undefined) return false;
  if (orNamed?.test(pathText(baseName(path)))) return true;
  return holds(tree, folder, has) && (!only || holdsOnly(tree, folder, only));
}
