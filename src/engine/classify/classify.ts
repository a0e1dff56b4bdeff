import * as v from 'valibot';
import { AppListGap, InstalledApp, type App } from '../../model/app';
import { CATEGORIES } from '../../model/category';
import { Finding } from '../../model/finding';
import { isWithin, joinPath, RawPath, rawPath } from '../../model/path';
import { withAppNames } from '../apps/app-names';
import { findApps } from '../apps/find-apps';
import { pacer } from '../pace';
import type { ScanPorts } from '../ports';
import { nearestIn } from '../tree/ancestry';
import { TOP, type Tree } from '../tree/tree';
import { isRealAnchor } from './conditions';
import { isLack, Lookups } from './lookups';
import { Mark } from './marks';
import { findMatches } from './matches';
import type { Search } from './search';
import { Survey } from './survey';

/** What a scan learned about its nodes. It is saved with the snapshot. */
export const Classification = v.object({
  findings: v.array(Finding),
  /** Each node's `Mark` bits. */
  marks: v.instance(Uint16Array),
  /** The folders that `~` stood for. */
  homes: v.array(RawPath),
  /** The desktop's standard folders, under the names that the user's language or choice gave them. */
  standardFolders: v.array(RawPath),
  liveState: v.array(RawPath),
  /** Those that the user's own home has. */
  credentials: v.array(RawPath),
  apps: v.optional(v.array(InstalledApp), []),
  appListGap: v.optional(AppListGap),
});
export type Classification = v.InferOutput<typeof Classification>;

export interface ClassifyOptions {
  /** The paths of granted folders that lie inside the tree's locations. */
  granted?: readonly RawPath[];
  /** The apps that earlier scans came across. */
  seenApps?: readonly App[];
  signal?: AbortSignal;
}

export async function classify(
  tree: Tree,
  ports: ScanPorts,
  { granted = [], seenApps = [], signal }: ClassifyOptions = {},
): Promise<Classification> {
  const marks = new Uint16Array(tree.count);
  const search: Search = {
    tree,
    ports,
    granted: [...tree.children(TOP).map((location) => tree.name(location)), ...granted],
    marks,
    lookups: new Lookups(ports, signal),
    pace: pacer(ports.clock),
  };
  const standardFolders = await markUserFolders(search);
  const survey = await Survey.of(search);
  const homes = survey.anchors
    .filter((anchor) => anchor.prefix === '~' && isRealAnchor(search, anchor))
    .map(({ path }) => path);
  const matches = await findMatches(search, survey);
  const { leftovers, ...installed } = await findApps(search, homes, matches, seenApps);
  const guardedAs = (wanted: string) =>
    [...survey.guarded].flatMap(([node, role]) => (role === wanted ? [tree.path(node)] : []));
  return {
    findings: await outermost(search, withAppNames(matches, installed.apps).concat(leftovers)),
    ...installed,
    marks,
    homes,
    standardFolders,
    liveState: guardedAs('live_state'),
    credentials: guardedAs('credentials'),
  };
}

/** Leaves out locations, and findings inside others. Of two for one node, the earlier category's stays. */
async function outermost({ tree, pace }: Search, findings: Finding[]): Promise<Finding[]> {
  const rankOf = ({ category }: Finding) => CATEGORIES.indexOf(category);
  const kept = new Map<number, Finding>();
  for (const finding of findings.sort((a, b) => a.node - b.node || rankOf(a) - rankOf(b))) {
    if (tree.parent[finding.node] !== TOP && !nearestIn(tree, kept, finding.node))
      kept.set(finding.node, finding);
    await pace();
  }
  return [...kept.values()];
}

/** Reads where a Linux desktop has its standard folders, and marks the two that are for documents. */
async function markUserFolders({ tree, marks, ports, lookups }: Search): Promise<RawPath[]> {
  const { home } = ports.device;
  const file = home ? await lookups.text(joinPath(home, '.config/user-dirs.dirs')) : 'missing';
  if (!home || isLack(file)) return [];
  // A folder that is switched off is set to the home itself, which this pattern passes over.
  return [...file.text.matchAll(/^XDG_(\w+)_DIR="(\$HOME)?(\/.*[^/])\/?"/gm)].map(
    ([, role, inHome, rest]) => {
      const path = ((inHome ? home : '') + rawPath(rest)) as RawPath;
      if (path === home || (role !== 'DOCUMENTS' && role !== 'DESKTOP')) return path;
      const locationsInside = tree.children(TOP).filter((location) => isWithin(tree.name(location), path));
      for (const folder of [tree.find(path), ...locationsInside]) if (folder) marks[folder] |= Mark.Documents;
      return path;
    },
  );
}
