import { hash, randomBytes } from 'node:crypto';
import { countOf } from '@money-transfer/core/common/words';
import { PIN_ATTEMPTS } from '@money-transfer/core/money/limits';
import type { Tokens, Unlocked } from '@money-transfer/core/people/api/auth';
import type { Tx } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import { Refusal, refused } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import type { IdentityDeps, SecretDeps } from '../deps';
import { recordSecurityEvent } from './security-events';
import type { DeviceRow } from '../tables';
import { checkCredential } from './credentials';
import { deviceLocked, isOpen, updateDevice, withDevice } from './devices';
import { finishSignIn } from './finish-sign-in';
import { guessCounter, type GuessResult } from './guesses';
import type { Session } from './session';
import { SIGNED_OUT, signedOut } from './sign-out';
import { tokensFor } from './tokens';

const countOnDevice = guessCounter({
  table: 'devices',
  column: 'pin_failures',
  where: 'id = subject::uuid',
  attempts: PIN_ATTEMPTS,
});

const attemptsLeftAfter = (result: GuessResult | undefined): number =>
  result?.outcome === 'wrong' ? result.attemptsLeft : 0;

export async function openDevice(
  { keys, clock, wallets }: SecretDeps,
  tx: Tx,
  device: DeviceRow,
  refreshCount: number,
): Promise<Tokens> {
  const now = clock.now();
  if (device.signingIn || !device.known) await finishSignIn(wallets, tx, now, device);
  const change = {
    known: true,
    signingIn: false,
    unlocked: true,
    pinFailures: 0,
    refreshCount,
    lastSeen: now,
  };
  // Access tokens from before a lock stay dead after it.
  const unlockCount = device.unlockCount + (isOpen(device, now) ? 0 : 1);
  return tokensFor(keys, await updateDevice(tx, device.id, { ...change, unlockCount }), now);
}

/** Counts a sign-in PIN against the user and the locked device. Gives the refusal, if any. */
export async function signInPinRefusal(
  { keys, clock }: Deps<'keys' | 'clock'>,
  tx: Tx,
  device: DeviceRow,
  pin: string,
  field = 'pin',
): Promise<Refusal | undefined> {
  const inTx = { db: tx, keys, clock };
  const result = await checkCredential(inTx, 'sign_in_pin', { userId: device.userId, secret: pin });
  if (result.outcome === 'right') return undefined;

  if (result.outcome === 'locked' && !result.byThisGuess) {
    const { minutesLeft } = result;
    const wait = countOf(Math.ceil(minutesLeft / 60), 'hour');
    const message = `Too many wrong sign-in PINs. Reset your PIN, try again in ${wait}, or contact support.`;
    return new Refusal(423, 'sign_in_locked', message, { minutesLeft });
  }

  const onDevice = await countOnDevice(inTx, { subject: device.id, isRight: false });
  const attemptsLeft = Math.min(attemptsLeftAfter(result), attemptsLeftAfter(onDevice));
  if (attemptsLeft === 0) {
    await updateDevice(tx, device.id, SIGNED_OUT);
    return signedOut('Too many wrong PINs, so this device was signed out. Sign in again.');
  }
  const message = `Wrong sign-in PIN. ${countOf(attemptsLeft, 'attempt')} left.`;
  return refused('wrong_pin', message, { field, attemptsLeft });
}

/** A refusal from `checkProof` is thrown only after the wrong guess has been counted. */
async function unlock(
  deps: IdentityDeps,
  refreshToken: string,
  withOverview: boolean,
  checkProof: (tx: Tx, device: DeviceRow) => Promise<Refusal | undefined>,
): Promise<Unlocked> {
  const { userId, tokens } = await withDevice(
    deps,
    refreshToken,
    async (tx, device, refreshCount) =>
      (await checkProof(tx, device)) ?? {
        userId: device.userId,
        tokens: await openDevice(deps, tx, device, refreshCount),
      },
  );
  return withOverview ? { ...tokens, overview: await deps.wallets.readOverview(userId) } : tokens;
}

export const unlockWithPin = (
  deps: IdentityDeps,
  refreshToken: string,
  pin: string,
  withOverview = false,
): Promise<Unlocked> =>
  unlock(deps, refreshToken, withOverview, async (tx, device) =>
    device.known
      ? signInPinRefusal(deps, tx, device, pin)
      : new Refusal(403, 'pins_required', 'Enter both PINs on this device first.'),
  );

export const refresh = (
  deps: Deps<'db' | 'keys' | 'clock'>,
  refreshToken: string,
  touchedAt: Date,
): Promise<Tokens> =>
  withDevice(deps, refreshToken, async (tx, device, refreshCount) => {
    const now = deps.clock.now();
    if (!isOpen(device, now)) throw deviceLocked();
    const lastSeen = touchedAt > device.lastSeen ? touchedAt : device.lastSeen;
    const refreshed = await updateDevice(tx, device.id, { refreshCount, lastSeen });
    return tokensFor(deps.keys, refreshed, now);
  });

/** The phone keeps this secret behind its fingerprint or face check. */
export async function enrolBiometrics(
  { db, clock }: Deps<'db' | 'clock'>,
  { userId, deviceId }: Session,
): Promise<string> {
  const secret = randomBytes(32).toString('base64url');
  await transactInTurn(db, deviceId, async (tx) => {
    await updateDevice(tx, deviceId, { biometricHash: hash('sha256', secret) });
    await recordSecurityEvent(tx, clock.now(), { userId, deviceId, title: 'Biometrics turned on' });
  });
  return secret;
}

export const unlockWithBiometrics = (
  deps: IdentityDeps,
  refreshToken: string,
  secret: string,
  withOverview = false,
): Promise<Unlocked> =>
  unlock(deps, refreshToken, withOverview, async (_tx, device) =>
    device.known && device.biometricHash === hash('sha256', secret)
      ? undefined
      : refused('biometrics_revoked', 'Biometrics are off on this device. Use your PIN.'),
  );
