import { describe, expect, it } from 'vitest';
import { ACCESS_RULES, CALLER_NAMES } from './accessRules';
import { anonymous, getBody } from './client';
import { createOrderInStatus } from './factories/orders';
import { createChef, createModerator } from './factories/users';

/** Returns a function that sends the rule's request as the named caller and resolves to its status. */
async function prepareRequest([route, , buildRequest = () => ({}), { orderStatus = 'accepted' } = {}]) {
  const [order, stranger, bystander, moderator] = await Promise.all([
    createOrderInStatus(orderStatus),
    createChef(),
    createChef(),
    createModerator(),
  ]);
  const scenario = { ...order, anonymous, stranger, bystander, moderator };
  const [method, path] = route.split(' ');
  const request = await buildRequest(scenario);
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => request[name]);
  return async callerName => (await scenario[callerName].request({ method, url, ...request })).status;
}

async function getStatusByCaller(rule) {
  const [, expectedStatuses, , { isExclusive } = {}] = rule;
  const getExpectedStatus = callerName => expectedStatuses[CALLER_NAMES.indexOf(callerName)];
  // Refused callers go first, while the request can still succeed.
  const callerNames = CALLER_NAMES.toSorted((first, second) => getExpectedStatus(second) - getExpectedStatus(first));
  const sendSharedRequest = await prepareRequest(rule);
  const statusByCaller = {};
  for (const callerName of callerNames) {
    const sendRequest = isExclusive ? await prepareRequest(rule) : sendSharedRequest;
    statusByCaller[callerName] = await sendRequest(callerName);
  }
  return statusByCaller;
}

describe('access', () => {
  it('has a rule for every route', async () => {
    const { paths } = await getBody(anonymous.get('/openapi.json'));
    const routes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
    );

    expect(new Set(ACCESS_RULES.map(([route]) => route))).toEqual(new Set(routes));
  });

  it.each(ACCESS_RULES)('to %s is %j', async (...rule) => {
    const [anonymousStatus, stranger, customer, chef, moderator] = rule[1];

    expect(await getStatusByCaller(rule)).toEqual({ anonymous: anonymousStatus, stranger, customer, chef, moderator });
  });
});
