import { CONSEQUENCE_REASONS } from '../../model/cleanup-profile';
import type { Finding } from '../../model/finding';
import { objectKey, type ToolObject } from '../../model/tool';
import { TOOL_PROFILES } from '../../rules/tool-profiles';
import type { Tree } from '../tree/tree';
import { keyAt, shortLabel } from './object-nodes';

/** A finding for each of a tool's objects that its location still has. */
export function objectFindings(tree: Tree, root: number, objects: readonly ToolObject[]): Finding[] {
  const present = tree.children(root).flatMap((folder) => tree.children(folder));
  const nodes = new Map(present.map((node) => [keyAt(tree.path(node)), node]));
  return objects.flatMap((object): Finding[] => {
    const { kind, isRunning, neededBy } = object;
    const profile = TOOL_PROFILES[kind];
    const node = nodes.get(objectKey(object));
    if (node === undefined) return [];
    return [
      {
        node,
        category: 'dev',
        reason: CONSEQUENCE_REASONS[profile.consequence],
        programs: [],
        isRunning,
        neededBy: neededBy?.flatMap((key) => nodes.get(key) ?? []),
        about: { ...profile, profileId: `${profile.ecosystem}-${kind}`, label: shortLabel(object) },
      },
    ];
  });
}
