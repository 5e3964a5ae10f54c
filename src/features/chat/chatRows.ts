import type { Message } from '@porchplate/contract';
import type { OutboxMessage } from './outboxSlice';

const TIMESTAMP_GAP_MS = 15 * 60_000;

export type ChatRow =
  | { type: 'stored'; key: string; message: Message; hasTimestamp: boolean }
  | { type: 'outbox'; key: string; message: OutboxMessage };

function isAfterGap(message: Message, previousMessage: Message | undefined): boolean {
  return !previousMessage || Date.parse(message.createdAt) - Date.parse(previousMessage.createdAt) >= TIMESTAMP_GAP_MS;
}

/** Newest first, as storedMessages are. A message that follows a gap of TIMESTAMP_GAP_MS has its time above it. */
export function buildChatRows(storedMessages: Message[], outboxMessages: OutboxMessage[]): ChatRow[] {
  const outboxRows = outboxMessages.map((message): ChatRow => ({
    type: 'outbox',
    key: message.idempotencyKey,
    message,
  }));
  const storedRows = storedMessages.map((message, index): ChatRow => ({
    type: 'stored',
    key: message.id,
    message,
    hasTimestamp: isAfterGap(message, storedMessages[index + 1]),
  }));
  return [...outboxRows.reverse(), ...storedRows];
}
