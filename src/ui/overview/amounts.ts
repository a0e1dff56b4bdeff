import { GB } from '../../model/basics';

/** The gigabytes that minus and plus step through. */
const ROUND_AMOUNTS = [
  0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 3, 5, 10, 15, 20, 30, 40, 50, 60, 80, 100, 150, 200, 300, 500, 1000,
];
const MOST_AT_FIRST = 40;

export const amountAbove = (amount: number) => ROUND_AMOUNTS.find((round) => round > amount);
export const amountBelow = (amount: number) => ROUND_AMOUNTS.filter((round) => round < amount).at(-1);

/** A round number of gigabytes that these bytes can cover, if they come to the smallest. */
export function firstAmount(bytes: number): number {
  const most = Math.min(bytes / GB, MOST_AT_FIRST);
  return ROUND_AMOUNTS.filter((round) => round <= most).at(-1) ?? ROUND_AMOUNTS[0];
}
