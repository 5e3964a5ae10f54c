import type { Order, ServerEvent } from '@porchplate/contract';
import type { AppThunk } from '../store';
import { dataSynced } from '../store/connectionSlice';
import { ALL_TAGS, api } from './api';
import { ordersApi } from './orders';
import { listPageItems } from './pages';
import { serverEventReceived } from './serverEventAction';

function hidePin(order: Order): void {
  order.pickupLocation = null;
  order.isPickupPointRevoked = true;
}

/** Removes the pin at once, so that it leaves the device even if the refetch fails. */
function removeCachedPin(orderId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(ordersApi.util.updateQueryData('getOrder', orderId, hidePin));
    for (const filter of ordersApi.util.selectCachedArgsForQuery(getState(), 'listOrders')) {
      dispatch(
        ordersApi.util.updateQueryData('listOrders', filter, data => {
          listPageItems(data)
            .filter(order => order.id === orderId)
            .forEach(hidePin);
        }),
      );
    }
  };
}

function getStaleTags(event: ServerEvent): Parameters<typeof api.util.invalidateTags>[0] {
  switch (event.type) {
    case 'order.status':
      return [{ type: 'Order', id: event.payload.orderId }, 'OrderList'];
    case 'pin.hidden':
      return [{ type: 'Order', id: event.payload.orderId }, 'OrderList', 'Listing', 'Discover'];
    case 'message':
      return [
        { type: 'Message', id: event.payload.orderId },
        { type: 'Order', id: event.payload.orderId },
        'OrderList',
      ];
    case 'share.ended':
      return [{ type: 'Order', id: event.payload.orderId }, 'OrderList', 'Share'];
    case 'notification':
      return event.payload.kind.startsWith('verification') || event.payload.kind === 'listing_removed'
        ? ['Notification', 'PickupPoint', 'Listing', 'Me']
        : ['Notification'];
    case 'resync':
      return [...ALL_TAGS];
    default:
      return [];
  }
}

/** An event marks data as stale and the server's answer replaces it, so an older event never overwrites newer state. */
export function applyServerEvent(event: ServerEvent): AppThunk {
  return (dispatch, _getState, { clock }) => {
    if (event.type === 'pin.hidden') {
      dispatch(removeCachedPin(event.payload.orderId));
    }
    if (event.type === 'pong') {
      dispatch(dataSynced(clock.now().toISOString()));
    }
    dispatch(serverEventReceived(event));
    dispatch(api.util.invalidateTags(getStaleTags(event)));
  };
}
