import { describe, expect, it } from 'vitest';
import { CATEGORY_COLORS, COLORS } from '../../src/ui/design/tokens';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const PAGE_GROUNDS = ['bg', 'sidebar', 'surface', 'subtle', 'fill', 'selected', 'button'];

const GROUNDS = {
  text: [...PAGE_GROUNDS, 'raised'],
  text2: PAGE_GROUNDS,
  text3: PAGE_GROUNDS,
  link: PAGE_GROUNDS,
  low: [...PAGE_GROUNDS, 'lowBg'],
  medium: [...PAGE_GROUNDS, 'mediumBg'],
  high: [...PAGE_GROUNDS, 'highBg'],
  onAccent: ['accent', 'run', 'toast'],
  toastLink: ['toast'],
};

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  it.each(Object.entries(GROUNDS))('%s text can be read on each of its grounds', (text, grounds) => {
    const colors = COLORS[scheme];
    expect(grounds.filter((ground) => contrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
  });

  it.each(Object.entries(CATEGORY_COLORS[scheme]))(
    'a label can be read on a %s tile',
    (_, { fill, label }) => {
      expect(contrast(fill, label)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
