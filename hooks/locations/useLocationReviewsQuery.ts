import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import { CURSOR_PAGINATION, flattenPages } from '../../services/query/pagination';
import type { Review } from '../../shared/contract/reviews';

export function useLocationReviewsQuery(locationId: string): UseInfiniteQueryResult<Review[]> {
  const { apiClient } = usePorts();
  return useInfiniteQuery({
    queryKey: cacheKeys.catalog.locationReviews(locationId),
    queryFn: ({ pageParam }) => apiClient.listLocationReviews(locationId, { cursor: pageParam }),
    ...CURSOR_PAGINATION,
    select: flattenPages<Review>,
  });
}
