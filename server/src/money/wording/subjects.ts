import { partyName } from '@money-transfer/core/money/receipt';
import {
  recoveryReason,
  undoesCredit,
  type TransactionType,
} from '@money-transfer/core/money/transaction';
import { formatPhone } from '@money-transfer/core/people/phone';
import { NETWORK_NAMES } from '@money-transfer/core/top-ups/networks';
import type { TransactionRow } from '../ledger/tables';
import { plainName } from './plain-name';

/** Reads as "₦500 {what} {party} {success}." */
export interface Subject {
  /** Opens the title when things go wrong: "{noun} failed". */
  noun: string;
  successTitle: string;
  what: string;
  party: string;
  /** Someone else chose these words, so they stand in quotes. */
  isQuoted?: boolean;
  success: string;
  hint?: string;
}

type Party = Pick<Subject, 'party' | 'isQuoted'>;

const named = ({ counterparty }: TransactionRow): Party => ({
  party: plainName(counterparty.name),
  isQuoted: true,
});

const merchant = (row: TransactionRow): Party => ({
  party: plainName(partyName(row)),
  isQuoted: true,
});

const line = (row: TransactionRow): Party =>
  row.counterparty.phone ? { party: formatPhone(row.counterparty.phone) } : named(row);

const card = ({ detail: { cardLast4 } }: TransactionRow): Party => ({
  party: cardLast4 ? `card ending ${cardLast4.slice(-4)}` : 'card',
});

const onNetwork = ({ counterparty: { network } }: TransactionRow, goods: string): string =>
  network ? `${NETWORK_NAMES[network]} ${goods}` : goods;

const PAID = 'was successful';
const ARRIVED = 'is in your wallet';

const subject = (
  [noun, successTitle]: [string, string],
  what: string,
  party: Party,
  success = PAID,
  hint?: string,
): Subject => ({ noun, successTitle, what, ...party, success, hint });

const replacement = (row: TransactionRow): Subject =>
  subject(
    ['Card replacement', 'Card replaced'],
    'Your new',
    card(row),
    'is ready',
    'It has the money, name and controls of the old one. Give subscriptions its number.',
  );

const SUBJECTS: Record<TransactionType, (row: TransactionRow) => Subject> = {
  credit: (row) =>
    row.detail.cardId
      ? subject(['Card withdrawal', 'Money back from your card'], 'from your', card(row), ARRIVED)
      : subject(['Credit', 'Money in'], 'from', named(row), ARRIVED),
  transfer: (row) => subject(['Transfer', 'Transfer sent'], 'transfer to', named(row)),
  airtime: (row) =>
    subject(['Airtime', 'Airtime sent'], onNetwork(row, 'airtime to'), line(row), 'was delivered'),
  data: (row) =>
    subject(['Data', 'Data sent'], onNetwork(row, 'data to'), line(row), 'was delivered'),
  cable: (row) => subject(['TV payment', 'TV subscription paid'], 'TV payment for', named(row)),
  electricity: (row) =>
    subject(
      ['Electricity payment', 'Electricity paid'],
      'electricity for',
      row.counterparty.meterNumber
        ? { party: `meter ${row.counterparty.meterNumber}` }
        : named(row),
      PAID,
      row.counterparty.meterType === 'prepaid' ? 'Your token is on the receipt.' : undefined,
    ),
  swap: (row) =>
    subject(['Airtime swap', 'Airtime swapped'], 'for airtime swapped from', line(row), ARRIVED),
  giftcard: (row) =>
    subject(
      ['Gift card', 'Gift card ready'],
      'gift card for',
      named(row),
      'is ready',
      'The code is on the receipt.',
    ),
  card_fund: (row) => subject(['Card funding', 'Card funded'], 'funding of your', card(row)),
  card_create: (row) =>
    row.detail.replacesCardId
      ? replacement(row)
      : subject(['New card', 'Card created'], 'funding of your new', card(row)),
  card_spend: (row) =>
    subject(['Card purchase', 'Card charged'], 'card purchase at', merchant(row)),
  card_refund: (row) =>
    row.detail.disputeId
      ? subject(['Dispute', 'Dispute won'], 'that you disputed at', merchant(row), 'is back')
      : subject(['Card refund', 'Card refunded'], 'card refund from', merchant(row), 'has arrived'),
  reversal: (row) => subject(['Refund', 'Money refunded'], 'refund for', named(row), ARRIVED),
  recovery: (row) =>
    undoesCredit(row.detail)
      ? subject(
          ['Correction', 'Money taken back'],
          'from',
          named(row),
          'was taken back',
          recoveryReason(row.detail),
        )
      : subject(
          ['Correction', 'Payment charged'],
          'payment for',
          named(row),
          'was charged',
          recoveryReason(row.detail),
        ),
  fee: (row) => subject(['Fee', 'Fee charged'], 'fee for', named(row), 'was charged'),
};

export function subjectOf(row: TransactionRow, nickname = ''): Subject {
  const usual = SUBJECTS[row.type](row);
  // A name with no letter would say less than the number does.
  return /\p{L}/u.test(nickname) ? { ...usual, party: plainName(nickname), isQuoted: true } : usual;
}
