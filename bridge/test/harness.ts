import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { environmentReader } from '@money-transfer/core/partners/environment';
import getPort from 'get-port';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { runBridge } from '../src/bridge';
import { readBridgeSettings } from '../src/settings';
import { apiKey, callerOf, noticeSecret, startReceiver, temporaryDirectory } from './partner';

export const freeUrl = async () => `http://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;

export async function bridgeEnv(partner, serverUrl) {
  const prefix = partner.toUpperCase();
  return {
    [`${prefix}_URL`]: await freeUrl(),
    [`${prefix}_API_KEY`]: apiKey,
    [`${prefix}_NOTICE_SECRETS`]: noticeSecret,
    SERVER_URL: serverUrl,
    BRIDGE_DATA: temporaryDirectory(),
    BRIDGE_KEY: randomBytes(32).toString('base64'),
  };
}

/** A bridge in this process, and a receiver for its notices. `clock.aheadMs` moves its time. */
export async function startKit(partner, vendor, moreEnv = {}) {
  const receiver = await startReceiver();
  const env = { ...(await bridgeEnv(partner, receiver.url)), ...moreEnv };
  const settings = readBridgeSettings(partner, environmentReader(env));
  const clock = { aheadMs: 0, now: () => new Date(Date.now() + clock.aheadMs) };
  const logged = [];
  const log = pino({}, { write: (line) => logged.push(line) });
  const start = () => runBridge(partner, vendor, { settings, clock, log });
  const call = callerOf(settings.url);

  const kit = {
    bridge: await start(),
    receiver,
    env,
    settings,
    clock,
    logged,
    // A kept connection would not outlive a restart.
    call: (path, body, init) =>
      call(path, body, {
        headers: {
          authorization: `Bearer ${apiKey}`,
          'content-type': 'application/json',
          connection: 'close',
        },
        ...init,
      }),
    told: () => receiver.notices.map(({ body }) => body),
    codeOf: async ({ id }) => (await kit.call(`/orders/${id}`)).body.code,
    async restart() {
      await kit.bridge.close();
      kit.bridge = await start();
    },
    async statement(from = '2000-01-01T00:00:00Z', to = '2100-01-01T00:00:00Z') {
      const pages = [];
      for (let cursor = ''; cursor !== null;) {
        const { body } = await kit.call(
          `/statement?${new URLSearchParams({ from, to, ...(cursor && { cursor }) })}`,
        );
        pages.push(body.items);
        cursor = body.nextCursor;
      }
      return pages.flat();
    },
  };
  onTestFinished(() => kit.bridge.close());
  return kit;
}

/** Runs a program until the test ends. Resolves once it prints that it is listening. */
export async function startProgram([program, ...args], options) {
  const child = spawn(program, args, options);
  const ended = once(child, 'close');
  const kill = async () => void (child.kill('SIGKILL'), await ended);
  onTestFinished(kill);
  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream
        .setEncoding('utf8')
        .on('data', (text) => (output += text).includes('listening') && resolve());
    }
    ended.then(() => reject(new Error(`It ended:\n${output}`)), reject);
  });
  return { pid: child.pid, ended, kill, output: () => output };
}

export const typeScript = (file) => [
  process.execPath,
  '--import',
  import.meta.resolve('tsx'),
  file,
];
