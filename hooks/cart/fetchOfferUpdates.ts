import type { ApiClient } from '../../services/ports/ApiClient';
import { ignoreNotFound } from '../../services/ports/RequestError';
import type { CatalogOffer } from '../../shared/contract/catalog';
import type { OfferUpdates } from '../../utils/cart';

function findOffer(apiClient: ApiClient, offerId: string): Promise<CatalogOffer | null> {
  return apiClient.getOffer(offerId).catch(ignoreNotFound);
}

export async function fetchOfferUpdates(
  apiClient: ApiClient,
  offerIds: string[],
): Promise<OfferUpdates> {
  return new Map(
    await Promise.all(offerIds.map(async id => [id, await findOffer(apiClient, id)] as const)),
  );
}
