import { buildCustomerOrder, buildDashboard, buildSlot } from '../../testing/dashboardFactories';
import { buildDashboardItems } from './dashboardItems';

const LATER_TIMES = { startsAt: '2027-01-15T19:00:00-08:00', endsAt: '2027-01-15T20:00:00-08:00' };

/** An order's row is its ID, and any other row its type. */
function listRows(dashboardFields, options = {}) {
  const defaults = { searchText: '', expandedKeys: [], arrivingOrderIds: [] };
  return buildDashboardItems(buildDashboard(dashboardFields), { ...defaults, ...options }).map(item =>
    item.type === 'order' ? item.order.id : item.type,
  );
}

function buildRequest(name, fields = {}) {
  return buildCustomerOrder(name, { status: 'requested', ...fields });
}

describe('buildDashboardItems', () => {
  it('lists a request once, although its slot holds it too', () => {
    const request = buildRequest('Dana');

    const rows = listRows({ requests: [request], pickupSlots: [buildSlot([request])] });

    expect(rows).toEqual(['requestHeader', 'Dana', 'slotHeader']);
  });

  it('collapses a group of requests, but none with a note', () => {
    const requests = [buildRequest('Plain'), ...['A', 'B', 'C'].map(name => buildRequest(name, { note: 'No nuts' }))];

    expect(listRows({ requests })).toEqual(['requestHeader', 'requestGroup', 'A', 'B', 'C', 'moreRequests']);
  });

  it("keeps a single request out of another slot's group", () => {
    const requests = [buildRequest('A'), buildRequest('B'), buildRequest('Single', LATER_TIMES)];

    expect(listRows({ requests })).toEqual(['requestHeader', 'Single', 'requestGroup', 'A', 'B']);
  });

  it('puts a later slot first while its customer is arriving', () => {
    const pickupSlots = [buildSlot([buildCustomerOrder('Sam')]), buildSlot([buildCustomerOrder('Theo')], LATER_TIMES)];

    expect(listRows({ pickupSlots }, { arrivingOrderIds: ['Theo'] })).toEqual([
      'slotHeader',
      'Theo',
      'slotHeader',
      'Sam',
    ]);
  });

  it('puts a finished slot last, with its orders collapsed', () => {
    const finishedSlot = buildSlot([buildCustomerOrder('Sam', { status: 'completed' })]);

    const rows = listRows({ pickupSlots: [finishedSlot, buildSlot([buildCustomerOrder('Theo')], LATER_TIMES)] });

    expect(rows).toEqual(['slotHeader', 'Theo', 'slotHeader', 'finishedOrders']);
  });

  it.each(['ines', 'INÉS', 'b9tw', '#B9 TW'])('finds an order by "%s"', searchText => {
    const orders = [buildCustomerOrder('Sam'), buildCustomerOrder('Inés', { pickupCode: 'B9TW', status: 'completed' })];

    expect(listRows({ pickupSlots: [buildSlot(orders)] }, { searchText })).toEqual(['slotHeader', 'Inés']);
  });
});
