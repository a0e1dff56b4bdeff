import { isWithin } from '../../model/path';

const UNSEEN = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}\u034F\u115F\u1160\u3164\uFFA0]/gu;
const JOINERS = '\u200C\u200D';
const CONTROL_PICTURES = 0x2400;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Shows the characters that have no shape or that reorder text, so that no name can pass for another. */
export function displayName(name: string): string {
  return name.replace(UNSEEN, (character, at: number) => {
    // Emoji and scripts such as Persian are spelled with joiners. Latin, Greek and Cyrillic are not.
    if (JOINERS.includes(character) && name.charCodeAt(at - 1) >= 0x600 && name.charCodeAt(at + 1) >= 0x600) {
      return character;
    }
    const code = character.codePointAt(0) ?? 0;
    if (code < 0x20) return String.fromCharCode(CONTROL_PICTURES + code);
    return `‹U+${code.toString(16).toUpperCase().padStart(4, '0')}›`;
  });
}

/** Writes the home folder as `~`, except where that would be all. */
export function displayPath(path: string, home: string | undefined): string {
  const isAtHome = home !== undefined && home !== '/' && path !== home && isWithin(path, home);
  const shown = displayName(isAtHome ? `~${path.slice(home.length)}` : path);
  // Two Arabic or Hebrew names would otherwise change places around their slash.
  return RIGHT_TO_LEFT.test(shown) ? shown.replaceAll('/', `${LEFT_TO_RIGHT_MARK}/`) : shown;
}
