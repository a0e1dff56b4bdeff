import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { SMALLEST_DUPLICATE } from '../../model/duplicate-group';
import { Button, Note, Pending, Row, Screen, useLayout } from '../design';
import { UnreadLink } from '../explore/unread-link';
import { useFormat } from '../language/use-format';
import { LastStages } from '../overview/last-stages';
import { Scanned } from '../scan/scanned';
import { dotted } from '../words/counts';
import { GroupList } from './group-list';
import { KeepRule } from './keep-rule';
import { LeftOutLink } from './left-out';
import { NoDuplicates } from './no-duplicates';
import { useDuplicates, useMarkAll } from './use-duplicates';

export function DuplicatesScreen() {
  return <Scanned>{() => <Duplicates />}</Scanned>;
}

function Duplicates() {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const format = useFormat();
  const duplicates = useDuplicates();
  const { groups, listing } = duplicates;
  const markAll = useMarkAll();
  if (!listing)
    return (
      <Screen>
        <Pending query={groups} />
      </Screen>
    );

  const { total, extraCount, status } = listing;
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
        {!isWide && actions}
        <Note>
          {status === 'stopped'
            ? t`The scan ended before all files were compared, so there may be more duplicates.`
            : t`Files of ${smallest} or more, matched by size and then by content. One copy in each group is always kept.`}
        </Note>
      </GroupList>
    </Screen>
  );
}
