import { type ReactNode, useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';
import { useLayout } from '../design';

const SLOP = 12;
const SWIPE = 96;

interface SwipeCardProps {
  /** A swipe along the line of text is a yes, and one against it a no. */
  onAnswer: (isYes: boolean) => void;
  children: ReactNode;
}

export function SwipeCard({ onAnswer, children }: SwipeCardProps) {
  const { direction, isTouch } = useLayout();
  const [offset] = useState(() => new Animated.Value(0));
  const swipe = useMemo(
    () =>
      PanResponder.create({
        // With a mouse, a drag selects text.
        onMoveShouldSetPanResponder: (_, { dx, dy }) => isTouch && Math.abs(dx) > SLOP + 2 * Math.abs(dy),
        onPanResponderMove: (_, { dx }) => offset.setValue(dx),
        onPanResponderRelease: (_, { dx }) => {
          offset.setValue(0);
          if (Math.abs(dx) > SWIPE) onAnswer(dx > 0 === (direction === 'ltr'));
        },
        onPanResponderTerminate: () => offset.setValue(0),
      }),
    [direction, isTouch, offset, onAnswer],
  );
  return (
    // A browser would take the swipe for Back.
    <Animated.View
      {...swipe.panHandlers}
      style={{ touchAction: 'pan-y', transform: [{ translateX: offset }] }}
    >
      {children}
    </Animated.View>
  );
}
