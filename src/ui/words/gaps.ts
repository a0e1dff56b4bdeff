import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Outputs } from '../api/client';

type Gap = NonNullable<Outputs['explore']['map']['folder']['gap']>;

/** Why a size is not the whole story. `inPlaceOfSize` stands where "0 B" would be untrue. */
export const GAPS: Record<Gap, { sentence: MessageDescriptor; inPlaceOfSize?: MessageDescriptor }> = {
  mount: {
    sentence: msg`Another disk is mounted here. To scan it, add it as a location.`,
    inPlaceOfSize: msg`Another disk`,
  },
  cloud_only: {
    sentence: msg`It is kept in the cloud and may take no space here, so this app leaves it alone.`,
    inPlaceOfSize: msg`Cloud only`,
  },
  unread: {
    sentence: msg`The scan could not read this folder, so its size is unknown.`,
    inPlaceOfSize: msg`Could not read`,
  },
  partly_read: {
    sentence: msg`Part of it was not read, so it may be larger.`,
    inPlaceOfSize: msg`Partly read`,
  },
  remainder: {
    sentence: msg`The items that Docker lists lie in here and are counted under Docker. This size is the rest.`,
    inPlaceOfSize: msg`Counted elsewhere`,
  },
  counted_elsewhere: {
    sentence: msg`It is a hard link or a clone, and its space is counted under another name.`,
    inPlaceOfSize: msg`Counted elsewhere`,
  },
  shared: {
    sentence: msg`It has hard links or clones. The space comes back only when the last of them goes.`,
  },
};
