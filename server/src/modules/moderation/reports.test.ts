import { SESSION_ENDED_CLOSE_CODE } from '@porchplate/contract';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { listDiscoverNames } from '../../../test/factories/discover';
import { createOrderInStatus, readOrder } from '../../../test/factories/orders';
import {
  createMessage,
  createRatedChef,
  createRatedOrder,
  createReport,
  listItems,
  postResolution,
} from '../../../test/factories/trust';
import { createCustomer, createModerator } from '../../../test/factories/users';
import { openSocket } from '../../../test/socket';
import { context, listNotificationKinds } from '../../../test/testServer';
import { setModeratorRole } from '../auth/repository';

async function createOrderReport(status = 'accepted') {
  const scenario = await createOrderInStatus(status);
  const report = await createReport(scenario.customer, 'order', scenario.order);
  return { ...scenario, report, moderator: await createModerator() };
}

function getReport(moderator, report) {
  return moderator.get(`/moderation/reports/${report.id}`);
}

describe("a report's evidence", () => {
  it('holds the chat of a reported order, oldest first', async () => {
    const { chef, customer, order, moderator, report } = await createOrderReport();
    await createMessage(chef, order, 'First');
    await createMessage(customer, order, 'Second');

    expect((await getReport(moderator, report)).data.messages).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });

  it('holds no order for a reported rating', async () => {
    const { chef, rating } = await createRatedOrder({ comment: 'Awful' });
    const report = await createReport(chef, 'rating', rating);

    expect((await getReport(await createModerator(), report)).data).toMatchObject({
      rating: { comment: 'Awful' },
      order: null,
      messages: [],
      resolutions: ['dismiss', 'remove_rating', 'suspend_user'],
    });
  });

  it('opens the handoff photo', async () => {
    const { order, moderator } = await createOrderReport('handed_over');

    expect((await moderator.get(order.handoffPhotoUrl)).status).toBe(200);
  });

  it('closes the handoff photo once resolved', async () => {
    const { order, moderator, report } = await createOrderReport('handed_over');

    await postResolution(moderator, report, 'dismiss');

    expect((await moderator.get(order.handoffPhotoUrl)).status).toBe(404);
  });

  it('closes the chat once resolved', async () => {
    const { moderator, report } = await createOrderReport();

    await postResolution(moderator, report, 'dismiss');

    expect((await getReport(moderator, report)).data.error.code).toBe('already_decided');
  });
});

describe.each(['reporter', 'customer', 'chef'])("a moderator who is a rating report's %s", role => {
  async function createOwnCase() {
    const scenario = { ...(await createRatedOrder({ comment: 'Awful' })), reporter: await createCustomer() };
    await setModeratorRole(context.database, scenario[role].email, true);
    return { moderator: scenario[role], report: await createReport(scenario.reporter, 'rating', scenario.rating) };
  }

  it('does not see it in the queue', async () => {
    const { moderator } = await createOwnCase();

    expect(await listItems(moderator, '/moderation/reports')).toEqual([]);
  });

  it('cannot resolve it', async () => {
    const { moderator, report } = await createOwnCase();

    expect((await postResolution(moderator, report, 'dismiss')).data.error.code).toBe('own_case');
  });
});

describe('resolving a report', () => {
  it.each(['dismiss', 'remove_listing', 'suspend_user'])('logs %s', async action => {
    const { moderator, report } = await createOrderReport();

    await postResolution(moderator, report, action, 'Checked');

    expect(await listItems(moderator, '/moderation/decisions')).toMatchObject([
      { action, reason: 'Checked', subject: { displayName: 'Priya' } },
    ]);
  });

  it.each([
    ['dismiss', { status: 'accepted', reason: null }],
    ['remove_listing', { status: 'cancelled', reason: 'listing_removed' }],
    ['suspend_user', { status: 'cancelled', reason: 'party_unavailable' }],
  ])('with %s leaves the open order at %j', async (resolution, expectedChange) => {
    const { customer, order, moderator, report } = await createOrderReport();

    await postResolution(moderator, report, resolution);

    expect((await readOrder(customer, order)).statusChanges.at(-1)).toMatchObject(expectedChange);
  });

  it.each(['remove_listing', 'suspend_user'])('with %s removes the listing from Discover', async resolution => {
    const { customer, moderator, report } = await createOrderReport();

    await postResolution(moderator, report, resolution);

    expect(await listDiscoverNames(customer)).toEqual([]);
  });

  it('accepts one of two simultaneous decisions', async () => {
    const { moderator, report } = await createOrderReport();

    const responses = await Promise.all([
      postResolution(moderator, report, 'dismiss'),
      postResolution(moderator, report, 'remove_listing'),
    ]);

    expect(responses.filter(response => response.status === 204)).toHaveLength(1);
  });

  it("does not remove the reporter's own listing", async () => {
    const { chef, order } = await createOrderInStatus('accepted');
    const report = await createReport(chef, 'order', order);

    expect((await postResolution(await createModerator(), report, 'remove_listing')).data.error.field).toBe(
      'resolution',
    );
  });
});

describe('a removed listing', () => {
  it('cannot be published again', async () => {
    const { chef, listing, moderator, report } = await createOrderReport();
    await postResolution(moderator, report, 'remove_listing');

    expect((await chef.patch(`/listings/${listing.id}`, { published: true })).data.error.code).toBe('listing_removed');
  });

  it('is announced to its chef', async () => {
    const { chef, moderator, report } = await createOrderReport();

    await postResolution(moderator, report, 'remove_listing');

    expect(await listNotificationKinds(chef.id)).toContain('listing_removed');
  });
});

describe('a removed rating', () => {
  it("is excluded from the chef's average and comments", async () => {
    const [moderator, { chef, ratings }] = await Promise.all([
      createModerator(),
      createRatedChef([[1], [5], [5], [5]]),
    ]);

    await postResolution(moderator, await createReport(chef, 'rating', ratings[0]), 'remove_rating');

    expect(await getBody(moderator.get(`/chefs/${chef.id}`))).toMatchObject({
      rating: { average: 5, count: 3 },
      recentRatings: [{ stars: 5 }, { stars: 5 }, { stars: 5 }],
    });
  });
});

describe('a suspension', () => {
  it('ends the session', async () => {
    const { chef, moderator, report } = await createOrderReport();

    await postResolution(moderator, report, 'suspend_user');

    expect((await chef.get('/me')).status).toBe(401);
  });

  it('closes the socket', async () => {
    const { chef, moderator, report } = await createOrderReport();
    const client = await openSocket(chef);

    await postResolution(moderator, report, 'suspend_user');

    expect(await client.waitForClose()).toBe(SESSION_ENDED_CLOSE_CODE);
  });
});
