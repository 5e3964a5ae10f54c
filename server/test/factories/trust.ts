import { getBody } from '../client';
import { createPublishedListing } from './listings';
import { advanceOrder, createOrderInStatus, postOrder } from './orders';
import { createPhoto } from './photos';
import { createCustomer } from './users';

export function postRating(user, order, fields = {}) {
  return user.post(`/orders/${order.id}/rating`, { stars: 5, ...fields });
}

export async function createRatedOrder(fields = {}) {
  const scenario = await createOrderInStatus('completed');
  return { ...scenario, rating: await getBody(postRating(scenario.customer, scenario.order, fields)) };
}

/** A chef with one customer for each entry, who rates one completed order for each number in it. */
export async function createRatedChef(starsByCustomer: number[][]) {
  const { chef, listing } = await createPublishedListing({ windowFields: { portions: 50 } });
  const ratings = await Promise.all(
    starsByCustomer.map(async starValues => {
      const customer = await createCustomer();
      return Promise.all(
        starValues.map(async stars => {
          const order = await getBody(postOrder(customer, listing));
          await advanceOrder({ chef, customer, order }, 'completed');
          return getBody(postRating(customer, order, { stars, comment: 'Tasty' }));
        }),
      );
    }),
  );
  return { chef, ratings: ratings.flat() };
}

export function postReport(user, targetType: string, target, fields = {}) {
  return user.post('/reports', { targetType, targetId: target.id, category: 'other', ...fields });
}

export function createReport(user, targetType: string, target, fields = {}) {
  return getBody(postReport(user, targetType, target, fields));
}

export function postResolution(moderator, report, resolution: string, reason?: string) {
  return moderator.post(`/moderation/reports/${report.id}/resolve`, { resolution, reason });
}

export async function requestVerification(chef, pickupPoint) {
  const { id: photoId } = await createPhoto(chef, 'verification');
  return getBody(chef.post(`/pickup-points/${pickupPoint.id}/verification`, { photoId }));
}

export function createMessage(user, order, body = 'Hello') {
  return getBody(user.post(`/orders/${order.id}/messages`, { body }));
}

export async function listItems(user, path: string, params = {}) {
  return (await getBody(user.get(path, { params }))).items;
}
