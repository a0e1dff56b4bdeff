import { useLingui } from '@lingui/react/macro';
import { displayName } from '../words/names';

/** A node's name as it is shown. The folder above all locations has none of its own. */
export function useTileName() {
  const { t } = useLingui();
  return ({ name }: { name: string }) => (name === '' ? t`All locations` : displayName(name));
}
