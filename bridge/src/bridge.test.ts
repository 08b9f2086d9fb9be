import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pushPayloads } from '@money-transfer/core/partners/push-payloads';
import { expect, test, vi } from 'vitest';
import { freeUrl, startKit } from '../test/harness';
import { NotTaken, startBridge, toKobo, toNaira } from './index';
import { openStore } from './store';

const credit = (partnerRef, amountKobo = 500_000) => ({
  type: 'credit',
  accountNumber: '9012345678',
  amountKobo,
  partnerRef,
});

test('a notice outlives a dead server and a restart, and a repeat is listed once', async () => {
  const kit = await startKit('bank', {});
  kit.receiver.status = 503;
  await kit.bridge.tell(credit('C1'));
  await expect.poll(() => kit.receiver.attempts).toBeGreaterThan(1);
  await kit.restart();
  kit.receiver.status = 200;
  await expect.poll(kit.told).toEqual([credit('C1')]);

  await kit.bridge.tell(credit('C1'));
  expect(await kit.statement()).toEqual([credit('C1')]);
  await expect(kit.bridge.tell(credit('C2', 10.5))).rejects.toThrow('whole number of kobo');
  await expect(kit.bridge.tell({ type: 'card_closure' })).rejects.toThrow('no notice of type');
});

test("the statement pages, and takes in what the vendor's own list has and no callback told", async () => {
  const listed = Array.from({ length: 1_200 }, (_, index) => credit(`C${index}`));
  const kit = await startKit('bank', { listEvents: async () => [credit('bad', NaN), ...listed] });

  const lines = await kit.statement();
  expect(lines.map(({ partnerRef }) => partnerRef).sort()).toEqual(
    listed.map(({ partnerRef }) => partnerRef).sort(),
  );
  expect(await kit.statement()).toEqual(lines);
  await expect.poll(() => kit.told().length).toBe(1_200);
  expect(kit.logged.join()).toContain("reading one of the vendor's events failed");
});

test('a customer keeps one account, and their BVN is in no record and no log', async () => {
  const bvn = '22212345678';
  const identity = { kind: 'bvn', number: bvn };
  const openAccount = vi
    .fn(async () => ({
      account: {
        accountNumber: String(9e9 + openAccount.mock.calls.length),
        accountName: 'Ada Okafor',
        bankName: 'Kit Bank',
        bvn,
      },
    }))
    .mockResolvedValueOnce({ account: null, needs: ['bvn'] })
    .mockRejectedValueOnce(new Error(`BVN ${[...bvn].join('.')} or ${bvn} is not valid`));
  const kit = await startKit('bank', { openAccount });
  const customer = { customerId: randomUUID(), name: 'Ada Okafor', phone: '+2348031234567' };

  expect((await kit.call('/accounts', customer)).body).toEqual({ account: null, needs: ['bvn'] });
  const failed = await kit.call('/accounts', { ...customer, identity });
  expect(failed.status).toBe(502);
  const replies = await Promise.all(
    [1, 2, 3].map(() => kit.call('/accounts', { ...customer, identity })),
  );
  expect(new Set(replies.map(({ body }) => body.account.accountNumber))).toEqual(
    new Set(['9000000003']),
  );
  expect(openAccount.mock.lastCall[0].identity).toEqual(identity);

  await kit.bridge.close();
  const store = await openStore(kit.settings.directory, kit.settings.sealingKey);
  const kept = store.table('accounts').get(customer.customerId);
  await store.close();
  expect(kept.accountName).toBe('Ada Okafor');
  expect(kit.logged.join()).toContain('a call to the vendor failed');
  expect(JSON.stringify([kept, kit.logged, failed, replies])).not.toMatch(
    /2\.?2\.?2\.?1\.?2\.?3\.?4/,
  );
  expect(readFileSync(join(kit.settings.directory, 'data.mdb'), 'latin1')).not.toContain('Okafor');
});

test('a text is sent once, unless the gateway surely did not take it', async () => {
  const sendSms = vi
    .fn(async () => ({ accepted: true }))
    .mockRejectedValueOnce(new NotTaken('down'));
  const kit = await startKit('sms', { sendSms });
  const send = async (id) =>
    (
      await kit.call('/messages', {
        id,
        phone: '+2348031234567',
        text: 'Hi',
        route: 'transactional',
      })
    ).status;

  expect((await Promise.all(['a', 'a', 'a'].map(send))).sort()).toEqual([200, 409, 503]);
  sendSms.mockRejectedValueOnce(new Error('Cut while sending 123456'));
  expect([await send('b'), await send('b')]).toEqual([502, 409]);
  expect(sendSms).toHaveBeenCalledTimes(3);
  expect(kit.logged.join()).toContain('Cut while sending …');
});

test('a push reaches the vendor with both payloads, under the key or the one before it', async () => {
  const sendPush = vi.fn(async () => ({ outcome: 'accepted' }));
  const { call, settings } = await startKit('push', { sendPush }, { PUSH_OLD_API_KEY: 'old' });
  const content = {
    title: 'Hi',
    body: 'Hello',
    androidChannel: 'security',
    data: { alertId: 'a' },
  };
  const to = { id: 'a', token: 't', tokenKind: 'fcm', phone: '+2348031234567', priority: 'high' };
  const push = { ...to, ...content, ...pushPayloads('a', 't', content) };
  const under = async (key) =>
    (
      await call('/messages', push, {
        headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      })
    ).status;

  expect([await under(settings.apiKey), await under('old'), await under('older')]).toEqual([
    200, 200, 401,
  ]);
  expect(sendPush.mock.calls.map(([sent]) => sent)).toEqual([push, push]);
});

