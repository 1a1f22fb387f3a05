import './fakeNativeModules';
import '@rnmapbox/maps/setup-jest';
import { render, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { AppRegistry } from 'react-native';
import App from '../../../App';
import { advanceTime } from '../../setup/renderApp';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
// These two call into C++ through Nitro on import.
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
// iOS creates this directory in every app container.
new Directory(Paths.document.parentDirectory, 'tmp').create({ intermediates: true });

/** Runs the entry at `entryPath`, relative to the project root, and returns its root component. */
export function loadEntry(entryPath) {
  jest.useFakeTimers();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual(`../../../${entryPath}`);
  // MainActivity and Expo's scene delegate start the component named "main".
  return Object.fromEntries(registerComponent.mock.calls).main();
}

/** Returns the ports that the entry passed to `App`. */
export async function launchApp(RootComponent) {
  render(<RootComponent />);
  await advanceTime(0);
  await advanceTime(10);
  return screen.UNSAFE_getByType(App).props.ports;
}
