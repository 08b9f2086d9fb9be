import type { AlertSettings, PushTokenRequest } from '@money-transfer/core/alerts/api/alerts';
import { sql } from 'kysely';
import type { Session } from '../identity/auth/session';
import { transact } from '../platform/db/contention';
import type { Db } from '../platform/db/database';

const FIELDS = ['hideAmounts', 'smsFromKobo', 'lowBalanceKobo'] as const;
const DEFAULTS: AlertSettings = { hideAmounts: false, smsFromKobo: null, lowBalanceKobo: null };
export const NO_TOKEN = { pushToken: null, pushKind: null };

export const readSettings = async (db: Db, userId: string): Promise<AlertSettings> =>
  (await db.selectFrom('inboxes').select(FIELDS).where('userId', '=', userId).executeTakeFirst()) ??
  DEFAULTS;

export const changeSettings = (
  db: Db,
  userId: string,
  change: Partial<AlertSettings>,
): Promise<AlertSettings> =>
  db
    .insertInto('inboxes')
    .values({ userId, ...change })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId, ...change }))
    .returning(FIELDS)
    .executeTakeFirstOrThrow();

/** Takes the token from whoever had it, so a phone's next user never gets the last one's alerts. */
export const registerPushToken = (
  db: Db,
  { deviceId }: Session,
  { token, kind }: PushTokenRequest,
): Promise<void> =>
  transact(db, async (tx) => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${token}, 0))`.execute(tx);
    await tx.updateTable('devices').set(NO_TOKEN).where('pushToken', '=', token).execute();
    await tx
      .updateTable('devices')
      .set({ pushToken: token, pushKind: kind })
      .where('id', '=', deviceId)
      // It may have signed out since the request came in.
      .where('sessionId', 'is not', null)
      .execute();
  });

export async function removePushToken(db: Db, { deviceId }: Session): Promise<void> {
  await db.updateTable('devices').set(NO_TOKEN).where('id', '=', deviceId).execute();
}
