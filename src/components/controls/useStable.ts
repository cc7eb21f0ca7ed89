import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always calls the latest `handler`, so that a memoised child need not render for it. */
export function useStable<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args) => latest.current(...args), []);
}
