import { randomUUID } from 'node:crypto';
import { AccountReply, BankList, CreditNotice } from '@money-transfer/core/partners/bank';
import { expect, test } from 'vitest';
import { startBench } from '../../test/harness';

const customer = () => ({ customerId: randomUUID(), name: 'Ada Okafor', phone: '+2348031234567' });
const credit = { accountNumber: '9012345678', amountKobo: 500_000, sessionId: '000123' };
const statementPath = '/bank/statement?from=2020-01-01T00:00:00Z&to=2100-01-01T00:00:00Z';

test('each customer gets one ten-digit account of their own', async () => {
  const { call } = await startBench();
  const open = async (body) =>
    AccountReply.parse((await call('/bank/accounts', body)).body).account;
  const ada = customer();

  const account = await open(ada);
  expect(await open(ada)).toEqual(account);
  expect((await open(customer())).accountNumber).not.toBe(account.accountNumber);
});

test('opening an account can fail, or take a while', async () => {
  let nowMs = 0;
  const { call } = await startBench({ clock: { now: () => new Date(nowMs) } });
  const ada = customer();

  await call('/control/switches', { account: 'fail' });
  expect((await call('/bank/accounts', ada)).status).toBe(503);
  await call('/control/switches', { account: 'slow' });
  expect((await call('/bank/accounts', ada)).body).toEqual({ account: null });
  nowMs += 10_000;
  expect((await call('/bank/accounts', ada)).body.account.accountName).toBe('Ada Okafor');
});

test('a name enquiry tells a missing account from an outage', async () => {
  const { call } = await startBench();
  const [{ code: bankCode }] = BankList.parse((await call('/bank/banks')).body).banks;
  const ask = (accountNumber) => call('/bank/name-enquiries', { bankCode, accountNumber });

  const found = await ask('0123456789');
  expect(found.body).toMatchObject({
    code: 'found',
    accountName: expect.stringMatching(/\w+ \w+/),
  });
  expect(await ask('0123456789')).toEqual(found);
  expect((await ask('0123450000')).body.code).toBe('no_such_account');
  await call('/control/switches', { lookup: 'fail' });
  expect((await ask('0123456789')).body.code).toBe('no_such_account');
  await call('/control/switches', { lookup: 'down' });
  expect((await ask('0123456789')).status).toBe(503);
});

test('a repeated credit is told twice and stated once', async () => {
  const { call, receiver } = await startBench();
  await call('/control/credit', credit);
  await call('/control/credit', credit);

  const told = receiver.notices.map(({ body }) => CreditNotice.parse(body));
  expect(told).toMatchObject([credit, credit]);
  expect((await call(statementPath)).body).toEqual({ items: [told[0]], nextCursor: null });
});

test('a credit without a notice is only on the statement', async () => {
  const { call, receiver } = await startBench();
  await call('/control/credit', { ...credit, notify: false });

  expect(receiver.attempts).toBe(0);
  expect((await call(statementPath)).body.items).toMatchObject([credit]);
});

test('the page’s form reads amounts as people type them', async () => {
  const { call } = await startBench();
  const send = (amount) => call('/control/credit/typed', { accountNumber: '901 234 5678', amount });

  expect((await send('₦1,500.50')).body).toMatchObject({ amountKobo: 150_050 });
  expect(await send('100,50')).toMatchObject({
    status: 400,
    body: { field: 'amount', message: expect.stringContaining('comma') },
  });
});
