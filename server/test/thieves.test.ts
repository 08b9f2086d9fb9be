// The three thieves of docs/accounts.md: what each can and cannot do, and what the owner does next.
import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { describe, expect, it } from 'vitest';
import { freezeUser, unfreezeUser } from '../src/operator/users';
import { openFeed } from './alerts';
import { createCard } from './cards';
import { jsonClient, ok } from './client';
import { PASSWORD, SIGN_IN_PIN, verifyByPhone } from './users';
import {
  changePin,
  FRESH,
  freeze,
  NOTE,
  recover,
  refusal,
  restore,
  SIGNED_OUT,
  signIn,
  texts,
  unlock,
  world,
} from './worlds/account';

const GUESS = FRESH.transactionPin;
const HIS_PINS = { signInPin: FRESH.signInPin, transactionPin: FRESH.transactionPin };

const freezeFrom = (address, body) =>
  jsonClient(
    () => world.server.url,
    () => ({ 'x-forwarded-for': address }),
  ).post('/auth/freeze', body);

async function victim() {
  const owner = await world.createUser({ balanceKobo: naira(56_000) });
  const card = await createCard(world, owner, naira(5_000));
  await world.advance(HOUR_MS);
  await owner.balanceKobo();
  return { owner, card };
}

/** The owner, with the SIM back, signs in on a new phone, finds every kobo and pays. */
async function expectNothingLost({ owner, card }, balanceKobo = naira(50_000)) {
  await world.advance(MINUTE_MS);
  Object.assign(owner, await owner.addDevice());
  expect([await owner.balanceKobo(), await card.money()]).toEqual([balanceKobo, [naira(5_000), 0]]);
  await ok(owner.pay(owner.airtime(naira(500))));
}

describe('a thief with the locked phone and its SIM', () => {
  it('reads alerts until the freeze, and opens, resets and spends nothing', async () => {
    const scene = await victim();
    const { owner } = scene;
    await ok(world.api.post('/auth/lock', owner));
    const feed = await openFeed(world.server, owner);
    expect((await texts(owner)).join()).toContain('bal NGN50,000');

    expect((await owner.raw.get('/wallet')).status).toBe(403);
    expect((await world.api.post('/auth/refresh', owner)).status).toBe(403);
    expect((await signIn(owner, FRESH.password)).status).toBe(422);
    const reset = await recover(owner);
    for (const forgotten of ['password', 'signInPin', 'transactionPin', 'bothPins']) {
      expect((await reset(forgotten, FRESH)).status).toBe(422);
    }
    expect(await unlock(owner, GUESS)).toMatchObject(refusal(422, 'wrong_pin'));

    await ok(freeze(owner));
    await feed.ended;
    expect(await unlock(owner, SIGN_IN_PIN)).toMatchObject(SIGNED_OUT);
    expect(await reset('password', FRESH)).toMatchObject(refusal(422, 'wallet_frozen'));
    await owner.credit(naira(1_234));
    expect((await texts(owner))[0]).not.toMatch(/\d/);
    await expectNothingLost(scene, naira(51_234));
  });

  it('cannot hold up the freeze by guessing at the password', async () => {
    const scene = await victim();
    const { owner, card } = scene;
    for (let tries = 0; tries < 10; tries += 1) await signIn(owner, FRESH.password);
    const guess = { phone: owner.phone, password: FRESH.password };
    for (let tries = 0; tries < 35; tries += 1) await freezeFrom('198.51.100.7', guess);
    const right = { phone: owner.phone, password: PASSWORD };
    expect(await freezeFrom('198.51.100.7', right)).toMatchObject(
      refusal(422, 'wrong_credentials'),
    );
    expect((await signIn(owner, PASSWORD)).status).toBe(422);

    await ok(freeze(owner));
    expect(await card.reasonFor(naira(100))).toBe('account_locked');
    await world.advance(30 * MINUTE_MS);
    await expectNothingLost(scene);
  });

  it('is shut out by support when the owner has forgotten the password', async () => {
    const { owner, card } = await victim();
    await freezeUser(world.server.services, owner.phone, NOTE);
    expect(await unlock(owner, SIGN_IN_PIN)).toMatchObject(SIGNED_OUT);
    expect(await card.reasonFor(naira(100))).toBe('account_locked');
    await owner.credit(naira(1_234));
    expect((await texts(owner))[0]).not.toMatch(/\d/);

    await unfreezeUser(world.server.services, owner.phone, NOTE);
    await ok((await recover(owner))('password', { password: FRESH.password }));
    await ok(signIn(owner, FRESH.password));
  });
});

