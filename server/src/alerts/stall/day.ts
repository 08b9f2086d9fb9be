import { after, DAY_MS, startOfWatDay } from '@money-transfer/core/common/time';
import type { DayTotals } from '@money-transfer/core/stall/api';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { only, statement } from '../../platform/db/statement';
import { creditsOf } from '../credits/read';

export async function tallyCredits(
  db: Db,
  userId: string,
  day: string,
): Promise<Pick<DayTotals, 'credits' | 'open'>> {
  const groups = await creditsOf(db, userId, day)
    .select([
      sql<boolean>`handed_over_at IS NULL`.as('isOpen'),
      sql<number>`count(*)`.as('count'),
      sql<number>`sum(amount_kobo)::bigint`.as('totalKobo'),
    ])
    .groupBy('isOpen')
    .execute();
  const tally = (rows: typeof groups): DayTotals['open'] => ({
    count: rows.reduce((sum, { count }) => sum + count, 0),
    totalKobo: rows.reduce((sum, { totalKobo }) => sum + totalKobo, 0),
  });
  return { credits: tally(groups), open: tally(groups.filter(({ isOpen }) => isOpen)) };
}

// A payment that failed and its refund cancel out, and would only swell both sides.
const sumMoves = statement<Pick<DayTotals, 'inKobo' | 'outKobo' | 'pendingOutKobo'>>(`
  SELECT
    coalesce(sum(kobo) FILTER (WHERE direction = 'in' AND status = 'successful'), 0)::bigint AS in_kobo,
    coalesce(sum(kobo) FILTER (WHERE direction = 'out' AND status = 'successful'), 0)::bigint AS out_kobo,
    coalesce(sum(kobo) FILTER (WHERE direction = 'out' AND status = 'pending'), 0)::bigint AS pending_out_kobo
  FROM transactions, LATERAL (SELECT amount_kobo + fee_kobo AS kobo) AS moved
  WHERE user_id = $1 AND created_at >= $2 AND created_at < $3
    AND type NOT IN ('reversal', 'card_spend', 'card_refund')`);

export async function readDay(db: Db, userId: string, day: string): Promise<DayTotals> {
  const start = startOfWatDay(day);
  const credits = await tallyCredits(db, userId, day);
  // Read last, so that money in is never less than the credits within it.
  return { day, ...credits, ...only(await sumMoves(db, userId, start, after(start, DAY_MS))) };
}
