// The start and end of this phone's session.
import type { Tokens, Verified } from '@money-transfer/core/people/api/auth';
import { onSecretChangedElsewhere } from '../../platform/secureStore';
import { eraseSharedFiles } from '../../platform/sharedFiles';
import { useSessionStore } from '../../stores/session';
import { useShopStore } from '../../stores/shop';
import { queryClient, restoreCache } from '../client/cache';
import { failedWith, RequestFailure } from '../client/failure';
import { vault, wipeAfterReinstall, wipeUserData, type StoredSession } from './vault';

const SIGNED_OUT = {
  phase: 'signed_out',
  accessToken: null,
  refreshToken: null,
  feedToken: null,
  phone: null,
  isNewSignIn: false,
  opening: null,
} as const;

/** What a locked device proves itself with. A sign-out may have taken it a moment ago. */
export function requireRefreshToken(): string {
  const { refreshToken } = useSessionStore.getState();
  if (refreshToken !== null) return refreshToken;
  throw new RequestFailure(401, { code: 'no_session', message: 'Sign in to continue.' });
}

async function keep({ resumeAt, ...session }: StoredSession): Promise<void> {
  useSessionStore.setState(session);
  await vault.write('session', { resumeAt, ...session });
}

/** A keychain that cannot be read, as after some Android updates, means signing in again. */
export const restoreSession = (): Promise<void> =>
  loadSession().catch(() => endSession('We could not read this phone’s sign-in. Sign in again.'));

async function loadSession(): Promise<void> {
  await wipeAfterReinstall();
  eraseSharedFiles();
  const [stored, deviceToken, shop] = await Promise.all([
    vault.read('session'),
    vault.read('deviceToken'),
    vault.read('shop'),
    restoreCache(),
  ]);
  useShopStore.setState({ shop });
  const { resumeAt, ...session } = stored ?? { resumeAt: 'signed_out' as const };
  useSessionStore.setState({ ...session, deviceToken, phase: resumeAt });
}

/** The SMS code was right. Nothing opens until the PINs follow. */
export async function beginSession(phone: string, verified: Verified): Promise<void> {
  const { refreshToken, deviceToken, next } = verified;
  const resumeAt = next === 'unlock' ? 'locked' : next;
  await forgetUser();
  await vault.write('deviceToken', deviceToken);
  await keep({ resumeAt, phone, refreshToken, feedToken: null });
  useSessionStore.setState({ deviceToken, phase: resumeAt, notice: null });
}

export async function keepTokens({ refreshToken, feedToken }: Tokens): Promise<void> {
  const { phone } = useSessionStore.getState();
  // The user signed out while these were on their way.
  if (phone === null) return;
  await keep({ resumeAt: 'locked', phone, refreshToken, feedToken });
}

/** Signs out on this phone. `notice` tells the user why, if they did not ask for it. */
export async function endSession(notice: string | null = null): Promise<void> {
  useSessionStore.setState({ ...SIGNED_OUT, notice });
  await forgetUser();
}

/** Tabs take turns with one refresh token, and the server signs out whoever shows it a stale one. */
async function followOtherTab(): Promise<void> {
  const stored = await vault.read('session');
  const { phase, phone } = useSessionStore.getState();
  if (stored?.phone !== phone && phone !== null) {
    useSessionStore.setState(SIGNED_OUT);
    queryClient.clear();
  } else if (stored) {
    const { resumeAt, ...session } = stored;
    useSessionStore.setState({ ...session, phase: phase === 'unlocked' ? phase : resumeAt });
  }
}

onSecretChangedElsewhere('session', () => void followOtherTab());

/** Follows the server, when a refusal says that it has signed this phone out. */
export async function endSessionIfRevoked(error: unknown): Promise<void> {
  if (failedWith(error, 'signed_out')) await endSession((error as RequestFailure).message);
}

/** For stores that hold a user's data in memory: `reset` runs when that user signs out. */
export const onSignOut = (reset: () => void): (() => void) =>
  useSessionStore.subscribe(({ phase }, before) => {
    if (phase === 'signed_out' && before.phase !== 'signed_out') reset();
  });

async function forgetUser(): Promise<void> {
  queryClient.clear();
  await wipeUserData();
  eraseSharedFiles();
}
