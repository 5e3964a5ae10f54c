import { createHash, randomInt } from 'node:crypto';
import { LIMITS, type CreateOrderRequest, type Order } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { ApiError, createNotFoundError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { getOrderingClosesAt } from '../listings/orderingDeadline';
import { enqueueNotifications } from '../notifications/enqueue';
import { findOffer, insertOrder, lockOffer, reservePortions, type Offer } from './creationRepository';
import { listOrderDetails, type OrderDetails } from './detailsRepository';
import { toOrder } from './presenter';
import { orderExpression } from './repository';
import { buildStatusMessage } from './revision';

// No character resembles another, in print or in handwriting.
const PICKUP_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';
const PICKUP_CODE_LENGTH = 4;

function generatePickupCode(): string {
  const generateCharacter = (): string => PICKUP_CODE_ALPHABET.charAt(randomInt(PICKUP_CODE_ALPHABET.length));
  return Array.from({ length: PICKUP_CODE_LENGTH }, generateCharacter).join('');
}

function hashRequest({ windowId, quantity, expectedPriceMinor, note = '' }: CreateOrderRequest): Buffer {
  return createHash('sha256')
    .update(JSON.stringify([windowId, quantity, expectedPriceMinor, note]))
    .digest();
}

function assertOrderable(offer: Offer, request: CreateOrderRequest, now: Date): void {
  if (!offer.isCustomerActive) {
    throw new ApiError('unauthenticated', 'the account was suspended or deleted');
  }
  if (offer.chefId === offer.customer.id) {
    throw new ApiError('own_listing', `listing ${offer.id} belongs to the caller`);
  }
  if (!offer.published || offer.pickupPoint?.revokedAt) {
    throw new ApiError('ordering_closed', `listing ${offer.id} is not published`);
  }
  const closesAt = getOrderingClosesAt(offer, offer.orderCutoffMinutes);
  if (now >= closesAt) {
    throw new ApiError('ordering_closed', `ordering closed at ${closesAt.toISOString()}`);
  }
  const { expectedPriceMinor, expectedCurrency = offer.currency } = request;
  if (expectedPriceMinor !== offer.priceMinor || expectedCurrency.toUpperCase() !== offer.currency) {
    throw new ApiError('price_changed', `priceMinor is now ${offer.priceMinor} ${offer.currency}`);
  }
  if (offer.maxQuantity !== null && request.quantity > offer.maxQuantity) {
    throw new ApiError('quantity_limit_exceeded', `quantity must be at most ${offer.maxQuantity}`);
  }
  if (offer.unansweredRequestCount >= LIMITS.maxUnansweredRequestCount) {
    throw new ApiError('request_limit_exceeded', `the caller has ${offer.unansweredRequestCount} unanswered requests`);
  }
}

async function insertRequestedOrder(
  transaction: Database,
  { userId, clock }: RequestContext,
  request: CreateOrderRequest,
  idempotencyKey: string | undefined,
): Promise<OrderDetails> {
  const { windowId, quantity, note = '' } = request;
  await lockOffer(transaction, windowId, userId);
  const offer = await findOffer(transaction, windowId, userId);
  if (!offer || offer.isBlocked) {
    throw createNotFoundError('pickup window', windowId);
  }
  const now = clock.now();
  assertOrderable(offer, request, now);

  const order = await insertOrder(transaction, {
    status: 'requested',
    customerId: userId,
    chefId: offer.chefId,
    idempotencyKey,
    requestHash: hashRequest(request),
    listingId: offer.id,
    listingName: offer.name,
    listingPhotoId: offer.photoId,
    priceMinor: offer.priceMinor,
    currency: offer.currency,
    allergens: offer.allergens,
    dietaryTags: offer.dietaryTags,
    windowId,
    startsAt: offer.startsAt,
    endsAt: offer.endsAt,
    pickupPointId: offer.pickupPointId,
    pickupLabel: offer.pickupLabel,
    timeZone: offer.timeZone,
    quantity,
    note,
    pickupCode: generatePickupCode(),
    createdAt: now,
    updatedAt: now,
  });
  if (!order) {
    throw new ApiError('idempotency_key_reused', 'Idempotency-Key belongs to an earlier order');
  }
  await enqueueNotifications(transaction, [{ userId: order.chefId, kind: 'order_requested', orderId: order.id }], now);
  // Last, because every order of the window waits for its row from this statement until the commit.
  if (!(await reservePortions(transaction, order, buildStatusMessage(order)))) {
    throw new ApiError('sold_out', `pickup window ${windowId} has fewer than ${quantity} portions left`);
  }

  const { customer, chef, paymentMethods, pickupPoint } = offer;
  const emptyActivity = { statusChanges: [], shares: [], unreadMessageCount: 0, ratingStars: null };
  return { ...order, customer, chef, paymentMethods, pickupPoint, ...emptyActivity };
}

async function findRepeatedOrder(
  { database, userId }: RequestContext,
  request: CreateOrderRequest,
  idempotencyKey: string,
): Promise<OrderDetails | undefined> {
  const condition = orderExpression.and({ 'orders.customerId': userId, 'orders.idempotencyKey': idempotencyKey });
  const [order] = await listOrderDetails(database, userId, condition);
  if (order && !order.requestHash?.equals(hashRequest(request))) {
    throw new ApiError('idempotency_key_reused', 'Idempotency-Key belongs to an order with another body');
  }
  return order;
}

export async function createOrder(
  context: RequestContext,
  request: CreateOrderRequest,
  idempotencyKey: string | undefined,
): Promise<Order> {
  try {
    const order = await context.database
      .transaction()
      .execute(transaction => insertRequestedOrder(transaction, context, request, idempotencyKey));
    return toOrder(context, order);
  } catch (error) {
    if (!(error instanceof ApiError) || !idempotencyKey) {
      throw error;
    }
    // A repeated key always raises an ApiError, though not always idempotency_key_reused: the price may have changed
    // since. Looking for the first order only here saves a query on every new one.
    const firstOrder = await findRepeatedOrder(context, request, idempotencyKey);
    if (!firstOrder) {
      throw error;
    }
    return toOrder(context, firstOrder);
  }
}
