import * as v from 'valibot';
import { Bytes, DateTime, Id } from './basics';
import { CategorySums } from './category';
import { Snapshot } from './snapshot';

/** What a scan found, as it was when the scan ended. Nothing acts on its paths, so they are text. */
export const Report = v.object({
  id: Id,
  snapshotId: Id,
  createdAt: DateTime,
  ...v.pick(Snapshot, ['status', 'totalBytes', 'freeBytes', 'deviceTotalBytes', 'fileCount']).entries,
  locations: v.array(v.string()),
  largeThresholdBytes: Bytes,
  categorySums: CategorySums,
  topFolders: v.array(v.object({ path: v.string(), sizeBytes: Bytes })),
});
export type Report = v.InferOutput<typeof Report>;

export const ExportFormat = v.picklist(['json', 'csv']);
export type ExportFormat = v.InferOutput<typeof ExportFormat>;

export const ReportFile = v.object({
  format: v.literal('mac-storage-cleaner-report'),
  version: v.literal(1),
  report: Report,
});
export type ReportFile = v.InferOutput<typeof ReportFile>;
