import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ComponentType } from 'react';
import { LeftoversScreen } from '../apps/leftovers-screen';
import { UninstallerScreen } from '../apps/uninstaller-screen';
import { CachesScreen, DevCleanupScreen } from '../clean/findings-screen';
import { DiskMapScreen } from '../disk-map/disk-map-screen';
import { DuplicatesScreen } from '../duplicates/duplicates-screen';
import { HistoryScreen } from '../history/history-screen';
import { LargeFilesScreen } from '../large-files/large-files-screen';
import { OverviewScreen } from '../overview/overview-screen';
import { PermissionsScreen } from '../permissions/permissions-screen';
import { CompareScreen } from '../reports/compare-screen';
import { ReportScreen } from '../reports/report-screen';
import { ReportsScreen } from '../reports/reports-screen';
import { AlwaysKeepScreen } from '../settings/always-keep-screen';
import { SettingsScreen } from '../settings/settings-screen';
import type { Section } from './sections';

/** A page that the sidebar, and a phone's switcher, offer. */
function listed(section: Section, path: string, title: MessageDescriptor, screen: ComponentType) {
  return { section, path, title, screen, isListed: true };
}

/** A page that opens on top of another, and has a way back. */
function detail(...page: Parameters<typeof listed>) {
  return { ...listed(...page), isListed: false };
}

/** Every page, in the order of the sidebar. A section opens on its first page. */
export const PAGES = {
  overview: listed('Overview', '', msg`Overview`, OverviewScreen),

  diskMap: listed('Explore', 'explore/map', msg`Disk Map`, DiskMapScreen),
  largeFiles: listed('Explore', 'explore/large-files', msg`Large Files`, LargeFilesScreen),
  duplicates: listed('Explore', 'explore/duplicates', msg`Duplicates`, DuplicatesScreen),

  devCleanup: listed('Clean', 'clean/dev', msg`Dev Cleanup`, DevCleanupScreen),
  leftovers: listed('Clean', 'clean/leftovers', msg`App Leftovers`, LeftoversScreen),
  uninstaller: listed('Clean', 'clean/uninstaller', msg`App Uninstaller`, UninstallerScreen),
  caches: listed('Clean', 'clean/caches', msg`Caches`, CachesScreen),

  reports: listed('Reports', 'reports', msg`Saved Reports`, ReportsScreen),
  report: detail('Reports', 'reports/report', msg`Report`, ReportScreen),
  compare: listed('Reports', 'reports/compare', msg`Compare`, CompareScreen),
  history: listed('Reports', 'reports/history', msg`History`, HistoryScreen),

  settings: listed('Settings', 'settings', msg`Settings`, SettingsScreen),
  permissions: detail('Settings', 'settings/permissions', msg`Permissions`, PermissionsScreen),
  alwaysKeep: detail('Settings', 'settings/always-keep', msg`Always keep`, AlwaysKeepScreen),
};

export type PageName = keyof typeof PAGES;
