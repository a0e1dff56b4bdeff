import { bundleDevEntry } from '../../../dev/desktop/host-process';

export const BUNDLE = 'dist/acceptance';

export default function bundle() {
  return bundleDevEntry(BUNDLE);
}
