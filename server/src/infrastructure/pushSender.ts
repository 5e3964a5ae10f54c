import type { NotificationKind, NotificationTarget } from '@porchplate/contract';

export interface PushPayload {
  notificationId: string;
  title: string;
  body: string;
  target: NotificationTarget;
  orderId: string | null;
}

export interface PushSender {
  send(userId: string, kind: NotificationKind, payload: PushPayload): Promise<void>;
}
