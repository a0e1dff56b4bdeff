import { dateTime } from '../../model/basics';
import { pathText } from '../../model/path';
import type { Inventory } from '../inventory/inventory';
import { wholeBytesOf } from '../tools/storage';
import { Flag } from '../tree/flags';
import type { Row } from './listing';

/** A row names its largest parts. The plan lists every one. */
const PARTS_SHOWN = 20;

export function shownRow(inventory: Inventory, { id, about, risk, sizeBytes, touched, offers }: Row) {
  const { tree } = inventory;
  const [{ finding, riskReason, riskDetail, refusal, isRemovable }] = offers;
  const isCommon = (folder: number) => offers.every((offer) => tree.isWithin(offer.finding.node, folder));
  const holder = tree.lineage(finding.node).reverse().find(isCommon) ?? finding.node;
  // The folder that holds parts from several places can be the home itself, which would read as about to go.
  const isScattered =
    !finding.project &&
    offers.some(({ finding: { node } }) => node !== holder && tree.parent[node] !== holder);
  return {
    id,
    label: about.label,
    /** The folder that holds all the parts, or the largest one if they are scattered. */
    path: pathText(tree.path(isScattered ? finding.node : holder)),
    isScattered,
    sizeBytes,
    /** For a project's outputs, when its sources last changed. */
    modifiedAt: dateTime(touched * 1000),
    isProject: finding.project !== undefined,
    risk,
    riskReason,
    riskDetail,
    refusal,
    restoreCommand: about.restoreCommand,
    /** Set if `sizeBytes` leaves out the objects that its tool lists. */
    wholeBytes: wholeBytesOf(inventory, finding.node),
    /** The labels of a tool's objects that have to go with it. */
    neededBy: (finding.neededBy ?? [])
      .filter((node) => !tree.has(node, Flag.Removed))
      .flatMap((node) => inventory.findings.at(node)?.about?.label ?? []),
    /** What adding the row to the plan adds. It is empty if the row cannot be removed. */
    nodeIds: isRemovable ? offers.map((offer) => inventory.idOf(offer.finding.node)) : [],
    partCount: offers.length,
    parts: offers.slice(0, PARTS_SHOWN).map((offer) => inventory.record(offer.finding.node)),
  };
}