test("a plan's extra terms, and a transfer's sender, pass through unchanged", async () => {
  const offers = [
    {
      code: 'n',
      bonuses: [{ use: 'night', allowanceMb: 3072 }],
      unlimited: true,
      restrictions: ['router'],
    },
  ];
  const biller = await startKit('biller', { catalogue: async () => ({ offers }) });
  expect((await biller.call('/catalogue')).body).toEqual({ offers });

  const placeOrder = vi.fn(async () => ({ code: 'delivered' }));
  const bank = await startKit('bank', { placeOrder });
  const sender = {
    customerId: randomUUID(),
    firstName: 'Ṣadé',
    lastName: 'Ọlá',
    phone: '+2348031234567',
    email: 'sade@example.com',
    accountNumber: null,
  };
  const to = { bankCode: '000013', accountNumber: '0123456789', lookupRef: 'L', narration: '' };
  const order = { type: 'transfer', id: randomUUID(), amountKobo: 10_000, ...to, sender };
  await bank.call('/orders', order);
  expect(placeOrder.mock.lastCall[0]).toEqual(order);
});

test('a callback needs the secret address, and comes as its raw bytes', async () => {
  const onCallback = async ({ query, body }) => ({ got: [query.get('a'), body.toString()] });
  const { bridge } = await startKit(
    'bank',
    { onCallback },
    { BANK_URL: `${await freeUrl()}/bank` },
  );
  const post = (url) =>
    fetch(url, {
      method: 'POST',
      body: '{ "a":  1',
      headers: { 'content-type': 'application/json' },
    });

  expect(await (await post(`${bridge.callbackUrl}?a=b`)).json()).toEqual({
    got: ['b', '{ "a":  1'],
  });
  expect((await post(`${bridge.url}/callbacks/guess`)).status).toBe(404);
});

const purchase = (fields = {}) => ({
  authorisationId: 'A1',
  cardId: randomUUID(),
  amountKobo: 9_000,
  merchant: 'Shop',
  codeCheck: 'right',
  ...fields,
});

test("a purchase gets the wallet's answer, and without one is declined and voided", async () => {
  const { bridge, receiver, told, statement } = await startKit('issuer', {});
  receiver.reply = { approved: true, reason: null };
  expect(await bridge.authorise(purchase())).toEqual(receiver.reply);

  receiver.status = 503;
  for (const fields of [{}, { raiseId: 'R1' }, { authorisationId: 'A2' }]) {
    expect(await bridge.authorise(purchase(fields))).toEqual({
      approved: false,
      reason: 'no_answer',
    });
  }
  receiver.status = 200;
  await expect
    .poll(() => told().filter(({ declinedFor }) => declinedFor === 'no_answer'))
    .toHaveLength(3);
  const voided = [
    { type: 'card_clearing', kind: 'void', authorisationId: 'A2', amountKobo: 9_000 },
  ];
  await expect.poll(() => told().filter(({ kind }) => kind)).toMatchObject(voided);
  expect(await statement()).toMatchObject(voided);
});

test('a closed card and a won dispute reach the statement, and an unknown card is 404', async () => {
  const cardId = randomUUID();
  const kit = await startKit('issuer', {
    cardSecrets: async () => undefined,
    closeCard: async () => ({ status: 'closed' }),
    dispute: async (request) => ({ ...request, type: 'card_dispute', status: 'won' }),
  });
  expect((await kit.call(`/cards/${cardId}/secrets`)).status).toBe(404);
  await kit.call(`/cards/${cardId}/close`, {});
  await kit.call('/disputes', {
    clearingId: 'K1',
    cardId,
    amountKobo: 100,
    reason: 'duplicate',
    note: '',
  });

  expect((await kit.statement()).map(({ type }) => type)).toEqual(['card_closure', 'card_dispute']);
  await expect.poll(kit.told).toEqual([{ type: 'card_closure', cardId }]);
});

test('a bridge names every wrong setting, and refuses records made with another key', async () => {
  const faults = await startBridge('bank', {}, { BANK_URL: 'https://bank.example' }).catch(
    ({ message }) => message,
  );
  expect(faults.match(/^ {2}\w+/gm).map((name) => name.trim())).toEqual([
    'BANK_BRIDGE_PORT',
    'BANK_API_KEY',
    'BANK_NOTICE_SECRETS',
    'SERVER_URL',
    'BRIDGE_DATA',
    'BRIDGE_KEY',
  ]);

  const { bridge, env } = await startKit('bank', {});
  await bridge.close();
  const BRIDGE_KEY = randomBytes(32).toString('base64');
  await expect(startBridge('bank', {}, { ...env, BRIDGE_KEY })).rejects.toThrow(
    'BRIDGE_KEY is not the key',
  );
});

test("a vendor's naira become exact kobo, or nothing", () => {
  const amounts = [
    '1,099.90',
    1099.9,
    '45000.000',
    ' N500 ',
    '0.00',
    '-12.5',
    '100,50',
    '1.005',
    '',
    'free',
  ];
  expect(amounts.map(toKobo)).toEqual([
    109_990,
    109_990,
    4_500_000,
    50_000,
    0,
    -1_250,
    NaN,
    NaN,
    NaN,
    NaN,
  ]);
  expect([5, 123_456_789].map(toNaira)).toEqual(['0.05', '1234567.89']);
});
