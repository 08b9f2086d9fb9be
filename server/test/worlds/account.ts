// The world that each file of account tests starts from.
import { naira } from '@money-transfer/core/money/naira';
import { ok, sharedWorld } from '../harness';
import { PASSWORD, SIGN_IN_PIN, TRANSACTION_PIN } from '../users';
import { restoreAccess } from '../../src/operator/users';

export const world = sharedWorld({ settings: { trustedProxies: ['loopback'] } });

export const KNOWN = {
  password: PASSWORD,
  signInPin: SIGN_IN_PIN,
  transactionPin: TRANSACTION_PIN,
};
export const FRESH = { password: 'suya on a saturday', signInPin: '4455', transactionPin: '6677' };

export const alertTitles = async ({ id }) =>
  (
    await world.db
      .selectFrom('alerts')
      .select('title')
      .where('userId', '=', id)
      .orderBy('position')
      .execute()
  ).map(({ title }) => title);
export const unlock = ({ refreshToken }, pin) =>
  world.api.post('/auth/unlock', { refreshToken, pin });
export const signIn = ({ phone }, password) => world.api.post('/auth/signin', { phone, password });
export const payWith = (user, pin) => user.pay(user.airtime(naira(50), { pin }));
export const changePin = (user, name, currentPin, newPin) =>
  user.api.put(`/account/pins/${name}`, { currentPin, newPin });
export const refusal = (status, code, more = {}) => ({ status, body: { code, ...more } });
export const SIGNED_OUT = refusal(401, 'signed_out');

/** Gives a function that tries a reset, with every secret right unless it is told otherwise. */
export async function recover({ phone }) {
  const { challengeId } = await ok(world.api.post('/auth/recovery', { phone }));
  await world.idle();
  const code = await world.lastCode(phone);
  const pass = await ok(world.api.post('/auth/recovery/verify', { challengeId, code }));
  return (forgotten, fields) =>
    world.api.post('/auth/recovery/reset', { ...pass, ...KNOWN, forgotten, ...fields });
}

export const NOTE = { actor: 'operator:test', reason: 'Lost SIM.' };

export const restore = ({ phone }, restoration) =>
  restoreAccess(world.server.services, phone, restoration, NOTE);

export const freeze = ({ phone }, password = PASSWORD) =>
  world.api.post('/auth/freeze', { phone, password });

/** What the SIM has received, newest first. */
export async function texts({ phone }) {
  await world.idle();
  return (await world.messages(phone)).flatMap(({ channel, text }) =>
    channel === 'sms' ? text : [],
  );
}
