import { randomUUID } from 'node:crypto';
import { insertPhoto } from '../../src/modules/photos/repository';
import { getBody } from '../client';
import { createOrderInStatus } from '../factories/orders';
import { insertOrderReport } from '../factories/reportRows';
import { createModerator } from '../factories/users';
import { context } from '../testServer';

async function insertPhotoRow(owner, purpose) {
  const id = randomUUID();
  await insertPhoto(context.database, { id, ownerId: owner.id, purpose, createdAt: context.clock.now() });
  return id;
}

/** The callers and the ids of existing rows with which a request to the path gets past its access checks. */
export async function createRouteFixture(path: string) {
  const { chef, customer, order, listing, pickupPoint, pickupWindow } = await createOrderInStatus('accepted');
  const [share, report, notifications, ...photoIds] = await Promise.all([
    getBody(customer.post(`/orders/${order.id}/shares`, { durationMinutes: 15, travelMode: 'walk' })),
    insertOrderReport({ customer, chef, order }),
    getBody(customer.get('/notifications')),
    ...['listing', 'avatar', 'verification', 'handoff'].map(purpose => insertPhotoRow(chef, purpose)),
  ]);
  const idByResource = {
    orders: order.id,
    listings: listing.id,
    'pickup-points': pickupPoint.id,
    shares: share.id,
    reports: report.id,
    notifications: notifications.items[0].id,
    photos: photoIds[0],
  };
  const resourceName = /([\w-]+)\/{id}/.exec(path)?.[1];

  return {
    callers: path.startsWith('/moderation') ? [await createModerator()] : [chef, chef, customer],
    idsByField: {
      id: [idByResource[resourceName] ?? chef.id],
      pickupPointId: [pickupPoint.id],
      windowId: [pickupWindow.id],
      photoId: photoIds,
      targetId: [order.id, listing.id, chef.id],
      token: [share.url.split('/').at(-1)],
    },
  };
}
