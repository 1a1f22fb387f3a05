import { screen } from '@testing-library/react-native';
import { toAlmatyTime } from '../../test/setup/api-driver';
import { buildLocation, buildUser } from '../../test/setup/builders';
import { createFakePorts } from '../../test/setup/fakes/fakePorts';
import { advanceTime, renderApp } from '../../test/setup/renderApp';
import { pressButton, typeText } from '../../test/setup/userActions';

test("an editor that opened from the cache does not undo another device's change", async () => {
  const ports = createFakePorts({ user: buildUser({ role: 'staff' }) });
  await renderApp(ports, '/staff/location');
  await screen.findByLabelText('Name');
  screen.unmount();
  jest.setSystemTime(new Date(toAlmatyTime('12:01')));
  ports.apiClient.getStaffLocation.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 1000, buildLocation({ name: 'Жаңа нан' }))),
  );
  await renderApp(ports, '/staff/location');
  await typeText('Where to collect', 'У окна');
  await advanceTime(1100);

  await pressButton('Save');

  expect(ports.apiClient.updateStaffLocation).toHaveBeenCalledWith({ pickupNote: 'У окна' });
});
