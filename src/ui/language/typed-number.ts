const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const GROUP_SEPARATORS = /[\s.,'’\u066C](?=\d{3}(\D|$))/g;

/** A whole number as people type it, with their keyboard's digits and any grouping. Otherwise `NaN`. */
export function typedWholeNumber(text: string): number {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(GROUP_SEPARATORS, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
