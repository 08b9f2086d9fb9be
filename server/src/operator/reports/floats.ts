// Asks each partner what is left of our float, and warns while there is still time to top it up.
import { after, DAY_MS, watDay } from '@money-transfer/core/common/time';
import { formatNaira, naira } from '@money-transfer/core/money/naira';
import { BalanceReply } from '@money-transfer/core/partners/balance';
import { ORDER_PARTNERS, type OrderPartner } from '@money-transfer/core/partners/common';
import { sql } from 'kysely';
import type { MoneyDeps } from '../../money/deps';
import { clearFlags, raiseFlag } from '../../money/flags/raise';
import type { Db } from '../../platform/db/database';
import { only } from '../../platform/db/statement';
import type { FloatRow } from './tables';

/** However quiet the last day was, less than this will not last. */
const LEAST_FLOAT_KOBO = naira(10_000);

export const isLow = ({ balanceKobo, neededKobo }: FloatRow): boolean => balanceKobo < neededKobo;

async function paidInLastDay(deps: MoneyDeps, partner: OrderPartner): Promise<number> {
  const types = deps.paymentKinds
    .filter((kind) => kind.partner === partner)
    .map(({ type }) => type);
  const { rows } = await sql<{ paidKobo: number }>`
    SELECT coalesce(sum(amount_kobo), 0) AS paid_kobo FROM transactions
    WHERE created_at > ${after(deps.clock.now(), -DAY_MS)} AND type = ANY (${types}::text[])
      AND status IN ('successful', 'pending')`.execute(deps.patientDb);
  return only(rows).paidKobo;
}

async function watchFloat(deps: MoneyDeps, partner: OrderPartner): Promise<void> {
  const { db, clock, partners } = deps;
  const purpose = { lane: 'balance', isQuery: true };
  const reply = await partners.call({
    partner,
    path: '/balance',
    expect: BalanceReply,
    ...purpose,
  });
  if (reply.outcome !== 'answered') return;

  const readAt = clock.now();
  const { balanceKobo } = reply.body;
  const neededKobo = Math.max(LEAST_FLOAT_KOBO, await paidInLastDay(deps, partner));
  const float = { partner, day: watDay(readAt), balanceKobo, neededKobo, readAt };
  await db
    .insertInto('floats')
    .values(float)
    .onConflict((conflict) => conflict.columns(['day', 'partner']).doUpdateSet(float))
    .execute();

  if (isLow(float)) {
    const summary = `Our float with the ${partner} is down to ${formatNaira(balanceKobo)}, and a day needs ${formatNaira(neededKobo)}. Top it up.`;
    await raiseFlag(db, readAt, { kind: 'float_low', subject: partner, partner, summary });
  } else {
    const resolution = `The ${partner} now holds ${formatNaira(balanceKobo)}.`;
    await clearFlags(db, readAt, { kinds: ['float_low'], subjects: [partner] }, resolution);
  }
}

export async function watchFloats(deps: MoneyDeps): Promise<void> {
  await Promise.all(ORDER_PARTNERS.map((partner) => watchFloat(deps, partner)));
}

export const readFloats = (db: Db, day: string): Promise<FloatRow[]> =>
  db.selectFrom('floats').selectAll().where('day', '=', day).execute();
