import type { PinsRequest, Tokens } from '@money-transfer/core/people/api/auth';
import { Refusal, refused } from '../../platform/http/refusal';
import type { SecretDeps } from '../deps';
import type { DeviceRow } from '../tables';
import { hasPins, withDevice } from './devices';
import { hashSecret } from './hashing';
import { requireTransactionPin } from './transaction-pin';
import { openDevice, signInPinRefusal } from './unlock';
import { refuseWeakPin } from './weak-secrets';

export const samePins = (field: string): Refusal =>
  refused('same_pins', 'The sign-in PIN and the transaction PIN must differ. Choose another.', {
    field,
  });

/** Sets the PINs of a user who has none. For anyone else it only confirms them. */
export async function setOrConfirmPins(deps: SecretDeps, request: PinsRequest): Promise<Tokens> {
  const { refreshToken, signInPin, transactionPin } = request;
  if (signInPin === transactionPin) throw samePins('transactionPin');

  const first = await withDevice<Tokens | DeviceRow>(
    deps,
    refreshToken,
    async (tx, device, count) => {
      const { userId } = device;
      if (await hasPins(tx, userId)) {
        return (await signInPinRefusal(deps, tx, device, signInPin, 'signInPin')) ?? device;
      }
      refuseWeakPin(signInPin, 'signInPin');
      refuseWeakPin(transactionPin, 'transactionPin');
      const pins = [
        ['sign_in_pin', signInPin],
        ['transaction_pin', transactionPin],
      ] as const;
      const rows = await Promise.all(
        pins.map(async ([kind, pin]) => ({
          userId,
          kind,
          hash: await hashSecret(deps.keys, userId, kind, pin),
        })),
      );
      const { numInsertedOrUpdatedRows } = await tx
        .insertInto('credentials')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      if (!numInsertedOrUpdatedRows) {
        throw new Refusal(
          409,
          'pins_already_set',
          'Your PINs were just set on another device. Enter those.',
        );
      }
      return openDevice(deps, tx, device, count);
    },
  );
  if ('accessToken' in first) return first;

  await requireTransactionPin(deps, first, transactionPin, 'transactionPin');
  return withDevice(deps, refreshToken, (tx, device, count) => openDevice(deps, tx, device, count));
}
