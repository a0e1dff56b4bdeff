const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'] as const;
const FIRST_WITH_DECIMAL = UNITS.indexOf('GB');

export type SizeUnit = (typeof UNITS)[number];

function inPower(bytes: number, power: number) {
  const decimals = power >= FIRST_WITH_DECIMAL ? 1 : 0;
  const steps = Math.round(Math.abs(bytes) / 10 ** (3 * power - decimals));
  return { amount: steps / 10 ** decimals, decimals, unit: UNITS[power] };
}

/** A size without its sign, in decimal units, rounded as it is shown. It takes the unit that suits `like`. */
export function scaleSize(bytes: number, like = bytes) {
  let power = 0;
  while (power < UNITS.length - 1 && inPower(like, power).amount >= 1000) power++;
  return inPower(bytes, power);
}
