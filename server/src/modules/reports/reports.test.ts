import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createPublishedListing } from '../../../test/factories/listings';
import { advanceOrder, createOrderInStatus } from '../../../test/factories/orders';
import { createMessage, createReport, listItems, postRating, postReport } from '../../../test/factories/trust';
import { createChef, createCustomer, createModerator } from '../../../test/factories/users';

/** A completed order with a message from the chef and a rating. */
async function createTargets() {
  const scenario = await createOrderInStatus('accepted');
  const message = await createMessage(scenario.chef, scenario.order);
  await advanceOrder(scenario, 'completed');
  const rating = await getBody(postRating(scenario.customer, scenario.order, { comment: 'Tasty' }));
  return { ...scenario, message, rating, stranger: await createCustomer() };
}

describe('POST /reports', () => {
  it.each([
    ['stranger', 'listing', 'listing', 'Priya'],
    ['stranger', 'user', 'chef', 'Priya'],
    ['chef', 'user', 'customer', 'Sam'],
    ['stranger', 'rating', 'rating', 'Sam'],
    ['customer', 'message', 'message', 'Priya'],
    ['customer', 'order', 'order', 'Priya'],
    ['chef', 'order', 'order', 'Sam'],
  ])('lets the %s report a %s (the %s), against %s', async (reporter, targetType, target, expectedName) => {
    const targets = await createTargets();

    await createReport(targets[reporter], targetType, targets[target]);

    expect(await listItems(await createModerator(), '/moderation/reports')).toMatchObject([
      { targetType, reportedUser: { displayName: expectedName } },
    ]);
  });

  it.each([
    ['user', 'customer'],
    ['message', 'message'],
    ['order', 'order'],
  ])('hides a %s that the reporter cannot see', async (targetType, target) => {
    const targets = await createTargets();

    expect((await postReport(targets.stranger, targetType, targets[target])).status).toBe(404);
  });

  it('hides an unpublished listing', async () => {
    const { listing } = await createPublishedListing({ listingFields: { published: false } });

    expect((await postReport(await createCustomer(), 'listing', listing)).status).toBe(404);
  });

  it.each([
    ['chef', 'listing', 'listing'],
    ['chef', 'user', 'chef'],
    ['chef', 'message', 'message'],
    ['customer', 'rating', 'rating'],
  ])("refuses the %s's own %s", async (reporter, targetType, target) => {
    const targets = await createTargets();

    expect((await postReport(targets[reporter], targetType, targets[target])).data.error.field).toBe('targetId');
  });

  it('accepts a report of an order whose other party blocked the reporter', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');
    await getBody(chef.put(`/blocks/${customer.id}`));

    expect((await postReport(customer, 'order', order)).status).toBe(201);
  });

  it('refuses a category that does not fit the target', async () => {
    const { listing } = await createPublishedListing();

    const response = await postReport(await createCustomer(), 'listing', listing, { category: 'not_received' });

    expect(response.data.error.field).toBe('category');
  });

  it('is limited to 30 an hour', async () => {
    const [customer, chef] = await Promise.all([createCustomer(), createChef()]);
    await Promise.all(Array.from({ length: 30 }, () => createReport(customer, 'user', chef)));

    expect((await postReport(customer, 'user', chef)).status).toBe(429);
  });
});
