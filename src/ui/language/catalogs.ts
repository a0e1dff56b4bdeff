import type { Messages } from '@lingui/core';
import type { Language } from '../../model/settings';
import { messages as ar } from '../locales/ar.po';
import { messages as de } from '../locales/de.po';
import { messages as en } from '../locales/en.po';
import { messages as es } from '../locales/es.po';
import { messages as fr } from '../locales/fr.po';
import { messages as ja } from '../locales/ja.po';
import { messages as ko } from '../locales/ko.po';
import { messages as ptBR } from '../locales/pt-BR.po';
import { messages as ru } from '../locales/ru.po';
import { messages as zhHans } from '../locales/zh-Hans.po';

export const CATALOGS: Record<Language, Messages> = {
  en,
  de,
  fr,
  es,
  'pt-BR': ptBR,
  ru,
  ar,
  ja,
  ko,
  'zh-Hans': zhHans,
};
