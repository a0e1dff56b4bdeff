const [STAR, ANY, DIGIT] = Array.from('*?#', (sign) => sign.charCodeAt(0));
const [ZERO, NINE, UPPER_A, UPPER_Z] = Array.from('09AZ', (sign) => sign.charCodeAt(0));
const TO_LOWER = 32;

export const WILDCARD = /[*?#]/;

/** `a{b,c{d,e}}` gives `ab`, `acd` and `ace`. */
export function expand(pattern: string): string[] {
  const open = pattern.indexOf('{');
  if (open < 0) return [pattern];
  const choices = [];
  let from = open + 1;
  for (let at = from, depth = 1; depth > 0 && at < pattern.length; at++) {
    if (pattern[at] === '{') depth++;
    if (pattern[at] === '}') depth--;
    if (depth > 1 || (depth === 1 && pattern[at] !== ',')) continue;
    choices.push(pattern.slice(from, at));
    from = at + 1;
  }
  return choices.flatMap((choice) => expand(pattern.slice(0, open) + choice + pattern.slice(from)));
}

/** Tests the name that lies in `bytes` from `start` to `end`. To ignore case, `glob` must be in lower case. */
export function matchesGlob(
  glob: string,
  ignoresCase: boolean,
  bytes: Uint8Array,
  start: number,
  end: number,
): boolean {
  // From the end, since most globs are a star and an extension.
  let sign = glob.length - 1;
  let star = 0;
  let starReach = 0;
  for (let at = end - 1; at >= start;) {
    const wanted = sign < 0 ? -1 : glob.charCodeAt(sign);
    const isUpper = bytes[at] >= UPPER_A && bytes[at] <= UPPER_Z;
    const byte = ignoresCase && isUpper ? bytes[at] + TO_LOWER : bytes[at];
    if (wanted === STAR) {
      if (sign === 0) return true;
      star = sign--;
      starReach = at;
    } else if (wanted === DIGIT ? byte >= ZERO && byte <= NINE : wanted === byte || wanted === ANY) {
      sign--;
      at--;
    } else if (star > 0) {
      sign = star - 1;
      at = --starReach;
    } else return false;
  }
  while (sign >= 0 && glob.charCodeAt(sign) === STAR) sign--;
  return sign < 0;
}
