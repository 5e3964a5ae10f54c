import { getBody } from '../client';
import { createListing, createPublishedListing } from './listings';
import { advanceOrder, postOrder } from './orders';
import { createCustomer } from './users';

/** A new customer's order of the listing, in a status of the main flow. */
export async function addOrder({ chef, listing }, status = 'requested', fields = {}) {
  const customer = await createCustomer();
  const order = await getBody(postOrder(customer, listing, fields));
  return { customer, order: await advanceOrder({ chef, customer, order }, status) };
}

/** A published listing with 50 portions, and the key of its pickup slot. */
export async function createPickupSlot({ windowFields = {}, ...options } = {}) {
  const published = await createPublishedListing({ ...options, windowFields: { portions: 50, ...windowFields } });
  const { startsAt, endsAt } = published.pickupWindow;
  return { ...published, slotKey: { pickupPointId: published.pickupPoint.id, startsAt, endsAt } };
}

/** Another listing at the same pickup point. */
export async function addListing({ chef, pickupPoint }, fields) {
  return { chef, listing: await createListing(chef, pickupPoint.id, fields) };
}
