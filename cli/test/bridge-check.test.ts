import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { NOTICES } from '@money-transfer/bridge/notices/kinds';
import { PARTNERS } from '@money-transfer/core/partners/common';
import { FEATURES } from '@money-transfer/server/app/features';
import { expect, onTestFinished, test } from 'vitest';
import { startKit } from '../../bridge/test/harness';
import { airtimeOrder, apiKey } from '../../bridge/test/partner';
import { startBench } from '../../sandbox/test/harness';
import { statementOf } from '../../server/test/controls';
import { checkBridge } from '../src/bridge-check/check';
import { RULES } from '../src/bridge-check/rules';

const RECIPIENT = {
  phone: '+2348031234567',
  account: { bankCode: '000013', accountNumber: '0123456789' },
  holder: { firstName: 'Ada', lastName: 'Okafor' },
};

async function check(partner, access, recipient, say = () => undefined) {
  const findings = await checkBridge({
    partner,
    access,
    recipient,
    pauseMs: 0,
    patienceMs: 0,
    say,
  });
  const named = (wanted) =>
    findings.filter(([, { verdict }]) => verdict === wanted).map(([name]) => name);
  return { broken: named('broken'), kept: named('kept'), skipped: named('skipped') };
}

async function linesOf(access) {
  const lines = [];
  for await (const line of statementOf(access)) lines.push(line);
  return lines;
}

/** A sandbox with enough orders for its statement to be paged. */
async function busySandbox() {
  const bench = await startBench();
  for (let count = 0; count < 24; count++) await bench.call('/biller/orders', airtimeOrder());
  return bench;
}

/** A bridge that is the sandbox, but for what `fault` does. `pass` forwards the call, with any changes. */
async function planted(access, fault) {
  const calls = { 'POST /batch': () => ({ status: 404 }), ...fault };
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    const sent = await text(request);
    const url = new URL(request.url, 'http://bridge');
    const call = {
      name: `${method} ${url.pathname.replace(/[\da-f-]{36}/, ':id')}`,
      url,
      body: sent ? JSON.parse(sent) : undefined,
    };
    async function pass({ body = call.body, authorization = headers.authorization ?? '' } = {}) {
      const init = {
        method,
        body: JSON.stringify(body),
        headers: { authorization, 'content-type': 'application/json' },
      };
      const reply = await fetch(access.url + url.pathname + url.search, init);
      return { status: reply.status, body: JSON.parse((await reply.text()).split('\n')[0]) };
    }
    const { status = 200, body = {} } = await (calls[call.name] ?? (() => pass()))(pass, call);
    response.writeHead(status).end(JSON.stringify(body));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void server.close().closeAllConnections());
  return { ...access, url: `http://127.0.0.1:${server.address().port}` };
}

/** Changes a good reply's body. */
const changing = (change) => async (pass, call) => {
  const reply = await pass();
  return reply.status === 200 ? { body: { ...reply.body, ...change(reply.body, call) } } : reply;
};
const instead = (status, reply) => async (pass, call) => {
  const real = await pass();
  return real.status === status ? reply(call) : real;
};
const anyKey = (pass) => pass({ authorization: `Bearer ${apiKey}` });
const delivered = ({ body }) => ({
  body: { id: body.id, code: 'delivered', amountKobo: body.amountKobo },
});
const eachOffer = (change) =>
  changing(({ offers }) => ({ offers: offers.map((offer) => ({ ...offer, ...change(offer) })) }));
const eachLine = (change) => changing(({ items }) => ({ items: items.flatMap(change) }));

/** It looks for the id, calls its vendor, and only then stores the id. */
function storingLate() {
  const waiting = [];
  return async (pass, call) => {
    const reply = await pass();
    if (![200, 409].includes(reply.status) || waiting.length === 3) return reply;
    await new Promise(
      (resolve) => waiting.push(resolve) === 3 && waiting.forEach((release) => release()),
    );
    return delivered(call);
  };
}

function forgettingLater() {
  let repeats = 0;
  return instead(409, (call) => (++repeats > 2 ? delivered(call) : { status: 409 }));
}

