import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for a component's whole life, which calls the latest `handler`. So a memoized child is not redrawn. */
export function useStableHandler<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
