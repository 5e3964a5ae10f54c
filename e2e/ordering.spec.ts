import { createPublishedListing } from './support/arrange';
import { getOrderButton, openListing } from './support/browsing';
import { expect, getText, test } from './support/fixtures';

async function countTexts(pages, text) {
  const counts = await Promise.all(pages.map(page => getText(page, text).count()));
  return counts.map(count => Math.min(count, 1)).sort();
}

test('Acceptance check 2: a dish shows the label and an area, but no pin, before acceptance', async ({
  server,
  openApp,
}) => {
  await createPublishedListing(server, { pointFields: { label: 'Side gate', instructions: 'Ring the top bell' } });
  const page = await openApp(await server.createUser());

  await openListing(page, 'Lasagne');

  await expect(getText(page, 'Side gate')).toBeVisible();
  await expect(page.getByLabel('Map of the approximate pickup area')).toBeVisible();
  await expect(page.getByTestId('marker-pin')).toHaveCount(0);
  await expect(page.getByText('Ring the top bell')).toHaveCount(0);
});

test('Acceptance check 4: of two simultaneous orders for the last portion, one succeeds and one is sold out', async ({
  server,
  openApp,
}) => {
  const { chef } = await createPublishedListing(server, { windowFields: { portions: 1 } });
  const pages = [
    await openApp(await server.createUser()),
    await openApp(await server.createUser({ displayName: 'Dana' })),
  ];
  await Promise.all(pages.map(page => openListing(page, 'Lasagne')));

  await Promise.all(pages.map(page => getOrderButton(page).click()));

  await expect.poll(() => countTexts(pages, 'Sold out')).toEqual([0, 1]);
  await expect.poll(() => countTexts(pages, /Waiting for Priya/)).toEqual([0, 1]);
  expect((await chef.api.get('/orders?role=chef')).data.items).toHaveLength(1);
});
