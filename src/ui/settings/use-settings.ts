import { DEFAULT_SETTINGS, type Settings } from '../../model/settings';
import { api } from '../api/client';

/** The settings, and the way to change some. */
export function useSettings(): [Settings, (change: Partial<Settings>) => void] {
  return [api.settings.get.useQuery().data ?? DEFAULT_SETTINGS, api.settings.update.useMutation().mutate];
}
