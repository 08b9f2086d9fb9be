// The one source of what a transaction's alert says, in the inbox, in a push and by SMS.
import type { AlertCategory } from '@money-transfer/core/alerts/rules';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { totalKobo } from '@money-transfer/core/money/transaction';
import { clip, SEGMENT_LENGTH, toGsm } from '../../outbox/gsm';
import type { TransactionRow } from '../ledger/tables';
import { subjectOf, type Subject } from './subjects';

/** A name gives way to the whole reference, until it would be shorter than this. */
const NAME_MIN_LENGTH = 20;
const SHORT_REFERENCE_LENGTH = 13;

export interface Words {
  category: AlertCategory;
  title: string;
  body: string;
  sms: string;
}

interface OutcomeWords {
  title: string;
  verb: string;
  /** Where the money is now. */
  money?: string;
  /** Left out of the SMS, which has no room for it. */
  aside?: string;
}

export const movesCardOnly = ({ type }: TransactionRow): boolean =>
  type === 'card_spend' || type === 'card_refund';

/** Money between wallet and card, where a bare balance would pass for the card's. */
const isBesideCard = ({ type, detail }: TransactionRow): boolean =>
  !!detail.cardId && ['card_create', 'card_fund', 'credit', 'recovery'].includes(type);

function outcomeWordsOf(row: TransactionRow, subject: Subject): OutcomeWords {
  const { status, feeKobo, detail } = row;
  if (status === 'successful') {
    const charged = detail.stampDutyKobo ? 'Fee and stamp duty' : 'Fee';
    const money = feeKobo > 0 ? `${charged} ${formatNairaShort(feeKobo)}.` : undefined;
    return { title: subject.successTitle, verb: subject.success, money, aside: subject.hint };
  }

  const aside = detail.failureReason;
  const total = formatNairaShort(totalKobo(row));
  const unsuccessful = (word: string, money?: string): OutcomeWords => ({
    title: `${subject.noun} ${word}`,
    verb: word === 'failed' ? word : `was ${word}`,
    money,
    aside,
  });
  if (row.direction === 'in') return { ...unsuccessful('failed'), verb: 'was not paid' };
  if (movesCardOnly(row)) {
    return status === 'failed'
      ? unsuccessful('declined')
      : unsuccessful('cancelled', `${total} is back.`);
  }
  const isRefunded = status === 'reversed' && totalKobo(row) > 0;
  const money = isRefunded ? `${total} is back in your wallet.` : undefined;
  if (detail.replacesCardId && detail.failureCode !== 'reversed') {
    const standing = 'The old card is frozen, and keeps its money.';
    return { ...unsuccessful('failed', money), aside: sentences(aside, standing) };
  }
  return unsuccessful(detail.failureCode === 'reversed' ? 'reversed' : 'failed', money);
}

const sentences = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' ');

function fitSegment(
  write: (party: string, reference: string) => string,
  party: string,
  reference: string,
): string {
  const name = toGsm(party).trim() || 'Unnamed';
  const room = SEGMENT_LENGTH - toGsm(write('?', reference)).length + 1;
  const shown =
    room >= Math.min(name.length, NAME_MIN_LENGTH)
      ? reference
      : reference.slice(0, SHORT_REFERENCE_LENGTH);
  return toGsm(write(clip(name, room + reference.length - shown.length), shown));
}

/** `balanceKobo` is the wallet's, below zero if it owes, or the card's for a purchase or refund. */
export function wordsFor(
  row: TransactionRow,
  balanceKobo: number,
  isCardClosed = false,
  nickname?: string,
): Words {
  const subject = subjectOf(row, nickname);
  const { title, verb, money, aside } = outcomeWordsOf(row, subject);
  const onCard = movesCardOnly(row);
  const balance = formatNairaShort(balanceKobo);
  const last4 = row.detail.cardLast4?.slice(-4);

  const story = (party: string): string =>
    sentences(
      row.amountKobo > 0 ? formatNairaShort(row.amountKobo) : undefined,
      subject.what,
      subject.isQuoted ? `“${party}”` : party,
      `${verb}.`,
      money,
    );
  const balanceAs = (word: string, owing: string): string => {
    const owed = `${formatNairaShort(-balanceKobo)}.`;
    if (!onCard) {
      if (balanceKobo < 0) return `${owing} ${owed}`;
      return `${isBesideCard(row) ? `Wallet ${word.toLowerCase()}` : word} ${balance}.`;
    }
    if (balanceKobo < 0) return sentences('Card', last4, 'owes', owed);
    if (isCardClosed && balanceKobo > 0) return `${balance} goes on to your wallet.`;
    return sentences('Card', last4, word.toLowerCase(), `${balance}.`);
  };
  const { repaidKobo } = row.detail;
  const repaid = repaidKobo
    ? `${formatNairaShort(repaidKobo)} of it paid what you owed.`
    : undefined;

  return {
    category: onCard ? 'card' : row.direction === 'in' ? 'money_in' : 'money_out',
    title,
    body: sentences(story(subject.party), aside, repaid, balanceAs('Balance', 'You owe')),
    sms: fitSegment(
      (party, reference) => sentences(story(party), balanceAs('Bal', 'Owe'), `Ref ${reference}`),
      subject.party,
      row.reference,
    ),
  };
}
