import { describe, expect } from 'vitest';
import { buildCatalogUrl, test } from '../setup/catalog-fixtures.ts';

describe.each(['price', 'distance'])('a repeated read of a page sorted by %s', sort => {
  async function fetchFirstOffer(buyer) {
    const query = { sort, limit: 1, lat: 43.25, lon: 76.9 };
    return (await buyer.get(buildCatalogUrl('/v1/offers', query))).items[0];
  }

  /** Only a page that has a next page is cached, so this publishes two offers. */
  async function cacheFirstOffer(api, staff, buyer) {
    await api.publishOffer(staff);
    await api.publishOffer(staff);
    return fetchFirstOffer(buyer);
  }

  test('is identical when nothing changed', async ({ api, staff, buyer }) => {
    const offer = await cacheFirstOffer(api, staff, buyer);

    expect(await fetchFirstOffer(buyer)).toEqual(offer);
  });

  test('shows the stock after an order', async ({ api, staff, buyer }) => {
    const offer = await cacheFirstOffer(api, staff, buyer);

    await api.createReservedOrder(buyer, offer);

    expect(await fetchFirstOffer(buyer)).toMatchObject({ id: offer.id, stockRemaining: 2 });
  });

  test('shows a location change written by another server', async ({
    api,
    staff,
    buyer,
    dataSource,
  }) => {
    await cacheFirstOffer(api, staff, buyer);

    await dataSource.query('UPDATE locations SET rating_avg = 4, rating_count = 1');

    expect((await fetchFirstOffer(buyer)).location.ratingAvg).toBe(4);
  });
});
