import { useLingui } from '@lingui/react/macro';
import Folder from 'lucide-react-native/icons/folder';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SaveOff from 'lucide-react-native/icons/save-off';
import type { Snapshot } from '../../model/snapshot';
import { api, type Outputs } from '../api/client';
import { SilentTools } from '../clean/tool-tasks';
import { Button, ListCard, ListRow, Screen, SideBySide, TaskCard, useLayout } from '../design';
import { useSizeWords } from '../items/use-size-words';
import { useScan } from '../scan/use-scan';
import { useScanTime } from '../scan/use-scan-time';
import { dotted, filesText } from '../words/counts';
import { SNAPSHOT_STATUSES } from '../words/snapshot-statuses';
import { BlockedPaths } from './blocked-paths';
import { LastStages } from './last-stages';
import { LostRecords } from './lost-records';
import { Reclaimable } from './reclaimable';
import { SkippedMounts } from './skipped-mounts';
import { TopCategories } from './top-categories';
import { UnfinishedScan } from './unfinished-scan';
import { Volumes } from './volumes';
import { WhatGrew } from './what-grew';

export function ScanResult({
  snapshot,
  categorySums,
  lengthBytes,
  isUnsaved,
}: NonNullable<Outputs['overview']['current']>) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const scan = useScan();
  const summary = useSummary(snapshot, lengthBytes);
  const growth = api.reports.growth.useQuery().data;
  const actions = !scan.isRunning && (
    <>
      {isWide && <Button icon={Folder} label={t`Locations`} onPress={scan.setUp} />}
      <Button
        kind={isWide ? 'secondary' : 'link'}
        icon={RefreshCw}
        label={t`Scan again`}
        busy={scan.isStarting}
        onPress={scan.again}
      />
    </>
  );

  return (
    <Screen subtitle={isWide ? summary : undefined} actions={actions}>
      <Volumes />
      <LastStages />
      <LostRecords />
      <UnfinishedScan />
      <Reclaimable snapshot={snapshot} />
      <SideBySide>
        <TopCategories snapshot={snapshot} sums={categorySums} />
        {growth && <WhatGrew {...growth} />}
      </SideBySide>
      <BlockedPaths />
      <SilentTools />
      <SkippedMounts />
      {isUnsaved && (
        <TaskCard
          icon={SaveOff}
          title={t`The disk is too full to save this scan`}
          message={t`You can still review and clean. If you quit first, you will have to scan again.`}
        />
      )}
      {!isWide && (
        <ListCard caption={summary}>
          <ListRow icon={Folder} title={t`Locations`} onPress={scan.setUp} />
        </ListCard>
      )}
    </Screen>
  );
}

function useSummary(snapshot: Snapshot, lengthBytes: number): string {
  const { t } = useLingui();
  return dotted(
    useScanTime(snapshot),
    t(filesText(snapshot.fileCount)),
    useSizeWords({ sizeBytes: snapshot.totalBytes, lengthBytes }).length,
    t(SNAPSHOT_STATUSES[snapshot.status]),
  );
}
