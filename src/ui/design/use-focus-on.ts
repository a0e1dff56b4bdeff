import { use, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { CanTakeFocus } from './overlay';

/** Gives a ref whose view takes the focus each time `cause` becomes another truthy value. */
export function useFocusOn<Target extends { focus(): void } = View>(cause: unknown) {
  const ref = useRef<Target>(null);
  const canTakeFocus = use(CanTakeFocus);
  useEffect(() => {
    if (cause && canTakeFocus) ref.current?.focus();
  }, [cause, canTakeFocus]);
  return ref;
}
