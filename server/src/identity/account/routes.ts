import type { Api } from '../../platform/http/api';
import { serve } from '../../platform/http/serve';
import type { Deps, Platform } from '../../platform/platform';
import { withDevice } from '../auth/devices';
import { changePassword, changePin } from './changes';
import { cancelPinReset, findPinReset } from './pin-resets';
import { resetForgotten, startRecovery, verifyRecoveryCode } from './recovery';

export function accountRoutes(api: Api, deps: Deps<'db' | 'keys' | 'clock'>): void {
  serve(api, 'PUT /account/pins/:name', ({ session, params, body }) =>
    changePin(deps, session, params.name, body).then(() => ({})),
  );
  serve(api, 'PUT /account/password', ({ session, body }) =>
    changePassword(deps, session, body).then(() => ({})),
  );
}

export function recoveryRoutes(api: Api, deps: Platform): void {
  // A locked device will do. A thief could otherwise lock the owner's PIN and wait out the day.
  const ownerOf = (refreshToken: string): Promise<string> =>
    withDevice(deps, refreshToken, async (_tx, device) => device.userId);

  serve(api, 'POST /auth/recovery', ({ body }) => startRecovery(deps, body.phone));
  serve(api, 'POST /auth/recovery/verify', ({ body }) => verifyRecoveryCode(deps, body));
  serve(api, 'POST /auth/recovery/reset', ({ body }) => resetForgotten(deps, body));
  serve(api, 'POST /auth/recovery/pending', async ({ body }) =>
    findPinReset(deps.db, await ownerOf(body.refreshToken)),
  );
  serve(api, 'POST /auth/recovery/cancel', async ({ body }) =>
    cancelPinReset(deps, await ownerOf(body.refreshToken)).then(() => ({})),
  );
}
