import { describe, expect, it } from 'vitest';
import { isTransitionAllowed, ORDER_STATUSES } from './orderTransitions';

function listTransitions(actor) {
  return ORDER_STATUSES.flatMap(from =>
    ORDER_STATUSES.filter(to => isTransitionAllowed(from, to, actor)).map(to => `${from} > ${to}`),
  );
}

describe('isTransitionAllowed', () => {
  it('lets the chef answer, prepare and hand over, and cancel before ready', () => {
    expect(listTransitions('chef')).toEqual([
      'requested > accepted',
      'requested > declined',
      'accepted > preparing',
      'accepted > cancelled',
      'preparing > ready',
      'preparing > cancelled',
      'ready > handed_over',
    ]);
  });

  it('lets the customer cancel before ready, and confirm a handoff', () => {
    expect(listTransitions('customer')).toEqual([
      'requested > cancelled',
      'accepted > cancelled',
      'preparing > cancelled',
      'handed_over > completed',
    ]);
  });

  it('lets the system close an open order, and complete a handoff', () => {
    expect(listTransitions('system')).toEqual([
      'requested > cancelled',
      'accepted > cancelled',
      'accepted > no_show',
      'preparing > cancelled',
      'preparing > no_show',
      'ready > cancelled',
      'ready > no_show',
      'handed_over > completed',
    ]);
  });
});
