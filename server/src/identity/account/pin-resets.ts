// Resetting both PINs takes a day, so that the owner can stop a thief who has the SIM and password.
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { PendingReset, PinName } from '@money-transfer/core/people/api/account';
import pLimit from 'p-limit';
import type { Db, Tx } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import type { Deps } from '../../platform/platform';
import { hashPin } from '../auth/hashing';
import { recordSecurityEvent } from '../auth/security-events';
import type { SecretDeps } from '../deps';
import { requireNotFrozen } from './freeze';
import { replaceSecrets, type Replacement } from './secrets';

const WAIT_MS = DAY_MS;
const RESETS_PER_RUN = 500;
const RESETS_AT_ONCE = 4;

/** Asking again replaces the waiting PINs, and starts the wait afresh. */
export async function schedulePinReset(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  { userId, deviceId }: Pick<Replacement, 'userId' | 'deviceId'>,
  pins: Record<PinName, string>,
): Promise<PendingReset> {
  const now = clock.now();
  const reset = {
    signInPinHash: hashPin(keys, userId, 'sign_in_pin', pins.signInPin),
    transactionPinHash: hashPin(keys, userId, 'transaction_pin', pins.transactionPin),
    deviceId: deviceId ?? null,
    effectiveAt: after(now, WAIT_MS),
  };
  await transactInTurn(db, userId, async (tx) => {
    await requireNotFrozen(tx, userId);
    await tx
      .insertInto('pinResets')
      .values({ userId, ...reset })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
      .execute();
    await recordSecurityEvent(tx, now, {
      userId,
      deviceId,
      title: 'PIN reset requested',
      alert: `Both PINs change on ${formatMoment(reset.effectiveAt)}. Not you? Cancel it in the app or freeze the wallet, then change your password.`,
      link: { to: 'settings' },
    });
  });
  return { effectiveAt: reset.effectiveAt.toISOString() };
}

export async function findPinReset(db: Db, userId: string): Promise<PendingReset> {
  const reset = await db
    .selectFrom('pinResets')
    .select('effectiveAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { effectiveAt: reset?.effectiveAt.toISOString() ?? null };
}

export async function cancelPinReset(
  { db, clock }: Deps<'db' | 'clock'>,
  { userId, deviceId }: Pick<Replacement, 'userId' | 'deviceId'>,
): Promise<void> {
  await transactInTurn(db, userId, async (tx) => {
    const { numDeletedRows } = await tx
      .deleteFrom('pinResets')
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!numDeletedRows) return;
    const alert = 'Your PINs stay as they are. If you did not ask for it, change your password.';
    await recordSecurityEvent(tx, clock.now(), {
      userId,
      deviceId,
      title: 'PIN reset cancelled',
      alert,
    });
  });
}

/** Deleting its row first settles a race with a cancellation, or with another node. */
async function finishReset(
  { wallets }: SecretDeps,
  tx: Tx,
  now: Date,
  userId: string,
): Promise<void> {
  const reset = await tx
    .deleteFrom('pinResets')
    .where('userId', '=', userId)
    .where('effectiveAt', '<=', now)
    .returningAll()
    .executeTakeFirst();
  if (!reset) return;
  await wallets.startFirstDay(tx, now, userId);
  await replaceSecrets(tx, now, {
    userId,
    deviceId: reset.deviceId ?? undefined,
    hashes: [
      { kind: 'sign_in_pin', hash: reset.signInPinHash },
      { kind: 'transaction_pin', hash: reset.transactionPinHash },
    ],
    change: 'PINs were reset',
  });
}

export async function finishDueResets(deps: SecretDeps): Promise<void> {
  const { db, clock } = deps;
  const now = clock.now();
  const due = await db
    .selectFrom('pinResets')
    .select('userId')
    .where('effectiveAt', '<=', now)
    .orderBy('effectiveAt')
    .limit(RESETS_PER_RUN)
    .execute();
  // Several at once, so that a user whose rows are locked holds up nobody else's reset.
  const limit = pLimit(RESETS_AT_ONCE);
  const finish = (userId: string): Promise<void> =>
    transactInTurn(db, userId, (tx) => finishReset(deps, tx, now, userId));
  await Promise.all(due.map(({ userId }) => limit(finish, userId)));
}
