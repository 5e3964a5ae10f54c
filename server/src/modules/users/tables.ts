import type { GrantableBadge, NotificationSettings, PaymentMethod } from '@porchplate/contract';
import type { Generated } from 'kysely';

export interface UserTables {
  users: {
    id: string;
    displayName: string | null;
    photoId: string | null;
    isChef: boolean;
    bio: Generated<string>;
    paymentMethods: Generated<PaymentMethod[]>;
    badges: Generated<GrantableBadge[]>;
    ratingCount: Generated<number>;
    ratingSum: Generated<number>;
    notificationSettings: Generated<NotificationSettings>;
    createdAt: Date;
    deletedAt: Date | null;
  };
}
