import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Outputs } from '../api/client';
import {
  Button,
  Card,
  Column,
  FocusArea,
  NameText,
  PathText,
  RiskBadge,
  Row,
  SizeText,
  Text,
  useLayout,
  useOpenSheet,
} from '../design';
import { KeeperLine } from '../duplicates/keeper-line';
import { ContentsSheet } from '../explore/contents-sheet';
import { CategoryName, Fact } from '../explore/fact';
import { NodeIcon } from '../explore/node-icon';
import { useFormat } from '../language/use-format';
import { lossText } from '../words/losses';
import { displayName } from '../words/names';
import { obstacleText } from '../words/obstacles';
import { riskReasonText } from '../words/risk-reasons';
import { RISK_NAMES } from '../words/risks';
import type { PlanItem } from './use-plan';

export type Step = NonNullable<Outputs['plan']['nextStep']['step']>;

const WHY = { low: msg`Why low risk`, medium: msg`Why medium risk`, high: msg`Why high risk` };

/** One decision: an item, or a few that belong together, with the reason for its risk and what removing it costs. */
export function PreflightStep({ step: { id, items, maxRisk, totalBytes } }: { step: Step }) {
  const { t } = useLingui();
  const { gap } = useLayout();
  const format = useFormat();
  const names = format.list(items.map(({ name }) => displayName(name)));
  const explanations = [
    [
      t`Why it cannot go yet`,
      items.flatMap(({ objection }) => (objection ? t(obstacleText(objection)) : [])),
    ],
    [t(WHY[maxRisk]), items.map((item) => t(riskReasonText(item)))],
    [t`If you remove it`, items.map((item) => t(lossText(item)))],
  ] as const;

  return (
    <FocusArea
      subject={id}
      label={[names, format.size(totalBytes), t(RISK_NAMES[maxRisk])].join(', ')}
      style={{ gap }}
    >
      {items.map((item) => (
        <ItemCard key={item.id} item={item} />
      ))}
      <Card gap={12}>
        {explanations.map(
          ([title, sentences]) =>
            sentences.length > 0 && (
              <Column key={title} gap={2}>
                <Text weight={600} level={3}>
                  {title}
                </Text>
                <Text variant="caption" color="text2">
                  {[...new Set(sentences)].join('\n')}
                </Text>
              </Column>
            ),
        )}
      </Card>
    </FocusArea>
  );
}

function ItemCard({ item }: { item: PlanItem }) {
  const { t } = useLingui();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const count = item.itemCount;
  return (
    <Card style={{ paddingBottom: 0 }}>
      <Row justify="space-between" gap={12}>
        <NodeIcon node={item} size={44} pictureSize={160} />
        <RiskBadge risk={item.risk} />
      </Row>
      <Column gap={2} style={{ marginVertical: 14 }}>
        <Row gap={12}>
          <NameText name={item.name} variant="title" level={3} numberOfLines={2} grow />
          <SizeText bytes={item.sizeBytes} variant="title" />
        </Row>
        <PathText path={item.path} variant="caption" muted wraps />
        {!item.objection && <KeeperLine path={item.keeperPath} />}
      </Column>
      <Fact label={t`Category`}>
        <CategoryName category={item.category} />
      </Fact>
      <Fact label={t`Modified`}>{format.ago(item.modifiedAt)}</Fact>
      {item.isDir && (
        <Fact label={t`Contents`}>
          <Button
            kind="link"
            chevron
            label={t`${plural(count, { one: 'See # file', other: 'See # files' })}`}
            onPress={() => openSheet(ContentsSheet, { folder: item })}
          />
        </Fact>
      )}
    </Card>
  );
}
