import type { Api } from '../../platform/http/api';
import { serve } from '../../platform/http/serve';
import type { IdentityDeps } from '../deps';
import { touchedAt } from './activity';
import { changeDevice, updateDevice, withDevice } from './devices';
import { setOrConfirmPins } from './set-pins';
import { resendCode, signIn, signUp, verifyCode } from './sign-in';
import { SIGNED_OUT } from './sign-out';
import { enrolBiometrics, refresh, unlockWithBiometrics, unlockWithPin } from './unlock';

export function signInRoutes(api: Api, deps: IdentityDeps): void {
  serve(api, 'POST /auth/signup', ({ body }) => signUp(deps, body));
  serve(api, 'POST /auth/signin', ({ body }) => signIn(deps, body));
  serve(api, 'POST /auth/resend', ({ body }) => resendCode(deps, body.challengeId));
  serve(api, 'POST /auth/verify', ({ body }) => verifyCode(deps, body));
  serve(api, 'POST /auth/pins', ({ body }) => setOrConfirmPins(deps, body));
  serve(api, 'POST /auth/unlock', ({ body }) =>
    unlockWithPin(deps, body.refreshToken, body.pin, body.withOverview),
  );
  serve(api, 'POST /auth/unlock/biometric', ({ body }) =>
    unlockWithBiometrics(deps, body.refreshToken, body.biometricSecret, body.withOverview),
  );
  serve(api, 'POST /auth/refresh', ({ body, headers }) =>
    refresh(deps, body.refreshToken, touchedAt(headers, deps.clock.now())),
  );
  serve(api, 'POST /auth/lock', ({ body }) =>
    withDevice(deps, body.refreshToken, (tx, { id }) =>
      updateDevice(tx, id, { unlocked: false }).then(() => ({})),
    ),
  );
  serve(api, 'POST /auth/signout', ({ body }) =>
    withDevice(deps, body.refreshToken, (tx, { id }) =>
      updateDevice(tx, id, SIGNED_OUT).then(() => ({})),
    ),
  );
}

export function deviceRoutes(api: Api, deps: IdentityDeps): void {
  serve(api, 'PUT /devices/current/biometrics', async ({ session }) => ({
    biometricSecret: await enrolBiometrics(deps, session),
  }));
  serve(api, 'DELETE /devices/current/biometrics', async ({ session }) => {
    await changeDevice(deps.db, session.deviceId, { biometricHash: null });
    return {};
  });
}
