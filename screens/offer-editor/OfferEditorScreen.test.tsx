import { fireEvent, screen } from '@testing-library/react-native';
import { launchCamera } from 'react-native-image-picker';
import { RequestError } from '../../services/ports/RequestError';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildLocation, buildOffer, buildUser } from '../../test/setup/builders';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';
import { pressButton, typeText } from '../../test/setup/userActions';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));

const CAMERA_RESPONSE = { assets: [{ uri: 'file:///photo.jpg' }] };

/** Opens a blank editor when `offer` is null. */
async function renderEditor(offer = buildOffer(), location = buildLocation()) {
  const ports = createFakePorts({ user: buildUser({ role: 'staff' }) });
  ports.apiClient.getStaffLocation.mockResolvedValue(location);
  ports.apiClient.getStaffOffer.mockResolvedValue(offer);
  await renderApp(ports, offer ? `/staff/offer?offerId=${offer.id}` : '/staff/offer');
  await screen.findByLabelText('Title');
  return ports.apiClient;
}

async function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(10);
}

function closeAppUntil(time) {
  screen.unmount();
  jest.setSystemTime(new Date(time));
}

function resolveAfter(delayMs, value) {
  return new Promise(resolve => setTimeout(resolve, delayMs, value));
}

async function takePhoto(durationMs = 0) {
  launchCamera.mockImplementation(() => resolveAfter(durationMs, CAMERA_RESPONSE));
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await advanceTime(durationMs);
}

test('the preview follows the typed price', async () => {
  await renderEditor();

  await typeText('Price', '1 000 тг');

  expect(screen.getByText('−75%')).toBeOnTheScreen();
});

test('Pause sends no update when nothing changed', async () => {
  const apiClient = await renderEditor();

  await pressButton('Pause');

  expect(apiClient.pauseStaffOffer).toHaveBeenCalledWith('offer-1');
  expect(apiClient.updateStaffOffer).not.toHaveBeenCalled();
});

test('sends a price that is changed back after its update timed out', async () => {
  const { updateStaffOffer } = await renderEditor();
  updateStaffOffer.mockRejectedValueOnce(new RequestError('timeout'));
  await typeText('Price', '150');
  await pressButton('Save');

  await typeText('Price', '1500');
  await pressButton('Save');

  expect(updateStaffOffer).toHaveBeenLastCalledWith('offer-1', { priceKzt: 1500 });
});

test('a pending location can save a draft but cannot publish', async () => {
  await renderEditor(buildOffer({ status: 'draft' }), buildLocation({ status: 'pending' }));

  expect(screen.getByRole('button', { name: 'Save draft' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
});

test('publishing an old draft moves it to the next such window', async () => {
  const apiClient = await renderEditor(
    buildOffer({
      status: 'draft',
      pickupStart: toAlmatyTime('19:00', -3),
      pickupEnd: toAlmatyTime('20:00', -3),
    }),
  );

  await pressButton('Publish');

  expect(apiClient.updateStaffOffer).toHaveBeenCalledWith('offer-1', {
    pickupStart: toAlmatyTime('19:00'),
    pickupEnd: toAlmatyTime('20:00'),
  });
});

test('an offer that expires during editing becomes a repeat with the typing kept', async () => {
  await renderEditor();
  await typeText('Price', '1200');

  jest.setSystemTime(new Date(toAlmatyTime('20:00')));
  await advanceTime(1000);

  expect(screen.getByText('Repeat box')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1200');
});

test('an offer that expires while it is being extended keeps only its unsold boxes', async () => {
  await renderEditor(buildOffer({ stockTotal: 10, stockRemaining: 2 }));
  await pressButton('Pickup ends: 20:00');
  await selectOption('21');
  await pressButton('Set to 21:00');

  jest.setSystemTime(new Date(toAlmatyTime('20:00')));
  await advanceTime(1000);

  expect(screen.getByLabelText('Number of boxes')).toHaveDisplayValue('2');
});

test('keeps a photo whose upload finishes while the camera is open', async () => {
  const { uploadPhoto, updateStaffOffer } = await renderEditor();
  uploadPhoto.mockImplementationOnce(() => resolveAfter(1000, { url: '/first' }));
  uploadPhoto.mockResolvedValueOnce({ url: '/second' });
  await takePhoto();
  await takePhoto(2000);

  await pressButton('Save');

  expect(updateStaffOffer).toHaveBeenCalledWith('offer-1', { photos: ['/first', '/second'] });
});

describe('a restored draft', () => {
  test('does not overwrite a stock that was saved later', async () => {
    await renderEditor();
    await typeText('Number of boxes', '9');
    await typeText('Price', '1200');
    closeAppUntil(toAlmatyTime('18:00'));
    const apiClient = await renderEditor(buildOffer({ stockTotal: 1, stockRemaining: 0 }));

    await pressButton('Save');

    expect(apiClient.updateStaffOffer).toHaveBeenCalledWith('offer-1', { priceKzt: 1200 });
  });

  test('does not move a live offer to tomorrow', async () => {
    await renderEditor();
    await selectOption('18:00–19:00');
    closeAppUntil(toAlmatyTime('19:10'));
    const apiClient = await renderEditor();

    await pressButton('Save');

    expect(screen.getByText('Box saved')).toBeOnTheScreen();
    expect(apiClient.updateStaffOffer).not.toHaveBeenCalled();
  });

  test('keeps its default window when the default has changed', async () => {
    await renderEditor(null);
    await typeText('Price', '1200');
    closeAppUntil(toAlmatyTime('19:30'));

    await renderEditor(null);

    expect(screen.getByRole('button', { name: 'Pickup ends: 20:00' })).toBeVisible();
  });

  test('has the same times on the next day', async () => {
    await renderEditor(null);
    await selectOption('21:00–22:00');
    closeAppUntil(toAlmatyTime('09:00', 1));

    await renderEditor(null);

    expect(screen.getByText('Pickup · Today, 21:00–22:00')).toBeVisible();
  });

  test('resumes an unfinished photo upload', async () => {
    const { uploadPhoto } = await renderEditor();
    uploadPhoto.mockReturnValue(new Promise(() => {}));
    await takePhoto();
    closeAppUntil(toAlmatyTime('12:05'));
    const apiClient = await renderEditor();

    await pressButton('Save');

    expect(apiClient.updateStaffOffer).toHaveBeenCalledWith('offer-1', {
      photos: ['/v1/photos/photo-1'],
    });
  });
});
