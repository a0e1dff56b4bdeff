import { CONSEQUENCE_REASONS } from '../../model/cleanup-profile';
import type { Finding } from '../../model/finding';
import { pathText, type RawPath } from '../../model/path';
import { pathBelow } from '../tree/ancestry';
import type { Tree } from '../tree/tree';
import { projectFolderOf } from './conditions';
import { labelOf, nameOf, openNames } from './labels';
import type { Projects } from './projects';
import type { Search } from './search';
import { holds, select } from './select';
import type { Candidate } from './survey';

/** Makes the finding for a candidate that has passed. */
export async function describe(search: Search, projects: Projects, candidate: Candidate): Promise<Finding> {
  const { tree } = search;
  const { node, profile, anchor } = candidate;
  const { id, ecosystem, name, kind, category, report, linkedThrough } = profile;
  const folder = profile.isGeneric ? undefined : projectFolderOf(tree, candidate);
  const project = folder === undefined ? undefined : await projects.around(folder);
  const owner = profile.isGeneric ? ownerOf(tree, candidate) : undefined;
  const consequence =
    linkedThrough && holds(tree, node, linkedThrough) ? 'linked_projects_break' : profile.consequence;
  const precious = preciousIn(tree, candidate);
  const programs = anchor && owner ? [owner] : (profile.programs ?? []);
  const rowLabel = project
    ? nameOf(tree, project.node)
    : (owner ?? (profile.row && (name || nameOf(tree, tree.parent[node]))));
  const label = rowLabel || (await labelOf(search, candidate));

  return {
    node,
    category,
    reason: precious ? 'precious' : CONSEQUENCE_REASONS[consequence],
    precious,
    groupKey: project
      ? `project:${project.node}`
      : profile.row && `${id}:${owner ?? ''}:${anchor?.path ?? ''}`,
    project,
    // What runs here does not use the files in another machine's home.
    programs: anchor?.kind === 'found' || anchor?.kind === 'granted' ? [] : programs,
    isUnproven: profile.isUnproven,
    alias: profile.record && !nameOf(tree, node).includes(label) ? label : undefined,
    about: {
      profileId: id,
      ecosystem,
      name,
      kind,
      consequence,
      label,
      restoreCommand: restoreCommandOf(tree, candidate, project?.node),
      isReportOnly: report ? true : undefined,
      cleanCommand: report === true ? undefined : report,
    },
  };
}

function ownerOf(tree: Tree, candidate: Candidate): string | undefined {
  if (!candidate.anchor) return nameOf(tree, tree.parent[candidate.node]);
  return openNames(tree, candidate)
    .at(0)
    ?.replace(/(\.ShipIt|-updater|\.log)$/, '');
}

function preciousIn(tree: Tree, { node, profile }: Candidate): string | undefined {
  const found = profile.precious?.flatMap((pattern) => select(tree, node, pattern)).at(0);
  return found === undefined ? undefined : pathText(pathBelow(tree, node, found).slice(1) as RawPath);
}

/** In a workspace the lock file lies at the top, above the module whose output this is. */
function restoreCommandOf(
  tree: Tree,
  { node, profile: { restore } }: Candidate,
  project = node,
): string | undefined {
  const folders = tree.lineage(tree.parent[node]).filter((folder) => folder >= project);
  const command =
    typeof restore === 'object'
      ? Object.entries(restore).find(([file]) => folders.some((folder) => holds(tree, folder, file)))?.[1]
      : restore;
  return command?.replace(/\{name\}/g, () => shellWord(nameOf(tree, node)));
}

function shellWord(text: string): string {
  return /^[\w.][\w.@+-]*$/.test(text) ? text : `'${text.replace(/'/g, `'\\''`)}'`;
}
