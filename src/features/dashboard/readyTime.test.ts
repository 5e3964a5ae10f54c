import { calculateEarlyArrivalSec, findNearestOccurrence } from './readyTime';

describe('findNearestOccurrence', () => {
  it('reads 00:10 as the next day when the ready time is 23:50', () => {
    const time = findNearestOccurrence(new Date('2027-01-15T00:10Z'), new Date('2027-01-15T23:50Z'), 'UTC');

    expect(time).toEqual(new Date('2027-01-16T00:10Z'));
  });
});

describe('calculateEarlyArrivalSec', () => {
  it.each([
    [300, 300],
    [570, null],
    [900, null],
    [null, null],
  ])('gives an ETA of %s s, with the food ready in 600 s, as %s', (etaSec, expectedSec) => {
    const order = { readyAt: '2027-01-15T17:10:00Z' };

    expect(calculateEarlyArrivalSec(order, etaSec, new Date('2027-01-15T17:00:00Z'))).toBe(expectedSec);
  });

  it("measures to the window's start when the order has no ready time", () => {
    const order = { readyAt: null, startsAt: '2027-01-15T17:30:00Z' };

    expect(calculateEarlyArrivalSec(order, 300, new Date('2027-01-15T17:00:00Z'))).toBe(1500);
  });
});
