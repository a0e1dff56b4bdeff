import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '../api/client';
import { useAnnouncement } from '../design';
import { useFormat } from '../language/use-format';
import { SNAPSHOT_STATUSES } from '../words/snapshot-statuses';
import { percentOf, STAGE_NAMES } from './stages';

const PERCENT_STEP = 25;

/** Tells a screen reader how a scan goes and how it ends, on whichever page the user is. */
export function ScanAnnouncer() {
  const { t } = useLingui();
  const format = useFormat();
  const progress = api.scan.progress.useQuery().data;
  const last = api.overview.lastScan.useQuery().data;
  const [hasRun, setHasRun] = useState(false);
  if (progress && !hasRun) setHasRun(true);

  let message: string | undefined;
  if (progress) {
    const stage = t(STAGE_NAMES[progress.stage]);
    const percent = format.percent((percentOf(progress) - (percentOf(progress) % PERCENT_STEP)) / 100);
    message = t`Scan at ${percent}. Stage: ${stage}.`;
  } else if (hasRun && last && last.status !== 'running') {
    const status = t(SNAPSHOT_STATUSES[last.status]);
    message = t`The scan has ended. Status: ${status}.`;
  }
  useAnnouncement(message);
  return null;
}
