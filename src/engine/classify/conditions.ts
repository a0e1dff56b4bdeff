import * as v from 'valibot';
import { DAY_MS } from '../../model/basics';
import { parentPath, pathOfFileUrl, pathText, resolvePath, type RawPath } from '../../model/path';
import { Flag } from '../tree/flags';
import { TOP, type Tree } from '../tree/tree';
import type { Anchor } from './anchors';
import { isLack } from './lookups';
import { Mark } from './marks';
import { readPropertyList } from './property-list';
import type { Repositories } from './repositories';
import { isProjectPath } from './rulebook';
import type { Search } from './search';
import { above, holds, holdsOnly } from './select';
import type { Candidate } from './survey';
import { isKeptVersion } from './versions';

const NOT_A_PERSONS = Mark.Kept | Mark.ToolFolder | Mark.AppData | Mark.Trash;

/** Where a folder cannot be a home or a store, whatever its layout: a simulator has a `Library` too. */
const NO_ANCHOR_IN: Record<Anchor['kind'], number> = {
  own: 0,
  granted: Mark.Kept | Mark.ToolFolder,
  found: NOT_A_PERSONS,
  variable: Mark.Kept | Mark.Trash,
};

const Workspace = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ folder: v.pipe(v.string(), v.regex(/^file:\/\/\/([ -$&-~]|%[\da-f]{2})*$/i)) }),
);

/** The folder whose markers count for a project's output. Nothing for any other item. */
export function projectFolderOf(tree: Tree, { node, profile, globs }: Candidate): number | undefined {
  return isProjectPath(profile.paths[0]) ? above(tree, node, Math.max(globs.length, 1)) : undefined;
}

export function isRealAnchor({ tree, marks }: Search, { path, kind }: Anchor): boolean {
  return !(marks[tree.find(path) ?? TOP] & NO_ANCHOR_IN[kind]);
}

/** The quick part of the test: what the node is, and where it lies. */
export function isWellPlaced({ tree, marks }: Search, candidate: Candidate): boolean {
  const { node, profile, anchor } = candidate;
  if (tree.parent[node] === TOP || tree.fileCount[node] === 0) return false;
  if (tree.length[node] < (profile.minBytes ?? 0)) return false;
  if (tree.has(node, Flag.Link | Flag.Special | Flag.Removed) || marks[node] & (Mark.Sealed | Mark.InPackage))
    return false;
  if (profile.takes !== 'both' && tree.isFolder(node) === (profile.takes === 'files')) return false;
  if (profile.isGeneric && marks[node] & (Mark.Kept | Mark.HoldsKept | Mark.ToolFolder)) return false;
  // A granted folder counts as a home, but a project's `.cache` is not where apps keep theirs.
  if (profile.isGeneric && anchor?.kind === 'granted' && marks[node] & Mark.Project) return false;
  const project = projectFolderOf(tree, candidate);
  if (project !== undefined) return project !== TOP && !(marks[project] & NOT_A_PERSONS);
  const around = marks[profile.isGeneric ? node : tree.parent[node]];
  return anchor !== undefined || !(around & (Mark.Kept | Mark.Project | Mark.ToolFolder));
}

/** The part that the tree can answer. */
export function hasMarkers({ tree, ports }: Search, candidate: Candidate): boolean {
  const { node, profile } = candidate;
  const { beside = [], inside = [], without = [], only, except, minAgeDays } = profile;
  const folder = projectFolderOf(tree, candidate) ?? tree.parent[node];
  return (
    beside.every((pattern) => holds(tree, folder, pattern)) &&
    inside.every((pattern) => holds(tree, node, pattern)) &&
    !without.some((pattern) => holds(tree, node, pattern)) &&
    (!only || holdsOnly(tree, node, only)) &&
    !except?.test(pathText(tree.path(node))) &&
    (!minAgeDays || ports.clock.now() - tree.modified[node] * 1000 >= minAgeDays * DAY_MS) &&
    !isOwnCheckout(tree, candidate)
  );
}

/** A tool's store can be a clone. An output or an unknown cache with a `.git` is someone's work. */
function isOwnCheckout(tree: Tree, { node, profile, anchor }: Candidate): boolean {
  return (profile.isGeneric ?? !anchor) && profile.kind !== 'trash' && tree.child(node, '.git') !== undefined;
}

/** The part that takes reading files. */
export async function isConfirmedOnDisk(
  search: Search,
  repositories: Repositories,
  candidate: Candidate,
): Promise<boolean> {
  const { tree, lookups } = search;
  const { says, record, orphanedIn, isIgnoredByGit } = candidate.profile;
  const pathOf = (file: string) => resolvePath(tree.path(candidate.node), file);
  if (says) {
    const file = await lookups.text(pathOf(says.file));
    if (isLack(file) || !says.text.test(file.text)) return false;
  }
  if (record?.needs) {
    const values = await readPropertyList(lookups, pathOf(record.file));
    if (Object.entries(record.needs).some(([key, value]) => values?.[key] !== value)) return false;
  }
  // In another machine's home every folder looks gone.
  if (orphanedIn && !(candidate.anchor?.kind === 'own' && (await isOrphaned(search, pathOf(orphanedIn)))))
    return false;
  if (isIgnoredByGit && !(await repositories.ignores(candidate.node))) return false;
  return !(await isKeptVersion(search, candidate));
}

/** A folder on an unplugged disk is absent too, but then so is the folder that holds it. */
async function isOrphaned({ lookups }: Search, record: RawPath): Promise<boolean> {
  const file = await lookups.text(record);
  const workspace = v.safeParse(Workspace, isLack(file) ? undefined : file.text);
  if (!workspace.success) return false;
  const path = pathOfFileUrl(workspace.output.folder);
  if (/^\/(Volumes|mnt|media|run)\//.test(path)) return false;
  return (await lookups.stat(path)) === 'missing' && !isLack(await lookups.stat(parentPath(path)));
}
