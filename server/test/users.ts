import { randomUUID } from 'node:crypto';
import { DEFAULT_BUSINESS, transferCharges } from '@money-transfer/core/business/terms';
import { tokensFor } from '../src/identity/auth/tokens';
import { jsonClient, ok } from './client';

export const PASSWORD = 'correct horse battery';
export const SIGN_IN_PIN = '2580';
export const TRANSACTION_PIN = '1379';

let people = 0;

export const newPerson = () => ({
  phone: `+234803${String(1_000_000 + (people += 1))}`,
  firstName: 'Adaọma',
  lastName: 'Okafor',
  email: `ada${people}@example.com`,
  password: PASSWORD,
});

/** Sends the code that the phone last received. */
export async function verifyByPhone(world, phone, { challengeId }) {
  return ok(world.api.post('/auth/verify', { challengeId, code: await world.lastCode(phone) }));
}

const wasUnused = ({ body }) => body.code === 'signed_out' && body.message.includes('not used');

/** A client that, like a user, unlocks or signs in again when the clock has passed its token. */
function clientOf(world, device, node) {
  const raw = jsonClient(
    () => node().url,
    () => ({ authorization: `Bearer ${device.accessToken}` }),
  );
  const renewing =
    (send) =>
    async (path, body = undefined) => {
      const reply = await send(path, body);
      const isStale = ['token_expired', 'device_locked'].includes(reply.body.code);
      if (!isStale && !wasUnused(reply)) return reply;
      const unlock = { refreshToken: device.refreshToken, pin: SIGN_IN_PIN };
      const unlocked = await world.api.post('/auth/unlock', unlock);
      if (wasUnused(unlocked)) await device.signInAgain();
      else Object.assign(device, await ok(unlocked));
      return send(path, body);
    };
  const api = Object.fromEntries(Object.entries(raw).map(([verb, send]) => [verb, renewing(send)]));
  return { raw, api };
}

async function finishSignIn(world, phone, challenge) {
  const { refreshToken, deviceToken } = await verifyByPhone(world, phone, challenge);
  const pins = { refreshToken, signInPin: SIGN_IN_PIN, transactionPin: TRANSACTION_PIN };
  return { deviceToken, ...(await ok(world.api.post('/auth/pins', pins))) };
}

const withClients = (world, device) =>
  Object.assign(
    device,
    clientOf(world, device, () => world.server),
    { via: (node) => clientOf(world, device, () => node).api },
  );

const openDevice = async (world, phone, challenge) =>
  withClients(world, await finishSignIn(world, phone, challenge));

/** Release 1.2.0 let a user have several, and they stay signed in until the next sign-in. */
async function addOlderDevice(world, userId) {
  const now = world.clock.now();
  const session = { sessionId: randomUUID(), known: true, unlocked: true, unlockCount: 1 };
  const row = await world.db
    .insertInto('devices')
    .values({ id: randomUUID(), userId, ...session, lastSeen: now, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return withClients(world, tokensFor(world.server.services.keys, row, now));
}

export async function createUser(world, { balanceKobo = 0, ...profile } = {}) {
  const person = { ...newPerson(), ...profile };
  const user = await openDevice(
    world,
    person.phone,
    await ok(world.api.post('/auth/signup', person)),
  );
  const wallet = await ok(user.api.get('/wallet'));

  const payment = (fields) => ({
    reference: randomUUID(),
    pin: TRANSACTION_PIN,
    expectedTotalKobo: fields.amountKobo,
    ...fields,
  });

  Object.assign(user, person, {
    id: wallet.userId,
    accountNumber: wallet.virtualAccountNumber,
    balanceKobo: async () => (await ok(user.api.get('/wallet'))).balanceKobo,
    history: async (query = '') => (await ok(user.api.get(`/transactions${query}`))).items,
    transaction: (id) => ok(user.api.get(`/transactions/${id}`)),
    credit: (amountKobo, fields = {}) =>
      world.control('credit', {
        accountNumber: user.accountNumber,
        amountKobo,
        sessionId: randomUUID(),
        ...fields,
      }),
    /** The body of a payment, with a new reference and the right PIN. */
    payment,
    airtime: (amountKobo, fields = {}) =>
      payment({ type: 'airtime', amountKobo, phone: person.phone, network: 'mtn', ...fields }),
    async transfer(amountKobo, fields = {}) {
      const { lookupId } = await ok(
        user.api.get('/lookups/bank?bankCode=000013&accountNumber=0123456789'),
      );
      const expectedTotalKobo = amountKobo + transferCharges(DEFAULT_BUSINESS, amountKobo).feeKobo;
      return payment({ type: 'transfer', amountKobo, lookupId, expectedTotalKobo, ...fields });
    },
    pay: async (body) => user.api.post('/payments', await body),
    /** On the same device, after it was signed out. */
    async signInAgain() {
      const { phone, password, deviceToken } = user;
      const challenge = await ok(world.api.post('/auth/signin', { phone, password, deviceToken }));
      Object.assign(user, await finishSignIn(world, phone, challenge));
    },
    addOlderDevice: () => addOlderDevice(world, user.id),
    /** Signs the others out, and starts a first day. */
    async addDevice() {
      const challenge = await ok(world.api.post('/auth/signin', person));
      return openDevice(world, person.phone, challenge);
    },
  });
  if (balanceKobo) await user.credit(balanceKobo);
  return user;
}
