import type { ReplyOf, RouteFor, RouteName } from '@money-transfer/core/routes';
import { useSessionStore } from '../../stores/session';
import { untilKnown } from './changes';
import { failedWith, RequestFailure } from './failure';
import { showLock, untilUnlockAnswered, untilUnlocked } from '../auth/lock';
import { endSessionIfRevoked, keepTokens, requireRefreshToken } from '../auth/session';
import { publicApi } from './publicApi';
import { exchange, isRead, type AnyCall, type CallArguments } from './transport';

export { RequestFailure };

const NOT_UNLOCKED = { code: 'device_locked', message: 'Unlock the app and try again.' };

/** A read is safe to ask again, which beats waiting on a line that has stalled. */
const READ_TIMEOUT_MS = 15_000;

let refreshing: Promise<void> | null = null;

async function refreshTokens(): Promise<void> {
  const expired = useSessionStore.getState().accessToken;
  const refreshToken = requireRefreshToken();
  const tokens = await publicApi('POST /auth/refresh', { body: { refreshToken } });
  if (useSessionStore.getState().refreshToken !== refreshToken) return;
  await keepTokens(tokens);
  // If the app locked in the meantime, it stays locked.
  useSessionStore.setState(({ accessToken }) =>
    accessToken === expired ? { accessToken: tokens.accessToken } : {},
  );
}

async function sendSigned<Name extends RouteName>(
  route: Name,
  call: AnyCall,
  mayRefresh: boolean,
): Promise<ReplyOf<Name>> {
  // A read waits behind the lock. A write is never held back to be sent later.
  await (isRead(route) ? untilUnlocked() : untilUnlockAnswered());
  const { accessToken, phone } = useSessionStore.getState();
  if (accessToken === null) throw new RequestFailure(403, NOT_UNLOCKED);
  const isCurrent = (): boolean => useSessionStore.getState().accessToken === accessToken;
  // A slow request can outlast a sign-out, and must not cross over to the phone's next user.
  const hasUserChanged = (): boolean => ![phone, null].includes(useSessionStore.getState().phone);

  try {
    const reply = await exchange(route, call, accessToken).catch(async (error: unknown) => {
      if (!mayRefresh || !failedWith(error, 'token_expired')) throw error;
      if (isCurrent()) await (refreshing ??= refreshTokens().finally(() => (refreshing = null)));
      if (hasUserChanged()) throw error;
      return sendSigned(route, call, false);
    });
    if (hasUserChanged()) throw new RequestFailure(403, NOT_UNLOCKED);
    return reply;
  } catch (error) {
    // A late refusal of an older token says nothing about the session as it is now.
    if (isCurrent()) {
      await endSessionIfRevoked(error);
      if (failedWith(error, 'device_locked')) showLock();
    }
    const metTheLock = isRead(route) && failedWith(error, 'device_locked');
    if (metTheLock && mayRefresh) return sendSigned(route, call, false);
    throw error;
  }
}

/** Calls a route of the signed-in API. It gives the reply's body or throws a `RequestFailure`. */
export const api = <Name extends RouteFor<'unlocked'>>(
  route: Name,
  ...[call]: CallArguments<Name>
): Promise<ReplyOf<Name>> =>
  untilKnown(route, { timeoutMs: isRead(route) ? READ_TIMEOUT_MS : undefined, ...call }, (keyed) =>
    sendSigned(route, keyed, true),
  );

/** For a reply that is handed to another app, which the lock would not cover if it fell meanwhile. */
export function whileUnlocked<Reply>(reply: Reply): Reply {
  if (useSessionStore.getState().accessToken === null) throw new RequestFailure(403, NOT_UNLOCKED);
  return reply;
}
