import { vi } from 'vitest';
import { anonymous, getBody } from '../client';
import { context } from '../testServer';
import { METERS_PER_LATITUDE_DEGREE, PIN } from './listings';
import { createOrderInStatus } from './orders';

/** A position due north of the default pin. */
export function buildPosition(distanceMeters: number, fields = {}) {
  const lat = Number((PIN.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE).toFixed(6));
  return { lat, lng: PIN.lng, accuracyMeters: 10, ...fields };
}

export function postShare(user, order, fields = {}) {
  return user.post(`/orders/${order.id}/shares`, { durationMinutes: 15, travelMode: 'walk', ...fields });
}

export function putPosition(user, share, position = buildPosition(2000)) {
  return user.put(`/shares/${share.id}/position`, position);
}

/** An order whose customer has a 15-minute share, with a position unless that is null. */
export async function createSharedOrder({ status = 'accepted', position = buildPosition(2000), ...orderOptions } = {}) {
  const scenario = await createOrderInStatus(status, orderOptions);
  const share = await getBody(postShare(scenario.customer, scenario.order));
  if (position) {
    await getBody(putPosition(scenario.customer, share, position));
  }
  return { ...scenario, share };
}

export function getSharePage(share, headers = {}) {
  return anonymous.get(new URL(share.url).pathname, { headers });
}

/** Makes every route take durationSec, and returns the spy. */
export function stubRouteDuration(durationSec: number) {
  return vi
    .spyOn(context.router, 'calculateRoute')
    .mockResolvedValue({ durationSec, distanceMeters: 2400, geometry: [], maneuvers: [] });
}
