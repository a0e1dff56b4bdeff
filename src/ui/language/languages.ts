import { type Language, LANGUAGES, type Settings } from '../../model/settings';

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
  ar: 'العربية',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};

const baseOf = (tag: string) => tag.split(/[-_]/)[0].toLowerCase();

/**
 * The language to show, and the locale for numbers and dates. That is the system's own where it has the same
 * language, so that English in Britain keeps its 24-hour clock.
 */
export function chooseLanguage(setting: Settings['language'], systemTags: readonly string[]) {
  const spoken = systemTags.flatMap((tag) => LANGUAGES.filter((ours) => baseOf(ours) === baseOf(tag)));
  const language = setting === 'system' ? (spoken.at(0) ?? 'en') : setting;
  const region = systemTags
    .find((tag) => baseOf(tag) === baseOf(language))
    ?.match(/[-_]([A-Z]{2}|\d{3})\b/)?.[1];
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  const locale = region && language !== 'zh-Hans' ? `${baseOf(language)}-${region}` : language;
  return { language, locale, direction } as const;
}
