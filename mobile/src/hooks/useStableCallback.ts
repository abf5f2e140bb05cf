import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes, so that a memoized row is not drawn again for it. It calls the latest `handler`. */
export function useStableCallback<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
