import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scaleSize } from '../../src/ui/language/size-units';
import { typedGigabytes, typedWholeNumber } from '../../src/ui/language/typed-number';

const shown = (...size) => {
  const { amount, decimals, unit } = scaleSize(...size);
  return `${amount.toFixed(decimals)} ${unit}`;
};

describe('a size', () => {
  it.each([
    [0, '0 B'],
    [999, '999 B'],
    [4096, '4 KB'],
    [300_003_328, '300 MB'],
    [999_499_999, '999 MB'],
    [999_500_000, '1.0 GB'],
    [3_140_000_000, '3.1 GB'],
    [999_950_000_000, '1.0 TB'],
  ])('of %d bytes reads %s', (bytes, text) => {
    expect(shown(bytes)).toBe(text);
  });

  it('can keep to the unit of another', () => {
    expect(shown(400_000_000, 2_400_000_000)).toBe('0.4 GB');
  });

  it('is off by at most half its last digit, and never has four digits before the point', () => {
    const units = { B: 1, KB: 1e3, MB: 1e6, GB: 1e9, TB: 1e12 };
    const sizes = fc.tuple(fc.nat(999_999), fc.nat(8)).map(([digits, zeros]) => digits * 10 ** zeros);
    fc.assert(
      fc.property(sizes, (bytes) => {
        const { amount, decimals, unit } = scaleSize(bytes);
        expect(amount).toBeLessThan(1000);
        expect(Math.abs(Math.round(amount * units[unit]) - bytes)).toBeLessThanOrEqual(
          units[unit] / 10 ** decimals / 2,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('a typed whole number', () => {
  it.each([
    '47800',
    ' 47800 ',
    '47,800',
    '47.800',
    '47 800',
    '47\u202F800',
    '47’800',
    '４７８００',
    '٤٧٨٠٠',
    '۴۷۸۰۰',
  ])('is read from %j', (text) => expect(typedWholeNumber(text)).toBe(47800));

  it.each(['', 'port', '-80', '478.5', '4780,0', '1e4', '0x50'])('is not guessed from %j', (text) => {
    expect(typedWholeNumber(text)).toBeNaN();
  });
});

it('reads gigabytes as people type them', () => {
  const forms = {
    '40': 40,
    ' 40 GB ': 40,
    '40gb': 40,
    '1,5': 1.5,
    '1.5 Go': 1.5,
    '0,125': 0.125,
    ',5': 0.5,
    '1,000': 1000,
    '１２': 12,
    '١٫٥': 1.5,
  };
  for (const [text, amount] of Object.entries(forms)) expect(typedGigabytes(text), text).toBe(amount);
  for (const text of ['', 'lots', '-4', '1,2,3', '40 MB']) expect(typedGigabytes(text), text).toBeNaN();
});
