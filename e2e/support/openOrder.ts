import { expect, getButton, getText } from './fixtures';

/** Opens the customer's only active order from the bar on Discover. */
export async function openCustomerOrder(page) {
  await getButton(page, /^Active order/).click();
  await expect(getButton(page, 'More options')).toBeVisible();
}

/** Opens the chef's only order from Today. */
export async function openChefOrder(page) {
  await getButton(page, /^\d+× .* Sam · /).click();
  await expect(getButton(page, 'More options')).toBeVisible();
}

export function toggleOrderSheet(page) {
  return getButton(page, 'Expand or collapse the details').click();
}

export async function startSharing(page, durationLabel: string) {
  await getButton(page, /^Share my live location/).click();
  await page.getByRole('tab', { name: durationLabel }).click();
  await getButton(page, /^Share until/).click();
  await expect(getText(page, /^Sharing your location with/)).toBeVisible();
}
