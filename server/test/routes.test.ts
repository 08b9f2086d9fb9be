import { ROUTES } from '@money-transfer/core/routes';
import { expect, test } from 'vitest';
import { sharedWorld } from './harness';
import { callsOf } from './walk/calls';

const world = sharedWorld();

/** Pages for people, and the partners' side of their own protocols. */
const NOT_API = /^\/((docs|console|lost-phone|notices)(\/|$)|counter$)/;

const CREDENTIALS = { public: 'none', feed: 'feed', unlocked: 'session' };

const servedCalls = () => callsOf(world.server).filter(({ url }) => !NOT_API.test(url));

test('the server serves every declared route, and no other', () => {
  const served = new Set(servedCalls().map(({ method, url }) => `${method} ${url}`));
  expect([...served].sort()).toEqual(Object.keys(ROUTES).sort());
});

test('each has its declared schemas, and the credential that the access tests try', () => {
  for (const { method, url, checks, credential } of servedCalls()) {
    const route = ROUTES[`${method} ${url}`];
    expect.soft(credential, `${method} ${url}`).toBe(CREDENTIALS[route?.access]);
    for (const part of ['params', 'query', 'body']) {
      expect.soft(checks[part], `${part} of ${method} ${url}`).toBe(route?.[part]);
    }
  }
});

test('the reference shows each one’s summary and reply, and who needs an access token', () => {
  const { paths } = world.server.api.swagger();
  for (const [name, { summary, access }] of Object.entries(ROUTES)) {
    const [method, path] = name.split(' ');
    const entry = paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect.soft(entry, name).toMatchObject({ summary, responses: { 200: expect.anything() } });
    expect.soft(entry?.security !== undefined, name).toBe(access === 'unlocked');
  }
});
