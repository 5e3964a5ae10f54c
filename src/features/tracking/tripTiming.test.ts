import { buildOrder, NOW, PIN } from '../../testing/factories';
import { getDepartureAdvice, isAtPickupPoint, isPickupImminent } from './tripTiming';

// buildOrder's window is 5:30 to 7:00 PM, its ready time is 6:10 PM, and NOW is 5:00 PM.
const atTime = (time: string) => `2027-01-15T${time}:00-08:00`;

describe('getDepartureAdvice', () => {
  it.each([
    ['the ready time', atTime('18:10'), '17:52'],
    ["the window's start when the food is ready before it", atTime('16:50'), '17:12'],
    ["the window's start without a ready time", null, '17:12'],
  ])('counts back from %s', (_title, readyAt, expectedTime) => {
    expect(getDepartureAdvice(buildOrder({ readyAt }), 18 * 60, NOW)).toEqual({
      type: 'leave_by',
      departureTime: new Date(atTime(expectedTime)),
    });
  });

  it('says to leave now from the minute of the departure time', () => {
    expect(getDepartureAdvice(buildOrder(), 17.5 * 60, new Date(atTime('17:52')))).toEqual({ type: 'leave_now' });
  });

  it("reports an arrival after the window's end", () => {
    expect(getDepartureAdvice(buildOrder(), 18 * 60, new Date(atTime('18:50')))).toEqual({
      type: 'late',
      arrivalTime: new Date(atTime('19:08')),
    });
  });

  it('does not report lateness while the food is later still', () => {
    const order = buildOrder({ readyAt: atTime('19:20') });

    expect(getDepartureAdvice(order, 18 * 60, new Date(atTime('18:50'))).type).toBe('leave_by');
  });
});

describe('isAtPickupPoint', () => {
  it.each([
    [145, 10, true],
    [155, 10, false],
    [0, 2000, false],
  ])('at %d m with an accuracy of %d m is %p', (distanceMeters, accuracyMeters, expected) => {
    const position = { lat: PIN.lat - distanceMeters / 111_195, lng: PIN.lng, accuracyMeters };

    expect(isAtPickupPoint(buildOrder(), position)).toBe(expected);
  });
});

describe('isPickupImminent', () => {
  it('is false a day before the pickup', () => {
    expect(isPickupImminent(buildOrder(), new Date('2027-01-14T17:00:00-08:00'))).toBe(false);
  });
});
