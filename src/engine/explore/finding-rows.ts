import type { FindingRow } from '../../model/endpoint';
import type { Finding } from '../../model/finding';
import { pathText } from '../../model/path';
import { riskOf } from '../classify/risk';
import type { Inventory } from '../inventory/inventory';
import { comesFirst } from '../tree/shared';

/** Largest first, in an order that does not depend on which worker was first. */
export function findingsBySize({ tree, findings }: Inventory): Finding[] {
  return findings
    .all()
    .sort(({ node: a }, { node: b }) => tree.bytes(b) - tree.bytes(a) || (comesFirst(tree, a, b) ? -1 : 1));
}

/** A finding as other programs get it, from the scan command and from the local endpoint. */
export function findingRow(inventory: Inventory, { node, about }: Finding): FindingRow {
  return {
    path: pathText(inventory.tree.path(node)),
    sizeBytes: inventory.tree.bytes(node),
    category: inventory.categoryOf(node),
    risk: riskOf(inventory, node).risk,
    ecosystem: about?.ecosystem ?? null,
    profileId: about?.profileId ?? null,
  };
}
