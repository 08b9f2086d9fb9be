import { CompiledQuery } from 'kysely';
import type { Db } from './database';

const preparedNames = new Map<string, string>();

export const preparedNameOf = (text: string): string | undefined => preparedNames.get(text);

/** SQL for a hot path, which each connection parses and plans only once. */
export function statement<Row = never>(
  text: string,
): (db: Db, ...parameters: unknown[]) => Promise<Row[]> {
  if (!preparedNames.has(text)) preparedNames.set(text, `statement_${preparedNames.size}`);
  return async (db, ...parameters) =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}

/** The one row that a query must have found. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected a row, and found none.');
  return row;
}
