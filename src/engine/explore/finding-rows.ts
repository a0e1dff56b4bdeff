import type { FindingRow } from '../../model/endpoint';
import type { Finding } from '../../model/finding';
import { pathText } from '../../model/path';
import { riskOf } from '../classify/risk';
import type { Inventory } from '../inventory/inventory';

/** Largest first, in an order that does not depend on which worker was first. */
export function findingsBySize({ tree, findings }: Inventory): Finding[] {
  return findings
    .all()
    .map((finding) => ({ finding, bytes: tree.bytes(finding.node), path: tree.path(finding.node) }))
    .sort((a, b) => b.bytes - a.bytes || (a.path < b.path ? -1 : 1))
    .map(({ finding }) => finding);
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
