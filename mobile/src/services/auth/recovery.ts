import type {
  PendingReset,
  RecoveryToken,
  RecoveryRequest,
} from '@money-transfer/core/people/api/account';
import type { Challenge, VerifyRequest } from '@money-transfer/core/people/api/auth';
import { useSessionStore } from '../../stores/session';
import { queryClient } from '../client/cache';
import { whilePinChanges } from './offlinePin';
import { requireRefreshToken } from './session';
import { publicApi } from '../client/publicApi';

export const PENDING_RESET_KEY = ['pending-reset'];

export const requestRecoveryCode = (phone: string): Promise<Challenge> =>
  publicApi('POST /auth/recovery', { body: { phone } });

export const submitRecoveryCode = (answer: VerifyRequest): Promise<RecoveryToken> =>
  publicApi('POST /auth/recovery/verify', { body: answer });

export async function resetForgotten(request: RecoveryRequest): Promise<PendingReset> {
  const refreshToken = useSessionStore.getState().refreshToken ?? undefined;
  const send = (): Promise<PendingReset> =>
    publicApi('POST /auth/recovery/reset', { body: { ...request, refreshToken } });
  const reset = await (request.forgotten === 'signInPin'
    ? whilePinChanges(request.signInPin, send)
    : send());
  queryClient.setQueryData(PENDING_RESET_KEY, reset);
  return reset;
}

export const fetchPendingReset = async (): Promise<PendingReset> =>
  publicApi('POST /auth/recovery/pending', { body: { refreshToken: requireRefreshToken() } });

export async function cancelPendingReset(): Promise<void> {
  await publicApi('POST /auth/recovery/cancel', { body: { refreshToken: requireRefreshToken() } });
  queryClient.setQueryData<PendingReset>(PENDING_RESET_KEY, { effectiveAt: null });
}
