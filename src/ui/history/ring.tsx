import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column, Text, useTheme } from '../design';

const SIDE = 36;
const CIRCLE = { cx: SIDE / 2, cy: SIDE / 2, r: 16.5, strokeWidth: 3, fill: 'none' };
const LENGTH = 2 * Math.PI * CIRCLE.r;

/** A toast's progress. Decoration only: the text beside it says the same. */
export function Ring({ fraction, label }: { fraction: number; label?: string }) {
  const { colors } = useTheme();
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: SIDE, height: SIDE }}>
      <Svg
        width={SIDE}
        height={SIDE}
        style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}
      >
        <Circle {...CIRCLE} stroke={colors.control} opacity={0.4} />
        <Circle {...CIRCLE} stroke={colors.toastLink} strokeDasharray={[LENGTH * fraction, LENGTH]} />
      </Svg>
      <Text color="onAccent" weight={600} maxFontSizeMultiplier={1.3} tabular>
        {label}
      </Text>
    </Column>
  );
}
