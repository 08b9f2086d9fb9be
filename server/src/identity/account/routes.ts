import type { Api } from '../../platform/http/api';
import { serve } from '../../platform/http/serve';
import { withDevice } from '../auth/devices';
import type { IdentityDeps } from '../deps';
import { readSecurityActivity } from '../auth/security-events';
import { changePassword, changePin } from './changes';
import { freezeByPassword, freezeWallet } from './freeze';
import { cancelPinReset, findPinReset } from './pin-resets';
import { resetForgotten, startRecovery, verifyRecoveryCode } from './recovery';

export function accountRoutes(api: Api, deps: IdentityDeps): void {
  serve(api, 'GET /account/security', ({ session }) => readSecurityActivity(deps.db, session));
  serve(api, 'POST /account/freeze', ({ session }) => freezeWallet(deps, session).then(() => ({})));
  serve(api, 'PUT /account/pins/:name', ({ session, params, body }) =>
    changePin(deps, session, params.name, body).then(() => ({})),
  );
  serve(api, 'PUT /account/password', ({ session, body }) =>
    changePassword(deps, session, body).then(() => ({})),
  );
}

export function recoveryRoutes(api: Api, deps: IdentityDeps): void {
  // A locked device will do. A thief could otherwise lock the owner's PIN and wait out the day.
  const ownerOf = (refreshToken: string): Promise<{ userId: string; deviceId: string }> =>
    withDevice(deps, refreshToken, async (_tx, { userId, id }) => ({ userId, deviceId: id }));

  serve(api, 'POST /auth/freeze', ({ body, ip }) =>
    freezeByPassword(deps, body, ip).then(() => ({})),
  );
  serve(api, 'POST /auth/recovery', ({ body }) => startRecovery(deps, body.phone));
  serve(api, 'POST /auth/recovery/verify', ({ body }) => verifyRecoveryCode(deps, body));
  serve(api, 'POST /auth/recovery/reset', ({ body }) => resetForgotten(deps, body));
  serve(api, 'POST /auth/recovery/pending', async ({ body }) =>
    findPinReset(deps.db, (await ownerOf(body.refreshToken)).userId),
  );
  serve(api, 'POST /auth/recovery/cancel', async ({ body }) =>
    cancelPinReset(deps, await ownerOf(body.refreshToken)).then(() => ({})),
  );
}
