import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createPickupPoint, createPublishedListing } from '../../../test/factories/listings';
import { createOrderInStatus, getRemainingPortions, readOrder } from '../../../test/factories/orders';
import { addOrder } from '../../../test/factories/pickupSlots';
import { context, getTimeAfter, listNotificationKinds } from '../../../test/testServer';
import { orderTimedRules } from './jobs';

// The default window runs from 60 to 180 minutes after the start of the test.

const READY_AT_WINDOW_START = { listingFields: { preparationMinutes: 20 } };

async function applyOrderRules() {
  for (const rule of orderTimedRules) {
    await rule(context);
  }
}

/** Advances the clock and applies the rules twice at once, as two servers would. */
async function applyRulesAfter(minutes: number) {
  context.clock.advance(minutes * 60);
  await Promise.all([applyOrderRules(), applyOrderRules()]);
}

async function getLastChange({ customer, order }) {
  const { status, reason } = (await readOrder(customer, order)).statusChanges.at(-1);
  return [status, reason];
}

function buildWindowTimes(startMinutes: number, endMinutes: number) {
  return { windowFields: { startsAt: getTimeAfter(startMinutes), endsAt: getTimeAfter(endMinutes) } };
}

describe('an unanswered request', () => {
  it.each([
    [60, 180, 59, ['requested', null]],
    [60, 180, 60, ['cancelled', 'request_unanswered']],
    [0, 180, 29, ['requested', null]],
    [0, 180, 30, ['cancelled', 'request_unanswered']],
    [0, 20, 20, ['cancelled', 'request_unanswered']],
  ])('for a window from minute %i to %i is at minute %i %j', async (start, end, minutes, expectedChange) => {
    const scenario = await createOrderInStatus('requested', buildWindowTimes(start, end));

    await applyRulesAfter(minutes);

    expect(await getLastChange(scenario)).toEqual(expectedChange);
  });

  it('notifies both parties once', async () => {
    const { chef, customer } = await createOrderInStatus('requested');

    await applyRulesAfter(60);

    expect(await listNotificationKinds(customer.id)).toEqual(['order_cancelled']);
    expect(await listNotificationKinds(chef.id)).toEqual(['order_requested', 'order_cancelled']);
  });

  it('releases its portions once when cancel, decline and expiry race', async () => {
    const published = await createPublishedListing();
    await addOrder(published, 'accepted', { quantity: 3 });
    const { customer, order } = await addOrder(published);

    await Promise.all([
      customer.post(`/orders/${order.id}/cancel`),
      published.chef.post(`/orders/${order.id}/decline`),
      applyRulesAfter(60),
    ]);

    expect(await getRemainingPortions(published.pickupWindow.id)).toBe(2);
    expect((await readOrder(customer, order)).statusChanges).toHaveLength(2);
  });
});

describe('an order whose point is revoked', () => {
  it.each([
    [59, ['ready', null]],
    [60, ['cancelled', 'pickup_point_revoked']],
    [1000, ['cancelled', 'pickup_point_revoked']],
  ])('is at minute %i %j', async (minutes, expectedChange) => {
    const scenario = await createOrderInStatus('ready');
    await getBody(scenario.chef.post(`/pickup-points/${scenario.pickupPoint.id}/revoke`));

    await applyRulesAfter(minutes);

    expect(await getLastChange(scenario)).toEqual(expectedChange);
  });

  it('stays open once the chef has chosen a new point', async () => {
    const { chef, pickupPoint, ...scenario } = await createOrderInStatus('accepted');
    await getBody(chef.post(`/pickup-points/${pickupPoint.id}/revoke`));
    const pickupPointId = (await createPickupPoint(chef)).id;
    await getBody(chef.post(`/pickup-points/${pickupPoint.id}/move-listings`, { pickupPointId }));

    await applyRulesAfter(60);

    expect(await getLastChange(scenario)).toEqual(['accepted', null]);
  });
});

describe('after the window', () => {
  it.each([
    ['accepted', 239, 'accepted'],
    ['accepted', 241, 'no_show'],
    ['ready', 241, 'no_show'],
    ['handed_over', 119, 'handed_over'],
    ['handed_over', 120, 'completed'],
  ])('an order that is %s is at minute %i %s', async (status, minutes, expectedStatus) => {
    const scenario = await createOrderInStatus(status);

    await applyRulesAfter(minutes);

    expect(await getLastChange(scenario)).toEqual([expectedStatus, null]);
  });

  it('auto-completion records no confirmation by the customer', async () => {
    const { customer, order } = await createOrderInStatus('handed_over');

    await applyRulesAfter(120);

    expect(await readOrder(customer, order)).toMatchObject({ status: 'completed', customerConfirmedAt: null });
  });

  it('a no-show keeps its portions', async () => {
    const { pickupWindow } = await createOrderInStatus('accepted');

    await applyRulesAfter(241);

    expect(await getRemainingPortions(pickupWindow.id)).toBe(4);
  });

  it('a late run sends no_show and no stale reminder', async () => {
    const { customer } = await createOrderInStatus('accepted', {
      ...buildWindowTimes(300, 360),
      ...READY_AT_WINDOW_START,
    });

    await applyRulesAfter(1000);

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'no_show']);
  });

  it.each([
    [180 + 24 * 60 - 1, ['ready', null]],
    [180 + 24 * 60, ['cancelled', 'handoff_missing']],
  ])('a checked-in order is at minute %i %j', async (minutes, expectedChange) => {
    const scenario = await createOrderInStatus('ready');
    await getBody(scenario.customer.post(`/orders/${scenario.order.id}/check-in`));

    await applyRulesAfter(minutes);

    expect(await getLastChange(scenario)).toEqual(expectedChange);
  });
});

describe('almost ready', () => {
  it.each([
    [49, ['order_accepted']],
    [50, ['order_accepted', 'almost_ready']],
  ])('for a ready time at minute 60 gives at minute %i %j', async (minutes, expectedKinds) => {
    const { customer } = await createOrderInStatus('accepted', READY_AT_WINDOW_START);

    await applyRulesAfter(minutes);

    expect(await listNotificationKinds(customer.id)).toEqual(expectedKinds);
  });

  it('is followed by "ready", not repeated', async () => {
    const { chef, customer, order } = await createOrderInStatus('preparing', READY_AT_WINDOW_START);
    await applyRulesAfter(50);

    await chef.post(`/orders/${order.id}/ready`);

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'almost_ready', 'order_ready']);
  });

  it('is not sent while the order has no ready time', async () => {
    const { customer } = await createOrderInStatus('accepted', buildWindowTimes(0, 120));

    await applyRulesAfter(1);

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted']);
  });

  it('follows the estimate that the chef gives later', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted', buildWindowTimes(0, 120));
    await getBody(chef.put(`/orders/${order.id}/ready-time`, { readyAt: getTimeAfter(30) }));

    await applyRulesAfter(20);

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'ready_time_changed', 'almost_ready']);
  });
});

describe('the reminder', () => {
  it.each([
    [300, 239, ['order_accepted']],
    [300, 240, ['order_accepted', 'pickup_reminder']],
    [45, 1, ['order_accepted']],
  ])('for a window that starts at minute %i gives at minute %i %j', async (start, minutes, expectedKinds) => {
    const { customer } = await createOrderInStatus('accepted', buildWindowTimes(start, start + 60));

    await applyRulesAfter(minutes);

    expect(await listNotificationKinds(customer.id)).toEqual(expectedKinds);
  });
});
