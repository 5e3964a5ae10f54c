import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const messageSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  senderId: idSchema,
  body: z.string(),
  /** Lets the sender match a stored message with one whose response was lost. */
  idempotencyKey: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const createMessageRequestSchema = z.object({ body: createTextSchema(1, LIMITS.messageMaxLength) });
