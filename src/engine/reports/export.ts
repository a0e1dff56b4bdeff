import { stringify } from 'csv-stringify/browser/esm/sync';
import * as v from 'valibot';
import { CATEGORIES } from '../../model/category';
import { ReportFile, type ExportFormat, type Report } from '../../model/report';

export function exportOf(report: Report, format: ExportFormat) {
  const name = `storage-report-${report.createdAt.slice(0, 19).replace(/:/g, '')}Z.${format}`;
  return format === 'json'
    ? { name, mimeType: 'application/json', text: jsonOf(report) }
    : { name, mimeType: 'text/csv', text: csvOf(report) };
}

function jsonOf(report: Report): string {
  const file: ReportFile = { format: 'mac-storage-cleaner-report', version: 1, report };
  return `${JSON.stringify(v.parse(ReportFile, file), undefined, 2)}\n`;
}

function csvOf({ totalBytes, categorySums, topFolders, createdAt }: Report): string {
  const rows = [
    ['total', '', '', totalBytes],
    ...CATEGORIES.map((category) => ['category', category, '', categorySums[category]]),
    ...topFolders.map(({ path, sizeBytes }) => ['folder', '', path, sizeBytes]),
  ];
  return stringify(
    [['type', 'category', 'path', 'sizeBytes', 'scannedAt'], ...rows.map((row) => [...row, createdAt])],
    {
      // Excel takes a file without the mark for the system's legacy encoding.
      bom: true,
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
    },
  );
}
