// From a phone number to a session: sign-up, sign-in, the SMS code and the PINs.
import type { Challenge, SignUpRequest, VerifyRequest } from '@money-transfer/core/people/api/auth';
import { useSessionStore } from '../../stores/session';
import { rememberPin } from './offlinePin';
import { beginSession, endSessionIfRevoked, requireRefreshToken } from './session';
import { publicApi } from '../client/publicApi';
import { finishUnlock } from './unlock';

export interface PinPair {
  signInPin: string;
  transactionPin: string;
}

export const requestSignUp = (details: SignUpRequest): Promise<Challenge> =>
  publicApi('POST /auth/signup', { body: details });

export const requestSignIn = (details: { phone: string; password: string }): Promise<Challenge> =>
  publicApi('POST /auth/signin', {
    body: {
      ...details,
      deviceToken: useSessionStore.getState().deviceToken ?? undefined,
    },
  });

export const requestNewCode = (challengeId: string): Promise<Challenge> =>
  publicApi('POST /auth/resend', { body: { challengeId } });

export const submitCode = async (phone: string, answer: VerifyRequest): Promise<void> =>
  beginSession(phone, await publicApi('POST /auth/verify', { body: answer }));

/** Sets the PINs of a new account, or confirms them on a new phone. */
export async function submitPins(pins: PinPair): Promise<void> {
  const refreshToken = requireRefreshToken();
  try {
    const tokens = await publicApi('POST /auth/pins', { body: { refreshToken, ...pins } });
    await rememberPin(pins.signInPin);
    useSessionStore.setState({ isNewSignIn: true });
    await finishUnlock(tokens);
  } catch (error) {
    await endSessionIfRevoked(error);
    throw error;
  }
}

export const finishSignIn = (): void => useSessionStore.setState({ isNewSignIn: false });
