import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../services/ports/RequestError';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildOffer, buildPage } from '../../test/setup/builders';
import { buildRequestError } from '../../test/setup/fakes/fakeApiClient';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

const OFFER_TITLE = buildOffer().title;
const DISTANCE = /1\.6\skm/;

let ports;

beforeEach(() => {
  ports = createFakePorts();
});

async function renderCatalog() {
  await renderApp(ports);
  await screen.findAllByText(OFFER_TITLE);
  await advanceTime(100);
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(300);
  await advanceTime(300);
}

async function enterSearch(text) {
  fireEvent.changeText(screen.getByLabelText('Box or place'), text);
  await advanceTime(300);
  await advanceTime(10);
}

async function returnToForeground() {
  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await advanceTime(10);
  await advanceTime(10);
}

function disconnectApi() {
  const failRequest = async () => {
    ports.apiClient.events.emit({ type: 'unreachable' });
    throw new RequestError('unreachable');
  };
  ports.apiClient.listOffers.mockImplementation(failRequest);
  ports.apiClient.checkHealth.mockImplementation(failRequest);
}

function getListRequests() {
  return ports.apiClient.listOffers.mock.calls.map(([request]) => request);
}

/** Serves one offer per page, so that the list loads every page without scrolling. */
async function renderPages(pageCount) {
  ports.apiClient.listOffers.mockImplementation(async ({ cursor = '1' }) =>
    buildPage(
      [buildOffer({ id: cursor })],
      Number(cursor) < pageCount ? String(Number(cursor) + 1) : null,
    ),
  );
  await renderCatalog();
  await screen.findByText(`${pageCount} boxes`);
  ports.apiClient.listOffers.mockClear();
}

test('marks the last box of an offer that closes soon', async () => {
  const window = { pickupStart: toAlmatyTime('11:00'), pickupEnd: toAlmatyTime('12:20') };
  ports.apiClient.listOffers.mockResolvedValue(
    buildPage([buildOffer({ stockRemaining: 1, ...window })]),
  );

  await renderCatalog();

  expect(screen.getByText('Last box')).toBeOnTheScreen();
  expect(screen.getByText('Ends in 20 min')).toBeOnTheScreen();
});

test('updates the remaining count at an interval', async () => {
  await renderCatalog();
  ports.apiClient.listOffers.mockResolvedValue(buildPage([buildOffer({ stockRemaining: 2 })]));

  await advanceTime(16_000);

  expect(screen.getByText('2 left')).toBeOnTheScreen();
});

test('polls a longer list less often', async () => {
  await renderPages(3);

  await advanceTime(40_000);
  expect(getListRequests()).toHaveLength(0);

  await advanceTime(6000);
  expect(getListRequests()).toHaveLength(3);
});

test('does not poll behind another screen', async () => {
  await renderCatalog();
  await pressButton('Favourites');
  ports.apiClient.listOffers.mockClear();

  await advanceTime(40_000);

  expect(getListRequests()).toEqual([]);
});

