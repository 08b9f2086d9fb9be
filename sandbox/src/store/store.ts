import { openJournal, tableOf, type Tables } from './journal';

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
  close(): void;
}

/** Each change reaches the operating system before `set` returns, so `kill -9` loses none. */
export function openStore(directory: string | undefined): Store {
  const tables: Tables = new Map();
  let journal = directory === undefined ? undefined : openJournal(directory, tables);

  function map<Value>(name: string): PersistentMap<Value> {
    const table = tableOf(tables, name) as Map<string, Value>;
    return {
      get: (key) => table.get(key),
      has: (key) => table.has(key),
      keys: () => table.keys(),
      values: () => table.values(),
      set(key, value) {
        journal?.append([name, key, value]);
        table.set(key, value);
      },
      delete(key) {
        if (table.delete(key)) journal?.append([name, key]);
      },
    };
  }

  return {
    map,
    close() {
      journal?.close();
      journal = undefined;
    },
  };
}
