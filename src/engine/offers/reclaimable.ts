import { groupBy } from '../../model/basics';
import { RISKS } from '../../model/risk';
import type { Core } from '../core';
import { copyOffersOf, isEasyGain } from '../duplicates/copy-offers';
import type { Inventory } from '../inventory/inventory';
import { bytesFreed } from '../tree/shared';
import { offersOf, totalOf } from './offers';

const SOURCES = ['dev', 'cache', 'leftover', 'duplicate'] as const;

/** Low and medium findings and extra copies, and beside them the rebuildable data that is high risk for now. */
export async function reclaimable(inventory: Inventory, core: Pick<Core, 'ports' | 'store'>) {
  const found = (await offersOf(inventory, core))
    .filter(({ isRemovable, finding }) => isRemovable && finding.category !== 'media')
    .map(({ finding, risk, sizeBytes }) => ({
      node: finding.node,
      category: finding.category,
      reason: finding.reason,
      risk,
      sizeBytes,
    }));
  const copies = (await copyOffersOf(inventory, core)).map((offer) => ({ ...offer, category: 'duplicate' }));

  function totals(items: (typeof found | typeof copies)[number][]) {
    return {
      ...totalOf(items.filter(({ risk }) => risk !== 'high')),
      low: totalOf(items.filter(({ risk }) => risk === 'low')),
      medium: totalOf(items.filter(({ risk }) => risk === 'medium')),
      heldBack: totalOf(items.filter(({ risk, reason }) => risk === 'high' && reason === 'rebuildable')),
    };
  }
  const items = [
    ...withSizesFreed(
      inventory,
      found.filter(({ risk }) => risk !== 'high'),
    ),
    ...found.filter(({ risk }) => risk === 'high'),
    ...copies,
  ];
  return {
    ...totals(items),
    categories: SOURCES.map((category) => ({
      category,
      ...totals(items.filter((item) => item.category === category)),
    })),
  };
}

/** Picks items until they free `bytes`: lowest risk and oldest first, and only what can be got again. */
export async function suggest(inventory: Inventory, core: Pick<Core, 'ports' | 'store'>, bytes: number) {
  const found = (await offersOf(inventory, core))
    .filter(({ isRemovable, risk, finding }) => isRemovable && risk !== 'high' && !finding.isUnproven)
    .filter(({ finding }) => finding.reason === 'rebuildable' || finding.reason === 'costly')
    .map(({ finding: { node, category, whole, groupKey }, risk, sizeBytes, touched }) => ({
      node,
      category,
      risk,
      sizeBytes,
      touched,
      key: whole ? groupKey : node,
    }));
  const copies = (await copyOffersOf(inventory, core))
    .filter(isEasyGain)
    .map((offer) => ({ ...offer, category: 'duplicate', key: offer.node }));
  const eligible = [...found, ...copies].sort(
    (a, b) => RISKS.indexOf(a.risk) - RISKS.indexOf(b.risk) || a.touched - b.touched,
  );
  const picked: (typeof eligible)[] = [];
  let missing = bytes;
  for (const parts of groupBy(eligible, ({ key }) => key).values()) {
    if (missing <= 0) break;
    picked.push(parts);
    missing -= totalOf(withSizesFreed(inventory, parts)).bytes;
  }
  return withSizesFreed(inventory, picked.flat());
}

/** The category with the most that counts as reclaimable beyond the picked items. */
export function mostLeftOut(
  picked: Awaited<ReturnType<typeof suggest>>,
  { categories }: Awaited<ReturnType<typeof reclaimable>>,
) {
  return categories
    .map(({ category, bytes }) => ({
      category,
      bytes: bytes - totalOf(picked.filter((item) => item.category === category)).bytes,
    }))
    .filter(({ bytes }) => bytes > 0)
    .sort((a, b) => b.bytes - a.bytes)
    .at(0);
}

/** A package store whose files are also linked into a project that stays frees far less than its size. */
function withSizesFreed<Item extends { node: number; sizeBytes: number }>(
  { tree }: Inventory,
  items: Item[],
): Item[] {
  const sizes = bytesFreed(
    tree,
    items.map(({ node }) => node),
  );
  return items.map((item, index) => ({ ...item, sizeBytes: sizes[index] }));
}
