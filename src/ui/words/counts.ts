import { msg, plural } from '@lingui/core/macro';

export const itemsText = (count: number) => msg`${plural(count, { one: '# item', other: '# items' })}`;
export const filesText = (count: number) => msg`${plural(count, { one: '# file', other: '# files' })}`;

const ARABIC_DIGIT = /[\u0660-\u0669]/;

/** The Arabic zero is a dot too, so beside those digits a dot would make 17 read as 170. */
const dotBeside = (text: string) => (ARABIC_DIGIT.test(text) ? '–' : '·');

/** Sets facts side by side. Each is a phrase of its own, so no language's grammar runs across a dot. */
export function dotted(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(` ${dotBeside(facts.join())} `);
}

/** For a fact that follows another in a style of its own. */
export const afterDot = (fact: string) => `${dotBeside(fact)} ${fact}`;

export const plannedText = (count: number) => msg`${plural(count, { one: '# in plan', other: '# in plan' })}`;
