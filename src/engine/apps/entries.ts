import type { AppSystem, Belonging } from '../../model/app';
import { joinPath, pathText, rawPath, resolvePath, type RawPath } from '../../model/path';
import { isPhone } from '../../model/platform';
import { APP_DATA_PLACES, KNOWN_APP_DATA, OWNERLESS_NAMES, type AppDataPlace } from '../../rules/app-data';
import { expand } from '../classify/glob';
import { Mark } from '../classify/marks';
import { Patterns } from '../classify/patterns';
import { readPropertyList } from '../classify/property-list';
import type { Search } from '../classify/search';
import { holds } from '../classify/select';
import { Flag } from '../tree/flags';
import { TOP } from '../tree/tree';
import { keyOf } from './keys';

const UUID = /^[\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}$/i;
const CONTAINER_RECORD = '.com.apple.containermanagerd.metadata.plist';

/** A file or folder in one of the places where apps keep data. Whose it is has yet to be found out. */
export interface DataEntry {
  node: number;
  home: RawPath;
  system: AppSystem;
  kind: Belonging['kind'];
  also?: AppDataPlace['also'] | 'known';
  /** The id or name that it stands under, as written and as compared. */
  label: string;
  key: string;
  /** What a launch agent starts. */
  program?: RawPath;
  /** The rules never offer it, as with a password manager's data. */
  isGuarded: boolean;
}

let ownerless: Patterns<null> | undefined;

function isOwnerless(label: string): boolean {
  ownerless ??= OWNERLESS_NAMES.reduce((all, names) => all.add(names, null, true), new Patterns<null>());
  return ownerless.after(rawPath(label)).length > 0;
}

export async function dataEntriesIn(search: Search, home: RawPath): Promise<DataEntry[]> {
  const { tree, marks, ports, pace } = search;
  const { platform } = ports.device;
  const entries: DataEntry[] = [];
  function add(node: number, entry: Pick<DataEntry, 'system' | 'kind' | 'also' | 'label' | 'program'>) {
    if (tree.has(node, Flag.Link | Flag.Special) || tree.fileCount[node] === 0) return;
    // All of Preferences is kept from the profiles, which says nothing about one file in it.
    const guards = marks[node] & (Mark.Sealed | (Mark.Kept & ~marks[tree.parent[node]]));
    entries.push({ ...entry, node, home, key: keyOf(entry.label), isGuarded: guards !== 0 });
  }

  for (const place of APP_DATA_PLACES.filter(({ isOnPhonesOnly }) => !isOnPhonesOnly || isPhone(platform))) {
    const { system = 'mac', kind, also } = place;
    const folders = expand(place.folder).flatMap((folder) => tree.find(resolvePath(home, folder)) ?? []);
    for (const node of folders.flatMap((folder) => tree.children(folder))) {
      await pace();
      const name = pathText(tree.name(node));
      const named = place.named ? place.named.exec(name)?.[1] : name;
      const label = named && UUID.test(named) ? await containerId(search, node) : named;
      if (!label || isOwnerless(label) || (place.holds && !holds(tree, node, place.holds))) continue;
      const program = also === 'program' ? await programOf(search, node) : undefined;
      if (program || also !== 'program') add(node, { system, kind, also, label, program });
    }
  }
  for (const { id, path, kind } of KNOWN_APP_DATA) {
    const node = tree.find(joinPath(home, path));
    if (node !== undefined && tree.parent[node] !== TOP)
      add(node, { system: 'mac', kind, also: 'known', label: id });
  }
  return entries;
}

async function containerId({ tree, lookups }: Search, container: number): Promise<string | undefined> {
  const record = tree.child(container, CONTAINER_RECORD);
  const id = record && (await readPropertyList(lookups, tree.path(record)))?.MCMMetadataIdentifier;
  return typeof id === 'string' ? id : undefined;
}

async function programOf({ tree, lookups }: Search, agent: number): Promise<RawPath | undefined> {
  const { Program, ProgramArguments } = (await readPropertyList(lookups, tree.path(agent))) ?? {};
  const [program] = [Program ?? ProgramArguments].flat();
  return typeof program === 'string' && /^\/.*\.app\//.test(program) ? rawPath(program) : undefined;
}
