import type { Tokens } from '@money-transfer/core/people/api/auth';
import type { AxiosRequestConfig } from 'axios';
import { useSessionStore } from '../../stores/session';
import { failedWith, RequestFailure } from './failure';
import { showLock, untilUnlockAnswered, untilUnlocked } from '../auth/lock';
import { endSessionIfRevoked, keepTokens } from '../auth/session';
import { exchange, postOpenly } from './transport';

export { RequestFailure };

export type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'signal' | 'timeout'>;

const NOT_UNLOCKED = { code: 'device_locked', message: 'Unlock the app and try again.' };

/** A read is safe to ask again, which beats waiting on a line that has stalled. */
const READ_TIMEOUT_MS = 15_000;

let refreshing: Promise<void> | null = null;

async function refreshTokens(): Promise<void> {
  const { refreshToken, accessToken: expired } = useSessionStore.getState();
  const tokens = await postOpenly<Tokens>('/auth/refresh', { refreshToken });
  if (useSessionStore.getState().refreshToken !== refreshToken) return;
  await keepTokens(tokens);
  // If the app locked in the meantime, it stays locked.
  useSessionStore.setState(({ accessToken }) =>
    accessToken === expired ? { accessToken: tokens.accessToken } : {},
  );
}

async function sendSigned<Reply>(request: AxiosRequestConfig, mayRefresh: boolean): Promise<Reply> {
  // A read waits behind the lock. A write is never held back to be sent later.
  await (request.method === 'get' ? untilUnlocked() : untilUnlockAnswered());
  const { accessToken, phone } = useSessionStore.getState();
  if (accessToken === null) throw new RequestFailure(403, NOT_UNLOCKED);
  const isCurrent = (): boolean => useSessionStore.getState().accessToken === accessToken;
  // A slow request can outlast a sign-out, and must not cross over to the phone's next user.
  const hasChangedHands = (): boolean => ![phone, null].includes(useSessionStore.getState().phone);

  try {
    const reply = await exchange<Reply>({
      ...request,
      headers: { Authorization: `Bearer ${accessToken}` },
    }).catch(async (error: unknown) => {
      if (!mayRefresh || !failedWith(error, 'token_expired')) throw error;
      if (isCurrent()) await (refreshing ??= refreshTokens().finally(() => (refreshing = null)));
      if (hasChangedHands()) throw error;
      return sendSigned<Reply>(request, false);
    });
    if (hasChangedHands()) throw new RequestFailure(403, NOT_UNLOCKED);
    return reply;
  } catch (error) {
    // A late refusal of an older token says nothing about the session as it is now.
    if (isCurrent()) {
      await endSessionIfRevoked(error);
      if (failedWith(error, 'device_locked')) showLock();
    }
    const metTheLock = request.method === 'get' && failedWith(error, 'device_locked');
    if (metTheLock && mayRefresh) return sendSigned<Reply>(request, false);
    throw error;
  }
}

const withoutBody =
  (method: string, timeout?: number) =>
  <Reply>(url: string, options?: RequestOptions): Promise<Reply> =>
    sendSigned<Reply>({ timeout, ...options, method, url }, true);

const withBody =
  (method: string) =>
  <Reply>(url: string, data: object = {}, options?: RequestOptions): Promise<Reply> =>
    sendSigned<Reply>({ ...options, method, url, data }, true);

/** The signed-in API. Each call gives the reply's body or throws a `RequestFailure`. */
export const api = {
  get: withoutBody('get', READ_TIMEOUT_MS),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
};
