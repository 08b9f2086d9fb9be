// One node, on several processes.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSandbox } from '@money-transfer/sandbox/sandbox';
import getPort from 'get-port';
import pg from 'pg';
import { Client } from 'undici';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { launchNode, productionEnv } from '../../scripts/node-process';
import { jsonClient } from '../../server/test/client';
import { sandboxControls } from '../../server/test/controls';
import { newDatabase, newSecret } from '../../server/test/harness';
import { createUser } from '../../server/test/users';

const folder = mkdtempSync(join(tmpdir(), 'money-transfer-processes-'));
const logFile = join(folder, 'node.log');
let sandbox, env, node, metricsUrl;

beforeAll(async () => {
  sandbox = await startSandbox({ port: 0, apiKey: newSecret(), noticeSecret: newSecret() });
  const metricsPort = await getPort({ host: '127.0.0.1' });
  metricsUrl = `http://127.0.0.1:${metricsPort}/metrics`;
  env = {
    ...productionEnv((await newDatabase()).url, newSecret(), sandbox.partners),
    PROCESSES: '2',
    DATABASE_CONNECTIONS: '16',
  };
  node = await launchNode({ env: { ...env, METRICS_PORT: String(metricsPort) }, logFile });
});

afterAll(async () => {
  await Promise.all([node.stop('SIGKILL'), sandbox.close()]);
  rmSync(folder, { recursive: true });
});

const logLines = () =>
  readFileSync(logFile, 'utf8')
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
const isRunning = (pid) => {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
};

/** Sends them down one new connection, and so to one process. Gives what the address has left. */
async function requests(count, path = '/business') {
  const client = new Client(node.url);
  let left;
  for (let sent = 0; sent < count; sent += 1) {
    const { headers, body } = await client.request({ method: 'GET', path });
    await body.dump();
    left = Number(headers['x-ratelimit-remaining']);
  }
  await client.close();
  return left;
}

const servedBy = async () => {
  await Promise.all(Array.from({ length: 8 }, () => requests(1)));
  return new Set(
    logLines()
      .slice(-8)
      .filter(({ route }) => route)
      .map(({ pid }) => pid),
  );
};

it('shares the requests out, and counts an address once for the whole node', async () => {
  await expect.poll(servedBy).toEqual(new Set(node.workerIds()));
  const before = await requests(1);
  await requests(400);
  const after = [await requests(1), await requests(1)];
  for (const left of after) expect(left).toBeLessThan(before - 250);
});

it('keeps within its database connections', async () => {
  await Promise.all(Array.from({ length: 60 }, () => requests(3, '/health')));
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  const { rows } = await client.query(`
    SELECT count(*)::int FROM pg_stat_activity
    WHERE datname = current_database() AND application_name LIKE 'money-transfer node%' GROUP BY application_name`);
  await client.end();
  expect(rows).toHaveLength(2);
  for (const { count } of rows) expect(count).toBeLessThanOrEqual(8);
});

it('gives one set of metrics, in which the database’s figures are not added up', async () => {
  const text = await (await fetch(metricsUrl)).text();
  expect(text.match(/^money_transfer_sign_up_sms\{figure="budget"\}.*/gm)).toEqual([
    'money_transfer_sign_up_sms{figure="budget"} 5000',
  ]);
  expect(text.match(/^process_resident_memory_bytes \d+/gm)).toHaveLength(1);
});

it('tells a feed on each process of an alert that one of them made', async () => {
  sandbox.connect([node.url]);
  const world = { server: node, api: jsonClient(() => node.url), ...sandboxControls(sandbox.url) };
  const user = await createUser(world);
  const clients = [];
  onTestFinished(() => Promise.all(clients.map((client) => client.destroy())));

  // The log names the process that has a connection, which then carries the feed.
  const answers = () => logLines().filter(({ route }) => route === '/business');
  const heardBy = new Map();
  while (heardBy.size < 2) {
    const [client, before] = [new Client(node.url), answers().length];
    clients.push(client);
    await (await client.request({ method: 'GET', path: '/business' })).body.dump();
    await expect.poll(() => answers().length).toBeGreaterThan(before);
    const { pid } = answers().at(-1);
    if (heardBy.has(pid)) continue;
    heardBy.set(pid, '');
    const headers = { authorization: `Bearer ${user.feedToken}` };
    const { body } = await client.request({ method: 'GET', path: '/alerts/feed', headers });
    body.on('error', () => {}).on('data', (text) => heardBy.set(pid, heardBy.get(pid) + text));
  }

  await user.credit(123_456);
  const told = expect.stringContaining('1,234.56');
  await expect.poll(() => [...heardBy.values()]).toEqual([told, told]);
});

it('says once why it cannot start', async () => {
  const failure = await launchNode({
    env: {
      ...env,
      DATABASE_URL: 'postgres://postgres@127.0.0.1:' + (await getPort({ host: '127.0.0.1' })),
    },
    logFile: join(folder, 'failed.log'),
  }).catch((error) => error);
  expect(failure.message.match(/DATABASE_URL leads to no database/g)).toHaveLength(1);
});

/** The supervisor is held still, so that it asks for the metrics before it hears of the death. */
async function killDuringScrape(victim) {
  const stateOf = (pid) => String(spawnSync('ps', ['-o', 'state=', '-p', String(pid)]).stdout)[0];
  const socket = connect(new URL(metricsUrl).port, '127.0.0.1');
  const send = (path) =>
    new Promise((resolve) => socket.write(`GET ${path} HTTP/1.1\r\nHost: node\r\n\r\n`, resolve));
  await Promise.all([send('/'), once(socket, 'data')]);
  process.kill(node.pid, 'SIGSTOP');
  await expect.poll(() => stateOf(node.pid)).toBe('T');
  await send('/metrics');
  process.kill(victim, 'SIGKILL');
  await expect.poll(() => stateOf(victim)).toBe('Z');
  process.kill(node.pid, 'SIGCONT');
  socket.end();
}

it('replaces a process that dies, even during a scrape, and ends them all on a clean stop', async () => {
  const [victim] = node.workerIds();
  await killDuringScrape(victim);
  await expect.poll(() => node.workerIds().filter((id) => id !== victim)).toHaveLength(2);
  const workers = node.workerIds();
  await expect.poll(servedBy).toEqual(new Set(workers));

  expect(await node.stop('SIGTERM')).toBe(0);
  expect(workers.filter(isRunning)).toEqual([]);
  expect(logLines().filter(({ level }) => level >= 50)).toMatchObject([
    { process: victim, signalCode: 'SIGKILL' },
  ]);
});
