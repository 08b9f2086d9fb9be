import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { openFeed, registerToken } from '../../../test/alerts';
import { ok } from '../../../test/harness';
import { PASSWORD, SIGN_IN_PIN, verifyByPhone } from '../../../test/users';
import {
  changePin,
  FRESH,
  KNOWN,
  refusal,
  restore,
  texts,
  unlock,
  world,
} from '../../../test/worlds/account';

const toldWhy = (words) => refusal(401, 'signed_out', { message: expect.stringContaining(words) });

async function beginSignIn({ phone }, deviceToken = undefined) {
  const request = { phone, password: PASSWORD, deviceToken };
  return verifyByPhone(world, phone, await ok(world.api.post('/auth/signin', request)));
}

const pushTokensOf = ({ id }) =>
  world.db
    .selectFrom('devices')
    .select('pushToken')
    .where('userId', '=', id)
    .where('pushToken', 'is not', null)
    .execute();

describe('one device', () => {
  it('is signed out when another finishes signing in, and every token says why', async () => {
    const user = await world.createUser();
    await registerToken(user);
    const feed = await openFeed(world.server, user);
    const session = await beginSignIn(user);
    await ok(user.raw.get('/wallet'));

    await ok(world.api.post('/auth/pins', { ...session, ...KNOWN }));
    expect(await user.raw.get('/wallet')).toMatchObject(toldWhy('on another device'));
    expect(await unlock(user, SIGN_IN_PIN)).toMatchObject(toldWhy('on another device'));
    await feed.ended;
    expect((await openFeed(world.server, user)).status).toBe(401);
    expect(await pushTokensOf(user)).toEqual([]);
  });

  it('comes back by the Lock screen, which signs the other out in turn', async () => {
    const user = await world.createUser();
    const other = await user.addDevice();
    const session = await beginSignIn(user, user.deviceToken);
    expect(session.next).toBe('unlock');
    await ok(other.raw.get('/wallet'));
    await ok(unlock(session, SIGN_IN_PIN));
    expect(await other.raw.get('/wallet')).toMatchObject(toldWhy('on another device'));
  });

  it('is all that is left of several that finish together', async () => {
    const user = await world.createUser();
    const sessions = [await beginSignIn(user), await beginSignIn(user), await beginSignIn(user)];
    const replies = await Promise.all(
      sessions.map((session) => world.api.post('/auth/pins', { ...session, ...KNOWN })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('spares devices from before the upgrade until the next sign-in', async () => {
    const user = await world.createUser();
    const older = await user.addOlderDevice();
    await ok(unlock(older, SIGN_IN_PIN));
    await ok(unlock(user, SIGN_IN_PIN));
    await ok(older.raw.get('/wallet'));
    await user.signInAgain();
    expect(await older.raw.get('/wallet')).toMatchObject(toldWhy('on another device'));
  });
});

describe('a device that is not used', () => {
  it('must sign in again after 90 days, counted from its last use', async () => {
    const user = await world.createUser();
    await world.advance(90 * DAY_MS - MINUTE_MS);
    Object.assign(user, await ok(unlock(user, SIGN_IN_PIN)));
    await world.advance(90 * DAY_MS - MINUTE_MS);
    expect((await world.api.post('/auth/refresh', user)).status).toBe(403);
    await world.advance(MINUTE_MS);
    expect(await unlock(user, SIGN_IN_PIN)).toMatchObject(toldWhy('not used for 90 days'));
    expect((await beginSignIn(user, user.deviceToken)).next).toBe('unlock');
  });

  it('stops getting alerts then, without ever calling', async () => {
    const user = await world.createUser();
    await registerToken(user);
    await world.advance(90 * DAY_MS);
    expect(await pushTokensOf(user)).toEqual([]);
    expect((await openFeed(world.server, user)).status).toBe(401);
  });
});

it('security activity has this device, and who did what, newest first', async () => {
  const [user, stranger] = [await world.createUser(), await world.createUser()];
  await ok(changePin(user, 'signInPin', SIGN_IN_PIN, FRESH.signInPin));
  await ok(changePin(user, 'signInPin', FRESH.signInPin, SIGN_IN_PIN));
  await ok(world.api.post('/auth/freeze', user));
  const challenge = await ok(world.api.post('/auth/signin', { phone: user.phone, ...KNOWN }));
  const answer = { ...challenge, code: await world.lastCode(user.phone), deviceName: 'TECNO KG5' };
  const session = await ok(world.api.post('/auth/verify', answer));
  Object.assign(user, await ok(world.api.post('/auth/pins', { ...session, ...KNOWN })));

  const { device, events } = await ok(user.api.get('/account/security'));
  expect(device).toEqual({ name: 'TECNO KG5', firstSeenAt: world.clock.now().toISOString() });
  expect(events.map(({ title, where, deviceName }) => [title, where, deviceName])).toEqual([
    ['New device signed in', 'this_device', 'TECNO KG5'],
    ['Wallet frozen', 'no_device', null],
    ['Your sign-in PIN was changed', 'another_device', null],
    ['Your sign-in PIN was changed', 'another_device', null],
    ['Signed in', 'another_device', null],
  ]);
  expect((await ok(stranger.api.get('/account/security'))).events).toHaveLength(1);
});

it('a restore texts the old number too, through an outage, and never names the new one', async () => {
  const user = await world.createUser();
  const moved = { phone: '+2348099995551' };
  await world.control('switches', { sms: 'fail' });
  await restore(user, { newPhone: moved.phone });
  await world.idle();
  await world.control('switches', { sms: 'ok' });
  await world.advance(MINUTE_MS);

  expect(await texts(moved)).toEqual([expect.stringMatching(/^Access restored/)]);
  const [toOld] = await texts(user);
  expect(toOld).toMatch(/^Wallet moved to another number: .* contact us now\.$/);
  expect(toOld).not.toContain('5551');
  expect(await user.raw.get('/wallet')).toMatchObject(toldWhy('Support restored'));
});
