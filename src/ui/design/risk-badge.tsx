import { useLingui } from '@lingui/react/macro';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Risk } from '../../model/risk';
import { RISK_NAMES, SHORT_RISK_NAMES } from '../words/risks';
import { type Glyph, Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { type Color, RADIUS } from './tokens';

export const RISK_ICONS: Record<Risk, Glyph> = {
  low: ShieldCheck,
  medium: TriangleAlert,
  high: OctagonAlert,
};

interface RiskBadgeProps {
  risk: Risk;
  /** "Low" rather than "Low risk", for a column of badges. */
  short?: boolean;
  /** It stands on a checked row, where its own tint would not show. */
  onSelected?: boolean;
}

export function RiskBadge({ risk, short, onSelected }: RiskBadgeProps) {
  const { t } = useLingui();
  return (
    <Badge
      label={t((short ? SHORT_RISK_NAMES : RISK_NAMES)[risk])}
      spokenLabel={short ? t(RISK_NAMES[risk]) : undefined}
      icon={RISK_ICONS[risk]}
      color={risk}
      fill={onSelected ? 'surface' : `${risk}Bg`}
    />
  );
}

interface BadgeProps {
  label: string;
  /** For screen readers, where the label is too short to stand alone. */
  spokenLabel?: string;
  icon?: Glyph;
  color?: Color;
  fill?: Color;
}

export function Badge({ label, spokenLabel, icon, color = 'text2', fill = 'fill' }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Row
      {...(spokenLabel && { accessible: true, role: 'img', 'aria-label': spokenLabel })}
      gap={4}
      style={{
        paddingVertical: 3,
        paddingStart: icon ? 6 : 8,
        paddingEnd: 8,
        borderRadius: RADIUS.badge,
        backgroundColor: colors[fill],
      }}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="caption" weight={500} color={color}>
        {label}
      </Text>
    </Row>
  );
}
