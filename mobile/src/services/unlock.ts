import type { Tokens } from '@money-transfer/core/api/auth';
import { PIN_ATTEMPTS } from '@money-transfer/core/limits';
import { AppState } from 'react-native';
import { releaseWithBiometrics } from '../platform/biometrics';
import { isBehindSystemPrompt } from '../platform/systemPrompt';
import { useSessionStore } from '../stores/session';
import { forgetBiometrics } from './biometricUnlock';
import { isOnline } from './connection';
import { failedWith, RequestFailure, wentUnanswered } from './failure';
import { betweenLocks, liftLock, lockApp } from './lock';
import {
  matchesRememberedPin,
  readAttemptsLeft,
  rememberPin,
  writeAttemptsLeft,
} from './offlinePin';
import { endSessionIfRevoked, keepTokens } from './session';
import { signOut } from './signOut';
import { postOpenly } from './transport';

// Shorter than other calls: after this, the cached screens are better than a longer wait.
const UNLOCK_TIMEOUT_MS = 10_000;
const TOO_MANY_WRONG_PINS = 'Too many wrong PINs, so we signed this phone out.';
const BIOMETRICS_CHANGED = {
  code: 'biometrics_revoked',
  message: 'Use your PIN this time. You can turn biometrics on again in Settings.',
};

/** Null when the server could not be reached. */
async function askServer(path: string, proof: object): Promise<Tokens | null> {
  if (!isOnline()) return null;
  try {
    const { refreshToken } = useSessionStore.getState();
    return await postOpenly<Tokens>(path, { refreshToken, ...proof }, UNLOCK_TIMEOUT_MS);
  } catch (error) {
    if (wentUnanswered(error)) return null;
    await endSessionIfRevoked(error);
    throw error;
  }
}

export async function admit(tokens: Tokens | null): Promise<void> {
  await Promise.all([tokens && keepTokens(tokens), writeAttemptsLeft(PIN_ATTEMPTS)]);
  liftLock(tokens?.accessToken ?? null);
  // The user left while the answer was on its way.
  if (AppState.currentState === 'background' && !isBehindSystemPrompt()) lockApp();
}

/** Wrong PINs add up, online or not, and the stricter count wins. */
async function refusePin(serverAttemptsLeft: number = PIN_ATTEMPTS): Promise<never> {
  const attemptsLeft = Math.min((await readAttemptsLeft()) - 1, serverAttemptsLeft);
  await (attemptsLeft > 0 ? writeAttemptsLeft(attemptsLeft) : signOut(TOO_MANY_WRONG_PINS));
  throw new RequestFailure(422, { code: 'wrong_pin', message: 'Wrong PIN.', attemptsLeft });
}

export const unlockWithPin = (pin: string): Promise<void> =>
  betweenLocks(async () => {
    const tokens = await askServer('/auth/unlock', { pin }).catch((error: RequestFailure) => {
      if (!failedWith(error, 'wrong_pin')) throw error;
      return refusePin(error.problem.attemptsLeft);
    });

    if (tokens) {
      await rememberPin(pin);
    } else {
      const matches = await matchesRememberedPin(pin);
      if (matches === null) throw new RequestFailure(null);
      if (!matches) await refusePin();
    }
    await admit(tokens);
  });

/** Does nothing if the user dismisses the prompt. */
export async function unlockWithBiometrics(): Promise<void> {
  const biometricSecret = await releaseWithBiometrics().catch(() => undefined);
  if (biometricSecret === undefined) return;
  try {
    if (biometricSecret === null) throw new RequestFailure(422, BIOMETRICS_CHANGED);
    await betweenLocks(async () =>
      admit(await askServer('/auth/unlock/biometric', { biometricSecret })),
    );
  } catch (error) {
    if (failedWith(error, BIOMETRICS_CHANGED.code)) await forgetBiometrics();
    throw error;
  }
}
