import { test as baseTest, expect, type Page } from '@playwright/test';
import { startTestServer } from './testServer';

export { expect };

/** Changes the simulated phone: any field of DeviceState in dev/preview/device.ts. */
export async function updateDevice(page: Page, changes) {
  await page.evaluate(deviceChanges => window.device.update(deviceChanges), changes);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Matches only what is on the screen: the screens under the current one stay in the page. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** A tab's name also holds its badge count. */
export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** Chromium drops a media query's change event when its matches is read first, which every render can do. */
function preserveMediaChangeEvents() {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = query =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

export const test = baseTest.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  async server({ workerServer }, provide) {
    await workerServer.reset();
    await provide(workerServer);
  },

  /**
   * openApp(user, options) opens a phone and resolves to its page. A null user starts signed out.
   * The test fails if a page throws.
   */
  async openApp({ browser, server }, provide, testInfo) {
    const pages: Page[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, { mode = 'customer', device = {}, preferences = {}, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      const initialStorage = {
        device: JSON.stringify(device),
        preferences: JSON.stringify({ mode, ...preferences }),
        ...(user && { token: user.token }),
      };
      await page.addInitScript(
        values => sessionStorage.getItem('device') ?? Object.assign(sessionStorage, values),
        initialStorage,
      );
      await page.addInitScript(preserveMediaChangeEvents);
      await page.goto(server.previewUrl);
      await page.waitForFunction(() => window.device);
      pages.push(page);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      }
      await page.context().close();
    }
    expect(pageErrors).toEqual([]);
  },

  /** advanceMinutes(minutes) moves the clock of the server and of every open phone, and runs the jobs that became due. */
  async advanceMinutes({ browser, server }, provide) {
    await provide(async (minutes: number) => {
      const { data } = await server.api.post('/dev/clock', { advanceSec: minutes * 60 });
      const pages = browser.contexts().flatMap(context => context.pages());
      await Promise.all(pages.map(page => updateDevice(page, { clockOffsetSec: data.offsetSec })));
    });
  },
});
