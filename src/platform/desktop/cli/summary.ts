import type { ScanResult } from '../../../engine/scan/scan';
import { TOP } from '../../../engine/tree/tree';
import { GB, sum } from '../../../model/basics';
import type { BlockedPath } from '../../../model/blocked-path';
import { CATEGORIES, type Category } from '../../../model/category';
import type { LeftOutReason } from '../../../model/duplicate-group';
import { pathText } from '../../../model/path';
import type { Snapshot } from '../../../model/snapshot';
import { displayName } from '../../../ui/words/names';
import { countText, sizeText } from './amounts';
import { reportOf } from './json';

const ROWS_SHOWN = 10;
const BAR_WIDTH = 20;

const CATEGORY_NAMES: Record<Category, string> = {
  dev: 'Developer',
  leftover: 'App leftovers',
  cache: 'Caches',
  duplicate: 'Duplicates',
  large: 'Large files',
  media: 'Media',
  other: 'Other',
};

const BLOCKED_REASONS: Record<BlockedPath['reason'], string> = {
  permission: 'no permission',
  sandbox: process.platform === 'darwin' ? 'needs Full Disk Access' : 'the system does not allow it',
  io_error: 'read error',
  too_large: 'holds more than one scan takes; scan smaller folders',
};

const LEFT_OUT_REASONS: Partial<Record<LeftOutReason, string>> = {
  ...BLOCKED_REASONS,
  changed: 'changed during the scan',
  missing: 'no longer there',
  cloud_only: 'only in the cloud',
};

const STATUS_NOTES: Partial<Record<Snapshot['status'], string>> = {
  partial: ' Partial: some of it could not be read.',
  stopped: ' Stopped: this is only what was read until then.',
};

export function summaryOf(result: ScanResult): string {
  const { tree } = result.inventory;
  const { snapshot, categorySums, findings, duplicates, blocked, notCompared = [] } = reportOf(result);
  const pathOf = (node: number) => pathText(tree.path(node));
  const sized = (bytes: number) => sizeText(bytes).padStart(8);
  const share = (bytes: number) =>
    `${sized(bytes)}  ${'█'.repeat(Math.round((BAR_WIDTH * bytes) / snapshot.totalBytes)).padEnd(BAR_WIDTH, '░')}`;
  const largestFirst = <Item>(items: readonly Item[], bytesOf: (item: Item) => number) =>
    items.filter(bytesOf).sort((a, b) => bytesOf(b) - bytesOf(a));

  const roots = tree.children(TOP);
  const lines = [
    ...roots.map(pathOf),
    headline(snapshot, tree.length[TOP]),
    ...section(
      'Categories',
      largestFirst(CATEGORIES, (category) => categorySums[category]),
      (category) => `${share(categorySums[category])}  ${CATEGORY_NAMES[category]}`,
    ),
    ...section(
      'Largest',
      largestFirst(
        roots.reduce<number[]>((nodes, root) => nodes.concat(tree.children(root)), []),
        (node) => tree.bytes(node),
      ),
      (node) => `${share(tree.bytes(node))}  ${pathOf(node)}`,
    ),
    ...section(
      'Findings, with the risk of removing them',
      findings,
      ({ sizeBytes, risk, path }) => `${sized(sizeBytes)}  ${risk.padEnd(6)}  ${path}`,
    ),
    ...section(
      `Duplicates: ${countText(duplicates.length, 'group')}, ${sizeText(sum(duplicates, (group) => group.wastedBytes))} wasted`,
      duplicates,
      ({ wastedBytes, paths }) =>
        `${sized(wastedBytes)}  ${countText(paths.length, 'file')} like ${paths[0]}`,
    ),
    ...section(
      'Could not compare',
      notCompared,
      ({ path, reason }) => `${path} (${LEFT_OUT_REASONS[reason] ?? BLOCKED_REASONS.io_error})`,
    ),
    ...section('Could not read', blocked, ({ path, reason }) => `${path} (${BLOCKED_REASONS[reason]})`),
    ...section('Other volumes, not scanned', tree.mounts(), pathText),
  ];
  return `${lines.map(displayName).join('\n')}\n`;
}

function headline(
  { totalBytes, fileCount, status, startedAt, finishedAt = startedAt }: Snapshot,
  lengthBytes: number,
): string {
  const seconds = (Date.parse(finishedAt) - Date.parse(startedAt)) / 1000;
  const length = lengthBytes > 1.2 * totalBytes + GB ? ` (${sizeText(lengthBytes)} long)` : '';
  return `${sizeText(totalBytes)}${length} in ${countText(fileCount, 'file')}, read in ${seconds.toFixed(1)} s.${STATUS_NOTES[status] ?? ''}`;
}

function section<Item>(title: string, items: Item[], lineOf: (item: Item) => string): string[] {
  if (items.length === 0) return [];
  const more = items.length > ROWS_SHOWN ? [`and ${countText(items.length - ROWS_SHOWN)} more`] : [];
  return ['', title, ...[...items.slice(0, ROWS_SHOWN).map(lineOf), ...more].map((line) => `  ${line}`)];
}
