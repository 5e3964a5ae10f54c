import type { GrantableBadge, ModerationAction } from '@porchplate/contract';
import type { Generated } from 'kysely';

export interface ModerationTables {
  moderationDecisions: {
    id: Generated<string>;
    sequenceNumber: Generated<string>;
    moderatorId: string;
    subjectId: string;
    action: ModerationAction;
    reportId: string | null;
    pickupPointId: string | null;
    badge: GrantableBadge | null;
    reason: string | null;
    createdAt: Date;
  };
}
