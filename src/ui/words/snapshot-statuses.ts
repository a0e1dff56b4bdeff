import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Snapshot } from '../../model/snapshot';

export const SNAPSHOT_STATUSES: Record<Snapshot['status'], MessageDescriptor> = {
  running: msg({ message: 'Running', context: 'scan' }),
  completed: msg({ message: 'Completed', context: 'scan' }),
  partial: msg({ message: 'Partial', context: 'scan' }),
  stopped: msg({ message: 'Stopped', context: 'scan' }),
  failed: msg({ message: 'Failed', context: 'scan' }),
};
