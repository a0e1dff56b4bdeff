import type { Belonging } from '../../model/app';
import { DAY_MS, sum } from '../../model/basics';
import type { Finding } from '../../model/finding';
import { pathText, type RawPath } from '../../model/path';
import type { Findings } from '../classify/findings';
import { Mark } from '../classify/marks';
import type { Search } from '../classify/search';
import { isSystemPath } from '../refusals/system-paths';
import { pathBelow } from '../tree/ancestry';
import { NOT_REGULAR_FILE } from '../tree/flags';
import type { AppIndex } from './app-index';
import type { AppList } from './app-list';
import type { DataEntry } from './entries';
import { idsAbove, isAppId, keyOf } from './keys';
import { standsForApp, suspectsOf, type Suspect } from './suspects';
import { whereabouts } from './whereabouts';

const UNTOUCHED_MS = 90 * DAY_MS;
const BOOKKEEPING = /(-wal|-shm|-journal|^\.DS_Store|^\.localized|^\.nomedia)$/;

export interface Knowledge {
  list: AppList;
  installed: AppIndex;
  /** Seen before, on a disk that is not attached now. */
  absent: AppIndex;
  former: AppIndex;
  /** The profiles' findings. */
  matches: Findings;
}

const matchesOf = (matches: Findings, { node }: DataEntry) =>
  [matches.at(node) ?? matches.within(node)].flat();

/** The leftovers among the entries that one list of installed apps speaks for. */
export async function leftoversAmong(
  search: Search,
  entries: readonly DataEntry[],
  known: Knowledge,
): Promise<Finding[]> {
  const { tree, ports, pace } = search;
  const { list, absent, former, matches } = known;
  if (list.gap?.cause === 'unreadable') return [];
  const isAllCache = (entry: DataEntry) =>
    sum(matchesOf(matches, entry), ({ node }) => tree.fileCount[node]) >= tree.fileCount[entry.node];
  const isLongUntouched = ({ node }: DataEntry) =>
    tree.isFolder(node) && ports.clock.now() - tree.modified[node] * 1000 >= UNTOUCHED_MS;

  const orphans = [];
  for (const entry of entries) {
    if (await isOrphan(search, entry, known)) orphans.push(entry);
    await pace();
  }

  const findings: Finding[][] = [];
  for (const [suspect, own] of suspectsOf(orphans, former)) {
    if (own.some(({ isGuarded }) => isGuarded)) continue;
    // Programs that never were apps leave caches too.
    const traces = own.filter((entry) => standsForApp(entry) && !isAllCache(entry));
    if (list.gap || own.some((entry) => absent.couldOwn(entry))) {
      const listed = traces.filter(isLongUntouched);
      findings.push(listed.map((entry) => findingOf(search, entry, suspect, 'app_may_be_installed')));
    } else if (traces.length > 0 || suspect.wasSeen || list.isScanned) {
      findings.push(own.map((entry) => findingOf(search, entry, suspect, 'leftover')));
    }
    await pace();
  }
  return findings.flat();
}

async function isOrphan(
  { tree, marks, lookups, ports }: Search,
  entry: DataEntry,
  { installed, matches }: Knowledge,
): Promise<boolean> {
  const { node, kind, program } = entry;
  if (installed.couldOwn(entry) || isSystemPath(tree.path(node), ports.device.home)) return false;
  if (matchesOf(matches, entry).some(({ category }) => category !== 'cache')) return false;
  // The system keeps state of its own among some apps' caches.
  const caches = kind === 'cache' ? node : tree.below(node, 'Data/Library/Caches');
  if (caches !== undefined && marks[caches] & Mark.HoldsKept) return false;
  return !program || (await whereabouts(lookups, program)) === 'gone';
}

function evidenceOf({ also, key }: DataEntry): Belonging['evidence'] {
  return !also || (also === 'name' && isAppId(key)) ? 'id' : also;
}

function findingOf(
  search: Search,
  entry: DataEntry,
  { id, name }: Suspect,
  reason: 'leftover' | 'app_may_be_installed',
): Finding {
  const { node, home, system, kind, key } = entry;
  const precious = kind === 'user_data' ? preciousIn(search, node) : undefined;
  const keys = [...new Set([...idsAbove(key), id, keyOf(name)])];
  return {
    node,
    category: 'leftover',
    reason: precious ? 'precious' : reason,
    precious,
    groupKey: `leftover:${system}:${home}:${id}`,
    programs: home === search.ports.device.home ? [id] : [],
    isUnproven: reason === 'app_may_be_installed' || undefined,
    belonging: {
      appId: id,
      appName: name,
      isLeftover: true,
      kind,
      evidence: evidenceOf(entry),
      keptBy: { system, home, keys, paths: [] },
    },
  };
}

/** A document, a key or a wallet inside an entry. */
function preciousIn({ tree, marks }: Search, entry: number): string | undefined {
  const wanted = (Mark.Documents | Mark.Sealed) & ~marks[entry];
  let found: number | undefined;
  tree.visit(entry, (node) => {
    if (marks[node] & wanted && !tree.has(node, NOT_REGULAR_FILE) && !BOOKKEEPING.test(tree.name(node)))
      found ??= node;
    return found === undefined;
  });
  return found === undefined ? undefined : pathText(pathBelow(tree, entry, found).slice(1) as RawPath);
}
