import { create } from 'zustand';

export type SessionPhase =
  'starting' | 'signed_out' | 'set_pins' | 'confirm_pins' | 'locked' | 'unlocked';

export interface SessionState {
  phase: SessionPhase;
  /** In memory only. Null while locked, and after an unlock that the server has not seen. */
  accessToken: string | null;
  refreshToken: string | null;
  /** Opens the alert feed and nothing else, so it stays readable while locked. */
  feedToken: string | null;
  /** This phone's identity, which outlives signing out. */
  deviceToken: string | null;
  /** The signed-in number, in its +234 form. */
  phone: string | null;
  /** Why the user is looking at the Lock or Sign in screen, when that is not obvious. */
  notice: string | null;
  /** True from the first PIN entry on this phone until biometrics have been offered. */
  isNewSignIn: boolean;
  /** An unlock that this phone has accepted and the server has yet to. The cached screens show. */
  opening: symbol | null;
}

/** Read it anywhere. Only the session's own services write it. */
export const useSessionStore = create<SessionState>(() => ({
  phase: 'starting',
  accessToken: null,
  refreshToken: null,
  feedToken: null,
  deviceToken: null,
  phone: null,
  notice: null,
  isNewSignIn: false,
  opening: null,
}));

export const isUnlockedOffline = ({ phase, accessToken }: SessionState): boolean =>
  phase === 'unlocked' && accessToken === null;

export const useIsLocked = (): boolean =>
  useSessionStore(({ phase, opening }) => phase === 'locked' && opening === null);
