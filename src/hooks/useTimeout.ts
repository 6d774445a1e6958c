import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `callback` once, `delayMs` after it stops being null. */
export function useTimeout(callback: () => void, delayMs: number | null): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (delayMs === null) return undefined;
    const timer = setTimeout(() => runCallback(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
