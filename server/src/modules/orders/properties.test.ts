import { isTransitionAllowed, PORTION_RELEASING_STATUSES } from '@porchplate/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { getRemainingPortions, postOrder } from '../../../test/factories/orders';
import { createPickupSlot } from '../../../test/factories/pickupSlots';
import { createCustomer } from '../../../test/factories/users';
import { context } from '../../../test/testServer';
import { orderTimedRules } from './jobs';

const PORTION_COUNT = 8;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 10 };

const postAction = (role: string, action: string) => (scenario, order) =>
  scenario[role].post(`/orders/${order.id}/${action}`, { reason: 'Plans changed' });
const postSlotAction = (action: string) => scenario => scenario.chef.post(`/pickup-slots/${action}`, scenario.slotKey);

const ACTIONS = {
  create: (scenario, order) => postOrder(scenario.customer, scenario.listing, { quantity: order.quantity }),
  accept: postAction('chef', 'accept'),
  decline: postAction('chef', 'decline'),
  prepare: postAction('chef', 'prepare'),
  cancelAsChef: postAction('chef', 'cancel'),
  cancelAsCustomer: postAction('customer', 'cancel'),
  acceptAll: postSlotAction('accept'),
  prepareAll: postSlotAction('prepare'),
  markAllReady: postSlotAction('ready'),
  advanceClock: async () => {
    context.clock.advance(90 * 60);
    await Promise.all(orderTimedRules.map(rule => rule(context)));
    return { status: 200 };
  },
};

const stepArbitrary = fc.record({ name: fc.constantFrom(...Object.keys(ACTIONS)), orderIndex: fc.nat(2) });
const roundsArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 2, maxLength: 5 }), {
  minLength: 3,
  maxLength: 5,
});

/** Starts with three orders of 1, 2 and 3 portions. The steps of a round run at once. */
async function runRounds(rounds) {
  const scenario = {
    ...(await createPickupSlot({ windowFields: { portions: PORTION_COUNT } })),
    customer: await createCustomer(),
  };
  const initialOrders = await Promise.all(
    [1, 2, 3].map(quantity => getBody(postOrder(scenario.customer, scenario.listing, { quantity }))),
  );
  const responses = [];
  for (const steps of rounds) {
    responses.push(
      ...(await Promise.all(steps.map(step => ACTIONS[step.name](scenario, initialOrders[step.orderIndex])))),
    );
  }
  const { items } = await getBody(scenario.customer.get('/orders?role=customer&limit=50'));
  return { orders: items, responses, windowId: scenario.pickupWindow.id };
}

it('keeps portionsTaken equal to the quantity of the orders that hold portions', () =>
  fc.assert(
    fc.asyncProperty(roundsArbitrary, async rounds => {
      const { orders, windowId } = await runRounds(rounds);

      const heldCount = orders
        .filter(order => !PORTION_RELEASING_STATUSES.includes(order.status))
        .reduce((total, order) => total + order.quantity, 0);
      expect(await getRemainingPortions(windowId)).toBe(PORTION_COUNT - heldCount);
    }),
    PROPERTY_OPTIONS,
  ));

it('records only transitions that the table allows', () =>
  fc.assert(
    fc.asyncProperty(roundsArbitrary, async rounds => {
      const { orders } = await runRounds(rounds);

      const forbiddenChanges = orders.flatMap(({ statusChanges }) =>
        statusChanges
          .slice(1)
          .filter((change, index) => !isTransitionAllowed(statusChanges[index].status, change.status, change.actor)),
      );
      expect(forbiddenChanges).toEqual([]);
    }),
    { ...PROPERTY_OPTIONS, seed: 2 },
  ));

it('answers racing actions without a server error', () =>
  fc.assert(
    fc.asyncProperty(roundsArbitrary, async rounds => {
      const { responses } = await runRounds(rounds);

      expect(responses.filter(response => response.status >= 500)).toEqual([]);
    }),
    { ...PROPERTY_OPTIONS, seed: 3 },
  ));
