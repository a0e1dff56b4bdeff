import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Ecosystem } from '../../model/cleanup-profile';

export const ECOSYSTEM_NAMES: Record<Ecosystem, MessageDescriptor> = {
  xcode: msg`Xcode`,
  docker: msg`Docker`,
  npm: msg`npm, yarn, pnpm`,
  gradle: msg`Gradle`,
  cocoapods: msg`CocoaPods`,
  pip: msg`pip`,
  other: msg`Other`,
  browsers: msg`Browsers`,
  apps: msg`Apps`,
  system: msg`System`,
  logs: msg`Logs`,
  installers: msg`Installers and updates`,
  backups: msg`Backups`,
  trash: msg`Trash`,
  personal: msg`Personal files`,
  looks_like_cache: msg`Looks like a cache`,
};
