// Changing a password or PIN that the user still knows.
import { DAY_MS, HOUR_MS } from '@money-transfer/core/common/time';
import type { PasswordChange, PinChange, PinName } from '@money-transfer/core/people/api/account';
import { transactInTurn } from '../../platform/db/in-turn';
import { refused } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';
import { findHash } from '../auth/credentials';
import { secretMatches } from '../auth/hashing';
import type { Session } from '../auth/session';
import { samePins } from '../auth/set-pins';
import { signedOut } from '../auth/sign-out';
import { signInPinRefusal } from '../auth/unlock';
import { refuseWeakPassword, refuseWeakPin } from '../auth/weak-secrets';
import type { SecretDeps } from '../deps';
import { replaceSecret, requireSecret } from './secrets';

// "The PINs must differ" tells someone who knows one PIN whether they have guessed the other.
const limitPinChanges = rateLimit({ name: 'pin-changes', max: 5, windowMs: DAY_MS });
const limitPasswordChanges = rateLimit({ name: 'password-changes', max: 20, windowMs: HOUR_MS });

/** As on the Lock screen, the fifth wrong one signs this device out. */
async function requireSignInPin(
  deps: Deps<'db' | 'keys' | 'clock'>,
  deviceId: string,
  pin: string,
): Promise<void> {
  const refusal = await transactInTurn(deps.db, deviceId, async (tx) => {
    const device = await tx
      .selectFrom('devices')
      .selectAll()
      .where('id', '=', deviceId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (device.sessionId === null) return signedOut();
    return signInPinRefusal(deps, tx, device, pin, 'currentPin');
  });
  if (refusal) throw refusal;
}

export async function changePin(
  deps: SecretDeps,
  session: Session,
  name: PinName,
  { currentPin, newPin }: PinChange,
): Promise<void> {
  const { userId, deviceId } = session;
  if (newPin === currentPin) {
    throw refused('unchanged', 'Choose a PIN that is new.', { field: 'newPin' });
  }
  refuseWeakPin(newPin, 'newPin');
  await (name === 'signInPin'
    ? requireSignInPin(deps, deviceId, currentPin)
    : requireSecret(deps, name, { userId, secret: currentPin }, 'currentPin'));

  await limitPinChanges(deps, userId);
  const otherKind = name === 'signInPin' ? 'transaction_pin' : 'sign_in_pin';
  const otherHash = await findHash(deps.db, userId, otherKind);
  if (otherHash && (await secretMatches(deps.keys, otherHash, newPin))) throw samePins('newPin');

  await replaceSecret(deps, session, { name, secret: newPin, verb: 'changed' });
}

export async function changePassword(
  deps: SecretDeps,
  session: Session,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { userId } = session;
  if (newPassword === currentPassword) {
    throw refused('unchanged', 'Choose a password that is new.', { field: 'newPassword' });
  }
  refuseWeakPassword(newPassword, 'newPassword');
  await limitPasswordChanges(deps, userId);
  await requireSecret(deps, 'password', { userId, secret: currentPassword }, 'currentPassword');
  await replaceSecret(deps, session, {
    name: 'password',
    secret: newPassword,
    verb: 'changed',
  });
}
