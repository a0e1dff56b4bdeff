import * as v from 'valibot';
import { Id } from './basics';
import { PaidTier } from './entitlement';
import { Risk, type RiskReason } from './risk';

export const DEV_ECOSYSTEMS = ['xcode', 'docker', 'npm', 'gradle', 'cocoapods', 'pip', 'other'] as const;

/** The headings of Dev Cleanup and then of Caches, in the order shown. */
export const ECOSYSTEMS = [
  ...DEV_ECOSYSTEMS,
  'browsers',
  'apps',
  'system',
  'logs',
  'installers',
  'backups',
  'trash',
  'personal',
  'looks_like_cache',
] as const;

export const Ecosystem = v.picklist(ECOSYSTEMS);
export type Ecosystem = v.InferOutput<typeof Ecosystem>;

/** What a profile's items are. With the tool's name it makes the profile's title. */
export const ProfileKind = v.picklist([
  'derived_data',
  'cache',
  'package_cache',
  'build_cache',
  'project_outputs',
  'build_folders',
  'downloads',
  'logs',
  'index',
  'versions',
  'environments',
  'device_support',
  'archives',
  'simulators',
  'virtual_devices',
  'snapshots',
  'images',
  'disks',
  'containers',
  'container_images',
  'shared_layers',
  'volumes',
  'runtimes',
  'browsers',
  'headers',
  'plugins',
  'models',
  'datasets',
  'workspace_state',
  'old_version_data',
  'crash_reports',
  'backups',
  'chat_media',
  'tagged_caches',
  'app_caches',
  'other_caches',
  'app_updates',
  'app_logs',
  'app_crash_reports',
  'shaders',
  'device_backups',
  'device_firmware',
  'old_apps',
  'attachments',
  'installers',
  'partial_downloads',
  'thumbnails',
  'trash',
  'temporary_files',
  'recovered_files',
  'computer_litter',
  'ad_caches',
  'screenshots',
  'cache_folders',
]);
export type ProfileKind = v.InferOutput<typeof ProfileKind>;

/** What removing an item costs, and the reason for its risk that follows from that. */
export const CONSEQUENCE_REASONS = {
  slower_build: 'rebuildable',
  packages_download: 'rebuildable',
  downloads_again: 'rebuildable',
  made_again: 'rebuildable',
  indexed_again: 'rebuildable',
  slower_start: 'rebuildable',
  installed_unaffected: 'rebuildable',
  projects_fetch: 'rebuildable',
  project_rebuilds: 'rebuildable',
  logs_gone: 'rebuildable',
  pages_reload: 'rebuildable',
  apps_refill: 'rebuildable',
  probably_refilled: 'rebuildable',
  previews_made_again: 'rebuildable',
  download_restarts: 'rebuildable',
  nothing_needs_it: 'rebuildable',
  view_settings_lost: 'rebuildable',
  large_download: 'costly',
  long_rebuild: 'costly',
  linked_projects_break: 'costly',
  version_gone: 'costly',
  environment_gone: 'costly',
  tests_need_browser: 'costly',
  symbols_need_device: 'costly',
  devices_made_again: 'costly',
  devices_need_image: 'costly',
  games_stutter: 'costly',
  installer_gone: 'costly',
  tool_cleans: 'costly',
  go_with_images: 'costly',
  offline_media_lost: 'costly',
  may_hold_releases: 'costly',
  tagged_as_cache: 'looks_like_cache',
  unknown_cache: 'looks_like_cache',
  may_be_withdrawn: 'irreplaceable',
  own_items_lost: 'irreplaceable',
  archives_lost: 'irreplaceable',
  reports_lost: 'irreplaceable',
  device_data_lost: 'irreplaceable',
  holds_user_data: 'irreplaceable',
  local_history_lost: 'irreplaceable',
  workspace_state_lost: 'irreplaceable',
  backup_lost: 'irreplaceable',
  edits_lost: 'irreplaceable',
  gone_for_good: 'irreplaceable',
  may_be_lost_photos: 'irreplaceable',
  personal_files: 'irreplaceable',
  container_files_lost: 'irreplaceable',
  volume_data_lost: 'user_data',
} as const satisfies Record<string, RiskReason>;

export type Consequence = keyof typeof CONSEQUENCE_REASONS;
export const Consequence = v.picklist(Object.keys(CONSEQUENCE_REASONS) as Consequence[]);

export const CleanupProfile = v.object({
  id: Id,
  ecosystem: Ecosystem,
  /** The tool's own name, which is never translated. It is empty where no one tool is meant. */
  name: v.string(),
  kind: ProfileKind,
  pathPatterns: v.array(v.string()),
  risk: Risk,
  consequence: Consequence,
  requiredTier: PaidTier,
});
export type CleanupProfile = v.InferOutput<typeof CleanupProfile>;
