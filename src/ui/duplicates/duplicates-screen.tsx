import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { SMALLEST_DUPLICATE } from '../../model/duplicate-group';
import { api } from '../api/client';
import { Button, Note, Pending, Row, Screen, TaskCard, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { LastStages } from '../overview/last-stages';
import { Scanning } from '../overview/scanning';
import { Scanned } from '../scan/scanned';
import { UnreadLink } from '../scan/unread-link';
import { useScan } from '../scan/use-scan';
import { dotted } from '../words/counts';
import { GroupList } from './group-list';
import { KeepRule } from './keep-rule';
import { LeftOutLink } from './left-out';
import { NoDuplicates } from './no-duplicates';
import { useDuplicates, useMarkAll } from './use-duplicates';

export function DuplicatesScreen() {
  const { isRunning } = useScan();
  const isFirstScan = api.overview.current.useQuery().data === null && isRunning;
  return isFirstScan ? <Scanning /> : <Scanned>{() => <Duplicates />}</Scanned>;
}

function Duplicates() {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const format = useFormat();
  const duplicates = useDuplicates();
  const { groups, listing } = duplicates;
  const markAll = useMarkAll();
  const scan = useScan();
  const isRescanning = api.scan.progress.useQuery(undefined, { select: (now) => now && !now.isStopped }).data;
  if (!listing)
    return (
      <Screen>
        <Pending query={groups} />
      </Screen>
    );

  const { total, extraCount, status } = listing;
  if (status === 'stopped' && isRescanning) return <Scanning />;

  const size = format.size(listing.wastedBytes);
  const smallest = format.size(SMALLEST_DUPLICATE);
  const subtitle = dotted(
    t`${plural(total, { one: '# group', other: '# groups' })}`,
    t`${plural(extraCount, { one: '# extra copy', other: '# extra copies' })}`,
    t`${size} wasted`,
  );
  const actions = (
    <Row wrap gap={isWide ? 12 : 8} style={{ flexShrink: 1 }}>
      <KeepRule rule={listing.rule} />
      <Button label={t`Mark all extra copies`} busy={markAll.isPending} onPress={() => markAll.mutate()} />
    </Row>
  );
  const progress = status === 'running' && <LastStages />;
  const gaps = (
    <Row wrap justify="space-between" style={{ columnGap: 12, marginHorizontal: 4 }}>
      <LeftOutLink />
      <UnreadLink />
    </Row>
  );

  if (total === 0)
    return (
      <Screen>
        {progress}
        <NoDuplicates status={status} />
        {gaps}
      </Screen>
    );
  return (
    <Screen scroll={false} subtitle={subtitle} actions={isWide && actions}>
      <GroupList {...duplicates} footer={gaps}>
        {progress}
        {status === 'stopped' && (
          <TaskCard
            icon={CircleStop}
            title={t`The scan did not finish`}
            message={t`The scan ended before all files were compared, so there may be more duplicates.`}
          >
            <Button label={t`Scan again`} busy={scan.isStarting} onPress={scan.again} />
          </TaskCard>
        )}
        {!isWide && actions}
        <Note>{t`Files of ${smallest} or more, matched by size and then by content. One copy in each group is always kept.`}</Note>
      </GroupList>
    </Screen>
  );
}
