import { useDisplayPath } from '../design/path-text';
import { useLayout } from '../design/theme';

/** Gives a path as text for a sentence or an accessible name. In Arabic it is set apart as left to right. */
export function useInlinePath() {
  const displayPath = useDisplayPath();
  const { direction } = useLayout();
  return (path: string) => {
    const shown = displayPath(path);
    return direction === 'rtl' ? `\u2066${shown}\u2069` : shown;
  };
}
