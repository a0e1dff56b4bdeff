import { useLingui } from '@lingui/react/macro';
import { Chevron, Pressable, RiskBadge, Row, SizeText, Swatch, Text, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { CATEGORY_NAMES } from '../words/categories';
import { itemsText } from '../words/counts';
import { lossText } from '../words/losses';
import { RISK_NAMES } from '../words/risks';
import type { Plan } from './use-plan';

export const STATUS_WIDTH = 80;

interface PlanGroupProps {
  group: Plan['groups'][number];
  isOpen: boolean;
  onPress: () => void;
}

export function PlanGroup({ group, isOpen, onPress }: PlanGroupProps) {
  const { t } = useLingui();
  const { isWide, hasLargeText, target } = useLayout();
  const format = useFormat();
  const { category, maxRisk, totalBytes } = group;
  const [name, count] = [t(CATEGORY_NAMES[category]), t(itemsText(group.itemCount))];
  const sentence = group.isMixed ? t`Each item has its own consequence.` : t(lossText(group));
  const consequence = (
    <Text variant="caption" color="text2" grow={isWide}>
      {sentence}
    </Text>
  );

  return (
    <Pressable
      label={[name, count, t(RISK_NAMES[maxRisk]), format.size(totalBytes), sentence].join(', ')}
      aria-expanded={isOpen}
      onPress={onPress}
      style={{
        justifyContent: 'center',
        gap: 4,
        minHeight: 44,
        paddingVertical: 10,
        paddingStart: 12,
        paddingEnd: isWide ? target + 12 : 12,
      }}
    >
      <Row gap={8} wrap={hasLargeText}>
        <Chevron expanded={isOpen} />
        <Swatch category={category} />
        <Row wrap grow={!isWide} style={{ columnGap: 6, minWidth: isWide ? 156 : hasLargeText ? '80%' : 0 }}>
          <Text weight={600}>{name}</Text>
          <Text color="text3">{count}</Text>
        </Row>
        {isWide && consequence}
        <Row style={isWide && { minWidth: STATUS_WIDTH }}>
          <RiskBadge risk={maxRisk} short />
        </Row>
        <SizeText bytes={totalBytes} width={isWide ? 60 : 0} weight={600} />
      </Row>
      {!isWide && consequence}
    </Pressable>
  );
}
