// Changing a password or PIN that the user still knows.
import type { PasswordChange, PinChange, PinName } from '@money-transfer/core/people/api/account';
import { DAY_MS, HOUR_MS } from '@money-transfer/core/common/time';
import { signedOut } from '../auth/devices';
import { secretMatches } from '../auth/hashing';
import type { Session } from '../auth/session';
import { samePins } from '../auth/set-pins';
import { signInPinRefusal } from '../auth/unlock';
import { rateLimit } from '../../platform/http/rate-limits';
import { refused } from '../../platform/http/refusal';
import type { Services } from '../../app/services';
import { replaceSecret, requireSecret, SECRETS } from './secrets';

// "The PINs must differ" tells someone who knows one PIN whether they have guessed the other.
const limitPinChanges = rateLimit({ name: 'pin-changes', max: 5, windowMs: DAY_MS });
const limitPasswordChanges = rateLimit({ name: 'password-changes', max: 20, windowMs: HOUR_MS });

/** As on the Lock screen, the fifth wrong one signs this device out. */
async function requireSignInPin(services: Services, deviceId: string, pin: string): Promise<void> {
  const refusal = await services.db.transaction().execute(async (tx) => {
    const device = await tx
      .selectFrom('devices')
      .selectAll()
      .where('id', '=', deviceId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (device.sessionId === null) return signedOut();
    return signInPinRefusal(services, tx, device, pin, 'currentPin');
  });
  if (refusal) throw refusal;
}

export async function changePin(
  services: Services,
  session: Session,
  name: PinName,
  { currentPin, newPin }: PinChange,
): Promise<void> {
  const { userId, deviceId } = session;
  if (newPin === currentPin) {
    throw refused('unchanged', 'Choose a PIN that is new.', { field: 'newPin' });
  }
  await (name === 'signInPin'
    ? requireSignInPin(services, deviceId, currentPin)
    : requireSecret(services, name, { userId, secret: currentPin }, 'currentPin'));

  await limitPinChanges(services, userId);
  const other = await services.db
    .selectFrom('credentials')
    .select('hash')
    .where('userId', '=', userId)
    .where('kind', '=', SECRETS[name === 'signInPin' ? 'transactionPin' : 'signInPin'].kind)
    .executeTakeFirstOrThrow();
  if (await secretMatches(services.keys, other.hash, newPin)) throw samePins('newPin');

  await replaceSecret(services, session, { name, secret: newPin, verb: 'changed' });
}

export async function changePassword(
  services: Services,
  session: Session,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { userId } = session;
  if (newPassword === currentPassword) {
    throw refused('unchanged', 'Choose a password that is new.', { field: 'newPassword' });
  }
  await limitPasswordChanges(services, userId);
  await requireSecret(services, 'password', { userId, secret: currentPassword }, 'currentPassword');
  await replaceSecret(services, session, {
    name: 'password',
    secret: newPassword,
    verb: 'changed',
  });
}
