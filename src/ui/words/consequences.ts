import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Consequence } from '../../model/cleanup-profile';
import type { About } from '../../model/finding';

const SENTENCES: Record<Consequence, (tool: string) => MessageDescriptor> = {
  slower_build: () => msg`Next build will be slower; no source is lost.`,
  packages_download: (tool) => msg`${tool} downloads packages again when it needs them.`,
  downloads_again: (tool) => msg`${tool} downloads these again when it needs them.`,
  made_again: (tool) => msg`${tool} makes these again when it needs them.`,
  indexed_again: (tool) => msg`${tool} builds its index again, and is slower until then.`,
  slower_start: (tool) => msg`${tool} starts more slowly once; your data and sign-in stay.`,
  installed_unaffected: (tool) => msg`What ${tool} has installed keeps working.`,
  projects_fetch: (tool) => msg`Projects need ${tool} to fetch their dependencies again before they build.`,
  project_rebuilds: () => msg`Each project has to install or build again; no source is lost.`,
  logs_gone: () => msg`Old logs are gone; nothing stops working.`,
  pages_reload: () => msg`Pages load more slowly once; passwords, history and tabs stay.`,
  apps_refill: () => msg`Apps fill their caches again as you use them.`,
  probably_refilled: () =>
    msg`These lie among caches, but this app does not know them. Look inside, and choose them yourself.`,
  previews_made_again: () => msg`Previews are made again as you browse; your pictures stay.`,
  download_restarts: () => msg`If one is still wanted, its download starts over.`,
  nothing_needs_it: () => msg`Apps left these behind and no longer use them.`,
  view_settings_lost: () => msg`Folder view settings and tags from a computer are lost; your files stay.`,
  large_download: (tool) => msg`${tool} needs a large download to get these back.`,
  long_rebuild: (tool) => msg`${tool} has to compile all of this again, which can take hours.`,
  linked_projects_break: (tool) =>
    msg`Projects and commands that run from here stop working until ${tool} installs them again.`,
  version_gone: (tool) =>
    msg`That ${tool} version goes, with all that was installed into it. Projects that use it stop working.`,
  environment_gone: () => msg`Its project stops working until the environment is made again.`,
  tests_need_browser: (tool) => msg`Tests fail until you have ${tool} install its browsers again.`,
  symbols_need_device: () => msg`They come back only when you connect a device with that system version.`,
  devices_made_again: (tool) =>
    msg`${tool} makes these simulators again. Less space may come back than is shown.`,
  devices_need_image: () => msg`Virtual devices that use an image cannot start until it is downloaded again.`,
  may_be_withdrawn: () => msg`These can be downloaded again only while they are still published.`,
  games_stutter: () => msg`Games and apps may stutter while their shaders are compiled again.`,
  installer_gone: () => msg`Installed apps stay. To install one again, you need a new download.`,
  tool_cleans: (tool) => msg`${tool} keeps records of these files, so let it clean them.`,
  go_with_images: () => msg`Several images use these layers. Each goes with the last image that uses it.`,
  container_files_lost: () =>
    msg`Files written inside these containers are lost; their volumes and images stay.`,
  volume_data_lost: () => msg`Databases and all other data in these volumes are lost for good.`,
  offline_media_lost: (tool) =>
    msg`What you saved for offline use is mixed in, so clear it in the settings of ${tool}.`,
  may_hold_releases: () => msg`A build makes these again, but a signed release kept here would be lost.`,
  tagged_as_cache: () => msg`A tool marked these as caches. Check that you know which one.`,
  unknown_cache: () => msg`Only the name says that these are caches. Look inside before you remove one.`,
  own_items_lost: (tool) =>
    msg`What ${tool} downloaded can come back; what you made or imported yourself cannot.`,
  archives_lost: () => msg`These builds and their debug symbols are lost for good.`,
  reports_lost: () => msg`These records may not be available again.`,
  device_data_lost: () => msg`Apps and data inside these devices are lost; you can create new ones.`,
  holds_user_data: (tool) => msg`Your volumes and machines are in here, so free space through ${tool}.`,
  local_history_lost: () => msg`The local history of your edits in that version is lost.`,
  workspace_state_lost: () => msg`The folder is gone; its editor state and chat history will be too.`,
  backup_lost: () => msg`A backup may be the only copy of what it holds, and cannot be made again.`,
  edits_lost: () => msg`Messages keep their attachments, but edits that you saved to these copies are lost.`,
  gone_for_good: () => msg`These can no longer be put back from the trash.`,
  may_be_lost_photos: () => msg`A disk repair saved these fragments. They may be photos that you lost.`,
  personal_files: () => msg`These are your own files. Look at each one before you remove it.`,
};

export function consequenceText({
  consequence,
  name,
}: Pick<About, 'consequence' | 'name'>): MessageDescriptor {
  return SENTENCES[consequence](name);
}
