import { I18n, type MessageDescriptor, type MessageOptions } from '@lingui/core';
import { directionOf } from './languages';

type Values = Record<string, unknown>;

const RIGHT_TO_LEFT_MARK = '\u200F';
const isolated = (text: string) => `\u2068${text}\u2069`;

/** Lingui decodes escapes in the finished sentence, so a file named `a\x2db` would read as `a-b`. */
const verbatim = (text: string) => text.replaceAll('\\', '\\x5c');

/** Keeps a number at the start of a right-to-left phrase from joining a Latin name that stands before it. */
export function anchored(phrase: string, language: string): string {
  return directionOf(language) === 'rtl' ? RIGHT_TO_LEFT_MARK + phrase : phrase;
}

/** Lingui, where what is put into a sentence stays as it is, and in one piece in either direction. */
export class Translator extends I18n {
  override _(message: MessageDescriptor | string, givenValues?: Values, options?: MessageOptions): string {
    const { id, values = givenValues, ...source } = typeof message === 'string' ? { id: message } : message;
    if (!values) return super._(id, undefined, { ...options, ...source });

    const isRightToLeft = directionOf(this.locale) === 'rtl';
    const inserts = Object.entries(values).map(([name, value]): [string, unknown] => [
      name,
      typeof value === 'string' ? verbatim(isRightToLeft ? isolated(value) : value) : value,
    ]);
    return anchored(super._(id, Object.fromEntries(inserts), { ...options, ...source }), this.locale);
  }
}
