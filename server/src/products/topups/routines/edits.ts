import { after, DAY_MS } from '@money-transfer/core/common/time';
import type { TopUpPurchase } from '@money-transfer/core/top-ups/api';
import type { NewRoutine, Routine, RoutineChange } from '@money-transfer/core/top-ups/routines/api';
import {
  MAX_ROUTINES,
  MIN_RENEWED_HOURS,
  morningOf,
  turnAfter,
} from '@money-transfer/core/top-ups/routines/schedule';
import { purchaseKey } from '@money-transfer/core/top-ups/rules';
import { isDeepStrictEqual } from 'node:util';
import { lockWallet } from '../../../money/ledger/lock';
import { transact } from '../../../platform/db/contention';
import type { Db, Tx } from '../../../platform/db/database';
import { only, statement } from '../../../platform/db/statement';
import { notFound, refused } from '../../../platform/http/refusal';
import { newId } from '../../../platform/ids';
import { runSoon } from '../../../platform/jobs/scheduled';
import type { Deps } from '../../../platform/platform';
import { quoteLines } from '../plans/bundles';
import { ROUTINES_JOB } from './job';
import { load, present, saveRoutines } from './routines';
import type { RoutineRow, StoredLine } from './tables';
import { keysOf } from './turn';

const lockRoutines = statement<RoutineRow>(
  'SELECT * FROM top_up_routines WHERE user_id = $1 ORDER BY id FOR UPDATE',
);

/** A line that was there already keeps the price that it is compared with. */
async function storedLines(
  db: Db,
  now: Date,
  routine: RoutineRow,
  lines: TopUpPurchase[],
): Promise<StoredLine[]> {
  const quoted = await quoteLines(db, lines);
  const unfit = quoted.findIndex(({ bundle }) => (bundle?.validityHours ?? 0) < MIN_RENEWED_HOURS);
  if (routine.schedule.every === 'bundle' && unfit >= 0) {
    const message =
      '“When it runs out” is for data bundles of two days or more. Choose a day, or remove the other lines.';
    throw refused('never_runs_out', message, { field: `lines.${unfit}` });
  }
  return lines.map(
    (line, index) =>
      routine.lines.find((kept) => purchaseKey(kept) === purchaseKey(line)) ?? {
        ...line,
        priceKobo: quoted[index]?.amountKobo ?? 0,
        savedAt: now.toISOString(),
      },
  );
}

/** Starts it afresh. Today counts, unless today has had its turn. */
function restarted(routine: RoutineRow, now: Date): RoutineRow {
  const { schedule, turnAt, lines } = routine;
  if (schedule.every === 'bundle') {
    const savedAt = now.toISOString();
    return { ...routine, nextAt: null, lines: lines.map((line) => ({ ...line, savedAt })) };
  }
  const yesterday = after(morningOf(now), -DAY_MS);
  const from = turnAt && morningOf(turnAt) > yesterday ? morningOf(turnAt) : yesterday;
  return { ...routine, nextAt: turnAfter(schedule, from) };
}

function withSkip(
  routine: RoutineRow,
  { at, skip, line }: NonNullable<RoutineChange['turn']>,
): RoutineRow {
  const { schedule, turnAt, nextAt, lines, skips } = routine;
  if (turnAt?.getTime() === Date.parse(at)) {
    if (line === undefined) return { ...routine, turnSkipped: skip };
    return keysOf(lines).includes(line)
      ? { ...routine, skips: { ...skips, [line]: skip } }
      : routine;
  }
  const skipsNext = skip && line === undefined && nextAt?.getTime() === Date.parse(at);
  return skipsNext && schedule.every !== 'bundle'
    ? { ...routine, nextAt: turnAfter(schedule, nextAt) }
    : routine;
}

async function changed(
  tx: Tx,
  now: Date,
  before: RoutineRow,
  change: RoutineChange,
): Promise<RoutineRow> {
  const { name = before.name, schedule = before.schedule, paused = before.paused } = change;
  let routine = { ...before, name, schedule, paused };
  if (change.lines ?? change.schedule) {
    routine.lines = await storedLines(tx, now, routine, change.lines ?? before.lines);
  }
  if (change.turn) routine = withSkip(routine, change.turn);
  if (!isDeepStrictEqual(schedule, before.schedule) || (before.paused && !paused)) {
    routine = restarted(routine, now);
  }
  return paused ? { ...routine, turnSkipped: true, dueAt: null } : { ...routine, dueAt: now };
}

/** The wallet's lock makes a user's edits take turns, so the limit holds. */
async function edit(
  { db, clock, business }: Deps<'db' | 'clock' | 'business'>,
  userId: string,
  change: RoutineChange,
  choose: (routines: RoutineRow[]) => RoutineRow,
): Promise<Routine> {
  const routine = await transact(db, async (tx) => {
    await lockWallet(tx, userId);
    const row = await changed(tx, clock.now(), choose(await lockRoutines(tx, userId)), change);
    await saveRoutines(tx, [row]);
    return row;
  });
  await runSoon(db, clock.now(), ROUTINES_JOB);
  return present(only(await load(db, business, [routine])));
}

export const startRoutine = (
  deps: Deps<'db' | 'clock' | 'business'>,
  userId: string,
  asked: NewRoutine,
): Promise<Routine> =>
  edit(deps, userId, { ...asked, paused: false }, (others) => {
    if (others.length >= MAX_ROUTINES) {
      throw refused('too_many', `You can keep ${MAX_ROUTINES} routines. Remove one first.`);
    }
    const noTurns = {
      turnAt: null,
      formerTurnAt: null,
      nextAt: null,
      checkedFor: null,
      dueAt: null,
    };
    return {
      ...asked,
      ...noTurns,
      id: newId(),
      userId,
      lines: [],
      paused: true,
      turnSkipped: false,
      skips: {},
    };
  });

export const changeRoutine = (
  deps: Deps<'db' | 'clock' | 'business'>,
  userId: string,
  id: string,
  change: RoutineChange,
): Promise<Routine> =>
  edit(deps, userId, change, (routines) => {
    const routine = routines.find((candidate) => candidate.id === id);
    if (!routine) throw notFound('routine');
    return routine;
  });

const deleteRoutine = statement(
  'DELETE FROM top_up_routines WHERE user_id = $1 AND id = $2 RETURNING 1',
);

export const endRoutine = (db: Db, userId: string, id: string): Promise<void> =>
  transact(db, async (tx) => {
    if ((await deleteRoutine(tx, userId, id)).length === 0) throw notFound('routine');
  });

/** A routine that was for this number alone ends. */
export async function dropFromRoutines(tx: Tx, userId: string, phone: string): Promise<void> {
  for (const routine of await lockRoutines(tx, userId)) {
    const lines = routine.lines.filter((line) => line.phone !== phone);
    if (lines.length === 0) await deleteRoutine(tx, userId, routine.id);
    else if (lines.length < routine.lines.length) await saveRoutines(tx, [{ ...routine, lines }]);
  }
}
