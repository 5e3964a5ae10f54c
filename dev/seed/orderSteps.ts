import { randomUUID } from 'node:crypto';
import type { CreateOrderRequest, Listing, Order, OrderStatus } from '@porchplate/contract';
import { uploadPhoto, type SeedUser } from './seedClient';
import { renderCover } from './seedPhotos';

const MAIN_FLOW_STATUSES: OrderStatus[] = ['requested', 'accepted', 'preparing', 'ready', 'handed_over', 'completed'];

export interface OrderParties {
  chef: SeedUser;
  customer: SeedUser;
}

/** Orders one portion of the listing's first window, unless fields says otherwise. */
export async function createOrder(
  customer: SeedUser,
  listing: Listing,
  fields: Partial<CreateOrderRequest> = {},
): Promise<Order> {
  const body = { windowId: listing.windows[0]?.id, quantity: 1, expectedPriceMinor: listing.priceMinor, ...fields };
  const { data } = await customer.api.post<Order>('/orders', body, { headers: { 'Idempotency-Key': randomUUID() } });
  return data;
}

/** Takes the order along the main flow until it has the status. */
export async function advanceOrder(
  { chef, customer }: OrderParties,
  order: Order,
  status: OrderStatus,
  handoffPhoto?: Buffer,
): Promise<Order> {
  const path = `/orders/${order.id}`;
  const steps = [
    () => chef.api.post(`${path}/accept`),
    () => chef.api.post(`${path}/prepare`),
    () => chef.api.post(`${path}/ready`),
    async () =>
      chef.api.post(`${path}/handoff`, {
        photoId: await uploadPhoto(chef, 'handoff', handoffPhoto ?? (await renderCover('plate'))),
      }),
    () => customer.api.post(`${path}/confirm`),
  ];
  let currentOrder = order;
  for (const step of steps.slice(MAIN_FLOW_STATUSES.indexOf(order.status), MAIN_FLOW_STATUSES.indexOf(status))) {
    currentOrder = (await step()).data;
  }
  return currentOrder;
}
