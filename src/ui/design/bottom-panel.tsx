import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout, useTheme } from './theme';
import { RADIUS, SHADOW } from './tokens';

const RISE = 120;
const DRAG_TO_CLOSE = 80;

interface BottomPanelProps {
  /** The part by which it can be dragged away. */
  handle: ReactNode;
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The body of a bottom sheet: it rises into view, and a drag down closes it. */
export function BottomPanel({ handle, tall, onClose, children }: BottomPanelProps) {
  const { colors } = useTheme();
  const { reducesMotion } = useLayout();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(reducesMotion ? 0 : RISE));
  useEffect(() => settle(offset), [offset]);
  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => {
          settle(offset);
          if (dy > DRAG_TO_CLOSE) onClose();
        },
        onPanResponderTerminate: () => settle(offset),
      }),
    [offset, onClose],
  );

  return (
    <Animated.View
      style={[
        styles.panel,
        tall && { flex: 1 },
        {
          backgroundColor: colors.surface,
          paddingBottom: insets.bottom,
          marginHorizontal: Math.max(insets.left, insets.right),
          transform: [{ translateY: offset }],
        },
      ]}
    >
      <View {...drag.panHandlers}>
        <View style={[styles.grabber, { backgroundColor: colors.control }]} />
        {handle}
      </View>
      {children}
    </Animated.View>
  );
}

function settle(offset: Animated.Value) {
  // A browser has no native driver.
  Animated.timing(offset, {
    toValue: 0,
    duration: 200,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: false,
  }).start();
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginTop: 12,
    borderTopStartRadius: RADIUS.bottomSheet,
    borderTopEndRadius: RADIUS.bottomSheet,
    boxShadow: SHADOW.sheet,
  },
  grabber: { alignSelf: 'center', width: 36, height: 4, marginTop: 8, marginBottom: 4, borderRadius: 2 },
});
