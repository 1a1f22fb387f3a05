import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { buildOfflineOptions } from '../../services/query/offlineCache';
import { CURSOR_PAGINATION, flattenPages } from '../../services/query/pagination';
import type { SupportMessage, SupportThread } from '../../shared/contract/support';
import { SECOND_MS } from '../../shared/rules/time';

const THREAD_LIST_POLL_INTERVAL_MS = 15 * SECOND_MS;
const CHAT_POLL_INTERVAL_MS = 4 * SECOND_MS;
const MESSAGE_PAGE_SIZE = 40;

interface PollingOptions {
  subscribed: boolean;
  staleTime: number;
  refetchInterval: (query: { state: { data: unknown } }) => number | false;
}

/** Polls while the screen is focused. A failed first load waits for a retry, so its error stays visible. */
function usePollingOptions(intervalMs: number): PollingOptions {
  return {
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: query => query.state.data !== undefined && intervalMs,
  };
}

export function useSupportThreadsQuery(): UseInfiniteQueryResult<SupportThread[]> {
  const { apiClient } = usePorts();
  return useInfiniteQuery({
    queryKey: cacheKeys.support.threads,
    queryFn: ({ pageParam }) => apiClient.listSupportThreads({ cursor: pageParam }),
    select: flattenPages<SupportThread>,
    ...CURSOR_PAGINATION,
    ...usePollingOptions(THREAD_LIST_POLL_INTERVAL_MS),
    ...buildOfflineOptions('supportThreads'),
  });
}

export function useSupportThreadQuery(threadId: string): UseQueryResult<SupportThread> {
  const { apiClient } = usePorts();
  return useQuery({
    queryKey: cacheKeys.support.thread(threadId),
    queryFn: () => apiClient.getSupportThread(threadId),
    ...usePollingOptions(CHAT_POLL_INTERVAL_MS),
    ...buildOfflineOptions('supportThread'),
  });
}

/** The messages are ordered newest first. */
export function useSupportMessagesQuery(
  threadId: string,
): UseInfiniteQueryResult<SupportMessage[]> {
  const { apiClient } = usePorts();
  return useInfiniteQuery({
    queryKey: cacheKeys.support.messages(threadId),
    queryFn: ({ pageParam }) =>
      apiClient.listSupportMessages(threadId, { cursor: pageParam, limit: MESSAGE_PAGE_SIZE }),
    select: flattenPages<SupportMessage>,
    ...CURSOR_PAGINATION,
    ...usePollingOptions(CHAT_POLL_INTERVAL_MS),
    ...buildOfflineOptions('supportMessages'),
  });
}
