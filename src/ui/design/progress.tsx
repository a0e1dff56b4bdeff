import { ActivityIndicator, View } from 'react-native';
import { useTheme } from './theme';
import type { Color } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
  height?: number;
  color?: Color;
}

export function ProgressBar({ label, percent, height = 8, color = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[shape, { backgroundColor: colors.fill, overflow: 'hidden' }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

/** Decoration only: the text beside it says what is going on. */
export function Spinner({ size = 16, color = 'link' }: { size?: number; color?: Color }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
