import { useSyncExternalStore } from 'react';
import { getServerTime } from '../services/serverClock';
import { SECOND_MS } from '../shared/rules/time';

/** Below one second so that a countdown never skips a value. */
const TICK_INTERVAL_MS = 250;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach(notify => notify()), TICK_INTERVAL_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      timer = undefined;
    }
  };
}

/** Returns the server time rounded down to `resolutionMs` and re-renders when that value changes. */
export function useNow(resolutionMs = 10 * SECOND_MS): number {
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(getServerTime() / resolutionMs) * resolutionMs,
  );
}
