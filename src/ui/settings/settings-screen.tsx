import { PurchaseCard } from '../billing/purchase-card';
import { Screen } from '../design';
import { FoldersCard } from './folders-card';
import { PreferencesCard } from './preferences-card';
import { PrivacyCard } from './privacy-card';

export function SettingsScreen() {
  return (
    <Screen narrow>
      <PurchaseCard />
      <PreferencesCard />
      <PrivacyCard />
      <FoldersCard />
    </Screen>
  );
}
