import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { PARTNERS } from '@money-transfer/core/partners/common';
import { ORDER_TYPES } from '@money-transfer/core/partners/orders';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { jsonClient } from '../../../test/client';
import { ok, sharedWorld } from '../../../test/harness';
import { postNotice } from '../../../test/notices';
import { FEATURES } from '../features';

const served = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => void served.push(`${method} ${url}`)),
);

const world = sharedWorld();

// One id for every record, so that a later call finds what an earlier one made.
const id = randomUUID();
const [phone, amountKobo] = ['+2348031234567', 100_000];
const account = { bankCode: '000013', accountNumber: '0123456789' };
const [billerOrderId, issuerOrderId] = [randomUUID(), randomUUID()];

const IDS = { '/biller/orders/{id}': billerOrderId, '/issuer/orders/{id}': issuerOrderId };
const QUERY = { from: '2000-01-01T00:00:00Z', to: '2100-01-01T00:00:00Z' };
const BODIES = {
  '/bank/orders': { type: 'transfer', id, amountKobo, ...account, lookupRef: 'a', narration: '' },
  '/biller/orders': { type: 'airtime', id: billerOrderId, amountKobo, phone, network: 'mtn' },
  '/issuer/orders': { type: 'card_create', id: issuerOrderId, amountKobo, cardId: id },
  ...Object.fromEntries(
    ['bank', 'biller', 'issuer', 'sms'].map((name) => [
      `/${name}/batch`,
      { calls: [{ path: `/orders/${id}` }] },
    ]),
  ),
  '/bank/accounts': { customerId: id, name: 'Ada Okafor', phone },
  '/bank/name-enquiries': account,
  '/biller/customer-enquiries': { type: 'cable', provider: 'gotv', smartcardNumber: '7012345678' },
  '/biller/swaps': {
    id,
    network: 'mtn',
    senderPhone: phone,
    airtimeKobo: amountKobo,
    expiresAt: QUERY.to,
  },
  '/issuer/cards/{id}/close': {},
  '/issuer/challenge-answers': { challengeId: 'C1', cardId: id, approved: true },
  '/issuer/disputes': { clearingId: id, cardId: id, amountKobo, reason: 'duplicate', note: '' },
  '/sms/messages': { id, phone, text: 'Hello', route: 'transactional' },
  '/push/messages': {
    id,
    token: 'token',
    tokenKind: 'fcm',
    phone,
    title: 'Hello',
    body: 'Hello',
    androidChannel: 'alerts',
    priority: 'high',
    data: {},
  },
};

const protocols = () => ok(world.api.get('/docs/partners.json'));
const schemaOf = ({ content }) => z.fromJSONSchema(content['application/json'].schema);

const callsIn = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, call]) => ({ path, method, ...call })),
  );

test('the sandbox answers every documented call as it is documented', async () => {
  const { apiKey } = world.sandbox.partners.bank;
  const sandbox = jsonClient(
    () => world.sandbox.url,
    () => ({ authorization: `Bearer ${apiKey}` }),
  );

  for (const { path, method, parameters, requestBody, responses } of callsIn(await protocols())) {
    const asked = parameters.filter((parameter) => parameter.in === 'query' && parameter.required);
    const query = new URLSearchParams(asked.map(({ name }) => [name, QUERY[name]]));
    const body = requestBody && schemaOf(requestBody).parse(BODIES[path]);
    const reply = await sandbox[method](`${path.replace('{id}', IDS[path] ?? id)}?${query}`, body);

    expect(reply.status, path).toBe(200);
    expect(schemaOf(responses[200]).safeParse(reply.body).error, path).toBeUndefined();
  }
});

test('each kind of payment is documented under the partner that takes its order', () => {
  const kinds = FEATURES.flatMap(({ paymentKinds = [] }) => paymentKinds);
  for (const [partner, types] of Object.entries(ORDER_TYPES)) {
    for (const type of types)
      expect(kinds.find((kind) => kind.type === type).partner).toBe(partner);
  }
});

test('every partner route of the sandbox is documented', async () => {
  const partnerRoute = new RegExp(`^(GET|POST) /(${PARTNERS.join('|')})/`);
  const documented = callsIn(await protocols()).map(
    ({ method, path }) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`,
  );
  expect(documented).toContain('POST /bank/orders');
  expect(documented.sort()).toEqual(served.filter((route) => partnerRoute.test(route)).sort());
});

test('each documented notice has its route, and an authorisation gets its answer', async () => {
  const { webhooks } = await protocols();
  for (const { post } of Object.values(webhooks)) expect(served).toContain(post.summary);

  const { requestBody, responses } = webhooks['issuer.card_authorisation'].post;
  const question = schemaOf(requestBody).parse({
    type: 'card_authorisation',
    authorisationId: 'A1',
    cardId: randomUUID(),
    amountKobo,
    merchant: 'Shop',
    codeCheck: 'right',
  });
  const answer = await ok(postNotice(world, 'issuer', question));
  expect(schemaOf(responses[200]).parse(answer)).toMatchObject({ approved: false });
});
