import { after, DAY_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { ORDER_PARTNERS, type OrderPartner } from '@money-transfer/core/partners/common';
import { Statement } from '@money-transfer/core/partners/statements';
import type { MoneyDeps, Notice } from '../../money/deps';
import { raiseFlag } from '../../money/flags/raise';
import { statement } from '../../platform/db/statement';
import type { Deps } from '../../platform/platform';
import {
  bookMissedCredits,
  compareOrders,
  compareOtherLines,
  keyOf,
  type Difference,
} from './statement-lines';
import { findUnlisted, UnansweredQuery } from './unlisted';

/** Days are read again while a lost reversal may still change them. */
const DAYS_READ_AGAIN = 3;
const MAX_DAYS_CAUGHT_UP = 31;
/** A notice can be retried for days, so a line is remembered for longer than that. */
const DAYS_LINES_ARE_KEPT = 7;

export interface Reconciliation {
  partner: OrderPartner;
  day: string;
  lines: number;
  creditsBooked: number;
  differences: string[];
}

const daysAfter = (day: string, count: number): string =>
  watDay(after(startOfWatDay(day), count * DAY_MS));

async function* statementPages(
  { partners }: Deps<'partners'>,
  partner: OrderPartner,
  day: string,
): AsyncGenerator<Notice[]> {
  const [from = '', to = ''] = [day, daysAfter(day, 1)].map((d) => startOfWatDay(d).toISOString());
  const query = new URLSearchParams({ from, to });
  const cursors = new Set<string>();
  for (;;) {
    const reply = await partners.call({ partner, path: `/statement?${query}`, expect: Statement });
    if (reply.outcome !== 'answered')
      throw new Error(`The ${partner} gave no statement for ${day}.`);
    yield reply.body.items;
    const { nextCursor } = reply.body;
    if (!nextCursor) return;
    if (cursors.has(nextCursor)) throw new Error(`The ${partner}'s statement never ends.`);
    cursors.add(nextCursor);
    query.set('cursor', nextCursor);
  }
}

const rememberLines = statement(`
  INSERT INTO statement_lines (partner, day, key)
  SELECT $1, $2, * FROM unnest($3::text[]) ON CONFLICT DO NOTHING`);

async function reconcileDay(
  deps: MoneyDeps,
  partner: OrderPartner,
  day: string,
): Promise<Reconciliation> {
  const { db, clock } = deps;
  const startedAt = clock.now();
  const handlers = deps.eventHandlers.filter(({ from }) => from.includes(partner));
  const result: Reconciliation = { partner, day, lines: 0, creditsBooked: 0, differences: [] };

  async function flag(differences: Difference[] | AsyncIterable<Difference>): Promise<void> {
    for await (const difference of differences) {
      await raiseFlag(db, clock.now(), { kind: 'statement_difference', ...difference });
      result.differences.push(difference.summary);
    }
  }

  for await (const page of statementPages(deps, partner, day)) {
    const lines = page.flatMap(
      (line) => handlers.find(({ type }) => type === line.type)?.schema.safeParse(line).data ?? [],
    );
    if (lines.length < page.length) {
      const summary = `The ${partner}'s statement for ${day} has lines that we cannot read.`;
      await flag([{ subject: `${partner}:${day}:unreadable`, summary }]);
    }
    // Kept from today, since a credit that an old statement makes us book is dated today.
    await rememberLines(db, partner, watDay(startedAt), lines.map(keyOf));
    result.lines += page.length;
    result.creditsBooked += await bookMissedCredits(deps, lines);
    await flag(await compareOrders(deps, partner, lines));
    await flag(await compareOtherLines(deps, partner, lines));
  }

  const endOfDay = after(startOfWatDay(day), DAY_MS - 1);
  const through = endOfDay < startedAt ? endOfDay : startedAt;
  await flag(findUnlisted(deps, partner, { from: startOfWatDay(day), through }));
  return result;
}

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

/** A day with an unanswered query stays due, but holds up no missed credit of the days after it. */
async function reconcilePartner(
  deps: MoneyDeps,
  partner: OrderPartner,
  lastDay: string,
): Promise<Reconciliation[]> {
  const { db, clock } = deps;
  const today = watDay(clock.now());
  const results: Reconciliation[] = [];
  let unanswered: UnansweredQuery | undefined;
  for (const day of await daysDue(deps, partner, lastDay)) {
    try {
      results.push(await reconcileDay(deps, partner, day));
    } catch (error) {
      if (!(error instanceof UnansweredQuery)) throw error;
      unanswered ??= error;
    }
    if (day < today && !unanswered) {
      await db
        .insertInto('reconciledDays')
        .values({ partner, day })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
  if (unanswered) throw unanswered;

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
  const runs = ORDER_PARTNERS.map((partner) => reconcilePartner(deps, partner, lastDay));
  await Promise.allSettled(runs);
  return (await Promise.all(runs)).flat();
}

export const yesterday = ({ clock }: Deps<'clock'>): string => daysAfter(watDay(clock.now()), -1);
