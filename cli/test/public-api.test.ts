// The built demo in real time, sent only the fields that outside programs rely on.
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { launchDemo } from '../../scripts/demo-process';
import { ok } from '../../server/test/client';
import { SIGN_IN_PIN, TRANSACTION_PIN as pin } from '../../server/test/users';
import { visit } from './outsider';

let demo;
let outside;

beforeAll(async () => {
  demo = await launchDemo({ data: 'memory' });
  outside = visit(demo);
});
beforeEach(() =>
  outside.control('switches', { payment: 'succeed', lookup: 'ok', push: 'ok', sms: 'ok' }),
);
afterAll(() => demo.stop());

const AIRTIME = { type: 'airtime', amountKobo: 50_000, phone: '0803 123 4567', network: 'mtn' };
const refusal = (status, more = {}) => ({
  status,
  body: { code: expect.any(String), message: expect.any(String), ...more },
});

it.each(['/health', '/docs', '/console'])('serves %s', async (path) => {
  expect((await fetch(demo.serverUrl + path)).status).toBe(200);
});

it('locks, unlocks, refreshes and signs in again', async () => {
  const { api, bearing, verify } = outside;
  const user = await outside.signUp(1);
  const { refreshToken, accessToken } = await ok(
    api.post('/auth/refresh', { refreshToken: user.refreshToken }),
  );
  await ok(api.post('/auth/lock', { refreshToken }));
  expect(await bearing(accessToken).get('/wallet')).toMatchObject(refusal(403));
  expect(await api.post('/auth/refresh', { refreshToken })).toMatchObject(refusal(403));
  expect(await api.post('/auth/unlock', { refreshToken, pin })).toMatchObject(
    refusal(422, { attemptsLeft: 4 }),
  );
  const unlocked = await ok(api.post('/auth/unlock', { refreshToken, pin: SIGN_IN_PIN }));
  await ok(bearing(unlocked.accessToken).get('/wallet'));

  const signIn = () =>
    api.post('/auth/signin', { phone: user.phone.replace('+234', '0'), password: user.password });
  const challenge = await ok(signIn());
  expect(await signIn()).toMatchObject(refusal(429));
  const { next, refreshToken: fresh } = await verify(user.phone, challenge);
  expect(next).toBe('confirm_pins');
  await ok(api.post('/auth/pins', { refreshToken: fresh, ...user.pins }));
});

it('refuses with the status that names the cause, and moves nothing', async () => {
  const user = await outside.signUp(50_000);
  expect(await outside.api.get('/wallet')).toMatchObject(refusal(401));
  expect(await user.get(`/transactions/${randomUUID()}`)).toMatchObject(refusal(404));
  expect(await user.pay({ ...AIRTIME, phone: '0803' })).toMatchObject(refusal(400));
  expect(await user.pay({ ...AIRTIME, phone: '0'.repeat(40_000) })).toMatchObject(refusal(413));
  expect(await user.pay({ ...AIRTIME, expectedTotalKobo: 1 })).toMatchObject(refusal(409));
  expect(await user.pay({ ...AIRTIME, amountKobo: 60_000 })).toMatchObject(refusal(422));
  for (const attemptsLeft of [4, 3, 2, 1]) {
    expect(await user.pay({ ...AIRTIME, pin: '0000' })).toMatchObject(
      refusal(422, { attemptsLeft }),
    );
  }
  await user.pay({ ...AIRTIME, pin: '0000' });
  expect(await user.pay(AIRTIME)).toMatchObject(refusal(423, { minutesLeft: 30 }));
  expect(await user.balanceKobo()).toBe(50_000);
});

it('sends to a bank once, and finds the payment by every filter', async () => {
  const user = await outside.signUp(500_000);
  const [bank] = (await user.read('/banks')).items;
  const lookUp = (number) =>
    user.get(`/lookups/bank?bankCode=${bank.code}&accountNumber=${number}`);
  expect(await lookUp('1234560000')).toMatchObject(
    refusal(422, { message: 'Account could not be verified' }),
  );
  const { lookupId, accountName } = await ok(lookUp('0123456789'));
  const reference = randomUUID();
  const transfer = {
    type: 'transfer',
    reference,
    lookupId,
    narration: 'Rent',
    amountKobo: 200_000,
    expectedTotalKobo: 201_000,
  };
  const sent = await user.buy(transfer);
  expect(sent).toMatchObject({ feeKobo: 1_000, counterparty: { name: accountName } });
  expect((await ok(user.pay(transfer))).id).toBe(sent.id);
  expect(await user.pay({ ...AIRTIME, reference })).toMatchObject(refusal(409));
  expect(await user.balanceKobo()).toBe(299_000);

  const filters = {
    type: 'transfer',
    status: 'successful',
    from: sent.createdAt,
    to: sent.createdAt,
    reference,
  };
  expect(await user.read(`/transactions?${new URLSearchParams(filters)}`)).toMatchObject({
    items: [{ id: sent.id }],
    nextCursor: null,
  });
  await outside.control('switches', { lookup: 'fail' });
  expect(await lookUp('0123456789')).toMatchObject(refusal(422));
});

