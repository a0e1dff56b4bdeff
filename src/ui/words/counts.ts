import { msg, plural } from '@lingui/core/macro';

export const itemsText = (count: number) => msg`${plural(count, { one: '# item', other: '# items' })}`;
export const filesText = (count: number) => msg`${plural(count, { one: '# file', other: '# files' })}`;

/** Sets facts side by side. Each is a phrase of its own, so no language's grammar runs across a dot. */
export function dotted(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export const plannedText = (count: number) => msg`${plural(count, { one: '# in plan', other: '# in plan' })}`;
