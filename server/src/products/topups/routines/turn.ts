// Which of a routine's lines a turn asks for. Nothing here reads or writes.
import { after, DAY_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { sumKobo } from '@money-transfer/core/money/naira';
import type { TopUp, TopUpPurchase } from '@money-transfer/core/top-ups/api';
import { describeBundle } from '@money-transfer/core/top-ups/bundles';
import type { LeftOut, RoutineLine } from '@money-transfer/core/top-ups/routines/api';
import { lastMorning } from '@money-transfer/core/top-ups/routines/schedule';
import { v5 as nameBasedId } from 'uuid';
import { longestLasting, type Bought } from '../people/purchases';
import type { RoutineRow, StoredLine } from './tables';

const TRIES = 3;
/** Airtime older than this still leaves someone out only if it was as much as their line. */
const FRESH_AIRTIME_MS = 7 * DAY_MS;
/** The turn before, paid this late, serves for this one too. */
const LATE_MS = 2 * DAY_MS;

export type Turn = Pick<RoutineRow, 'formerTurnAt' | 'skips'> & { turnAt: Date };

export interface Line {
  key: string;
  stored: StoredLine;
  /** Of its own kind, for its own number, newest first. */
  purchases: Bought[];
}

/** A key outlives a change of amount, plan or order, so no edit makes a paid line due again. */
export const keysOf = (lines: TopUpPurchase[]): string[] =>
  lines.map(({ phone, type }, index) => {
    const earlier = lines.slice(0, index).filter((it) => it.phone === phone && it.type === type);
    return `${phone} ${type} ${earlier.length}`;
  });

/**
 * A line's references follow from its turn's day, and the ledger takes a reference once. So no
 * second tap, phone or node can pay it twice. Only a refund frees the next reference.
 */
function attemptAt(
  routineId: string,
  turnAt: Date,
  { key, purchases }: Line,
): { paid?: Bought; reference?: string } {
  for (let tries = 0; tries < TRIES; tries += 1) {
    const reference = nameBasedId(`${watDay(turnAt)} ${key} ${tries}`, routineId);
    const paid = purchases.find((bought) => bought.reference === reference);
    if (!paid) return { reference };
    if (paid.stands) return { paid };
  }
  return {};
}

/** What the latest turn delivered becomes the line, so that a change is marked only until it is paid. */
export function linesOf({ id, lines, turnAt }: RoutineRow, all: Bought[]): Line[] {
  const keys = keysOf(lines);
  return lines.map((stored, index) => {
    const purchases = all.filter(
      ({ purchase }) => purchase.phone === stored.phone && purchase.type === stored.type,
    );
    const line = { key: keys[index] ?? '', stored, purchases };
    const paid = turnAt && purchases.length > 0 && attemptAt(id, turnAt, line).paid;
    if (!paid || paid.status !== 'successful' || paid.createdAt <= new Date(stored.savedAt))
      return line;
    return {
      ...line,
      stored: { ...paid.purchase, priceKobo: paid.amountKobo, savedAt: stored.savedAt },
    };
  });
}

/** The last morning before its data ends. With none running when it was saved, that very moment. */
export function runsOutAt({ stored, purchases }: Line): Date {
  const savedAt = new Date(stored.savedAt);
  const endsAt = longestLasting(purchases)?.bundle.endsAt;
  return endsAt && lastMorning(endsAt) > savedAt ? lastMorning(endsAt) : savedAt;
}

function toppedUp(
  { turnAt, formerTurnAt }: Turn,
  line: Line,
  ownIds: string[],
): Bought | undefined {
  const { savedAt, priceKobo } = line.stored;
  const sinceMs = Math.min(
    Math.max(Date.parse(savedAt) + 1, formerTurnAt?.getTime() ?? 0),
    startOfWatDay(watDay(turnAt)).getTime(),
  );
  return line.purchases.find(({ id, stands, createdAt, amountKobo, bundle }) => {
    if (!stands || createdAt.getTime() < sinceMs || ownIds.includes(id)) return false;
    if (bundle) return bundle.endsAt > turnAt;
    return amountKobo >= priceKobo || createdAt > after(turnAt, -FRESH_AIRTIME_MS);
  });
}

/** The payments of the routine itself, which top nobody up "in the meantime". */
function ownPayments({ id }: RoutineRow, { turnAt, formerTurnAt }: Turn, lines: Line[]): string[] {
  return lines.flatMap((line) => {
    if (line.purchases.length === 0) return [];
    const former = formerTurnAt && attemptAt(id, formerTurnAt, line).paid;
    const onTime = former && former.createdAt < after(turnAt, -LATE_MS) ? former : undefined;
    return [onTime, attemptAt(id, turnAt, line).paid].flatMap((paid) => paid?.id ?? []);
  });
}

/** The line at today's price, with the nearest bundle in place of a withdrawn one. */
export function offerOf(
  { key, stored }: Line,
  { replacement, ...today }: TopUp,
  isSold: boolean,
): RoutineLine {
  const offer: RoutineLine =
    replacement && today.bundle
      ? {
          ...today,
          key,
          bundle: replacement,
          amountKobo: replacement.priceKobo,
          replaces: describeBundle(today.bundle),
        }
      : { ...today, key };
  if (!isSold || offer.bundle?.active === false)
    return { ...offer, leftOut: { reason: 'not_on_sale' } };
  return offer.amountKobo === stored.priceKobo ? offer : { ...offer, wasKobo: stored.priceKobo };
}

export type OfferedLine = Line & { offer: RoutineLine };

/** Each line with the reference to pay it under, or with why it is left out. */
export function askFor(routine: RoutineRow, turn: Turn, lines: OfferedLine[]): RoutineLine[] {
  const ownIds = ownPayments(routine, turn, lines);

  function unneeded(line: Line): LeftOut | undefined {
    if (routine.schedule.every !== 'bundle') {
      const bought = toppedUp(turn, line, ownIds);
      return bought && { reason: 'topped_up', at: bought.createdAt.toISOString() };
    }
    const lasting = longestLasting(line.purchases);
    if (!lasting || lastMorning(lasting.bundle.endsAt) <= turn.turnAt) return undefined;
    return lasting.createdAt >= turn.turnAt
      ? { reason: 'topped_up', at: lasting.createdAt.toISOString() }
      : { reason: 'has_data', at: lasting.bundle.endsAt.toISOString() };
  }

  return lines.map((line): RoutineLine => {
    const { key, offer } = line;
    const { paid, reference } = attemptAt(routine.id, turn.turnAt, line);
    if (paid) return { ...offer, leftOut: { reason: 'paid', at: paid.createdAt.toISOString() } };
    if (offer.leftOut) return offer;
    if (!reference) return { ...offer, leftOut: { reason: 'kept_failing' } };
    if (turn.skips[key]) return { ...offer, leftOut: { reason: 'skipped' } };
    const leftOut = turn.skips[key] === false ? undefined : unneeded(line);
    return leftOut ? { ...offer, leftOut } : { ...offer, reference };
  });
}

export const totalOf = (lines: RoutineLine[]): number =>
  sumKobo(lines.map(({ leftOut, amountKobo }) => (leftOut ? 0 : amountKobo)));
