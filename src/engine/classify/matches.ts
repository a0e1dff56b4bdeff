import { groupBy } from '../../model/basics';
import { CONSEQUENCE_REASONS } from '../../model/cleanup-profile';
import type { Finding } from '../../model/finding';
import { baseName, parentPath, type RawPath } from '../../model/path';
import { inSteps, takeSteps } from '../pace';
import { isSystemPath } from '../refusals/system-paths';
import { nearestIn } from '../tree/ancestry';
import { NOT_REGULAR_FILE } from '../tree/flags';
import type { Tree } from '../tree/tree';
import { hasMarkers, isConfirmedOnDisk, isRealAnchor, isWellPlaced } from './conditions';
import { describe } from './describe';
import { Projects } from './projects';
import { Repositories } from './repositories';
import type { Search } from './search';
import type { Candidate, Survey } from './survey';

/** The profiles' findings. Where two nest the outer one stays, and of two for one node the earlier profile's. */
export async function findMatches(search: Search, survey: Survey): Promise<Finding[]> {
  const repositories = new Repositories(search);
  const passed = await sift(search, survey, repositories);
  const tracked = await repositories.tracked([...passed.keys()]);
  for (const node of tracked) passed.delete(node);

  const projects = new Projects(search, new Set(passed.keys()));
  const companionOf = companionFinder(search.tree);
  const findings: Finding[] = [];
  const indivisible: Finding[] = [];
  for (const candidate of passed.values()) {
    const finding = await describe(search, projects, candidate);
    const companion = companionOf(candidate);
    const groupKey = `pair:${finding.node}`;
    if (companion !== undefined)
      indivisible.push({ ...finding, groupKey }, { ...finding, groupKey, node: companion });
    else (candidate.profile.row === 'whole' ? indivisible : findings).push(finding);
    await search.pace();
  }
  for (const parts of groupBy(indivisible, (part) => part.groupKey).values()) {
    const modifiedSeconds = parts.reduce(
      (newest, { node }) => Math.max(newest, search.tree.modified[node]),
      0,
    );
    for (const part of parts) findings.push({ ...part, whole: { modifiedSeconds } });
  }
  return findings;
}

async function sift(
  search: Search,
  survey: Survey,
  repositories: Repositories,
): Promise<Map<number, Candidate>> {
  const { tree, ports, pace } = search;
  const realAnchors = new Set(survey.anchors.filter((anchor) => isRealAnchor(search, anchor)));
  const known: Candidate[] = [];
  const guesses: Candidate[] = [];
  const place = (candidate: Candidate) => {
    if ((candidate.anchor && !realAnchors.has(candidate.anchor)) || !isWellPlaced(search, candidate)) return;
    (CONSEQUENCE_REASONS[candidate.profile.consequence] === 'looks_like_cache' ? guesses : known).push(
      candidate,
    );
  };
  await takeSteps(
    inSteps(survey.candidates.length, (from, to) => survey.candidates.slice(from, to).forEach(place)),
    pace,
  );

  const passed = new Map<number, Candidate>();
  async function tryEach(candidates: Candidate[]): Promise<void> {
    for (const candidate of candidates.sort((a, b) => a.node - b.node || a.profile.rank - b.profile.rank)) {
      await pace();
      if (nearestIn(tree, passed, candidate.node) || !hasMarkers(search, candidate)) continue;
      if (!candidate.profile.report && isSystemPath(tree.path(candidate.node), ports.device.home)) continue;
      if (await isConfirmedOnDisk(search, repositories, candidate)) passed.set(candidate.node, candidate);
    }
  }
  await tryEach(known);
  // A guess gives way to anything known inside it.
  const holders = new Set(guesses.length > 0 ? [...passed.keys()].flatMap((node) => tree.lineage(node)) : []);
  await tryEach(guesses.filter(({ node }) => !holders.has(node)));
  return passed;
}

/** A trash can hold thousands of pairs, so each folder's names are read once. */
function companionFinder(tree: Tree): (candidate: Candidate) => number | undefined {
  const filesIn = new Map<RawPath, Map<RawPath, number>>();
  return ({ node, profile: { companion } }) => {
    if (!companion?.[0].test(tree.path(node))) return undefined;
    const path = tree.path(node).replace(...companion) as RawPath;
    if (!filesIn.has(parentPath(path))) {
      const folder = tree.find(parentPath(path));
      const files =
        folder === undefined ? [] : tree.children(folder).filter((file) => !tree.has(file, NOT_REGULAR_FILE));
      filesIn.set(parentPath(path), new Map(files.map((file) => [tree.name(file), file])));
    }
    return filesIn.get(parentPath(path))?.get(baseName(path));
  };
}
