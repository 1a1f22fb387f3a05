import { expect } from '@playwright/test';
import { failRequests, openApp, suspendRequests, test } from '../support/fixtures.ts';
import { sweepScreen } from '../support/sweep-screen.ts';

/** The requests are intercepted, so the server needs no record with this id. */
const RECORD_ID = '00000000-0000-4000-8000-000000000001';
const ORDERS_URL = /\/v1\/orders/;
const SUPPORT_URL = /\/v1\/support\//;

const SCREENS = [
  { name: 'orders', path: '/orders', urlPattern: ORDERS_URL },
  { name: 'order', path: `/orders/${RECORD_ID}`, urlPattern: ORDERS_URL },
  { name: 'review', path: `/orders/${RECORD_ID}/review`, urlPattern: ORDERS_URL },
  { name: 'support', path: '/support', urlPattern: SUPPORT_URL },
  { name: 'support-chat', path: `/support/threads/${RECORD_ID}`, urlPattern: SUPPORT_URL },
];

for (const { name, path, urlPattern } of SCREENS) {
  test(`${name} while loading and after an error`, async ({ page, api }) => {
    await failRequests(page, urlPattern);
    const resumeRequests = await suspendRequests(page, urlPattern);
    await openApp(page, await api.signIn(), path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await sweepScreen(page, `${name}-loading`);

    resumeRequests();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await sweepScreen(page, `${name}-error`);
  });
}
