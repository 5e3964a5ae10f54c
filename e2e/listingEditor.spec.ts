import { buildWindow, createPickupPoint, createPublishedListing, getTimeAfterStart } from './support/arrange';
import { expect, getButton, getText, openTab, test } from './support/fixtures';

async function openFilledEditor(server, openApp) {
  const chef = await server.createUser({ displayName: 'Priya', isChef: true });
  await createPickupPoint(chef);
  const page = await openApp(chef, { mode: 'chef' });
  await getButton(page, 'Add a dish').click();
  await page.getByLabel('Dish name').fill('Fish pie');
  await page.getByLabel('Price', { exact: true }).fill('9');
  return { chef, page };
}

/** The server handles the next matching request, and the app never receives the response. */
function dropNextResponse(page, pathPattern: RegExp) {
  return page.route(pathPattern, route => route.fetch().then(() => route.abort()), { times: 1 });
}

test('a retry after a lost response creates one dish, with the last edits', async ({ server, openApp }) => {
  const { chef, page } = await openFilledEditor(server, openApp);
  await dropNextResponse(page, /(?<!me)\/listings$/);
  await getButton(page, 'Publish').click();
  await page.getByLabel('Dish name').fill('Smoked fish pie');

  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Dish published')).toBeVisible();
  expect((await chef.api.get('/me/listings')).data.items).toMatchObject([{ name: 'Smoked fish pie', windows: [{}] }]);
});

test('a rename keeps what another device changed while the editor was open', async ({ server, openApp }) => {
  const { chef, listing } = await createPublishedListing(server);
  const page = await openApp(chef, { mode: 'chef' });
  await openTab(page, 'Dishes');
  await getText(page, 'Lasagne').click();
  await page.getByLabel('Dish name').fill('Lasagne verde');
  const laterWindow = buildWindow({ startsAt: getTimeAfterStart(300), endsAt: getTimeAfterStart(360), portions: 7 });
  await chef.api.patch(`/listings/${listing.id}`, {
    allergens: ['peanuts'],
    windows: [...listing.windows, laterWindow],
  });

  await getButton(page, 'Save').click();

  await expect(getText(page, 'Dish saved')).toBeVisible();
  expect((await chef.api.get(`/listings/${listing.id}`)).data).toMatchObject({
    name: 'Lasagne verde',
    allergens: ['peanuts'],
    windows: [{ id: listing.windows[0].id }, { portions: 7 }],
  });
});

test('publishing scrolls to an invalid field that is out of view', async ({ server, openApp }) => {
  const { page } = await openFilledEditor(server, openApp);
  await page.getByRole('radio', { name: 'Contains allergens' }).click();
  await page.getByLabel('Dish name').click();

  await getButton(page, 'Publish').click();

  await expect(getText(page, 'Choose at least one allergen.')).toBeInViewport();
});
