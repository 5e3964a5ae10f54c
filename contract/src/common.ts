import { z } from 'zod';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime({ offset: true });
/** ISO 8601 lets a client omit the seconds. */
export const inputTimestampSchema = z.union(
  [timestampSchema, z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })],
  'must be an ISO 8601 time with a UTC offset',
);
export const noContentSchema = z.undefined();
export const reasonSchema = createTextSchema(1, LIMITS.reasonMaxLength);

export const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': createTextSchema(1, 200).optional(),
});

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
