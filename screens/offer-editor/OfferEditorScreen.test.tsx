import { fireEvent, screen } from '@testing-library/react-native';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildLocation, buildOffer, buildUser } from '../../test/setup/builders';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';

async function renderEditor(offer = buildOffer(), location = buildLocation()) {
  const ports = createFakePorts({ user: buildUser({ role: 'staff' }) });
  ports.apiClient.getStaffLocation.mockResolvedValue(location);
  ports.apiClient.getStaffOffer.mockResolvedValue(offer);
  await renderApp(ports, `/staff/offer?offerId=${offer.id}`);
  await screen.findByLabelText('Title');
  return ports.apiClient;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(10);
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(10);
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
