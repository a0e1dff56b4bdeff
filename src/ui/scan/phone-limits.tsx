import { useLingui } from '@lingui/react/macro';
import { useDevice } from '../api/use-device';
import { Note } from '../design';

/** What a phone's system hides from every app, and what to do about it instead. */
export function PhoneLimits() {
  const { t } = useLingui();
  const { platform, isPhone } = useDevice();
  if (!isPhone) return null;
  return (
    <Note>
      {platform === 'ios'
        ? t`iOS hides your photo library and other apps’ private data from every app. Choose folders that the Files app keeps on this device or on a drive; cloud folders can only be looked at. Use Settings › General › Storage for the rest.`
        : t`Android lets no app open the whole storage, the Download folder itself or other apps’ data. Choose folders inside them where you can, and clear an app’s cache in Settings › Apps.`}
    </Note>
  );
}
