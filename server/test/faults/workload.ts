import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import pRetry from 'p-retry';
import { createPublishedListing, PIN } from '../factories/listings';
import { createCustomer } from '../factories/users';
import { getTimeAfter } from '../testServer';

const CHEF_COUNT = 3;
const CUSTOMER_COUNT = 12;
const RETRY_OPTIONS = { retries: 100, minTimeout: 20, maxTimeout: 200 };

/** What the two parties do after the request. Each path runs beside a second one on the same order. */
const ACTION_PATHS = [
  ['accept', 'customerMessage', 'chefMessage', 'prepare', 'ready'],
  ['accept', 'approach', 'checkIn', 'prepare', 'ready'],
  ['accept', 'chefMessage', 'approach', 'customerMessage'],
  ['accept', 'customerMessage', 'cancel'],
  ['decline'],
];

const scenarioArbitrary = fc.record({
  chefIndex: fc.nat(CHEF_COUNT - 1),
  quantity: fc.integer({ min: 1, max: 4 }),
  actionPaths: fc.tuple(fc.constantFrom(...ACTION_PATHS), fc.constantFrom(...ACTION_PATHS)),
});

/** Random customers and chefs who alternate between the servers, and repeat a write until it gets a definite answer. */
export async function createWorkload(serverUrls: string[]) {
  const windowFields = { startsAt: getTimeAfter(0), portions: 60 };
  const kitchens = await Promise.all(
    Array.from({ length: CHEF_COUNT }, () => createPublishedListing({ windowFields })),
  );
  const customers = await Promise.all(Array.from({ length: CUSTOMER_COUNT }, () => createCustomer()));
  const record = { attemptCount: 0, retryCount: 0, statuses: [], orderIds: [], messageIds: [] };

  async function write(user, method, url, data = undefined) {
    const headers = { 'idempotency-key': randomUUID() };
    const sendAttempt = async () => {
      const baseURL = serverUrls[record.attemptCount++ % serverUrls.length];
      return user.request({ baseURL, method, url, data, headers, validateStatus: status => status !== 503 });
    };
    const response = await pRetry(sendAttempt, { ...RETRY_OPTIONS, onFailedAttempt: () => void record.retryCount++ });
    record.statuses.push(response.status);
    return response.status < 300 ? response.data : undefined;
  }

  async function sendMessage(user, orderPath) {
    const message = await write(user, 'post', `${orderPath}/messages`, { body: 'On my way' });
    if (message) {
      record.messageIds.push(message.id);
    }
  }

  async function approachPin(customer, orderPath) {
    const share = await write(customer, 'post', `${orderPath}/shares`, { durationMinutes: 15, travelMode: 'walk' });
    if (share) {
      await write(customer, 'put', `/shares/${share.id}/position`, { ...PIN, accuracyMeters: 10 });
    }
  }

  async function runScenario({ chefIndex, quantity, actionPaths }, customer) {
    const { chef, listing, pickupWindow } = kitchens[chefIndex];
    const request = { windowId: pickupWindow.id, quantity, expectedPriceMinor: listing.priceMinor };
    const order = await write(customer, 'post', '/orders', request);
    if (!order) {
      return;
    }
    record.orderIds.push(order.id);
    const orderPath = `/orders/${order.id}`;
    const actions = {
      accept: () => write(chef, 'post', `${orderPath}/accept`),
      decline: () => write(chef, 'post', `${orderPath}/decline`, {}),
      prepare: () => write(chef, 'post', `${orderPath}/prepare`),
      ready: () => write(chef, 'post', `${orderPath}/ready`),
      cancel: () => write(customer, 'post', `${orderPath}/cancel`, { reason: 'Plans changed' }),
      checkIn: () => write(customer, 'post', `${orderPath}/check-in`),
      approach: () => approachPin(customer, orderPath),
      customerMessage: () => sendMessage(customer, orderPath),
      chefMessage: () => sendMessage(chef, orderPath),
    };
    await Promise.all(
      actionPaths.map(async actionNames => {
        for (const actionName of actionNames) {
          await actions[actionName]();
        }
      }),
    );
  }

  return {
    record,
    /** Runs one seeded scenario for each customer, all at once. */
    runRound(seed: number) {
      const scenarios = fc.sample(scenarioArbitrary, { seed, numRuns: CUSTOMER_COUNT });
      return Promise.all(scenarios.map((scenario, index) => runScenario(scenario, customers[index])));
    },
  };
}
