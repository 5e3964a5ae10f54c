import type { ReportCategory, ReportTargetType } from '@porchplate/contract';
import type { Generated, Selectable } from 'kysely';

export interface ReportTables {
  reports: {
    id: Generated<string>;
    reporterId: string;
    reportedUserId: string;
    targetType: ReportTargetType;
    targetId: string;
    orderId: string | null;
    category: ReportCategory;
    details: string;
    createdAt: Date;
    resolvedAt: Date | null;
  };
}

export type ReportRow = Selectable<ReportTables['reports']>;
