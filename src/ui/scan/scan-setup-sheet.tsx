import { useLingui } from '@lingui/react/macro';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';
import { api, SHOWS_OWN_ERROR } from '../api/client';
import { useDevice } from '../api/use-device';
import { Failure } from '../billing/request';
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
  const utils = api.useUtils();
  const start = api.scan.start.useMutation({
    ...SHOWS_OWN_ERROR,
    onSuccess: async () => {
      // Overview would otherwise say for a moment that nothing has been scanned.
      await utils.scan.progress.invalidate();
      onClose();
      go('overview');
    },
  });
  const { reset: forgetFailure } = start;
  const locations = api.locations.list.useQuery().data;
  useEffect(forgetFailure, [forgetFailure, locations, typed.text]);

  return (
    <Sheet
      title={t`Scan Setup`}
      width={560}
      tall={!isWide && !device.isPhone}
      onClose={onClose}
      footer={
        <>
          <Failure error={start.error} />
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
