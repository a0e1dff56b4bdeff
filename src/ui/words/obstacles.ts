import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Objection, Obstacle } from '../../model/obstacle';
import { displayName } from './names';

/** Short enough to stand beside one path, and true of one item or of many. */
const REASONS: Record<Obstacle, MessageDescriptor> = {
  missing: msg`No longer there`,
  not_folder: msg`A folder above was replaced`,
  permission: msg`No permission to change the folder`,
  sandbox: msg`The system has not given this app access`,
  exists: msg`Something else has taken the name`,
  no_space: msg`The disk is full`,
  read_only: msg`The disk is read-only`,
  other_volume: msg`Another disk is mounted inside`,
  busy: msg`In use by the system`,
  link_loop: msg`A folder above became a link`,
  name_too_long: msg`The path is too long`,
  cloud_only: msg`Stored in the cloud only`,
  io_error: msg`The disk reported an error`,
  tool_error: msg`The tool reported an error`,
  too_large: msg`Too many files to check`,
  locked: msg`Locked: unlock and try again`,
  other_owner: msg`Owned by another user`,
  changed: msg`Changed since the scan`,
  in_use: msg`In use by a running program`,
  kept: msg`Marked “Always keep”`,
  refused: msg`Protected from removal`,
  disk_absent: msg`The disk is not connected`,
  app_installed: msg`Kept while its app is installed`,
  apps_unknown: msg`The installed apps could not be checked`,
  interrupted: msg`The cleanup was interrupted`,
  needed: msg`Needed by another item that stays`,
  tool_silent: msg`The tool is not running, or did not answer`,
  last_copy: msg`One copy of each duplicate always stays`,
  no_keeper: msg`No identical copy could be verified`,
};

export function obstacleText({ error, program: name }: Objection): MessageDescriptor {
  const program = name && displayName(name);
  return program ? msg`In use: quit ${program} first` : REASONS[error];
}
