import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect } from 'react';
import { Directed, EmptyState, useTheme } from './design';
import { LookProvider } from './design/look-provider';
import { LanguageProvider } from './language/language-provider';
import { chooseLanguage } from './language/languages';
import type { Platform } from './platform';

/** All that a visitor to the desktop host sees who does not have its link. */
export function NoAccess({ platform }: { platform: Omit<Platform, 'link'> }) {
  const { language, locale, direction } = chooseLanguage('system', platform.languages());
  useEffect(() => void platform.applyLanguage?.(language, direction), [platform, language, direction]);
  return (
    <LanguageProvider language={language} locale={locale}>
      <LookProvider theme="system" direction={direction} platform={platform}>
        <WhereTheLinkIs />
      </LookProvider>
    </LanguageProvider>
  );
}

function WhereTheLinkIs() {
  const { t } = useLingui();
  return (
    <Directed role="main" style={{ flex: 1, backgroundColor: useTheme().page }}>
      <EmptyState
        icon={KeyRound}
        title={t`Open Mac Storage Cleaner with its link`}
        message={t`The link is in the terminal where you started the app, and it is new at each launch. If you cannot find it, start the app again.`}
      />
    </Directed>
  );
}
