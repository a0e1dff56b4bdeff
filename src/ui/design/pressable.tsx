import type { ReactNode, Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { compiled } from './compiled';
import { useTheme } from './theme';

export interface Press {
  /** Shift was held, which extends a selection. */
  shift: boolean;
}

export interface PressableProps extends Omit<NativePressableProps, 'children' | 'style' | 'onPress'> {
  /** The accessible name. It starts with the visible text, if there is any. */
  label: string;
  onPress: (press: Press) => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

// react-native-web presses only buttons on Space.
const PRESSED_BY_SPACE: readonly Role[] = ['checkbox', 'radio', 'switch', 'tab', 'menuitem', 'option'];

/** Everything that can be pressed. It shows hover and press, and the browser's focus ring in our colour. */
export function Pressable({
  label,
  role = 'button',
  onPress,
  onKeyDown,
  style,
  children,
  ...props
}: PressableProps) {
  const { colors } = useTheme();
  const { borderRadius } = StyleSheet.flatten([style]) ?? {};
  return (
    <NativePressable
      {...props}
      role={role}
      aria-label={label}
      onPress={(event) => onPress({ shift: event?.nativeEvent?.shiftKey === true })}
      onKeyDown={(event) => {
        onKeyDown?.(event);
        if (event.key !== ' ' || !PRESSED_BY_SPACE.includes(role)) return;
        event.preventDefault();
        if (!event.repeat && !props.disabled) onPress({ shift: event.shiftKey });
      }}
      style={compiled([{ outlineColor: colors.link, outlineOffset: -2 }, style])}
    >
      {({ pressed, hovered }) => (
        <>
          {(pressed || hovered) && !props.disabled && (
            <View
              style={[styles.wash, { borderRadius, backgroundColor: pressed ? colors.press : colors.hover }]}
            />
          )}
          {children}
        </>
      )}
    </NativePressable>
  );
}

const styles = StyleSheet.create({ wash: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
