import { useLingui } from '@lingui/react/macro';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useDevice } from '../api/use-device';
import { Button, Note, Sheet, useLayout } from '../design';
import { useGo } from '../navigation/use-go';
import { FullDiskAccess } from '../permissions/full-disk-access';
import { LocationList } from './location-list';
import { PathField, useTypedPath } from './path-field';
import { PhoneLimits } from './phone-limits';
import { SuggestedPlaces } from './suggested-places';

interface ScanSetupSheetProps {
  /** More to offer than the usual places. */
  suggestions?: ReactNode;
  onClose: () => void;
}

export function ScanSetupSheet({ suggestions, onClose }: ScanSetupSheetProps) {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const device = useDevice();
  const go = useGo();
  const typed = useTypedPath();
  const pick = api.locations.pick.useMutation();
  const start = api.scan.start.useMutation({
    onSuccess: () => {
      onClose();
      go('overview');
    },
  });

  return (
    <Sheet
      title={t`Scan Setup`}
      width={560}
      tall={!isWide && !device.isPhone}
      onClose={onClose}
      footer={
        <>
          {device.canPickFolder && (
            <Button
              icon={FolderPlus}
              label={t`Add location`}
              busy={pick.isPending}
              onPress={() => pick.mutate()}
              style={isWide && { marginEnd: 'auto' }}
            />
          )}
          <Button
            kind="primary"
            label={t`Start`}
            busy={start.isPending}
            // A path that was typed but not added yet is meant to be scanned too.
            onPress={() => typed.add(() => start.mutate())}
            style={{ minWidth: 88 }}
          />
        </>
      }
    >
      <FullDiskAccess />
      <LocationList />
      {suggestions}
      <SuggestedPlaces />
      {device.isPhone ? <PhoneLimits /> : <PathField typed={typed} />}
      <Note icon={Lock}>{t`The scan only reads. Your files are not changed.`}</Note>
    </Sheet>
  );
}
