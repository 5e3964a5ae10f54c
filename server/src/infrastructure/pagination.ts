import { idSchema, type Page, type PageQuery } from '@porchplate/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { createValidationError } from './apiError';

const SEPARATOR = '|';

/** The sort key of a list that is ordered by a time and then by id. */
export const timeCursorSchema = z.tuple([z.iso.datetime().transform(text => new Date(text)), idSchema]);

/** The sort key of a list that is ordered by a bigint sequence number. */
export const sequenceCursorSchema = z.tuple([z.string().regex(/^\d{1,18}$/)]);

type SortKey = (string | number | Date)[];

function encodeCursor(sortKey: SortKey): string {
  const parts = sortKey.map(part => (part instanceof Date ? part.toISOString() : part));
  return Buffer.from(parts.join(SEPARATOR)).toString('base64url');
}

/** The schema receives the parts of the sort key as strings. */
export function decodeCursor<Key>(cursor: string | undefined, schema: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const result = schema.safeParse(Buffer.from(cursor, 'base64url').toString().split(SEPARATOR));
  if (!result.success) {
    throw createValidationError('cursor', 'must be a nextCursor value of this list');
  }
  return result.data;
}

export interface PageRequest {
  cursor: SortKey | undefined;
  limit: number;
}

export function parsePageQuery({ cursor, limit }: PageQuery, cursorSchema: z.ZodType<SortKey>): PageRequest {
  return { cursor: decodeCursor(cursor, cursorSchema), limit };
}

/** Sorts the query by sortColumns, and returns the up to limit + 1 rows after the cursor that createPage takes. */
export function listPageRows<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  sortColumns: string[],
  direction: 'asc' | 'desc',
  { cursor, limit }: PageRequest,
): Promise<Row[]> {
  const columns = sortColumns.map(column => sql.ref(column));
  const laterRows = cursor
    ? query.where(sql`(${sql.join(columns)})`, direction === 'asc' ? '>' : '<', sql`(${sql.join(cursor)})`)
    : query;
  // As a parameter, the limit would be planned as a tenth of the table.
  return laterRows
    .orderBy(sql.join(columns.map(column => sql`${column} ${sql.raw(direction)}`)))
    .limit(sql.lit(limit + 1))
    .execute();
}

/** rows holds up to limit + 1 entries. The extra one shows that another page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => SortKey,
  toItem: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map(toItem),
    nextCursor: lastRow && rows.length > limit ? encodeCursor(getSortKey(lastRow)) : null,
  };
}
