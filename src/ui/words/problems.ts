import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ProblemCode, ProblemDetails } from '../../model/problem';

type Sentence = MessageDescriptor | ((details: ProblemDetails) => MessageDescriptor);

/** Each names the cause, and the way on if there is one. A problem's `path` is shown before its sentence. */
export const PROBLEMS: Record<ProblemCode, Sentence> = {
  missing: msg`Nothing is there. It may have been moved or removed, or its disk is not connected.`,
  not_folder: msg`This is a file, not a folder.`,
  permission: msg`Your account does not have permission for it.`,
  sandbox: msg`The system keeps this app out of it until you grant access.`,
  exists: msg`Something else with the same name is already there.`,
  no_space: msg`The disk has no space left.`,
  read_only: msg`It is on a disk that is read-only.`,
  other_volume: msg`It is on another volume.`,
  busy: msg`Another program is using it.`,
  link_loop: msg`Its links lead round in a circle.`,
  name_too_long: msg`Its path is longer than the system allows.`,
  cloud_only: msg`It is kept in the cloud and may take no space here, so this app leaves it alone.`,
  too_large: msg`It holds more items than one scan can take. Add smaller folders instead.`,
  tool_error: msg`The tool reported an error`,
  io_error: msg`The disk did not answer, or reported an error.`,

  newer_data: msg`This was saved by a newer version of the app. Update the app to open it.`,
  no_room_to_start: msg`This app could not make its own files, most likely because the storage is full. Delete a file or an app of a few megabytes for good, then try again.`,
  path_not_absolute: msg`Type the whole path, starting with / or ~.`,
  no_locations: msg`There is nothing to scan. Add a location, or switch one on.`,
  scan_running: msg`A scan is running. Wait for it to end, or stop it.`,
  not_scanned: msg`Nothing has been scanned yet.`,
  unknown_item: msg`This item is no longer part of the scan.`,

  plan_changed: msg`The plan has changed. Look at it again before you go on.`,
  plan_empty: msg`The plan is empty.`,
  scan_unconfirmed: msg`The scan did not finish. Confirm that you want to remove from it, or scan again.`,
  preflight_required: msg`Confirm the medium and high risk items in Guided Preflight first.`,
  journal_failed: ({ cause }) =>
    cause === 'no_space'
      ? msg`There is no room for the record that makes Undo possible, so nothing was removed. Outside this app, delete a file or an app of a few megabytes for good, then run the plan again.`
      : msg`The record that makes Undo possible could not be saved, so nothing was removed. Free a few megabytes and try again.`,
  keep_unsaved: msg`It is kept for now, but the mark could not be saved. Check that it is still there after the next start.`,
  undo_too_late: msg`The time to undo has passed.`,
  app_immovable: msg`This app cannot be removed from here. Reveal it and move it to the Trash, then come back for its files.`,

  tier_required: msg`Your tier does not include this.`,
  offline: msg`Needs connection`,
  bad_token: msg`The purchase could not be verified. Try Restore purchase.`,
  already_owned: msg`You already own this tier.`,
  declined: ({ reason }) =>
    reason ? msg`The payment was declined: ${reason}` : msg`The payment was declined.`,
  order_expired: msg`This order has expired. Start the purchase again.`,
  payment_pending: msg`The payment is still being settled. Try again in a moment; you will not pay twice.`,
  wrong_code: msg`This code is wrong, already used or expired.`,
  family_full: msg`This purchase is already in use on all of its installs.`,
  not_buyer: msg`Only the buyer can change who shares this purchase.`,
  too_many_tries: msg`There were too many tries. Try again in an hour.`,
  no_purchase_server: msg`This build of the app has no purchase server.`,
  server_unavailable: msg`The purchase server could not be reached. Try again.`,
};
