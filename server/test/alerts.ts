import { randomUUID } from 'node:crypto';
import { createParser } from 'eventsource-parser';
import { onTestFinished } from 'vitest';
import { jsonClient, ok } from './client';

/** Follows a device's feed until the test ends. */
export async function openFeed(node, { feedToken }, after = undefined) {
  const hangUp = new AbortController();
  const response = await fetch(
    `${node.url}/alerts/feed${after === undefined ? '' : `?after=${after}`}`,
    {
      headers: { authorization: `Bearer ${feedToken}` },
      signal: hangUp.signal,
    },
  );
  const feed = {
    status: response.status,
    events: [],
    alerts: () => feed.events.flatMap(({ alerts }) => alerts),
    cut: () => hangUp.abort(),
    ended: undefined,
  };
  const parser = createParser({ onEvent: ({ data }) => feed.events.push(JSON.parse(data)) });
  feed.ended = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => parser.feed(text) }))
    .catch(() => undefined);
  onTestFinished(feed.cut);
  return feed;
}

export const acknowledge = (node, { feedToken }, alerts) =>
  jsonClient(
    () => node.url,
    () => ({ authorization: `Bearer ${feedToken}` }),
  ).post('/alerts/acknowledgements', { alertIds: alerts.map(({ id }) => id) });

export async function registerToken(device, fields = {}) {
  const request = { token: randomUUID(), ...fields };
  await ok(device.api.put('/devices/current/push-token', request));
  return request.token;
}

export const inboxOf = async (user, query = '') =>
  (await ok(user.api.get(`/alerts${query}`))).items;

/** What the user's phone got about money, once everything due has been sent. */
export async function received(world, user, about = /NGN|₦/) {
  await world.idle();
  const messages = (await world.messages(user.phone)).filter(({ text }) => about.test(text));
  return {
    sms: messages.filter(({ channel }) => channel === 'sms'),
    push: messages.filter(({ channel }) => channel === 'push'),
  };
}

export async function userWithToken(world, fields = {}) {
  const user = await world.createUser();
  return Object.assign(user, { token: await registerToken(user, fields) });
}
