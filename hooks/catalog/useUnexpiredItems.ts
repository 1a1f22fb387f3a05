import { useMemo } from 'react';
import { getServerTime } from '../../services/serverClock';
import type { IsoDateTime } from '../../shared/contract/common';
import { MINUTE_MS } from '../../shared/rules/time';
import { useNow } from '../useNow';

/** Longer than the polling interval, so only a pending or failed refetch exceeds it. */
const MAX_EMPTY_RESULT_AGE_MS = 2 * MINUTE_MS;

/**
 * Returns the items whose `endField` is in the future. An old result with none left does not show
 * that nothing is on sale now, so it becomes undefined, like a result that has not loaded.
 */
export function useUnexpiredItems<Field extends string, Item extends Record<Field, IsoDateTime>>(
  items: Item[] | undefined,
  endField: Field,
  dataUpdatedAt: number,
): Item[] | undefined {
  const nowMs = useNow();
  const endTimes = useMemo(
    () => items?.map(item => Date.parse(item[endField])) ?? [],
    [items, endField],
  );
  // Changes only when an item expires, so the result keeps its identity between clock ticks.
  const lastExpiryMs = Math.max(0, ...endTimes.filter(endMs => endMs <= nowMs));
  const unexpiredItems = useMemo(
    () => items?.filter((_, index) => endTimes[index]! > lastExpiryMs),
    [items, endTimes, lastExpiryMs],
  );
  const isOld = nowMs - getServerTime(dataUpdatedAt) > MAX_EMPTY_RESULT_AGE_MS;
  return isOld && unexpiredItems?.length === 0 ? undefined : unexpiredItems;
}
