import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { advanceOrder, createOrderInStatus, readOrder } from '../../../test/factories/orders';
import { buildPosition, createSharedOrder, postShare, putPosition } from '../../../test/factories/shares';
import { openSocket } from '../../../test/socket';
import { context, logLines, pool } from '../../../test/testServer';
import { shareTimedRules } from './jobs';

/** Advances the clock past the expiry and applies the rules twice at once, as two servers would. */
async function expireShares() {
  context.clock.advance(15 * 60);
  await Promise.all([...shareTimedRules, ...shareTimedRules].map(rule => rule(context)));
}

function revokeShare({ customer, share }) {
  return getBody(customer.delete(`/shares/${share.id}`));
}

/** The tables, the job queue's included, that have the text in any row. */
async function listTablesContaining(text: string) {
  const { rows } = await pool.query(
    `select tablename from pg_tables where schemaname in ('public', 'graphile_worker')
     and strpos(query_to_xml(format('table %I.%I', schemaname, tablename), true, false, '')::text, $1) > 0`,
    [text],
  );
  return rows.map(row => row.tablename);
}

describe('starting a share', () => {
  it('gives a link with a 32-byte token, and the expiry', async () => {
    const { customer, order } = await createOrderInStatus('accepted');

    const response = await postShare(customer, order, { durationMinutes: 30 });

    expect(response.data).toMatchObject({
      url: expect.stringMatching(/^https:\/\/porchplate\.example\/live\/[\w-]{43}$/),
      expiresAt: '2027-03-01T12:30:00.000Z',
    });
  });

  it.each([
    ['requested', 'customer', 409],
    ['ready', 'chef', 201],
    ['handed_over', 'customer', 409],
  ])('on an order that is %s answers the %s with %i', async (status, role, expectedStatus) => {
    const scenario = await createOrderInStatus(status);

    expect((await postShare(scenario[role], scenario.order)).status).toBe(expectedStatus);
  });

  it('refuses more than 60 minutes', async () => {
    const { customer, order } = await createOrderInStatus('accepted');

    expect((await postShare(customer, order, { durationMinutes: 61 })).data.error.field).toBe('durationMinutes');
  });

  it('shows the other party the position and not the link', async () => {
    const { chef, order } = await createSharedOrder();

    expect((await readOrder(chef, order)).shares).toMatchObject([
      { url: null, isEnded: false, position: buildPosition(2000) },
    ]);
  });

  it('replaces only the sharer’s previous share', async () => {
    const { chef, customer, order } = await createSharedOrder();
    const chefShare = await getBody(postShare(chef, order));

    const newShare = await getBody(postShare(customer, order));

    const { shares } = await readOrder(chef, order);
    expect(Object.fromEntries(shares.map(share => [share.id, share.isEnded]))).toEqual({
      [chefShare.id]: false,
      [newShare.id]: false,
    });
  });

  it('stores the position in one table', async () => {
    await createSharedOrder();

    expect(await listTablesContaining(String(buildPosition(2000).lat))).toEqual(['location_shares']);
  });
});

describe('GET /shares', () => {
  it('omits the shares of other users', async () => {
    const { chef } = await createSharedOrder();

    expect((await getBody(chef.get('/shares'))).items).toEqual([]);
  });

  it('lists the caller’s active shares with their recipient', async () => {
    const { customer, share } = await createSharedOrder();

    expect((await getBody(customer.get('/shares'))).items).toMatchObject([
      { id: share.id, url: share.url, listingName: 'Lasagne', recipientName: 'Priya' },
    ]);
  });
});

describe('expiry before the timed rule has run', () => {
  it('hides the position from the order', async () => {
    const { chef, order } = await createSharedOrder();

    context.clock.advance(15 * 60);

    expect((await readOrder(chef, order)).shares).toMatchObject([{ isEnded: true, position: null, etaSec: null }]);
  });

  it('omits the share from GET /shares', async () => {
    const { customer } = await createSharedOrder();

    context.clock.advance(15 * 60);

    expect((await getBody(customer.get('/shares'))).items).toEqual([]);
  });

  it('refuses a position', async () => {
    const { customer, share } = await createSharedOrder();

    context.clock.advance(15 * 60);

    expect((await putPosition(customer, share)).data.error.code).toBe('share_ended');
  });
});

describe.each([
  ['expiry', expireShares],
  ['revocation', revokeShare],
  ['replacement', ({ customer, order }) => getBody(postShare(customer, order))],
  ['handoff', scenario => advanceOrder(scenario, 'handed_over')],
  ['cancellation', ({ chef, order }) => getBody(chef.post(`/orders/${order.id}/cancel`, { reason: 'Sold out' }))],
])('the end of a share by %s', (_cause, endShare) => {
  it('leaves the position in no table, job payload or log', async () => {
    const scenario = await createSharedOrder();

    await endShare(scenario);

    const latitude = String(buildPosition(2000).lat);
    expect(await listTablesContaining(latitude)).toEqual([]);
    expect(logLines.join()).not.toContain(latitude);
  });

  it('publishes share.ended to the other party once', async () => {
    const scenario = await createSharedOrder();
    const socket = await openSocket(scenario.chef);

    await endShare(scenario);

    expect(await socket.listEvents('share.ended')).toEqual([
      { type: 'share.ended', payload: { shareId: scenario.share.id, orderId: scenario.order.id } },
    ]);
  });

  it('refuses further positions', async () => {
    const scenario = await createSharedOrder();

    await endShare(scenario);

    expect((await putPosition(scenario.customer, scenario.share)).data.error.code).toBe('share_ended');
  });
});

it.each([
  ['expiry', expireShares],
  ['revocation', revokeShare],
])('keeps the other party’s share active after the %s of one', async (_cause, endShare) => {
  const scenario = await createSharedOrder();
  const chefShare = await getBody(postShare(scenario.chef, scenario.order, { durationMinutes: 30 }));

  await endShare(scenario);

  expect((await putPosition(scenario.chef, chefShare)).status).toBe(204);
});

describe('DELETE /shares/:id', () => {
  it('succeeds when it is repeated', async () => {
    const { customer, share } = await createSharedOrder();
    await getBody(customer.delete(`/shares/${share.id}`));

    expect((await customer.delete(`/shares/${share.id}`)).status).toBe(204);
  });

  it('answers the other party with 404', async () => {
    const { chef, share } = await createSharedOrder();

    expect((await chef.delete(`/shares/${share.id}`)).status).toBe(404);
  });
});
