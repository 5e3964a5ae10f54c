import type { Order, OrderRole, UserSummary } from '@porchplate/contract';

export function getOrderRole(order: Order, userId: string): OrderRole {
  return order.chef.id === userId ? 'chef' : 'customer';
}

export function getOtherParty(order: Order, role: OrderRole): UserSummary {
  return role === 'chef' ? order.customer : order.chef;
}
