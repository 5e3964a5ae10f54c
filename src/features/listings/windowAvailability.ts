import type { PickupWindow } from '@porchplate/contract';

const LOW_PORTION_COUNT = 3;

type WindowAvailability = 'open' | 'soldOut' | 'orderingClosed';

export function getWindowAvailability(pickupWindow: PickupWindow, now: Date): WindowAvailability {
  if (new Date(pickupWindow.orderingClosesAt) <= now) {
    return 'orderingClosed';
  }
  return pickupWindow.remainingPortions > 0 ? 'open' : 'soldOut';
}

export function hasFewPortions(pickupWindow: PickupWindow): boolean {
  return pickupWindow.remainingPortions <= LOW_PORTION_COUNT;
}

/** The preferred window if it is open, or else the earliest open one, or else the earliest one. */
export function getDefaultWindow(
  windows: PickupWindow[],
  now: Date,
  preferredWindowId?: string,
): PickupWindow | undefined {
  const openWindows = windows.filter(pickupWindow => getWindowAvailability(pickupWindow, now) === 'open');
  return openWindows.find(({ id }) => id === preferredWindowId) ?? openWindows[0] ?? windows[0];
}
