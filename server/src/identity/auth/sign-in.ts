import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import type {
  Challenge,
  SessionStart,
  SignInRequest,
  SignUpRequest,
  Verified,
} from '@money-transfer/core/people/api/auth';
import type { FreezeRequest } from '@money-transfer/core/people/api/security';
import { transact } from '../../platform/db/contention';
import type { Db, Tx } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import { Refusal, refused } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import { rateLimit, type Counted } from '../../platform/rate-limits';
import type { IdentityDeps } from '../deps';
import type { UserRow } from '../tables';
import { checkCredential, LOCKOUTS, storeCredential } from './credentials';
import { hasPins } from './devices';
import { hashPassword } from './hashing';
import { queueRecoveryCode } from './recovery-codes';
import { sendCode, type CodeDeps } from './send-codes';
import { SIGNED_OUT } from './sign-out';
import { findResendable, redeemCode, type CodeRequest } from './sms-codes';
import { refreshTokenFor } from './tokens';
import { discardUnfinished, mayStartAgain } from './unfinished';
import { refuseWeakPassword } from './weak-secrets';
import { toGsm } from '../../outbox/gsm';

type PendingSignUp = Omit<SignUpRequest, 'password'> & { passwordHash: string };

interface SignIn {
  userId: string;
  deviceId?: string;
  signedUp?: boolean;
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

/** An attempt that fails through our outage does not count against the number. */
async function sendFirstCode(
  deps: CodeDeps,
  attempt: Counted,
  request: CodeRequest,
): Promise<Challenge> {
  try {
    return await sendCode(deps, request);
  } catch (error) {
    if (error instanceof Refusal && error.status === 503) await attempt.undo();
    throw error;
  }
}

export async function signUp(
  deps: IdentityDeps,
  { password, ...profile }: SignUpRequest,
): Promise<Challenge> {
  const { phone } = profile;
  refuseWeakPassword(password, 'password');
  const attempt = await limitTries(deps, `sign_up:${phone}`);
  const passwordHash = await hashPassword(deps.keys, password);
  const holder = await findUserByPhone(deps.db, phone);
  const isTaken = holder && !(await mayStartAgain(deps.db, deps.wallets, holder.id));
  const textInstead = isTaken
    ? `This number already has a ${toGsm(deps.business.name)} wallet. Sign in to use it. If you did not just try to sign up, ignore this.`
    : undefined;
  const context: PendingSignUp = { ...profile, passwordHash };
  return sendFirstCode(deps, attempt, { phone, purpose: 'sign_up', context, textInstead });
}

export function wrongCredentials(): Refusal {
  const { attempts, lockMs } = LOCKOUTS.password;
  return refused(
    'wrong_credentials',
    `The phone number or password is not right. After ${attempts} wrong tries, wait ${lockMs / MINUTE_MS} minutes. If you have forgotten it, reset it or contact support.`,
    { field: 'password' },
  );
}

/** Counts a wrong password. An unknown number and a lockout are refused in the same way. */
export async function requirePassword(
  deps: Deps<'db' | 'keys' | 'clock'>,
  purpose: 'sign_in' | 'freeze',
  { phone, password }: FreezeRequest,
): Promise<{ userId: string; attempt: Counted }> {
  const attempt = await limitTries(deps, `${purpose}:${phone}`);
  const user = await findUserByPhone(deps.db, phone);

  if (user) {
    const guess = { userId: user.id, secret: password };
    const { outcome, isRight } = await checkCredential(deps, 'password', guess);
    // Anyone who knows the number can lock its password, so a lockout must not stop a freeze.
    if (purpose === 'freeze' ? isRight : outcome === 'right') return { userId: user.id, attempt };
  } else {
    // Takes as long as a real check, so timing does not show who is registered either.
    await hashPassword(deps.keys, password);
  }
  throw wrongCredentials();
}

export async function signIn(deps: CodeDeps, request: SignInRequest): Promise<Challenge> {
  const { phone, deviceToken = '' } = request;
  const { userId, attempt } = await requirePassword(deps, 'sign_in', request);
  const context: SignIn = { userId, deviceId: deps.keys.verify('device', deviceToken)?.[0] };
  return sendFirstCode(deps, attempt, { phone, purpose: 'sign_in', context });
}

export async function resendCode(
  deps: CodeDeps & Deps<'wakeUps'>,
  challengeId: string,
): Promise<Challenge> {
  const { request, challenge } = await findResendable(deps, challengeId);
  const send = request.purpose === 'recovery' ? queueRecoveryCode : sendCode;
  return send(deps, request, challenge);
}

async function register(
  deps: IdentityDeps,
  { passwordHash, ...profile }: PendingSignUp,
): Promise<SignIn> {
  const user = await transact(deps.db, async (tx) => {
    const holder = await findUserByPhone(tx, profile.phone);
    if (holder) await discardUnfinished(tx, deps.wallets, holder.id);
    const created = await tx
      .insertInto('users')
      .values({ ...profile, id: randomUUID(), status: 'active', createdAt: deps.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!created) throw refused('already_registered', 'This number has a wallet. Sign in instead.');
    await storeCredential(tx, { userId: created.id, kind: 'password', hash: passwordHash });
    await deps.wallets.open(tx, created);
    return created;
  });
  await deps.wallets.requestAccountNumber(user);
  return { userId: user.id, signedUp: true };
}

/** Starts a locked session: the password and the code alone open nothing. */
async function startSession(
  { keys, clock }: Deps<'keys' | 'clock'>,
  tx: Tx,
  { userId, deviceId, signedUp }: SignIn,
  name: string | undefined,
): Promise<Verified> {
  const session = {
    ...SIGNED_OUT,
    sessionId: randomUUID(),
    signingIn: true,
    name,
    lastSeen: clock.now(),
  };
  const seenBefore =
    deviceId &&
    (await tx
      .updateTable('devices')
      .set(session)
      .where('id', '=', deviceId)
      .where('userId', '=', userId)
      .returningAll()
      .executeTakeFirst());
  const device =
    seenBefore ||
    (await tx
      .insertInto('devices')
      .values({ ...session, id: randomUUID(), userId, signedUp, createdAt: session.lastSeen })
      .returningAll()
      .executeTakeFirstOrThrow());

  const nextWithPins = device.known ? 'unlock' : 'confirm_pins';
  return {
    refreshToken: refreshTokenFor(keys, device),
    deviceToken: keys.sign('device', device.id),
    next: (await hasPins(tx, userId)) ? nextWithPins : 'set_pins',
  };
}

export async function verifyCode(deps: IdentityDeps, request: SessionStart): Promise<Verified> {
  const { context } = await redeemCode<PendingSignUp | SignIn>(
    deps,
    ['sign_up', 'sign_in'],
    request,
  );
  const signedIn = 'userId' in context ? context : await register(deps, context);
  return transactInTurn(deps.db, signedIn.userId, (tx) =>
    startSession(deps, tx, signedIn, request.deviceName),
  );
}
