import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { api } from '../api/client';
import { Button, Column, ListCard, PathText, RiskBadge, Row, Sheet, SizeText, Text } from '../design';
import { Fact } from '../items/fact';
import { ItemMenu } from '../items/item-menu';
import { Thumbnail } from '../items/node-icon';
import { useFormat } from '../language/use-format';
import { usePlan } from '../plan/use-plan';
import { dotted } from '../words/counts';
import { displayName } from '../words/names';
import { profileTitle } from '../words/profile-titles';
import { riskSentences } from '../words/risk-reasons';
import { useRefusalText } from '../words/use-refusal-text';
import { Command } from './command';
import type { Filter, FindingRow, ProfileCard } from './use-findings';

interface FindingSheetProps {
  category: Filter['category'];
  card: ProfileCard;
  /** The row as it was when the sheet opened. */
  opened: FindingRow;
  onClose: () => void;
}

/** All about one row: each exact path, why it has its risk, and how it comes back. */
export function FindingSheet({ category, card, opened, onClose }: FindingSheetProps) {
  const { t } = useLingui();
  const format = useFormat();
  const plan = usePlan();
  const refusalText = useRefusalText();
  const latest = api.findings.rows.useQuery({ category, rowId: opened.id }, { gcTime: 0 }).data;
  const row = latest?.items.at(0) ?? opened;
  const isGone = latest?.total === 0;
  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);

  const isPlanned = row.nodeIds.some(plan.has);
  const unlisted = row.partCount - row.parts.length;
  const footer = row.nodeIds.length > 0 && (
    <Button
      kind={isPlanned ? 'secondary' : 'primary'}
      label={isPlanned ? t`Take out of plan` : t`Add to plan`}
      onPress={() => plan.set(row.nodeIds, !isPlanned)}
    />
  );
  return (
    <Sheet
      title={t(profileTitle(card))}
      headline={displayName(row.label)}
      width={600}
      footer={footer}
      onClose={onClose}
    >
      <Column gap={8}>
        <Row justify="space-between">
          <Text variant="figure">{format.size(row.sizeBytes)}</Text>
          <RiskBadge risk={row.risk} />
        </Row>
        <Column gap={2}>
          {riskSentences(row, card).map((sentence) => (
            <Text key={sentence.id} color="text2">
              {t(sentence)}
            </Text>
          ))}
          {row.refusal && <Text weight={500}>{refusalText(row.refusal)}</Text>}
        </Column>
      </Column>
      <ListCard
        inset={0}
        caption={
          unlisted > 0
            ? t`${plural(unlisted, { one: 'And # smaller part. The plan lists every path.', other: 'And # smaller parts. The plan lists every path.' })}`
            : undefined
        }
      >
        {row.parts.map((part) => (
          <Row key={part.id} gap={8} style={{ paddingStart: 12, paddingEnd: 4, paddingVertical: 6 }}>
            <Thumbnail node={part} size={64} />
            <PathText path={part.path} wraps grow />
            {row.partCount > 1 && <SizeText bytes={part.sizeBytes} color="text2" />}
            <ItemMenu node={part} />
          </Row>
        ))}
      </ListCard>
      <Row>
        <Fact stacked label={row.isProject ? t`Sources last changed` : t`Modified`}>
          {dotted(format.date(row.modifiedAt), format.ago(row.modifiedAt))}
        </Fact>
      </Row>
      {row.restoreCommand !== undefined && (
        <Command label={t`This command brings it back.`} command={row.restoreCommand} />
      )}
    </Sheet>
  );
}
