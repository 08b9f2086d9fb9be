import { setImmediate as endOfTurn } from 'node:timers/promises';
import { openJournal, tableOf, type Change, type Tables } from './journal';

/** Values are plain JSON. One that is changed in place is saved only when it is set again. */
export interface PersistentMap<Value> {
  get(key: string): Value | undefined;
  has(key: string): boolean;
  set(key: string, value: Value): void;
  delete(key: string): void;
  /** Oldest key first. */
  keys(): IterableIterator<string>;
  values(): IterableIterator<Value>;
}

export interface Store {
  map<Value>(name: string): PersistentMap<Value>;
  /**
   * True once every change so far would survive `kill -9`. Tell nobody of one before that. False
   * when the disk refuses them, and asking again tries it again.
   */
  saved(): Promise<boolean>;
  close(): void;
}

/**
 * The changes of one turn of the event loop are written together, so a kill cannot fall between
 * those of one request or timer.
 */
export function openStore(directory: string | undefined): Store {
  const tables: Tables = new Map();
  let journal = directory === undefined ? undefined : openJournal(directory, tables);
  let unsaved: Change[] = [];
  let saving: Promise<boolean> | undefined;

  function save(): boolean {
    saving = undefined;
    try {
      if (unsaved.length > 0) journal?.append(unsaved);
    } catch {
      return false;
    }
    unsaved = [];
    return true;
  }

  const saved = (): Promise<boolean> =>
    unsaved.length === 0 ? Promise.resolve(true) : (saving ??= endOfTurn().then(save));

  function note(change: Change): void {
    if (!journal) return;
    unsaved.push(change);
    void saved();
  }

  function map<Value>(name: string): PersistentMap<Value> {
    const table = tableOf(tables, name) as Map<string, Value>;
    return {
      get: (key) => table.get(key),
      has: (key) => table.has(key),
      keys: () => table.keys(),
      values: () => table.values(),
      set(key, value) {
        note([name, key, value]);
        table.set(key, value);
      },
      delete(key) {
        if (table.delete(key)) note([name, key]);
      },
    };
  }

  return {
    map,
    saved,
    close() {
      save();
      journal?.close();
      journal = undefined;
    },
  };
}
