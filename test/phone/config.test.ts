import { readConfig } from '../../config';

function readConfigWith({ apiUrl = 'https://api.example.kz', mapboxToken = '', sentryDsn = '' }) {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_MAPBOX_TOKEN: mapboxToken,
    EXPO_PUBLIC_SENTRY_DSN: sentryDsn,
  });
  return readConfig();
}

test('only the API address is required', () => {
  expect(readConfigWith({})).toEqual({ apiUrl: 'https://api.example.kz' });
});

test('surrounding spaces and a trailing slash are removed', () => {
  const config = readConfigWith({
    apiUrl: ' https://api.example.kz:8443/ ',
    mapboxToken: ' pk.token\n',
    sentryDsn: 'https://key@o1.ingest.sentry.invalid/42 ',
  });

  expect(config).toEqual({
    apiUrl: 'https://api.example.kz:8443',
    mapboxToken: 'pk.token',
    sentryDsn: 'https://key@o1.ingest.sentry.invalid/42',
  });
});

test.each(['', 'http://api.example.kz', 'api.example.kz', 'https://', 'https://api.example.kz/v1'])(
  'rejects the API address "%s"',
  apiUrl => {
    expect(() => readConfigWith({ apiUrl })).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS origin');
  },
);

test('rejects a secret Mapbox token', () => {
  expect(() => readConfigWith({ mapboxToken: 'sk.secret' })).toThrow('must be a public token');
});

test('the error lists every invalid variable', () => {
  expect(() => readConfigWith({ apiUrl: '', mapboxToken: 'x', sentryDsn: 'x' })).toThrow(
    /API_URL.*\n.*MAPBOX_TOKEN.*\n.*SENTRY_DSN/,
  );
});
