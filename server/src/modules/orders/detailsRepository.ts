import {
  CLOSED_ORDER_STATUSES,
  type ListOrdersQuery,
  type OrderStatusChange,
  type PaymentMethod,
} from '@porchplate/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import type { Tables } from '../../infrastructure/tables';
import { selectPickupPointJson, type PickupPointJson } from '../pickupPoints/pointJson';
import type { ShareFields } from '../shares/presenter';
import { selectUserSummary, type UserSummaryRow } from '../users/summary';
import { selectResponseDeadline } from './deadlines';
import { IS_ACTIVE, IS_OPEN, type OrderCondition } from './repository';
import type { OrderRow } from './tables';

/** An order with everything that one party's response needs. */
export interface OrderDetails extends OrderRow {
  customer: UserSummaryRow;
  chef: UserSummaryRow;
  paymentMethods: PaymentMethod[];
  pickupPoint: PickupPointJson | null;
  responseDeadline: Date | null;
  statusChanges: OrderStatusChange[];
  shares: ShareFields[];
  unreadMessageCount: number;
  ratingStars: number | null;
}

const STATUS_CHANGES = sql<OrderStatusChange[]>`(
  select coalesce(json_agg(change), '[]') from (
    select status, actor, reason, created_at from order_status_changes where order_id = orders.id order by id
  ) as change
)`;

const LATEST_SHARES = sql<ShareFields[]>`(
  select coalesce(json_agg(share), '[]') from (
    select distinct on (sharer_id) * from location_shares where order_id = orders.id
    order by sharer_id, sequence_number desc
  ) as share
)`;

// A request is older than any revocation of its point, so its own deadline comes first.
const RESPONSE_DEADLINE = selectResponseDeadline(
  sql`case when orders.status = 'requested' then orders.created_at when ${IS_OPEN} then pickup_points.revoked_at end`,
);

function selectOrderDetails(database: Database, viewerId: string): SelectQueryBuilder<Tables, 'orders', OrderDetails> {
  return database
    .selectFrom('orders')
    .leftJoin('pickupPoints', 'pickupPoints.id', 'orders.pickupPointId')
    .selectAll('orders')
    .select([
      selectUserSummary('orders.customerId').as('customer'),
      selectUserSummary('orders.chefId').as('chef'),
      sql<PaymentMethod[]>`(select payment_methods from users where users.id = orders.chef_id)`.as('paymentMethods'),
      selectPickupPointJson().as('pickupPoint'),
      RESPONSE_DEADLINE.as('responseDeadline'),
      STATUS_CHANGES.as('statusChanges'),
      LATEST_SHARES.as('shares'),
      sql<number>`(
        select count(*)::int from messages where order_id = orders.id and sender_id <> ${viewerId} and not is_read
      )`.as('unreadMessageCount'),
      sql<number | null>`(select stars from ratings where order_id = orders.id)`.as('ratingStars'),
    ]) as SelectQueryBuilder<Tables, 'orders', OrderDetails>;
}

/** Oldest first. */
export function listOrderDetails(
  database: Database,
  viewerId: string,
  condition: OrderCondition,
): Promise<OrderDetails[]> {
  return selectOrderDetails(database, viewerId)
    .where(condition)
    .orderBy('orders.createdAt')
    .orderBy('orders.id')
    .execute();
}

/** Active orders sort by startsAt, all others by descending createdAt. */
export function listOrderDetailsPage(
  database: Database,
  viewerId: string,
  { role, state }: ListOrdersQuery,
  page: PageRequest,
): Promise<OrderDetails[]> {
  const ownOrders = selectOrderDetails(database, viewerId).where(
    role === 'chef' ? 'orders.chefId' : 'orders.customerId',
    '=',
    viewerId,
  );
  if (state === 'active') {
    return listPageRows(ownOrders.where(IS_ACTIVE), ['orders.startsAt', 'orders.id'], 'asc', page);
  }
  const query = state === 'past' ? ownOrders.where('orders.status', 'in', CLOSED_ORDER_STATUSES) : ownOrders;
  return listPageRows(query, ['orders.createdAt', 'orders.id'], 'desc', page);
}
