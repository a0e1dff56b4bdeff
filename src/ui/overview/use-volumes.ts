import { useLingui } from '@lingui/react/macro';
import { CATEGORIES, type CategorySums } from '../../model/category';
import { api, FROM_OUTSIDE, type Outputs } from '../api/client';
import { displayName } from '../words/names';

export type Volume = Outputs['overview']['volumes'][number];

export const useVolumesQuery = () => api.overview.volumes.useQuery(undefined, FROM_OUTSIDE);

/** The scanned volumes, each under the name to show. */
export function useVolumes(): Volume[] {
  const { t } = useLingui();
  const volumes = useVolumesQuery().data ?? [];
  return volumes.map((volume) => ({
    ...volume,
    name: volume.name === '/' ? t`Startup disk` : displayName(volume.name),
  }));
}

/** The categories that hold anything, largest first. */
export function ranked(sums: CategorySums) {
  return CATEGORIES.map((category) => ({ category, bytes: sums[category] }))
    .filter(({ bytes }) => bytes > 0)
    .sort((a, b) => b.bytes - a.bytes);
}
