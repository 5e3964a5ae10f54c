import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { buildWindow, createPublishedListing, TOKYO } from '../../../test/factories/listings';
import { createOrderInStatus } from '../../../test/factories/orders';
import { createCustomer } from '../../../test/factories/users';
import { context, getTimeAfter, listNotificationKinds } from '../../../test/testServer';

const FRIDAY_WINDOW = { startsAt: '2027-03-26T18:00:00Z', endsAt: '2027-03-26T20:00:00Z' };

function patchWindows({ chef, listing }, windows) {
  return chef.patch(`/listings/${listing.id}`, { windows });
}

function repeatWindow({ chef, listing, pickupWindow }, weekCount: number) {
  return chef.post(`/listings/${listing.id}/windows/${pickupWindow.id}/repeat`, { weekCount });
}

function buildWindows(count: number) {
  return Array.from({ length: count }, () => buildWindow());
}

describe('a new window, at 12:00 on 1 March', () => {
  it.each([
    ['starts over 5 minutes ago', '2027-03-01T11:54:00Z', '2027-03-01T13:00:00Z', 'windows.0.startsAt'],
    ['starts in the year 9999', '9999-12-31T12:00:00Z', '9999-12-31T13:00:00Z', 'windows.0.startsAt'],
    ['ends at its start', '2027-03-01T13:00:00Z', '2027-03-01T13:00:00Z', 'windows.0.endsAt'],
    ['lasts over 8 hours', '2027-03-01T13:00:00Z', '2027-03-01T21:01:00Z', 'windows.0.endsAt'],
  ])('is refused when it %s', async (_description, startsAt, endsAt, field) => {
    const response = await patchWindows(await createPublishedListing(), [buildWindow({ startsAt, endsAt })]);

    expect(response.data.error).toMatchObject({ code: 'validation_failed', field });
  });

  it('may have started 5 minutes ago', async () => {
    const response = await patchWindows(await createPublishedListing(), [buildWindow({ startsAt: getTimeAfter(-5) })]);

    expect(response.status).toBe(200);
  });

  it("has the point's UTC offset", async () => {
    const { pickupWindow } = await createPublishedListing({ pointFields: TOKYO });

    expect(pickupWindow.startsAt).toBe('2027-03-01T22:00:00.000+09:00');
  });

  it('may omit the seconds', async () => {
    const { pickupWindow } = await createPublishedListing({ windowFields: { startsAt: '2027-03-01T14:30+01:00' } });

    expect(pickupWindow.startsAt).toBe('2027-03-01T13:30:00.000+00:00');
  });

  it('closes for orders at the cutoff', async () => {
    const { pickupWindow } = await createPublishedListing({ listingFields: { orderCutoffMinutes: 30 } });

    expect(pickupWindow.orderingClosesAt).toBe('2027-03-01T12:30:00.000+00:00');
  });

  it('is refused as the 101st upcoming one', async () => {
    const response = await patchWindows(await createPublishedListing(), buildWindows(101));

    expect(response.data.error.field).toBe('windows');
  });
});

