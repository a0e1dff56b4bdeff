import { formatter } from '@lingui/format-po';
import { readFileSync } from 'node:fs';

const escaped = (text) => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&');

/** Turns an English message into what a language shows for it: text, or a pattern if values go into it. */
export async function wordingOf(language) {
  const catalog = await formatter().parse(readFileSync(`src/ui/locales/${language}.po`, 'utf8'), {});
  const entries = Object.values(catalog).filter(({ context }) => !context);
  const translated = (english) => entries.find(({ message }) => message === english).translation;
  /** For a name that goes on after the message. */
  const start = (english) => new RegExp(`^\u200F?${escaped(translated(english)).replace(/\{\w+\}/g, '.*')}`);
  return { t: (english) => (english.includes('{') ? start(english) : translated(english)), start };
}
