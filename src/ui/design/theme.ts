import { createContext } from 'react';
import { useProvided } from './provided';
import { CATEGORY_COLORS, COLORS, RADIUS, SIZE, TYPE } from './tokens';

export type Scheme = 'light' | 'dark';
export type Direction = 'ltr' | 'rtl';

export interface Look {
  scheme: Scheme;
  direction: Direction;
  /** The sidebar is shown, rather than bottom tabs. */
  isWide: boolean;
  /** There is room for an inspector beside the page. */
  isRoomy: boolean;
  /** Few lines of text fit, so a page's header scrolls with the rest. */
  isLow: boolean;
  /** Controls are sized for a finger. */
  isTouch: boolean;
  reducesMotion: boolean;
  fontFamily?: string;
  /** How many times its usual size text has. */
  textScale: number;
  /** The part of that which the app has to apply itself. */
  textZoom: number;
}

export const LookContext = createContext<Look | undefined>(undefined);

export const useTheme = () => themeOf(useProvided(LookContext));

export function themeOf({ scheme, isWide }: Look) {
  const colors = COLORS[scheme];
  return { scheme, colors, categories: CATEGORY_COLORS[scheme], page: isWide ? colors.bg : colors.sidebar };
}

export function useLayout() {
  const look = useProvided(LookContext);
  return {
    ...look,
    type: look.isTouch ? TYPE.phone : TYPE.desktop,
    /** Words may no longer fit side by side on a phone. */
    hasLargeText: !look.isWide && look.textScale > 1.15,
    /** Around a page. */
    margin: look.isWide ? 24 : 16,
    /** Between cards. */
    gap: look.isWide ? 16 : 12,
    /** Inside a card. */
    padding: look.isWide ? 20 : 16,
    cardRadius: look.isWide ? RADIUS.card : RADIUS.sheet,
    controlRadius: look.isTouch ? RADIUS.card : RADIUS.button,
    /** The least height and width of a control. */
    target: look.isTouch ? SIZE.touchTarget : SIZE.pointerTarget,
  };
}
