import { perCategory } from '../../model/category';
import type { PageName } from '../navigation/pages';

/** Where each category is best looked at. */
export const CATEGORY_PAGES = perCategory((category): PageName =>
  category === 'large' ? 'largeFiles' : 'diskMap',
);
