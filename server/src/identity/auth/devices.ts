import { IDLE_LOCK_MS } from '@money-transfer/core/people/idle';
import type { Db, Tx } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import { Refusal } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import type { DeviceRow } from '../tables';
import { endSessions, sessionEnded, signedOut, unusedSince } from './sign-out';
import { readRefreshToken } from './tokens';

export const deviceLocked = (): Refusal =>
  new Refusal(403, 'device_locked', 'Unlock the app to continue.');

export const isOpen = (device: Pick<DeviceRow, 'unlocked' | 'lastSeen'>, now: Date): boolean =>
  device.unlocked && now.getTime() - device.lastSeen.getTime() < IDLE_LOCK_MS;

export async function hasPins(db: Db, userId: string): Promise<boolean> {
  const pin = await db
    .selectFrom('credentials')
    .select('kind')
    .where('userId', '=', userId)
    .where('kind', '=', 'sign_in_pin')
    .executeTakeFirst();
  return pin !== undefined;
}

export const updateDevice = (tx: Tx, id: string, change: Partial<DeviceRow>): Promise<DeviceRow> =>
  tx
    .updateTable('devices')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** `updateDevice`, in a commit of its own. */
export const changeDevice = (db: Db, id: string, change: Partial<DeviceRow>): Promise<DeviceRow> =>
  transactInTurn(db, id, (tx) => updateDevice(tx, id, change));

/**
 * Runs `work` with the refresh token's device locked. `nextRefreshCount` makes the next token; the
 * one before it stays good until that is used, so a lost reply signs nobody out. A refusal that
 * `work` returns is thrown after the commit, which keeps a wrong PIN counted.
 */
export async function withDevice<Result>(
  { db, keys, clock }: Deps<'db' | 'keys' | 'clock'>,
  refreshToken: string,
  work: (tx: Tx, device: DeviceRow, nextRefreshCount: number) => Promise<Result | Refusal>,
): Promise<Result> {
  const token = readRefreshToken(keys, refreshToken);
  if (!token) throw signedOut();

  const result = await transactInTurn(db, token.sessionId, async (tx) => {
    const device = await tx
      .selectFrom('devices')
      .selectAll()
      .where('sessionId', '=', token.sessionId)
      .forUpdate()
      .executeTakeFirst();
    if (!device) return sessionEnded(tx, token.sessionId);
    if (device.lastSeen <= unusedSince(clock.now())) {
      await endSessions(tx, 'unused', (row) => row('id', '=', device.id));
      return sessionEnded(tx, token.sessionId);
    }
    if (token.refreshCount < device.refreshCount - 1) return signedOut();
    return work(tx, device, token.refreshCount + 1);
  });
  if (result instanceof Refusal) throw result;
  return result;
}
