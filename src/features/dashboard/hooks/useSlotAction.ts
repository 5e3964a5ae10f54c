import type { Order } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useRunSlotActionMutation, type SlotAction } from '../../../api/dashboard';
import { useToast } from '../../../components/Toast';
import { useWaitForRefetch } from '../../../hooks/useWaitForRefetch';
import { describeSkippedOrders } from '../slotActionReport';

/** Returns a function that runs an action on the slot of the given orders and reports it. It rejects on a failure. */
export function useSlotAction(orders: Order[]): (slotAction: SlotAction) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const waitForRefetch = useWaitForRefetch();
  const [runSlotAction] = useRunSlotActionMutation();

  return async slotAction => {
    const result = await runSlotAction(slotAction).unwrap();
    const updatedCount = result.updatedOrderIds.length;
    const summary = t(`dashboard.result.${slotAction.action}`, { count: updatedCount });
    const skipped = describeSkippedOrders(t, result, { orders, isDelay: slotAction.action === 'delay' });
    showToast({
      kind: updatedCount === 0 && skipped ? 'error' : 'success',
      ...(skipped ? { title: summary, message: skipped } : { message: summary }),
    });
    await waitForRefetch();
  };
}
