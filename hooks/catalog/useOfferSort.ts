import { usePosition } from '../../contexts/PositionContext';
import type { OfferSort } from '../../shared/contract/catalog';
import { useStoredState } from '../useStoredState';

/** Without a position, the distance sort falls back to the pickup start. */
export function useOfferSort(): [OfferSort, (sort: OfferSort) => void] {
  const { position } = usePosition();
  const [sort, setSort] = useStoredState<OfferSort>('offerSort', 'distance');
  return [sort === 'distance' && position === null ? 'pickupStart' : sort, setSort];
}
