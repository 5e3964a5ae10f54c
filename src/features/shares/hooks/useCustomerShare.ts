import type { Order } from '@porchplate/contract';
import { findShare, type LiveShare } from '../liveShare';
import { useLiveShare } from './useLiveShare';

export function useCustomerShare(order: Order): LiveShare | undefined {
  return useLiveShare(findShare(order, order.customer.id));
}
