import type { NotificationKind } from '@porchplate/contract';
import type { PushPayload, PushSender } from '../../server/src/infrastructure/pushSender';

export interface SentPush {
  userId: string;
  kind: NotificationKind;
  payload: PushPayload;
}

export class FakePushSender implements PushSender {
  pushes: SentPush[] = [];

  async send(userId: string, kind: NotificationKind, payload: PushPayload): Promise<void> {
    this.pushes.push({ userId, kind, payload });
  }

  listPushes(userId: string): SentPush[] {
    return this.pushes.filter(push => push.userId === userId);
  }
}
