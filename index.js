import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { readConfig } from './config';
import { createDevicePorts } from './services/adapters/createDevicePorts';
import { createSentryCrashReporter } from './services/adapters/sentryCrashReporter';

const { apiUrl, mapboxToken, sentryDsn } = readConfig();
const crashReporter = createSentryCrashReporter(sentryDsn);
const ports = createDevicePorts({ apiUrl, mapboxToken, crashReporter });

registerRootComponent(() => createElement(App, { ports }));
