import { mkdir, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { updateDevice } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const GAP = 16;

const LARGE_PHONE = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'dark-320', colorScheme: 'dark', phone: SMALL_PHONE, fontScale: 1 },
  { name: 'light-320', colorScheme: 'light', phone: SMALL_PHONE, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', phone: LARGE_PHONE, fontScale: 2 },
  { name: 'dark-390', colorScheme: 'dark', phone: LARGE_PHONE, fontScale: 1 },
  { name: 'light-390', colorScheme: 'light', phone: LARGE_PHONE, fontScale: 1 },
];

function waitForFrames(page: Page, frameCount: number) {
  return page.evaluate(async count => {
    for (let index = 0; index < count; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);
}

async function waitUntilDrawn(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map(image => Object.assign(image, { loading: 'eager' }).decode()));
  });
  // Layout listeners, sheets and photo fades each take a few frames.
  await waitForFrames(page, 12);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('.maplibregl-map')].every(
      map => !map.checkVisibility() || map.getAttribute('data-map-state') === 'idle',
    ),
  );
}

/** Writes screenshots/<name>.png with every variant side by side, and each variant alone into screenshots/<name>/. */
export async function captureState(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  await mkdir(`${OUTPUT_DIRECTORY}/${name}`, { recursive: true });
  const images = [];
  // A component that mounts while the colour scheme changes misses the change.
  await waitUntilDrawn(page);

  for (const { name: variantName, colorScheme, phone, fontScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await waitForFrames(page, 2);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    await page.setViewportSize(phone.size);
    await updateDevice(page, { fontScale });
    await waitUntilDrawn(page);
    const input = await page.screenshot();
    await writeFile(`${OUTPUT_DIRECTORY}/${name}/${variantName}.png`, input);
    images.unshift({ input: await sharp(input).resize(phone.size).toBuffer(), width: phone.size.width });
  }

  let left = GAP;
  const layers = images.map(({ input, width }) => {
    const layer = { input, top: GAP, left };
    left += width + GAP;
    return layer;
  });
  await sharp({
    create: { width: left, height: LARGE_PHONE.size.height + 2 * GAP, channels: 3, background: '#8C9198' },
  })
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/** Leaves matching API requests unanswered, for a loading state. Call page.unrouteAll() to end it. */
export function stallRequests(page: Page, pathPattern: RegExp) {
  return page.route(pathPattern, () => {});
}

/** Fails matching API requests, for an error state. Call page.unrouteAll() to end it. */
export function failRequests(page: Page, pathPattern: RegExp) {
  return page.route(pathPattern, route => route.abort());
}
