import { useLingui } from '@lingui/react/macro';
import { useLocationName } from '../scan/use-location-name';

/** A node's name as it is shown. The folder above all locations has none of its own. */
export function useTileName() {
  const { t } = useLingui();
  const locationName = useLocationName();
  return ({ name, path = '' }: { name: string; path?: string }) =>
    name === '' ? t`All locations` : locationName({ path, displayName: name });
}
