// Runs Sentry's JavaScript SDK and inspects the envelopes that it passes to the native transport.
import { hermesInternal, nativeSentry } from '../../test/phone/support/fakeNativeModules';
import { addBreadcrumb } from '@sentry/react-native';
import { AxiosError } from 'axios';
import { createSentryCrashReporter } from './sentryCrashReporter';

const SESSION_TOKEN = 'q7Lk-Vw_ZrT0aYxPn3HsBdEuMfGc9JiOtRyWbNeAzXo';
const FAILED_REQUEST = { method: 'POST', route: '/v1/orders', status: 503, reason: 'timeout' };

async function readSentEnvelope() {
  await jest.advanceTimersByTimeAsync(100);
  return Buffer.from(nativeSentry.captureEnvelope.mock.lastCall[0], 'base64').toString();
}

/** An envelope is a header, an item header and the event, one per line. */
async function readSentEvent() {
  return JSON.parse((await readSentEnvelope()).split('\n')[2]);
}

beforeEach(() => {
  nativeSentry.captureEnvelope.mockClear();
  nativeSentry.addBreadcrumb.mockClear();
});

describe('without a DSN', () => {
  test('starts no SDK and sends nothing', async () => {
    createSentryCrashReporter(undefined).reportError(new Error('Render failed'));
    await jest.advanceTimersByTimeAsync(100);

    expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
    expect(nativeSentry.captureEnvelope).not.toHaveBeenCalled();
  });
});

describe('with a DSN', () => {
  let crashReporter;

  beforeAll(() => {
    jest.useFakeTimers();
    // In development mode the SDK asks Metro to symbolicate each stack.
    jest.replaceProperty(globalThis, '__DEV__', false);
    ErrorUtils.setGlobalHandler(jest.fn());
    crashReporter = createSentryCrashReporter('https://key@sentry.invalid/1');
  });

  test('sends an unhandled error', async () => {
    ErrorUtils.reportError(new TypeError('offer is undefined'));

    expect((await readSentEvent()).exception.values).toMatchObject([
      { type: 'TypeError', value: 'offer is undefined' },
    ]);
  });

  test('sends an unhandled promise rejection', async () => {
    const [{ onUnhandled }] = hermesInternal.enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, new Error('Storage is full'));

    expect((await readSentEvent()).exception.values).toMatchObject([{ value: 'Storage is full' }]);
  });

  test('attaches failed requests and drops the native breadcrumbs', async () => {
    nativeSentry.fetchNativeDeviceContexts.mockResolvedValueOnce({
      breadcrumbs: [{ category: 'http', data: { url: '/v1/offers?lat=43.2389' } }],
    });

    crashReporter.recordFailedRequest(FAILED_REQUEST);
    crashReporter.reportError(new Error('Checkout failed'));

    expect((await readSentEvent()).breadcrumbs).toMatchObject([{ data: FAILED_REQUEST }]);
  });

  test('keeps automatic breadcrumbs out of native crash reports', () => {
    addBreadcrumb({ category: 'touch', message: 'Pickup code 012345' });

    expect(nativeSentry.addBreadcrumb).not.toHaveBeenCalled();
    expect(nativeSentry.initNativeSdk.mock.lastCall[0]).toMatchObject({
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableUserInteractionBreadcrumbs: false,
    });
  });

  test.each([
    ['Bad phone +77071234567', 'Bad phone +[number]'],
    ['Bad phone 8 (707) 123-45-67', 'Bad phone [number]'],
    ['Bad code 012 345', 'Bad code [number]'],
    ['Bad position {"lat":43.2389,"lon":76.8897}', 'Bad position {"lat":[number],"lon":[number]}'],
    [`Bad header Bearer ${SESSION_TOKEN}`, 'Bad header Bearer [id]'],
    ['Cannot open /v1/offers?q=samsa&lat=43.2', 'Cannot open /v1/offers?[query]'],
    ['Request failed with status 503', 'Request failed with status 503'],
  ])('sends the message "%s" as "%s"', async (message, expectedMessage) => {
    crashReporter.reportError(new Error(message));

    expect((await readSentEvent()).exception.values[0].value).toBe(expectedMessage);
  });

  test.each([
    ['the cause of an error', new Error('Sign-in failed', { cause: new Error(SESSION_TOKEN) })],
    ['a thrown object', { token: SESSION_TOKEN }],
    ['a thrown string', `Bad token ${SESSION_TOKEN}`],
    ['an axios error', new AxiosError('Failed', 'ERR_NETWORK', { headers: { SESSION_TOKEN } })],
  ])('sends no token from %s', async (_description, error) => {
    crashReporter.reportError(error);

    expect(await readSentEnvelope()).not.toContain(SESSION_TOKEN);
  });

  test('is silent when the transport fails', async () => {
    const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
    nativeSentry.captureEnvelope.mockRejectedValueOnce(new Error('Network is unreachable'));

    crashReporter.reportError(new Error('Upload failed'));
    await jest.advanceTimersByTimeAsync(100);

    expect(nativeSentry.captureEnvelope).toHaveBeenCalledTimes(1);
    expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });
});
