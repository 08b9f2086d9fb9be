// A world whose database is behind the sandbox's relay.
import { createRelay } from '@money-transfer/sandbox/database/relay';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { newDatabase, startWorld } from './harness';

export async function relayedUrl(relay, direct) {
  const url = new URL(direct);
  const target = { host: url.hostname, port: Number(url.port) };
  url.port = String((await relay.listen(() => target)).port);
  return url.href;
}

export async function worldAt(database) {
  const world = await startWorld({ settings: { database } });
  onTestFinished(() => world.close());
  return world;
}

export async function startRelayedWorld() {
  const relay = createRelay();
  const direct = await newDatabase();
  const database = direct === 'memory' ? direct : { url: await relayedUrl(relay, direct.url) };
  const world = await startWorld({ settings: { database }, sandbox: { databaseRelay: relay } });
  const { close } = world;
  return Object.assign(world, { close: () => close().finally(relay.close) });
}

/** A connection of the test's own, which no fault touches. */
export async function adminOf({ url }) {
  const client = new pg.Client(url).on('error', () => {});
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

export const healthOf = (world) => () =>
  world.api.get('/health').then(({ status, body }) => (status === 200 ? 'ok' : body.message));

/** As the app does: the same request again, for as long as the answer is 503. */
export async function payOnceBack(user, body) {
  let reply;
  await expect
    .poll(async () => (reply = await user.raw.post('/payments', body)).status)
    .not.toBe(503);
  expect(reply.status).toBe(200);
  return reply.body;
}

export const errorsIn = (world) =>
  world.logs.map((line) => JSON.parse(line)).filter(({ level }) => level >= 50);
