import type { NotificationKind } from '@porchplate/contract';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    sequenceNumber: Generated<string>;
    userId: string;
    kind: NotificationKind;
    orderId: string | null;
    listingId: string | null;
    pickupPointId: string | null;
    isRead: Generated<boolean>;
    createdAt: Date;
  };
}
