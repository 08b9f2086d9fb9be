import {
  ClosingCheck,
  ClosingRequest,
  PasswordChange,
  PendingReset,
  PinChange,
  PinName,
  RecoveryPass,
  RecoveryRequest,
  RecoveryStart,
} from '@money-transfer/core/people/api/account';
import { Challenge, SessionRequest, VerifyRequest } from '@money-transfer/core/people/api/auth';
import { Done } from '@money-transfer/core/common/api';
import { z } from 'zod';
import { withDevice } from '../auth/devices';
import { requireTransactionPin } from '../auth/transaction-pin';
import type { Api } from '../../platform/http/api';
import type { Services } from '../../app/services';
import { changePassword, changePin } from './changes';
import { closeAccount, closingBlockers } from '../../money/wallet/closing';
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

export function accountRoutes(api: Api, services: Services): void {
  api.put(
    '/account/pins/:name',
    {
      schema: {
        ...described('Change a PIN', PinChange, Done),
        params: z.object({ name: PinName }),
      },
    },
    ({ session, params, body }) => changePin(services, session, params.name, body).then(() => ({})),
  );
  api.put(
    '/account/password',
    { schema: described('Change the password', PasswordChange, Done) },
    ({ session, body }) => changePassword(services, session, body).then(() => ({})),
  );
  api.get(
    '/account/closing',
    { schema: { summary: 'What stands in the way of closing', response: { 200: ClosingCheck } } },
    async ({ session }) => ({
      blockers: await services.db
        .transaction()
        .execute((tx) => closingBlockers(services, tx, session)),
    }),
  );
  api.post(
    '/account/close',
    { schema: described('Close the account for good', ClosingRequest, Done) },
    async ({ session, body }) => {
      await requireTransactionPin(services, session, body.pin);
      await closeAccount(services, session);
      return {};
    },
  );
}

export function recoveryRoutes(api: Api, services: Services): void {
  // A locked device will do. A thief could otherwise lock the owner's PIN and wait out the day.
  const ownerOf = (refreshToken: string): Promise<string> =>
    withDevice(services, refreshToken, async (_tx, device) => device.userId);

  api.post(
    '/auth/recovery',
    { schema: described('Send an SMS code for a reset', RecoveryStart, Challenge) },
    ({ body }) => startRecovery(services, body.phone),
  );
  api.post(
    '/auth/recovery/verify',
    { schema: described('Trade the code for a recovery token', VerifyRequest, RecoveryPass) },
    ({ body }) => verifyRecoveryCode(services, body),
  );
  api.post(
    '/auth/recovery/reset',
    { schema: described('Reset what was forgotten', RecoveryRequest, PendingReset) },
    ({ body }) => resetForgotten(services, body),
  );
  api.post(
    '/auth/recovery/pending',
    { schema: described('The reset of both PINs that is waiting', SessionRequest, PendingReset) },
    async ({ body }) => findPinReset(services.db, await ownerOf(body.refreshToken)),
  );
  api.post(
    '/auth/recovery/cancel',
    { schema: described('Cancel the waiting reset', SessionRequest, Done) },
    async ({ body }) => cancelPinReset(services, await ownerOf(body.refreshToken)).then(() => ({})),
  );
}
