import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from '../App';
import { createDevicePorts } from '../services/adapters/createDevicePorts';
import { consoleCrashReporter } from './app/consoleCrashReporter';
import { createLocalPushPorts } from './app/localPushService';

const devicePorts = createDevicePorts({
  // The iOS simulator shares the host's loopback, and `npm run android` forwards this port.
  apiUrl: process.env.EXPO_PUBLIC_DEV_API_URL || 'http://127.0.0.1:3000',
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  crashReporter: consoleCrashReporter,
});
const ports = { ...devicePorts, ...createLocalPushPorts(devicePorts.notifications) };

registerRootComponent(() => createElement(App, { ports }));
