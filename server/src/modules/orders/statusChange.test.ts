import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createOrderInStatus, getRemainingPortions } from '../../../test/factories/orders';
import { createPhoto } from '../../../test/factories/photos';
import { createCustomer } from '../../../test/factories/users';
import { openSocket } from '../../../test/socket';
import { context, getTimeAfter, listNotificationKinds } from '../../../test/testServer';

describe('status changes', () => {
  it('records the time, actor and reason of each', async () => {
    const { chef, order } = await createOrderInStatus('accepted');
    context.clock.advance(60);

    const response = await chef.post(`/orders/${order.id}/cancel`, { reason: 'The oven broke' });

    expect(response.data.statusChanges).toEqual([
      { status: 'requested', actor: 'customer', reason: null, createdAt: '2027-03-01T12:00:00.000+00:00' },
      { status: 'accepted', actor: 'chef', reason: null, createdAt: '2027-03-01T12:00:00.000+00:00' },
      { status: 'cancelled', actor: 'chef', reason: 'The oven broke', createdAt: '2027-03-01T12:01:00.000+00:00' },
    ]);
  });

  it('notifies the customer along the main flow', async () => {
    const { customer } = await createOrderInStatus('completed');

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'almost_ready', 'handed_over']);
  });

  it('completes with both confirmations and the handoff photo', async () => {
    const { order } = await createOrderInStatus('completed');

    expect(order).toMatchObject({
      status: 'completed',
      chefConfirmedAt: '2027-03-01T12:00:00.000+00:00',
      customerConfirmedAt: '2027-03-01T12:00:00.000+00:00',
      handoffPhotoUrl: expect.stringMatching(/^\/photos\//),
    });
  });

  it.each([
    ['requested', 'chef', 'prepare', 'invalid_transition'],
    ['requested', 'chef', 'cancel', 'invalid_transition'],
    ['requested', 'customer', 'accept', 'forbidden'],
    ['requested', 'customer', 'check-in', 'invalid_transition'],
    ['accepted', 'chef', 'accept', 'invalid_transition'],
    ['accepted', 'chef', 'decline', 'invalid_transition'],
    ['accepted', 'chef', 'check-in', 'forbidden'],
    ['accepted', 'customer', 'cancel', 'validation_failed'],
    ['ready', 'customer', 'cancel', 'invalid_transition'],
    ['ready', 'customer', 'confirm', 'invalid_transition'],
    ['handed_over', 'chef', 'confirm', 'forbidden'],
  ])('refuses on a %s order the %s’s %s with %s', async (status, role, action, code) => {
    const scenario = await createOrderInStatus(status);

    const response = await scenario[role].post(`/orders/${scenario.order.id}/${action}`);

    expect(response.data.error.code).toBe(code);
  });

  it('answers 404 to a stranger’s action', async () => {
    const { order } = await createOrderInStatus('requested');
    const stranger = await createCustomer();

    expect((await stranger.post(`/orders/${order.id}/cancel`)).status).toBe(404);
  });

  it.each([
    ['chef', 'decline'],
    ['customer', 'cancel'],
  ])('releases the portions on the %s’s %s of a request, which needs no reason', async (role, action) => {
    const scenario = await createOrderInStatus('requested', { orderFields: { quantity: 2 } });

    await scenario[role].post(`/orders/${scenario.order.id}/${action}`);

    expect(await getRemainingPortions(scenario.pickupWindow.id)).toBe(5);
  });

  it('notifies the chef of the customer’s cancellation', async () => {
    const { chef, customer, order } = await createOrderInStatus('preparing');

    await customer.post(`/orders/${order.id}/cancel`, { reason: 'Stuck at work' });

    expect(await listNotificationKinds(chef.id)).toEqual(['order_requested', 'order_cancelled']);
  });

  it('refuses a handoff photo of another purpose', async () => {
    const { chef, order } = await createOrderInStatus('ready');
    const photo = await createPhoto(chef, 'listing');

    const response = await chef.post(`/orders/${order.id}/handoff`, { photoId: photo.id });

    expect(response.data.error.field).toBe('photoId');
  });

  it('publishes the new version to the two parties only', async () => {
    const { chef, customer, order } = await createOrderInStatus('requested');
    const sockets = await Promise.all([chef, customer, await createCustomer()].map(user => openSocket(user)));

    await chef.post(`/orders/${order.id}/accept`);

    const event = { type: 'order.status', payload: { orderId: order.id, status: 'accepted', version: 2 } };
    expect(await Promise.all(sockets.map(socket => socket.listEvents('order.status')))).toEqual([[event], [event], []]);
  });
});

describe('ready time', () => {
  it.each([
    [0, 20, '13:00'],
    [50, 20, '13:10'],
  ])('on acceptance after %i minutes with preparationMinutes %s is %s', async (minutes, preparationMinutes, time) => {
    const { chef, order } = await createOrderInStatus('requested', { listingFields: { preparationMinutes } });
    context.clock.advance(minutes * 60);

    const response = await chef.post(`/orders/${order.id}/accept`);

    expect(response.data.readyAt).toBe(`2027-03-01T${time}:00.000+00:00`);
  });

  it('is null on acceptance without preparationMinutes', async () => {
    const { order } = await createOrderInStatus('accepted');

    expect(order.readyAt).toBeNull();
  });

  it('notifies the customer once of a change that is sent twice', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');
    await getBody(chef.put(`/orders/${order.id}/ready-time`, { readyAt: getTimeAfter(90) }));

    await getBody(chef.put(`/orders/${order.id}/ready-time`, { readyAt: getTimeAfter(90) }));

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'ready_time_changed']);
  });

  it.each([-6, 241])('refuses a time %i minutes from now', async minutes => {
    const { chef, order } = await createOrderInStatus('accepted');

    const response = await chef.put(`/orders/${order.id}/ready-time`, { readyAt: getTimeAfter(minutes) });

    expect(response.data.error.field).toBe('readyAt');
  });

  it('cannot change once the order is ready', async () => {
    const { chef, order } = await createOrderInStatus('ready');

    expect((await chef.put(`/orders/${order.id}/ready-time`, { readyAt: getTimeAfter(90) })).status).toBe(409);
  });
});

describe('check-in', () => {
  it('keeps the first time when it is repeated', async () => {
    const { customer, order } = await createOrderInStatus('accepted');
    await getBody(customer.post(`/orders/${order.id}/check-in`));
    context.clock.advance(60);

    const response = await customer.post(`/orders/${order.id}/check-in`);

    expect(response.data.checkedInAt).toBe('2027-03-01T12:00:00.000+00:00');
  });

  it('notifies the chef once when it is repeated', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');
    await getBody(customer.post(`/orders/${order.id}/check-in`));
    context.clock.advance(60);

    await customer.post(`/orders/${order.id}/check-in`);

    expect(await listNotificationKinds(chef.id)).toEqual(['order_requested', 'checked_in']);
  });
});
