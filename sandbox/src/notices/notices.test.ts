import { expect, test } from 'vitest';
import { startBench, temporaryDirectory } from '../../test/harness';

const credit = { accountNumber: '9012345678', amountKobo: 500_000, sessionId: 'one' };

test('a notice is retried, and its control answers only once it is acknowledged', async () => {
  const { call, receiver } = await startBench();
  receiver.status = 503;
  let status;
  const sending = call('/control/credit', credit).then((reply) => (status = reply.status));

  await expect.poll(() => receiver.attempts).toBeGreaterThan(1);
  expect(status).toBeUndefined();
  receiver.status = 200;
  expect(await sending).toBe(200);
  expect(receiver.notices).toMatchObject([{ partner: 'bank', body: credit }]);
});

test('a notice that the server calls malformed is reported and not retried', async () => {
  const { call, receiver, sandbox } = await startBench();
  Object.assign(receiver, { status: 400, reply: { message: 'No such type.' } });

  const { status, body } = await call('/control/credit', credit);
  await sandbox.noticesDrained();
  expect([status, receiver.attempts]).toEqual([502, 1]);
  expect(body.message).toContain('No such type.');
});

test('only the unacknowledged notices are sent after a restart', async () => {
  const stateDirectory = temporaryDirectory();
  const before = await startBench({ stateDirectory });
  await before.call('/control/credit', credit);
  before.receiver.status = 503;
  const cutOff = before.call('/control/credit', { ...credit, sessionId: 'two' }).catch(() => {});
  await expect.poll(() => before.receiver.attempts).toBeGreaterThan(1);
  await before.sandbox.close();
  await cutOff;

  const { sandbox, receiver } = await startBench({ stateDirectory });
  await sandbox.noticesDrained();
  expect(receiver.notices).toMatchObject([{ body: { sessionId: 'two' } }]);
});

test('an interceptor can drop, repeat and delay notices', async () => {
  const interceptNotice = ({ body }) => (body.sessionId === 'lost' ? [] : [0, 30]);
  const { call, receiver, sandbox } = await startBench({ interceptNotice });
  await call('/control/credit', { ...credit, sessionId: 'lost' });
  await call('/control/credit', credit);
  await sandbox.noticesDrained();

  expect(receiver.notices).toMatchObject([{ body: credit }, { body: credit }]);
  expect(receiver.notices[0].id).toBe(receiver.notices[1].id);
});

test('several servers take turns', async () => {
  const [first, second] = [await startBench(), await startBench()];
  first.sandbox.connect([first.receiver.url, second.receiver.url]);
  await first.call('/control/credit', credit);
  await first.call('/control/credit', credit);

  expect([first.receiver.notices.length, second.receiver.notices.length]).toEqual([1, 1]);
});
