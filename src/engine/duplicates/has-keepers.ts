import type { RawPath } from '../../model/path';
import type { ScanPorts } from '../ports';
import type { Check } from '../removal/verdict';
import { walk } from '../scan/walk';
import { pathBelow } from '../tree/ancestry';
import { Flag, NOT_REGULAR_FILE } from '../tree/flags';
import { nodeFinder } from '../tree/node-finder';
import { compare } from './compare';
import { comparerForPairs } from './comparers';

/**
 * Reads every duplicate in an item, and its keeper, from the disk again. Each file must match, byte for byte,
 * one at the same place in the keeper, which is not the same file under another path.
 */
export function hasKeepers(ports: ScanPorts): Check {
  return async (candidates, signal) => {
    const promised = candidates.map(({ at, outcome: { keepers = [] } }) =>
      keepers.map(({ part, path }) => [(at + part) as RawPath, path]),
    );
    const paths = [...new Set(promised.flat(2))];
    if (paths.length === 0) return [];
    const { tree } = await walk(paths, ports);
    const find = nodeFinder(tree);
    const isReadable = (node: number) => !tree.has(node, NOT_REGULAR_FILE | Flag.CloudOnly);

    /** Each file of the copy with its counterpart, and nothing in place of a pair that cannot be identical. */
    function pairsOf([copyPath, keeperPath]: RawPath[]): (number[] | undefined)[] {
      const copy = find(copyPath);
      if (copy === undefined || tree.has(copy, Flag.Incomplete)) return [undefined];
      const pairs: (number[] | undefined)[] = [];
      tree.visit(copy, (file) => {
        if (tree.isFolder(file)) return;
        const kept = find((keeperPath + pathBelow(tree, copy, file)) as RawPath);
        const isAlike = kept !== undefined && tree.length[kept] === tree.length[file];
        pairs.push(isAlike && isReadable(file) && isReadable(kept) ? [file, kept] : undefined);
      });
      return pairs;
    }

    const pairsByItem = promised.map((copies) => copies.flatMap(pairsOf));
    const hopeful = pairsByItem.filter((pairs) => pairs.every((pair) => pair !== undefined));
    const { matches } = await compare(tree, hopeful.flat(), comparerForPairs(ports), { signal });
    const verified = new Set(matches.map(({ nodes: [file] }) => file));
    return pairsByItem.map((pairs) =>
      pairs.every((pair) => pair && verified.has(pair[0])) ? undefined : { error: 'no_keeper' },
    );
  };
}
