import type { Generated, Selectable } from 'kysely';

export interface MessageTables {
  messages: {
    id: Generated<string>;
    sequenceNumber: Generated<string>;
    orderId: string;
    senderId: string;
    body: string;
    idempotencyKey: string | null;
    isRead: Generated<boolean>;
    createdAt: Date;
  };
}

export type MessageRow = Selectable<MessageTables['messages']>;
