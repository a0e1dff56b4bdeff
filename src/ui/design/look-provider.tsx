import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { type Direction, type Look, LookContext, type Scheme } from './theme';
import { BREAKPOINT } from './tokens';

interface LookProviderProps {
  theme: Scheme | 'system';
  direction: Direction;
  hasPointer: boolean;
  fontFamily?: string;
  children: ReactNode;
}

export function LookProvider({ theme, direction, hasPointer, fontFamily, children }: LookProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { width, fontScale } = useWindowDimensions();
  // Large text needs the room of a wider window.
  const room = width / Math.max(1, fontScale);
  const isWide = room >= BREAKPOINT.sidebar;
  const isRoomy = room >= BREAKPOINT.inspector;
  const reducesMotion = useReducedMotion();
  const look = useMemo<Look>(
    () => ({
      scheme,
      direction,
      isWide,
      isRoomy,
      isTouch: !isWide || !hasPointer,
      reducesMotion,
      fontFamily,
    }),
    [scheme, direction, isWide, isRoomy, hasPointer, reducesMotion, fontFamily],
  );
  return <LookContext value={look}>{children}</LookContext>;
}

function useReducedMotion() {
  const [isReduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listener.remove();
  }, []);
  return isReduced;
}
