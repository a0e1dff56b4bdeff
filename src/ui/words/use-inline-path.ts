import { use } from 'react';
import { HomeContext } from '../design/path-text';
import { useLayout } from '../design/theme';
import { displayPath } from './names';

/** Gives a path as text for a sentence or an accessible name. In Arabic it is set apart as left to right. */
export function useInlinePath() {
  const home = use(HomeContext);
  const { direction } = useLayout();
  return (path: string) => {
    const shown = displayPath(path, home);
    return direction === 'rtl' ? `\u2066${shown}\u2069` : shown;
  };
}
