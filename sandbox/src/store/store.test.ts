import { execFileSync } from 'node:child_process';
import { appendFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { ServerResponse } from 'node:http';
import { join } from 'node:path';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test, vi } from 'vitest';
import { airtimeOrder, startBench, temporaryDirectory } from '../../test/harness';
import { openStore } from './store';

const journalIn = (directory) => join(directory, 'journal.jsonl');
const linesIn = (directory) => readFileSync(journalIn(directory), 'utf8').match(/.*\n/g) ?? [];

test('a store that was never closed reopens without its torn last line or its dead lines', async () => {
  const directory = temporaryDirectory();
  const killed = openStore(directory);
  const names = killed.map('names');
  names.set('a', 'Ada');
  names.set('b', 'Bọlá\n');
  names.set('a', 'Adaeze');
  names.set('c', 'Chi');
  names.delete('c');
  await killed.saved();
  appendFileSync(journalIn(directory), '[["names","d","Dayo"],["names","a","A');

  const reopened = openStore(directory);
  reopened.map('names').set('e', 'Efe');
  reopened.close();
  const third = openStore(directory);

  expect([...third.map('names').values()]).toEqual(['Adaeze', 'Bọlá\n', 'Efe']);
  expect(linesIn(directory)).toHaveLength(3);
  for (const store of [killed, third]) store.close();
});

test('a journal of release 1.0.0 opens', () => {
  const directory = temporaryDirectory();
  const lines = ['["names","a",["Ada"]]', '["names","b","Bola"]', '["names","b"]', '["names","c'];
  writeFileSync(journalIn(directory), lines.join('\n'));
  const store = openStore(directory);

  expect([...store.map('names').values()]).toEqual([['Ada']]);
  store.close();
});

test('a journal that a full disk tore under release 1.1.0 opens', () => {
  const directory = temporaryDirectory();
  writeFileSync(journalIn(directory), '[["names","a","Ada"]]\n[["na[["names","b","Bola"]]\n');
  const store = openStore(directory);

  expect([...store.map('names').values()]).toEqual(['Ada']);
  store.close();
});

// The kernel cuts a write short at this process's file size limit, as it does on a full disk.
const limitFilesTo = (bytes) =>
  execFileSync('prlimit', [`--pid=${process.pid}`, `--fsize=${bytes}:`]);

test.runIf(process.platform === 'linux')(
  'on a full disk nothing unsaved is told, and with room again nothing is lost',
  async () => {
    const stateDirectory = temporaryDirectory();
    const { call, receiver, sandbox } = await startBench({ stateDirectory });
    const orders = [airtimeOrder(), airtimeOrder(), airtimeOrder()];
    await call('/control/top-ups', { mtn: 'slow', delayMs: 0 });
    onTestFinished(() => limitFilesTo('unlimited'));
    limitFilesTo(statSync(journalIn(stateDirectory)).size + 40);

    for (const order of orders.slice(0, 2)) {
      expect(await call('/biller/orders', order)).toMatchObject({
        status: 507,
        body: { code: 'disk_full' },
      });
    }
    expect(readFileSync(journalIn(stateDirectory), 'utf8')).toMatch(/\n.{40}$/);
    expect(receiver.attempts).toBe(0);

    limitFilesTo('unlimited');
    expect((await call('/biller/orders', orders[2])).status).toBe(200);
    await expect.poll(() => receiver.notices, { timeout: 30_000 }).toHaveLength(3);
    await sandbox.close();
    const store = openStore(stateDirectory);
    expect([...store.map('orders').keys()]).toEqual(orders.map(({ id }) => id));
    store.close();
  },
);

test('wherever a kill cuts the journal, each order, statement line and notice agree', async () => {
  const stateDirectory = temporaryDirectory();
  const { call, receiver, sandbox } = await startBench({ stateDirectory });
  const order = airtimeOrder();
  await call('/control/top-ups', { mtn: 'slow', delayMs: 50 });
  await call('/biller/orders', order);
  await expect.poll(() => receiver.notices).toHaveLength(1);
  await sandbox.noticesDrained();
  await sandbox.close();

  const lines = linesIn(stateDirectory);
  const states = lines.map((_line, index) => {
    const directory = temporaryDirectory();
    writeFileSync(journalIn(directory), lines.slice(0, index + 1).join(''));
    const store = openStore(directory);
    store.close();
    return [
      store.map('orders').get(order.id)?.outcome.code,
      store.map('statements').get(`biller/${order.id}`)?.line.report.code,
      [...store.map('outbox').values()][0]?.body.report.code,
    ];
  });

  expect(states).toEqual([
    [undefined, undefined, undefined],
    ['processing', 'processing', undefined],
    ['delivered', 'delivered', 'delivered'],
    ['delivered', 'delivered', undefined],
  ]);
});

test('a change is in the journal before its reply or its notice leaves', async () => {
  const stateDirectory = temporaryDirectory();
  const { call } = await startBench({ stateDirectory });
  const order = airtimeOrder();
  const journals = [];
  const look = () => journals.push(linesIn(stateDirectory).at(-1));
  const { end } = ServerResponse.prototype;
  vi.spyOn(ServerResponse.prototype, 'end').mockImplementationOnce(function (...parts) {
    look();
    return end.apply(this, parts);
  });
  await call('/biller/orders', order);

  const { sign } = Webhook.prototype;
  vi.spyOn(Webhook.prototype, 'sign').mockImplementationOnce(function (...parts) {
    look();
    return sign.apply(this, parts);
  });
  await call('/control/notice', { transactionId: order.id, outcome: 'failed' });
  vi.restoreAllMocks();

  expect(journals).toEqual([
    expect.stringContaining('"delivered"'),
    expect.stringContaining('"reversed"'),
  ]);
});
