import { createContext, type ReactNode, use } from 'react';
import type { Risk } from '../../model/risk';
import { type Checked, Column, Pair, RiskBadge, Row, SizeText, Text, useLayout } from '../design';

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
}

/** The state of a row's checkbox. It goes past the row, which is slow to render, to the few parts that show it. */
export const RowChecked = createContext<Checked>(false);

function RowBadge({ risk }: { risk: Risk }) {
  return <RiskBadge risk={risk} short onSelected={use(RowChecked) !== false} />;
}

/** The layout that a card's head and its rows share, so that their risks and sizes line up. */
export function Summary({ title, path, facts, notes, risk, bytes, isTotal }: SummaryProps) {
  const { isWide } = useLayout();
  const badge = <RowBadge risk={risk} />;
  const size = <SizeText bytes={bytes} width={isWide ? 64 : 0} weight={isTotal ? 600 : 400} />;
  const lines = notes.map((note) => (
    <Text key={note} variant="caption" color="text2">
      {note}
    </Text>
  ));

  return isWide ? (
    <Row grow>
      <Column grow gap={2}>
        <Row wrap={!path} style={{ columnGap: 8 }}>
          {title}
          {path ?? facts}
        </Row>
        {lines}
      </Column>
      {path ? facts : null}
      <Row style={{ minWidth: 88, marginStart: 16 }}>{badge}</Row>
      {size}
    </Row>
  ) : (
    <Column grow gap={2}>
      <Pair align="flex-start">
        {title}
        {size}
      </Pair>
      {path}
      {lines}
      <Row wrap style={{ columnGap: 8, marginTop: 2 }}>
        {badge}
        {facts}
      </Row>
    </Column>
  );
}