it('sells data, TV, electricity and gift cards, and lists none of their secrets', async () => {
  const user = await outside.signUp(50_000_000);
  const first = async (query) => (await user.read(`/products?${query}`)).items[0];
  const buy = ({ id, priceKobo }, fields) =>
    user.buy({ productId: id, expectedTotalKobo: priceKobo, ...fields });

  const data = await buy(await first('category=data&provider=glo'), {
    type: 'data',
    phone: '234 805 123 4567',
  });
  expect(await outside.orders(data.id)).toMatchObject([
    { phone: '+2348051234567', network: 'glo' },
  ]);

  const smartcard = await user.read('/lookups/cable?provider=dstv&smartcardNumber=7012345678');
  expect(smartcard).toMatchObject({
    customerName: expect.any(String),
    bouquet: expect.any(String),
  });
  await buy(await first('category=cable&provider=dstv'), {
    type: 'cable',
    lookupId: smartcard.lookupId,
  });

  const { provider } = await first('category=electricity');
  const { lookupId } = await user.read(
    `/lookups/meter?provider=${provider}&meterType=prepaid&meterNumber=04512345678`,
  );
  const { token } = (await user.buy({ type: 'electricity', amountKobo: 100_000, lookupId })).detail;
  const { giftCode } = (await buy(await first('category=giftcard'), { type: 'giftcard' })).detail;
  const listed = JSON.stringify([await user.read('/transactions'), await user.read('/alerts')]);
  for (const secret of [token, giftCode]) {
    expect(secret).toMatch(/\w{4}/);
    expect(listed).not.toContain(secret);
  }
});

describe('the payment switch', () => {
  it.each([
    ['fail', 'reversed', 50_000],
    ['drop', 'successful', 0],
    ['garble', 'successful', 0],
  ])('at %s ends a payment %s, from one order', async (payment, status, balanceKobo) => {
    const user = await outside.signUp(50_000);
    await outside.control('switches', { payment });
    const { id } = await user.reaches(status, await ok(user.pay(AIRTIME)));
    expect(await outside.orders(id)).toHaveLength(1);
    expect(await user.balanceKobo()).toBe(balanceKobo);
  });

  it('at hang leaves it to notices, and a reversal refunds once', async () => {
    const user = await outside.signUp(50_000);
    await outside.control('switches', { payment: 'hang' });
    const { id, status } = await ok(user.pay(AIRTIME));
    expect(status).toBe('pending');
    const after = async (outcome) => {
      await outside.control('notice', { transactionId: id, outcome });
      return [(await user.read(`/transactions/${id}`)).status, await user.balanceKobo()];
    };
    expect(await after('successful')).toEqual(['successful', 0]);
    for (const outcome of ['failed', 'failed', 'successful']) {
      expect(await after(outcome)).toEqual(['reversed', 50_000]);
    }
  });
});

it('takes a card through its life, right to the kobo', async () => {
  const user = await outside.signUp(1_000_000);
  await user.buy({ type: 'card_create', amountKobo: 200_000, expectedTotalKobo: 300_000 });
  const [{ id }] = (await user.read('/cards')).items;
  await user.buy({ type: 'card_fund', amountKobo: 100_000, cardId: id });
  const { number, expiry, securityCode } = await ok(user.post(`/cards/${id}/reveal`, { pin }));
  expect(`${number} ${expiry} ${securityCode}`).toMatch(/^\d{16} \d\d\/\d\d \d{3}$/);
  const shop = (action, amountKobo, authorisationId = undefined) =>
    outside.control('card', { number, action, amountKobo, merchant: 'Jumia', authorisationId });

  const { authorisationId } = await shop('authorise', 80_000);
  await shop('capture', 50_000, authorisationId);
  expect(await user.read(`/cards/${id}`)).toMatchObject({ balance: 220_000, held: 30_000 });
  await shop('void', 30_000, authorisationId);
  await shop('refund', 10_000, authorisationId);
  expect((await ok(user.post(`/cards/${id}/freeze`))).status).toBe('frozen');
  expect(await shop('authorise', 1)).toMatchObject({ approved: false, reason: 'frozen' });
  expect(await ok(user.post(`/cards/${id}/unfreeze`, { pin }))).toMatchObject({
    status: 'active',
    balance: 260_000,
    held: 0,
  });
  expect(await (await outside.signUp(1)).get(`/cards/${id}`)).toMatchObject(refusal(404));
  expect((await ok(user.post(`/cards/${id}/terminate`, { pin }))).status).toBe('terminated');
  expect(await user.balanceKobo()).toBe(860_000);
});

it('alerts by push, and by SMS when the push fails and once its gateway is back', async () => {
  const user = await outside.signUp(1);
  await ok(user.put('/devices/current/push-token', { token: 'device-token' }));
  const credit = (amountKobo) =>
    outside.control('credit', {
      accountNumber: user.accountNumber,
      amountKobo,
      sessionId: `${user.accountNumber}${amountKobo}`,
    });
  const channelsOf = (amount) => async () =>
    (await outside.messages(user.phone)).flatMap(({ channel, text }) =>
      text.includes(amount) ? channel : [],
    );

  await credit(77_700);
  await credit(77_700);
  await expect.poll(channelsOf('₦777')).toEqual(['push']);
  await outside.control('switches', { push: 'fail', sms: 'fail' });
  await credit(88_800);
  await expect
    .poll(async () => (await user.read('/alerts')).items[0].delivery.sms?.outcome)
    .toBe('retrying');
  await outside.control('switches', { sms: 'ok' });
  await expect.poll(channelsOf('NGN888')).toEqual(['sms']);

  const words = { title: expect.any(String), body: expect.any(String) };
  const credits = (await user.read('/transactions')).items;
  expect(credits).toHaveLength(3);
  expect((await user.read('/alerts')).items).toMatchObject(
    credits.map(({ id }) => ({ transactionId: id, ...words })),
  );
});
