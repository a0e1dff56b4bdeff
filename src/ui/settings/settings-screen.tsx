import { Screen } from '../design';
import { FoldersCard } from './folders-card';
import { PreferencesCard } from './preferences-card';
import { PrivacyCard } from './privacy-card';

export function SettingsScreen() {
  return (
    <Screen narrow>
      <PreferencesCard />
      <PrivacyCard />
      <FoldersCard />
    </Screen>
  );
}
