import { addMinutes } from '../../infrastructure/time';

export function getOrderingClosesAt(window: { startsAt: Date; endsAt: Date }, orderCutoffMinutes: number | null): Date {
  return orderCutoffMinutes === null ? window.endsAt : addMinutes(window.startsAt, -orderCutoffMinutes);
}
