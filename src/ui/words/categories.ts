import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Category } from '../../model/category';

export const CATEGORY_NAMES: Record<Category, MessageDescriptor> = {
  dev: msg({ message: 'Developer', context: 'category' }),
  leftover: msg`App leftovers`,
  cache: msg`Caches`,
  duplicate: msg`Duplicates`,
  large: msg`Large files`,
  media: msg`Media`,
  other: msg`Other`,
};
