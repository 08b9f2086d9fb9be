import { randomUUID } from 'node:crypto';
import { voucherRows } from '@money-transfer/core/money/receipt';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { consoleBrowser, signedInAgent } from './agents';
import { ok, sharedWorld } from './harness';
import { TRANSACTION_PIN } from './users';
import { callsOf, fieldsOf, withField } from './walk/calls';
import { goodInput, isShared, OWNED } from './walk/examples';
import { AMOUNT_KOBO, newOwner } from './walk/owner';
import { agentCredentials, bearing, credentialsFor, send } from './walk/send';

const world = sharedWorld();

const callsNeeding = (...credentials) =>
  callsOf(world.server).filter(({ credential }) => credentials.includes(credential));

const sendAs = (user, call, input) => send(world, call, input, credentialsFor(call, { user }));

async function fullOwner() {
  const owner = await newOwner(world);
  const ids = [];
  for (const kind of owner.kinds) ids.push(await owner.idOf(kind));
  await world.idle();
  return Object.assign(owner, { ids });
}

/** Every row, in any table, that mentions one of these ids. */
async function rowsMentioning(ids) {
  await world.idle();
  const rows = [];
  for (const { name } of await world.db.introspection.getTables()) {
    const found = await sql`
      SELECT whole::text AS text FROM ${sql.table(name)} AS whole
      WHERE whole::text ~ ${ids.join('|')}`.execute(world.db);
    rows.push(...found.rows.map(({ text }) => `${name} ${text}`));
  }
  // Making an example looks names up as the owner, which counts toward their rate limits.
  return rows.filter((row) => !row.startsWith('rate_windows')).sort();
}

