import type { Message } from './messages';
import type { NotificationKind } from './notifications';
import type { OrderStatus } from './orderTransitions';
import type { SharedPosition } from './shares';

/** A frame that the server sends on GET /events. */
export type ServerEvent =
  // Sent on every change to an order, including those that keep its status.
  | { type: 'order.status'; payload: { orderId: string; status: OrderStatus; version: number } }
  | { type: 'message'; payload: Message }
  | {
      type: 'share.position';
      payload: { shareId: string; orderId: string; position: SharedPosition; etaSec: number | null };
    }
  | { type: 'share.ended'; payload: { shareId: string; orderId: string } }
  | { type: 'pin.hidden'; payload: { orderId: string } }
  | { type: 'notification'; payload: { notificationId: string; kind: NotificationKind } }
  // Events may have been lost, so the client must refetch.
  | { type: 'resync'; payload: null }
  | { type: 'pong'; payload: null };

/** The only frame that a client sends. The server answers it with "pong". */
export const PING_FRAME = '{"type":"ping"}';

/** WebSocket close code for a session that ended. The client must not reconnect with the same token. */
export const SESSION_ENDED_CLOSE_CODE = 4401;
