// Reading routines, any number of them in a few statements.
import type { Business } from '@money-transfer/core/business/api';
import { isOnSale } from '@money-transfer/core/business/terms';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { formatPhone } from '@money-transfer/core/people/phone';
import type { TopUpPurchase } from '@money-transfer/core/top-ups/api';
import type { Routine } from '@money-transfer/core/top-ups/routines/api';
import { stored } from '../../../money/payment-kind';
import type { Db } from '../../../platform/db/database';
import { statement } from '../../../platform/db/statement';
import type { Deps } from '../../../platform/platform';
import { moverOf, readNumbers } from '../people/networks';
import { EVER, groupBy, readPurchases } from '../people/purchases';
import { priceToday } from '../plans/bundles';
import type { RoutineRow, StoredLine } from './tables';
import { askFor, linesOf, offerOf, runsOutAt, totalOf, type OfferedLine } from './turn';

export interface Loaded<Row = RoutineRow> {
  row: Row;
  lines: OfferedLine[];
  labelOf(phone: string): string;
  /** False while the operator sells none of its lines' products. */
  isSold: boolean;
}

/** The earliest purchase that can bear on a routine. */
function horizonOf({ schedule, lines, formerTurnAt, turnAt }: RoutineRow): Date {
  if (schedule.every === 'bundle') return EVER;
  const savedMs = Math.min(...lines.map(({ savedAt }) => Date.parse(savedAt)));
  return after(formerTurnAt ?? new Date(Math.min(savedMs, turnAt?.getTime() ?? savedMs)), -DAY_MS);
}

const purchaseIn = ({
  priceKobo: _priceKobo,
  savedAt: _savedAt,
  ...purchase
}: StoredLine): TopUpPurchase => purchase;

export async function load<Row extends RoutineRow>(
  db: Db,
  business: Business,
  rows: Row[],
): Promise<Loaded<Row>[]> {
  if (rows.length === 0) return [];
  const since = new Map<string, Date>();
  for (const row of rows) {
    const [horizon, earlier] = [horizonOf(row), since.get(row.userId)];
    if (!earlier || horizon < earlier) since.set(row.userId, horizon);
  }
  const purchases = groupBy(await readPurchases(db, since), ({ userId }) => userId);
  const lines = rows.flatMap((row) =>
    linesOf(row, purchases.get(row.userId) ?? []).map((line) => ({ ...line, row })),
  );

  const book = await readNumbers(
    db,
    lines.map(({ row, stored: { phone } }) => ({ userId: row.userId, phone })),
  );
  const priced = await priceToday(
    db,
    lines.map((line) => purchaseIn(line.stored)),
  );
  const move = moverOf(db, book);
  const sells = ({ type }: StoredLine): boolean => isOnSale(business, type);
  const offered = await Promise.all(
    lines.map(async (line, index) => ({
      ...line,
      offer: offerOf(line, await move(line.row.userId, stored(priced[index])), sells(line.stored)),
    })),
  );

  const byRoutine = groupBy(offered, ({ row }) => row.id);
  return rows.map((row) => ({
    row,
    lines: byRoutine.get(row.id) ?? [],
    labelOf: (phone) => book({ userId: row.userId, phone })?.name ?? formatPhone(phone),
    isSold: row.lines.some(sells),
  }));
}

export function nextTurnOf({ row, lines }: Loaded): Date | null {
  if (row.paused) return null;
  if (row.schedule.every !== 'bundle') return row.nextAt;
  const coming = lines.map(runsOutAt).filter((moment) => moment > (row.turnAt ?? EVER));
  return coming.sort((a, b) => a.getTime() - b.getTime())[0] ?? null;
}

export function present(loaded: Loaded): Routine {
  const { id, name, schedule, paused, turnAt, turnSkipped } = loaded.row;
  const asked =
    turnAt && !turnSkipped && askFor(loaded.row, { ...loaded.row, turnAt }, loaded.lines);
  const isDone =
    asked && totalOf(asked) === 0 && asked.some(({ leftOut }) => leftOut?.reason === 'paid');
  const lines = asked && !isDone ? asked : loaded.lines.map(({ offer }) => offer);
  return {
    id,
    name,
    schedule,
    paused,
    dueAt: asked && !isDone ? turnAt.toISOString() : null,
    nextAt: nextTurnOf(loaded)?.toISOString() ?? null,
    lines,
    totalKobo: totalOf(lines),
  };
}

const selectRoutines = statement<RoutineRow>(
  'SELECT * FROM top_up_routines WHERE user_id = $1 ORDER BY lower(name), id',
);

export const listRoutines = async (
  { db, business }: Deps<'db' | 'business'>,
  userId: string,
): Promise<Routine[]> => (await load(db, business, await selectRoutines(db, userId))).map(present);

const upsert = statement(`
  INSERT INTO top_up_routines (
    id, user_id, name, schedule, lines, paused, turn_at, turn_skipped, skips, former_turn_at, next_at, checked_for, due_at
  )
  SELECT * FROM json_to_recordset($1) AS routine (
    id uuid, "userId" uuid, name text, schedule jsonb, lines jsonb, paused boolean, "turnAt" timestamptz,
    "turnSkipped" boolean, skips jsonb, "formerTurnAt" timestamptz, "nextAt" timestamptz,
    "checkedFor" timestamptz, "dueAt" timestamptz
  )
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, schedule = excluded.schedule, lines = excluded.lines,
    paused = excluded.paused, turn_at = excluded.turn_at, turn_skipped = excluded.turn_skipped,
    skips = excluded.skips, former_turn_at = excluded.former_turn_at, next_at = excluded.next_at,
    checked_for = excluded.checked_for, due_at = excluded.due_at`);

/** Rows that are new, or that the caller has locked. */
export const saveRoutines = (db: Db, rows: RoutineRow[]): Promise<unknown> =>
  upsert(db, JSON.stringify(rows));
