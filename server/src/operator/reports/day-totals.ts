// The ledger's accounts, day by day.
import { after, DAY_MS, HOUR_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import type { AccountKind } from '../../money/ledger/accounts';
import type { Db } from '../../platform/db/database';
import type { Deps } from '../../platform/platform';

/** An entry is dated before it commits, by seconds at most. After this long a day gains no more. */
const SETTLING_MS = HOUR_MS;

/** SQL for the West Africa Time day of an entry. */
export const ENTRY_DAY = "(created_at AT TIME ZONE INTERVAL '1 hour')::date";

export interface AccountDay {
  changeKobo: number;
  /** At the end of the day. */
  balanceKobo: number;
}

async function startOfUntotalled(db: Db): Promise<Date> {
  const last = await db
    .selectFrom('dayTotals')
    .select('day')
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ? after(startOfWatDay(last.day), DAY_MS) : new Date(0);
}

export async function totalFinishedDays({
  patientDb: db,
  clock,
}: Deps<'patientDb' | 'clock'>): Promise<void> {
  const start = await startOfUntotalled(db);
  const end = startOfWatDay(watDay(after(clock.now(), -SETTLING_MS)));
  await sql`
    INSERT INTO day_totals (day, account, change_kobo)
    SELECT ${sql.raw(ENTRY_DAY)}, account, sum(amount_kobo) FROM entries
    WHERE created_at >= ${start} AND created_at < ${end} GROUP BY 1, 2
    ON CONFLICT DO NOTHING`.execute(db);
}

/** Reads the totals as far as they go, and the entries from there on. Call it in one snapshot. */
export async function readAccounts(
  db: Db,
  day: string,
): Promise<(account: AccountKind) => AccountDay> {
  const start = startOfWatDay(day);
  const { rows } = await sql<AccountDay & { account: AccountKind }>`
    SELECT account, sum(change_kobo) AS change_kobo, sum(balance_kobo) AS balance_kobo FROM (
      SELECT account, CASE day WHEN ${day} THEN change_kobo ELSE 0 END, change_kobo
      FROM day_totals WHERE day <= ${day}
      UNION ALL
      SELECT account, sum(CASE WHEN created_at >= ${start} THEN amount_kobo ELSE 0 END), sum(amount_kobo)
      FROM entries
      WHERE created_at >= ${await startOfUntotalled(db)} AND created_at < ${after(start, DAY_MS)}
      GROUP BY account
    ) AS parts (account, change_kobo, balance_kobo) GROUP BY account`.execute(db);
  return (account) =>
    rows.find((row) => row.account === account) ?? { changeKobo: 0, balanceKobo: 0 };
}
