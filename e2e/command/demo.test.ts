import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { BUILT_COMMAND } from '../../scripts/demo-process';
import { ROOT } from '../../scripts/shell';
import { buyAirtime, startDemo, statusOf, temporaryFolder } from './helpers';

test.each([
  ['SIGINT', 0],
  ['SIGKILL', null],
])('after %s, the demo restarts with its money and its stuck order', async (signal, exitCode) => {
  const data = temporaryFolder();
  const before = await startDemo({ data });
  const user = await before.createUser({ balanceKobo: 500_000 });
  await before.sandbox.setSwitches({ payment: 'code:processing' });
  const payment = await buyAirtime(user);
  await expect.poll(() => before.sandbox.orders(payment.id)).toHaveLength(1);
  expect(await before.stop(signal)).toBe(exitCode);

  const { sandbox } = await startDemo({ data, port: before.port });
  expect(await user.balanceKobo()).toBe(450_000);
  expect(await sandbox.undecidedOrders()).toMatchObject([{ transactionId: payment.id }]);
  await sandbox.decide(payment.id, 'failed');
  await statusOf(user, payment).toBe('reversed');
  expect(await user.balanceKobo()).toBe(500_000);
});

test('a second process is refused the folder, and the first loses nothing', async () => {
  const data = temporaryFolder();
  const first = await startDemo({ data });
  await expect(startDemo({ data })).rejects.toThrow(/exited with 1:\n.*Another process is using/);

  const user = await first.createUser({ balanceKobo: 500_000 });
  await first.stop();
  const { sandbox } = await startDemo({ data, port: first.port });
  expect(await user.balanceKobo()).toBe(500_000);
  expect(await sandbox.messages(user.phone)).not.toEqual([]);
  expect(statSync(join(data, 'secrets.json')).mode & 0o777).toBe(0o600);
});

test('in memory, the demo writes nothing, and a busy port is named', async () => {
  const cwd = temporaryFolder();
  const demo = await startDemo({ data: 'memory', cwd });
  await demo.createUser({ balanceKobo: 500_000 });

  expect(demo.output()).toContain(demo.sandboxUrl);
  expect(readdirSync(cwd)).toEqual([]);
  await expect(startDemo({ data: 'memory', port: demo.port })).rejects.toThrow(
    `Port ${demo.port + 1} is in use`,
  );
});

test.each(['0', '65535', '80a'])('--port %s is refused with the reason', (port) => {
  const [node, script] = BUILT_COMMAND;
  const { status, stderr } = spawnSync(node, [script, 'demo', '--port', port], { timeout: 60_000 });

  expect(status).toBe(1);
  expect(String(stderr)).toContain('Use a whole number from 1 to 65534.');
});

test('stopping `npm start` stops the demo', async () => {
  const demo = await startDemo({ command: ['npm', 'start', '--'], cwd: ROOT, data: 'memory' });
  expect((await fetch(`${demo.serverUrl}/health`)).status).toBe(200);

  await demo.stop('SIGTERM');
  await expect(fetch(`${demo.serverUrl}/health`)).rejects.toThrow('fetch failed');
});
