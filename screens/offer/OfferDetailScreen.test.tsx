import { fireEvent, screen } from '@testing-library/react-native';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildOffer } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

const REFETCH_DELAY_MS = 11_000;

async function renderOffer(overrides = {}) {
  const ports = createFakePorts();
  const offer = buildOffer(overrides);
  ports.apiClient.getOffer.mockResolvedValue(offer);
  await renderApp(ports, `/offers/${offer.id}`);
  await screen.findByRole('button', { name: 'Add to cart' });
  return ports.apiClient;
}

function expectUnavailable(message) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to cart' })).toBeNull();
}

test("opens from the list's data before its own request returns", async () => {
  const ports = createFakePorts();
  ports.apiClient.getOffer.mockReturnValue(new Promise(() => {}));
  await renderApp(ports);

  fireEvent.press(await screen.findByText('Тәтті бокс'));
  await advanceTime(10);

  expect(screen.getByText('Выпечка дня')).toBeOnTheScreen();
});

test('shows what a buyer should read before ordering', async () => {
  await renderOffer({ diets: ['halal'], allergenNote: 'Орехи' });

  for (const text of [
    'Contents may vary',
    'Halal',
    'Орехи',
    'As stated by the place.',
    'Возьмите свой пакет',
    'Today, 19:00–20:00',
    '3 left',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('warns when the seller lists no allergens', async () => {
  await renderOffer();

  expect(screen.getByText(/^This place has not listed allergens/)).toBeOnTheScreen();
});

test.each([
  [{ status: 'sold_out', stockRemaining: 0 }, 'This box has sold out'],
  [{ status: 'paused' }, 'This box is no longer on sale'],
])('reports a change to %j while open', async (changes, expectedMessage) => {
  const apiClient = await renderOffer();
  apiClient.getOffer.mockResolvedValue(buildOffer(changes));

  await advanceTime(REFETCH_DELAY_MS);

  expectUnavailable(expectedMessage);
});

test('reports a deletion while open', async () => {
  const apiClient = await renderOffer();
  apiClient.getOffer.mockRejectedValue(buildRequestError('NOT_FOUND'));

  await advanceTime(REFETCH_DELAY_MS);

  expectUnavailable('This box is no longer on sale');
});

test('reports the end of the window without a refetch', async () => {
  await renderOffer();

  jest.setSystemTime(new Date(toAlmatyTime('20:00')));
  await advanceTime(250);

  expectUnavailable('Pickup for this box has ended');
});
