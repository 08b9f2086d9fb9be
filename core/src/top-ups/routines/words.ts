// How a turn reads, in its alert and on its Confirm.
import { formatDay } from '../../common/wat-format';
import { formatNairaShort } from '../../money/naira';
import { moveNote } from '../guard';
import type { LeftOut, RoutineLine } from './api';

/** How the line differs from what was last saved or paid. */
export function changeNote(line: RoutineLine): string | undefined {
  const { replaces, wasKobo, amountKobo } = line;
  const notes = [
    moveNote(line),
    replaces && `${replaces} is no longer on sale, and this is the nearest.`,
    wasKobo && `It was ${formatNairaShort(wasKobo)} and is now ${formatNairaShort(amountKobo)}.`,
  ];
  return notes.filter(Boolean).join(' ') || undefined;
}

/** Follows a name and a colon. */
export function leftOutNote({ reason, at }: LeftOut): string {
  const day = at && formatDay(at);
  return {
    paid: `paid on ${day}`,
    skipped: 'skipped this time',
    topped_up: `topped up on ${day}`,
    has_data: `data should last until ${day}`,
    not_on_sale: 'nothing like it is on sale',
    kept_failing: 'failed three times, and was refunded',
  }[reason];
}

/** "Left out: Dad (topped up on 3 Mar 2027)." */
export function leftOutSentence(
  lines: RoutineLine[],
  labelOf: (phone: string) => string,
): string | undefined {
  const parts = lines.flatMap(({ phone, leftOut }) =>
    leftOut ? `${labelOf(phone)} (${leftOutNote(leftOut)})` : [],
  );
  return parts.length > 0 ? `Left out: ${[...new Set(parts)].join(', ')}.` : undefined;
}
