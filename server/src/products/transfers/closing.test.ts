import { MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, test } from 'vitest';
import { received } from '../../../test/alerts';
import { ok, sharedWorld } from '../../../test/harness';
import { PASSWORD } from '../../../test/users';

const world = sharedWorld();
const LEFT = naira(33);
const refusal = (code) => ({ status: 422, body: { code } });

const lastTransfer = (user, amountKobo = LEFT) =>
  user.transfer(amountKobo, { closesAccount: true, expectedTotalKobo: amountKobo });
const walletOf = ({ id }) =>
  world.db
    .selectFrom('wallets')
    .select(['closed', 'balanceKobo'])
    .where('userId', '=', id)
    .executeTakeFirst();
const told = async (user, about) =>
  (await received(world, user, about)).sms.map(({ text }) => text);

/** Gives a function that has the bank decide the transfer, which until then is pending. */
async function startClosing(user) {
  await world.control('switches', { payment: 'garble', query: 'down' });
  const { id } = await ok(user.pay(lastTransfer(user)));
  await world.idle();
  return (code) =>
    world.control('notice', {
      transactionId: id,
      ...(code === 'successful' ? { outcome: code } : { outcome: 'failed', code }),
    });
}

test('what is left goes to the bank, free and below the minimum, and the account closes', async () => {
  const user = await world.createUser({ balanceKobo: LEFT });
  expect(await ok(user.api.get('/account/closing'))).toMatchObject({ remainderKobo: LEFT });
  expect(await user.pay(user.transfer(LEFT))).toMatchObject(refusal('amount_not_allowed'));

  expect(await ok(user.pay(lastTransfer(user)))).toMatchObject({ amountKobo: LEFT, feeKobo: 0 });
  expect(await told(user, /closed/)).toEqual([
    'Your wallet is closed: NGN33 went to your bank. Do not send money to its account number. If this was not you, contact support.',
  ]);
  expect(await walletOf(user)).toEqual({ closed: true, balanceKobo: 0 });
  expect((await user.raw.get('/wallet')).status).toBe(401);
});

test('only the whole balance goes free, once, and with nothing else in the way', async () => {
  const user = await world.createUser({ balanceKobo: naira(500) });
  expect(await user.pay(lastTransfer(user, naira(400)))).toMatchObject(refusal('balance_changed'));

  await world.control('switches', { payment: 'garble', query: 'down' });
  const airtime = await ok(user.pay(user.airtime(naira(100))));
  expect(await ok(user.api.get('/account/closing'))).not.toHaveProperty('remainderKobo');
  expect(await user.pay(lastTransfer(user, naira(400)))).toMatchObject(refusal('cannot_close'));
  await world.idle();
  await world.control('notice', { transactionId: airtime.id, outcome: 'successful' });

  const request = await lastTransfer(user, naira(400));
  const replies = await Promise.all([user.pay(request), user.pay(request)]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200]);
  expect(replies[0].body.id).toBe(replies[1].body.id);
});

test('closing is no way round transfers that are off, or a first day’s cap', async () => {
  const careful = await world.createUser({ balanceKobo: LEFT });
  await ok(careful.api.patch('/account/limits', { transfersOff: true }));
  expect(await careful.pay(lastTransfer(careful))).toMatchObject(refusal('transfers_off'));

  const balanceKobo = naira(20_000) + 1;
  const robbed = await world.createUser({ balanceKobo });
  Object.assign(robbed, await robbed.addDevice());
  expect(await robbed.pay(lastTransfer(robbed, balanceKobo))).toMatchObject(
    refusal('first_day_limit'),
  );
  expect(await walletOf(robbed)).toEqual({ closed: false, balanceKobo });
});

describe('the account stays open', () => {
  test('while the transfer is pending', async () => {
    const user = await world.createUser({ balanceKobo: LEFT });
    const decide = await startClosing(user);
    expect(await user.balanceKobo()).toBe(0);

    await decide('successful');
    await decide('successful');
    expect(await walletOf(user)).toEqual({ closed: true, balanceKobo: 0 });
    expect(await told(user, /closed/)).toHaveLength(1);
  });

  test('with its money back if the transfer fails, and can try again', async () => {
    const user = await world.createUser({ balanceKobo: LEFT });
    await (
      await startClosing(user)
    )('declined');
    expect(await walletOf(user)).toEqual({ closed: false, balanceKobo: LEFT });
    expect(await told(user, /still open/)).toEqual([expect.stringMatching(/did not go through/)]);

    await (
      await startClosing(user)
    )('successful');
    expect((await walletOf(user)).closed).toBe(true);
  });

  test('if money came in meanwhile', async () => {
    const user = await world.createUser({ balanceKobo: LEFT });
    const decide = await startClosing(user);
    await user.credit(naira(700));
    await decide('successful');

    expect(await walletOf(user)).toEqual({ closed: false, balanceKobo: naira(700) });
    expect(await told(user, /still open/)).toEqual([expect.stringMatching(/Money came in/)]);
  });

  test('if its owner froze it meanwhile', async () => {
    const user = await world.createUser({ balanceKobo: LEFT });
    const decide = await startClosing(user);
    await ok(world.api.post('/auth/freeze', { phone: user.phone, password: PASSWORD }));
    await decide('successful');

    expect(await walletOf(user)).toEqual({ closed: false, balanceKobo: 0 });
  });
});

describe('only one last transfer is free', () => {
  test('for an account that stayed open, unless the fee would take everything', async () => {
    const user = await world.createUser({ balanceKobo: LEFT });
    const decide = await startClosing(user);
    await user.credit(naira(10));
    await decide('successful');
    expect((await ok(user.api.get('/account/closing'))).charges).toEqual({ feeKobo: 0 });

    await user.credit(naira(690));
    expect(await ok(user.api.get('/account/closing'))).toEqual({
      blockers: [expect.stringContaining('less ₦10 in charges')],
      remainderKobo: naira(700),
      charges: { feeKobo: naira(10) },
    });
    const paid = await ok(user.pay(lastTransfer(user, naira(700))));
    expect(paid).toMatchObject({ amountKobo: naira(690), feeKobo: naira(10) });
    await world.idle();
    await world.control('notice', { transactionId: paid.id, outcome: 'successful' });
    expect(await walletOf(user)).toEqual({ closed: true, balanceKobo: 0 });
  });

  test('for a number that signs up again', async () => {
    const first = await world.createUser({ balanceKobo: LEFT });
    await (
      await startClosing(first)
    )('successful');
    await world.advance(MINUTE_MS);
    const again = await world.createUser({ phone: first.phone, balanceKobo: LEFT });
    expect(await ok(again.pay(lastTransfer(again)))).toMatchObject({ feeKobo: naira(10) });
  });
});

test('a transfer that the bank returns after closing is held, flagged and told', async () => {
  const user = await world.createUser({ balanceKobo: LEFT });
  const decide = await startClosing(user);
  await decide('successful');
  await decide('reversed');

  expect(await walletOf(user)).toEqual({ closed: true, balanceKobo: 0 });
  const flags = world.db.selectFrom('flags').select(['kind', 'amountKobo']);
  expect(await flags.where('userId', '=', user.id).execute()).toEqual([
    { kind: 'suspense', amountKobo: LEFT },
  ]);
  expect(await told(user, /came back/)).toEqual([expect.stringMatching(/NGN33.*Contact support/)]);
});
