import { useLingui } from '@lingui/react/macro';
import Users from 'lucide-react-native/icons/users';
import { MAX_INSTALLS } from '../../model/family';
import { Button, EmptyState, ErrorState, ListCard, LoadingState, Note, Sheet, useOpenSheet } from '../design';
import { useFormat } from '../language/use-format';
import { InvitationCard } from './invitation-card';
import { JoinSheet } from './join-sheet';
import { Failure, RequestFooter } from './request';
import { SeatRow } from './seat-row';
import { useFamily } from './use-family';

export function FamilySheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const { family, load, invite, remove } = useFamily();
  const reload = () => load.mutate();

  if (!family) {
    return (
      <Sheet title={t`Family`} onClose={onClose}>
        {load.error ? (
          <ErrorState error={load.error} onRetry={reload} />
        ) : load.isSuccess ? (
          <EmptyState
            icon={Users}
            title={t`This install has no purchase`}
            message={t`A purchase can be shared on up to 6 installs. Buy a tier to invite others, or enter an invitation.`}
          >
            <Button
              kind="primary"
              label={t`Join a family`}
              onPress={() => openSheet(JoinSheet, { onUnlocked: reload })}
            />
          </EmptyState>
        ) : (
          <LoadingState />
        )}
      </Sheet>
    );
  }

  const isBuyer = family.role === 'buyer';
  const isFull = family.seats.length >= MAX_INSTALLS;
  const used = format.count(family.seats.length);
  const refresh = <Button label={t`Refresh`} busy={load.isPending} onPress={reload} />;
  return (
    <Sheet
      title={t`Family`}
      headline={t`${used} of 6 installs`}
      onClose={onClose}
      footer={
        isBuyer && !isFull ? (
          <RequestFooter request={invite} label={t`Invite`} onPress={() => invite.mutate()}>
            {refresh}
          </RequestFooter>
        ) : (
          refresh
        )
      }
    >
      <Failure error={load.error ?? remove.error} />
      {invite.data && !isFull && <InvitationCard invitation={invite.data} />}
      <ListCard>
        {family.seats.map((seat) => (
          <SeatRow
            key={seat.id}
            seat={seat}
            onRemove={isBuyer || seat.isThisInstall ? () => remove.mutate({ seatId: seat.id }) : undefined}
          />
        ))}
      </ListCard>
      {isBuyer && isFull && <Note>{t`Every place is taken. Remove an install to invite another.`}</Note>}
      {!isBuyer && <Note>{t`Only the buyer can change who shares this purchase.`}</Note>}
    </Sheet>
  );
}
