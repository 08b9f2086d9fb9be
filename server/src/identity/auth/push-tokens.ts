import type { PushTokenRequest } from '@money-transfer/core/alerts/api/alerts';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { transactInTurn } from '../../platform/db/in-turn';
import { statement } from '../../platform/db/statement';
import { changeDevice } from './devices';
import type { Session } from './session';

const NO_TOKEN = { pushToken: null, pushKind: null };

/** Takes the token from whoever had it, so a phone's next user never gets the last one's alerts. */
export const registerPushToken = (
  db: Db,
  { deviceId }: Session,
  { token, kind, hideBalance = false }: PushTokenRequest,
): Promise<void> =>
  transactInTurn(db, deviceId, async (tx) => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${token}, 0))`.execute(tx);
    await tx.updateTable('devices').set(NO_TOKEN).where('pushToken', '=', token).execute();
    await tx
      .updateTable('devices')
      .set({ pushToken: token, pushKind: kind, pushHidesBalance: hideBalance })
      .where('id', '=', deviceId)
      // It may have signed out since the request came in.
      .where('sessionId', 'is not', null)
      .execute();
  });

export const removePushToken = (db: Db, { deviceId }: Session): Promise<unknown> =>
  changeDevice(db, deviceId, NO_TOKEN);

/** Skips a device that something else holds. Its next push finds the token dead again. */
export const dropDeadPushToken = statement(`
  UPDATE devices SET push_token = NULL, push_kind = NULL
  WHERE id = (SELECT id FROM devices WHERE push_token = $1 FOR UPDATE SKIP LOCKED)`);
