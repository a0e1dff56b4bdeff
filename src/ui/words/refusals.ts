import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Refusal } from '../../model/refusal';

const SENTENCES: Record<Refusal['code'], (refusal: Refusal) => MessageDescriptor> = {
  root: () => msg`This is a top-level folder. Open it and choose what is inside.`,
  location: ({ path }) =>
    path
      ? msg`It holds ${path}, which is one of your locations.`
      : msg`This is one of your locations. Open it and choose what is inside.`,
  location_removed: () =>
    msg`You removed the location that it was scanned in. Add that again, or scan again.`,
  system: () => msg`It belongs to the operating system.`,
  standard_folder: ({ path }) =>
    path
      ? msg`It holds ${path}, which the system expects to be there.`
      : msg`The system expects this folder to be there. Open it and choose what is inside.`,
  credentials: ({ path }) =>
    path
      ? msg`It holds ${path}, where your keys, passwords or settings are.`
      : msg`Your keys, passwords or settings are here.`,
  live_state: ({ path }) =>
    path
      ? msg`It holds ${path}, which may have changes that are not synced yet.`
      : msg`A sync service works here, and may have changes that are not uploaded yet.`,
  inside_package: () => msg`It is part of an app, a library or a document, which can only be removed whole.`,
  app_data: ({ path }) =>
    path
      ? msg`It holds ${path}, which this app needs for History and Undo.`
      : msg`This app needs it for History and Undo.`,
  always_keep: ({ path }) =>
    path ? msg`It holds ${path}, which you marked “Always keep”.` : msg`You marked it “Always keep”.`,
  tool_managed: ({ path, command }) => {
    if (path) return msg`It holds ${path}, which only its own tool can clean safely.`;
    return command
      ? msg`Only its own tool can clean it safely: ${command}`
      : msg`Only its own tool can clean it safely.`;
  },
  running: () => msg`It is running, or used by something that is. Stop that, then scan again.`,
  mount: () => msg`Another disk is mounted here.`,
  cloud_only: () => msg`It is kept in the cloud and may take no space here, so this app leaves it alone.`,
  not_seen_whole: () => msg`The scan could not see everything in it.`,
};

export function refusalText(refusal: Refusal): MessageDescriptor {
  return SENTENCES[refusal.code](refusal);
}
