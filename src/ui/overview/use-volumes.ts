import { CATEGORIES, type CategorySums } from '../../model/category';
import { api, FROM_OUTSIDE, type Outputs } from '../api/client';

export type Volume = Outputs['overview']['volumes'][number];

export function useVolumes(): Volume[] {
  return api.overview.volumes.useQuery(undefined, FROM_OUTSIDE).data ?? [];
}

/** The categories that hold anything, largest first. */
export function ranked(sums: CategorySums) {
  return CATEGORIES.map((category) => ({ category, bytes: sums[category] }))
    .filter(({ bytes }) => bytes > 0)
    .sort((a, b) => b.bytes - a.bytes);
}
