import { randomUUID } from 'node:crypto';
import type {
  Challenge,
  SignInRequest,
  SignUpRequest,
  Verified,
  VerifyRequest,
} from '@money-transfer/core/people/api/auth';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import type { Db } from '../../platform/db/database';
import { only } from '../../platform/db/statement';
import { rateLimit } from '../../platform/http/rate-limits';
import { refused } from '../../platform/http/refusal';
import { openWallet } from '../../money/ledger/wallets';
import type { Services } from '../../app/services';
import { requestAccountNumber } from '../../money/wallet/account-numbers';
import { judgeGuesses, LOCKOUTS, storeCredential } from './credentials';
import { hasPins, SIGNED_OUT } from './devices';
import { hashSecret } from './hashing';
import { redeemCode, sendCode } from './sms-codes';
import type { UserRow } from './tables';
import { refreshTokenFor } from './tokens';

type Applicant = Omit<SignUpRequest, 'password'> & { passwordHash: string };

interface SignIn {
  userId: string;
  deviceId?: string;
}

// Checked before any password is hashed, which is the costly part.
const limitTries = rateLimit({ name: 'password-tries', max: 30, windowMs: 15 * MINUTE_MS });

export const findUserByPhone = (db: Db, phone: string): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .where('status', '<>', 'closed')
    .executeTakeFirst();

export async function signUp(
  services: Services,
  { password, ...profile }: SignUpRequest,
): Promise<Challenge> {
  const { phone } = profile;
  await limitTries(services, `sign_up:${phone}`);
  const passwordHash = await hashSecret(services.keys, 'password', password);
  const textInstead = (await findUserByPhone(services.db, phone))
    ? 'This number already has a Money Transfer wallet. Sign in to use it. If you did not just try to sign up, ignore this.'
    : undefined;
  const context: Applicant = { ...profile, passwordHash };
  return sendCode(services, { phone, purpose: 'sign_up', context, textInstead });
}

export async function signIn(
  services: Services,
  { phone, password, deviceToken = '' }: SignInRequest,
): Promise<Challenge> {
  const { db, keys } = services;
  await limitTries(services, `sign_in:${phone}`);
  const user = await findUserByPhone(db, phone);

  if (user) {
    const guess = { userId: user.id, secret: password };
    if (only(await judgeGuesses(services, db, 'password', [guess])).outcome === 'right') {
      const context: SignIn = {
        userId: user.id,
        deviceId: keys.verify('device', deviceToken)?.[0],
      };
      return sendCode(services, { phone, purpose: 'sign_in', context });
    }
  } else {
    // Takes as long as a real check, so timing does not show who is registered either.
    await hashSecret(keys, 'password', password);
  }
  const { attempts, lockMs } = LOCKOUTS.password;
  throw refused(
    'wrong_credentials',
    `The phone number or password is not right. After ${attempts} wrong tries, wait ${lockMs / MINUTE_MS} minutes.`,
    { field: 'password' },
  );
}

async function register(
  services: Services,
  { passwordHash, ...profile }: Applicant,
): Promise<SignIn> {
  const user = await services.db.transaction().execute(async (tx) => {
    const created = await tx
      .insertInto('users')
      .values({ ...profile, id: randomUUID(), status: 'active', createdAt: services.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!created) throw refused('already_registered', 'This number has a wallet. Sign in instead.');
    await storeCredential(tx, { userId: created.id, kind: 'password', hash: passwordHash });
    await openWallet(tx, created.id, `${created.firstName} ${created.lastName}`);
    return created;
  });
  await requestAccountNumber(services, user);
  return { userId: user.id };
}

/** Starts a locked session: the password and the code alone open nothing. */
async function startSession({ db, keys, clock }: Services, signedIn: SignIn): Promise<Verified> {
  const { userId, deviceId } = signedIn;
  const session = { ...SIGNED_OUT, sessionId: randomUUID(), lastSeen: clock.now() };
  const seenBefore =
    deviceId &&
    (await db
      .updateTable('devices')
      .set(session)
      .where('id', '=', deviceId)
      .where('userId', '=', userId)
      .returningAll()
      .executeTakeFirst());
  const device =
    seenBefore ||
    (await db
      .insertInto('devices')
      .values({ ...session, id: randomUUID(), userId, createdAt: session.lastSeen })
      .returningAll()
      .executeTakeFirstOrThrow());

  const nextWithPins = device.known ? 'unlock' : 'confirm_pins';
  return {
    refreshToken: refreshTokenFor(keys, device),
    deviceToken: keys.sign('device', device.id),
    next: (await hasPins(db, userId)) ? nextWithPins : 'set_pins',
  };
}

export async function verifyCode(services: Services, request: VerifyRequest): Promise<Verified> {
  const { context } = await redeemCode<Applicant | SignIn>(
    services,
    ['sign_up', 'sign_in'],
    request,
  );
  return startSession(services, 'userId' in context ? context : await register(services, context));
}
