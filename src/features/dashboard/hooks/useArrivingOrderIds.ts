import { AWAITING_HANDOFF_STATUSES, type Order, type PickupSlot } from '@porchplate/contract';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../../../store';
import { useAppSelector } from '../../../store/hooks';
import { selectLiveEtaSec } from '../../shares/liveSharesSlice';

function selectArrivingOrderIds(state: RootState, orders: Order[]): string[] {
  const checkedIn = orders.flatMap(({ id, checkedInAt }) =>
    checkedInAt ? [{ id, rank: Date.parse(checkedInAt) }] : [],
  );
  const onTheWay = orders.flatMap(order => {
    const etaSec = order.checkedInAt ? null : selectLiveEtaSec(state, order);
    return etaSec === null ? [] : [{ id: order.id, rank: etaSec }];
  });
  return [checkedIn, onTheWay].flatMap(group =>
    group.sort((first, second) => first.rank - second.rank).map(({ id }) => id),
  );
}

/** Checked-in customers by their time, then the others by ETA. A position renders the caller only if it reorders them. */
export function useArrivingOrderIds(slots: PickupSlot[]): string[] {
  const orders = slots.flatMap(slot => slot.orders).filter(order => AWAITING_HANDOFF_STATUSES.includes(order.status));
  return useAppSelector(state => selectArrivingOrderIds(state, orders), shallowEqual);
}
