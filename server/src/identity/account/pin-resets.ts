// Resetting both PINs takes a day, so that the owner can stop a thief who has the SIM and password.
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { PendingReset, PinName } from '@money-transfer/core/people/api/account';
import { recordAlerts } from '../../outbox/record';
import { transact } from '../../platform/db/contention';
import type { Db, Tx } from '../../platform/db/database';
import type { Deps } from '../../platform/platform';
import { hashSecret } from '../auth/hashing';
import { replaceSecrets, type Replacement } from './secrets';

const WAIT_MS = DAY_MS;
const RESETS_PER_RUN = 500;

/** Asking again replaces the waiting PINs, and starts the wait afresh. */
export async function schedulePinReset(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  { userId, deviceId }: Pick<Replacement, 'userId' | 'deviceId'>,
  pins: Record<PinName, string>,
): Promise<PendingReset> {
  const now = clock.now();
  const reset = {
    signInPinHash: await hashSecret(keys, 'sign_in_pin', pins.signInPin),
    transactionPinHash: await hashSecret(keys, 'transaction_pin', pins.transactionPin),
    deviceId: deviceId ?? null,
    effectiveAt: after(now, WAIT_MS),
  };
  await transact(db, async (tx) => {
    await tx
      .insertInto('pinResets')
      .values({ userId, ...reset })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
      .execute();
    await recordAlerts(tx, now, [
      {
        userId,
        category: 'security',
        title: 'PIN reset requested',
        body: `Both PINs change on ${formatMoment(reset.effectiveAt)}. Not you? Cancel it in the app and change your password.`,
        link: { to: 'settings' },
      },
    ]);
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
  userId: string,
): Promise<void> {
  await transact(db, async (tx) => {
    const { numDeletedRows } = await tx
      .deleteFrom('pinResets')
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!numDeletedRows) return;
    const body = 'Your PINs stay as they are. If you did not ask for it, change your password.';
    await recordAlerts(tx, clock.now(), [
      { userId, category: 'security', title: 'PIN reset cancelled', body },
    ]);
  });
}

/** Says whether one was due. Deleting its row first settles a race with a cancellation. */
async function finishNextReset(tx: Tx, now: Date): Promise<boolean> {
  const next = tx
    .selectFrom('pinResets')
    .select('userId')
    .where('effectiveAt', '<=', now)
    .limit(1)
    .forUpdate()
    .skipLocked();
  const reset = await tx
    .deleteFrom('pinResets')
    .where('userId', '=', next)
    .returningAll()
    .executeTakeFirst();
  if (!reset) return false;
  await replaceSecrets(tx, now, {
    userId: reset.userId,
    deviceId: reset.deviceId ?? undefined,
    hashes: [
      { kind: 'sign_in_pin', hash: reset.signInPinHash },
      { kind: 'transaction_pin', hash: reset.transactionPinHash },
    ],
    change: 'PINs were reset',
  });
  return true;
}

export async function finishDueResets({ db, clock }: Deps<'db' | 'clock'>): Promise<void> {
  for (let count = 0; count < RESETS_PER_RUN; count += 1) {
    if (!(await transact(db, (tx) => finishNextReset(tx, clock.now())))) return;
  }
}
