import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from './previewBundle';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'build/screenshots');
/** A spinner never settles, so the comparison of consecutive frames has a limit. */
const MAX_FRAME_COUNT = 5;

const PHONES = [
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 360, height: 740, insets: { top: 28, bottom: 16 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const CAPTURED_WIDTHS = (process.env.SCREEN_WIDTHS ?? '360,390').split(',').map(Number);

export interface CaptureOptions {
  fullPage?: boolean;
  /** Captures at once, for a state in which photos are still loading. */
  isLoading?: boolean;
}

/** Counts the images on screen that are being downloaded or decoded. */
function countLoadingImages(page: Page): Promise<number> {
  return page.locator('img, [data-testid="photo-loading"]').evaluateAll(
    (elements) =>
      elements.filter((element) => {
        const { top, bottom } = element.getBoundingClientRect();
        const isLoaded = element instanceof HTMLImageElement && element.complete;
        return !isLoaded && bottom > 0 && top < window.innerHeight;
      }).length,
  );
}

async function takeSettledScreenshot(page: Page, { fullPage }: CaptureOptions): Promise<Buffer> {
  let previousFrame = await page.screenshot({ fullPage });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const frame = await page.screenshot({ fullPage });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

/**
 * Writes build/screenshots/<name>-<width>.png for each phone size. The app's preview also gets
 * that phone's safe-area insets, which stay in force afterwards.
 */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const isApp = await page.evaluate(() => 'preview' in window);
  const session = await page.context().newCDPSession(page);

  for (const { width, height, insets } of PHONES) {
    if (!CAPTURED_WIDTHS.includes(width)) continue;
    await page.setViewportSize({ width, height });
    if (isApp) await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (!options.isLoading) await expect.poll(() => countLoadingImages(page)).toBe(0);
    const path = join(OUTPUT_DIRECTORY, `${name}-${width}.png`);
    await writeFile(path, await takeSettledScreenshot(page, options));
  }
}
