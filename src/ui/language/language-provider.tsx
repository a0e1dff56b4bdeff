import { compileMessage } from '@lingui/message-utils/compileMessage';
import { I18nProvider } from '@lingui/react';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import type { Language } from '../../model/settings';
import { CATALOGS } from './catalogs';
import { Translator } from './translator';

interface LanguageProviderProps {
  language: Language;
  /** For numbers and dates. */
  locale: string;
  children: ReactNode;
}

export function LanguageProvider({ language, locale, children }: LanguageProviderProps) {
  const [i18n] = useState(() =>
    // The compiler is for English sentences that are newer than the catalogs.
    new Translator({ locale: language, locales: [locale], messages: CATALOGS }).setMessagesCompiler(
      compileMessage,
    ),
  );
  useLayoutEffect(() => i18n.activate(language, [locale]), [i18n, language, locale]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
