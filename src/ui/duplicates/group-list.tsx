import type { ReactElement, ReactNode } from 'react';
import { CardSlice } from '../clean/card-slice';
import { Card, Column, Divider, itemsOf, PagedList, useLayout } from '../design';
import { Headings } from './columns';
import { GroupRow } from './group-row';
import type { Group, useDuplicates } from './use-duplicates';

interface GroupListProps extends ReturnType<typeof useDuplicates> {
  /** What stands above the groups. */
  children: ReactNode;
  footer: ReactElement;
}

/** A roomy window keeps the columns' headings in view. Elsewhere everything scrolls with the groups. */
export function GroupList({ groups, isOpen, toggle, children, footer }: GroupListProps) {
  const { isWide, isRoomy, margin, gap } = useLayout();
  const list = { query: groups, keyExtractor: (group: Group) => group.hash };
  const rowOf = (group: Group) => <GroupRow group={group} isOpen={isOpen(group)} onToggle={toggle} />;
  const frame = { paddingHorizontal: margin, paddingTop: isWide ? gap : 2 };
  const header = (
    <Column gap={gap} style={{ paddingBottom: gap }}>
      {children}
    </Column>
  );

  if (isRoomy)
    return (
      <Column grow style={frame}>
        {header}
        <Card flush style={{ flexShrink: 1, marginBottom: 8 }}>
          <Headings />
          <PagedList {...list} ItemSeparatorComponent={Divider} renderItem={({ item }) => rowOf(item)} />
        </Card>
        {footer}
      </Column>
    );
  const last = itemsOf(groups).at(-1);
  return (
    <PagedList
      {...list}
      contentContainerStyle={frame}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={item === last}>
          {rowOf(item)}
        </CardSlice>
      )}
    />
  );
}
