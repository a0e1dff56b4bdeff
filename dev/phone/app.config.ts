import { expo } from '../../apps/phone/app.json';

/** With ids of its own, the dev build is installed beside the real app and shares no data with it. */
export default {
  ...expo,
  name: 'Cleaner Dev',
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
