import { fileGroups, leftOutRows } from '../../../engine/duplicates/rows';
import { findingRow, findingsBySize } from '../../../engine/explore/finding-rows';
import type { ScanResult } from '../../../engine/scan/scan';
import { byPath, pathText } from '../../../model/path';

/** The result as plain data, in an order that does not depend on which worker was first. */
export function reportOf({ inventory, blocked }: ScanResult) {
  const { snapshot, categorySums } = inventory;
  const leftOut = leftOutRows(inventory);
  return {
    snapshot,
    categorySums,
    findings: findingsBySize(inventory).map((finding) => findingRow(inventory, finding)),
    duplicates: fileGroups(inventory),
    blocked: blocked.map(({ path, reason }) => ({ path: pathText(path), reason })).sort(byPath),
    notCompared: leftOut.length > 0 ? leftOut : undefined,
  };
}

/** JSON leaves some control characters as they are, and a terminal would obey them. */
export function jsonOf(result: ScanResult): string {
  const escaped = (character: string) => `\\u00${character.charCodeAt(0).toString(16)}`;
  return `${JSON.stringify(reportOf(result), undefined, 2).replace(/[\x7f-\x9f]/g, escaped)}\n`;
}
