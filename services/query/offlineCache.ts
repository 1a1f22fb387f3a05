import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { SessionStore } from '../SessionStore';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { storageKey?: string };
  }
}

const KEY_PREFIX = 'query:';
/** Android cannot read an AsyncStorage value above 2 MB. */
const MAX_STORED_PAGE_COUNT = 5;

/**
 * Query options that keep the result available after an offline restart. Each `storageKey` holds
 * the latest successful query that uses it, which bounds the stored size.
 */
export function buildOfflineOptions(storageKey: string): {
  gcTime: number;
  meta: { storageKey: string };
} {
  return { gcTime: Infinity, meta: { storageKey } };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Restores the stored queries and stores each later result of a query with a `storageKey`. */
export function connectOfflineCache(
  queryClient: QueryClient,
  store: SessionStore,
  onError: (error: unknown) => void,
): void {
  for (const key of store.listKeys().filter(name => name.startsWith(KEY_PREFIX))) {
    hydrate(queryClient, store.getValue<DehydratedState>(key) ?? {}, {
      defaultOptions: { queries: { gcTime: Infinity } },
    });
  }

  queryClient.getQueryCache().subscribe(event => {
    const storageKey = event.query.meta?.storageKey;
    if (storageKey && event.type === 'updated' && event.action.type === 'success') {
      const state = dehydrate(queryClient, {
        shouldDehydrateQuery: query => query === event.query,
        // By default a queued mutation is stored too, and after a restart it blocks its scope.
        shouldDehydrateMutation: () => false,
        serializeData: truncatePages,
      });
      store.setValue(KEY_PREFIX + storageKey, state).catch(onError);
    }
  });
}
