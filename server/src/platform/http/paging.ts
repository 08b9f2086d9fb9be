import type { Page } from '@money-transfer/core/common/api';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../db/tables';
import { malformed } from './refusal';

interface Dated {
  id: string;
  createdAt: Date;
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

/** Makes a page of `rows`, which were fetched newest first with a limit of `size + 1`. */
export function pageFrom<Row extends Dated, Item>(
  rows: Row[],
  size: number,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map(present),
    nextCursor: last ? `${last.createdAt.getTime()}_${last.id}` : null,
  };
}

/**
 * Rows past a cursor. It names a row, not an offset, so new rows cause no skip or repeat. Name the
 * table if its times are finer than the cursor's milliseconds.
 */
export function olderThan(cursor: string, table?: keyof Tables): RawBuilder<boolean> {
  const [, timeMs, id] =
    /^(\d{1,14})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(cursor) ?? [];
  if (!id) throw malformed('That page marker is not one of ours.', 'cursor');
  const exact = table ? sql`(SELECT created_at FROM ${sql.table(table)} WHERE id = ${id})` : null;
  return sql`(created_at, id) < (coalesce(${exact}::timestamptz, ${new Date(Number(timeMs))}), ${id})`;
}

/** One page of a query's rows, newest first. */
export async function readPage<Table extends keyof Tables, Row extends Dated, Item>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, size }: { cursor: string | undefined; size: number },
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const rows = await (cursor ? query.where(olderThan(cursor)) : query)
    .orderBy(sql`created_at`, 'desc')
    .orderBy(sql`id`, 'desc')
    .limit(size + 1)
    .execute();
  return pageFrom(rows, size, present);
}
