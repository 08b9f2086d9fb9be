import { Done } from '@money-transfer/core/common/api';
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
import type { z } from 'zod';
import type { Api } from '../../platform/http/api';
import type { IdentityDeps } from '../deps';
import { SIGNED_OUT, updateDevice, withDevice } from './devices';
import { setOrConfirmPins } from './set-pins';
import { signIn, signUp, verifyCode } from './sign-in';
import { resendCode } from './sms-codes';
import { enrolBiometrics, refresh, unlockWithBiometrics, unlockWithPin } from './unlock';

export function signInRoutes(api: Api, deps: IdentityDeps): void {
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
    signUp(deps, body),
  );
  step('signin', 'Check the password, and send an SMS code', [SignInRequest, Challenge], (body) =>
    signIn(deps, body),
  );
  step('resend', 'Send a new code, after 60 seconds', [Challenge, Challenge], (body) =>
    resendCode(deps, body.challengeId),
  );
  step('verify', 'Trade the code for a locked session', [VerifyRequest, Verified], (body) =>
    verifyCode(deps, body),
  );
  step('pins', 'Set both PINs, or confirm them on a new device', [PinsRequest, Tokens], (body) =>
    setOrConfirmPins(deps, body),
  );
  step('unlock', 'Unlock with the sign-in PIN', [PinUnlockRequest, Unlocked], (body) =>
    unlockWithPin(deps, body.refreshToken, body.pin, body.withOverview),
  );
  step(
    'unlock/biometric',
    "Unlock with the device's secret",
    [BiometricUnlockRequest, Unlocked],
    (body) =>
      unlockWithBiometrics(deps, body.refreshToken, body.biometricSecret, body.withOverview),
  );
  step('refresh', 'Renew the tokens of an unlocked device', [SessionRequest, Tokens], (body) =>
    refresh(deps, body.refreshToken),
  );
  step('lock', 'Lock the device', [SessionRequest, Done], (body) =>
    withDevice(deps, body.refreshToken, (tx, { id }) =>
      updateDevice(tx, id, { unlocked: false }).then(() => ({})),
    ),
  );
  step('signout', 'Sign the device out', [SessionRequest, Done], (body) =>
    withDevice(deps, body.refreshToken, (tx, { id }) =>
      updateDevice(tx, id, SIGNED_OUT).then(() => ({})),
    ),
  );
}

export function deviceRoutes(api: Api, deps: IdentityDeps): void {
  api.put(
    '/devices/current/biometrics',
    { schema: { summary: 'Turn biometrics on', response: { 200: BiometricEnrolment } } },
    async ({ session }) => ({ biometricSecret: await enrolBiometrics(deps, session.deviceId) }),
  );
  api.delete(
    '/devices/current/biometrics',
    { schema: { summary: 'Turn biometrics off', response: { 200: Done } } },
    async ({ session }) => {
      await updateDevice(deps.db, session.deviceId, { biometricHash: null });
      return {};
    },
  );
}
