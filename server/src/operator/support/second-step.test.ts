import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { beforeEach, expect, test } from 'vitest';
import {
  AGENT_PASSWORD,
  consoleBrowser,
  keyOn,
  newAgent,
  signedInAgent,
} from '../../../test/agents';
import { newSecret, sharedWorld } from '../../../test/harness';
import { createKeyring } from '../../platform/keyring';
import { reseal } from '../keys/reseal';
import { countKeyUse } from '../keys/usage';
import { resetAuthenticator } from './agents';
import { codeAt } from './authenticators';
import { finishSignIn, startSignIn } from './second-step';

const world = sharedWorld();
beforeEach(() => world.advance(MINUTE_MS));

const STEP_MS = 30 * SECOND_MS;
const codeOf = (key, steps = 0) => codeAt(key, new Date(+world.clock.now() + steps * STEP_MS));
const isSignedIn = async (browser) => (await browser.open('/console')).status === 200;

/** A new browser that has given the right password. */
async function atCodePage(email) {
  const browser = consoleBrowser(world);
  const { location } = await browser.signIn(email);
  const page = await browser.open(location);
  return { ...browser, page, enter: (code) => page.submit({ code }) };
}

test('codes are those of RFC 6238', () => {
  const key = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  expect([59, 1_111_111_109].map((seconds) => codeAt(key, new Date(seconds * 1000)))).toEqual([
    '287082',
    '081804',
  ]);
});

test('a password opens only the enrolment, whose key is kept once a code proves it', async () => {
  const email = await newAgent(world);
  const [snoop, agent] = [await atCodePage(email), await atCodePage(email)];
  const key = keyOn(agent.page);
  expect(agent.page.html).toMatch(/QR code[^>]*><svg/);
  expect(await isSignedIn(agent)).toBe(false);
  agent.cookies.set('agent', agent.cookies.get('second-step'));
  expect(await isSignedIn(agent)).toBe(false);

  const refusal = await agent.enter(codeOf(key, 5));
  expect([refusal.status, keyOn(refusal)]).toEqual([422, key]);
  const { location, headers } = await agent.enter(codeOf(key).replace(/^.../, '$& '));
  expect(location).toBe('/console');
  expect(headers.getSetCookie()).toContainEqual(
    expect.stringMatching(/^agent=.*; Path=\/console; HttpOnly; SameSite=Lax$/),
  );
  expect(await isSignedIn(agent)).toBe(true);

  const late = await snoop.enter(codeOf(keyOn(snoop.page), 1));
  expect([late.status, keyOn(late)]).toEqual([422, undefined]);
  const stored = await world.db.selectFrom('agents').selectAll().execute();
  expect(JSON.stringify([stored, world.logs])).not.toContain(key);
});

test('a code works once, also when it is sent twice at once, and only near its time', async () => {
  const { email, key } = await signedInAgent(world);
  const [one, other] = [await atCodePage(email), await atCodePage(email)];
  expect(keyOn(one.page)).toBeUndefined();
  for (const steps of [0, -1]) {
    expect((await one.enter(codeOf(key, steps))).html).toContain('That code has been used.');
  }

  await world.advance(4 * STEP_MS);
  expect((await one.enter(codeOf(key, -2))).html).toContain('That code is wrong.');
  const replies = await Promise.all([one, other].map(({ enter }) => enter(codeOf(key, -1))));
  expect(replies.map(({ status }) => status).sort()).toEqual([303, 422]);
});

test('five wrong codes lock the agent out, however often the password is given', async () => {
  const { email, key } = await signedInAgent(world);
  const browsers = [];
  for (let count = 0; count < 8; count++) browsers.push(await atCodePage(email));
  const guesses = await Promise.all(browsers.map(({ enter }) => enter(codeOf(key, 9))));
  expect(guesses.map(({ status }) => status).sort()).toEqual([
    ...Array(4).fill(422),
    ...Array(4).fill(423),
  ]);

  await world.advance(14 * MINUTE_MS);
  const again = await atCodePage(email);
  expect((await again.enter(codeOf(key))).html).toContain('Sign in again in 1 minute, or ask');
  await world.advance(MINUTE_MS);
  expect((await browsers[0].enter(codeOf(key))).html).toContain('has lapsed');
  expect((await again.enter(codeOf(key))).location).toBe('/console');

  const lockOuts = world.db.selectFrom('auditLog').select('subject');
  expect(await lockOuts.where('action', '=', 'agent.lock_out').execute()).toEqual([
    { subject: email },
  ]);
});

test('the operator’s reset ends every sign-in, and the old phone’s codes with them', async () => {
  const agent = await signedInAgent(world);
  const waiting = await atCodePage(agent.email);
  await resetAuthenticator(world.server.services, 'operator:test', agent.email);
  expect(await isSignedIn(agent)).toBe(false);
  expect((await waiting.enter(codeOf(agent.key, 1))).html).toContain('has lapsed');

  const again = await atCodePage(agent.email);
  expect((await again.enter(codeOf(agent.key, 1))).status).toBe(422);
  expect((await again.enter(codeOf(keyOn(again.page)))).location).toBe('/console');
});

test('resealing moves an authenticator to the new key', async () => {
  const { email, key } = await signedInAgent(world);
  const [fresh, old] = [newSecret(), world.settings.secretKeys];
  const sealedUnder = async ({ currentId }) =>
    (await countKeyUse(world.db)).find(({ id }) => id === currentId)?.sealed;
  const { services } = world.server;
  expect(await sealedUnder(services.keys)).toBeGreaterThan(0);

  await reseal(world.db, createKeyring([fresh, ...old]));
  expect(await sealedUnder(services.keys)).toBe(0);
  const rotated = { ...services, keys: createKeyring([fresh], old) };
  const step = await startSignIn(rotated, email, AGENT_PASSWORD);
  expect(await finishSignIn(rotated, codeOf(key, 1), step)).toBeDefined();
});
