import { useSessionStore } from '../../stores/session';
import { wentUnanswered } from '../client/failure';
import { endSession } from './session';
import { publicApi } from '../client/publicApi';

const RETRY_MS = 10_000;

/** The phone is wiped at once. The server is told as soon as it can be reached. */
export async function signOut(notice: string | null = null): Promise<void> {
  const { refreshToken } = useSessionStore.getState();
  await endSession(notice);
  if (refreshToken !== null) tellServer(refreshToken);
}

function tellServer(refreshToken: string): void {
  publicApi('POST /auth/signout', { body: { refreshToken } }).catch((error: unknown) => {
    if (wentUnanswered(error)) setTimeout(() => tellServer(refreshToken), RETRY_MS);
  });
}