test('keeps the list and reports a failed refresh', async () => {
  await renderCatalog();
  ports.apiClient.listOffers.mockRejectedValue(buildRequestError('INTERNAL_ERROR'));

  await returnToForeground();

  expect(screen.getByText(/^Could not update the list/)).toBeOnTheScreen();
  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

describe('search and filters', () => {
  test('sends one request for a burst of keystrokes', async () => {
    await renderCatalog();
    ports.apiClient.listOffers.mockClear();

    fireEvent.changeText(screen.getByLabelText('Box or place'), 'сам');
    await advanceTime(200);
    await enterSearch(' самса ');

    expect(getListRequests().map(request => request.q)).toEqual(['самса']);
  });

  test('keeps the old results while a search loads', async () => {
    await renderCatalog();
    ports.apiClient.listOffers.mockReturnValue(new Promise(() => {}));

    await enterSearch('самса');

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('clears a search without results from the empty state', async () => {
    await renderCatalog();
    ports.apiClient.listOffers.mockResolvedValueOnce(buildPage());
    await enterSearch('самса');

    await pressButton('Clear filters');

    expect(screen.getByLabelText('Box or place')).toHaveDisplayValue('');
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('blocks a reversed price range', async () => {
    await renderCatalog();
    await pressButton('Filters');

    fireEvent.changeText(screen.getByLabelText('Price from, ₸'), '2000');
    fireEvent.changeText(screen.getByLabelText('Price up to, ₸'), '1000');

    expect(screen.getByText('The lowest price is above the highest')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show boxes' })).toBeDisabled();
  });
});

describe('offline', () => {
  test('removes an offer when its window ends', async () => {
    await renderCatalog();
    disconnectApi();

    jest.setSystemTime(new Date(toAlmatyTime('20:00')));
    await returnToForeground();
    await advanceTime(250);

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('a search does not replace the stored list', async () => {
    await renderCatalog();
    ports.apiClient.listOffers.mockResolvedValue(buildPage([buildOffer({ title: 'Самса' })]));
    await enterSearch('самса');
    screen.unmount();

    disconnectApi();
    await renderApp(ports);

    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test("an uncached search shows the unfiltered list, not another search's results", async () => {
    await renderCatalog();
    ports.apiClient.listOffers.mockResolvedValue(buildPage([buildOffer({ title: 'Самса' })]));
    await enterSearch('самса');
    disconnectApi();

    await enterSearch('плов');

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Самса')).toBeNull();
  });
});

describe('after a restart', () => {
  test('does not call the city empty while an expired list is refetched', async () => {
    await renderCatalog();
    screen.unmount();
    jest.setSystemTime(new Date(toAlmatyTime('12:00', 1)));
    ports.apiClient.listOffers.mockReturnValue(new Promise(() => {}));

    await renderApp(ports);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText(/^No boxes right now/)).toBeNull();
  });

  test('shows the stored list before the location permission is read', async () => {
    ports.geolocation.getPermissionStatus.mockResolvedValue('granted');
    await renderCatalog();
    screen.unmount();
    ports.geolocation.getPermissionStatus.mockReturnValue(new Promise(() => {}));

    await renderApp(ports);

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });
});

describe('without the location permission', () => {
  test('sorts by pickup start, hides distances and shows no system prompt', async () => {
    await renderCatalog();

    expect(getListRequests()).toEqual([{ cityId: 'almaty', sort: 'pickupStart' }]);
    expect(screen.queryByText(DISTANCE)).toBeNull();
    expect(ports.geolocation.requestPermission).not.toHaveBeenCalled();
  });

  test('explains why the distance filter is disabled', async () => {
    ports.geolocation.getPermissionStatus.mockResolvedValue('blocked');
    await renderCatalog();

    await pressButton('Filters');

    expect(screen.getByRole('checkbox', { name: 'Within 1 km' })).toBeDisabled();
    expect(screen.getByText(/has no access to your location/)).toBeOnTheScreen();
  });

  test('offers the system settings after a denial', async () => {
    ports.geolocation.requestPermission.mockResolvedValue('blocked');
    await renderCatalog();
    await pressButton('See what is near you');
    await pressButton('Use my location');

    await pressButton('Open Settings');

    expect(ports.openSystemSettings).toHaveBeenCalled();
  });

  test('uses a permission that was granted in the system settings', async () => {
    await renderCatalog();
    ports.geolocation.getPermissionStatus.mockResolvedValue('granted');

    await returnToForeground();

    expect(await screen.findByText(DISTANCE)).toBeOnTheScreen();
  });
});

describe('with the location permission', () => {
  beforeEach(() => {
    ports.geolocation.getPermissionStatus.mockResolvedValue('granted');
  });

  test('ignores a position far from the city', async () => {
    ports.geolocation.getCurrentPosition.mockResolvedValue({ lat: 51.14, lon: 71.43 });

    await renderCatalog();

    expect(screen.getByRole('button', { name: 'Sort: Earliest pickup' })).toBeOnTheScreen();
    expect(screen.queryByText(/\skm/)).toBeNull();
  });

  test('does not send the position with a sort that does not use it', async () => {
    await renderCatalog();
    await pressButton(/^Sort:/);

    fireEvent.press(screen.getByRole('radio', { name: 'Earliest pickup' }));
    await advanceTime(10);

    expect(getListRequests().at(-1)).toEqual({ cityId: 'almaty', sort: 'pickupStart' });
  });

  test('updates the loaded pages in place after a move', async () => {
    const newPosition = { lat: 43.246, lon: 76.931 };
    await renderPages(2);
    ports.geolocation.getCurrentPosition.mockResolvedValue(newPosition);

    await returnToForeground();

    expect(getListRequests().slice(-2)).toMatchObject([
      newPosition,
      { ...newPosition, cursor: '2' },
    ]);
    expect(screen.getAllByText(OFFER_TITLE)).toHaveLength(2);
  });

  test.each([
    ['keeps a recent', '12:05', 1],
    ['discards an old', '13:00', 0],
  ])('%s position when an update fails', async (_action, time, expectedDistanceCount) => {
    await renderCatalog();
    ports.geolocation.getCurrentPosition.mockRejectedValue(new Error('Timeout'));

    jest.setSystemTime(new Date(toAlmatyTime(time)));
    await returnToForeground();

    expect(screen.queryAllByText(DISTANCE)).toHaveLength(expectedDistanceCount);
  });

  test('drops the distance filter when the permission is revoked', async () => {
    await renderCatalog();
    await pressButton('Filters');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Within 3 km' }));
    await pressButton(/^Show/);
    ports.geolocation.getPermissionStatus.mockResolvedValue('blocked');

    await returnToForeground();

    expect(getListRequests().at(-1)).toEqual({ cityId: 'almaty', sort: 'pickupStart' });
  });
});
