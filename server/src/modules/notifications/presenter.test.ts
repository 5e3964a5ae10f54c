import { LANGUAGES, NOTIFICATION_KINDS } from '@porchplate/contract';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { TOKYO } from '../../../test/factories/listings';
import { createOrderInStatus } from '../../../test/factories/orders';
import { advanceMinutes, context } from '../../../test/testServer';
import { enqueueNotifications } from './enqueue';

async function getLatestNotification(user) {
  return (await getBody(user.get('/notifications'))).items[0];
}

function getSubject(kind, { order, listing, pickupPoint }) {
  const subjectByKind = {
    verification_approved: { pickupPointId: pickupPoint.id },
    verification_rejected: { pickupPointId: pickupPoint.id },
    listing_removed: { listingId: listing.id },
    followed_chef_update: { listingId: listing.id },
  };
  return subjectByKind[kind] ?? { orderId: order.id };
}

describe('notification text', () => {
  it.each([
    { language: 'en', expectedBody: '1 × Lasagne for Tue, Mar 2, 1:00–3:00\u00A0AM. Can you make it?' },
    { language: 'es', expectedBody: '1 × Lasagne para el mar, 2 mar, 1:00–3:00. ¿Puedes prepararlo?' },
  ])("gives the time in the pickup point's zone in $language", async ({ language, expectedBody }) => {
    const windowFields = { startsAt: '2027-03-01T16:00:00Z', endsAt: '2027-03-01T18:00:00Z' };
    const { chef } = await createOrderInStatus('requested', { pointFields: TOKYO, windowFields });

    await chef.patch('/me/settings', { language });

    expect((await getLatestNotification(chef)).body).toBe(expectedBody);
  });

  it("gives the time on the recipient's 24-hour clock", async () => {
    const windowFields = { startsAt: '2027-03-02T08:00:00Z', endsAt: '2027-03-02T10:00:00Z' };
    const { chef } = await createOrderInStatus('requested', { pointFields: TOKYO, windowFields });

    await chef.patch('/me/settings', { hourCycle: 'h23' });

    expect((await getLatestNotification(chef)).body).toContain('17:00–19:00');
  });

  it('keeps a name that looks like a template as text', async () => {
    const displayName = '<b>{{quantity}}</b> $t(deletedUser) $&';

    const { chef } = await createOrderInStatus('requested', { customerFields: { displayName } });

    expect((await getLatestNotification(chef)).title).toBe(`New order from ${displayName}`);
  });

  it('does not quote the reason of a cancellation', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');

    await chef.post(`/orders/${order.id}/cancel`, { reason: 'The bell at number 12 is broken' });

    expect((await getLatestNotification(customer)).body).toBe(
      'Priya had to cancel your order of Lasagne. There’s nothing to pay.',
    );
  });

  it('explains a request that the system cancelled', async () => {
    const { customer } = await createOrderInStatus('requested');

    await advanceMinutes(61);

    expect((await getLatestNotification(customer)).body).toBe(
      'Priya didn’t answer your request for Lasagne in time. There’s nothing to pay.',
    );
  });

  it('names the added allergens', async () => {
    const { chef, customer, listing } = await createOrderInStatus('accepted', { listingFields: { allergens: [] } });

    await chef.patch(`/listings/${listing.id}`, { allergens: ['peanuts', 'tree_nuts'] });

    expect((await getLatestNotification(customer)).body).toContain('Priya added peanuts and tree nuts');
  });

  it.each(LANGUAGES)('fills every value of every kind in %s', async language => {
    const scenario = await createOrderInStatus('requested');
    const { customer } = scenario;
    await customer.patch('/me/settings', { language });
    const notifications = NOTIFICATION_KINDS.map(kind => ({
      userId: customer.id,
      kind,
      ...getSubject(kind, scenario),
    }));
    await enqueueNotifications(context.database, notifications, context.clock.now());

    const { items } = await getBody(customer.get('/notifications?limit=50'));

    const text = items.map(item => `${item.title}\n${item.body}`).join('\n');
    expect(text).not.toMatch(/{{|notifications\.|null|undefined| {2}|^ | $| \./m);
  });
});
