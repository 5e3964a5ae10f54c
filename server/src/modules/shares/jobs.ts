import { idParamsSchema } from '@porchplate/contract';
import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../../context';
import type { TimedRule } from '../../jobs/timedRule';
import { processDueOrders } from '../orders/dueOrders';
import { reviseOrders } from '../orders/revision';
import { endShares } from './ending';
import { ETA_TASK_NAME, refreshEta } from './positions';
import { matchOrdersWithExpiredShare } from './repository';

function endExpiredShares(context: AppContext): Promise<void> {
  const now = context.clock.now();
  return processDueOrders(context, matchOrdersWithExpiredShare(now), async (transaction, orders) => {
    const changedOrders = await endShares(transaction, orders, { expiredAt: now }, now);
    await reviseOrders(transaction, changedOrders, {}, now);
  });
}

export const shareTimedRules: TimedRule[] = [endExpiredShares];

export function createShareTasks(context: AppContext): TaskList {
  return { [ETA_TASK_NAME]: payload => refreshEta(context, idParamsSchema.parse(payload).id) };
}
