// From a phone number to a session: sign-up, sign-in, the SMS code and the PINs.
import type {
  Challenge,
  SignUpRequest,
  Tokens,
  Verified,
  VerifyRequest,
} from '@money-transfer/core/people/api/auth';
import { useSessionStore } from '../../stores/session';
import { rememberPin } from './offlinePin';
import { beginSession, endSessionIfRevoked } from './session';
import { postOpenly } from '../client/transport';
import { admit } from './unlock';

export interface PinPair {
  signInPin: string;
  transactionPin: string;
}

export const requestSignUp = (details: SignUpRequest): Promise<Challenge> =>
  postOpenly('/auth/signup', details);

export const requestSignIn = (details: { phone: string; password: string }): Promise<Challenge> =>
  postOpenly('/auth/signin', {
    ...details,
    deviceToken: useSessionStore.getState().deviceToken ?? undefined,
  });

export const requestNewCode = (challengeId: string): Promise<Challenge> =>
  postOpenly('/auth/resend', { challengeId });

export const submitCode = async (phone: string, answer: VerifyRequest): Promise<void> =>
  beginSession(phone, await postOpenly<Verified>('/auth/verify', answer));

/** Sets the PINs of a new account, or confirms them on a new phone. */
export async function submitPins(pins: PinPair): Promise<void> {
  const { refreshToken } = useSessionStore.getState();
  try {
    const tokens = await postOpenly<Tokens>('/auth/pins', { refreshToken, ...pins });
    await rememberPin(pins.signInPin);
    useSessionStore.setState({ isNewSignIn: true });
    await admit(tokens);
  } catch (error) {
    await endSessionIfRevoked(error);
    throw error;
  }
}

export const finishSignIn = (): void => useSessionStore.setState({ isNewSignIn: false });
