import type { Category } from '../../model/category';

const WHITE = '#FFFFFF';
const INK = '#0E1013';

const light = {
  bg: WHITE,
  sidebar: '#F5F6F8',
  surface: WHITE,
  subtle: '#F5F6F8',
  fill: '#E8EAEE',
  selected: '#EDF2FE',
  border: '#E1E4E9',
  /** Outlines and hatching. Too faint for text. */
  control: '#7F8692',
  text: '#15181E',
  text2: '#4A515D',
  text3: '#606774',
  link: '#2452C7',
  accent: '#2A5BD7',
  run: '#C62F26',
  /** Text and marks on `accent`, `run` and `toast`. */
  onAccent: WHITE,
  low: '#1B6B49',
  lowBg: '#E7F4ED',
  medium: '#835200',
  mediumBg: '#FCF0D6',
  high: '#B3261E',
  highBg: '#FCEBE9',
  toast: '#1D2027',
  toastLink: '#A9C3FF',
  button: WHITE,
  /** The chosen segment of a segmented control. */
  raised: WHITE,
  /** Washes laid under a control's label. */
  hover: 'rgba(21, 24, 30, 0.04)',
  press: 'rgba(21, 24, 30, 0.1)',
  backdrop: 'rgba(14, 16, 19, 0.46)',
};

export type Color = keyof typeof light;

const dark: Record<Color, string> = {
  bg: '#131519',
  sidebar: INK,
  surface: '#1B1E24',
  subtle: '#181A1F',
  fill: '#282C34',
  selected: '#1B2640',
  border: '#2B2F38',
  control: '#757D8B',
  text: '#F1F3F6',
  text2: '#B7BDC8',
  text3: '#969EAB',
  link: '#8FB0FF',
  accent: '#3A68DE',
  run: '#CE372E',
  onAccent: WHITE,
  low: '#7BD3A6',
  lowBg: '#152D23',
  medium: '#F0C26B',
  mediumBg: '#352A13',
  high: '#FF9A90',
  highBg: '#3D1C1A',
  toast: '#343944',
  toastLink: '#A9C3FF',
  button: '#282C34',
  raised: '#343944',
  hover: 'rgba(241, 243, 246, 0.04)',
  press: 'rgba(241, 243, 246, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const COLORS = { light, dark };

export const CATEGORY_COLORS = {
  light: {
    dev: { fill: '#3865CE', label: WHITE },
    cache: { fill: '#5CCFC0', label: INK },
    leftover: { fill: '#9E5C12', label: WHITE },
    large: { fill: '#E8BB4E', label: INK },
    duplicate: { fill: '#B39AF5', label: INK },
    media: { fill: '#11917A', label: INK },
    other: { fill: '#4D535E', label: WHITE },
  },
  dark: {
    dev: { fill: '#3E63BC', label: WHITE },
    cache: { fill: '#8FD4D3', label: INK },
    leftover: { fill: '#B67C3A', label: INK },
    large: { fill: '#E6C073', label: INK },
    duplicate: { fill: '#AA92E8', label: INK },
    media: { fill: '#489C88', label: INK },
    other: { fill: '#535965', label: WHITE },
  },
} satisfies Record<string, Record<Category, { fill: string; label: string }>>;

const desktopType = {
  display: { fontSize: 44, lineHeight: 48, letterSpacing: -1.2 },
  figure: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 11, lineHeight: 14 },
};

export const TYPE = {
  desktop: desktopType,
  phone: {
    ...desktopType,
    heading: { fontSize: 17, lineHeight: 22 },
    body: { fontSize: 15, lineHeight: 20 },
    caption: { fontSize: 13, lineHeight: 18 },
  },
};

/** How far text may grow in a chart. A list has the same words at full size. */
export const FIXED_TEXT_GROWTH = 1.3;
/** The bars under a page follow the text size as far as WCAG asks, and leave the rest of the room to the page. */
export const BAR_TEXT_GROWTH = 2;

export const RADIUS = { tile: 4, badge: 6, button: 8, card: 12, sheet: 16, bottomSheet: 20 };

export const SIZE = { sidebar: 216, inspector: 288, header: 56, pointerTarget: 32, touchTarget: 44 };

/** Window widths from which the sidebar, and the docked inspector, are shown. */
export const BREAKPOINT = { sidebar: 800, inspector: 1100 };
/** Under this height, what stays in view would leave little room for what scrolls. */
export const LOW_WINDOW = 500;

export const SHADOW = {
  button: '0 1px 2px rgba(0, 0, 0, 0.06)',
  toast: '0 8px 24px rgba(0, 0, 0, 0.24)',
  sheet: '0 16px 48px rgba(0, 0, 0, 0.28)',
};
