import { watDay } from '@money-transfer/core/common/time';
import { formatNairaShort, sumKobo } from '@money-transfer/core/money/naira';
import type { RoutineLine } from '@money-transfer/core/top-ups/routines/api';
import { changeNote, leftOutSentence } from '@money-transfer/core/top-ups/routines/words';
import type { NewAlert } from '../../../outbox/record';
import type { Loaded } from './routines';
import { totalOf } from './turn';

const inWords = new Intl.ListFormat('en-GB');

const shortBy = (shortKobo: number): string =>
  `Your wallet is ${formatNairaShort(shortKobo)} short`;

export function dueAlert(
  { row, labelOf }: Loaded,
  lines: RoutineLine[],
  balanceKobo: number,
): NewAlert {
  const asked = lines.filter(({ leftOut }) => !leftOut);
  const totalKobo = totalOf(lines);
  const who = (some: RoutineLine[]): string =>
    inWords.format(new Set(some.map(({ phone }) => labelOf(phone))));
  const changed = asked.filter(changeNote);
  // Whoever's bundle is still running was never expected in this turn.
  const missing = lines.filter(({ leftOut }) => leftOut?.reason !== 'has_data');
  const sentences = [
    totalKobo > 0 && `${formatNairaShort(totalKobo)} for ${who(asked)}.`,
    changed.length > 0 && `The price, plan or network has changed for ${who(changed)}.`,
    leftOutSentence(missing, labelOf),
    totalKobo > Math.max(0, balanceKobo) && `${shortBy(totalKobo - balanceKobo)}.`,
    totalKobo > 0 && 'Nothing is paid without your PIN.',
  ];
  return {
    userId: row.userId,
    category: 'reminder',
    title: totalKobo > 0 ? `“${row.name}” is due` : `“${row.name}” has nothing to pay`,
    body: sentences.filter(Boolean).join(' '),
    link: { to: 'routine', routineId: row.id },
  };
}

export interface Coming {
  name: string;
  at: Date;
  totalKobo: number;
}

/** One warning for all that a user has coming, since one wallet pays for them all. */
export function shortAlert(
  userId: string,
  coming: Coming[],
  balanceKobo: number,
  now: Date,
): NewAlert | undefined {
  const costly = coming.filter(({ totalKobo }) => totalKobo > 0);
  const totalKobo = sumKobo(costly.map((turn) => turn.totalKobo));
  if (totalKobo <= Math.max(0, balanceKobo)) return undefined;
  const day = costly.some(({ at }) => watDay(at) === watDay(now)) ? 'today' : 'tomorrow';
  const names = inWords.format(costly.map(({ name }) => `“${name}”`));
  return {
    userId,
    category: 'reminder',
    title: `Fund your wallet for ${day}`,
    body: `${names} will need ${formatNairaShort(totalKobo)} ${day}. ${shortBy(totalKobo - balanceKobo)}.`,
    link: { to: 'fund_wallet' },
  };
}
