import { ActivityIndicator, View } from 'react-native';
import { useTheme } from './theme';
import type { Color } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
  height?: number;
  color?: Color;
  /** Draws a piece for each step, if they are few enough to count at a glance. */
  steps?: number;
}

const MOST_PIECES = 12;

export function ProgressBar({ label, percent, height = 8, color = 'accent', steps = 1 }: ProgressBarProps) {
  const { colors } = useTheme();
  const shape = { height, borderRadius: height / 2 };
  const pieces = steps <= MOST_PIECES ? steps : 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={{ flexDirection: 'row', gap: 4 }}
    >
      {Array.from({ length: pieces }, (_, piece) => (
        <View key={piece} style={[shape, { flex: 1, backgroundColor: colors.fill, overflow: 'hidden' }]}>
          <View
            style={[
              shape,
              {
                width: `${Math.max(0, percent * pieces - 100 * piece)}%`,
                maxWidth: '100%',
                backgroundColor: colors[color],
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

/** Decoration only: the text beside it says what is going on. */
export function Spinner({ size = 16, color = 'link' }: { size?: number; color?: Color }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
