// BAD_INPUT_ODD sets how many odd inputs each call gets, and BAD_INPUT_SEED which ones.
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { audit } from '../src/operator/audit/audit';
import { signedInAgent } from './agents';
import { newSecret, sharedWorld } from './harness';
import { callsOf } from './walk/calls';
import { goodInput } from './walk/examples';
import { newOwner } from './walk/owner';
import {
  agentCredentials,
  credentialsFor,
  deliver,
  encode,
  isForm,
  send,
  signatureHeaders,
} from './walk/send';
import { waysToSpoil } from './walk/spoil';

const seed = Number(process.env.BAD_INPUT_SEED ?? 1);
const oddCount = Number(process.env.BAD_INPUT_ODD ?? 20);

/** Under the tightest limit of a minute, so that inputs meet the rules and not a 429. */
const INPUTS_PER_CALLER = 25;

/** A device's fifth open feed ends its first. */
const FEEDS_PER_CALLER = 3;
const CUT_OFF = 599;

const world = sharedWorld();

async function entriesApartFrom(user) {
  await world.idle();
  const { rows } = await sql`
    SELECT count(*) FROM entries
    WHERE account IN ('wallet', 'card', 'card_hold', 'suspense') AND owner_id IS DISTINCT FROM ${user.id}`.execute(
    world.db,
  );
  return rows[0].count;
}

async function newCaller(call) {
  await world.advance(MINUTE_MS);
  const user = await newOwner(world);
  const agent = isForm(call) && (await agentCredentials(await signedInAgent(world)));
  // Makes the records that the call needs.
  await goodInput(call, user);
  return { user, credentials: credentialsFor(call, { world, user, agent }) };
}

/** Sends the inputs all at once, among good requests that must not notice. */
async function sendAmongNeighbours(call, { user, credentials }, ways, neighbour) {
  const inputs = [];
  for (const { spoil } of ways) inputs.push(spoil(await goodInput(call, user)));
  const sending = inputs.map((input) =>
    send(world, call, input, credentials).catch((error) => ({
      status: CUT_OFF,
      text: String(error),
    })),
  );
  const [paid] = await Promise.all([
    neighbour.pay(neighbour.airtime(5_000)),
    neighbour.credit(5_000),
  ]);
  expect.soft(paid.status, `a payment beside ${call.name}`).toBe(200);
  return Promise.all(sending);
}

/** What was taken must not break the screens that show it later. */
async function readsThatFail(call, calls, { user }) {
  const isShown = ({ method, credential, url }) =>
    method === 'GET' &&
    credential === 'session' &&
    (url.startsWith('/cards/:id') ? /card[s_]/.test(call.name) : !url.includes(':'));
  const failing = [];
  for (const read of calls.filter(isShown)) {
    const input = { ...(await goodInput(read, user)), query: {} };
    const { status } = await send(world, read, input, credentialsFor(read, { user }));
    if (status >= 500) failing.push(`${read.name} answers ${status} after ${call.name}`);
  }
  return failing;
}

const inGroups = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

test(
  `bad input is refused, odd input is survived, and the books hold (seed ${seed})`,
  async () => {
    const calls = callsOf(world.server);
    const tally = { calls: calls.length, bad: 0, odd: 0, oddTaken: 0, rateLimited: 0 };
    const faults = [];

    for (const call of calls) {
      const neighbour = await world.createUser({ balanceKobo: 50_000 });
      let caller = await newCaller(call);
      const ways = waysToSpoil(call, await goodInput(call, caller.user), { seed, oddCount });

      const groupSize = call.url === '/alerts/feed' ? FEEDS_PER_CALLER : INPUTS_PER_CALLER;

      for (const bad of [true, false]) {
        for (const group of inGroups(
          ways.filter((way) => way.bad === bad),
          groupSize,
        )) {
          const entriesBefore = await entriesApartFrom(neighbour);
          const replies = await sendAmongNeighbours(call, caller, group, neighbour);
          replies.forEach(({ status, text }, index) => {
            if (status >= 500 || (bad && status < 400)) {
              faults.push(`${call.name}, ${group[index].label}: ${status} ${text.slice(0, 80)}`);
            }
          });

          const taken = replies.filter(({ status }) => status < 400).length;
          if (taken === 0 && (await entriesApartFrom(neighbour)) !== entriesBefore) {
            faults.push(
              `${call.name} moved money while refusing: ${group.map(({ label }) => label)}`,
            );
          }
          const wasWritten = taken > 0 && call.method !== 'GET';
          if (wasWritten) faults.push(...(await readsThatFail(call, calls, caller)));
          const limited = replies.filter(({ status }) => status === 429).length;
          tally[bad ? 'bad' : 'odd'] += group.length;
          tally.oddTaken += taken;
          tally.rateLimited += limited;
          // An input may have used up, locked or closed what the next ones need.
          const isSpent = replies.some(({ status }) => [401, 403, 409, 423, 429].includes(status));
          if (isSpent || wasWritten) caller = await newCaller(call);
        }
      }
    }

    console.log('Inputs tried:', tally);
    expect(faults).toEqual([]);
    expect(world.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
    expect((await audit(world.db)).faults).toEqual([]);
    expect(tally.rateLimited).toBeLessThan((tally.bad + tally.odd) / 20);
  },
  60 * MINUTE_MS,
);

test('an unsigned, stale or altered notice is refused, and not even stored', async () => {
  const owner = await newOwner(world);
  const storedCount = async () =>
    (await world.db.selectFrom('notices').select('id').execute()).length;
  const minutesFromNow = (minutes) => new Date(Date.now() + minutes * MINUTE_MS);

  for (const call of callsOf(world.server).filter(({ credential }) => credential === 'signature')) {
    const signed = encode(call, await goodInput(call, owner), { signWith: world.noticeSecret });
    const withHeaders = (headers) => ({ ...signed, headers: { ...signed.headers, ...headers } });
    const resigned = (secret, at = undefined) =>
      withHeaders(signatureHeaders(secret, signed.body, at));
    const refusable = {
      unsigned: { ...signed, headers: { 'content-type': 'application/json' } },
      'with another key': resigned(newSecret()),
      stale: resigned(world.noticeSecret, minutesFromNow(-6)),
      'from the future': resigned(world.noticeSecret, minutesFromNow(60)),
      'with an altered body': { ...signed, body: `${signed.body} ` },
      'with an altered id': withHeaders({ 'webhook-id': 'another' }),
      'with an altered time': withHeaders({
        'webhook-timestamp': `${signed.headers['webhook-timestamp'] - 1}`,
      }),
      'with a time that is no number': withHeaders({ 'webhook-timestamp': 'now' }),
      'with half a signature': withHeaders({ 'webhook-signature': 'v1' }),
      'with an empty signature': withHeaders({ 'webhook-signature': 'v1,' }),
    };
    await world.idle();
    await world.sandbox.noticesDrained();
    const before = await storedCount();

    for (const [how, request] of Object.entries(refusable)) {
      expect
        .soft((await deliver(world.server.url, request)).status, `${call.name} ${how}`)
        .toBe(401);
    }
    expect(await storedCount()).toBe(before);
    expect((await deliver(world.server.url, signed)).status, call.name).toBe(200);
  }
});
