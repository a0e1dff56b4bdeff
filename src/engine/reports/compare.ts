import { CATEGORIES } from '../../model/category';
import type { Report } from '../../model/report';

export function haveSameLocations(a: Report, b: Report): boolean {
  return a.locations.join('\0') === b.locations.join('\0');
}

/** The change per category, from most growth to most shrinking, and what makes the two hard to compare. */
export function compareReports(earlier: Report, later: Report) {
  const change = (earlierBytes: number, laterBytes: number) => ({
    earlierBytes,
    laterBytes,
    changeBytes: laterBytes - earlierBytes,
  });
  return {
    total: change(earlier.totalBytes, later.totalBytes),
    categories: CATEGORIES.map((category) => ({
      category,
      ...change(earlier.categorySums[category], later.categorySums[category]),
    })).sort((a, b) => b.changeBytes - a.changeBytes),
    hasSameLocations: haveSameLocations(earlier, later),
    hasSameThreshold: earlier.largeThresholdBytes === later.largeThresholdBytes,
    isComplete: earlier.status === 'completed' && later.status === 'completed',
  };
}
