import { isWindowStartInPast, LIMITS, type PickupWindowInput } from '@porchplate/contract';
import { ApiError, createValidationError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { addDays, addMinutes } from '../../infrastructure/time';
import { assertNoOpenOrders, rescheduleOpenOrders } from '../orders/openOrders';
import type { PickupWindowRow } from './tables';
import { deleteWindows, insertWindows, listEditableWindows, updateWindow, type WindowValues } from './windowRepository';

const MAX_START_DELAY_DAYS = 730;

interface WindowUpdate {
  window: PickupWindowRow;
  isRescheduled: boolean;
  inputIndex: number;
}

interface WindowEdits {
  created: WindowValues[];
  updated: WindowUpdate[];
  deletedIds: string[];
}

export function isSameTime(first: Date, second: Date): boolean {
  return first.getTime() === second.getTime();
}

export function assertStartAllowed(startsAt: Date, field: string, now: Date): void {
  if (isWindowStartInPast(startsAt, now)) {
    throw createValidationError(field, 'a window must not start in the past');
  }
  if (startsAt > addDays(now, MAX_START_DELAY_DAYS)) {
    throw createValidationError(field, `a window must start within ${MAX_START_DELAY_DAYS} days`);
  }
}

// An end in the past would shorten the no-show timeout of the window's open orders.
function assertEndAllowed(endsAt: Date, field: string, now: Date): void {
  if (endsAt < addMinutes(now, -LIMITS.windowStartToleranceMinutes)) {
    throw createValidationError(field, 'must not move into the past');
  }
}

export function assertWindowCountAllowed(windows: WindowValues[], field: string, now: Date): void {
  if (windows.filter(window => window.endsAt > now).length > LIMITS.maxUpcomingWindowCount) {
    throw createValidationError(field, `a listing has at most ${LIMITS.maxUpcomingWindowCount} upcoming windows`);
  }
}

function toWindowValues({ startsAt, endsAt, portions }: PickupWindowInput): WindowValues {
  return { startsAt: new Date(startsAt), endsAt: new Date(endsAt), portions };
}

function planWindowEdits(storedWindows: PickupWindowRow[], inputs: PickupWindowInput[], now: Date): WindowEdits {
  const omittedWindows = new Map(storedWindows.map(window => [window.id, window]));
  const created: WindowValues[] = [];
  const updated: WindowUpdate[] = [];

  for (const [inputIndex, input] of inputs.entries()) {
    const values = toWindowValues(input);
    if (input.id === undefined) {
      assertStartAllowed(values.startsAt, `windows.${inputIndex}.startsAt`, now);
      created.push(values);
      continue;
    }
    const storedWindow = omittedWindows.get(input.id);
    if (!storedWindow) {
      throw createValidationError(`windows.${inputIndex}.id`, 'must name a window of this listing, and only once');
    }
    omittedWindows.delete(input.id);

    const isStartChanged = !isSameTime(values.startsAt, storedWindow.startsAt);
    if (isStartChanged) {
      assertStartAllowed(values.startsAt, `windows.${inputIndex}.startsAt`, now);
    }
    const isEndChanged = !isSameTime(values.endsAt, storedWindow.endsAt);
    if (isEndChanged) {
      assertEndAllowed(values.endsAt, `windows.${inputIndex}.endsAt`, now);
    }
    const isRescheduled = isStartChanged || isEndChanged;
    if (isRescheduled || values.portions !== storedWindow.portions) {
      updated.push({ window: { ...storedWindow, ...values }, isRescheduled, inputIndex });
    }
  }
  return { created, updated, deletedIds: [...omittedWindows.keys()] };
}

/** Makes inputs the windows of the locked listing, keeping omitted past windows. Returns the number created. */
export async function saveWindows(
  transaction: Database,
  listingId: string,
  inputs: PickupWindowInput[],
  now: Date,
): Promise<number> {
  assertWindowCountAllowed(inputs.map(toWindowValues), 'windows', now);
  const inputIds = inputs.flatMap(input => input.id ?? []);
  const storedWindows = await listEditableWindows(transaction, listingId, inputIds, now);
  const { created, updated, deletedIds } = planWindowEdits(storedWindows, inputs, now);

  // The lock order is orders, then windows, so the effects on orders come first.
  for (const windowId of deletedIds) {
    await assertNoOpenOrders(transaction, { windowId });
  }
  for (const { window } of updated.filter(update => update.isRescheduled)) {
    await rescheduleOpenOrders(transaction, window, now);
  }
  const updatesInLockOrder = updated.toSorted((first, second) => first.window.id.localeCompare(second.window.id));
  for (const { window, inputIndex } of updatesInLockOrder) {
    if (!(await updateWindow(transaction, window))) {
      const message = `portions ${window.portions} is below portionsTaken of window ${window.id}`;
      throw new ApiError('portions_below_taken', message, { field: `windows.${inputIndex}.portions` });
    }
  }
  await deleteWindows(transaction, deletedIds);
  await insertWindows(transaction, listingId, created);
  return created.length;
}
