import { DAY_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { signedInAgent } from '../../../test/agents';
import { createCard } from '../../../test/cards';
import { ok } from '../../../test/harness';
import { newPerson, PASSWORD, SIGN_IN_PIN, verifyByPhone } from '../../../test/users';
import {
  alertTitles,
  FRESH,
  freeze,
  KNOWN,
  NOTE,
  recover,
  refusal,
  restore,
  signIn,
  texts,
  unlock,
  world,
} from '../../../test/worlds/account';
import { setUserStatus, unfreezeUser } from '../../operator/users';

const FROZEN = refusal(401, 'signed_out', { message: expect.stringContaining('is frozen') });

async function userWithCard() {
  const user = await world.createUser({ balanceKobo: naira(9_000) });
  return { user, card: await createCard(world, user, naira(2_000)) };
}

describe('freezing', () => {
  it.each([
    ['with the password', (user) => freeze({ phone: user.phone.replace('+234', '0') })],
    ['from Settings', (user) => user.api.post('/account/freeze')],
  ])('%s signs the device out and stops the cards, and money still arrives', async (_how, act) => {
    const { user, card } = await userWithCard();
    await ok(act(user));
    expect(await user.raw.get('/wallet')).toMatchObject(FROZEN);
    expect(await unlock(user, SIGN_IN_PIN)).toMatchObject(FROZEN);
    expect(await card.reasonFor(naira(100))).toBe('account_locked');
    await user.credit(naira(500));

    await user.signInAgain();
    expect(await user.balanceKobo()).toBe(naira(6_500));
    expect((await card.list('activity'))[0].decline.walletFrozen).toBe(true);
    expect(await card.reasonFor(naira(100))).toBeNull();
    expect(await alertTitles(user)).toEqual(
      expect.arrayContaining(['Wallet frozen', 'Freeze lifted']),
    );
  });

  it('answers a wrong password as it does an unknown number, and counts it', async () => {
    const user = await world.createUser();
    const unknown = await freeze(newPerson());
    expect(unknown).toMatchObject(refusal(422, 'wrong_credentials'));
    for (let tries = 0; tries < 10; tries += 1) {
      expect(await freeze(user, 'not the password')).toEqual(unknown);
    }
    expect(await freeze(user)).toEqual(unknown);
    expect((await signIn(user, PASSWORD)).status).toBe(422);
    await ok(user.raw.get('/wallet'));
    await world.advance(30 * MINUTE_MS);
    await ok(freeze(user));
  });

  it('works while the SMS gateway is down, and tells the user once however often', async () => {
    const user = await world.createUser();
    await world.control('switches', { sms: 'fail' });
    await Promise.all([ok(freeze(user)), ok(freeze(user)), ok(freeze(user))]);
    expect(await alertTitles(user)).toEqual(['Wallet frozen']);
  });

  it('refunds an order that was never sent', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
    await world.control('switches', { payment: 'down' });
    const { id } = await ok(user.pay(user.airtime(naira(500))));
    await world.idle();
    await world.db
      .updateTable('orders')
      .set({ sentAt: null })
      .where('transactionId', '=', id)
      .execute();
    await ok(freeze(user));

    await user.signInAgain();
    expect(await user.transaction(id)).toMatchObject({
      status: 'reversed',
      detail: { failureReason: 'Your wallet was frozen before it was sent.' },
    });
    expect(await user.balanceKobo()).toBe(naira(500));
  });

  it("commits with another feature's part, or not at all", async () => {
    const user = await world.createUser();
    const { freezeHooks } = world.server.services;
    freezeHooks.push(() => Promise.reject(new Error('No.')));
    expect((await freeze(user).finally(() => freezeHooks.pop())).status).toBe(500);
    await ok(user.raw.get('/wallet'));
  });
});

