import { describe, expect, it } from 'vitest';
import { amountAbove, amountBelow, firstAmount } from '../../src/ui/overview/amounts';

describe('the amount that is needed', () => {
  it.each([
    [0, 0.01],
    [183e6, 0.1],
    [1e9, 1],
    [12.4e9, 10],
    [900e9, 40],
  ])('starts, with %d bytes to reclaim, at %d GB', (bytes, amount) => {
    expect(firstAmount(bytes)).toBe(amount);
  });

  it('steps from any typed number to the round ones beside it', () => {
    expect([amountBelow(7.5), amountAbove(7.5)]).toEqual([5, 10]);
    expect([amountBelow(40), amountAbove(40)]).toEqual([30, 50]);
  });
});
