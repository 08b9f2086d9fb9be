import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import pg from 'pg';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { MAX_IN_FLIGHT } from '../src/app/http/overload';
import { consoleBrowser, newAgent } from './agents';
import { jsonClient } from './client';
import { sharedWorld } from './harness';
import { newPerson } from './users';
import { bearing, deliver } from './walk/send';

const world = sharedWorld();

beforeEach(() => world.advance(DAY_MS));

const times = (count, send) => Array.from({ length: count }, (_, index) => send(index));
const countWith = (replies, wanted) => replies.filter(({ status }) => status === wanted).length;

describe('two nodes share one count of', () => {
  const nodes = [];
  beforeAll(async () => void nodes.push(world.server, await world.addNode()));

  const onBoth = (count, send) =>
    Promise.all(times(count, (index) => send(nodes[index % 2], index)));

  test('a user’s requests', async () => {
    const user = await world.createUser();
    await world.advance(MINUTE_MS);
    const replies = await onBoth(1_250, (node) => user.via(node).get('/wallet'));
    expect([countWith(replies, 200), countWith(replies, 429)]).toEqual([1_200, 50]);

    await world.advance(MINUTE_MS - 1);
    expect((await user.via(nodes[1]).get('/wallet')).body.retryAfterSeconds).toBe(1);
    await world.advance(1);
    expect((await user.via(nodes[1]).get('/wallet')).status).toBe(200);
  });

  test('name lookups', async () => {
    const user = await world.createUser();
    const path = '/lookups/bank?bankCode=000013&accountNumber=0123456789';
    const replies = await onBoth(80, (node) => user.via(node).get(path));
    expect([countWith(replies, 200), countWith(replies, 429)]).toEqual([60, 20]);
  });

  test('new tickets', async () => {
    const user = await world.createUser();
    const replies = await onBoth(16, (node) =>
      user
        .via(node)
        .post('/tickets', { reference: randomUUID(), subject: 'Help', message: 'Please.' }),
    );
    expect([countWith(replies, 200), countWith(replies, 429)]).toEqual([10, 6]);
  });

  test('SMS codes to one number', async () => {
    const person = newPerson();
    await onBoth(8, (node) => jsonClient(() => node.url).post('/auth/signup', person));
    expect(await world.messages(person.phone)).toHaveLength(1);
  });

  test('wrong transaction PINs', async () => {
    const user = await world.createUser({ balanceKobo: 100_000 });
    const replies = await onBoth(20, (node) =>
      user.via(node).post('/payments', user.airtime(5_000, { pin: '0000' })),
    );
    expect([countWith(replies, 422), countWith(replies, 423)]).toEqual([4, 16]);
  });

  test('an agent’s wrong passwords', async () => {
    const email = await newAgent(world);
    const replies = await onBoth(12, (node) =>
      consoleBrowser(world, () => node).signIn(email, 'wrong'),
    );
    expect([countWith(replies, 422), countWith(replies, 423)]).toEqual([4, 8]);
  });
});

describe('a node with too many unanswered requests', () => {
  /** Stalls whatever uses the table (or, if EXCLUSIVE, writes to it) until its result is called. */
  async function stall(table, mode = 'ACCESS EXCLUSIVE') {
    const client = new pg.Client(world.settings.database.url);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`BEGIN; LOCK TABLE ${table} IN ${mode} MODE`);
    return () => client.query('ROLLBACK');
  }

  function flood(count, request) {
    const replies = [];
    const sending = times(count, async (index) =>
      replies.push(await deliver(world.server.url, request(index))),
    );
    return { replies, done: Promise.all(sending) };
  }

  test('turns the excess away without the database, and then recovers', async () => {
    const [user, other] = [await world.createUser(), await world.createUser()];
    const resume = await stall('devices');
    const { replies, done } = flood(MAX_IN_FLIGHT.signedIn + 50, (index) => ({
      method: 'GET',
      path: '/wallet',
      ...bearing((index % 2 ? user : other).accessToken),
    }));

    await expect.poll(() => replies.length).toBe(50);
    expect(countWith(replies, 503)).toBe(50);
    expect(replies[0].headers['retry-after']).toBe('2');
    expect((await world.api.get('/health')).status).toBe(200);

    await resume();
    await done;
    expect(countWith(replies, 200)).toBe(MAX_IN_FLIGHT.signedIn);
    await user.credit(10_000);
    expect((await user.pay(user.airtime(5_000))).status).toBe(200);
  });

  test('still takes credits while sign-ins are being turned away', async () => {
    const user = await world.createUser();
    const resume = await stall('rate_windows', 'EXCLUSIVE');
    const { replies, done } = flood(MAX_IN_FLIGHT.passwords + 10, () => ({
      method: 'POST',
      path: '/auth/signin',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(newPerson()),
    }));
    await expect.poll(() => countWith(replies, 503)).toBe(10);

    await user.credit(10_000);
    await resume();
    await done;
    expect(await user.balanceKobo()).toBe(10_000);
    expect(countWith(replies, 503)).toBe(10);
  });

  test('gets back the places of clients that left without their answers', async () => {
    const [leaver, user] = [await world.createUser(), await world.createUser()];
    const { server } = world.server.api;
    const arrived = [];
    const note = ({ socket }) => arrived.push(socket);
    server.on('request', note);
    onTestFinished(() => void server.off('request', note));
    const resume = await stall('devices');

    const request = `GET /wallet HTTP/1.1\r\nhost: a\r\nauthorization: Bearer ${leaver.accessToken}\r\n\r\n`;
    const sockets = times(64, () => connect(server.address().port, '127.0.0.1'));
    for (const socket of sockets) socket.write(request.repeat(MAX_IN_FLIGHT.signedIn / 64));
    await expect.poll(() => arrived.length).toBe(MAX_IN_FLIGHT.signedIn);
    expect((await user.api.get('/wallet')).status).toBe(503);

    for (const socket of sockets) socket.destroy();
    await expect.poll(() => arrived.slice(0, -1).every(({ destroyed }) => destroyed)).toBe(true);
    await resume();
    const replies = await Promise.all(times(300, () => user.api.get('/wallet')));
    expect(countWith(replies, 200)).toBe(300);
  });
});
