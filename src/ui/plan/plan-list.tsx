import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { Category } from '../../model/category';
import { Card, Column, Divider, LongList, Text, useLayout } from '../design';
import { dotted, itemsText } from '../words/counts';
import { PlanGroup } from './plan-group';
import { type ItemFilter, PlanRow } from './plan-row';
import type { Plan } from './use-plan';

/** A longer group starts folded, so that the others stay in sight. */
const MOST_SHOWN_AT_FIRST = 20;

interface Section {
  key: string;
  heading: ReactElement;
  filter: ItemFilter;
  count: number;
  group?: Plan['groups'][number];
}

interface PlanListProps {
  plan: Plan;
  isPreview: boolean;
  note: ReactNode;
  /** What stands above the paths. */
  children: ReactNode;
}

/** Every path of the plan: by category, or in Preview Removal by whether it will go. */
export function PlanList({ plan, isPreview, note, children }: PlanListProps) {
  const { t } = useLingui();
  const { isTouch } = useLayout();
  const [chosen, setChosen] = useState<Partial<Record<Category, boolean>>>({});

  function byVerdict(will: 'go' | 'stay', title: string, count: number): Section[] {
    const heading = (
      <Text weight={600} level={3} style={{ padding: 12, paddingBottom: 6 }}>
        {dotted(title, t(itemsText(count)))}
      </Text>
    );
    return count > 0 ? [{ key: will, heading, filter: { will }, count }] : [];
  }

  function byCategory(group: Plan['groups'][number]): Section {
    const { category, itemCount } = group;
    const isOpen = chosen[category] ?? (itemCount <= MOST_SHOWN_AT_FIRST || plan.groups.length === 1);
    const heading = (
      <PlanGroup
        group={group}
        isOpen={isOpen}
        onPress={() => setChosen({ ...chosen, [category]: !isOpen })}
      />
    );
    return { key: category, heading, filter: { category }, group, count: isOpen ? itemCount : 0 };
  }

  const goCount = plan.check?.removableCount ?? 0;
  const sections = isPreview
    ? [
        ...byVerdict('stay', t`Will stay`, plan.itemCount - goCount),
        ...byVerdict('go', t`Will be removed`, goCount),
      ]
    : plan.groups.map(byCategory);
  // A row is only a place in its section, and fetches its own page. The heading has the place -1.
  const rows = sections.flatMap((section) =>
    Array.from({ length: section.count + 1 }, (_, at) => ({ section, place: at - 1 })),
  );

  const list = (
    <LongList
      key={plan.state}
      ListHeaderComponent={
        isTouch ? (
          <Column gap={12} style={{ paddingHorizontal: 12, paddingBottom: 12 }}>
            {children}
            {note}
          </Column>
        ) : null
      }
      data={rows}
      keyExtractor={({ section, place }) => section.key + place}
      renderItem={({ item: { section, place }, index }) =>
        place < 0 ? (
          <>
            {(index > 0 || isTouch) && <Divider />}
            {section.heading}
          </>
        ) : (
          <PlanRow
            filter={section.filter}
            group={section.group}
            place={place}
            isLast={place === section.count - 1}
          />
        )
      }
    />
  );

  // A phone has no room to spare, so there everything scrolls with the paths, from the top after each check.
  if (isTouch)
    return (
      <Column grow style={{ marginHorizontal: -12, marginBottom: -16 }}>
        {list}
      </Column>
    );
  return (
    <>
      {children}
      <Card flush style={{ flex: 1 }}>
        {list}
      </Card>
      {note}
    </>
  );
}
