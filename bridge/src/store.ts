// A bridge's records, in LMDB: they need no server, stay on disk, and a commit outlives a power cut.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';

export type Key = string | [atMs: number, key: string];

/** Values are plain JSON. Write only inside `change`. */
export interface Table<Value, K extends Key = string> {
  get(key: K): Value | undefined;
  put(key: K, value: Value): void;
  remove(key: K): void;
  /** In order, from `start` up to `end`. */
  keys(range?: { start: K; end: K; limit: number }): K[];
}

export interface Store {
  table<Value, K extends Key = string>(name: string): Table<Value, K>;
  /** Runs alone, and all or nothing. Resolves once it is on the disk. */
  change<Result>(work: () => Result): Promise<Result>;
  close(): Promise<void>;
}

const CIPHER = 'aes-256-gcm';
const [IV_BYTES, TAG_BYTES] = [12, 16];

/** Records hold electricity tokens, gift codes and people's details, so values are sealed. */
export async function openStore(directory: string, sealingKey: Buffer): Promise<Store> {
  // Loaded here, so that commands which run no bridge load no native code for it.
  const { open } = await import('lmdb');
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  // With overlapping, a commit would resolve before it is flushed.
  const root = open({ path: directory, noSubdir: false, overlappingSync: false });

  function seal(value: unknown): Buffer {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, sealingKey, iv);
    return Buffer.concat([
      iv,
      cipher.update(JSON.stringify(value)),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  function unseal(bytes: Buffer): unknown {
    const decipher = createDecipheriv(CIPHER, sealingKey, bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const text = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
    return JSON.parse(Buffer.concat(text).toString());
  }

  function table<Value, K extends Key>(name: string): Table<Value, K> {
    const db = root.openDB<Buffer, K>({ name, encoding: 'binary' });
    return {
      get(key) {
        const bytes = db.get(key);
        return bytes && (unseal(bytes) as Value);
      },
      put: (key, value) => db.putSync(key, seal(value)),
      remove: (key) => void db.removeSync(key),
      keys: (range) => [...db.getKeys(range)],
    };
  }

  const store: Store = {
    table,
    change: (work) => root.childTransaction(work),
    close: () => root.close(),
  };
  const stamp = table<true, string>('stamp');
  try {
    stamp.get('key');
  } catch {
    await store.close();
    throw new Error(`BRIDGE_KEY is not the key that ${directory} was made with.`);
  }
  await store.change(() => stamp.put('key', true));
  return store;
}