const BREAKS = [
  [
    'schemas',
    'biller',
    'a bonus as bare text',
    { 'GET /catalogue': eachOffer(({ bonuses }) => bonuses && { bonuses: ['3GB at night'] }) },
  ],
  ['answers', 'bank', 'no list of banks', { 'GET /banks': () => ({ status: 404 }) }],
  ['key', 'biller', 'an open statement', { 'GET /statement': anyKey }],
  ['key', 'issuer', 'open orders', { 'POST /orders': anyKey }],
  ['key', 'sms', 'open messages', { 'POST /messages': anyKey }],
  ['key', 'push', 'open messages', { 'POST /messages': anyKey }],
  [
    'schemas',
    'biller',
    'a restriction that we do not know',
    {
      'GET /catalogue': eachOffer(
        ({ category }) => category === 'data' && { restrictions: ['modem'] },
      ),
    },
  ],
  [
    'schemas',
    'issuer',
    'a balance as text',
    { 'GET /balance': changing(() => ({ balanceKobo: '12.50' })) },
  ],
  [
    'schemas',
    'sms',
    'a reply of its own',
    { 'POST /messages': changing(() => ({ accepted: 'yes' })) },
  ],
  [
    'schemas',
    'push',
    'an outcome of its own',
    { 'POST /messages': changing(() => ({ outcome: 'sent' })) },
  ],
  [
    'prices',
    'biller',
    'prices in naira',
    {
      'GET /catalogue': eachOffer(
        ({ priceKobo }) => priceKobo && { priceKobo: Math.ceil(priceKobo / 100) },
      ),
    },
  ],
  [
    'lookups',
    'biller',
    'a success with an error inside',
    { 'POST /customer-enquiries': changing(() => ({ code: 'found' })) },
  ],
  [
    'lookups',
    'bank',
    'no name',
    { 'POST /name-enquiries': changing(() => ({ accountName: null })) },
  ],
  [
    'unknownId',
    'bank',
    'a failure for an unknown id',
    {
      'GET /orders/:id': instead(404, () => ({
        body: { id: randomUUID(), code: 'declined', amountKobo: 1 },
      })),
    },
  ],
  ['concurrentId', 'biller', 'an id stored late', { 'POST /orders': storingLate() }],
  ['repeatedId', 'biller', 'ids held only while in flight', { 'POST /orders': forgettingLater() }],
  [
    'knownId',
    'bank',
    'no memory of orders',
    { 'GET /orders/:id': instead(200, () => ({ status: 404 })) },
  ],
  [
    'amounts',
    'biller',
    'a commission taken off',
    { 'POST /orders': changing(({ amountKobo }) => ({ amountKobo: amountKobo - 150 })) },
  ],
  [
    'amounts',
    'bank',
    'a fee on the statement',
    {
      'GET /statement': eachLine((line) => ({
        ...line,
        report: { ...line.report, amountKobo: 11_075 },
      })),
    },
  ],
  [
    'codes',
    'biller',
    "the vendor's word",
    { 'POST /orders': changing(() => ({ code: 'SUCCESSFUL' })) },
  ],
  [
    'finality',
    'biller',
    'a failure that was delivered',
    { 'POST /orders': changing(() => ({ code: 'provider_down' })) },
  ],
  [
    'statementLines',
    'biller',
    'a line of its own kind',
    { 'GET /statement': eachLine((line) => [line, { type: 'commission' }]) },
  ],
  [
    'statementPaging',
    'biller',
    'a cursor that it ignores',
    {
      'GET /statement': (pass, { url }) => (
        url.searchParams.delete('cursor'),
        changing(({ items }) => ({ nextCursor: items.length > 0 ? randomUUID() : null }))(pass)
      ),
    },
  ],
  [
    'statementPaging',
    'biller',
    'only the latest page',
    { 'GET /statement': changing(({ items }) => ({ items: items.slice(-10) })) },
  ],
  [
    'statementRange',
    'biller',
    'a range that it ignores',
    {
      'GET /statement': (pass, { url }) => (
        (url.search = 'from=2000-01-01T00:00:00Z&to=2100-01-01T00:00:00Z'),
        pass()
      ),
    },
  ],
  ['statementOrders', 'bank', 'no orders listed', { 'GET /statement': eachLine(() => []) }],
  [
    'statementOrders',
    'bank',
    'lines that never change',
    {
      'GET /statement': eachLine((line) => ({
        ...line,
        report: { ...line.report, code: 'processing' },
      })),
    },
  ],
  [
    'sameAccount',
    'bank',
    'a new account each time',
    { 'POST /accounts': (pass, { body }) => pass({ body: { ...body, customerId: randomUUID() } }) },
  ],
  ['batches', 'biller', 'only the first line of a batch', { 'POST /batch': (pass) => pass() }],
  ['batches', 'sms', 'only the first line of a batch', { 'POST /batch': (pass) => pass() }],
  ['cards', 'issuer', 'no way to close', { 'POST /cards/:id/close': () => ({ status: 404 }) }],
  [
    'repeatedText',
    'sms',
    'an error for a repeat',
    {
      'POST /messages': ((sent) =>
        instead(200, () => (sent++ ? { status: 500 } : { body: { accepted: true } })))(0),
    },
  ],
];

