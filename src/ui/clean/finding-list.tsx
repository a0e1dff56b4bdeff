import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import {
  Button,
  checkedOf,
  Column,
  LongList,
  Pending,
  type Press,
  Row,
  Text,
  useLayout,
  useOpenSheet,
} from '../design';
import { useLasting } from '../design/use-lasting';
import { usePlan } from '../plan/use-plan';
import { useRange } from '../plan/use-range';
import { ECOSYSTEM_NAMES } from '../words/ecosystems';
import { CardHead } from './card-head';
import { CardSlice } from './card-slice';
import { FindingLine } from './finding-line';
import { FindingSheet } from './finding-sheet';
import { RiskHeading } from './risk-heading';
import { RowChecked } from './summary';
import type { Filter, FindingRow, Group } from './use-findings';
import { type Line, useLines } from './use-lines';
import { useTotalText } from './use-total-text';

interface FindingListProps {
  group: Group;
  filter: Filter;
  /** Shown under the last card. */
  children?: ReactNode;
}

/** One ecosystem's cards, by risk. A checked row is in the plan. */
export function FindingList({ group, filter, children }: FindingListProps) {
  const { margin, gap } = useLayout();
  const { lines, showPages } = useLines(group, filter);
  const openSheet = useOpenSheet();
  const plan = usePlan();
  const rowLines = lines.filter((line) => line.type === 'row');
  const rangeTo = useRange(rowLines.map(({ row }) => row));
  const check = useLasting((row: FindingRow, isChecked: boolean, press: Press) =>
    plan.set(
      rangeTo(row, press).flatMap(({ nodeIds }) => nodeIds),
      isChecked,
    ),
  );
  const open = useLasting((opened: FindingRow) => {
    const card = rowLines.find(({ row }) => row.id === opened.id)?.card;
    if (card) openSheet(FindingSheet, { category: filter.category, card, opened });
  });

  function render(line: Line) {
    switch (line.type) {
      case 'risk':
        return <RiskHeading group={line.group} />;
      case 'card':
        return (
          <CardHead
            line={line}
            onToggle={() => showPages(line.card.id, line.isOpen ? 0 : 1)}
            onCheck={(isChecked) => plan.choose({ listed: { ...filter, cardId: line.card.id } }, isChecked)}
          />
        );
      case 'row':
        return (
          <RowChecked value={checkedOf(line.row.nodeIds.filter(plan.has).length, line.row.nodeIds.length)}>
            <FindingLine
              row={line.row}
              isReportOnly={line.card.isReportOnly}
              program={line.program}
              isLast={line.isLast}
              onCheck={check}
              onOpen={open}
            />
          </RowChecked>
        );
      case 'more':
        return (
          <NextPage onSeen={() => showPages(line.card.id, line.pages)}>
            <Pending query={line.query} />
          </NextPage>
        );
    }
  }

  return (
    <LongList
      data={lines}
      renderItem={({ item }) => render(item)}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: gap }}
      ListHeaderComponent={<GroupHeading group={group} filter={filter} />}
      ListFooterComponent={
        <Column gap={gap} style={{ paddingTop: 8 }}>
          {children}
        </Column>
      }
    />
  );
}

function GroupHeading({ group, filter }: FindingListProps) {
  const { t } = useLingui();
  const { isWide, target } = useLayout();
  const totalText = useTotalText();
  const plan = usePlan();
  const low = group.risks.find(({ risk, proven }) => risk === 'low' && proven.removableCount > 0)?.proven;
  const isAllPlanned = low?.plannedCount === low?.removableCount;
  return (
    <Row
      wrap
      style={{
        columnGap: 10,
        minHeight: target,
        marginTop: isWide ? 10 : 4,
        marginBottom: isWide ? 2 : -6,
        marginHorizontal: isWide ? 0 : 4,
        alignContent: 'center',
      }}
    >
      <Row wrap align="baseline" style={{ columnGap: 10, flexGrow: 1, flexShrink: 1, paddingVertical: 6 }}>
        <Text variant="heading" level={2}>
          {t(ECOSYSTEM_NAMES[group.ecosystem])}
        </Text>
        {isWide && <Text color="text3">{totalText(group)}</Text>}
      </Row>
      {low && (
        <Button
          kind="link"
          label={isAllPlanned ? t`Take low risk out of plan` : t`Add all low risk to plan`}
          onPress={() =>
            plan.choose(
              { listed: { ...filter, ecosystem: group.ecosystem, risk: 'low', onlyProven: true } },
              !isAllPlanned,
            )
          }
        />
      )}
    </Row>
  );
}

/** The list renders this only when it comes near the screen. */
function NextPage({ onSeen, children }: { onSeen: () => void; children: ReactNode }) {
  const tell = useEffectEvent(onSeen);
  useEffect(() => tell(), []);
  return <CardSlice isLast>{children}</CardSlice>;
}
