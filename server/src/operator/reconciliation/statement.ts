// Their side of a reconciliation: fetching a statement, and reading its lines as events.
import { after, DAY_MS, startOfWatDay } from '@money-transfer/core/common/time';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import { MAX_STATEMENT_LINES, Statement } from '@money-transfer/core/partners/statements';
import { z } from 'zod';
import type { MoneyDeps, PartnerEvent } from '../../money/deps';
import { findHandler } from '../../money/events/receive';
import type { Deps } from '../../platform/platform';

/** Each line is read by itself, so that a bad one costs no other. */
export const Page = Statement.extend({ items: z.array(z.unknown()).max(MAX_STATEMENT_LINES) });

const Typed = z.object({ type: z.string() });

/** Ends with an error if the partner does not give all of it. */
export async function* statementPages(
  { partners }: Deps<'partners'>,
  partner: OrderPartner,
  day: string,
): AsyncGenerator<unknown[] | Error> {
  const from = startOfWatDay(day);
  const query = new URLSearchParams({
    from: from.toISOString(),
    to: after(from, DAY_MS).toISOString(),
  });
  const cursors = new Set<string>();
  for (;;) {
    const reply = await partners.call({ partner, path: `/statement?${query}`, expect: Page });
    if (reply.outcome !== 'answered')
      return yield new Error(`The ${partner} gave no statement for ${day}.`);
    yield reply.body.items;
    const { nextCursor } = reply.body;
    if (!nextCursor) return;
    if (cursors.has(nextCursor)) return yield new Error(`The ${partner}'s statement never ends.`);
    cursors.add(nextCursor);
    query.set('cursor', nextCursor);
  }
}

/** A problem names fields and never their values, since a line can hold a token or gift code. */
export function readLine(
  deps: Pick<MoneyDeps, 'eventHandlers'>,
  partner: OrderPartner,
  line: unknown,
): { event?: PartnerEvent; problem?: string } {
  const handler = findHandler(deps, partner, Typed.safeParse(line).data?.type);
  if (!handler) return { problem: 'has no type that we know' };
  // Deciding an old purchase again would hold money for nothing.
  if ('isQuestion' in handler && handler.isQuestion) return {};
  const { data, error } = handler.schema.safeParse(line);
  return error ? { problem: `has a bad ${error.issues[0]?.path.join('.')}` } : { event: data };
}
