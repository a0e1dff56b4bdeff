import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sum } from '../../src/model/basics';
import { roundedParts, scaleSize } from '../../src/ui/language/size-units';

it('balances a receipt in the figures that are shown, each within one step of the truth', () => {
  const bytes = fc.oneof(fc.constant(0), fc.nat(5e6), fc.nat(2e9));
  fc.assert(
    fc.property(fc.array(bytes, { maxLength: 4 }), (parts) => {
      const total = sum(parts, Number);
      const rounded = roundedParts(parts);
      expect(sum(rounded, (part) => scaleSize(part, total).amount)).toBeCloseTo(scaleSize(total).amount, 6);
      parts.forEach((part, at) =>
        expect(Math.abs(part - rounded[at])).toBeLessThan(scaleSize(total).stepBytes),
      );
    }),
    { seed: 1, numRuns: 500, examples: [[[1_400_000, 1_400_000, 1_400_000]]] },
  );
});
