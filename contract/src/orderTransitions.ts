import { z } from 'zod';

export const ORDER_STATUSES = [
  'requested',
  'accepted',
  'declined',
  'preparing',
  'ready',
  'handed_over',
  'completed',
  'cancelled',
  'no_show',
] as const;
export const orderStatusSchema = z.enum(ORDER_STATUSES);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const orderRoleSchema = z.enum(['customer', 'chef']);
export type OrderRole = z.infer<typeof orderRoleSchema>;

export const orderActorSchema = z.enum(['customer', 'chef', 'system']);
export type OrderActor = z.infer<typeof orderActorSchema>;

/** Current status, then next status, then the actors that may make the change. */
const ORDER_TRANSITIONS: Record<OrderStatus, Partial<Record<OrderStatus, OrderActor[]>>> = {
  requested: { accepted: ['chef'], declined: ['chef'], cancelled: ['customer', 'system'] },
  accepted: { preparing: ['chef'], cancelled: ['customer', 'chef', 'system'], no_show: ['system'] },
  preparing: { ready: ['chef'], cancelled: ['customer', 'chef', 'system'], no_show: ['system'] },
  ready: { handed_over: ['chef'], cancelled: ['system'], no_show: ['system'] },
  handed_over: { completed: ['customer', 'system'] },
  declined: {},
  completed: {},
  cancelled: {},
  no_show: {},
};

export const OPEN_ORDER_STATUSES: OrderStatus[] = ['requested', 'accepted', 'preparing', 'ready'];
export const CLOSED_ORDER_STATUSES: OrderStatus[] = ['declined', 'cancelled', 'completed', 'no_show'];

/** From acceptance until the handoff: the period of check-in and live location. */
export const AWAITING_HANDOFF_STATUSES: OrderStatus[] = ['accepted', 'preparing', 'ready'];

/** From acceptance until the order closes: the period of the exact pin and of chat. */
export const IN_PROGRESS_STATUSES: OrderStatus[] = [...AWAITING_HANDOFF_STATUSES, 'handed_over'];

/** Orders in these statuses do not count towards a window's portionsTaken. */
export const PORTION_RELEASING_STATUSES: OrderStatus[] = ['declined', 'cancelled'];

export function isTransitionAllowed(from: OrderStatus, to: OrderStatus, actor: OrderActor): boolean {
  return ORDER_TRANSITIONS[from][to]?.includes(actor) ?? false;
}

export function isCancellationReasonRequired(status: OrderStatus): boolean {
  return status !== 'requested';
}

export function isReadyTimeEditable(status: OrderStatus): boolean {
  return status === 'accepted' || status === 'preparing';
}
