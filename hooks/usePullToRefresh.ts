import { useState } from 'react';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner for a user's pull only, not for background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
