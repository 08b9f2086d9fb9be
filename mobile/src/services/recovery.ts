import type { PendingReset, RecoveryRequest } from '@money-transfer/core/api/account';
import type { Challenge } from '@money-transfer/core/api/auth';
import { PIN_ATTEMPTS } from '@money-transfer/core/limits';
import { useSessionStore } from '../stores/session';
import { rememberPin, writeAttemptsLeft } from './offlinePin';
import { postOpenly } from './transport';

export const requestRecoveryCode = (phone: string): Promise<Challenge> =>
  postOpenly('/auth/recovery', { phone });

export async function resetForgotten(request: RecoveryRequest): Promise<PendingReset> {
  const { refreshToken } = useSessionStore.getState();
  const reset = await postOpenly<PendingReset>('/auth/recovery/reset', {
    ...request,
    refreshToken: refreshToken ?? undefined,
  });
  if (refreshToken !== null && request.forgotten === 'signInPin') {
    await Promise.all([rememberPin(request.signInPin), writeAttemptsLeft(PIN_ATTEMPTS)]);
  }
  return reset;
}
