import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { PIN } from '../../../test/factories/listings';
import { createOrderInStatus, readOrder } from '../../../test/factories/orders';
import {
  buildPosition,
  createSharedOrder,
  postShare,
  putPosition,
  stubRouteDuration,
} from '../../../test/factories/shares';
import { createCustomer } from '../../../test/factories/users';
import { openSocket } from '../../../test/socket';
import { advanceMinutes, context, listNotificationKinds } from '../../../test/testServer';
import { ApiError } from '../../infrastructure/apiError';

async function countNearbyNotifications(user) {
  return (await listNotificationKinds(user.id)).filter(kind => kind === 'nearby').length;
}

describe('PUT /shares/:id/position', () => {
  it('publishes the position to the two parties only', async () => {
    const { chef, customer, order, share } = await createSharedOrder({ position: null });
    const sockets = await Promise.all([chef, customer, await createCustomer()].map(user => openSocket(user)));

    await putPosition(customer, share, buildPosition(1000));

    const position = { ...buildPosition(1000), recordedAt: '2027-03-01T12:00:00.000Z' };
    const event = { type: 'share.position', payload: { shareId: share.id, orderId: order.id, position, etaSec: null } };
    expect(await Promise.all(sockets.map(socket => socket.listEvents('share.position')))).toEqual([
      [event],
      [event],
      [],
    ]);
  });

  it('answers the other party with 404', async () => {
    const { chef, share } = await createSharedOrder();

    expect((await putPosition(chef, share)).status).toBe(404);
  });
});

describe('nearby', () => {
  it('reaches each party once, also for simultaneous positions', async () => {
    const { chef, customer, share } = await createSharedOrder();

    await Promise.all([250, 240, 230].map(meters => getBody(putPosition(customer, share, buildPosition(meters)))));

    expect(await Promise.all([chef, customer].map(countNearbyNotifications))).toEqual([1, 1]);
  });

  it.each([
    [299, 300, 1],
    [301, 10, 0],
    [50, 301, 0],
  ])('at %i m with an accuracy of %i m is sent %i times', async (meters, accuracyMeters, expectedCount) => {
    const { chef } = await createSharedOrder({ position: buildPosition(meters, { accuracyMeters }) });

    expect(await countNearbyNotifications(chef)).toBe(expectedCount);
  });

  it('ignores the chef’s position', async () => {
    const { chef, order } = await createOrderInStatus('accepted');

    await putPosition(chef, await getBody(postShare(chef, order)), buildPosition(0));

    expect(await countNearbyNotifications(chef)).toBe(0);
  });

  it('is not sent for a revoked pin', async () => {
    const { chef, customer, pickupPoint, share } = await createSharedOrder();
    await getBody(chef.post(`/pickup-points/${pickupPoint.id}/revoke`));

    await putPosition(customer, share, buildPosition(50));

    expect(await countNearbyNotifications(customer)).toBe(0);
  });

  it('ignores a position that comes after the expiry', async () => {
    const { chef, customer, share } = await createSharedOrder();
    context.clock.advance(15 * 60);

    await putPosition(customer, share, buildPosition(50));

    expect(await countNearbyNotifications(chef)).toBe(0);
  });
});

describe('the ETA of a share', () => {
  it('is not computed during the request', async () => {
    const calculateRoute = stubRouteDuration(600);

    await createSharedOrder();

    expect(calculateRoute).not.toHaveBeenCalled();
  });

  it('is routed from the position to the pin in the share’s travel mode', async () => {
    const calculateRoute = stubRouteDuration(600.4);
    await createSharedOrder();

    await advanceMinutes(0);

    const from = { lat: buildPosition(2000).lat, lng: PIN.lng };
    expect(calculateRoute.mock.calls).toMatchObject([[{ from, to: PIN, mode: 'walk' }]]);
  });

  it('is the route’s duration in whole seconds', async () => {
    stubRouteDuration(600.4);
    const { chef, order } = await createSharedOrder();

    await advanceMinutes(0);

    expect((await readOrder(chef, order)).customerEtaSec).toBe(600);
  });

  it('is published when it is known', async () => {
    stubRouteDuration(600);
    const { chef } = await createSharedOrder();
    const socket = await openSocket(chef);

    await advanceMinutes(0);

    expect(await socket.listEvents('share.position')).toMatchObject([{ payload: { etaSec: 600 } }]);
  });

  it.each([
    [59, 1],
    [60, 2],
  ])('with a second position after %i seconds is computed %i times', async (seconds, routeCount) => {
    const calculateRoute = stubRouteDuration(600);
    const { customer, share } = await createSharedOrder();
    context.clock.advance(seconds);
    await getBody(putPosition(customer, share));

    await advanceMinutes(0);

    expect(calculateRoute).toHaveBeenCalledTimes(routeCount);
  });

  it('becomes null when routing fails', async () => {
    const calculateRoute = stubRouteDuration(600);
    const { chef, customer, order, share } = await createSharedOrder();
    await advanceMinutes(1);
    calculateRoute.mockRejectedValue(new ApiError('routing_unavailable', 'the router is saturated'));
    await getBody(putPosition(customer, share));

    await advanceMinutes(0);

    expect((await readOrder(chef, order)).customerEtaSec).toBeNull();
  });

  it('is erased when the point is revoked', async () => {
    stubRouteDuration(600);
    const { chef, customer, order, pickupPoint } = await createSharedOrder();
    await advanceMinutes(0);

    await getBody(chef.post(`/pickup-points/${pickupPoint.id}/revoke`));

    expect((await readOrder(customer, order)).customerEtaSec).toBeNull();
  });
});
