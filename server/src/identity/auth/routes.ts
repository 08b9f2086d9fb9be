import {
  BiometricEnrolment,
  BiometricUnlockRequest,
  Challenge,
  PinsRequest,
  PinUnlockRequest,
  SessionRequest,
  SignInRequest,
  SignUpRequest,
  Tokens,
  Unlocked,
  Verified,
  VerifyRequest,
} from '@money-transfer/core/people/api/auth';
import { Done } from '@money-transfer/core/common/api';
import type { z } from 'zod';
import type { Api } from '../../platform/http/api';
import type { Services } from '../../app/services';
import { SIGNED_OUT, updateDevice, withDevice } from './devices';
import { setOrConfirmPins } from './set-pins';
import { signIn, signUp, verifyCode } from './sign-in';
import { resendCode } from './sms-codes';
import { enrolBiometrics, refresh, unlockWithBiometrics, unlockWithPin } from './unlock';

export function signInRoutes(api: Api, services: Services): void {
  function step<Body, Reply>(
    path: string,
    summary: string,
    [body, reply]: [z.ZodType<Body>, z.ZodType<Reply>],
    handle: (body: Body) => Promise<Reply>,
  ): void {
    const schema = { summary, body, response: { 200: reply as z.ZodType } };
    api.post(`/auth/${path}`, { schema }, (request) => handle(request.body as Body));
  }

  step('signup', 'Start a sign-up, and send its SMS code', [SignUpRequest, Challenge], (body) =>
    signUp(services, body),
  );
  step('signin', 'Check the password, and send an SMS code', [SignInRequest, Challenge], (body) =>
    signIn(services, body),
  );
  step('resend', 'Send a new code, after 60 seconds', [Challenge, Challenge], (body) =>
    resendCode(services, body.challengeId),
  );
  step('verify', 'Trade the code for a locked session', [VerifyRequest, Verified], (body) =>
    verifyCode(services, body),
  );
  step('pins', 'Set both PINs, or confirm them on a new device', [PinsRequest, Tokens], (body) =>
    setOrConfirmPins(services, body),
  );
  step('unlock', 'Unlock with the sign-in PIN', [PinUnlockRequest, Unlocked], (body) =>
    unlockWithPin(services, body.refreshToken, body.pin, body.withOverview),
  );
  step(
    'unlock/biometric',
    "Unlock with the device's secret",
    [BiometricUnlockRequest, Unlocked],
    (body) =>
      unlockWithBiometrics(services, body.refreshToken, body.biometricSecret, body.withOverview),
  );
  step('refresh', 'Renew the tokens of an unlocked device', [SessionRequest, Tokens], (body) =>
    refresh(services, body.refreshToken),
  );
  step('lock', 'Lock the device', [SessionRequest, Done], (body) =>
    withDevice(services, body.refreshToken, (tx, { id }) =>
      updateDevice(tx, id, { unlocked: false }).then(() => ({})),
    ),
  );
  step('signout', 'Sign the device out', [SessionRequest, Done], (body) =>
    withDevice(services, body.refreshToken, (tx, { id }) =>
      updateDevice(tx, id, SIGNED_OUT).then(() => ({})),
    ),
  );
}

export function deviceRoutes(api: Api, services: Services): void {
  api.put(
    '/devices/current/biometrics',
    { schema: { summary: 'Turn biometrics on', response: { 200: BiometricEnrolment } } },
    async ({ session }) => ({ biometricSecret: await enrolBiometrics(services, session.deviceId) }),
  );
  api.delete(
    '/devices/current/biometrics',
    { schema: { summary: 'Turn biometrics off', response: { 200: Done } } },
    async ({ session }) => {
      await updateDevice(services.db, session.deviceId, { biometricHash: null });
      return {};
    },
  );
}
