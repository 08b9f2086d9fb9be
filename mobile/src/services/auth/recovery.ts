import type {
  PendingReset,
  RecoveryPass,
  RecoveryRequest,
} from '@money-transfer/core/people/api/account';
import type { Challenge, VerifyRequest } from '@money-transfer/core/people/api/auth';
import { useSessionStore } from '../../stores/session';
import { queryClient } from '../client/cache';
import { rememberPin } from './offlinePin';
import { postOpenly } from '../client/transport';

export const PENDING_RESET_KEY = ['pending-reset'];

const thisDevice = (): { refreshToken?: string } => ({
  refreshToken: useSessionStore.getState().refreshToken ?? undefined,
});

export const requestRecoveryCode = (phone: string): Promise<Challenge> =>
  postOpenly('/auth/recovery', { phone });

export const submitRecoveryCode = (answer: VerifyRequest): Promise<RecoveryPass> =>
  postOpenly('/auth/recovery/verify', answer);

export async function resetForgotten(request: RecoveryRequest): Promise<PendingReset> {
  const device = thisDevice();
  const reset = await postOpenly<PendingReset>('/auth/recovery/reset', { ...request, ...device });
  queryClient.setQueryData(PENDING_RESET_KEY, reset);
  if (device.refreshToken && request.forgotten === 'signInPin')
    await rememberPin(request.signInPin);
  return reset;
}

export const fetchPendingReset = (): Promise<PendingReset> =>
  postOpenly('/auth/recovery/pending', thisDevice());

export async function cancelPendingReset(): Promise<void> {
  await postOpenly('/auth/recovery/cancel', thisDevice());
  queryClient.setQueryData<PendingReset>(PENDING_RESET_KEY, { effectiveAt: null });
}
