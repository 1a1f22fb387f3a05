import { mkdir } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { LANGUAGES } from '../../../shared/contract/common.ts';
import { findAccessibilityDefects, findTextDefects } from './find-screen-defects.ts';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_VIEWPORT = { width: 320, height: 568 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const GAP = 12;

export function switchLanguage(page: Page, language: string) {
  return page.evaluate(value => window.saveLanguagePreference(value), language);
}

function captureScreenshot(page: Page) {
  return page.screenshot({
    type: 'jpeg',
    quality: 90,
    animations: 'disabled',
    style: '.dev-panel-handle { display: none }',
  });
}

async function sweepViewport(page: Page, name: string, viewport) {
  await page.setViewportSize(viewport);
  const screenshots = [];
  for (const language of LANGUAGES) {
    await switchLanguage(page, language);
    await expect
      .poll(() => findTextDefects(page, language), {
        message: `${name}, ${language}, ${viewport.width} px`,
        timeout: 5000,
      })
      .toEqual([]);
    screenshots.push(await captureScreenshot(page));
  }
  return screenshots;
}

function arrangeRow(screenshots: Buffer[], { width }, top: number) {
  return screenshots.map((input, index) => ({ input, top, left: index * (width + GAP) }));
}

/**
 * Checks the current screen state in every language at 320 and 390 px, and saves the screenshots,
 * with one in dark mode, as `screenshots/<name>.png`. Leaves the page in English at 390 px.
 */
export async function sweepScreen(page: Page, name: string) {
  const smallScreenshots = await sweepViewport(page, name, SMALL_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => findTextDefects(page, 'en'), { message: `${name}, dark` }).toEqual([]);
  smallScreenshots.push(await captureScreenshot(page));
  await page.emulateMedia({ colorScheme: 'light' });
  const regularScreenshots = await sweepViewport(page, name, REGULAR_VIEWPORT);

  const width = smallScreenshots.length * (SMALL_VIEWPORT.width + GAP);
  const height = SMALL_VIEWPORT.height + GAP + REGULAR_VIEWPORT.height;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#777777' } })
    .composite([
      ...arrangeRow(smallScreenshots, SMALL_VIEWPORT, 0),
      ...arrangeRow(regularScreenshots, REGULAR_VIEWPORT, SMALL_VIEWPORT.height + GAP),
    ])
    .png({ compressionLevel: 1 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);

  await expect
    .poll(() => findAccessibilityDefects(page), {
      message: `${name}, accessibility`,
      timeout: 15_000,
    })
    .toEqual([]);
}
