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
}
