/* eslint-disable @typescript-eslint/no-require-imports -- Imports would parse all ten catalogs before the first screen. */
import type { Messages } from '@lingui/core';
import type { Language } from '../../model/settings';

const CATALOGS: Record<Language, () => unknown> = {
  en: (): unknown => require('../locales/en.po'),
  de: (): unknown => require('../locales/de.po'),
  fr: (): unknown => require('../locales/fr.po'),
  es: (): unknown => require('../locales/es.po'),
  'pt-BR': (): unknown => require('../locales/pt-BR.po'),
  ru: (): unknown => require('../locales/ru.po'),
  ar: (): unknown => require('../locales/ar.po'),
  ja: (): unknown => require('../locales/ja.po'),
  ko: (): unknown => require('../locales/ko.po'),
  'zh-Hans': (): unknown => require('../locales/zh-Hans.po'),
};

export const messagesOf = (language: Language) => (CATALOGS[language]() as { messages: Messages }).messages;
