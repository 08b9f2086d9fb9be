import type {
  ClosingCheck,
  PasswordChange,
  PinChange,
  PinName,
} from '@money-transfer/core/people/api/account';
import type { SecurityActivity } from '@money-transfer/core/people/api/security';
import { queryClient } from '../client/cache';
import { api } from '../client/client';
import { whilePinChanges } from '../auth/offlinePin';
import { PENDING_RESET_KEY } from '../auth/recovery';
import { endSession } from '../auth/session';

/** Changing any secret also cancels a reset that was waiting. */
async function replace(change: Promise<unknown>): Promise<void> {
  await change;
  void queryClient.invalidateQueries({ queryKey: PENDING_RESET_KEY });
}

export function replacePin(name: PinName, change: PinChange): Promise<void> {
  const send = (): Promise<void> =>
    replace(api('PUT /account/pins/:name', { params: { name }, body: change }));
  return name === 'signInPin' ? whilePinChanges(change.newPin, send) : send();
}

export const replacePassword = (change: PasswordChange): Promise<void> =>
  replace(api('PUT /account/password', { body: change }));

export const fetchSecurityActivity = (): Promise<SecurityActivity> => api('GET /account/security');

export const fetchClosingCheck = (): Promise<ClosingCheck> => api('GET /account/closing');

export async function closeAccount(pin: string): Promise<void> {
  await api('POST /account/close', { body: { pin } });
  await endSession('Your account is closed.');
}
