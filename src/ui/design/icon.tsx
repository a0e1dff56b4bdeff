import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { Column } from './stack';
import { useLayout, useTheme } from './theme';
import { type Color, RADIUS } from './tokens';

/** A default import from `lucide-react-native/icons/NAME`. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: Color;
  /** For an icon that points along the line of text, and so turns round in Arabic. */
  mirrors?: boolean;
}

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ icon: Drawing, size = 16, color = 'text2', mirrors }: IconProps) {
  const { colors } = useTheme();
  const { direction } = useLayout();
  return (
    <View aria-hidden style={mirrors && direction === 'rtl' && { transform: [{ scaleX: -1 }] }}>
      <Drawing size={size} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
});

export function Chevron({ expanded, color = 'text3' }: { expanded?: boolean; color?: Color }) {
  return <Icon icon={expanded ? ChevronDown : ChevronRight} color={color} mirrors />;
}

export function IconTile({ icon, size }: { icon: Glyph; size?: number }) {
  const { colors } = useTheme();
  const { isTouch } = useLayout();
  const side = size ?? (isTouch ? 36 : 32);
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: side,
        height: side,
        borderRadius: side > 40 ? RADIUS.card : RADIUS.button,
        backgroundColor: colors.fill,
      }}
    >
      <Icon icon={icon} size={side / 2} />
    </Column>
  );
}
