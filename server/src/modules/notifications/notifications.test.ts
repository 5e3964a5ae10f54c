import { describe, expect, it, vi } from 'vitest';
import { getBody } from '../../../test/client';
import { createOrderInStatus } from '../../../test/factories/orders';
import { createCustomer } from '../../../test/factories/users';
import { openSocket } from '../../../test/socket';
import { context, pool } from '../../../test/testServer';
import { runDueJobs } from '../../jobs/runDueJobs';
import { enqueueNotifications } from './enqueue';

/** A customer whose inbox holds these kinds alone, oldest first. */
async function createInbox(...kinds) {
  const { customer, order } = await createOrderInStatus('requested');
  const notifications = kinds.map(kind => ({ userId: customer.id, kind, orderId: order.id }));
  await enqueueNotifications(context.database, notifications, context.clock.now());
  return { customer, order, items: (await getBody(customer.get('/notifications'))).items };
}

async function getUnreadCount(user) {
  return (await getBody(user.get('/notifications/unread-count'))).unreadCount;
}

describe('the inbox', () => {
  it('pages from the newest notification', async () => {
    const { customer } = await createInbox('order_accepted', 'almost_ready', 'order_ready');

    const firstPage = await getBody(customer.get('/notifications?limit=2'));
    const secondPage = await getBody(customer.get(`/notifications?limit=2&cursor=${firstPage.nextCursor}`));

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ kind: 'order_ready' }, { kind: 'almost_ready' }] },
      { items: [{ kind: 'order_accepted' }], nextCursor: null },
    ]);
  });

  it('marks one notification as read', async () => {
    const { customer, items } = await createInbox('order_accepted', 'almost_ready');

    await customer.post(`/notifications/${items[0].id}/read`);

    expect(await getUnreadCount(customer)).toBe(1);
  });

  it("marks all of the caller's notifications as read, and nobody else's", async () => {
    const { customer, chef } = await createOrderInStatus('accepted');

    await customer.post('/notifications/read');

    expect([await getUnreadCount(customer), await getUnreadCount(chef)]).toEqual([0, 1]);
  });

  it.each([
    { method: 'get', suffix: '' },
    { method: 'post', suffix: '/read' },
  ])("answers 404 to $method on another user's notification", async ({ method, suffix }) => {
    const { items } = await createInbox('order_accepted');
    const stranger = await createCustomer();

    const response = await stranger[method](`/notifications/${items[0].id}${suffix}`);

    expect(response.status).toBe(404);
  });

  it('announces a notification with an event that names it', async () => {
    const { chef, customer, order } = await createOrderInStatus('requested');
    const client = await openSocket(customer);

    await chef.post(`/orders/${order.id}/accept`);

    const { payload } = await client.waitForEvent('notification');
    expect((await customer.get(`/notifications/${payload.notificationId}`)).data.kind).toBe('order_accepted');
  });
});

describe('delivery', () => {
  it("pushes the inbox's text and target", async () => {
    const { customer, order, items } = await createInbox('message');

    await runDueJobs(context);

    expect(context.pushSender.listPushes(customer.id).map(push => push.payload)).toEqual([
      {
        notificationId: items[0].id,
        title: 'Message from Priya',
        body: 'There’s a new message in your chat about Lasagne.',
        target: { type: 'chat', id: order.id },
        orderId: order.id,
      },
    ]);
  });

  it.each([
    { setting: 'orders', expectedKinds: ['message', 'nearby'] },
    { setting: 'arrivals', expectedKinds: ['message', 'order_accepted'] },
    { setting: 'messages', expectedKinds: ['nearby', 'order_accepted'] },
  ])('pushes only $expectedKinds with $setting off', async ({ setting, expectedKinds }) => {
    const { customer } = await createInbox('order_accepted', 'nearby', 'message');
    await customer.patch('/me/settings', { notificationSettings: { [setting]: false } });

    await runDueJobs(context);

    const pushes = context.pushSender.listPushes(customer.id);
    expect(pushes.map(push => push.kind).sort()).toEqual(expectedKinds);
  });

  it('retries a failed push', async () => {
    const { chef } = await createOrderInStatus('requested');
    vi.spyOn(context.pushSender, 'send').mockRejectedValueOnce(new Error('push failed'));
    await runDueJobs(context);
    await pool.query('select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())');

    await runDueJobs(context);

    expect(context.pushSender.listPushes(chef.id)).toHaveLength(1);
  });
});
