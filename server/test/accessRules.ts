import { anonymous, getBody } from './client';
import { buildListing, createListing, createPickupPoint, PIN } from './factories/listings';
import { createImage, createPhoto } from './factories/photos';
import { buildPosition, postShare, stubRouteDuration } from './factories/shares';
import { createReport, listItems, requestVerification } from './factories/trust';
import { context } from './testServer';

/** The stranger is another chef. The customer and the chef are the parties of the scenario's order. */
export const CALLER_NAMES = ['anonymous', 'stranger', 'customer', 'chef', 'moderator'];

// The expected statuses, in the order of CALLER_NAMES.
const allowEveryone = status => [status, status, status, status, status];
const allowUsers = status => [401, status, status, status, status];
const allowParties = status => [401, 404, status, status, 404];
const allowOrderCustomer = status => [401, 404, status, 403, 404];
const allowOrderChef = status => [401, 404, 403, status, 404];
const allowOwningCustomer = status => [401, 404, status, 404, 404];
const allowOwningChef = status => [401, 404, 404, status, 404];
const allowOwnerWithChefRole = status => [401, 404, 403, status, 403];
const allowModerator = status => [401, 403, 403, 403, status];

const COORDINATES = `${PIN.lat},${PIN.lng}`;
const DISCOVER_QUERY = { params: { ...PIN, maxDistanceKm: 3 } };
const NEW_POINT = { label: 'Gate', instructions: '', precisionMode: 'always', ...PIN };
const IDEMPOTENCY_HEADERS = { 'idempotency-key': 'access-test' };

// Each of these returns the path parameters and the axios options of a request.
const targetOrder =
  data =>
  ({ order }) => ({ id: order.id, data });
const targetPoint =
  data =>
  ({ pickupPoint }) => ({ id: pickupPoint.id, data });
const targetListing =
  data =>
  ({ listing }) => ({ id: listing.id, data });
const targetChef = ({ chef }) => ({ id: chef.id });
const targetBadge = ({ chef }) => ({ id: chef.id, badge: 'verified_id' });
const targetBystander = ({ bystander }) => ({ id: bystander.id });
const targetSlot =
  fields =>
  ({ pickupPoint, pickupWindow: { startsAt, endsAt } }) => ({
    data: { pickupPointId: pickupPoint.id, startsAt, endsAt, ...fields },
  });
const targetShare =
  data =>
  async ({ customer, order }) => ({ id: (await getBody(postShare(customer, order))).id, data });
const targetNotification = async ({ customer }) => ({ id: (await listItems(customer, '/notifications'))[0].id });
const targetReport =
  data =>
  async ({ customer, order }) => ({ id: (await createReport(customer, 'order', order)).id, data });
const targetPendingPoint =
  data =>
  async ({ chef, pickupPoint }) => ({
    pickupPointId: (await requestVerification(chef, pickupPoint)).id,
    data,
  });

async function buildUpload() {
  const data = new FormData();
  data.append('file', new Blob([await createImage().jpeg().toBuffer()]), 'photo.jpg');
  return { params: { purpose: 'avatar' }, data };
}

async function buildSignIn({ bystander: { email } }) {
  await getBody(anonymous.post('/auth/code', { email }));
  return { data: { email, code: /\d{6}/.exec(context.mailer.mails.at(-1).text)[0] } };
}

function buildRouteRequest() {
  stubRouteDuration(60);
  return { params: { from: COORDINATES, to: COORDINATES, mode: 'walk' } };
}

/**
 * [route, expected statuses, request builder, options]. The options are the orderStatus of the scenario, and
 * isExclusive for a route that several callers may call but only one can call with the same request.
 */
