import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test as baseTest, expect } from '@playwright/test';
import { dropDatabase } from '../../dev/server/database-admin.ts';
import { TEST_BUYER } from '../../dev/test-logins.ts';
import { findFreePort } from '../release/release-process.ts';
import { createTestDatabase } from '../setup/test-database.ts';
import { getOfferCards } from './support/catalog-steps.ts';
import { readPrintedUrl } from './support/preview-stack.ts';

/** The first start draws the demo pictures and bundles the libraries. */
const COLD_START_TIMEOUT_MS = 150_000;

const test = baseTest.extend({
  previewUrl: [
    async ({}, use) => {
      const databaseUrl = await createTestDatabase();
      const devProcess = spawn('npm', ['run', '--silent', 'dev'], {
        detached: true,
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
          ...process.env,
          DATABASE_URL: databaseUrl,
          HOST: '127.0.0.1',
          PORT: '0',
          WEB_PORT: String(await findFreePort()),
          SEED: 'demo',
          // Vite's build in the global setup sets it to production.
          NODE_ENV: undefined,
        },
      });
      await use(await readPrintedUrl(devProcess, 'Nesibe'));
      // Ctrl-C signals the whole process group.
      process.kill(-devProcess.pid, 'SIGINT');
      await once(devProcess, 'close');
      await dropDatabase(databaseUrl);
    },
    { timeout: COLD_START_TIMEOUT_MS },
  ],
});

test.use({ viewport: { width: 1280, height: 900 } });

// The other tests use the production build, which tolerates imports that the dev server rejects.
test('npm run dev serves the demo catalog to a test login', async ({ page, previewUrl }) => {
  await page.goto(previewUrl, { timeout: COLD_START_TIMEOUT_MS });

  await page
    .getByRole('button', { name: TEST_BUYER.label })
    .click({ timeout: COLD_START_TIMEOUT_MS });

  await expect(getOfferCards(page).first()).toBeVisible({ timeout: COLD_START_TIMEOUT_MS });
});
