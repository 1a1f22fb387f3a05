import { test as baseTest, expect, type Page } from '@playwright/test';
import { ApiDriver, TEST_START_TIME } from '../../setup/api-driver.ts';
import { HttpClient } from '../../setup/http-client.ts';
import { startPreviewStack } from './preview-stack.ts';

/** Chromium logs every 4xx response and blocked request, which tests cause on purpose. */
const NETWORK_LOG_PREFIX = 'Failed to load resource';
const API_URL_PATTERN = /\/(v1\/|health)/;

function createTest(seed: 'demo' | 'none') {
  return baseTest.extend<
    { api: ApiDriver; openPage: () => Promise<Page> },
    { stack: Awaited<ReturnType<typeof startPreviewStack>> }
  >({
    stack: [
      async ({}, use) => {
        const stack = await startPreviewStack(seed);
        await use(stack);
        await stack.stop();
      },
      { scope: 'worker', timeout: 300_000 },
    ],
    baseURL: ({ stack }, use) => use(stack.webUrl),
    api: [
      async ({ stack }, use) => {
        const api = new ApiDriver(stack.apiUrl);
        if (seed === 'none') {
          await stack.resetDatabase();
        }
        await api.anonymous.post('/dev/kaspi', { mode: 'ok' });
        await api.setClock(TEST_START_TIME);
        await use(api);
      },
      { auto: true },
    ],
    context: async ({ context }, use) => {
      const errors = collectErrors(context);
      await use(context);
      expect(errors, 'console errors').toEqual([]);
    },
    // Opens a second device with its own storage.
    openPage: async ({ browser }, use) => {
      const devices = [];
      await use(async () => {
        const context = await browser.newContext();
        devices.push({ context, errors: collectErrors(context) });
        return context.newPage();
      });
      await Promise.all(devices.map(device => device.context.close()));
      expect(
        devices.flatMap(device => device.errors),
        'console errors',
      ).toEqual([]);
    },
  });
}

function collectErrors(context) {
  const errors = [];
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Each test starts with an empty database at `TEST_START_TIME`. Jobs run on `api.setClock`. */
export const test = createTest('none');

/** Tests share one database with the demo data, so they must not depend on each other's writes. */
export const demoTest = createTest('demo');

export async function signInAsTestLogin(api: ApiDriver, { phone }) {
  const { token } = await api.anonymous.post('/dev/sessions', { phone });
  return new HttpClient(api.baseUrl, token);
}

/** Opens the app at `path` with the session of `client`. */
export async function openApp(page: Page, client: HttpClient, path = '/') {
  await page.goto('/health');
  await page.evaluate(token => sessionStorage.setItem('pendingSessionToken', token), client.token);
  await page.goto(path);
}

/** Makes the API unreachable while the page itself can still be reloaded. */
export function blockApi(page: Page) {
  return page.route(API_URL_PATTERN, route => route.abort());
}

export function unblockApi(page: Page) {
  return page.unroute(API_URL_PATTERN);
}

/** Makes matching requests fail with a server error until `page.unroute(urlPattern)`. */
export function failRequests(page: Page, urlPattern: string | RegExp) {
  return page.route(urlPattern, route =>
    route.fulfill({
      status: 500,
      json: { code: 'INTERNAL_ERROR', message: 'Internal server error' },
    }),
  );
}

/** Delays matching requests until the returned function is called. */
export async function suspendRequests(page: Page, urlPattern: string | RegExp) {
  let resumeRequests;
  const resumed = new Promise(resolve => (resumeRequests = resolve));
  await page.route(urlPattern, route => resumed.then(() => route.fallback()));
  return resumeRequests;
}

/** Lets the server handle the next matching POST request and drops its response. */
export function dropNextResponse(page: Page, urlPattern: string | RegExp) {
  let isDropped = false;
  return page.route(urlPattern, async route => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
}
