// Telling a new event from a repeat.
import { formatNaira } from '@money-transfer/core/money/naira';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { statement } from '../../platform/db/statement';
import type { Admitted, Booking, MoneyEvent, Outcome } from '../deps';
import { clearFlags, type NewFlag } from '../flags/raise';
import type { EventRow } from './tables';

/** What flags about an event are filed under. */
export const flagSubjectOf = ({ type, key }: Pick<EventRow, 'type' | 'key'>): string =>
  `${type}:${key}`;

export const describeEvent = ({ type, key }: Pick<EventRow, 'type' | 'key'>): string =>
  `${type.replaceAll('_', ' ')} ${key}`;

interface OurRecord extends Pick<NewFlag, 'subject' | 'userId' | 'transactionId'> {
  /** Such as `order 123`. */
  description: string;
  amountKobo: number;
}

/** The flag for an event whose amount is not the one on our record. */
export function amountMismatch(
  partner: PartnerName,
  toldKobo: number,
  { description, amountKobo, ...about }: OurRecord,
): NewFlag | undefined {
  if (toldKobo === amountKobo) return undefined;
  const summary = `The ${partner} gave ${description} as ${formatNaira(toldKobo)}. We have ${formatNaira(amountKobo)}.`;
  return { ...about, kind: 'amount_mismatch', summary };
}

const TOLD = `json_to_recordset($2) AS told (
  key text, alias text, partner text, subject text, "amountKobo" bigint, "postingId" uuid, listed boolean
)`;

const insertNew = statement<{ postingId: string }>(`
  INSERT INTO partner_events (type, key, alias, partner, subject, amount_kobo, posting_id, listed, booked_at)
  SELECT $1, told.*, $3 FROM ${TOLD}
  ON CONFLICT DO NOTHING RETURNING posting_id`);

type First = EventRow & Pick<NewFlag, 'userId' | 'transactionId'> & { repeatId: string };

const selectFirsts = statement<First>(`
  WITH first AS (
    SELECT "postingId" AS repeat_id, told.listed AS listed_now, booked.* FROM ${TOLD}, LATERAL (
      SELECT * FROM partner_events WHERE type = $1 AND key = told.key
      UNION ALL SELECT * FROM partner_events WHERE type = $1 AND alias = told.alias
      LIMIT 1
    ) AS booked
  ), ticked_off AS (
    UPDATE partner_events SET listed = true
    WHERE type = $1 AND key = ANY (ARRAY (SELECT key FROM first WHERE listed_now AND NOT listed))
  )
  SELECT first.*, made.* FROM first LEFT JOIN LATERAL (
    SELECT id AS transaction_id, user_id FROM transactions WHERE id = posting_id LIMIT 1
  ) AS made ON true`);

function outcomeOfRepeat(
  partner: PartnerName,
  toldKobo: number | undefined,
  first: First,
): Outcome {
  const { amountKobo, userId, transactionId } = first;
  if (toldKobo === undefined || amountKobo === null) return {};
  const record = { subject: flagSubjectOf(first), description: describeEvent(first), amountKobo };
  return { contradiction: amountMismatch(partner, toldKobo, { ...record, userId, transactionId }) };
}

/** Records the events that are new, and gives the outcome of each that is not. */
export async function findRepeats(
  { tx, now }: Booking,
  handler: MoneyEvent,
  events: Admitted[],
): Promise<Map<Admitted, Outcome>> {
  const { type } = handler;
  const told = events.flatMap((admitted) => {
    const identity = handler.identify?.(admitted);
    if (!identity) return [];
    const { event, partner, source, postingId } = admitted;
    // No statement is expected to list what only the operator said.
    const listed = source === 'statement' || source === 'operator';
    const row = { ...identity, key: handler.keyOf(event), subject: handler.subjectOf(event) };
    return { admitted, row: { ...row, partner, postingId, listed } };
  });
  const outcomes = new Map<Admitted, Outcome>();
  if (told.length === 0) return outcomes;

  const asJson = (some: typeof told): string => JSON.stringify(some.map(({ row }) => row));
  const freshIds = new Set(
    (await insertNew(tx, type, asJson(told), now)).map((row) => row.postingId),
  );
  const repeats = told.filter(({ row }) => !freshIds.has(row.postingId));
  const found = repeats.length > 0 ? await selectFirsts(tx, type, asJson(repeats)) : [];
  const firsts = new Map(found.map((first) => [first.repeatId, first]));

  const subjects: string[] = [];
  for (const { admitted, row } of told) {
    const first = firsts.get(row.postingId);
    if (first) outcomes.set(admitted, outcomeOfRepeat(row.partner, row.amountKobo, first));
    if (row.listed && !first?.listed) subjects.push(flagSubjectOf(first ?? { type, key: row.key }));
  }
  const kinds: NewFlag['kind'][] = ['statement_difference', 'unknown_card'];
  await clearFlags(tx, now, { kinds, subjects }, 'It is booked, and the statement lists it.');
  return outcomes;
}
