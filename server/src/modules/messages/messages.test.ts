import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getBody, repeatRequest } from '../../../test/client';
import { advanceOrder, createOrderInStatus, readOrder } from '../../../test/factories/orders';
import { createCustomer } from '../../../test/factories/users';
import { openSocket } from '../../../test/socket';
import { listNotificationKinds } from '../../../test/testServer';

function postMessage(user, order, body = 'On my way', idempotencyKey = randomUUID()) {
  return user.post(`/orders/${order.id}/messages`, { body }, { headers: { 'idempotency-key': idempotencyKey } });
}

async function listBodies(user, order, query = '') {
  const { items } = await getBody(user.get(`/orders/${order.id}/messages${query}`));
  return items.map(message => message.body);
}

describe('sending a message', () => {
  it.each([
    ['requested', 409],
    ['accepted', 201],
    ['handed_over', 201],
    ['completed', 409],
  ])('on an order that is %s answers %i', async (status, expectedStatus) => {
    const { customer, order } = await createOrderInStatus(status);

    expect((await postMessage(customer, order)).status).toBe(expectedStatus);
  });

  it('is refused on a cancelled order', async () => {
    const { customer, order } = await createOrderInStatus('accepted');
    await getBody(customer.post(`/orders/${order.id}/cancel`, { reason: 'Stuck at work' }));

    expect((await postMessage(customer, order)).data.error.code).toBe('chat_closed');
  });

  it('publishes it to the two parties only', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');
    const sockets = await Promise.all([chef, customer, await createCustomer()].map(user => openSocket(user)));

    const response = await postMessage(customer, order);

    const event = { type: 'message', payload: response.data };
    expect(await Promise.all(sockets.map(socket => socket.listEvents('message')))).toEqual([[event], [event], []]);
  });

  it('notifies the other party', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');

    await postMessage(customer, order);

    expect(await listNotificationKinds(chef.id)).toEqual(['order_requested', 'message']);
  });

  it.each([
    ['1,000 emoji', '🍲'.repeat(1000), 201],
    ['1,000 characters that JSON escapes', '\u0001'.repeat(1000), 201],
    ['1,001 characters', 'a'.repeat(1001), 400],
    ['only spaces', '  ', 400],
  ])('with %s answers as the length limit says', async (_description, body, expectedStatus) => {
    const { customer, order } = await createOrderInStatus('accepted');

    expect((await postMessage(customer, order, body, '"'.repeat(200))).status).toBe(expectedStatus);
  });

  it.each(['chef', 'customer'])('is refused to the %s once the customer has blocked the chef', async role => {
    const scenario = await createOrderInStatus('handed_over');
    await getBody(scenario.customer.put(`/blocks/${scenario.chef.id}`));

    expect((await postMessage(scenario[role], scenario.order)).data.error.code).toBe('chat_closed');
  });

  it('is refused once the other party has deleted their account', async () => {
    const { chef, customer, order } = await createOrderInStatus('handed_over');
    await getBody(customer.delete('/me'));

    expect((await postMessage(chef, order)).data.error.code).toBe('chat_closed');
  });

  it('is limited to 120 a minute', async () => {
    const { customer, order } = await createOrderInStatus('requested');
    await repeatRequest(120, () => postMessage(customer, order));

    expect((await postMessage(customer, order)).status).toBe(429);
  });
});

describe('a repeated Idempotency-Key', () => {
  it('stores one message for simultaneous requests', async () => {
    const { customer, order } = await createOrderInStatus('accepted');

    await Promise.all([1, 2, 3].map(() => getBody(postMessage(customer, order, 'On my way', 'key'))));

    expect(await listBodies(customer, order)).toEqual(['On my way']);
  });

  it('returns the first message after the chat has closed', async () => {
    const scenario = await createOrderInStatus('handed_over');
    const message = await getBody(postMessage(scenario.customer, scenario.order, 'Thanks', 'key'));
    await advanceOrder(scenario, 'completed');

    expect((await postMessage(scenario.customer, scenario.order, 'Thanks', 'key')).data).toEqual(message);
  });

  it('is refused with another body', async () => {
    const { customer, order } = await createOrderInStatus('accepted');
    await getBody(postMessage(customer, order, 'On my way', 'key'));

    expect((await postMessage(customer, order, 'Running late', 'key')).data.error.code).toBe('idempotency_key_reused');
  });
});

describe('reading messages', () => {
  it('pages from the newest to the oldest', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');
    await postMessage(customer, order, 'first');
    await postMessage(chef, order, 'second');
    await postMessage(customer, order, 'third');
    const { nextCursor } = await getBody(chef.get(`/orders/${order.id}/messages?limit=1`));

    expect(await listBodies(chef, order, `?cursor=${nextCursor}`)).toEqual(['second', 'first']);
  });

  it('omits the messages of other orders', async () => {
    const other = await createOrderInStatus('accepted');
    await getBody(postMessage(other.customer, other.order));
    const { customer, order } = await createOrderInStatus('accepted');

    expect(await listBodies(customer, order)).toEqual([]);
  });

  it('still works after the order closes', async () => {
    const scenario = await createOrderInStatus('handed_over');
    await postMessage(scenario.customer, scenario.order, 'Thanks');
    await advanceOrder(scenario, 'completed');

    expect(await listBodies(scenario.chef, scenario.order)).toEqual(['Thanks']);
  });

  it.each([
    ['get', 'messages'],
    ['post', 'messages'],
    ['post', 'messages/read'],
  ])('answers a stranger’s %s of %s with 404', async (method, path) => {
    const { order } = await createOrderInStatus('accepted');
    const stranger = await createCustomer();

    expect((await stranger[method](`/orders/${order.id}/${path}`, { body: 'Hello' })).status).toBe(404);
  });

  it('clears the reader’s unread count and leaves the other party’s', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');
    await postMessage(customer, order);
    await postMessage(chef, order);

    await chef.post(`/orders/${order.id}/messages/read`);

    expect((await readOrder(chef, order)).unreadMessageCount).toBe(0);
    expect((await readOrder(customer, order)).unreadMessageCount).toBe(1);
  });

  it('marks the chat’s inbox entries as read', async () => {
    const { chef, customer, order } = await createOrderInStatus('accepted');
    await postMessage(customer, order);

    await chef.post(`/orders/${order.id}/messages/read`);

    expect((await getBody(chef.get('/notifications'))).items).toMatchObject([
      { kind: 'message', isRead: true },
      { kind: 'order_requested', isRead: false },
    ]);
  });
});
