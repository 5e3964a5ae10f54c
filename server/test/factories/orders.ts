import { randomUUID } from 'node:crypto';
import { getBody } from '../client';
import { context } from '../testServer';
import { createPublishedListing } from './listings';
import { createPhoto } from './photos';
import { createCustomer } from './users';

const MAIN_FLOW_STATUSES = ['requested', 'accepted', 'preparing', 'ready', 'handed_over', 'completed'];

export function postOrder(customer, listing, fields = {}, idempotencyKey = randomUUID()) {
  return customer.post(
    '/orders',
    { windowId: listing.windows[0].id, quantity: 1, expectedPriceMinor: listing.priceMinor, ...fields },
    { headers: { 'idempotency-key': idempotencyKey } },
  );
}

/** Takes the order along the main flow until it has the status. */
export async function advanceOrder({ chef, customer, order }, status: string) {
  const path = `/orders/${order.id}`;
  const steps = [
    () => chef.post(`${path}/accept`),
    () => chef.post(`${path}/prepare`),
    () => chef.post(`${path}/ready`),
    async () => chef.post(`${path}/handoff`, { photoId: (await createPhoto(chef, 'handoff')).id }),
    () => customer.post(`${path}/confirm`),
  ];
  let currentOrder = order;
  for (const step of steps.slice(MAIN_FLOW_STATUSES.indexOf(order.status), MAIN_FLOW_STATUSES.indexOf(status))) {
    currentOrder = await getBody(step());
  }
  return currentOrder;
}

/** A new chef, listing and customer, with an order in a status of the main flow. */
export async function createOrderInStatus(
  status: string,
  { orderFields = {}, customerFields = {}, ...listingOptions } = {},
) {
  const published = await createPublishedListing(listingOptions);
  const customer = await createCustomer(customerFields);
  const order = await getBody(postOrder(customer, published.listing, orderFields));
  return { ...published, customer, order: await advanceOrder({ chef: published.chef, customer, order }, status) };
}

export async function getRemainingPortions(windowId: string) {
  const { portions, portionsTaken } = await context.database
    .selectFrom('pickupWindows')
    .selectAll()
    .where('id', '=', windowId)
    .executeTakeFirstOrThrow();
  return portions - portionsTaken;
}

export function readOrder(user, order) {
  return getBody(user.get(`/orders/${order.id}`));
}
