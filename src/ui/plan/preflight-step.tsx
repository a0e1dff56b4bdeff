import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Outputs } from '../api/client';
import { AppStepCard } from '../apps/app-step-card';
import { Card, Column, FocusArea, Text, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { lossText } from '../words/losses';
import { displayName } from '../words/names';
import { obstacleText } from '../words/obstacles';
import { riskReasonText } from '../words/risk-reasons';
import { RISK_NAMES } from '../words/risks';
import { ItemCard } from './item-card';
import { ItemsCard } from './items-card';

export type Step = NonNullable<Outputs['plan']['nextStep']['step']>;

const WHY = { low: msg`Why low risk`, medium: msg`Why medium risk`, high: msg`Why high risk` };

/** One decision: an item, or a few that belong together, with the reason for its risk and what removing it costs. */
export function PreflightStep({ step }: { step: Step }) {
  const { id, items, maxRisk, totalBytes } = step;
  const app = items.length > 1 && items[0].owner;
  const { t } = useLingui();
  const { gap } = useLayout();
  const format = useFormat();
  const names = format.list(items.map(({ name, alias = name }) => displayName(alias)));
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
      {app ? (
        <AppStepCard app={app} step={step} />
      ) : items.length > 1 ? (
        <ItemsCard step={step} />
      ) : (
        <ItemCard item={items[0]} />
      )}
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
