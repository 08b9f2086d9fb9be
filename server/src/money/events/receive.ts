// The one door. A reply, a notice, a status query, a statement's line and the operator's word all
// come in here, and each event is booked once, by whichever of them is first.
import { batched } from '../../platform/batched';
import { BUSY, RowLocked, type Busy } from '../../platform/db/contention';
import { newId } from '../../platform/ids';
import type {
  Admitted,
  Booking,
  EventHandler,
  Incoming,
  MoneyDeps,
  MoneyEvent,
  Outcome,
  PartnerEvent,
} from '../deps';
import { raiseFlag } from '../flags/raise';
import { findRepeats } from './once';

export const findHandler = (
  { eventHandlers }: Pick<MoneyDeps, 'eventHandlers'>,
  partner: Incoming['partner'],
  type: unknown,
): EventHandler | undefined =>
  eventHandlers.find((handler) => handler.type === type && handler.from.includes(partner));

function handlerOf(deps: MoneyDeps, { partner, event }: Incoming): EventHandler {
  const handler = findHandler(deps, partner, event.type);
  if (!handler) throw new Error(`Nothing handles ${event.type} from the ${partner}.`);
  return handler;
}

async function bookTogether(
  booking: Booking,
  handler: MoneyEvent,
  incoming: Incoming[],
): Promise<(Outcome | Busy)[]> {
  const { tx, now } = booking;
  const wallets = await handler.lock(
    tx,
    incoming.map(({ event }) => handler.subjectOf(event)),
  );
  const attempts = incoming.map((one, index): Admitted | Busy => {
    const wallet = wallets[index];
    return wallet === BUSY ? BUSY : { ...one, wallet, postingId: newId() };
  });
  const admitted = attempts.filter((attempt) => attempt !== BUSY);

  const outcomes = await findRepeats(booking, handler, admitted);
  const fresh = admitted.filter((one) => !outcomes.has(one));
  const booked = fresh.length > 0 ? await handler.book(booking, fresh) : [];
  fresh.forEach((one, index) => outcomes.set(one, booked[index] ?? {}));

  for (const [{ partner, source }, { contradiction }] of outcomes) {
    // A notice is the partner speaking afresh. Anything else, we asked for again.
    if (contradiction)
      await raiseFlag(tx, now, { ...contradiction, partner }, { reread: source !== 'notice' });
  }
  return attempts.map((attempt) => (attempt === BUSY ? BUSY : (outcomes.get(attempt) ?? {})));
}

type Batch = (deps: MoneyDeps, incoming: Incoming) => Promise<Outcome>;

const batches = new WeakMap<MoneyEvent, Batch>();

function batchOf(handler: MoneyEvent): Batch {
  const batch =
    batches.get(handler) ??
    batched<Incoming, Outcome, MoneyDeps>(
      (deps, incoming) =>
        deps.db
          .transaction()
          .execute((tx) => bookTogether({ deps, tx, now: deps.clock.now() }, handler, incoming)),
      ({ event }) => handler.keyOf(event),
    );
  batches.set(handler, batch);
  return batch;
}

/** Books an event, in one commit with the others of its kind that arrive beside it. */
export async function receive<Event extends PartnerEvent>(
  deps: MoneyDeps,
  incoming: Incoming<Event>,
): Promise<Outcome> {
  const handler = handlerOf(deps, incoming);
  if ('react' in handler) return handler.react(deps, incoming.event).then(() => ({}));
  if (handler.prepare && !(await handler.prepare(deps, incoming))) return {};
  return (await handler.bookAtOnce?.(deps, incoming)) ?? batchOf(handler)(deps, incoming);
}

/** Books the operator's word in the caller's commit, beside its line in the audit log. */
export async function receiveFromOperator<Event extends PartnerEvent>(
  booking: Booking,
  word: Omit<Incoming<Event>, 'source'>,
): Promise<Outcome> {
  const incoming = { ...word, source: 'operator' as const };
  const handler = handlerOf(booking.deps, incoming);
  if ('react' in handler) throw new Error(`There is nothing to book in ${handler.type}.`);
  const [outcome = {}] = await bookTogether(booking, handler, [incoming]);
  if (outcome === BUSY) throw new RowLocked();
  return outcome;
}

/** For a kind whose events are booked one after another. */
export const oneByOne =
  <Event>(book: (booking: Booking, admitted: Admitted<Event>) => Promise<Outcome>) =>
  async (booking: Booking, events: Admitted<Event>[]): Promise<Outcome[]> => {
    const outcomes: Outcome[] = [];
    for (const admitted of events) outcomes.push(await book(booking, admitted));
    return outcomes;
  };
