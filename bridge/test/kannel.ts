// Debian's Kannel and its fake SMS centre, from the example's configuration, on free loopback ports.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import getPort from 'get-port';
import { expect, onTestFinished } from 'vitest';
import { FAKE_SMS_CENTRE } from '../../scripts/kannel';
import { temporaryDirectory } from './partner';

export const hasKannel = existsSync(FAKE_SMS_CENTRE);

export async function startKannel({
  example = join(import.meta.dirname, '../../examples/kannel/kannel.conf'),
  core = '',
} = {}) {
  const directory = temporaryDirectory();
  for (const name of ['messages', 'reports']) mkdirSync(join(directory, name));
  const ports = {};
  for (const port of [13000, 13001, 13002, 13013])
    ports[port] = await getPort({ host: '127.0.0.1' });
  const file = join(directory, 'kannel.conf');
  writeFileSync(
    file,
    readFileSync(example, 'utf8')
      .replace(/\b130\d\d\b/g, (port) => ports[port])
      .replaceAll('/var/spool/kannel', directory)
      .replace('group = core\n', `group = core\n${core && `${core}\n`}`),
  );

  function run(program, ...args) {
    const child = spawn(program, args, { cwd: directory });
    const ended = once(child, 'close');
    const running = { output: '', stop: async () => void (child.kill('SIGKILL'), await ended) };
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (running.output += text));
    onTestFinished(running.stop);
    return running;
  }
  const textAt = (url) =>
    fetch(url).then(
      (reply) => reply.text(),
      () => '',
    );
  const status = () => textAt(`http://127.0.0.1:${ports[13000]}/status.txt?password=change-this`);
  const sendUrl = `http://127.0.0.1:${ports[13013]}/cgi-bin/sendsms`;

  const bearerbox = run('/usr/sbin/bearerbox', '-v', '2', file);
  await expect.poll(async () => (await status()) || bearerbox.output).toMatch(/Status: running/);
  const centre = run(
    FAKE_SMS_CENTRE,
    '-H',
    '127.0.0.1',
    '-r',
    String(ports[13002]),
    '-m',
    '0',
    '1 2 text unused',
  );
  let smsbox;
  async function startSmsbox() {
    smsbox = run('/usr/sbin/smsbox', '-v', '2', file);
    await expect
      .poll(async () => (await textAt(sendUrl)) || smsbox.output)
      .toMatch(/^Authorization failed/);
    await expect.poll(status).toMatch(/smsbox:[^]*\(online/);
  }
  await startSmsbox();

  return {
    env: {
      KANNEL_URL: sendUrl,
      KANNEL_USERNAME: 'wallet',
      KANNEL_PASSWORD: 'change-this',
      KANNEL_SENDER: 'Wallet',
      KANNEL_SMSC: 'transactional',
    },
    /** The address that each of its ports is bound to, as the kernel writes it. */
    boundTo: () =>
      Object.values(ports).map((port) => {
        const local = new RegExp(`(\\w{8}):0*${port.toString(16)} 0+:0000 0A`, 'i');
        return local.exec(readFileSync('/proc/net/tcp', 'utf8'))?.[1];
      }),
    startSmsbox,
    stopSmsbox: () => smsbox.stop(),
    logs: () => bearerbox.output + smsbox.output,
    /** What the SMS centre has had for a phone, oldest first. */
    texts: (phone) =>
      [...centre.output.matchAll(/Got message \d+: <Wallet (\S+) text (.*)>$/gm)]
        .filter(([, to]) => to === phone)
        .map(([, , text]) => text),
  };
}
