import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryDirectory } from '../../test/harness';
import { openStore } from './store';

test('a store that was never closed reopens without its torn last line or its dead lines', () => {
  const directory = temporaryDirectory();
  const journal = join(directory, 'journal.jsonl');
  const killed = openStore(directory);
  const names = killed.map('names');
  names.set('a', 'Ada');
  names.set('b', 'Bọlá\n');
  names.set('a', 'Adaeze');
  names.set('c', 'Chi');
  names.delete('c');
  appendFileSync(journal, '["names","d","Da');

  const reopened = openStore(directory);
  reopened.map('names').set('e', 'Efe');
  const third = openStore(directory);

  expect([...third.map('names').values()]).toEqual(['Adaeze', 'Bọlá\n', 'Efe']);
  expect(readFileSync(journal, 'utf8').trim().split('\n')).toHaveLength(3);
  for (const store of [killed, reopened, third]) store.close();
});
