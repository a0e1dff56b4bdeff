import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** Gives a ref whose view takes the focus each time `cause` becomes another truthy value. */
export function useFocusOn<Target extends { focus(): void } = View>(cause: unknown) {
  const ref = useRef<Target>(null);
  useEffect(() => {
    if (cause) ref.current?.focus();
  }, [cause]);
  return ref;
}
