import { sum } from '../../model/basics';
import type { PaidTier } from '../../model/entitlement';
import type { About } from '../../model/finding';
import type { Inventory } from '../inventory/inventory';
import { Mark } from './marks';

const DEPENDED_ON = Mark.InPackage | Mark.Repository | Mark.ToolFolder | Mark.Trash | Mark.Sealed;

/**
 * Developer, for a `dev` finding or a part of one, and for a folder that is a tool's store of them or holds
 * nothing else. Deleting a whole project, sources and all, is ordinary cleanup.
 */
export function tierOf({ tree, findings, classification }: Inventory, node: number): PaidTier {
  if (findings.at(node)?.category === 'dev') return 'developer';
  const held = findings.within(node).filter(({ category }) => category === 'dev');
  const isStore = classification.marks[node] & Mark.ToolFolder;
  const holdsNothingElse = sum(held, (finding) => tree.fileCount[finding.node]) === tree.fileCount[node];
  return held.length > 0 && (isStore || holdsNothingElse) ? 'developer' : 'core';
}

/** What the profile of the finding at or above a node says about it. */
export function aboutItem({ findings }: Inventory, node: number): About | undefined {
  return findings.at(node)?.about;
}

/** A part of a finding does not go by the name of the whole. */
export function aliasOf({ findings }: Inventory, node: number): string | undefined {
  const finding = findings.at(node);
  return finding?.node === node ? finding.alias : undefined;
}

/** The names or bundle ids of the programs that own a node, or anything in it. */
export function programsOf({ findings }: Inventory, node: number): string[] {
  return (
    findings.at(node)?.programs ?? [...new Set(findings.within(node).flatMap(({ programs }) => programs))]
  );
}

/** Items with the same key are one step of Guided Preflight, as one project's outputs or one file's copies are. */
export function stepKeyOf({ findings, duplicates }: Inventory, node: number): string | undefined {
  return findings.at(node)?.groupKey ?? duplicates.matches.of(node)?.hash;
}

/** Whether something needs a file to be where it is, so that an identical one elsewhere does not replace it. */
export function isDependedOn({ findings, classification }: Inventory, node: number): boolean {
  const marks = classification.marks[node];
  // Cloud drives lie in `Library`, and hold a person's own files.
  if (marks & DEPENDED_ON || (marks & (Mark.AppData | Mark.Kept) && !(marks & Mark.Synced))) return true;
  return (findings.at(node)?.category ?? 'media') !== 'media';
}

export function isSynced({ classification }: Inventory, node: number): boolean {
  return (classification.marks[node] & Mark.Synced) !== 0;
}
