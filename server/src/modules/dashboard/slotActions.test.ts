import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { buildWindow } from '../../../test/factories/listings';
import { readOrder } from '../../../test/factories/orders';
import { addListing, addOrder, createPickupSlot } from '../../../test/factories/pickupSlots';
import { createChef } from '../../../test/factories/users';
import { context, getTimeAfter, listNotificationKinds } from '../../../test/testServer';

function postSlotAction({ chef, slotKey }, action: string, fields = {}) {
  return getBody(
    chef.post(`/pickup-slots/${action}`, { ...slotKey, ...fields }, { headers: { 'idempotency-key': 'key' } }),
  );
}

describe('changing the status of a slot', () => {
  it('accepts each order with its listing’s ready time', async () => {
    const slot = await createPickupSlot({ listingFields: { preparationMinutes: 10 } });
    const shortPreparation = await addOrder(slot);
    const longPreparation = await addOrder(await addListing(slot, { preparationMinutes: 90 }));

    await postSlotAction(slot, 'accept');

    expect((await readOrder(slot.chef, shortPreparation.order)).readyAt).toBe('2027-03-01T13:00:00.000+00:00');
    expect((await readOrder(slot.chef, longPreparation.order)).readyAt).toBe('2027-03-01T13:30:00.000+00:00');
  });

  it('skips an order that has a note', async () => {
    const slot = await createPickupSlot();
    const withoutNote = await addOrder(slot);
    const withNote = await addOrder(slot, 'requested', { note: 'No nuts' });

    expect(await postSlotAction(slot, 'accept')).toEqual({
      updatedOrderIds: [withoutNote.order.id],
      skippedOrders: [{ orderId: withNote.order.id, reason: 'has_note' }],
    });
  });

  it('does not change the orders of another slot', async () => {
    const slot = await createPickupSlot();
    await addOrder(await addListing(slot, { windows: [buildWindow({ endsAt: getTimeAfter(120) })] }));

    expect(await postSlotAction(slot, 'accept')).toEqual({ updatedOrderIds: [], skippedOrders: [] });
  });

  it('accepts nothing at a revoked point', async () => {
    const slot = await createPickupSlot();
    const { order } = await addOrder(slot);
    await getBody(slot.chef.post(`/pickup-points/${slot.pickupPoint.id}/revoke`));

    expect((await postSlotAction(slot, 'accept')).skippedOrders).toEqual([
      { orderId: order.id, reason: 'pickup_point_revoked' },
    ]);
  });

  it('reports orders in an earlier status as skipped, and omits those in a later one', async () => {
    const slot = await createPickupSlot();
    const requested = await addOrder(slot, 'requested');
    const accepted = await addOrder(slot, 'accepted', { note: 'No nuts' });
    await addOrder(slot, 'ready');

    expect(await postSlotAction(slot, 'prepare')).toEqual({
      updatedOrderIds: [accepted.order.id],
      skippedOrders: [{ orderId: requested.order.id, reason: 'invalid_transition' }],
    });
  });

  it('notifies as the single action does', async () => {
    const slot = await createPickupSlot();
    const { customer } = await addOrder(slot, 'preparing');

    await postSlotAction(slot, 'ready');

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'almost_ready']);
  });

  it('answers another chef with 404', async () => {
    const { slotKey } = await createPickupSlot();
    const otherChef = await createChef();

    expect((await otherChef.post('/pickup-slots/accept', slotKey)).status).toBe(404);
  });
});

describe('delaying a slot', () => {
  it.each([
    [0, null, '13:20'],
    [0, 75, '13:35'],
    [90, null, '13:50'],
  ])(
    'of 13:00 by 20 minutes, at minute %i with preparationMinutes %s, sets readyAt to %s',
    async (minutes, preparationMinutes, time) => {
      const slot = await createPickupSlot({ listingFields: { preparationMinutes } });
      const { order } = await addOrder(slot, 'preparing');
      context.clock.advance(minutes * 60);

      await postSlotAction(slot, 'delay', { delayMinutes: 20 });

      expect((await readOrder(slot.chef, order)).readyAt).toBe(`2027-03-01T${time}:00.000+00:00`);
    },
  );

  it('applies a repeated request once', async () => {
    const slot = await createPickupSlot();
    const { customer, order } = await addOrder(slot, 'accepted');
    await postSlotAction(slot, 'delay', { delayMinutes: 10 });

    const result = await postSlotAction(slot, 'delay', { delayMinutes: 10 });

    expect(result.updatedOrderIds).toEqual([order.id]);
    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'ready_time_changed']);
  });

  it.each([
    ['requested', 0],
    ['accepted', 220],
  ])('skips an order that is %s at minute %i', async (status, minutes) => {
    const slot = await createPickupSlot();
    const { order } = await addOrder(slot, status);
    context.clock.advance(minutes * 60);

    const result = await postSlotAction(slot, 'delay', { delayMinutes: 30 });

    expect(result.skippedOrders).toEqual([{ orderId: order.id, reason: 'invalid_transition' }]);
  });
});

describe('messaging a slot', () => {
  it('reports the requests, whose chat is not open', async () => {
    const slot = await createPickupSlot();
    const accepted = await addOrder(slot, 'accepted');
    const requested = await addOrder(slot);

    expect(await postSlotAction(slot, 'message', { body: 'Bring a bag' })).toEqual({
      updatedOrderIds: [accepted.order.id],
      skippedOrders: [{ orderId: requested.order.id, reason: 'chat_closed' }],
    });
  });

  it('gives a customer one message for a repeated request', async () => {
    const slot = await createPickupSlot();
    const { customer, order } = await addOrder(slot, 'accepted');
    await postSlotAction(slot, 'message', { body: 'Bring a bag' });

    await postSlotAction(slot, 'message', { body: 'Bring a bag' });

    expect((await getBody(customer.get(`/orders/${order.id}/messages`))).items).toMatchObject([
      { body: 'Bring a bag' },
    ]);
  });
});
