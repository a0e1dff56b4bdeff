import { groupBy } from '../../model/basics';
import { type PageName, PAGES } from './pages';
import { SECTIONS } from './sections';

const bySection = groupBy(Object.keys(PAGES) as PageName[], (page) => PAGES[page].section);

/** The sections, each with its pages. */
export const OUTLINE = [...bySection].map(([section, pages]) => ({
  ...SECTIONS[section],
  section,
  pages,
  listed: pages.filter((page) => PAGES[page].isListed),
}));
