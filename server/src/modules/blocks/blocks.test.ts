import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { listDiscoverNames } from '../../../test/factories/discover';
import { createPublishedListing } from '../../../test/factories/listings';
import { createOrderInStatus, readOrder } from '../../../test/factories/orders';
import { addOrder } from '../../../test/factories/pickupSlots';
import { createSharedOrder } from '../../../test/factories/shares';
import { listItems } from '../../../test/factories/trust';
import { createChef, createCustomer } from '../../../test/factories/users';
import { advanceMinutes } from '../../../test/testServer';

function blockUser(blocker, blocked) {
  return getBody(blocker.put(`/blocks/${blocked.id}`));
}

describe.each([
  ['customer', 'chef'],
  ['chef', 'customer'],
])('a block by the %s of the %s', (blocker, blocked) => {
  it('cancels their open order without naming the block', async () => {
    const scenario = await createOrderInStatus('ready');

    await blockUser(scenario[blocker], scenario[blocked]);

    const { statusChanges } = await readOrder(scenario[blocked], scenario.order);
    expect(statusChanges.at(-1)).toMatchObject({ status: 'cancelled', actor: 'system', reason: 'party_unavailable' });
  });

  it("hides the chef's listings", async () => {
    const scenario = await createOrderInStatus('requested');

    await blockUser(scenario[blocker], scenario[blocked]);

    expect(await listDiscoverNames(scenario.customer)).toEqual([]);
  });

  it('ends a live share', async () => {
    const scenario = await createSharedOrder();

    await blockUser(scenario[blocker], scenario[blocked]);

    expect(await listItems(scenario.customer, '/shares')).toEqual([]);
  });

  it('deletes a follow, which an unblock does not restore', async () => {
    const scenario = { chef: await createChef(), customer: await createCustomer() };
    await getBody(scenario.customer.put(`/follows/${scenario.chef.id}`));
    await blockUser(scenario[blocker], scenario[blocked]);

    await getBody(scenario[blocker].delete(`/blocks/${scenario[blocked].id}`));

    expect(await listItems(scenario.customer, '/follows')).toEqual([]);
  });
});

describe('PUT /blocks/:id', () => {
  it("leaves other customers' orders open", async () => {
    const scenario = await createOrderInStatus('accepted');
    const other = await addOrder(scenario, 'accepted');

    await blockUser(scenario.chef, scenario.customer);

    expect((await readOrder(other.customer, other.order)).status).toBe('accepted');
  });

  it('stores a repeated block once', async () => {
    const [customer, chef] = await Promise.all([createCustomer(), createChef()]);
    await blockUser(customer, chef);

    await blockUser(customer, chef);

    expect(await listItems(customer, '/blocks')).toHaveLength(1);
  });

  it("refuses the caller's own id", async () => {
    const customer = await createCustomer();

    expect((await customer.put(`/blocks/${customer.id}`)).data.error.field).toBe('id');
  });
});

describe('DELETE /blocks/:id', () => {
  it('shows the listings again', async () => {
    const [customer, { chef }] = await Promise.all([createCustomer(), createPublishedListing()]);
    await blockUser(customer, chef);

    await getBody(customer.delete(`/blocks/${chef.id}`));

    expect(await listDiscoverNames(customer)).toEqual(['Lasagne']);
  });

  it("does not remove the other user's block", async () => {
    const [customer, { chef }] = await Promise.all([createCustomer(), createPublishedListing()]);
    await blockUser(chef, customer);

    await getBody(customer.delete(`/blocks/${chef.id}`));

    expect(await listDiscoverNames(customer)).toEqual([]);
  });
});

describe('GET /blocks', () => {
  it('pages from the latest block to the earliest', async () => {
    const customer = await createCustomer();
    await blockUser(customer, await createChef({ displayName: 'Earlier' }));
    await advanceMinutes(1);
    await blockUser(customer, await createChef({ displayName: 'Later' }));
    const { nextCursor } = await getBody(customer.get('/blocks?limit=1'));

    expect(await listItems(customer, '/blocks', { cursor: nextCursor })).toMatchObject([{ displayName: 'Earlier' }]);
  });

  it('does not show who blocked the caller', async () => {
    const [customer, chef] = await Promise.all([createCustomer(), createChef()]);
    await blockUser(chef, customer);

    expect(await listItems(customer, '/blocks')).toEqual([]);
  });
});
