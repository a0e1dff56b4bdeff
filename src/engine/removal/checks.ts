import { remembered } from '../../model/basics';
import type { Objection } from '../../model/obstacle';
import { parentPath, type RawPath } from '../../model/path';
import { fileProblemOf } from '../../model/problem';
import type { Ports } from '../ports';
import { walk } from '../scan/walk';
import { fingerprint } from '../tree/fingerprint';
import { Flag } from '../tree/flags';
import { TOP } from '../tree/tree';
import { pathsInUse } from './in-use';
import type { KeepList } from './keep-list';
import { runningOwners } from './running-owners';
import { entryAt, isAttached, wayTo } from './sites';
import type { Candidate, Check } from './verdict';

/** The item's path still means what it did: its disk is there, and no folder above it has become a link. */
export function isInPlace({ files }: Ports): Check {
  async function ofSite({ site }: Candidate): Promise<Objection | undefined> {
    if (!(await isAttached(files, site))) return { error: 'disk_absent' };
    return (await files.resolve(site.uri)) === site.path ? undefined : { error: 'changed' };
  }

  async function ofFolder(folder: RawPath): Promise<Objection | undefined> {
    const entry = await entryAt(files, folder);
    return entry?.kind === 'folder' ? undefined : { error: entry ? 'changed' : 'missing' };
  }

  return (candidates) => {
    // Each folder is asked about once, however many items lie below it.
    const answers = new Map<RawPath, Promise<Objection | undefined>>();
    async function objection(candidate: Candidate) {
      const { at, outcome, site } = candidate;
      // The way to an item in the app trash was checked when it was found there.
      if (at !== outcome.path) return undefined;
      let found = await remembered(answers, site.path, () => ofSite(candidate));
      for (const folder of wayTo(site, parentPath(at))) found ??= await remembered(answers, folder, ofFolder);
      return found;
    }
    return Promise.all(
      candidates.map((one) => objection(one).catch((error) => ({ error: fileProblemOf(error) }))),
    );
  };
}

/** Reads the item again: it is exactly what was reviewed, and all of it can be deleted. */
export function canGoWhole(ports: Ports): Check {
  return async (candidates) => {
    const roots = candidates.map(({ at }) => at);
    const { tree, problems } = await walk(roots, ports);
    const problemIn = new Map([...problems].map(([node, problem]) => [tree.lineage(node)[0], problem]));

    async function obstacle(root: number, { outcome }: Candidate) {
      if (problemIn.has(root)) return problemIn.get(root);
      if (tree.has(root, Flag.Incomplete) || fingerprint(tree, root) !== outcome.print) return 'changed';
      const folders: RawPath[] = [];
      let isLocked = false;
      tree.visit(root, (node) => {
        isLocked ||= tree.has(node, Flag.Locked);
        if (tree.isFolder(node)) folders.push(tree.path(node));
      });
      return isLocked ? 'locked' : ports.removability?.obstacle(tree.name(root), folders);
    }

    const errors = await Promise.all(tree.children(TOP).map((root, at) => obstacle(root, candidates[at])));
    return errors.map((error) => error && { error });
  };
}

/** No program holds anything in it open, and the program that owns it is not running. */
export function isUnused(ports: Ports): Check {
  return async (candidates) => {
    const [users, runningAmong] = await Promise.all([pathsInUse(ports.programs), runningOwners(ports)]);
    return candidates.map(({ at, outcome }) => {
      const program = runningAmong(outcome.owners) ?? users.get(at);
      return program === undefined ? undefined : { error: 'in_use', program };
    });
  };
}

export function isNotKept(keep: KeepList): Check {
  return (candidates) => {
    const isProtected = keep.matcher();
    return candidates.map(({ outcome }) => (isProtected(outcome.path) ? { error: 'kept' } : undefined));
  };
}
