import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { Seat } from '../../model/family';
import { Button, ListRow, Sheet, Text, useOpenSheet } from '../design';
import { useFormat } from '../language/use-format';
import { displayName } from '../words/names';

const DEVICES = {
  macos: { icon: Laptop, name: msg`Mac` },
  linux: { icon: Laptop, name: msg`Linux computer` },
  ios: { icon: Smartphone, name: msg`iPhone or iPad` },
  android: { icon: Smartphone, name: msg`Android device` },
  unknown: { icon: Laptop, name: msg`Unnamed device` },
};

export function SeatRow({ seat, onRemove }: { seat: Seat; onRemove?: () => void }) {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const date = useFormat().dateTime(seat.joinedAt);
  const device = DEVICES[seat.platform ?? 'unknown'];
  const name = seat.isThisInstall ? t`This device` : displayName(seat.name ?? t(device.name));
  return (
    <ListRow
      icon={device.icon}
      title={name}
      detail={seat.role === 'buyer' ? t`Buyer · ${date}` : t`Invited · ${date}`}
    >
      {onRemove && (
        <Button
          kind="link"
          label={t({ message: 'Remove', context: 'from the family' })}
          spokenLabel={t({ message: `Remove ${name}`, context: 'from the family' })}
          style={{ marginEnd: 0 }}
          onPress={() => openSheet(RemoveSeatSheet, { name, onRemove })}
        />
      )}
    </ListRow>
  );
}

function RemoveSeatSheet({
  name,
  onRemove,
  onClose,
}: {
  name: string;
  onRemove: () => void;
  onClose: () => void;
}) {
  const { t } = useLingui();
  function remove() {
    onRemove();
    onClose();
  }
  return (
    <Sheet
      title={t`Remove from the family?`}
      headline={name}
      width={440}
      onClose={onClose}
      footer={
        <>
          <Button label={t`Cancel`} onPress={onClose} />
          <Button kind="primary" label={t`Remove install`} onPress={remove} />
        </>
      }
    >
      <Text color="text2">
        {t`It loses this purchase, and needs a new invitation or a restore code to get it back. No file is touched.`}
      </Text>
    </Sheet>
  );
}
