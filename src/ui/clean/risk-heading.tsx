import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Icon, RISK_ICONS, Row, Text, useLayout } from '../design';
import { RISK_NAMES } from '../words/risks';
import type { RiskGroup } from './use-findings';
import { useTotalText } from './use-total-text';

const ADVICE = {
  low: msg`made again when needed`,
  medium: msg`look before you remove`,
  high: msg`never preselected`,
};

export function RiskHeading({ group }: { group: RiskGroup }) {
  const { t } = useLingui();
  const { isWide, target } = useLayout();
  const totalText = useTotalText();
  const { risk } = group;
  return (
    <Row
      wrap
      style={{
        columnGap: 12,
        paddingTop: 10,
        paddingBottom: 10,
        paddingStart: 2,
        paddingEnd: isWide ? target + 13 : 4,
      }}
    >
      <Row gap={6} style={{ flexGrow: 1, flexShrink: 1 }}>
        <Icon icon={RISK_ICONS[risk]} size={14} color={risk} />
        <Text variant="caption" color="text3" level={3}>
          <Text weight={600} color="text">
            {t(RISK_NAMES[risk])}
          </Text>
          {isWide && ` · ${t(ADVICE[risk])}`}
        </Text>
      </Row>
      <Text variant="caption" color="text3">
        {totalText(group)}
      </Text>
    </Row>
  );
}
