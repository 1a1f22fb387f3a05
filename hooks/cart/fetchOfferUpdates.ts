import type { ApiClient } from '../../services/ports/ApiClient';
import { getErrorBody } from '../../services/ports/RequestError';
import type { CatalogOffer } from '../../shared/contract/catalog';
import type { OfferUpdates } from '../../utils/cart';

async function findOffer(apiClient: ApiClient, offerId: string): Promise<CatalogOffer | null> {
  try {
    return await apiClient.getOffer(offerId);
  } catch (error) {
    if (getErrorBody(error)?.code === 'NOT_FOUND') {
      return null;
    }
    throw error;
  }
}

export async function fetchOfferUpdates(
  apiClient: ApiClient,
  offerIds: string[],
): Promise<OfferUpdates> {
  return new Map(
    await Promise.all(offerIds.map(async id => [id, await findOffer(apiClient, id)] as const)),
  );
}
