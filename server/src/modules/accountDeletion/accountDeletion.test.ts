import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { anonymous, getBody } from '../../../test/client';
import { createListing, createPickupPoint, createPublishedListing } from '../../../test/factories/listings';
import { advanceOrder, createOrderInStatus, postOrder, readOrder } from '../../../test/factories/orders';
import { createPhoto } from '../../../test/factories/photos';
import { postShare, putPosition } from '../../../test/factories/shares';
import {
  createMessage,
  createReport,
  listItems,
  postRating,
  postResolution,
  requestVerification,
} from '../../../test/factories/trust';
import { createAccount, createChef, createCustomer, createModerator } from '../../../test/factories/users';
import { advanceMinutes, context, listNotificationKinds, photoDirectory } from '../../../test/testServer';

const NAME = 'Zenobia';
const HOME = { lat: 48.858123, lng: 2.294567 };
const LIVE_POSITION = { lat: 51.512345, lng: -0.134567, accuracyMeters: 10 };

/** Every row of every table, the job queue included, as lower-case text. */
async function dumpDatabase() {
  const { rows } = await sql`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), false, false, '') as content
    from pg_tables where schemaname in ('public', 'graphile_worker')
  `.execute(context.database);
  return rows.map(row => row.content.toLowerCase()).join();
}

async function createOrder(chef, customer, listing, status: string) {
  const order = await getBody(postOrder(customer, listing, { note: `Note for ${NAME}` }));
  return advanceOrder({ chef, customer, order }, status);
}

async function addChefHistory(user, moderator) {
  const pickupPoint = await createPickupPoint(user, { ...HOME, label: 'Secret label', instructions: 'Secret door' });
  const { verificationPhotoUrl } = await requestVerification(user, pickupPoint);
  await getBody(moderator.post(`/moderation/verifications/${pickupPoint.id}/reject`, { reason: `Sorry, ${NAME}` }));
  const photo = await createPhoto(user, 'listing');
  const listingFields = { name: `${NAME}'s pie`, description: 'Secret recipe', photoId: photo.id };
  const listing = await createListing(user, pickupPoint.id, listingFields);
  const customer = await createCustomer();
  const order = await createOrder(user, customer, listing, 'completed');
  await getBody(postRating(customer, order, { comment: `${NAME} is great` }));
  await createReport(customer, 'order', order, { details: `${NAME} was late` });
  const declinedOrder = await getBody(postOrder(customer, listing));
  await getBody(user.post(`/orders/${declinedOrder.id}/decline`, { reason: 'Secret decline' }));
  return [verificationPhotoUrl, photo.url, order.handoffPhotoUrl];
}

async function addCustomerHistory(user) {
  const { chef, listing } = await createPublishedListing();
  await getBody(postRating(user, await createOrder(chef, user, listing, 'completed'), { comment: 'Secret comment' }));
  const cancelledOrder = await createOrder(chef, user, listing, 'accepted');
  await getBody(user.post(`/orders/${cancelledOrder.id}/cancel`, { reason: 'Secret reason' }));
  await createReport(user, 'order', cancelledOrder, { details: 'Secret details' });
  const openOrder = await createOrder(chef, user, listing, 'accepted');
  await createMessage(user, openOrder, 'Secret message');
  await createMessage(chef, openOrder, `Hello ${NAME}`);
  await getBody(putPosition(user, await getBody(postShare(user, openOrder)), LIVE_POSITION));
}

/** A moderator, chef and customer in one, whose name, "secret" and photos occur in every kind of record. */
async function createUserWithHistory() {
  const [user, moderator] = await Promise.all([createModerator(), createModerator()]);
  const [avatar, unattachedPhoto] = await Promise.all([createPhoto(user, 'avatar'), createPhoto(user, 'listing')]);
  await getBody(user.put('/me', { displayName: NAME, isChef: true, bio: 'Secret bio', photoId: avatar.id }));
  await getBody(anonymous.post('/auth/code', { email: user.email }));
  const other = await createPublishedListing();
  await requestVerification(other.chef, other.pickupPoint);
  await getBody(user.post(`/moderation/verifications/${other.pickupPoint.id}/reject`, { reason: 'Secret rejection' }));
  await addCustomerHistory(user);
  const photoUrls = [avatar.url, unattachedPhoto.url, ...(await addChefHistory(user, moderator))];
  return { user, photoIds: photoUrls.map(url => url.replace('/photos/', '')) };
}