// prettier-ignore
export const ACCESS_RULES = [
  ['GET /openapi.json', allowEveryone(200)],
  ['GET /health', allowEveryone(200)],
  ['GET /health/live', allowEveryone(200)],
  ['POST /auth/code', allowEveryone(204), () => ({ data: { email: 'new@example.com' } })],
  ['POST /auth/verify', allowEveryone(200), buildSignIn, { isExclusive: true }],
  ['POST /auth/sign-out', allowUsers(204)],
  ['GET /me', allowUsers(200)],
  ['PUT /me', allowUsers(200), () => ({ data: { displayName: 'Alex', isChef: true } })],
  ['PATCH /me/settings', allowUsers(200), () => ({ data: { language: 'es' } })],
  ['DELETE /me', allowUsers(204)],
  ['POST /photos', allowUsers(201), buildUpload],
  ['GET /photos/{id}', allowParties(200), ({ order }) => ({ url: order.handoffPhotoUrl }), { orderStatus: 'handed_over' }],
  ['GET /photos/{id}', [401, 404, 404, 200, 200], ({ chef }) => createPhoto(chef, 'verification')],
  ['GET /photos/{id}', allowEveryone(200), ({ chef }) => createPhoto(chef, 'listing')],

  ['GET /pickup-points', allowUsers(200)],
  ['POST /pickup-points', [401, 201, 403, 201, 403], () => ({ data: NEW_POINT })],
  ['GET /pickup-points/{id}', allowOwningChef(200), targetPoint()],
  ['PATCH /pickup-points/{id}', allowOwningChef(200), targetPoint({ label: 'Porch' })],
  ['POST /pickup-points/{id}/revoke', allowOwningChef(200), targetPoint()],
  ['POST /pickup-points/{id}/move-listings', allowOwningChef(200), async ({ chef, pickupPoint }) =>
    ({ id: pickupPoint.id, data: { pickupPointId: (await createPickupPoint(chef)).id } })],
  ['POST /pickup-points/{id}/verification', allowOwningChef(200), async ({ chef, pickupPoint }) =>
    ({ id: pickupPoint.id, data: { photoId: (await createPhoto(chef, 'verification')).id } })],
  ['GET /me/listings', allowUsers(200)],
  ['POST /listings', allowOwnerWithChefRole(201), ({ pickupPoint }) => ({ data: buildListing(pickupPoint.id) })],
  ['GET /listings/{id}', allowUsers(200), targetListing()],
  ['GET /listings/{id}', allowOwningChef(200), ({ chef, pickupPoint }) =>
    createListing(chef, pickupPoint.id, { published: false }).then(({ id }) => ({ id }))],
  ['PATCH /listings/{id}', allowOwningChef(200), targetListing({ name: 'Risotto' })],
  ['DELETE /listings/{id}', allowOwningChef(204), targetListing(), { orderStatus: 'completed' }],
  ['POST /listings/{id}/windows/{windowId}/repeat', allowOwningChef(201), ({ listing, pickupWindow }) =>
    ({ id: listing.id, windowId: pickupWindow.id, data: { weekCount: 1 } })],
  ['GET /listings', allowUsers(200), () => DISCOVER_QUERY],
  ['GET /listings/alternatives', allowUsers(200), () => DISCOVER_QUERY],
  ['GET /chefs/{id}', allowUsers(200), targetChef],
  ['GET /follows', allowUsers(200)],
  ['PUT /follows/{id}', allowUsers(204), targetBystander],
  ['DELETE /follows/{id}', allowUsers(204), targetBystander],

  ['POST /orders', [401, 201, 201, 403, 201], ({ listing, pickupWindow }) =>
    ({ headers: IDEMPOTENCY_HEADERS, data: { windowId: pickupWindow.id, quantity: 1, expectedPriceMinor: listing.priceMinor } })],
  ['GET /orders', allowUsers(200), () => ({ params: { role: 'customer' } })],
  ['GET /orders/{id}', allowParties(200), targetOrder()],
  ['POST /orders/{id}/accept', allowOrderChef(200), targetOrder(), { orderStatus: 'requested' }],
  ['POST /orders/{id}/decline', allowOrderChef(200), targetOrder({}), { orderStatus: 'requested' }],
  ['POST /orders/{id}/prepare', allowOrderChef(200), targetOrder()],
  ['POST /orders/{id}/ready', allowOrderChef(200), targetOrder(), { orderStatus: 'preparing' }],
  ['PUT /orders/{id}/ready-time', allowOrderChef(200), ({ order }) => ({ id: order.id, data: { readyAt: order.startsAt } })],
  ['POST /orders/{id}/handoff', allowOrderChef(200), async ({ chef, order }) =>
    ({ id: order.id, data: { photoId: (await createPhoto(chef, 'handoff')).id } }), { orderStatus: 'ready' }],
  ['POST /orders/{id}/cancel', allowParties(200), targetOrder({ reason: 'Ill' }), { isExclusive: true }],
  ['POST /orders/{id}/check-in', allowOrderCustomer(200), targetOrder()],
  ['POST /orders/{id}/confirm', allowOrderCustomer(200), targetOrder(), { orderStatus: 'handed_over' }],
  ['POST /orders/{id}/rating', allowOrderCustomer(201), targetOrder({ stars: 5 }), { orderStatus: 'completed' }],
  ['GET /dashboard', [401, 200, 403, 200, 403]],
  ['POST /pickup-slots/accept', allowOwnerWithChefRole(200), targetSlot()],
  ['POST /pickup-slots/prepare', allowOwnerWithChefRole(200), targetSlot()],
  ['POST /pickup-slots/ready', allowOwnerWithChefRole(200), targetSlot()],
  ['POST /pickup-slots/delay', allowOwnerWithChefRole(200), targetSlot({ delayMinutes: 10 })],
  ['POST /pickup-slots/message', allowOwnerWithChefRole(200), targetSlot({ body: 'Hello' })],
  ['GET /orders/{id}/messages', allowParties(200), targetOrder()],
  ['POST /orders/{id}/messages', allowParties(201), targetOrder({ body: 'Hello' })],
  ['POST /orders/{id}/messages/read', allowParties(204), targetOrder()],

  ['POST /orders/{id}/shares', allowParties(201), targetOrder({ durationMinutes: 15, travelMode: 'walk' })],
  ['GET /shares', allowUsers(200)],
  ['PUT /shares/{id}/position', allowOwningCustomer(204), targetShare(buildPosition(2000))],
  ['DELETE /shares/{id}', allowOwningCustomer(204), targetShare()],
  ['GET /live/{token}', allowEveryone(200), () => ({ token: 'unknown' })],
  ['GET /geo/resolve', allowUsers(200), () => ({ params: { q: 'London' } })],
  ['GET /geo/reverse', allowUsers(200), () => ({ params: { position: COORDINATES } })],
  ['GET /route/eta', allowUsers(200), buildRouteRequest],

  ['GET /notifications', allowUsers(200)],
  ['GET /notifications/unread-count', allowUsers(200)],
  ['POST /notifications/read', allowUsers(204)],
  ['GET /notifications/{id}', allowOwningCustomer(200), targetNotification],
  ['POST /notifications/{id}/read', allowOwningCustomer(204), targetNotification],
  // An authenticated request without a WebSocket upgrade is malformed.
  ['GET /events', allowUsers(400)],

  ['POST /reports', allowParties(201), ({ order }) => ({ data: { targetType: 'order', targetId: order.id, category: 'other' } })],
  ['GET /blocks', allowUsers(200)],
  ['PUT /blocks/{id}', allowUsers(204), targetBystander],
  ['DELETE /blocks/{id}', allowUsers(204), targetBystander],
  ['GET /moderation/verifications', allowModerator(200)],
  ['POST /moderation/verifications/{pickupPointId}/approve', allowModerator(200), targetPendingPoint(PIN)],
  ['POST /moderation/verifications/{pickupPointId}/reject', allowModerator(200), targetPendingPoint({ reason: 'Too dark' })],
  ['GET /moderation/badge-proposals', allowModerator(200)],
  ['GET /moderation/users', allowModerator(200), () => ({ params: { q: 'Priya' } })],
  ['PUT /moderation/users/{id}/badges/{badge}', allowModerator(200), targetBadge],
  ['DELETE /moderation/users/{id}/badges/{badge}', allowModerator(200), targetBadge],
  ['GET /moderation/reports', allowModerator(200)],
  ['GET /moderation/reports/{id}', allowModerator(200), targetReport()],
  ['POST /moderation/reports/{id}/resolve', allowModerator(204), targetReport({ resolution: 'dismiss' })],
  ['GET /moderation/decisions', allowModerator(200)],
];
