import { describe, expect, it } from 'vitest';
import { anonymous, getBody } from '../../../../test/client';
import {
  createPickupPoint,
  createPublishedListing,
  METERS_PER_LATITUDE_DEGREE,
  PIN,
} from '../../../../test/factories/listings';
import { createOrderInStatus, postOrder } from '../../../../test/factories/orders';
import {
  buildPosition,
  createSharedOrder,
  getSharePage,
  postShare,
  putPosition,
} from '../../../../test/factories/shares';
import { context } from '../../../../test/testServer';
import { getCellCentre } from '../../pickupPoints/grid';

const METERS_PER_LONGITUDE_DEGREE_AT_PIN = 69_219;

function buildPositionFromCellCentre(northMeters: number, eastMeters: number) {
  const centre = getCellCentre(PIN);
  return {
    lat: centre.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lng: centre.lng + eastMeters / METERS_PER_LONGITUDE_DEGREE_AT_PIN,
    accuracyMeters: 10,
  };
}

async function getHtml(share, headers = {}) {
  return getBody(getSharePage(share, headers));
}

describe('GET /live/:token', () => {
  it.each([
    ['sharer', 'Sam is sharing their location'],
    ['position', `${buildPosition(2000).lat},${PIN.lng}`],
    ['age of the position', 'Updated 20 seconds ago'],
    ['expiry', 'Sharing ends in 15 min'],
  ])('shows the %s without a session', async (_description, expectedText) => {
    const { share } = await createSharedOrder();
    context.clock.advance(20);

    expect(await getHtml(share)).toContain(expectedText);
  });

  it('shows nothing of the order', async () => {
    const { order, share } = await createSharedOrder();

    expect(await getHtml(share)).not.toMatch(new RegExp(`Lasagne|Priya|Side gate|top bell|${order.id}|${PIN.lat}`));
  });

  it('is not cached or indexed, and sends no referrer', async () => {
    const { share } = await createSharedOrder();

    expect((await getSharePage(share)).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  });

  it('keeps a display name as text', async () => {
    const { share } = await createSharedOrder({ customerFields: { displayName: '<b>Sam</b>' } });
    context.clock.advance(120);

    expect(await getHtml(share)).not.toContain('<b>');
  });

  it.each([
    [60, 'Live'],
    [61, 'Paused'],
  ])('says after %i seconds without a position "%s"', async (seconds, status) => {
    const { share } = await createSharedOrder();
    context.clock.advance(seconds);

    expect(await getHtml(share)).toContain(`>${status}</span>`);
  });

  it('says that it waits for the first position', async () => {
    const { share } = await createSharedOrder({ position: null });

    expect(await getHtml(share)).toContain('Waiting for a position');
  });

  it.each([
    ['es-MX,es;q=0.9,en;q=0.8', 'Ya no se comparte'],
    ['fr, ES;q=0.5', 'Ya no se comparte'],
    ['de', 'Sharing ended'],
  ])('answers Accept-Language %s with "%s"', async (acceptLanguage, text) => {
    const response = await anonymous.get('/live/unknown', { headers: { 'accept-language': acceptLanguage } });

    expect(response.data).toContain(text);
  });

  it.each(['a'.repeat(43), '%00'])('gives an expired share the same page as the token %s', async token => {
    const { share } = await createSharedOrder();
    context.clock.advance(15 * 60);

    const { status, data } = await anonymous.get(`/live/${token}`);

    expect(await getSharePage(share)).toMatchObject({ status, data });
  });
});

describe('the coordinates on the page', () => {
  it.each([
    [0, 0, false],
    [740, 0, false],
    [0, -740, false],
    [-500, 500, false],
    [760, 0, true],
    [0, -760, true],
  ])('%i m north and %i m east of a hidden pin’s cell centre are shown: %s', async (north, east, isShown) => {
    const position = buildPositionFromCellCentre(north, east);
    const { share } = await createSharedOrder({ position });

    expect((await getHtml(share)).includes(String(position.lat))).toBe(isShown);
  });

  it('are shown next to a pin that is public', async () => {
    const { share } = await createSharedOrder({
      position: buildPosition(50),
      pointFields: { precisionMode: 'always' },
    });

    expect(await getHtml(share)).toContain(String(buildPosition(50).lat));
  });

  it('are concealed next to a public pin that was revoked', async () => {
    const { chef, pickupPoint, share } = await createSharedOrder({
      position: buildPosition(50),
      pointFields: { precisionMode: 'always' },
    });

    await getBody(chef.post(`/pickup-points/${pickupPoint.id}/revoke`));

    expect(await getHtml(share)).toContain('In a private area');
  });

  it('are concealed next to the hidden pin of the sharer’s other order', async () => {
    const position = buildPosition(5000);
    const { customer, share } = await createSharedOrder({ position });
    const { chef, listing } = await createPublishedListing({ pointFields: { lat: position.lat } });
    const otherOrder = await getBody(postOrder(customer, listing));

    await getBody(chef.post(`/orders/${otherOrder.id}/accept`));

    expect(await getHtml(share)).toContain('In a private area');
  });

  it('are concealed while a chef shares from another of their hidden points', async () => {
    const { chef, order } = await createOrderInStatus('accepted');
    const home = buildPosition(5000);
    await createPickupPoint(chef, { lat: home.lat });
    const share = await getBody(postShare(chef, order));

    await putPosition(chef, share, home);

    expect(await getHtml(share)).toContain('In a private area');
  });
});
