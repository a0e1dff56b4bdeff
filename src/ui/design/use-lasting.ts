import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that is the same function in every render, so that the `memo` rows or tiles that get it stay as they are. */
export function useLasting<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args: Args) => latest.current(...args), []);
}
