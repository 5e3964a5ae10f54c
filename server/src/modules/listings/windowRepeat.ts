import { isWindowStartInPast, MAX_WINDOW_DURATION_MS } from '@porchplate/contract';
import moment from 'moment-timezone';
import { createNotFoundError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { assertStartAllowed, assertWindowCountAllowed, isSameTime } from './windowEdits';
import { insertWindows, listEditableWindows, type WindowValues } from './windowRepository';

function shiftWindow(window: WindowValues, weekCount: number, timeZone: string): WindowValues {
  const shiftTime = (time: Date): number => moment.tz(time, timeZone).add(weekCount, 'weeks').valueOf();
  const startMs = shiftTime(window.startsAt);
  const localDurationMs = shiftTime(window.endsAt) - startMs;
  // A change of UTC offset inside the window can make its local times an invalid duration.
  const isDurationValid = localDurationMs > 0 && localDurationMs <= MAX_WINDOW_DURATION_MS;
  const durationMs = isDurationValid ? localDurationMs : window.endsAt.getTime() - window.startsAt.getTime();
  return { startsAt: new Date(startMs), endsAt: new Date(startMs + durationMs), portions: window.portions };
}

/**
 * Copies a window of the locked listing into each of the following weekCount weeks, at the same local time. Skips a
 * week whose copy is in the past or starts when a stored window does. Returns the number created.
 */
export async function insertWeeklyWindows(
  transaction: Database,
  listing: { id: string; timeZone: string },
  { windowId, weekCount }: { windowId: string; weekCount: number },
  now: Date,
): Promise<number> {
  const storedWindows = await listEditableWindows(transaction, listing.id, [windowId], now);
  const source = storedWindows.find(window => window.id === windowId);
  if (!source) {
    throw createNotFoundError('pickup window', windowId);
  }
  const copies = Array.from({ length: weekCount }, (_, index) => shiftWindow(source, index + 1, listing.timeZone))
    .filter(copy => !isWindowStartInPast(copy.startsAt, now))
    .filter(copy => !storedWindows.some(window => isSameTime(window.startsAt, copy.startsAt)));
  for (const copy of copies) {
    assertStartAllowed(copy.startsAt, 'weekCount', now);
  }
  assertWindowCountAllowed([...storedWindows, ...copies], 'weekCount', now);

  await insertWindows(transaction, listing.id, copies);
  return copies.length;
}
