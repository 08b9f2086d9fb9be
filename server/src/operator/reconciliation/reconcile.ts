import { after, DAY_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { ORDER_PARTNERS, type OrderPartner } from '@money-transfer/core/partners/common';
import type { MoneyDeps } from '../../money/deps';
import type { Deps } from '../../platform/platform';
import { reconcileDay, type Reconciliation } from './day';

/** Days are read again, since a partner may list a reversal only on the day of its order. */
const DAYS_READ_AGAIN = 3;
const MAX_DAYS_CAUGHT_UP = 31;
/** An order can be taken days after its payment, so its line is remembered for longer than that. */
const DAYS_LINES_ARE_KEPT = 7;

const daysAfter = (day: string, count: number): string =>
  watDay(after(startOfWatDay(day), count * DAY_MS));

/** The days up to `lastDay` that need reading, oldest first: those missed, and the latest few. */
async function daysDue(
  { db }: Deps<'db'>,
  partner: OrderPartner,
  lastDay: string,
): Promise<string[]> {
  const { day: latestDone } = await db
    .selectFrom('reconciledDays')
    .select(({ fn }) => fn.max<string | null>('day').as('day'))
    .where('partner', '=', partner)
    .executeTakeFirstOrThrow();
  const days = Array.from({ length: MAX_DAYS_CAUGHT_UP }, (_, ago) => daysAfter(lastDay, -ago));
  return days
    .filter((day, ago) => ago < DAYS_READ_AGAIN || (latestDone && day > latestDone))
    .reverse();
}

/** A day that could not be finished stays due, but holds up nothing of the days after it. */
async function reconcilePartner(
  deps: MoneyDeps,
  partner: OrderPartner,
  lastDay: string,
): Promise<Reconciliation[]> {
  const { db, clock } = deps;
  const today = watDay(clock.now());
  const results: Reconciliation[] = [];
  const errors: unknown[] = [];
  for (const day of await daysDue(deps, partner, lastDay)) {
    const result = await reconcileDay(deps, partner, day);
    results.push(result);
    errors.push(...result.errors.slice(0, 1));
    if (day < today && errors.length === 0) {
      await db
        .insertInto('reconciledDays')
        .values({ partner, day })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
  if (errors.length > 0) throw errors[0];

  await db
    .deleteFrom('statementLines')
    .where('partner', '=', partner)
    .where('day', '<', daysAfter(lastDay, -DAYS_LINES_ARE_KEPT))
    .execute();
  return results;
}

/** Compares our records with each partner's statements, up to a West Africa Time day. */
export async function reconcile(deps: MoneyDeps, lastDay: string): Promise<Reconciliation[]> {
  // Side by side, so that one partner's outage leaves the others reconciled.
  const runs = ORDER_PARTNERS.filter(deps.partners.has).map((partner) =>
    reconcilePartner(deps, partner, lastDay),
  );
  await Promise.allSettled(runs);
  return (await Promise.all(runs)).flat();
}

export const yesterday = ({ clock }: Deps<'clock'>): string => daysAfter(watDay(clock.now()), -1);
