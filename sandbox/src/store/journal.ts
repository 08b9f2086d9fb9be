import { closeSync, mkdirSync, openSync, readFileSync, renameSync, writeSync } from 'node:fs';
import { join } from 'node:path';

export type Tables = Map<string, Map<string, unknown>>;

/** A change with no value is a deletion. */
export type Change = [table: string, key: string, value?: unknown];

export interface Journal {
  /** Writes them as one line, so they are read back together or not at all. It may be tried again. */
  append(changes: Change[]): void;
  close(): void;
}

const NEWLINE = 0x0a;

export function tableOf(tables: Tables, name: string): Map<string, unknown> {
  const table = tables.get(name) ?? new Map<string, unknown>();
  tables.set(name, table);
  return table;
}

function changesIn(text: string): Change[] {
  try {
    const line = JSON.parse(text) as Change | Change[];
    // Release 1.0.0 wrote one bare change to a line.
    return (typeof line[0] === 'string' ? [line] : line) as Change[];
  } catch {
    // On a full disk, release 1.1.0 wrote on after half a line. Nobody was told of those changes.
    return [];
  }
}

/** Only whole lines count: a process that was killed may have left half of its last one. */
function replay(path: string, tables: Tables): void {
  const bytes = readFileSync(path, { flag: 'a+' });
  for (let start = 0, end; (end = bytes.indexOf(NEWLINE, start)) !== -1; start = end + 1) {
    for (const [name, key, value] of changesIn(bytes.toString('utf8', start, end))) {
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
  let endOfLines = 0;
  // A full disk can cut a line short, so each is written over whatever follows the last whole one.
  function append(changes: Change[]): void {
    const line = Buffer.from(`${JSON.stringify(changes)}\n`);
    for (let written = 0; written < line.length;) {
      written += writeSync(file, line, written, line.length - written, endOfLines + written);
    }
    endOfLines += line.length;
  }
  for (const [name, table] of tables) {
    for (const [key, value] of table) append([[name, key, value]]);
  }
  renameSync(`${path}.new`, path);
  return { append, close: () => closeSync(file) };
}
