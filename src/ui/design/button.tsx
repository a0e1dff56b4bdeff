import type { ReactNode } from 'react';
import { Chevron, type Glyph, Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Spinner } from './progress';
import { Text } from './text';
import { useLayout, useTheme } from './theme';
import { type Color, SHADOW } from './tokens';

type Kind = 'primary' | 'secondary' | 'run' | 'quiet' | 'link';

const KINDS: Record<Kind, { text: Color; fill?: Color; outline?: Color; weight: 500 | 600 }> = {
  primary: { text: 'onAccent', fill: 'accent', weight: 600 },
  run: { text: 'onAccent', fill: 'run', weight: 600 },
  secondary: { text: 'text', fill: 'button', outline: 'border', weight: 500 },
  quiet: { text: 'text2', weight: 500 },
  link: { text: 'link', weight: 500 },
};

export interface ButtonProps extends PressableProps {
  kind?: Kind;
  icon?: Glyph;
  /** Ends in an arrow, since it leads to another page. */
  chevron?: boolean;
  /** A screen's main action. */
  large?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  /** A fuller name for screen readers, where the label alone is ambiguous. */
  spokenLabel?: string;
  /** Shown after the label. */
  children?: ReactNode;
}

export function Button({
  label,
  spokenLabel = label,
  kind = 'secondary',
  icon,
  chevron,
  large,
  busy,
  onPress,
  style,
  children,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { isTouch, target, controlRadius } = useLayout();
  const { text, fill, outline, weight } = KINDS[kind];
  const color = props.disabled ? 'text3' : text;
  return (
    <Pressable
      {...props}
      label={spokenLabel}
      aria-busy={busy}
      onPress={(press) => busy || onPress(press)}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 6,
          maxWidth: '100%',
          minHeight: large ? Math.max(40, target + 4) : target,
          minWidth: target,
          paddingVertical: 4,
          paddingHorizontal: isTouch || large ? 16 : 12,
          borderRadius: controlRadius,
        },
        // A link's text lines up with the text around it.
        kind === 'link' && { paddingHorizontal: 6, marginHorizontal: -6, maxWidth: 'auto', flexShrink: 1 },
        fill && {
          backgroundColor: colors[props.disabled ? 'fill' : fill],
          borderColor: colors[props.disabled ? 'fill' : (outline ?? fill)],
          borderWidth: 1,
          boxShadow: SHADOW.button,
          outlineOffset: 2,
        },
        style,
      ]}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <Text color={color} weight={isTouch && fill ? 600 : weight} center>
        {label}
      </Text>
      {children}
      {chevron && <Chevron color={color} />}
    </Pressable>
  );
}

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: Glyph;
  color?: Color;
  mirrors?: boolean;
}

export function IconButton({ icon, color, mirrors, style, ...props }: IconButtonProps) {
  const { isTouch, target, controlRadius } = useLayout();
  return (
    <Pressable
      {...props}
      style={[
        {
          width: target,
          height: target,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: controlRadius,
        },
        style,
      ]}
    >
      <Icon
        icon={icon}
        size={isTouch ? 20 : 16}
        color={props.disabled ? 'control' : color}
        mirrors={mirrors}
      />
    </Pressable>
  );
}
