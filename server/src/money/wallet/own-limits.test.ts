import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../test/harness';
import { TRANSACTION_PIN } from '../../../test/users';
import { alertTitles, changePin, FRESH, refusal, texts, world } from '../../../test/worlds/account';

const tighten = (user, change) => user.api.patch('/account/limits', change);
const ask = (user, change, pin = TRANSACTION_PIN) =>
  user.api.post('/account/limits/loosening', { ...change, pin });
const confirm = (user, code) => user.api.post('/account/limits/loosening/confirm', { code });
const limitsOf = (user) => ok(user.api.get('/account/limits'));

async function carefulUser() {
  const user = await world.createUser({ balanceKobo: naira(50_000) });
  await ok(tighten(user, { ownDailyMaxKobo: naira(1_000), transfersOff: true }));
  return user;
}

describe('tightening', () => {
  it('counts what was paid earlier that day, needs no PIN and texts nobody', async () => {
    const user = await world.createUser({ balanceKobo: naira(50_000) });
    await ok(user.pay(user.airtime(naira(700))));
    await ok(tighten(user, { ownDailyMaxKobo: naira(1_000) }));
    expect((await user.pay(user.airtime(naira(301)))).body).toEqual({
      code: 'daily_limit',
      message:
        'Your own daily limit is ₦1,000.00. You can pay ₦300.00 more today, or raise it in Settings, under Limits.',
    });
    await ok(user.pay(user.transfer(naira(300))));
    await world.advance(DAY_MS);
    await ok(user.pay(user.airtime(naira(1_000))));
    expect((await alertTitles(user)).filter((title) => /limit/i.test(title))).toEqual([]);
    expect((await ok(user.api.get('/account/security'))).events[0].title).toBe(
      'Daily limit set to ₦1,000',
    );
  });

  it('holds under parallel payments', async () => {
    const user = await carefulUser();
    await Promise.all(Array.from({ length: 20 }, () => user.pay(user.airtime(naira(300)))));
    expect(await user.balanceKobo()).toBe(naira(49_100));
  });

  it('stops transfers alone, and neither a resend nor a refund', async () => {
    const user = await world.createUser({ balanceKobo: naira(5_000) });
    await world.control('switches', { payment: 'code:undecided' });
    const sent = await user.transfer(naira(2_000));
    const { id } = await ok(user.pay(sent));
    await ok(tighten(user, { transfersOff: true, ownDailyMaxKobo: naira(100) }));
    expect(await user.pay(user.transfer(naira(100)))).toMatchObject(refusal(422, 'transfers_off'));
    expect((await ok(user.pay(sent))).id).toBe(id);

    await world.idle();
    await world.control('notice', { transactionId: id, outcome: 'failed' });
    expect(await user.balanceKobo()).toBe(naira(5_000));
    await ok(user.pay(user.airtime(naira(100))));
  });

  it("sits under the operator's limit, whatever that becomes", async () => {
    const user = await world.createUser({ balanceKobo: naira(50_000) });
    const { limits } = world.server.services.business;
    const usualKobo = limits.dailyMaxKobo;
    expect(await tighten(user, { ownDailyMaxKobo: usualKobo + 1 })).toMatchObject(
      refusal(422, 'limit_too_high', { field: 'ownDailyMaxKobo' }),
    );
    await ok(tighten(user, { ownDailyMaxKobo: naira(9_000) }));
    limits.dailyMaxKobo = naira(5_000);
    const reply = await user
      .pay(user.airtime(naira(6_000)))
      .finally(() => (limits.dailyMaxKobo = usualKobo));
    expect(reply.body.message).toMatch(/^The daily limit is ₦5,000.00/);
  });
});

describe('loosening', () => {
  it.each([
    [{ ownDailyMaxKobo: naira(1_000) + 1 }, 'Daily limit set to ₦1,000.01'],
    [{ ownDailyMaxKobo: null }, 'Own daily limit removed'],
    [{ ownDailyMaxKobo: naira(5), transfersOff: false }, 'Transfers switched on'],
  ])('%j takes the PIN and a code, and alerts', async (change, news) => {
    const user = await carefulUser();
    const before = await limitsOf(user);
    expect(await tighten(user, change)).toMatchObject(refusal(422, 'code_required'));
    expect(await ask(user, change, '0000')).toMatchObject(refusal(422, 'wrong_pin'));
    expect((await texts(user)).filter((text) => text.includes('limits code'))).toEqual([]);

    await ok(ask(user, change));
    const code = await world.lastCode(user.phone);
    const wrong = code === '000000' ? '000001' : '000000';
    expect(await confirm(user, wrong)).toMatchObject(refusal(422, 'wrong_code'));
    expect(await limitsOf(user)).toEqual(before);

    expect(await ok(confirm(user, code))).toEqual({ ...before, ...change });
    expect(await confirm(user, code)).toMatchObject(refusal(422, 'code_expired'));
    expect((await alertTitles(user)).at(-1)).toContain(news);
    expect((await texts(user))[0]).toContain('If this was not you');
  });

  it("takes no code of another purpose's or user's, and its own signs nobody in", async () => {
    const [user, other] = [await carefulUser(), await carefulUser()];
    await ok(world.api.post('/auth/signin', user));
    expect((await confirm(user, await world.lastCode(user.phone))).status).toBe(422);
    const challenge = await ok(ask(other, { transfersOff: false }));
    const code = await world.lastCode(other.phone);
    expect((await confirm(user, code)).status).toBe(422);
    expect((await world.api.post('/auth/verify', { ...challenge, code })).status).toBe(422);

    await world.advance(MINUTE_MS);
    await ok(world.api.post('/auth/resend', challenge));
    await ok(confirm(other, await world.lastCode(other.phone)));
  });

  it('is called off by a new PIN', async () => {
    const user = await carefulUser();
    await ok(ask(user, { transfersOff: false }));
    await ok(changePin(user, 'transactionPin', TRANSACTION_PIN, FRESH.transactionPin));
    expect((await confirm(user, await world.lastCode(user.phone))).body.code).toBe('code_expired');
  });

  it('hides its amount from the SIM of a wallet that is frozen before the SMS goes', async () => {
    const user = await carefulUser();
    await ok(ask(user, { ownDailyMaxKobo: naira(7_777) }));
    const code = await world.lastCode(user.phone);
    await world.idle();
    await world.control('switches', { sms: 'fail' });
    await ok(confirm(user, code));
    await world.idle();
    await ok(user.api.post('/account/freeze'));
    await world.idle();
    await world.control('switches', { sms: 'ok' });
    await world.advance(MINUTE_MS);
    expect(await texts(user)).toContainEqual(expect.stringMatching(/^Daily limit set to \*\*\*:/));
  });
});
