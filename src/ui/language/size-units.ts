import { sum } from '../../model/basics';

const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'] as const;
const FIRST_WITH_DECIMAL = UNITS.indexOf('GB');

export type SizeUnit = (typeof UNITS)[number];

function inPower(bytes: number, power: number) {
  const decimals = power >= FIRST_WITH_DECIMAL ? 1 : 0;
  const stepBytes = 10 ** (3 * power - decimals);
  const steps = Math.round(Math.abs(bytes) / stepBytes);
  return { amount: steps / 10 ** decimals, decimals, unit: UNITS[power], stepBytes };
}

/** A size without its sign, in decimal units, rounded as it is shown. It takes the unit that suits `like`. */
export function scaleSize(bytes: number, like = bytes) {
  let power = 0;
  while (power < UNITS.length - 1 && inPower(like, power).amount >= 1000) power++;
  return inPower(bytes, power);
}

/** Rounds sizes so that, shown in the unit of their total, they add up to the total as it is shown. */
export function roundedParts(parts: readonly number[]): number[] {
  const total = sum(parts, (bytes) => bytes);
  const { stepBytes } = scaleSize(total);
  const steps = parts.map((bytes) => Math.floor(bytes / stepBytes));
  const missing = Math.round(total / stepBytes) - sum(steps, (count) => count);
  const nearestFirst = [...parts.keys()].sort((a, b) => (parts[b] % stepBytes) - (parts[a] % stepBytes));
  for (const index of nearestFirst.slice(0, missing)) steps[index]++;
  return steps.map((count) => count * stepBytes);
}
