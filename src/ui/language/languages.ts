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

export const directionOf = (language: string) => (language === 'ar' ? 'rtl' : 'ltr');

/** The language to show, and the locale for numbers and dates. */
export function chooseLanguage(setting: Settings['language'], systemTags: readonly string[]) {
  const spoken = systemTags.flatMap((tag) => LANGUAGES.filter((ours) => baseOf(ours) === baseOf(tag)));
  const language = setting === 'system' ? (spoken.at(0) ?? 'en') : setting;
  const systemTag = systemTags.find((tag) => baseOf(tag) === baseOf(language));
  return { language, locale: localeOf(language, systemTag), direction: directionOf(language) } as const;
}

/** Keeps the system's region and choice of digits, so that English in Britain has its 24-hour clock. */
function localeOf(language: Language, systemTag = ''): string {
  // Taiwan and Hong Kong would bring traditional characters into the dates.
  if (language === 'zh-Hans') return language;
  const region = /[-_]([A-Z]{2}|\d{3})\b/.exec(systemTag)?.[1];
  const digits = /-nu-[a-z]{3,8}\b/.exec(systemTag)?.[0];
  return (region ? `${baseOf(language)}-${region}` : language) + (digits ? `-u${digits}` : '');
}
