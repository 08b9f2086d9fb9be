// One partner's day. Every line goes in by the door that its notice would have taken.
import { after, DAY_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { countOf } from '@money-transfer/core/common/words';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import type { MoneyDeps, Outcome, PartnerEvent } from '../../money/deps';
import { receive } from '../../money/events/receive';
import { clearFlags, raiseFlag } from '../../money/flags/raise';
import { readLine, statementPages } from './statement';
import { findUnlisted, rememberListedOrders, type Difference } from './unlisted';

const UNREADABLE_LINES_NAMED = 10;

export interface Reconciliation {
  partner: OrderPartner;
  day: string;
  lines: number;
  /** Events that we had missed. */
  booked: number;
  differences: string[];
  /** What kept it from being finished. The day is then read again. */
  errors: unknown[];
}

export async function reconcileDay(
  deps: MoneyDeps,
  partner: OrderPartner,
  day: string,
): Promise<Reconciliation> {
  const { db, clock } = deps;
  const startedAt = clock.now();
  const result: Reconciliation = { partner, day, lines: 0, booked: 0, differences: [], errors: [] };
  const unreadable: string[] = [];

  function count({ booked, contradiction }: Outcome): void {
    if (booked) result.booked += 1;
    if (contradiction) result.differences.push(contradiction.summary);
  }
  const book = (event: PartnerEvent): Promise<unknown> =>
    receive(deps, { partner, source: 'statement', event }).then(count, (error: unknown) =>
      result.errors.push(error),
    );

  async function flag(difference: Difference): Promise<void> {
    await raiseFlag(
      db,
      clock.now(),
      { ...difference, kind: 'statement_difference', partner },
      { reread: true },
    );
    result.differences.push(difference.summary);
  }

  for await (const page of statementPages(deps, partner, day)) {
    if (page instanceof Error) return { ...result, errors: [...result.errors, page] };
    const events = page.flatMap((line) => {
      result.lines += 1;
      const { event, problem } = readLine(deps, partner, line);
      if (problem) unreadable.push(`line ${result.lines} ${problem}`);
      return event ?? [];
    });
    await rememberListedOrders(db, partner, watDay(startedAt), events);
    // Kinds go in the order that they are declared, so a card is made before it is charged, and closed last.
    for (const { type } of deps.eventHandlers) {
      await Promise.all(events.filter((event) => event.type === type).map(book));
    }
  }

  const subject = `${partner}:${day}:unreadable`;
  if (unreadable.length > 0) {
    const named = unreadable.slice(0, UNREADABLE_LINES_NAMED).join('; ');
    const summary = `The ${partner}'s statement for ${day} has ${countOf(unreadable.length, 'line')} that we cannot read: ${named}.`;
    await flag({ subject, summary });
  } else {
    await clearFlags(
      db,
      clock.now(),
      { kinds: ['statement_difference'], subjects: [subject] },
      'Every line can now be read.',
    );
  }
  // A line that failed to book would pass for one that is not listed.
  if (result.errors.length > 0) return result;

  const from = startOfWatDay(day);
  const until = new Date(Math.min(after(from, DAY_MS).getTime(), startedAt.getTime() + 1));
  for await (const finding of findUnlisted(deps, partner, { from, until })) {
    if (finding instanceof Error) result.errors.push(finding);
    else await ('summary' in finding ? flag(finding) : book(finding));
  }
  return result;
}
