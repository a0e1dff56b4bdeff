const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const GROUP_SEPARATORS = /[\s.,'’\u066C](?=\d{3}(\D|$))/g;

/** A number as people type it: with their keyboard's digits, any grouping, and a decimal point or comma. */
function typedNumber(text: string): number {
  const digits = text.trim().replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  // Nobody groups after a leading zero, so 0,125 is a fraction.
  const ungrouped = /^[1-9]/.test(digits) ? digits.replace(GROUP_SEPARATORS, '') : digits;
  const plain = ungrouped.replace(/[,\u066B]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** `NaN` if the text is no whole number. */
export function typedWholeNumber(text: string): number {
  const number = typedNumber(text.normalize('NFKC'));
  return Number.isInteger(number) ? number : NaN;
}

/** Gigabytes, with or without the unit. Otherwise `NaN`. */
export function typedGigabytes(text: string): number {
  return typedNumber(text.normalize('NFKC').replace(/(g[bo]?|гб)\s*$/i, ''));
}
