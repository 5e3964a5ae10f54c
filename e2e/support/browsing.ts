import { expect, getButton } from './fixtures';

/** Opens a dish from the visible list, and waits until the whole listing has loaded. */
export async function openListing(page, name: string) {
  await page.getByRole('button', { name }).first().click();
  await expect(page.getByRole('heading', { name: 'Pay at pickup' })).toBeVisible();
}

export function getOrderButton(page) {
  return getButton(page, /^Place order/);
}

/** The app saves its offline cache after a short delay. */
export function waitUntilCached(page, text: string) {
  return page.waitForFunction(expectedText => Object.values(sessionStorage).join().includes(expectedText), text);
}
