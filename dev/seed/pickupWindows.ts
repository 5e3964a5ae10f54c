import moment from 'moment-timezone';
import type { AppContext } from '../../server/src/context';
import { addMinutes } from '../../server/src/infrastructure/time';
import { getDemoEmail } from './demoAccounts';
import { DEMO_CHEFS } from './demoChefs';
import { DEMO_DISHES_BY_CHEF } from './demoDishes';

const DEMO_DISH_NAMES = Object.values(DEMO_DISHES_BY_CHEF).flatMap(dishes => dishes.map(dish => dish.name));
const HALF_HOUR_MS = 30 * 60_000;

interface TimeRange {
  startsAt: Date;
  endsAt: Date;
}

/** Two of a chef's three dishes start within the hour. All have a window this evening and on later days. */
function planWindows(now: Date, timeZone: string, dishIndex: number): TimeRange[] {
  const createRange = (startsAt: Date, durationMinutes: number): TimeRange => ({
    startsAt,
    endsAt: addMinutes(startsAt, durationMinutes),
  });
  const getLocalTime = (dayOffset: number, hour: number, minute: number): Date =>
    moment.tz(now, timeZone).add(dayOffset, 'days').set({ hour, minute, second: 0, millisecond: 0 }).toDate();
  const nextHalfHour = new Date(Math.ceil(now.getTime() / HALF_HOUR_MS) * HALF_HOUR_MS);

  const isServedNow = dishIndex % 3 < 2;
  return [
    ...(isServedNow ? [createRange(addMinutes(nextHalfHour, 30), 90)] : []),
    createRange(getLocalTime(0, 17, 30), 90),
    createRange(getLocalTime(1, 12, 0), 90),
    createRange(getLocalTime(3, 17, 30), 90),
  ].filter(range => range.endsAt > now);
}

/** Gives the demo dishes the windows that they lack at the current time. */
export async function addCurrentWindows({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  const listings = await database
    .selectFrom('listings')
    .innerJoin('accounts', 'accounts.id', 'listings.chefId')
    .innerJoin('pickupPoints', 'pickupPoints.id', 'listings.pickupPointId')
    .select(['listings.id', 'listings.name', 'pickupPoints.timeZone'])
    .where(
      'accounts.email',
      'in',
      DEMO_CHEFS.map(chef => getDemoEmail(chef.displayName)),
    )
    .execute();

  for (const listing of listings) {
    const dishIndex = DEMO_DISH_NAMES.indexOf(listing.name);
    if (dishIndex === -1) {
      continue;
    }
    const ranges: TimeRange[] = await database
      .selectFrom('pickupWindows')
      .select(['startsAt', 'endsAt'])
      .where('listingId', '=', listing.id)
      .where('endsAt', '>', now)
      .execute();
    for (const range of planWindows(now, listing.timeZone, dishIndex)) {
      if (!ranges.some(other => other.startsAt < range.endsAt && range.startsAt < other.endsAt)) {
        ranges.push(range);
        await database
          .insertInto('pickupWindows')
          .values({ ...range, listingId: listing.id, portions: 12 + ((dishIndex * 5) % 9) })
          .execute();
      }
    }
  }
}
