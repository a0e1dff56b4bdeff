import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DEFAULT_SETTINGS } from '../model/settings';
import { ApiProvider } from './api/api-provider';
import { api } from './api/client';
import { Connection } from './api/connection';
import { CrashBoundary } from './crash-boundary';
import { Directed, Pending, useTheme } from './design';
import { LookProvider } from './design/look-provider';
import { UncoveredNotices } from './design/overlay';
import { HomeContext } from './design/path-text';
import { LanguageProvider } from './language/language-provider';
import { chooseLanguage } from './language/languages';
import { Navigation } from './navigation/navigation';
import { PlanAnnouncer } from './plan/plan-announcer';
import { type Platform, PlatformContext, usePlatform } from './platform';
import { ScanAnnouncer } from './scan/scan-announcer';

export function App({ platform }: { platform: Platform }) {
  return (
    <PlatformContext value={platform}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ApiProvider>
          <WithSettings />
        </ApiProvider>
      </SafeAreaProvider>
    </PlatformContext>
  );
}

function WithSettings() {
  const platform = usePlatform();
  const settings = api.settings.get.useQuery().data ?? DEFAULT_SETTINGS;
  const home = api.device.info.useQuery().data?.home;
  const { language, locale, direction } = chooseLanguage(settings.language, platform.languages());
  useEffect(() => void platform.applyLanguage?.(language, direction), [platform, language, direction]);
  return (
    <LanguageProvider language={language} locale={locale}>
      <LookProvider theme={settings.theme} direction={direction} platform={platform}>
        <HomeContext value={home}>
          <Window />
        </HomeContext>
      </LookProvider>
    </LanguageProvider>
  );
}

function Window() {
  const { page } = useTheme();
  const { holdsEngine } = usePlatform();
  const settings = api.settings.get.useQuery();

  return (
    <Directed style={{ flex: 1, backgroundColor: page }}>
      <CrashBoundary>{settings.data ? <Navigation /> : <Pending query={settings} />}</CrashBoundary>
      <UncoveredNotices />
      <ScanAnnouncer />
      <PlanAnnouncer />
      {(settings.data || !holdsEngine) && <Connection />}
    </Directed>
  );
}
