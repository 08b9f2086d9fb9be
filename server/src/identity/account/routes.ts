import { Done } from '@money-transfer/core/common/api';
import {
  PasswordChange,
  PendingReset,
  PinChange,
  PinName,
  RecoveryPass,
  RecoveryRequest,
  RecoveryStart,
} from '@money-transfer/core/people/api/account';
import { Challenge, SessionRequest, VerifyRequest } from '@money-transfer/core/people/api/auth';
import { z } from 'zod';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import { withDevice } from '../auth/devices';
import { changePassword, changePin } from './changes';
import { cancelPinReset, findPinReset } from './pin-resets';
import { resetForgotten, startRecovery, verifyRecoveryCode } from './recovery';

const described = <Body extends z.ZodType, Reply extends z.ZodType>(
  summary: string,
  body: Body,
  reply: Reply,
): { summary: string; body: Body; response: { 200: Reply } } => ({
  summary,
  body,
  response: { 200: reply },
});

export function accountRoutes(api: Api, deps: Platform): void {
  api.put(
    '/account/pins/:name',
    {
      schema: {
        ...described('Change a PIN', PinChange, Done),
        params: z.object({ name: PinName }),
      },
    },
    ({ session, params, body }) => changePin(deps, session, params.name, body).then(() => ({})),
  );
  api.put(
    '/account/password',
    { schema: described('Change the password', PasswordChange, Done) },
    ({ session, body }) => changePassword(deps, session, body).then(() => ({})),
  );
}

export function recoveryRoutes(api: Api, deps: Platform): void {
  // A locked device will do. A thief could otherwise lock the owner's PIN and wait out the day.
  const ownerOf = (refreshToken: string): Promise<string> =>
    withDevice(deps, refreshToken, async (_tx, device) => device.userId);

  api.post(
    '/auth/recovery',
    { schema: described('Send an SMS code for a reset', RecoveryStart, Challenge) },
    ({ body }) => startRecovery(deps, body.phone),
  );
  api.post(
    '/auth/recovery/verify',
    { schema: described('Trade the code for a recovery token', VerifyRequest, RecoveryPass) },
    ({ body }) => verifyRecoveryCode(deps, body),
  );
  api.post(
    '/auth/recovery/reset',
    { schema: described('Reset what was forgotten', RecoveryRequest, PendingReset) },
    ({ body }) => resetForgotten(deps, body),
  );
  api.post(
    '/auth/recovery/pending',
    { schema: described('The reset of both PINs that is waiting', SessionRequest, PendingReset) },
    async ({ body }) => findPinReset(deps.db, await ownerOf(body.refreshToken)),
  );
  api.post(
    '/auth/recovery/cancel',
    { schema: described('Cancel the waiting reset', SessionRequest, Done) },
    async ({ body }) => cancelPinReset(deps, await ownerOf(body.refreshToken)).then(() => ({})),
  );
}
