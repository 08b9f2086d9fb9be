import { appendFileSync, closeSync, mkdirSync, openSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';

export type Tables = Map<string, Map<string, unknown>>;

/** A change with no value is a deletion. */
export type Change = [table: string, key: string, value?: unknown];

export interface Journal {
  /** Writes them as one line, so they are read back together or not at all. */
  append(changes: Change[]): void;
  close(): void;
}

const NEWLINE = 0x0a;

export function tableOf(tables: Tables, name: string): Map<string, unknown> {
  const table = tables.get(name) ?? new Map<string, unknown>();
  tables.set(name, table);
  return table;
}

/** Release 1.0.0 wrote one bare change to a line. */
const changesIn = (line: Change | Change[]): Change[] =>
  (typeof line[0] === 'string' ? [line] : line) as Change[];

/** Only whole lines count: a process that was killed may have left half of its last one. */
function replay(path: string, tables: Tables): void {
  const bytes = readFileSync(path, { flag: 'a+' });
  for (let start = 0, end; (end = bytes.indexOf(NEWLINE, start)) !== -1; start = end + 1) {
    const line = JSON.parse(bytes.toString('utf8', start, end)) as Change | Change[];
    for (const [name, key, value] of changesIn(line)) {
      if (value === undefined) tableOf(tables, name).delete(key);
      else tableOf(tables, name).set(key, value);
    }
  }
}

/** Fills `tables` from the directory's journal, and starts a new one without the dead lines. */
export function openJournal(directory: string, tables: Tables): Journal {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  const path = join(directory, 'journal.jsonl');
  replay(path, tables);

  const file = openSync(`${path}.new`, 'w', 0o600);
  const append = (changes: Change[]): void => appendFileSync(file, `${JSON.stringify(changes)}\n`);
  for (const [name, table] of tables) {
    for (const [key, value] of table) append([[name, key, value]]);
  }
  renameSync(`${path}.new`, path);
  return { append, close: () => closeSync(file) };
}