test('each rule has a planted break', () => {
  expect(new Set(BREAKS.map(([rule]) => rule))).toEqual(new Set(Object.keys(RULES)));
});

test.each(BREAKS)(
  'names %s, and no other rule, when the %s has %s',
  async (rule, partner, _what, fault) => {
    const { sandbox } = await busySandbox();
    const access = await planted(sandbox.partners[partner], fault);
    expect((await check(partner, access, RECIPIENT)).broken).toEqual([rule]);
  },
);

test('the sandbox keeps every rule, and each trial is one order of the least amount, said first', async () => {
  const { sandbox, call } = await busySandbox();
  const kept = new Set();
  const spent = {};
  for (const partner of PARTNERS) {
    const said = [];
    const access = sandbox.partners[partner];
    const result = await check(partner, access, RECIPIENT, (words) => said.push(words));
    expect(result.broken, partner).toEqual([]);
    for (const rule of result.kept) kept.add(rule);
    const lines = ['sms', 'push'].includes(partner) ? [] : await linesOf(access);
    const amounts = lines
      .filter(({ report }) => report?.id.startsWith('c4ec'))
      .map(({ report }) => report.amountKobo);
    spent[partner] = [/₦\d+|one SMS|nothing/.exec(said[0])[0], ...amounts];
  }
  expect(kept).toEqual(new Set(Object.keys(RULES)));
  expect(spent).toEqual({
    bank: ['₦100', 10_000],
    biller: ['₦50', 5_000],
    issuer: ['₦1', 100],
    sms: ['one SMS'],
    push: ['nothing'],
  });
  expect((await call(`/control/messages?phone=08031234567`)).body.items).toHaveLength(1);
});

test('without a recipient it orders nothing, texts nobody and opens no account', async () => {
  const { sandbox, call } = await startBench();
  for (const partner of PARTNERS) {
    const { broken, kept } = await check(partner, sandbox.partners[partner], {});
    expect(broken).toEqual([]);
    expect(kept).toContain('key');
  }
  for (const partner of ['bank', 'biller', 'issuer'])
    expect(await linesOf(sandbox.partners[partner])).toEqual([]);
  expect((await call('/control/messages')).body.items).toMatchObject([
    { channel: 'push', phone: '+2340000000000' },
  ]);
  expect((await call('/control/accounts')).body.items).toEqual([]);
});

test('a bridge that offers none of the optional calls, and is slow to deliver, breaks nothing', async () => {
  const { settings } = await startKit('biller', {
    placeOrder: async () => ({ code: 'processing' }),
    findOrder: async () => ({ code: 'processing' }),
    catalogue: async () => ({
      offers: [{ category: 'airtime', provider: 'mtn', code: 'mtn', name: 'MTN' }],
    }),
  });
  expect(await check('biller', settings, RECIPIENT)).toMatchObject({
    broken: [],
    skipped: ['prices', 'lookups', 'finality', 'statementPaging'],
  });
  expect(await check('biller', { ...settings, apiKey: 'mistyped' }, RECIPIENT)).toMatchObject({
    broken: ['answers'],
    kept: [],
  });
});

test('a bank that wants a BVN first breaks nothing, and is sent none', async () => {
  const { sandbox, call } = await startBench();
  await call('/control/switches', { account: 'identity' });
  const { broken, skipped } = await check('bank', sandbox.partners.bank, RECIPIENT);
  expect([broken, skipped]).toEqual([[], ['statementPaging', 'sameAccount']]);
});

test('the kit can send each notice that the server takes', () => {
  const events = FEATURES.flatMap(({ events = [] }) => events).filter(
    ({ type }) => type !== 'order',
  );
  for (const partner of PARTNERS) {
    const taken = events.filter(({ from }) => from.includes(partner)).map(({ schema }) => schema);
    expect(new Set(NOTICES[partner]), partner).toEqual(new Set(taken));
  }
});
