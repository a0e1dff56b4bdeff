import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Risk } from '../../model/risk';

export const RISK_NAMES: Record<Risk, MessageDescriptor> = {
  low: msg`Low risk`,
  medium: msg`Medium risk`,
  high: msg`High risk`,
};

export const SHORT_RISK_NAMES: Record<Risk, MessageDescriptor> = {
  low: msg({ message: 'Low', context: 'risk' }),
  medium: msg({ message: 'Medium', context: 'risk' }),
  high: msg({ message: 'High', context: 'risk' }),
};
