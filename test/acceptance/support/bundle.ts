import { bundleHost } from '../../../apps/desktop/bundle-host';
import { bundleDevEntry } from '../../../dev/desktop/host-process';

export const BUNDLE = 'dist/acceptance';
export const STAGED_BUNDLE = `${BUNDLE}/staged`;

export default async function bundle() {
  await bundleDevEntry(BUNDLE);
  await bundleHost('test/acceptance/support/staged-host.ts', STAGED_BUNDLE);
}