test('the walk covers every route in the API reference', () => {
  const walked = callsOf(world.server).map(({ method, url }) => `${method} ${url}`);
  const documented = Object.entries(world.server.api.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((verb) => `${verb.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(documented).toContain('POST /payments');
  expect(documented.filter((route) => !walked.includes(route))).toEqual([]);
});

test('no route opens without its own credential', async () => {
  const owner = await fullOwner();
  const agent = await signedInAgent(world);
  const otherDevice = async (step) => {
    const device = await owner.addOlderDevice();
    await ok(world.api.post(`/auth/${step}`, { refreshToken: device.refreshToken }));
    return device;
  };
  const [locked, signedOut] = [await otherDevice('lock'), await otherDevice('signout')];
  // Marks the first device as seen, which making the examples would otherwise do.
  await owner.balanceKobo();
  const neverGood = {
    nothing: {},
    'a refresh token': bearing(owner.refreshToken),
    'a device token': bearing(owner.deviceToken),
    'an altered token': bearing(`${owner.accessToken}x`),
    'a locked device': bearing(locked.accessToken),
    'a signed-out device': bearing(signedOut.accessToken),
    'a signed-out feed': bearing(signedOut.feedToken),
    'an agent’s token': bearing(agent.cookies.get('agent')),
    'an agent’s cookie': { headers: { cookie: agent.cookieHeader() } },
  };
  const before = await rowsMentioning(owner.ids);

  for (const call of callsNeeding('session', 'feed', 'signature')) {
    const input = await goodInput(call, owner);
    const wrong = { ...neverGood };
    if (call.credential !== 'feed') wrong['a feed token'] = bearing(owner.feedToken);
    if (call.credential !== 'session') wrong['an access token'] = bearing(owner.accessToken);

    for (const [what, credentials] of Object.entries(wrong)) {
      const { status } = await send(world, call, input, credentials);
      expect.soft(status, `${call.name} with ${what}`).toBeOneOf([401, 403]);
    }
  }
  expect(await rowsMentioning(owner.ids)).toEqual(before);
});

test('another user’s id, in the path, query or body, is as good as an unknown one', async () => {
  const owner = await fullOwner();
  const before = await rowsMentioning(owner.ids);
  const tried = [];

  for (const call of callsNeeding('session', 'feed')) {
    const idFields = fieldsOf(call.schema, await goodInput(call, owner)).filter(
      ({ path }) => /^id$|Ids?$/.test(path.at(-1)) && !isShared(call, path.at(-1)),
    );
    for (const { path, value: owners } of idFields) {
      const where = `${call.name} at ${path.join('.')}`;
      expect(Object.keys(OWNED), `Say in examples.ts whose id this is: ${where}`).toContain(
        path.at(-1),
      );
      const stranger = await newOwner(world);
      const own = await goodInput(call, stranger);
      if (call.url.endsWith('/open-once'))
        await stranger.api.post(`/cards/${own.params.id}/freeze`);
      const unknown = Array.isArray(owners) ? [randomUUID()] : randomUUID();

      const [toUnknown, toOwners] = [
        await sendAs(stranger, call, withField(own, path, unknown)),
        await sendAs(stranger, call, withField(own, path, owners)),
      ];
      expect
        .soft([toOwners.status, toOwners.text], where)
        .toEqual([toUnknown.status, toUnknown.text]);
      // The id alone was in the way.
      const toOwn = await sendAs(stranger, call, own);
      expect.soft(toOwn.status, `${where} with one’s own id: ${toOwn.text}`).toBe(200);
      tried.push(where);
    }
  }
  expect(tried).toEqual(
    expect.arrayContaining([
      'GET /cards/:id at params.id',
      'POST /payments card_fund at body.cardId',
    ]),
  );
  expect(await rowsMentioning(owner.ids)).toEqual(before);
});

test('no list, search or reference shows or changes another user’s records', async () => {
  const owner = await fullOwner();
  const { reference } = await owner.paid();
  const nickname = 'Only mine';
  await ok(owner.api.put(`/top-ups/numbers/${owner.phone}`, { name: nickname }));
  const borrowable = { reference, text: reference, phone: owner.phone };
  const before = await rowsMentioning(owner.ids);

  for (const call of callsNeeding('session', 'feed')) {
    const stranger = await newOwner(world);
    const own = await goodInput(call, stranger);
    const borrowed = fieldsOf(call.schema, own)
      .filter(({ path }) => path.at(-1) in borrowable)
      .map(({ path }) => withField({ ...own, query: {} }, path, borrowable[path.at(-1)]));

    for (const input of [...borrowed, { ...own, query: {} }, own]) {
      const { text } = await sendAs(stranger, call, input);
      const secrets = [...owner.ids, owner.accountNumber, owner.email, nickname];
      expect
        .soft(
          secrets.filter((secret) => text.includes(secret)),
          call.name,
        )
        .toEqual([]);
    }
  }
  expect(await rowsMentioning(owner.ids)).toEqual(before);
});

test('no token of a user’s opens the console', async () => {
  const owner = await fullOwner();
  const visitor = await agentCredentials(consoleBrowser(world));
  const tokens = ['', owner.accessToken, owner.refreshToken, owner.feedToken, owner.deviceToken];
  const pages = callsNeeding('agent');
  expect(pages.map(({ name }) => name)).toContain('POST /console/tickets/:id');

  for (const call of pages) {
    for (const token of tokens) {
      const { headers } = await send(world, call, await goodInput(call, owner), {
        headers: { authorization: `Bearer ${token}`, cookie: `${visitor.cookie}; agent=${token}` },
        fields: { _csrf: visitor.csrf },
      });
      expect.soft(headers.location, call.name).toBe('/console/sign-in');
    }
  }
});

test('agents see no token, gift code or card number on any page', async () => {
  const owner = await fullOwner();
  const gift = await owner.product('giftcard');
  const lookupId = await owner.lookupId('electricity');
  const purchases = [
    await owner.bought(owner.payment({ type: 'electricity', amountKobo: AMOUNT_KOBO, lookupId })),
    await owner.bought(
      owner.payment({ type: 'giftcard', productId: gift.id, expectedTotalKobo: gift.priceKobo }),
    ),
  ];
  const card = await ok(
    owner.api.post(`/cards/${await owner.idOf('cards')}/reveal`, { pin: TRANSACTION_PIN }),
  );
  const voucher = purchases.flatMap(voucherRows).filter(({ label }) => label !== 'Gift PIN');
  expect(voucher.map(({ label }) => label)).toEqual(expect.arrayContaining(['Token', 'Gift code']));
  const secrets = [card.number, ...voucher.flatMap(({ value, copy }) => [value, copy])];

  const toVisit = new Set(['/console', `/console/customers/${owner.id}`]);
  for (const { id: transactionId, reference } of purchases) {
    const words = { subject: 'Help', message: 'Please.' };
    await ok(owner.api.post('/tickets', { reference, transactionId, ...words }));
    toVisit.add(`/console/lookup?q=${reference}`);
  }
  const agent = await signedInAgent(world);
  for (const path of toVisit) {
    const { status, html } = await agent.open(path);
    expect([status, secrets.filter((secret) => html.includes(secret))], path).toEqual([200, []]);
    expect(html, path).not.toContain('Gift PIN');
    for (const [, link] of html.matchAll(/<a [^>]*href="(\/console[^"]*)"/g)) {
      toVisit.add(link.replaceAll('&amp;', '&'));
    }
  }
  for (const { url } of callsNeeding('agent')) {
    const pattern = new RegExp(`^${url.replace(/\/$/, '').replace(':id', '[\\w-]+')}$`);
    expect([...toVisit]).toContainEqual(expect.stringMatching(pattern));
  }
});
