// The built command, in a small heap: what exceeds a limit must cost it next to nothing.
import { once } from 'node:events';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { buyAirtime, startDemo, statusOf } from './helpers';

const HEAP_MB = 192;
const GIGABYTE = 2 ** 30;
const CHUNK = Buffer.alloc(2 ** 16, '[');

function* repeated(bytes, totalBytes) {
  for (let sent = 0; sent < totalBytes; sent += bytes.length) yield bytes;
}

/** Writes `start`, then `rest` for as long as the server reads, and waits for it to hang up. */
async function sendUntilCut(port, start, rest = []) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  let reply = '';
  socket.on('data', (bytes) => (reply += bytes));
  // Being cut off in mid-write is the outcome that is wanted.
  socket.on('error', () => undefined);
  socket.write(start);
  Readable.from(rest).pipe(socket, { end: false });
  await new Promise((resolve) => socket.on('close', resolve));
  return { status: Number(reply.split(' ')[1]), bytesWritten: socket.bytesWritten };
}

const opening = (path, headers, type = 'application/json') =>
  `POST ${path} HTTP/1.1\r\nhost: localhost\r\ncontent-type: ${type}\r\n${headers}\r\n\r\n`;

test(`oversized, nested, silent and massed requests leave a ${HEAP_MB} MB heap serving`, async () => {
  const demo = await startDemo({
    data: 'memory',
    env: { NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` },
  });
  const user = await demo.createUser({ balanceKobo: 500_000 });
  const authorization = `Bearer ${user.accessToken}`;

  const silent = Promise.all([
    sendUntilCut(demo.port, 'POST /auth/signin HTTP/1.1\r\nhost:'),
    sendUntilCut(demo.port, `${opening('/auth/signin', 'content-length: 100')}{`),
  ]);

  const chunk = Buffer.concat([Buffer.from('10000\r\n'), CHUNK, Buffer.from('\r\n')]);
  const endless = [
    ['/payments'],
    ['/auth/signup'],
    ['/notices/bank'],
    ['/console/sign-in', 'application/x-www-form-urlencoded'],
  ].flatMap(([path, type]) => [
    [opening(path, `authorization: ${authorization}\r\ncontent-length: ${GIGABYTE}`, type), CHUNK],
    [opening(path, `authorization: ${authorization}\r\ntransfer-encoding: chunked`, type), chunk],
  ]);
  endless.push(['GET /', CHUNK], ['GET /health HTTP/1.1\r\nx-long: ', CHUNK]);
  for (const [start, bytes] of endless) {
    const { bytesWritten } = await sendUntilCut(demo.port, start, repeated(bytes, GIGABYTE));
    expect(bytesWritten, start).toBeLessThan(GIGABYTE / 8);
  }

  const post = async (path, body) => {
    const headers = { authorization, 'content-type': 'application/json' };
    const response = await fetch(demo.serverUrl + path, { method: 'POST', headers, body });
    await response.arrayBuffer();
    return response.status;
  };
  const massed = async (count, send) =>
    new Set(await Promise.all(Array.from({ length: count }, send)));
  const deep = `{"a":${'['.repeat(16_000)}${']'.repeat(16_000)}}`;
  expect(await massed(500, () => post('/auth/signup', deep))).toEqual(new Set([400]));

  const signIns = await massed(1_000, (_, index) =>
    post(
      '/auth/signin',
      JSON.stringify({ phone: `0809${1_000_000 + index}`, password: 'a guess' }),
    ),
  );
  expect([...signIns].filter((status) => ![422, 503].includes(status))).toEqual([]);

  expect((await silent).map(({ status }) => status)).toEqual([408, 408]);
  await statusOf(user, await buyAirtime(user)).toBe('successful');
  expect(await user.balanceKobo()).toBe(450_000);
}, 300_000);
