import { CompiledQuery } from 'kysely';
import type { Db } from './database';

const preparedNames = new Map<string, string>();

export const preparedNameOf = (text: string): string | undefined => preparedNames.get(text);

/**
 * PostgreSQL plans a prepared statement afresh whenever it sees that an array is short, and the
 * planning costs more than the work. Behind a subquery, it cannot see.
 */
const hideArrayLengths = (sql: string): string =>
  sql.replaceAll(/\$\d+::(\w+\[\])/g, '(SELECT $&)::$1');

/** SQL for a hot path, which each connection parses and plans only once. */
export function statement<Row = never>(
  sql: string,
): (db: Db, ...parameters: unknown[]) => Promise<Row[]> {
  const text = hideArrayLengths(sql);
  if (!preparedNames.has(text)) preparedNames.set(text, `statement_${preparedNames.size}`);
  return async (db, ...parameters) =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}

/** For a statement made of pieces from several files, whose parameters have names such as `$now`. */
export function namedStatement<Row = never>(
  sql: string,
): (db: Db, parameters: Record<string, unknown>) => Promise<Row[]> {
  const NAMED = /\$[a-z]\w*/gi;
  const names = [...new Set(sql.match(NAMED))];
  const run = statement<Row>(sql.replaceAll(NAMED, (name) => `$${names.indexOf(name) + 1}`));
  const keys = names.map((name) => name.slice(1));
  return (db, parameters) => run(db, ...keys.map((key) => parameters[key]));
}

/** The one row that a query must have found. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected a row, and found none.');
  return row;
}
