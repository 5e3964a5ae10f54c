import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { buildWindow, TOKYO } from '../../../test/factories/listings';
import { addListing, addOrder, createPickupSlot } from '../../../test/factories/pickupSlots';
import { createChef, createCustomer } from '../../../test/factories/users';
import { context } from '../../../test/testServer';

function getDashboard(chef, date?: string) {
  return getBody(chef.get('/dashboard', { params: { date } }));
}

describe('GET /dashboard', () => {
  it('shows a new chef an empty day and an open checklist', async () => {
    expect(await getDashboard(await createChef())).toEqual({
      date: '2027-03-01',
      today: '2027-03-01',
      orderCount: 0,
      portionCount: 0,
      amountsToCollect: [],
      requests: [],
      pickupSlots: [],
      openOrderCounts: [],
      checklist: { hasPickupPoint: false, hasListing: false, hasPublishedListing: false },
    });
  });

  it('leaves the last checklist step open until a listing is published', async () => {
    const { chef } = await createPickupSlot({ listingFields: { published: false } });

    expect((await getDashboard(chef)).checklist).toEqual({
      hasPickupPoint: true,
      hasListing: true,
      hasPublishedListing: false,
    });
  });

  it('is for chefs only', async () => {
    const customer = await createCustomer();

    expect((await customer.get('/dashboard')).status).toBe(403);
  });

  it('omits the orders of other chefs', async () => {
    await addOrder(await createPickupSlot());

    expect(await getDashboard(await createChef())).toMatchObject({
      requests: [],
      pickupSlots: [],
      openOrderCounts: [],
    });
  });

  it('labels a slot as its open orders do', async () => {
    const slot = await createPickupSlot();
    await addOrder(slot, 'completed');
    context.clock.advance(60);
    await addOrder(slot);

    await getBody(slot.chef.patch(`/pickup-points/${slot.pickupPoint.id}`, { label: 'Front door' }));

    expect((await getDashboard(slot.chef)).pickupSlots).toMatchObject([{ pickupLabel: 'Front door' }]);
  });

  it('joins windows with the same point and times into one slot', async () => {
    const slot = await createPickupSlot();
    await addOrder(slot, 'accepted', { quantity: 2 });
    await addOrder(slot, 'requested');
    await addOrder(await addListing(slot, { name: 'Dal' }));

    const { pickupSlots } = await getDashboard(slot.chef);

    expect(pickupSlots).toMatchObject([
      {
        pickupLabel: 'Side gate',
        portionTotals: [
          { listingName: 'Dal', portionCount: 1 },
          { listingName: 'Lasagne', portionCount: 3 },
        ],
      },
    ]);
  });

  it('excludes cancelled orders from the totals', async () => {
    const slot = await createPickupSlot();
    await addOrder(slot, 'accepted', { quantity: 2 });
    const { customer, order } = await addOrder(slot, 'requested', { quantity: 5 });
    await getBody(customer.post(`/orders/${order.id}/cancel`));

    expect(await getDashboard(slot.chef)).toMatchObject({
      orderCount: 1,
      portionCount: 2,
      amountsToCollect: [{ amountMinor: 2400, currency: 'GBP' }],
      pickupSlots: [{ portionTotals: [{ portionCount: 2 }], orders: [{}, {}] }],
    });
  });

  it('sums what is left to collect in each currency', async () => {
    const slot = await createPickupSlot();
    await addOrder(slot, 'ready');
    await addOrder(slot, 'handed_over');
    context.clock.advance(60);
    await addOrder(await addListing(slot, { priceMinor: 900, currency: 'EUR' }));

    expect((await getDashboard(slot.chef)).amountsToCollect).toEqual([
      { amountMinor: 1200, currency: 'GBP' },
      { amountMinor: 900, currency: 'EUR' },
    ]);
  });

  it('lists requests of any date, earliest deadline first', async () => {
    const slot = await createPickupSlot();
    const windows = [buildWindow({ startsAt: '2027-03-05T18:00:00Z', endsAt: '2027-03-05T20:00:00Z' })];
    await addOrder(await addListing(slot, { name: 'Dal', windows }));
    context.clock.advance(60);
    await addOrder(slot);

    expect(await getDashboard(slot.chef, '2027-03-03')).toMatchObject({
      requests: [{ listingName: 'Lasagne' }, { listingName: 'Dal' }],
      pickupSlots: [],
      openOrderCounts: [
        { date: '2027-03-01', orderCount: 1 },
        { date: '2027-03-05', orderCount: 1 },
      ],
    });
  });

  it.each([
    ['23:00', '2027-03-03T01:00', '2027-03-02', 1],
    ['23:00', '2027-03-03T01:00', '2027-03-03', 1],
    ['23:00', '2027-03-03T00:00', '2027-03-03', 0],
    ['01:00', '2027-03-02T02:00', '2027-03-01', 0],
  ])('counts a Tokyo slot from 2 March %s to %s on %s as %i', async (start, end, date, slotCount) => {
    const windowFields = { startsAt: `2027-03-02T${start}:00+09:00`, endsAt: `${end}:00+09:00` };
    const slot = await createPickupSlot({ pointFields: TOKYO, windowFields });
    await addOrder(slot);

    expect((await getDashboard(slot.chef, date)).pickupSlots).toHaveLength(slotCount);
  });

  it('takes today from the point’s time zone', async () => {
    const { chef } = await createPickupSlot({ pointFields: TOKYO });
    context.clock.advance(4 * 3600);

    expect((await getDashboard(chef)).today).toBe('2027-03-02');
  });

  it.each([
    ['ready', 1],
    ['completed', 0],
  ])('counts yesterday’s slot with an order that is %s as %i today', async (status, slotCount) => {
    const slot = await createPickupSlot();
    await addOrder(slot, status);
    context.clock.advance(24 * 3600);

    expect((await getDashboard(slot.chef)).pickupSlots).toHaveLength(slotCount);
  });

  it.each(['0000-01-01', '9999-12-31'])('shows an empty day for %s', async date => {
    expect((await getDashboard(await createChef(), date)).pickupSlots).toEqual([]);
  });
});
