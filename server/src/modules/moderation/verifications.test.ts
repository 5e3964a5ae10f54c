import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createPickupPoint, createPublishedListing, PIN } from '../../../test/factories/listings';
import { listItems, requestVerification } from '../../../test/factories/trust';
import { createModerator } from '../../../test/factories/users';
import { advanceMinutes, listNotificationKinds } from '../../../test/testServer';

async function createPendingPoint(pointFields = {}) {
  const published = await createPublishedListing({ pointFields });
  await requestVerification(published.chef, published.pickupPoint);
  return { ...published, moderator: await createModerator() };
}

async function createOwnPendingPoint() {
  const moderator = await createModerator({ isChef: true });
  return { moderator, pickupPoint: await requestVerification(moderator, await createPickupPoint(moderator)) };
}

function postDecision({ moderator, pickupPoint }, action: string, body = { ...PIN, reason: 'Too dark' }) {
  return moderator.post(`/moderation/verifications/${pickupPoint.id}/${action}`, body);
}

describe('the verification queue', () => {
  it('shows the exact pin and the chef', async () => {
    const { moderator } = await createPendingPoint();

    expect(await listItems(moderator, '/moderation/verifications')).toMatchObject([
      { ...PIN, label: 'Side gate', chef: { displayName: 'Priya' } },
    ]);
  });

  it('pages from the oldest request', async () => {
    await createPendingPoint({ label: 'Earlier' });
    await advanceMinutes(1);
    const { moderator } = await createPendingPoint({ label: 'Later' });
    const { nextCursor: cursor } = await getBody(moderator.get('/moderation/verifications?limit=1'));

    expect(await listItems(moderator, '/moderation/verifications', { cursor })).toMatchObject([{ label: 'Later' }]);
  });

  it("omits the moderator's own point", async () => {
    const { moderator } = await createOwnPendingPoint();

    expect(await listItems(moderator, '/moderation/verifications')).toEqual([]);
  });
});

describe.each([
  ['approve', 'verification_approved', { action: 'approve_verification', reason: null }],
  ['reject', 'verification_rejected', { action: 'reject_verification', reason: 'Too dark' }],
])('the decision to %s', (action, expectedKind, expectedDecision) => {
  it('notifies the chef', async () => {
    const scenario = await createPendingPoint();

    await postDecision(scenario, action);

    expect(await listNotificationKinds(scenario.chef.id)).toEqual([expectedKind]);
  });

  it('is logged', async () => {
    const scenario = await createPendingPoint();

    await postDecision(scenario, action);

    expect(await listItems(scenario.moderator, '/moderation/decisions')).toMatchObject([
      { ...expectedDecision, moderator: { displayName: 'Morgan' }, subject: { displayName: 'Priya' } },
    ]);
  });

  it('is made once', async () => {
    const scenario = await createPendingPoint();
    await postDecision(scenario, action);

    expect((await postDecision(scenario, action)).data.error.code).toBe('already_decided');
  });

  it("is refused for the moderator's own point", async () => {
    expect((await postDecision(await createOwnPendingPoint(), action)).data.error.code).toBe('own_case');
  });
});

describe('an approval', () => {
  it("puts the badge on the point's listing", async () => {
    const scenario = await createPendingPoint();

    await postDecision(scenario, 'approve');

    const listing = await getBody(scenario.moderator.get(`/listings/${scenario.listing.id}`));
    expect(listing.chef.badges).toEqual(['verified_location']);
  });

  it('fails when the pin moved after the review', async () => {
    const scenario = await createPendingPoint();
    await getBody(scenario.chef.patch(`/pickup-points/${scenario.pickupPoint.id}`, { lat: 51.6, lng: PIN.lng }));
    await requestVerification(scenario.chef, scenario.pickupPoint);

    expect((await postDecision(scenario, 'approve')).data.error.code).toBe('coordinates_changed');
  });
});

describe('a rejection', () => {
  it('shows its reason to the chef', async () => {
    const scenario = await createPendingPoint();

    await postDecision(scenario, 'reject');

    expect(await listItems(scenario.chef, '/pickup-points')).toMatchObject([
      { verification: 'rejected', rejectionReason: 'Too dark' },
    ]);
  });

  it('requires a reason', async () => {
    expect((await postDecision(await createPendingPoint(), 'reject', { reason: ' ' })).data.error.field).toBe('reason');
  });
});