describe('editing windows', () => {
  it.each([
    ['started', 90],
    ['ended', 600],
  ])('accepts an unchanged window that has %s', async (_description, elapsedMinutes) => {
    const published = await createPublishedListing();
    context.clock.advance(elapsedMinutes * 60);

    const response = await patchWindows(published, [published.pickupWindow]);

    expect(response.status).toBe(200);
  });

  it('does not count a resent past window towards the limit', async () => {
    const published = await createPublishedListing();
    context.clock.advance(600 * 60);

    const response = await patchWindows(published, [published.pickupWindow, ...buildWindows(100)]);

    expect(response.data.windows).toHaveLength(101);
  });

  it('deletes an upcoming window that is left out', async () => {
    const response = await patchWindows(await createPublishedListing(), [buildWindow({ portions: 9 })]);

    expect(response.data.windows).toMatchObject([{ portions: 9 }]);
  });

  it('keeps a past window that is left out', async () => {
    const published = await createPublishedListing();
    context.clock.advance(600 * 60);

    const response = await patchWindows(published, []);

    expect(response.data.windows).toMatchObject([{ portions: 5 }]);
  });

  it('refuses to move a start into the past', async () => {
    const published = await createPublishedListing();

    const response = await patchWindows(published, [{ ...published.pickupWindow, startsAt: getTimeAfter(-10) }]);

    expect(response.data.error.field).toBe('windows.0.startsAt');
  });

  it('refuses to move an end into the past', async () => {
    const published = await createPublishedListing();
    context.clock.advance(170 * 60);

    const response = await patchWindows(published, [{ ...published.pickupWindow, endsAt: getTimeAfter(-10) }]);

    expect(response.data.error.field).toBe('windows.0.endsAt');
  });

  it("refuses the id of another listing's window", async () => {
    const { pickupWindow } = await createPublishedListing();

    const response = await patchWindows(await createPublishedListing(), [pickupWindow]);

    expect(response.data.error.field).toBe('windows.0.id');
  });

  it('refuses to delete a window with an open order', async () => {
    const response = await patchWindows(await createOrderInStatus('requested'), []);

    expect(response.data.error.code).toBe('has_open_orders');
  });

  it('refuses portions below those taken', async () => {
    const ordered = await createOrderInStatus('requested', { orderFields: { quantity: 3 } });

    const response = await patchWindows(ordered, [{ ...ordered.pickupWindow, portions: 2 }]);

    expect(response.data.error).toMatchObject({ code: 'portions_below_taken', field: 'windows.0.portions' });
  });

  it('keeps the portions taken when portions change', async () => {
    const ordered = await createOrderInStatus('requested', { orderFields: { quantity: 3 } });

    const response = await patchWindows(ordered, [{ ...ordered.pickupWindow, portions: 10 }]);

    expect(response.data.windows[0].remainingPortions).toBe(7);
  });

  it('notifies the customers of a moved window', async () => {
    const ordered = await createOrderInStatus('requested');

    await patchWindows(ordered, [{ ...ordered.pickupWindow, startsAt: getTimeAfter(90) }]);

    expect(await listNotificationKinds(ordered.customer.id)).toEqual(['pickup_window_changed']);
  });
});

it('hides an ended window from a customer', async () => {
  const { listing } = await createPublishedListing();
  context.clock.advance(180 * 60);

  const response = await (await createCustomer()).get(`/listings/${listing.id}`);

  expect(response.data.windows).toEqual([]);
});

describe('repeating a window', () => {
  it('keeps Friday 18:00 in London across the start of daylight saving time', async () => {
    const response = await repeatWindow(await createPublishedListing({ windowFields: FRIDAY_WINDOW }), 1);

    expect(response).toMatchObject({
      status: 201,
      data: {
        windows: [
          { startsAt: '2027-03-26T18:00:00.000+00:00', endsAt: '2027-03-26T20:00:00.000+00:00' },
          { startsAt: '2027-04-02T18:00:00.000+01:00', endsAt: '2027-04-02T20:00:00.000+01:00' },
        ],
      },
    });
  });

  it('stays within 8 hours on the night that daylight saving time ends', async () => {
    const windowFields = { startsAt: '2027-10-23T22:00:00+01:00', endsAt: '2027-10-24T06:00:00+01:00' };

    const response = await repeatWindow(await createPublishedListing({ windowFields }), 1);

    expect(response.data.windows[1].endsAt).toBe('2027-10-31T05:00:00.000+00:00');
  });

  it('does not duplicate the weeks of an earlier repeat', async () => {
    const published = await createPublishedListing();
    await getBody(repeatWindow(published, 2));

    const response = await repeatWindow(published, 3);

    expect(response.data.windows).toHaveLength(4);
  });

  it('starts each copy with all its portions', async () => {
    const response = await repeatWindow(await createOrderInStatus('requested'), 1);

    expect(response.data.windows).toMatchObject([{ remainingPortions: 4 }, { remainingPortions: 5 }]);
  });

  it('skips the weeks of a past window that have also passed', async () => {
    const published = await createPublishedListing();
    context.clock.advance(8 * 24 * 3600);

    const response = await repeatWindow(published, 2);

    expect(response.data.windows.map(window => window.startsAt.slice(0, 10))).toEqual(['2027-03-01', '2027-03-15']);
  });

  it('is refused past 100 upcoming windows', async () => {
    const response = await repeatWindow(
      await createPublishedListing({ listingFields: { windows: buildWindows(95) } }),
      6,
    );

    expect(response.data.error.field).toBe('weekCount');
  });
});
