import type { ReactNode } from 'react';
import type { Risk } from '../../model/risk';
import { Column, RiskBadge, Row, SizeText, Text, useLayout } from '../design';

interface SummaryProps {
  title: ReactNode;
  /** Beside the title on a wide window, and under it on a phone. */
  path?: ReactNode;
  /** Beside the title on a wide window, and beside the risk on a phone. */
  facts: ReactNode;
  notes: readonly string[];
  risk: Risk;
  bytes: number;
  isTotal?: boolean;
  isSelected?: boolean;
}

/** The layout that a card's head and its rows share, so that their risks and sizes line up. */
export function Summary({ title, path, facts, notes, risk, bytes, isTotal, isSelected }: SummaryProps) {
  const { isWide } = useLayout();
  const badge = <RiskBadge risk={risk} short onSelected={isSelected} />;
  const size = <SizeText bytes={bytes} width={isWide ? 64 : 0} weight={isTotal ? 600 : 400} />;
  const lines = notes.map((note) => (
    <Text key={note} variant="caption" color="text2">
      {note}
    </Text>
  ));

  return isWide ? (
    <Row grow>
      <Column grow gap={2} style={{ marginEnd: 16 }}>
        <Row wrap={!path} style={{ columnGap: 8 }}>
          {title}
          {path}
          {facts}
        </Row>
        {lines}
      </Column>
      <Row style={{ minWidth: 88 }}>{badge}</Row>
      {size}
    </Row>
  ) : (
    <Column grow gap={2}>
      <Row gap={8} align="flex-start" justify="space-between">
        {title}
        {size}
      </Row>
      {path}
      {lines}
      <Row wrap style={{ columnGap: 8, marginTop: 2 }}>
        {badge}
        {facts}
      </Row>
    </Column>
  );
}
