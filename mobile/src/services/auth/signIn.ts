// From a phone number to a session: sign-up, sign-in, the SMS code and the PINs.
import type { Challenge, SignUpRequest, VerifyRequest } from '@money-transfer/core/people/api/auth';
import { deviceName } from '../../platform/deviceName';
import { useSessionStore } from '../../stores/session';
import { failedWith, RequestFailure } from '../client/failure';
import { rememberPin } from './offlinePin';
import { beginSession, endSessionIfRevoked, requireRefreshToken } from './session';
import { publicApi } from '../client/publicApi';
import { finishUnlock } from './unlock';

const PINS_ALREADY_SET = {
  code: 'pins_already_set',
  message: 'Your PINs were set on an earlier try. Enter the two that you chose then.',
};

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
  beginSession(
    phone,
    await publicApi('POST /auth/verify', { body: { ...answer, deviceName: deviceName() } }),
  );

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
    // An earlier try set them, and the app was closed before it heard.
    const wereSet =
      useSessionStore.getState().phase === 'set_pins' && failedWith(error, 'wrong_pin');
    throw wereSet ? new RequestFailure(422, PINS_ALREADY_SET) : error;
  }
}

export const finishSignIn = (): void => useSessionStore.setState({ isNewSignIn: false });
