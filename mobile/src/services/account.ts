import type {
  ClosingCheck,
  PasswordChange,
  PinChange,
  PinName,
} from '@money-transfer/core/api/account';
import { queryClient } from './cache';
import { api } from './client';
import { rememberPin } from './offlinePin';
import { PENDING_RESET_KEY } from './recovery';
import { endSession } from './session';

/** Changing any secret also cancels a reset that was waiting. */
async function replace(path: string, change: object): Promise<void> {
  await api.put(path, change);
  void queryClient.invalidateQueries({ queryKey: PENDING_RESET_KEY });
}

export async function replacePin(name: PinName, change: PinChange): Promise<void> {
  await replace(`/account/pins/${name}`, change);
  if (name === 'signInPin') await rememberPin(change.newPin);
}

export const replacePassword = (change: PasswordChange): Promise<void> =>
  replace('/account/password', change);

export const fetchClosingCheck = (): Promise<ClosingCheck> => api.get('/account/closing');

export async function closeAccount(pin: string): Promise<void> {
  await api.post('/account/close', { pin });
  await endSession('Your account is closed.');
}
