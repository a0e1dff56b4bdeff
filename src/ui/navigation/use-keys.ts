import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useUncoveredTest } from '../design/overlay';
import { type KeyPress, usePlatform } from '../platform';

/**
 * Listens to the keyboard while the component's page is shown and no sheet covers it. For a sheet's own keys,
 * call it in a child of the `Sheet`. The handler says whether it used the key.
 */
export function useKeys(handler: (press: KeyPress) => boolean) {
  const platform = usePlatform();
  const page = use(NavigationContext);
  const isUncovered = useUncoveredTest();
  const onKey = useEffectEvent(
    (press: KeyPress) => isUncovered() && page?.isFocused() !== false && handler(press),
  );
  useEffect(() => platform.onKey?.((press) => onKey(press)), [platform]);
}
