const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const GROUP_SEPARATORS = /[\s.,'’\u066C](?=\d{3}(\D|$))/g;

/** A number as people type it: with their keyboard's digits, any grouping, and a decimal point or comma. */
function typedNumber(text: string, form: RegExp): number {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  // Nobody groups after a leading zero, so 0,125 is a fraction.
  const ungrouped = /^[1-9]/.test(digits) ? digits.replace(GROUP_SEPARATORS, '') : digits;
  return Number(form.exec(ungrouped.replace(/[,\u066B]/, '.'))?.[1]);
}

/** `NaN` if the text is no whole number. */
export const typedWholeNumber = (text: string) => typedNumber(text, /^(\d+)$/);

/** Gigabytes, with or without the unit. Otherwise `NaN`. */
export const typedGigabytes = (text: string) => typedNumber(text, /^(\d+\.?\d*|\.\d+)\s*(g[bo]?|гб)?$/i);
