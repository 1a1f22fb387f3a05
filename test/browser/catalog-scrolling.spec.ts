import { expect } from '@playwright/test';
import { toAlmatyTime } from '../setup/api-driver.ts';
import { getOfferCards, readVisibleTitles } from './support/catalog-steps.ts';
import { getButtonContaining } from './support/locators.ts';
import { openApp, test as baseTest } from './support/fixtures.ts';

const OFFER_COUNT = 30;

/** `offers` is in the order of the open catalog, and longer than its first page. */
const test = baseTest.extend({
  offers: async ({ page, api }, use) => {
    const staff = await api.createStaff();
    const offers = [];
    for (let index = 0; index < OFFER_COUNT; index += 1) {
      const pickupStart = toAlmatyTime(`18:${10 + index}`);
      offers.push(await api.publishOffer(staff, { title: `Бокс №${index}.`, pickupStart }));
    }
    await openApp(page, await api.signIn());
    await expect(page.getByText(`${OFFER_COUNT} boxes`)).toBeVisible();
    await use(offers);
  },
});

async function scrollToOffer(page, offer) {
  const seenTitles = new Set();
  await expect(async () => {
    const titles = await readVisibleTitles(page);
    titles.forEach(title => seenTitles.add(title));
    if (!seenTitles.has(offer.title)) {
      await getOfferCards(page, titles.at(-1)).evaluate(card => card.scrollIntoView());
    }
    expect(seenTitles).toContain(offer.title);
  }).toPass({ intervals: [50] });
  return [...seenTitles];
}

/** Returns the card's vertical position in the viewport. */
async function centerOffer(page, offer) {
  const card = getOfferCards(page, offer.title);
  await scrollToOffer(page, offer);
  await card.evaluate(element => element.scrollIntoView({ block: 'center' }));
  return (await card.boundingBox()).y;
}

async function sellOut(api, offer) {
  await api.createReservedOrder(await api.signIn(), offer, offer.stockTotal);
}

test('paging neither repeats nor skips when an earlier offer sells out', async ({
  page,
  api,
  offers,
}) => {
  await sellOut(api, offers[0]);

  const seenTitles = await scrollToOffer(page, offers.at(-1));

  expect(seenTitles.filter(title => title !== offers[0].title)).toEqual(
    offers.slice(1).map(offer => offer.title),
  );
});

test('the scroll position survives a detail screen and a removed row above', async ({
  page,
  api,
  offers,
}) => {
  const card = getOfferCards(page, offers[24].title);
  const expectedY = await centerOffer(page, offers[24]);

  await card.click();
  await sellOut(api, offers[0]);
  await getButtonContaining(page, 'Back').click();

  await expect(page.getByText(`${OFFER_COUNT - 1} boxes`)).toBeAttached();
  await expect.poll(async () => (await card.boundingBox()).y).toBeCloseTo(expectedY, -1);
});

test('the scroll position survives a visit to another tab', async ({ page, offers }) => {
  const card = getOfferCards(page, offers[10].title);
  const expectedY = await centerOffer(page, offers[10]);

  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await page.getByRole('tab', { name: 'Catalog' }).click();

  await expect.poll(async () => (await card.boundingBox()).y).toBeCloseTo(expectedY, -1);
});

test('a new search starts at the top', async ({ page, offers }) => {
  await scrollToOffer(page, offers[10]);

  await page.getByRole('searchbox').fill('бокс');

  await expect(getButtonContaining(page, 'Sort:')).toBeInViewport();
  await expect(getOfferCards(page, offers[0].title)).toBeInViewport();
});
