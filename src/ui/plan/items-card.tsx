import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Button, Card, Column, Divider, PathText, RiskBadge, Row, SizeText, Text } from '../design';
import { KeeperLine } from '../duplicates/keeper-line';
import { LastCopyNote } from '../duplicates/last-copy-note';
import { NodeIcon } from '../items/node-icon';
import { itemsText } from '../words/counts';
import { ContentsLink } from './contents-link';
import type { Step } from './preflight-step';

const PAGE_ROWS = 25;

/** Several items as one step of Guided Preflight, largest first, and close enough to leave the reasons in sight. */
export function ItemsCard({ step }: { step: Step }) {
  const { t } = useLingui();
  const [shownCount, setShownCount] = useState(PAGE_ROWS);
  const shown = [...step.items].sort((a, b) => b.sizeBytes - a.sizeBytes).slice(0, shownCount);
  const keeperPaths = new Set(
    step.items.map(({ objection, keeperPath }) => (objection ? undefined : keeperPath)),
  );
  const [keeperOfAll] = keeperPaths.size === 1 ? keeperPaths : [];
  return (
    <Card style={{ paddingBottom: 4 }}>
      <Column gap={4} style={{ marginBottom: 14 }}>
        <Row wrap justify="space-between" gap={12}>
          <Text variant="title" level={3}>
            {t(itemsText(step.itemCount))}
          </Text>
          <Column gap={4} align="flex-end">
            <RiskBadge risk={step.maxRisk} />
            <SizeText bytes={step.totalBytes} variant="title" />
          </Column>
        </Row>
        <KeeperLine path={keeperOfAll} />
      </Column>
      {shown.map((item) => (
        <Column key={item.id}>
          <Divider />
          <Row gap={12} style={{ paddingVertical: 8 }}>
            <NodeIcon node={item} size={32} />
            <Column grow>
              <PathText path={item.path} wraps />
              {!item.objection && !keeperOfAll && <KeeperLine path={item.keeperPath} />}
              <LastCopyNote item={item} />
              {item.isDir && (
                <Row>
                  <ContentsLink folder={item} />
                </Row>
              )}
            </Column>
            <SizeText bytes={item.sizeBytes} />
          </Row>
        </Column>
      ))}
      {shownCount < step.itemCount && (
        <Button kind="link" label={t`Show more`} onPress={() => setShownCount(shownCount + PAGE_ROWS)} />
      )}
    </Card>
  );
}
