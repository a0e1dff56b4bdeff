import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { compiled } from './compiled';
import { useLayout, useTheme } from './theme';
import type { Color, TYPE } from './tokens';

type Variant = keyof typeof TYPE.desktop;

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: Color;
  weight?: 400 | 500 | 600;
  /** Digits of equal width, for figures in a column or ones that keep changing. */
  tabular?: boolean;
  center?: boolean;
  /** Takes the room that its siblings in a row leave. */
  grow?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

const STRONG_VARIANTS: readonly Variant[] = ['display', 'figure', 'title', 'heading'];

/** As in the systems' own type scales, what is large already grows less. */
const MOST_GROWTH: Partial<Record<Variant, number>> = { display: 1.25, figure: 1.5, title: 1.75 };

const IsNested = createContext(false);

/** Inside another `Text` it keeps the size, weight and colour that it does not set. */
export function Text({
  variant,
  color,
  weight,
  tabular,
  center,
  grow,
  level,
  dir,
  maxFontSizeMultiplier = variant && MOST_GROWTH[variant],
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { type, direction, fontFamily, textZoom } = useLayout();
  const zoom = Math.min(textZoom, maxFontSizeMultiplier ?? Infinity);
  const font = type[variant ?? 'body'];
  const isNested = use(IsNested);
  const writingDirection = dir ?? (isNested ? undefined : direction);
  const text = (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      dir={writingDirection}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={compiled([
        !isNested && { fontFamily, color: colors.text, flexShrink: 1, writingDirection },
        (variant || !isNested) && {
          ...font,
          fontSize: font.fontSize * zoom,
          lineHeight: font.lineHeight * zoom,
        },
        variant && { fontWeight: STRONG_VARIANTS.includes(variant) ? '600' : '400' },
        // Arabic letters join, and tracking would pull them into each other.
        direction === 'rtl' && { letterSpacing: 0 },
        weight && { fontWeight: `${weight}` },
        color && { color: colors[color] },
        tabular && { fontVariant: ['tabular-nums'] },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ])}
    />
  );
  return isNested ? text : <IsNested value>{text}</IsNested>;
}
