// The lock on the screen, and its twin on the server.
import { useSessionStore, type SessionState } from '../../stores/session';
import { refreshUserData } from '../client/cache';
import { endSessionIfRevoked } from './session';
import { publicApi } from '../client/publicApi';

const LOCK_TIMEOUT_MS = 5_000;
const LOCK_RETRY_MS = 3_000;
const BACK_ONLINE = 'You are back online. Unlock to continue.';

let delivery: Promise<void> = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

export function showLock(notice: string | null = null): void {
  if (useSessionStore.getState().phase !== 'unlocked') return;
  useSessionStore.setState({ phase: 'locked', accessToken: null, notice });
}

export const sayAtLock = (notice: string): void => useSessionStore.setState({ notice });

export function lockApp(): void {
  useSessionStore.setState({ opening: null });
  showLock();
  if (useSessionStore.getState().phase === 'locked') lockOnServer();
}

/** Keeps trying until the server has heard, or has seen an unlock. */
function lockOnServer(): void {
  delivery = delivery.then(async () => {
    clearTimeout(retry);
    const { refreshToken, accessToken } = useSessionStore.getState();
    if (refreshToken === null || accessToken !== null) return;
    try {
      await publicApi('POST /auth/lock', { body: { refreshToken }, timeoutMs: LOCK_TIMEOUT_MS });
      // Someone who unlocked offline has yet to prove the PIN to the server.
      if (useSessionStore.getState().accessToken === null) showLock(BACK_ONLINE);
    } catch (error) {
      if (useSessionStore.getState().refreshToken !== refreshToken) return;
      await endSessionIfRevoked(error);
      retry = setTimeout(lockOnServer, LOCK_RETRY_MS);
    }
  });
}

/** Runs an unlock with no lock in flight, since one that arrived after it would undo it. */
export function betweenLocks<Result>(unlock: () => Promise<Result>): Promise<Result> {
  const result = delivery.then(unlock);
  delivery = result.then(
    () => undefined,
    () => undefined,
  );
  return result;
}

/** With no access token, only the cached screens open. */
export function liftLock(accessToken: string | null): void {
  if (useSessionStore.getState().refreshToken === null) return;
  useSessionStore.setState({ phase: 'unlocked', accessToken, notice: null });
  if (accessToken === null) return lockOnServer();
  clearTimeout(retry);
  refreshUserData({ cancelRefetch: false });
}

function until(holds: (session: SessionState) => boolean): Promise<void> {
  if (holds(useSessionStore.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = useSessionStore.subscribe((session) => {
      if (!holds(session)) return;
      unsubscribe();
      resolve();
    });
  });
}

export const untilUnlocked = (): Promise<void> => until(({ phase }) => phase !== 'locked');

/** Waits only for an unlock that is already on its way, whatever its answer. */
export const untilUnlockAnswered = (): Promise<void> =>
  until(({ phase, opening }) => phase !== 'locked' || opening === null);