describe('a thief with the unlocked phone', () => {
  it('reads and tightens, and neither pays, sees a card, loosens nor changes a secret', async () => {
    const scene = await victim();
    const { owner, card } = scene;
    const { accessToken } = owner;
    const thief = jsonClient(
      () => world.server.url,
      () => ({ authorization: `Bearer ${accessToken}` }),
    );
    expect((await ok(thief.get('/wallet'))).balanceKobo).toBe(naira(50_000));
    await ok(thief.patch('/account/limits', { transfersOff: true }));
    await ok(thief.patch(`/cards/${card.id}`, { blockBetting: true }));

    const withoutPin = [
      await thief.post(`/cards/${card.id}/reveal`, {}),
      await thief.patch(`/cards/${card.id}`, { blockBetting: false }),
      await thief.patch('/account/limits', { transfersOff: false }),
      await thief.put('/account/password', {
        currentPassword: 'a guess',
        newPassword: FRESH.password,
      }),
      await changePin(owner, 'signInPin', GUESS, FRESH.signInPin),
    ];
    expect(withoutPin.map(({ body }) => body.code)).toEqual([
      'pin_required',
      'pin_required',
      'code_required',
      'wrong_password',
      'wrong_pin',
    ]);

    const pin = GUESS;
    const guesses = [
      await thief.post('/payments', owner.airtime(naira(500), { pin })),
      await thief.post(`/cards/${card.id}/reveal`, { pin }),
      await thief.post(`/cards/${card.id}/withdraw`, {
        pin,
        amountKobo: 1,
        reference: randomUUID(),
      }),
      await thief.post('/account/limits/loosening', { pin, transfersOff: false }),
      await thief.post('/account/close', { pin }),
    ];
    expect(guesses.map(({ body }) => body.attemptsLeft)).toEqual([4, 3, 2, 1, 0]);

    await ok(freeze(owner));
    expect(await thief.get('/wallet')).toMatchObject(SIGNED_OUT);
    await world.advance(30 * MINUTE_MS);
    await expectNothingLost(scene);
  });
});

describe('a thief with the SIM and the password', () => {
  it('opens nothing, and a freeze within the day ends his reset of the PINs', async () => {
    const scene = await victim();
    const { owner } = scene;
    const session = await verifyByPhone(world, owner.phone, await ok(signIn(owner, PASSWORD)));
    expect((await world.api.post('/auth/pins', { ...session, ...HIS_PINS })).status).toBe(422);
    expect((await world.api.post('/auth/refresh', session)).status).toBe(403);
    await ok(owner.raw.get('/wallet'));
    await ok((await recover(owner))('bothPins', { ...HIS_PINS, ...session }));

    await world.advance(23 * HOUR_MS);
    await ok(freeze(owner));
    await world.advance(2 * DAY_MS);
    const again = await verifyByPhone(world, owner.phone, await ok(signIn(owner, PASSWORD)));
    expect((await world.api.post('/auth/pins', { ...again, ...HIS_PINS })).status).toBe(422);
    await expectNothingLost(scene);
  });

  it('unnoticed for a day, gets ₦20,000 in the next, and no card', async () => {
    const { owner, card } = await victim();
    await ok((await recover(owner))('bothPins', HIS_PINS));
    await world.advance(DAY_MS);
    const session = await verifyByPhone(world, owner.phone, await ok(signIn(owner, PASSWORD)));
    Object.assign(owner, await ok(world.api.post('/auth/pins', { ...session, ...HIS_PINS })));
    const pin = HIS_PINS.transactionPin;
    await Promise.all(
      Array.from({ length: 10 }, () => owner.pay(owner.airtime(naira(5_000), { pin }))),
    );
    expect(await owner.balanceKobo()).toBe(naira(30_000));
    expect(await card.act('reveal', { pin })).toMatchObject(refusal(422, 'first_day'));

    const password = await restore(owner, { newPhone: '+2348099995553', resetSecrets: true });
    expect(await owner.raw.get('/wallet')).toMatchObject(SIGNED_OUT);
    expect((await signIn(owner, PASSWORD)).status).toBe(422);
    Object.assign(owner, { phone: '+2348099995553', password, deviceToken: undefined });
    await owner.signInAgain();
    expect(await owner.balanceKobo()).toBe(naira(30_000));
  });
});
