import { sql, type Expression, type RawBuilder } from 'kysely';

const RESPONSE_TIMEOUT_MINUTES = 30;

export const ALMOST_READY_LEAD_MINUTES = 10;
export const REMINDER_LEAD_MINUTES = 60;
export const NO_SHOW_TIMEOUT_MINUTES = 60;
export const CONFIRMATION_TIMEOUT_MINUTES = 2 * 60;
export const HANDOFF_TIMEOUT_MINUTES = 24 * 60;

/** The response deadline of an order, counted from triggerTime: its request or its point's revocation. Null without one. */
export function selectResponseDeadline(triggerTime: Expression<Date | null>): RawBuilder<Date | null> {
  return sql`case when ${triggerTime} is not null then least(
    orders.ends_at,
    greatest(orders.starts_at, ${triggerTime} + make_interval(mins => ${RESPONSE_TIMEOUT_MINUTES}))
  ) end`;
}
