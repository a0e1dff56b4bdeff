export const SCAN_STAGES = ['enumerate', 'size', 'classify', 'duplicates', 'finalize'] as const;
export type ScanStage = (typeof SCAN_STAGES)[number];

export interface WalkProgress {
  filesSized: number;
  /** Includes an estimate for the folders not read yet, while `isEstimate` is set. */
  filesTotal: number;
  isEstimate: boolean;
  bytesSized: number;
  /** A folder that is being read, as text. */
  currentPath: string;
}

export interface ScanProgress extends WalkProgress {
  stage: ScanStage;
  /** The running maximum of `filesSized / filesTotal`, from 0 to 100. */
  percent: number;
  /** The duplicates stage's own percentage. */
  duplicatesPercent: number;
  /** The disk is no longer read. What was read is being added up, which takes a moment for millions of files. */
  isStopped?: boolean;
}

export const NO_PROGRESS: ScanProgress = {
  stage: 'enumerate',
  percent: 0,
  duplicatesPercent: 0,
  filesSized: 0,
  filesTotal: 0,
  isEstimate: true,
  bytesSized: 0,
  currentPath: '',
};

export function advanced(before: ScanProgress, change: Partial<ScanProgress>): ScanProgress {
  const next = { ...before, ...change };
  const percent = next.filesTotal > 0 ? Math.floor((100 * next.filesSized) / next.filesTotal) : 0;
  return { ...next, percent: Math.max(before.percent, percent) };
}
