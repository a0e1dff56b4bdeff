import { View, type ViewProps, type ViewStyle } from 'react-native';
import { compiled } from './compiled';
import { type Direction, useLayout, useTheme } from './theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={compiled([{ gap, alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style])}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

/** A name and its figure, at the two ends of a line. Large text may take two lines. */
export function Pair({ style, ...props }: StackProps) {
  const { hasLargeText } = useLayout();
  return <Row {...props} wrap={hasLargeText} justify="space-between" style={[{ columnGap: 8 }, style]} />;
}

export function Divider({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginStart: inset, backgroundColor: colors.border }} />;
}

/** Lays its children out in the language's direction, or in the one given. */
export function Directed({ direction, style, ...props }: ViewProps & { direction?: Direction }) {
  const layout = useLayout();
  const dir = direction ?? layout.direction;
  return <View {...props} dir={dir} style={[{ direction: dir }, style]} />;
}
