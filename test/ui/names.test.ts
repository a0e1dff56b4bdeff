import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { displayName, displayPath } from '../../src/ui/words/names';

describe('a name on screen', () => {
  it.each([
    ['invoice\u202Efdp.exe', 'invoice‹U+202E›fdp.exe'],
    ['two\nlines\t', 'two␊lines␉'],
    ['node\u200B_modules', 'node‹U+200B›_modules'],
    ['Cach\u200Des', 'Cach‹U+200D›es'],
    ['tag\u{E0041}', 'tag‹U+E0041›'],
  ])('shows what has no shape in %j', (name, shown) => {
    expect(displayName(name)).toBe(shown);
  });

  it.each(['café (1).jpg', '写真', 'صور', 'نامه\u200Cها', '👩\u200D💻 work'])(
    'leaves %s as it is',
    (name) => {
      expect(displayName(name)).toBe(name);
    },
  );

  it('never holds a character that breaks the line or turns the text round', () => {
    const unit = fc.constantFrom(...'a/ص\n\r\x1b\x7f\x85\u061C\u200E\u200F\u2028\u202A\u202E\u2066\u2069');
    fc.assert(
      fc.property(fc.string({ unit }), (name) => !/[\p{Cc}\p{Zl}\p{Bidi_Control}]/u.test(displayName(name))),
      { seed: 1 },
    );
  });
});

describe('a path on screen', () => {
  it('writes the home folder as ~', () => {
    expect(displayPath('/Users/al/Library', '/Users/al')).toBe('~/Library');
  });

  it('spells out the home folder itself', () => {
    expect(displayPath('/Users/al', '/Users/al')).toBe('/Users/al');
  });

  it('does not take a neighbour with a longer name for the home', () => {
    expect(displayPath('/Users/alma/Library', '/Users/al')).toBe('/Users/alma/Library');
  });

  it('stays whole when the home is the root, or there is none', () => {
    expect(displayPath('/usr/lib', '/')).toBe('/usr/lib');
    expect(displayPath('/usr/lib', undefined)).toBe('/usr/lib');
  });

  it('keeps two right-to-left folders in their order', () => {
    expect(displayPath('/صور/رحلة', undefined)).toBe('\u200E/صور\u200E/رحلة');
  });
});
