import type { Order, SkipReason, SlotActionResult } from '@porchplate/contract';
import type { TFunction } from 'i18next';
import type { en } from './strings';

const MAX_NAME_COUNT = 3;

type ReasonKey = keyof typeof en.result.reasons;

function getReasonKey(reason: SkipReason, order: Order | undefined, isDelay: boolean): ReasonKey {
  if (reason === 'has_note') {
    return 'hasNote';
  }
  if (reason === 'pickup_point_revoked') {
    return 'pointRevoked';
  }
  // A request that arrived during the action is not on screen yet.
  if (!order || order.status === 'requested') {
    return 'notAccepted';
  }
  if (isDelay) {
    return 'tooLate';
  }
  return order.status === 'accepted' ? 'notPreparing' : 'changed';
}

/** One sentence for each reason, with the customers that it applies to. Empty when nothing was skipped. */
export function describeSkippedOrders(
  t: TFunction,
  { skippedOrders }: SlotActionResult,
  { orders, isDelay }: { orders: Order[]; isDelay: boolean },
): string {
  const skips = skippedOrders.map(({ orderId, reason }) => {
    const order = orders.find(({ id }) => id === orderId);
    return {
      reasonKey: getReasonKey(reason, order, isDelay),
      name: order ? (order.customer.displayName ?? order.pickupCode) : t('dashboard.result.newOrder'),
    };
  });

  return [...new Set(skips.map(skip => skip.reasonKey))]
    .map(reasonKey => {
      const names = skips.filter(skip => skip.reasonKey === reasonKey).map(skip => skip.name);
      const firstNames = names.slice(0, MAX_NAME_COUNT).join(', ');
      const remainingCount = names.length - MAX_NAME_COUNT;
      return t('dashboard.result.skipped', {
        count: names.length,
        reason: t(`dashboard.result.reasons.${reasonKey}`),
        names:
          remainingCount > 0
            ? t('dashboard.result.moreNames', { names: firstNames, count: remainingCount })
            : firstNames,
      });
    })
    .join(' ');
}
