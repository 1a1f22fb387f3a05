import type { OfferStatus } from '../../../shared/contract/offers.ts';
import type { OfferEntity } from './entities/offer.entity.ts';

/** Derives the status from the stock and `now`, so it is correct before the expiry job runs. */
export function resolveOfferStatus(
  {
    status,
    stockRemaining,
    pickupEnd,
  }: Pick<OfferEntity, 'status' | 'stockRemaining' | 'pickupEnd'>,
  now: Date,
): OfferStatus {
  if (status === 'draft' || status === 'expired') {
    return status;
  }
  if (now.getTime() >= pickupEnd.getTime()) {
    return 'expired';
  }
  if (status === 'paused') {
    return status;
  }
  return stockRemaining > 0 ? 'live' : 'sold_out';
}
