import { bundleScreens } from '../../../apps/desktop/bundle';
import { bundleDevHost } from '../../../dev/desktop/host-process';

export const BUNDLE = 'dist/acceptance';

export default async function bundle() {
  await Promise.all([bundleDevHost(BUNDLE), process.env.KEEP_SCREENS || bundleScreens(BUNDLE)]);
}
