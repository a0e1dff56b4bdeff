import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { api, type Inputs } from '../api/client';
import { Column, IconButton, RiskBadge, Row, SizeText, Text, useLayout } from '../design';
import { KeeperLine } from '../duplicates/keeper-line';
import { LastCopyNote } from '../duplicates/last-copy-note';
import { Thumbnail } from '../items/node-icon';
import { lossText } from '../words/losses';
import { displayName } from '../words/names';
import { obstacleText } from '../words/obstacles';
import { useProblemText } from '../words/use-problem-text';
import { ItemPath } from './item-path';
import { STATUS_WIDTH } from './plan-group';
import type { Plan } from './use-plan';

const PAGE_ROWS = 100;

export type ItemFilter = Pick<Inputs['plan']['items'], 'category' | 'will'>;

interface PlanRowProps {
  filter: ItemFilter;
  /** What the heading above it has said already. Preview Removal has no groups. */
  group?: Plan['groups'][number];
  /** Its index among the items that pass the filter. */
  place: number;
  isLast: boolean;
}

export function PlanRow({ filter, group, place, isLast }: PlanRowProps) {
  const { t } = useLingui();
  const { isWide, target } = useLayout();
  const problemText = useProblemText();
  const remove = api.plan.remove.useMutation();
  const page = api.plan.items.useQuery({ ...filter, cursor: place - (place % PAGE_ROWS), limit: PAGE_ROWS });
  const item = page.data?.items.at(place % PAGE_ROWS);
  const isFinalList = group === undefined;
  const frame = {
    minHeight: target,
    marginBottom: isLast ? 8 : 0,
    paddingStart: isWide && !isFinalList ? 54 : 12,
    paddingEnd: 4,
  };
  if (!item)
    return <Row style={frame}>{page.error && <Text color="text2">{problemText(page.error)}</Text>}</Row>;

  const { id, risk, objection } = item;
  const name = displayName(item.name);
  const review = risk !== 'low' && (item.needsReview ? t`Not reviewed` : t`Confirmed`);
  const words = objection ? t(obstacleText(objection)) : review;
  // Only their folders tell copies apart, so a narrow row must not cut those off.
  const isTall = !isWide && item.keeperPath !== undefined;
  const column = isWide && { minWidth: STATUS_WIDTH };
  const status = (words || !group?.hasOneRisk) && (
    <Row wrap={!isWide} style={{ columnGap: 8 }}>
      {words && (
        <Text variant="caption" color={objection ? 'medium' : 'text3'} style={column}>
          {words}
        </Text>
      )}
      {!group?.hasOneRisk && (
        <Row style={column}>
          <RiskBadge risk={risk} short />
        </Row>
      )}
    </Row>
  );

  return (
    <Column style={frame}>
      <Row gap={8}>
        <Thumbnail node={item} size={36} />
        <Column grow gap={isWide ? 0 : 2} style={{ paddingVertical: isWide ? 4 : 8 }}>
          <ItemPath item={item} wraps={isFinalList || isTall} />
          {group?.isMixed && (
            <Text variant="caption" color="text2">
              {t(lossText(item))}
            </Text>
          )}
          {!objection && <KeeperLine path={item.keeperPath} />}
          {!isWide && status}
        </Column>
        {isWide && status}
        <SizeText bytes={item.freesBytes} width={60} color="text2" />
        <IconButton
          icon={X}
          color="text3"
          label={t`Take ${name} out of the plan`}
          onPress={() => remove.mutate({ nodeIds: [id] })}
        />
      </Row>
      <LastCopyNote item={item} />
    </Column>
  );
}