describe('while frozen', () => {
  it('no SMS carries an amount, not even one that was waiting to be sent', async () => {
    const { user, card } = await userWithCard();
    const before = (await texts(user)).length;
    await world.control('switches', { sms: 'fail' });
    await user.credit(naira(4_321));
    await world.idle();
    await ok(freeze(user));
    await world.control('switches', { sms: 'ok' });
    await user.credit(naira(765));
    await card.authorise(naira(987));
    await world.advance(5 * SECOND_MS);

    const sent = (await texts(user)).slice(0, -before);
    expect(sent).toHaveLength(4);
    expect(sent.filter((text) => /\d/.test(text))).toEqual([]);
  });

  it('recovery sends no code, answers as for anyone, and ends what was under way', async () => {
    const user = await world.createUser();
    const reset = await recover(user);
    await ok(reset('bothPins', { ...FRESH, password: PASSWORD }));
    await ok(freeze(user));
    expect(await reset('password')).toMatchObject(refusal(422, 'wallet_frozen'));

    expect(await ok(world.api.post('/auth/recovery', user))).toEqual({
      challengeId: expect.any(String),
    });
    expect(await texts(user)).toContainEqual(expect.stringContaining('nothing can be reset'));
    expect((await texts(user)).filter((text) => text.includes('reset code'))).toHaveLength(1);
    await world.advance(2 * DAY_MS);
    await user.signInAgain();
  });

  it('the password, the code and one PIN lift nothing, even on a device that was known', async () => {
    const { user, card } = await userWithCard();
    await ok(freeze(user));
    const { phone, password, deviceToken } = user;
    const challenge = await ok(world.api.post('/auth/signin', { phone, password, deviceToken }));
    const session = await verifyByPhone(world, phone, challenge);
    expect(session.next).toBe('confirm_pins');
    expect(await unlock(session, SIGN_IN_PIN)).toMatchObject(refusal(403, 'pins_required'));
    const onePin = { ...session, ...KNOWN, transactionPin: FRESH.transactionPin };
    expect((await world.api.post('/auth/pins', onePin)).status).toBe(422);
    expect(await card.reasonFor(naira(100))).toBe('account_locked');
  });
});

describe('the operator', () => {
  it.each([
    ['unfreezes', (user) => unfreezeUser(world.server.services, user.phone, NOTE)],
    ['restores', (user) => restore(user, { resetSecrets: true })],
  ])('%s a frozen wallet', async (_how, lift) => {
    const { user, card } = await userWithCard();
    await ok(freeze(user));
    await lift(user);
    expect(await card.reasonFor(naira(100))).toBeNull();
  });

  it("has agents who see that it was the customer's own freeze", async () => {
    const [user, agent] = [await world.createUser(), await signedInAgent(world)];
    const page = async () => (await agent.open(`/console/customers/${user.id}`)).html;
    expect(await page()).not.toContain('frozen');
    await ok(freeze(user));
    expect(await page()).toContain('frozen by the customer');
  });

  it('keeps a lock that no freeze or sign-in lifts', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    await setUserStatus(world.server.services, user.phone, 'locked', NOTE);
    await ok(freeze(user));
    await user.signInAgain();
    expect(await user.pay(user.airtime(naira(50)))).toMatchObject(refusal(422, 'account_locked'));
  });
});

describe('the web page', () => {
  async function submit(fields) {
    const body = new URLSearchParams(fields);
    const reply = await fetch(`${world.server.url}/lost-phone`, { method: 'POST', body });
    return { status: reply.status, html: await reply.text() };
  }

  it('freezes, and shows a wrong password as it does an unknown number', async () => {
    const [user, nobody] = [await world.createUser(), newPerson()];
    const wrong = await submit({ phone: user.phone, password: 'not the password' });
    const unknown = await submit({ phone: nobody.phone, password: PASSWORD });
    expect({ ...unknown, html: unknown.html.replace(nobody.phone, user.phone) }).toEqual(wrong);
    expect(wrong).toEqual({ status: 422, html: expect.stringContaining('is not right') });

    const { html } = await submit({ phone: user.phone, password: PASSWORD });
    expect(html).toContain('Your wallet is frozen');
    expect(await user.raw.get('/wallet')).toMatchObject(FROZEN);
  });

  it('gives back what was typed as text, and never the password', async () => {
    const { status, html } = await submit({ phone: '"><script>', password: PASSWORD });
    expect(status).toBe(400);
    expect(html).toContain('value="&quot;&gt;&lt;script&gt;"');
    expect(html).not.toContain(PASSWORD);
  });
});
