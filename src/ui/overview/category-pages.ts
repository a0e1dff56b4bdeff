import type { Category } from '../../model/category';
import type { PageName } from '../navigation/pages';

/** Where each category is best looked at. */
export const CATEGORY_PAGES: Record<Category, PageName> = {
  dev: 'devCleanup',
  leftover: 'leftovers',
  cache: 'caches',
  duplicate: 'duplicates',
  large: 'largeFiles',
  media: 'diskMap',
  other: 'diskMap',
};
