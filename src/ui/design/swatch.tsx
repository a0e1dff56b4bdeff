import { useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import type { Category } from '../../model/category';
import { useTheme } from './theme';

/** What a piece of a disk can be. */
export type Usage = Category | 'not_scanned' | 'free';

/** An area in the colour of a category, of free space, or hatched for what was not scanned. */
export function UsageFill({ usage, style }: { usage: Usage; style?: StyleProp<ViewStyle> }) {
  const { colors, categories } = useTheme();
  const grounds = { ...categories, free: { fill: colors.fill }, not_scanned: { fill: colors.subtle } };
  return (
    <View aria-hidden style={[{ backgroundColor: grounds[usage].fill, overflow: 'hidden' }, style]}>
      {usage === 'not_scanned' && <Hatch color={colors.control} />}
    </View>
  );
}

/** The small square beside a category's name. */
export function Swatch({ category }: { category: Usage }) {
  const { colors } = useTheme();
  const isPale = category === 'free' || category === 'not_scanned';
  return (
    <UsageFill
      usage={category}
      style={[
        { width: 10, height: 10, borderRadius: 3 },
        isPale && { borderWidth: 1, borderColor: colors.control },
      ]}
    />
  );
}

function Hatch({ color }: { color: string }) {
  const id = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
          <Path d="M-1 1 1-1M0 6 6 0M5 7 7 5" stroke={color} strokeWidth={1} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
