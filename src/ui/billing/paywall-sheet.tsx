import { useLingui } from '@lingui/react/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { type PaidTier, type Tier, tierCovers } from '../../model/entitlement';
import { api, SHOWS_OWN_ERROR } from '../api/client';
import { Button, Column, Note, Row, Sheet, Text, useLayout, useOpenSheet } from '../design';
import { useArrowKeys } from '../design/use-arrow-keys';
import { TIER_NAMES } from '../words/tiers';
import { ConfirmSheet } from './confirm-sheet';
import { JoinSheet } from './join-sheet';
import { OfferCard } from './offer-card';
import { RequestFooter } from './request';
import { RestoreSheet } from './restore-sheet';
import { useOffers } from './use-offers';
import { useUnlock } from './use-unlock';

export interface Lock {
  tier: PaidTier;
  /** What the user was about to do. */
  locked?: 'plan' | 'compare' | 'export';
}

export function PaywallSheet({ tier: needed, locked, onClose }: Lock & { onClose: () => void }) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const openSheet = useOpenSheet();
  const offers = useOffers();
  const arrowKeys = useArrowKeys(Object.keys(offers).length);
  const [chosen, setChosen] = useState(needed);
  const onUnlocked = (tier: Tier) => tierCovers(tier, needed) && onClose();
  const alreadyPaid = useUnlock({ onClose }).onSuccess;
  const order = api.billing.order.useMutation(SHOWS_OWN_ERROR);
  const buy = () =>
    order.mutate(
      { tier: chosen },
      {
        onSuccess: (placed) =>
          placed ? openSheet(ConfirmSheet, { order: placed, tier: chosen, onUnlocked }) : alreadyPaid(chosen),
      },
    );

  const { tierName, price } = offers[chosen];
  const neededName = t(TIER_NAMES[needed]);
  const reason = {
    plan: t`Running this plan needs ${neededName}.`,
    compare: t`Comparing reports needs ${neededName}.`,
    export: t`Exporting a report needs ${neededName}.`,
  };
  return (
    <Sheet
      title={locked === 'compare' || locked === 'export' ? t`Unlock reports` : t`Unlock cleanup`}
      headline={t`Pay once. Keep it.`}
      width={680}
      onClose={onClose}
      footer={
        <RequestFooter request={order} label={t`Buy ${tierName} · ${price}`} onPress={buy}>
          <Button label={t`Restore purchase`} onPress={() => openSheet(RestoreSheet, { onUnlocked })} />
        </RequestFooter>
      }
    >
      <Column>
        {locked && <Text weight={500}>{reason[locked]}</Text>}
        <Text color="text2">{t`Scanning and inspecting stay free. There is no subscription.`}</Text>
      </Column>
      <Column role="radiogroup" aria-label={t`Tier`} gap={12} style={isWide && { flexDirection: 'row' }}>
        {Object.values(offers).map((offer, index) => (
          <OfferCard
            key={offer.tier}
            {...arrowKeys(index)}
            offer={offer}
            isChosen={offer.tier === chosen}
            isTooLow={!tierCovers(offer.tier, needed)}
            onPress={() => setChosen(offer.tier)}
          />
        ))}
      </Column>
      <Column gap={8}>
        {locked === 'plan' && (
          <Note icon={ListChecks}>{t`Your plan is kept. Nothing has been removed.`}</Note>
        )}
        <Note icon={Users}>{t`Share with family on up to 6 installs.`}</Note>
        <Row>
          <Button kind="link" label={t`Join a family`} onPress={() => openSheet(JoinSheet, { onUnlocked })} />
        </Row>
      </Column>
    </Sheet>
  );
}
