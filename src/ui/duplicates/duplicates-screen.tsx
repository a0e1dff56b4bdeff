import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { SMALLEST_DUPLICATE } from '../../model/duplicate-group';
import { Button, Card, Column, Divider, Note, PagedList, Pending, Row, Screen, useLayout } from '../design';
import { UnreadLink } from '../explore/unread-link';
import { useFormat } from '../language/use-format';
import { LastStages } from '../overview/last-stages';
import { Scanned } from '../scan/scanned';
import { dotted } from '../words/counts';
import { Headings } from './columns';
import { GroupRow } from './group-row';
import { KeepRule } from './keep-rule';
import { LeftOutLink } from './left-out';
import { NoDuplicates } from './no-duplicates';
import { useDuplicates, useMarkAll } from './use-duplicates';

export function DuplicatesScreen() {
  return <Scanned>{() => <Duplicates />}</Scanned>;
}

function Duplicates() {
  const { t } = useLingui();
  const { isWide, isRoomy, margin, gap } = useLayout();
  const format = useFormat();
  const { groups, listing, isOpen, toggle } = useDuplicates();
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
  const header = total > 0 && {
    subtitle: dotted(
      t`${plural(total, { one: '# group', other: '# groups' })}`,
      t`${plural(extraCount, { one: '# extra copy', other: '# extra copies' })}`,
      t`${size} wasted`,
    ),
    actions: (
      <Row wrap gap={isWide ? 12 : 8} style={{ flexShrink: 1 }}>
        <KeepRule rule={listing.rule} />
        <Button label={t`Mark all extra copies`} busy={markAll.isPending} onPress={() => markAll.mutate()} />
      </Row>
    ),
  };

  return (
    <Screen scroll={false} {...header}>
      <Column grow gap={gap} style={{ paddingHorizontal: margin, paddingTop: isWide ? gap : 2 }}>
        {status === 'running' && <LastStages />}
        {total > 0 ? (
          <>
            <Note>
              {status === 'stopped'
                ? t`The scan ended before all files were compared, so there may be more duplicates.`
                : t`Files of ${smallest} or more, matched by size and then by content. One copy in each group is always kept.`}
            </Note>
            <Card flush style={{ flexShrink: 1 }}>
              {isRoomy && <Headings />}
              <PagedList
                query={groups}
                keyExtractor={(group) => group.hash}
                ItemSeparatorComponent={Divider}
                renderItem={({ item }) => <GroupRow group={item} isOpen={isOpen(item)} onToggle={toggle} />}
              />
            </Card>
          </>
        ) : (
          <NoDuplicates status={status} />
        )}
        <Row wrap justify="space-between" style={{ columnGap: 12, marginHorizontal: 4, marginTop: 8 - gap }}>
          <LeftOutLink />
          <UnreadLink />
        </Row>
      </Column>
    </Screen>
  );
}
