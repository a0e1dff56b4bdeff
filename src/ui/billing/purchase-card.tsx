import { useLingui } from '@lingui/react/macro';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Users from 'lucide-react-native/icons/users';
import { ListCard, ListRow, useOpenSheet } from '../design';
import { FamilySheet } from './family-sheet';
import { RestoreSheet } from './restore-sheet';
import { usePaywall } from './use-paywall';
import { useTier } from './use-tier';

export function PurchaseCard() {
  const { t } = useLingui();
  const { tier, familyShared } = useTier();
  const openSheet = useOpenSheet();
  const openPaywall = usePaywall();
  const title = { free: t`Free tier`, core: t`Core tier`, developer: t`Developer tier` }[tier];
  return (
    <ListCard>
      {tier === 'developer' ? (
        <ListRow icon={BadgeCheck} title={title} value={t`Everything is unlocked`} />
      ) : (
        <ListRow
          icon={BadgeCheck}
          title={title}
          action={t`Upgrade`}
          onPress={() => openPaywall({ tier: tier === 'free' ? 'core' : 'developer' })}
        />
      )}
      <ListRow icon={RotateCcw} title={t`Restore purchase`} onPress={() => openSheet(RestoreSheet, {})} />
      <ListRow
        icon={Users}
        title={t`Family`}
        value={familyShared ? t`Shared with you` : t`Up to 6 installs`}
        onPress={() => openSheet(FamilySheet, {})}
      />
    </ListCard>
  );
}
