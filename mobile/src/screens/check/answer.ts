// What the screen says for each result of a check.
import type { CheckResult } from '@money-transfer/core/alerts/check/api';
import { RECENT_MS } from '@money-transfer/core/alerts/check/rules';
import type { Credit, Handover } from '@money-transfer/core/alerts/credits/api';
import { MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import { formatClock, formatDay } from '@money-transfer/core/common/wat-format';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatNairaShort, sumKobo } from '@money-transfer/core/money/naira';

export interface Answer {
  /** Only `landed` says that goods may go. */
  kind: 'landed' | 'waiting' | 'caution' | 'refused';
  title: string;
  message?: string;
  /** The one payment that it is about. */
  credit?: Credit;
  /** The credits that make up one payment, which are handed over for together. */
  parts?: Credit[];
  /** Listed beneath it. */
  others?: { title: string; credits: Credit[] };
  /** A new payment would change it. */
  isWatching?: boolean;
}

const JUST_IN_MS = 10 * MINUTE_MS;
const HOLD_ON = 'Do not hand anything over.';
const NOT_THIS_ONE = 'If you are waiting for a new payment, this is not it.';

export function handoverWords({ at, by }: Handover, now: string | number): string {
  const isToday = watDay(new Date(at)) === watDay(new Date(now));
  const when = `${isToday ? '' : `on ${formatDay(at)} `}at ${formatClock(at)}`;
  return `${by === 'owner' ? 'You' : 'Your assistant'} handed over for this ${when}`;
}

const isRecent = ({ createdAt }: Credit, now: string): boolean =>
  Date.parse(now) - Date.parse(createdAt) <= RECENT_MS;

function answerAbout(credit: Credit, now: string): Answer {
  if (credit.handover)
    return { kind: 'refused', title: handoverWords(credit.handover, now), credit };
  // A true message from an earlier sale is the easiest fake of all.
  if (!isRecent(credit, now))
    return { kind: 'caution', title: 'Came earlier', message: NOT_THIS_ONE, credit };
  const isJustIn = Date.parse(now) - Date.parse(credit.createdAt) <= JUST_IN_MS;
  return {
    kind: 'landed',
    title: 'Landed',
    message: isJustIn ? undefined : 'Check the name and the time.',
    credit,
  };
}

function whyNotReceived({ direction, status, detail }: Transaction): string {
  if (direction === 'out') return 'That reference belongs to a payment that you made.';
  if (detail.recoveryId) return 'That money was taken back.';
  if (status === 'pending') return 'That payment is still pending.';
  return status === 'successful' ? 'That money went to your card.' : 'That payment failed.';
}

function referencedAnswer(result: CheckResult, transaction: Transaction): Answer {
  const { verdict, claimedKobo, credits, checkedAt } = result;
  const [credit] = credits;
  const real = formatNairaShort(transaction.amountKobo);
  if (verdict === 'not_received') {
    const message = `${whyNotReceived(transaction)} ${HOLD_ON}`;
    return { kind: 'refused', title: 'Not received', message };
  }
  if (!credit) {
    const message = `This ${real} came from a refund, a swap, your own card or our support. No customer sent it.`;
    return { kind: 'refused', title: 'Your own money', message };
  }

  const answer = answerAbout(credit, checkedAt);
  if (verdict === 'genuine') return answer;
  const doubt: Answer =
    verdict === 'altered'
      ? {
          kind: 'refused',
          title: 'Amount altered',
          message: `The message says ${formatNairaShort(claimedKobo ?? 0)}, but you received ${real}.`,
        }
      : {
          kind: 'caution',
          title: 'Check the amount',
          message: `We cannot tell which figure the message claims. What really came is ${real}.`,
        };
  return credit.handover ? { ...answer, message: doubt.message } : { ...doubt, credit };
}

function landedAnswer(fresh: Credit[], { credits, checkedAt }: CheckResult): Answer | undefined {
  const [newest] = fresh;
  if (!newest) return undefined;
  if (fresh.length > 1) {
    const title = `${fresh.length} payments fit`;
    const message = 'Ask your customer’s name, and hand over for theirs.';
    return { kind: 'caution', title, message, others: { title: 'Which is theirs?', credits } };
  }
  const others = { title: 'Others like it', credits: credits.filter((one) => one !== newest) };
  const answer = { ...answerAbout(newest, checkedAt), others };
  return credits.some((one) => one.handover && isRecent(one, checkedAt))
    ? { ...answer, message: 'Check the name. You have handed over for another like it.' }
    : answer;
}

function otherAmountAnswer(
  { claimedKobo, fromSender, shortByKobo }: CheckResult,
  newest: Credit,
): Answer {
  const claimed = formatNairaShort(claimedKobo ?? 0);
  const others = { title: 'From this sender', credits: fromSender };
  const isOneSender = fromSender.every(({ senderName }) => senderName === newest.senderName);
  if (isOneSender && sumKobo(fromSender.map(({ amountKobo }) => amountKobo)) === claimedKobo) {
    const message = `Together they make ${claimed}.`;
    const title = `Landed in ${fromSender.length} parts`;
    return { kind: 'landed', title, message, parts: fromSender, others };
  }
  return {
    kind: shortByKobo ? 'refused' : 'caution',
    title: shortByKobo ? `Short by ${formatNairaShort(shortByKobo)}` : 'Another amount came',
    message: `You expected ${claimed}.`,
    isWatching: true,
    ...(fromSender.length > 1 ? { others } : { credit: newest }),
  };
}

function searchAnswer(result: CheckResult): Answer {
  const { verdict, claimedKobo, credits, fromSender, checkedAt } = result;
  const fitting = verdict === 'matches' ? credits : [];
  const fresh = fitting.filter((credit) => !credit.handover && isRecent(credit, checkedAt));
  const landed = landedAnswer(fresh, result);
  if (landed) return landed;

  const claimed = formatNairaShort(claimedKobo ?? 0);
  const [part] = fromSender;
  const [earlier, ...rest] = fitting;
  if (part && !(earlier && earlier.createdAt > part.createdAt))
    return otherAmountAnswer(result, part);
  if (earlier) {
    const others = { title: 'Others like it', credits: rest };
    return { ...answerAbout(earlier, checkedAt), others, isWatching: true };
  }
  return {
    kind: 'waiting',
    title: 'Not yet',
    message: `${claimedKobo ? `No such payment of ${claimed}` : 'No such payment'} has come in the last 24 hours. ${HOLD_ON}`,
    others: { title: 'Same amount, but another name, date or reference', credits },
    isWatching: true,
  };
}

export const answerOf = (result: CheckResult): Answer =>
  result.transaction ? referencedAnswer(result, result.transaction) : searchAnswer(result);

export const cannotTell = (reason?: string): Answer => ({
  kind: 'caution',
  title: 'Cannot tell',
  message: `${reason ?? 'There is no connection, and a check is never answered from a saved copy.'} Trying again.`,
});
