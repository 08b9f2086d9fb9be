// Proving and replacing a user's password and PINs.
import { countOf } from '@money-transfer/core/common/words';
import type { PinName } from '@money-transfer/core/people/api/account';
import type { Tx } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import { Refusal, refused } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import { checkCredential, storeCredential, type Guess } from '../auth/credentials';
import { updateDevice } from '../auth/devices';
import { hashSecret } from '../auth/hashing';
import { signOutDevices } from '../auth/sign-out';
import { requireTransactionPin } from '../auth/transaction-pin';
import { recordSecurityEvent } from '../auth/security-events';
import type { SecretDeps } from '../deps';
import type { SecretKind } from '../tables';
import { requireNotFrozen } from './freeze';

export type SecretName = PinName | 'password';

const SECRETS: Record<SecretName, { kind: SecretKind; label: string }> = {
  password: { kind: 'password', label: 'password' },
  signInPin: { kind: 'sign_in_pin', label: 'sign-in PIN' },
  transactionPin: { kind: 'transaction_pin', label: 'transaction PIN' },
};

/** Counts the guess toward the secret's usual lockout, and throws unless it is right. */
export async function requireSecret(
  deps: Deps<'db' | 'keys' | 'clock'>,
  name: SecretName,
  guess: Guess,
  field: string = name,
): Promise<void> {
  if (name === 'transactionPin') {
    return requireTransactionPin(deps, guess, guess.secret, field);
  }
  const { kind, label } = SECRETS[name];
  const result = await checkCredential(deps, kind, guess);
  if (result.outcome === 'wrong') {
    const { attemptsLeft } = result;
    const message = `Wrong ${label}. ${countOf(attemptsLeft, 'attempt')} left.`;
    const code = name === 'password' ? 'wrong_password' : 'wrong_pin';
    throw refused(code, message, { field, attemptsLeft });
  }
  if (result.outcome === 'locked') {
    const { minutesLeft } = result;
    const wait =
      minutesLeft > 60
        ? countOf(Math.ceil(minutesLeft / 60), 'hour')
        : countOf(minutesLeft, 'minute');
    const code = name === 'password' ? 'password_locked' : 'sign_in_locked';
    const message = `Too many wrong ${label}s. Try again in ${wait}.`;
    throw new Refusal(423, code, message, { field, minutesLeft });
  }
}

export interface Replacement {
  userId: string;
  /** The one device that stays signed in. */
  deviceId: string | undefined;
  hashes: { kind: SecretKind; hash: string }[];
  /** Ends the sentence "Your …", such as "password was changed". */
  change: string;
}

/** Whoever knew the old secret loses their sessions, and any sign-in or reset under way. */
export async function replaceSecrets(tx: Tx, now: Date, replacement: Replacement): Promise<void> {
  const { userId, deviceId, hashes, change } = replacement;
  await requireNotFrozen(tx, userId);
  await tx.deleteFrom('pinResets').where('userId', '=', userId).execute();
  await tx
    .deleteFrom('smsChallenges')
    .where('purpose', 'in', ['sign_in', 'limits'])
    .where('phone', '=', tx.selectFrom('users').select('phone').where('id', '=', userId))
    .execute();
  // Devices before credentials, the order in which an unlock locks them.
  await signOutDevices(tx, userId, 'secret_replaced', deviceId);
  if (deviceId) await updateDevice(tx, deviceId, { pinFailures: 0 });
  for (const hashed of hashes) await storeCredential(tx, { userId, ...hashed });
  await recordSecurityEvent(tx, now, {
    userId,
    deviceId,
    title: `Your ${change}`,
    alert: 'Other devices were signed out. If this was not you, contact support now.',
  });
}

export async function replaceSecret(
  { db, keys, clock, wallets }: SecretDeps,
  { userId, deviceId }: Pick<Replacement, 'userId' | 'deviceId'>,
  { name, secret, verb }: { name: SecretName; secret: string; verb: 'changed' | 'reset' },
): Promise<void> {
  const { kind, label } = SECRETS[name];
  const hashes = [{ kind, hash: await hashSecret(keys, userId, kind, secret) }];
  const replacement = { userId, deviceId, hashes, change: `${label} was ${verb}` };
  await transactInTurn(db, userId, async (tx) => {
    const now = clock.now();
    if (verb === 'reset') await wallets.startFirstDay(tx, now, userId);
    await replaceSecrets(tx, now, replacement);
  });
}
