import { groupBy } from '../../model/basics';
import { RISKS } from '../../model/risk';
import type { Core } from '../core';
import type { Inventory } from '../inventory/inventory';
import { Flag } from '../tree/flags';
import { offersOf, totalOf, type Offer } from './offers';
import { refusalsOf } from './refusals';
import { riskOf } from './risk';

const SOURCES = ['dev', 'cache', 'leftover', 'duplicate'] as const;

/** Low and medium findings and extra copies, and beside them the rebuildable data that is high risk for now. */
export async function reclaimable(inventory: Inventory, core: Pick<Core, 'ports' | 'store'>) {
  const { tree, findings, extraCopies } = inventory;
  const refusalOf = refusalsOf(inventory, core);
  const found = (await offersOf(inventory, core))
    .filter(({ isRemovable, finding }) => isRemovable && finding.category !== 'media')
    .map(({ finding, risk, sizeBytes }) => ({
      category: finding.category,
      reason: finding.reason,
      risk,
      sizeBytes,
    }));
  const copies = [...extraCopies]
    .filter(([node]) => !tree.has(node, Flag.Removed) && !findings.at(node) && !refusalOf(node))
    .map(([node, reason]) => ({
      category: 'duplicate',
      reason,
      risk: riskOf(inventory, node).risk,
      sizeBytes: tree.bytes(node),
    }));

  function totals(items: (typeof found | typeof copies)[number][]) {
    return {
      ...totalOf(items.filter(({ risk }) => risk !== 'high')),
      low: totalOf(items.filter(({ risk }) => risk === 'low')),
      medium: totalOf(items.filter(({ risk }) => risk === 'medium')),
      heldBack: totalOf(items.filter(({ risk, reason }) => risk === 'high' && reason === 'rebuildable')),
    };
  }
  const items = [...found, ...copies];
  return {
    ...totals(items),
    categories: SOURCES.map((category) => ({
      category,
      ...totals(items.filter((item) => item.category === category)),
    })),
  };
}

/** Picks findings until they come to `bytes`: lowest risk and oldest first, and only what can be got again. */
export function suggest(offers: readonly Offer[], bytes: number): Offer[] {
  const eligible = offers
    .filter(({ isRemovable, risk, finding }) => isRemovable && risk !== 'high' && !finding.isUnproven)
    .filter(({ finding }) => finding.reason === 'rebuildable' || finding.reason === 'costly')
    .sort((a, b) => RISKS.indexOf(a.risk) - RISKS.indexOf(b.risk) || a.touched - b.touched);
  const picked: Offer[][] = [];
  let missing = bytes;
  for (const parts of groupBy(eligible, ({ finding }) =>
    finding.whole ? finding.groupKey : finding.node,
  ).values()) {
    if (missing <= 0) break;
    picked.push(parts);
    missing -= totalOf(parts).bytes;
  }
  return picked.flat();
}
