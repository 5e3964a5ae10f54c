import { OPEN_ORDER_STATUSES, type Dashboard, type DashboardQuery, type PickupSlot } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { groupBy, type Group } from '../../infrastructure/collections';
import { formatZonedTime } from '../../infrastructure/time';
import { listOrderDetails, type OrderDetails } from '../orders/detailsRepository';
import { toOrder } from '../orders/presenter';
import { assertChef } from '../users/service';
import { getChefOverview, listOpenSlots, matchDashboardOrders, type OpenSlotRow } from './repository';
import { calculateAmountsToCollect, calculatePortionTotals, isHoldingPortions, sumValues } from './totals';

type SlotTimes = Omit<OpenSlotRow, 'orderCount'>;

function getCalendarDate(time: Date, timeZone: string): string {
  return formatZonedTime(time, timeZone).slice(0, 'YYYY-MM-DD'.length);
}

/** A slot that ends at midnight does not overlap the next day. */
function getLastCalendarDate({ endsAt, timeZone }: SlotTimes): string {
  return getCalendarDate(new Date(endsAt.getTime() - 1), timeZone);
}

function isOverlappingDate(slot: SlotTimes, date: string): boolean {
  return getCalendarDate(slot.startsAt, slot.timeZone) <= date && date <= getLastCalendarDate(slot);
}

function getSlotKey({ pickupPointId, startsAt, endsAt }: SlotTimes): string {
  return `${pickupPointId} ${startsAt.getTime()} ${endsAt.getTime()}`;
}

function toPickupSlot(context: RequestContext, rows: Group<OrderDetails>): PickupSlot {
  const orders = rows.map(row => toOrder(context, row));
  // A closed order keeps the label that the point had when it closed.
  const row = rows.find(({ status }) => OPEN_ORDER_STATUSES.includes(status)) ?? rows[0];
  return {
    pickupPointId: row.pickupPointId,
    startsAt: formatZonedTime(row.startsAt, row.timeZone),
    endsAt: formatZonedTime(row.endsAt, row.timeZone),
    pickupLabel: row.pickupLabel,
    timeZone: row.timeZone,
    portionTotals: calculatePortionTotals(orders),
    orders,
  };
}

function countOpenOrdersByDate(openSlots: OpenSlotRow[]): Dashboard['openOrderCounts'] {
  const slotsByDate = groupBy(openSlots, slot => getCalendarDate(slot.startsAt, slot.timeZone));
  return [...slotsByDate].map(([date, slots]) => ({ date, orderCount: sumValues(slots, slot => slot.orderCount) }));
}

export async function getDashboard(context: RequestContext, query: DashboardQuery): Promise<Dashboard> {
  assertChef(context);
  const { database, userId } = context;
  const { timeZone, checklist } = await getChefOverview(database, userId);
  const today = getCalendarDate(context.clock.now(), timeZone ?? 'UTC');
  const date = query.date ?? today;

  const openSlots = await listOpenSlots(database, userId);
  const overdueSlots = date === today ? openSlots.filter(slot => getLastCalendarDate(slot) < today) : [];
  const overdueSlotKeys = overdueSlots.map(getSlotKey);
  const rows = await listOrderDetails(database, userId, matchDashboardOrders(userId, date, overdueSlots));

  const pickupSlots = [...groupBy(rows, getSlotKey).values()]
    .filter(([slot]) => isOverlappingDate(slot, date) || overdueSlotKeys.includes(getSlotKey(slot)))
    .sort(([first], [second]) => first.startsAt.getTime() - second.startsAt.getTime())
    .map(slotRows => toPickupSlot(context, slotRows));
  const requests = rows
    .filter(row => row.status === 'requested')
    .sort((first, second) => Number(first.responseDeadline) - Number(second.responseDeadline))
    .map(row => toOrder(context, row));
  const countedOrders = pickupSlots.flatMap(slot => slot.orders).filter(isHoldingPortions);

  return {
    date,
    today,
    orderCount: countedOrders.length,
    portionCount: sumValues(countedOrders, order => order.quantity),
    amountsToCollect: calculateAmountsToCollect(countedOrders),
    requests,
    pickupSlots,
    openOrderCounts: countOpenOrdersByDate(openSlots),
    checklist,
  };
}
