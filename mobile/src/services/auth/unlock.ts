import type { Unlocked } from '@money-transfer/core/people/api/auth';
import { PIN_ATTEMPTS } from '@money-transfer/core/money/limits';
import { AppState } from 'react-native';
import { releaseWithBiometrics } from '../../platform/biometrics';
import { isBehindSystemPrompt } from '../../platform/systemPrompt';
import { useSessionStore } from '../../stores/session';
import { forgetBiometrics } from './biometricUnlock';
import { isOnline } from '../client/connection';
import { failedWith, RequestFailure, wentUnanswered } from '../client/failure';
import { betweenLocks, liftLock, lockApp } from './lock';
import {
  forgetPin,
  checkPinOffline,
  readAttemptsLeft,
  rememberPin,
  writeAttemptsLeft,
} from './offlinePin';
import { endSessionIfRevoked, keepTokens, requireRefreshToken } from './session';
import { signOut } from './signOut';
import { publicApi } from '../client/publicApi';
import { seedOverview } from '../home/wallet';

// Shorter than other calls: after this, it is more honest to say that the app is offline.
const UNLOCK_TIMEOUT_MS = 10_000;
const TOO_MANY_WRONG_PINS = 'Too many wrong PINs, so we signed this phone out. Sign in again.';
const BIOMETRICS_CHANGED = {
  code: 'biometrics_revoked',
  message: 'Use your PIN this time. You can turn biometrics on again in Settings.',
};

/** Null when the server could not be reached. */
async function askServer(
  proof: { pin: string } | { biometricSecret: string },
): Promise<Unlocked | null> {
  if (!isOnline()) return null;
  try {
    const body = { refreshToken: requireRefreshToken(), withOverview: true, ...proof };
    return await ('pin' in body
      ? publicApi('POST /auth/unlock', { body, timeoutMs: UNLOCK_TIMEOUT_MS })
      : publicApi('POST /auth/unlock/biometric', { body, timeoutMs: UNLOCK_TIMEOUT_MS }));
  } catch (error) {
    if (wentUnanswered(error)) return null;
    await endSessionIfRevoked(error);
    throw error;
  }
}

/** The user may leave while the answer is on its way, and the app must then stay locked. */
export async function finishUnlock(
  reply: Unlocked | null,
  hasLeft: () => boolean = () => false,
): Promise<void> {
  await Promise.all([reply && keepTokens(reply), writeAttemptsLeft(PIN_ATTEMPTS)]);
  const isAway = AppState.currentState === 'background' && !isBehindSystemPrompt();
  if (isAway || hasLeft()) return lockApp();
  seedOverview(reply?.overview);
  liftLock(reply?.accessToken ?? null);
}

/** For a proof that would open the cached screens offline: they show while the server is asked. */
async function openAtOnce(ask: () => Promise<Unlocked | null>): Promise<void> {
  const opening = Symbol();
  const { getState, setState } = useSessionStore;
  setState({ opening });
  try {
    await betweenLocks(async () => finishUnlock(await ask(), () => getState().opening === null));
  } finally {
    if (getState().opening === opening) setState({ opening: null });
  }
}

async function refusePin(attemptsAtMost: number): Promise<never> {
  // Later misses may have been counted while this one waited for its answer.
  const attemptsLeft = Math.min(attemptsAtMost, await readAttemptsLeft());
  await (attemptsLeft > 0 ? writeAttemptsLeft(attemptsLeft) : signOut(TOO_MANY_WRONG_PINS));
  throw new RequestFailure(422, { code: 'wrong_pin', message: 'Wrong PIN.', attemptsLeft });
}

export async function unlockWithPin(pin: string): Promise<void> {
  const attemptsLeft = await readAttemptsLeft();
  if (attemptsLeft <= 0) return refusePin(0);
  const matches = await checkPinOffline(pin, attemptsLeft);

  async function ask(): Promise<Unlocked | null> {
    const reply = await askServer({ pin }).catch(async (error: RequestFailure) => {
      if (!failedWith(error, 'wrong_pin')) throw error;
      // It was changed on another phone.
      if (matches) await forgetPin();
      // Wrong PINs add up, online or not, and the stricter count wins.
      return refusePin(Math.min(attemptsLeft - 1, error.problem.attemptsLeft ?? PIN_ATTEMPTS));
    });
    if (reply === null && matches === null) throw new RequestFailure(null);
    if (reply === null && !matches) await refusePin(attemptsLeft - 1);
    if (reply !== null && !matches) await rememberPin(pin);
    return reply;
  }

  await (matches ? openAtOnce(ask) : betweenLocks(async () => finishUnlock(await ask())));
}

/** Does nothing if the user dismisses the prompt. */
export async function unlockWithBiometrics(): Promise<void> {
  const biometricSecret = await releaseWithBiometrics().catch(() => undefined);
  if (biometricSecret === undefined) return;
  try {
    if (biometricSecret === null) throw new RequestFailure(422, BIOMETRICS_CHANGED);
    await openAtOnce(() => askServer({ biometricSecret }));
  } catch (error) {
    if (failedWith(error, BIOMETRICS_CHANGED.code)) await forgetBiometrics();
    throw error;
  }
}
