import type { HourCycle, Language } from '@porchplate/contract';
import type { Generated } from 'kysely';

export interface AuthTables {
  accounts: {
    id: Generated<string>;
    email: string;
    language: Generated<Language>;
    hourCycle: HourCycle | null;
    isModerator: Generated<boolean>;
    suspendedAt: Date | null;
    createdAt: Date;
  };
  signInCodes: { email: string; codeHash: Buffer; attemptCount: number; expiresAt: Date };
  sessions: { id: Generated<string>; tokenHash: Buffer; accountId: string; expiresAt: Date };
}
