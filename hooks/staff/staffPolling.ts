import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '../../shared/rules/time';

export const STAFF_POLL_INTERVAL_MS = 10 * SECOND_MS;

/** The TanStack Query options that decide when a staff query fetches. */
export interface PollingOptions {
  enabled?: boolean;
  subscribed?: boolean;
  refetchInterval?: number;
}

/** Returns options that poll while the screen is focused. */
export function useFocusedPolling(): PollingOptions {
  return { subscribed: useIsFocused(), refetchInterval: STAFF_POLL_INTERVAL_MS };
}
