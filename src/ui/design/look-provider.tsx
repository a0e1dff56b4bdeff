import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import type { Platform } from '../platform';
import { type Direction, type Look, LookContext, type Scheme, themeOf } from './theme';
import { BREAKPOINT, LOW_WINDOW } from './tokens';

interface LookProviderProps {
  theme: Scheme | 'system';
  direction: Direction;
  platform: Pick<Platform, 'hasPointer' | 'fontFamily' | 'textZoom' | 'applyTheme'>;
  children: ReactNode;
}

export function LookProvider({ theme, direction, platform, children }: LookProviderProps) {
  const { hasPointer, fontFamily, textZoom = 1 } = platform;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * textZoom;
  // Large text needs the room of a wider window.
  const room = width / Math.max(1, textScale);
  const isWide = room >= BREAKPOINT.sidebar;
  const isRoomy = room >= BREAKPOINT.inspector;
  const isLow = !isRoomy && height / Math.max(1, textScale) < LOW_WINDOW;
  const reducesMotion = useReducedMotion();
  const look = useMemo<Look>(
    () => ({
      scheme,
      direction,
      isWide,
      isRoomy,
      isLow,
      isTouch: !isWide || !hasPointer,
      reducesMotion,
      fontFamily,
      textZoom,
      textScale,
    }),
    [scheme, direction, isWide, isRoomy, isLow, hasPointer, reducesMotion, fontFamily, textZoom, textScale],
  );
  const { page } = themeOf(look);
  useEffect(() => void platform.applyTheme?.(scheme, page), [platform, scheme, page]);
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
