import type { QueryClient } from '@tanstack/react-query';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { Offer } from '../../shared/contract/offers';
import type { StaffOfferPages } from './useStaffOffersQuery';

async function updateCachedPages(
  queryClient: QueryClient,
  updateItems: (offers: Offer[], pageIndex: number) => Offer[],
): Promise<void> {
  // A poll that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey: cacheKeys.staff.offers });
  queryClient.setQueryData<StaffOfferPages>(
    cacheKeys.staff.offers,
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
  void queryClient.invalidateQueries({ queryKey: cacheKeys.staff.offers });
  void queryClient.invalidateQueries({ queryKey: cacheKeys.catalog.all });
}

export function addCachedOffer(queryClient: QueryClient, offer: Offer): Promise<void> {
  return updateCachedPages(queryClient, (offers, pageIndex) =>
    pageIndex === 0 ? [offer, ...offers] : offers,
  );
}

export function replaceCachedOffer(queryClient: QueryClient, offer: Offer): Promise<void> {
  return updateCachedPages(queryClient, offers =>
    offers.map(cached => (cached.id === offer.id ? offer : cached)),
  );
}

export function removeCachedOffer(queryClient: QueryClient, offerId: string): Promise<void> {
  return updateCachedPages(queryClient, offers => offers.filter(offer => offer.id !== offerId));
}