describe('DELETE /me', () => {
  it("leaves none of the user's address, name, text, coordinates or photos in any table", async () => {
    const { user, photoIds } = await createUserWithHistory();
    const coordinates = [HOME.lat, HOME.lng, LIVE_POSITION.lat, LIVE_POSITION.lng].map(String);
    const values = [user.email, NAME.toLowerCase(), 'secret', ...coordinates, ...photoIds];
    const earlierDump = await dumpDatabase();

    await getBody(user.delete('/me'));

    const dump = await dumpDatabase();
    expect(values.filter(value => earlierDump.includes(value))).toEqual(values);
    expect(values.filter(value => dump.includes(value))).toEqual([]);
  });

  it("leaves none of the user's photos in the photo directory", async () => {
    const { user, photoIds } = await createUserWithHistory();
    const earlierFileNames = (await readdir(photoDirectory, { recursive: true })).join();

    await getBody(user.delete('/me'));

    const fileNames = (await readdir(photoDirectory, { recursive: true })).join();
    expect(photoIds.filter(id => earlierFileNames.includes(id))).toHaveLength(5);
    expect(photoIds.filter(id => fileNames.includes(id))).toEqual([]);
  });

  it('keeps the account when a photo file cannot be removed', async () => {
    const user = await createCustomer();
    await createPhoto(user, 'avatar');
    vi.spyOn(context.photoStore, 'remove').mockRejectedValue(new Error('read-only file system'));

    await user.delete('/me');

    expect((await user.get('/me')).status).toBe(200);
  });

  it.each([createAccount, createChef])('ends the session of %o', async createUser => {
    const user = await createUser();

    await getBody(user.delete('/me'));

    expect((await user.get('/me')).status).toBe(401);
  });

  it.each([
    ["Sam's pie", "…'s pie"],
    ['Samosas', 'Samosas'],
  ])('turns the listing name "%s" of the chef Sam into "%s"', async (name, expectedName) => {
    const options = { chefFields: { displayName: 'Sam' }, listingFields: { name } };
    const { chef, customer, order } = await createOrderInStatus('requested', options);

    await getBody(chef.delete('/me'));

    expect((await readOrder(customer, order)).listingName).toBe(expectedName);
  });

  it('accepts a name that holds the characters of a pattern', async () => {
    const { chef } = await createOrderInStatus('requested', { chefFields: { displayName: '***(Ana\\ [' } });

    expect((await chef.delete('/me')).status).toBe(204);
  });

  it('keeps the messages that the user reported, for the moderator', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');
    await createMessage(customer, order, 'Please stop');
    const report = await createReport(customer, 'message', await createMessage(chef, order, 'A threat'));

    await getBody(customer.delete('/me'));

    const moderator = await createModerator();
    expect((await getBody(moderator.get(`/moderation/reports/${report.id}`))).messages).toMatchObject([
      { body: 'A threat' },
    ]);
  });

  it('keeps a decision in the audit log, without the name', async () => {
    const [moderator, chef] = await Promise.all([createModerator(), createChef()]);
    await postResolution(moderator, await createReport(await createCustomer(), 'user', chef), 'dismiss');

    await getBody(chef.delete('/me'));

    expect(await listItems(moderator, '/moderation/decisions')).toMatchObject([{ subject: { displayName: null } }]);
  });
});

describe.each([
  ['customer', 'chef'],
  ['chef', 'customer'],
])("after the %s's deletion, the %s", (deletedRole, role) => {
  it('lists the open order as cancelled and anonymous', async () => {
    const scenario = await createOrderInStatus('ready');

    await getBody(scenario[deletedRole].delete('/me'));

    expect(await listItems(scenario[role], '/orders', { role })).toMatchObject([
      { status: 'cancelled', listingName: 'Lasagne', [deletedRole]: { displayName: null } },
    ]);
  });

  it('is notified of the cancellation', async () => {
    const scenario = await createOrderInStatus('accepted');

    await getBody(scenario[deletedRole].delete('/me'));

    expect(await listNotificationKinds(scenario[role].id)).toContain('order_cancelled');
  });

  it('sees a handed-over order complete', async () => {
    const scenario = await createOrderInStatus('handed_over');
    await getBody(scenario[deletedRole].delete('/me'));

    await advanceMinutes(121);

    expect((await readOrder(scenario[role], scenario.order)).status).toBe('completed');
  });
});
