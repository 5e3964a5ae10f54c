import { expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { PIN } from '../../../test/factories/listings';
import { createOrderInStatus } from '../../../test/factories/orders';
import { createImage } from '../../../test/factories/photos';
import { context } from '../../../test/testServer';
import { createPhoto } from '../photos/service';
import { createPickupPoint } from '../pickupPoints/service';
import { createRating } from '../ratings/service';
import { createReport } from '../reports/service';

const POINT_FIELDS = { label: 'Side gate', instructions: '', precisionMode: 'after_accept', ...PIN };

it.each([
  ['pickup point', caller => createPickupPoint(caller, POINT_FIELDS)],
  ['photo', async caller => createPhoto(caller, 'avatar', await createImage().jpeg().toBuffer())],
  ['rating', (caller, order) => createRating(caller, order.id, { stars: 5 })],
  ['report', (caller, order) => createReport(caller, { targetType: 'order', targetId: order.id, category: 'other' })],
])('refuses a %s whose request was authenticated before the deletion', async (_resource, createResource) => {
  const { customer, order } = await createOrderInStatus('completed');
  const caller = { ...context, userId: customer.id, isChef: true };

  await getBody(customer.delete('/me'));

  await expect(createResource(caller, order)).rejects.toMatchObject({ code: 'unauthenticated' });
});
