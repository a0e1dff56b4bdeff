import { compileMessage } from '@lingui/message-utils/compileMessage';
import { I18nProvider } from '@lingui/react';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import type { Language } from '../../model/settings';
import { messagesOf } from './catalogs';
import { Translator } from './translator';

interface LanguageProviderProps {
  language: Language;
  /** For numbers and dates. */
  locale: string;
  children: ReactNode;
}

function speak(i18n: Translator, language: Language, locale: string) {
  i18n.loadAndActivate({ locale: language, locales: [locale], messages: messagesOf(language) });
  return i18n;
}

export function LanguageProvider({ language, locale, children }: LanguageProviderProps) {
  // The compiler is for English sentences that are newer than the catalogs.
  const [i18n] = useState(() =>
    speak(new Translator({}).setMessagesCompiler(compileMessage), language, locale),
  );
  useLayoutEffect(() => void speak(i18n, language, locale), [i18n, language, locale]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
