// Who a transaction was with, as every list shows them.
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { isCardCharge, partyName, transactionTitle } from '@money-transfer/core/money/receipt';
import { TYPE_LABELS, type TransactionType } from '@money-transfer/core/money/transaction';
import { formatPhone } from '@money-transfer/core/people/phone';
import type { Network } from '@money-transfer/core/top-ups/networks';
import type { SavedNumbers } from '../../hooks/topups/useSavedNumbers';
import type { IconName } from '../basics/Icon';
import type { MarkProps } from '../basics/Mark';

export interface Party {
  name: string;
  /** What happened, in our own words. */
  what: string;
  mark: MarkProps;
}

type Described = Pick<Transaction, 'type' | 'counterparty' | 'detail'>;

const ICONS: Partial<Record<TransactionType, IconName>> = {
  airtime: 'phone',
  data: 'wifi',
  swap: 'repeat',
  cable: 'tv',
  electricity: 'zap',
};

/** A saved person's initials with their network on the corner, or else the network alone. */
export function lineMark(
  book: SavedNumbers | undefined,
  { phone, network }: { phone: string; network?: Network },
  type: TransactionType,
): MarkProps {
  const carrier = { name: network, icon: ICONS[type] };
  const name = book?.saved.get(phone)?.name;
  return name ? { name, corner: carrier } : carrier;
}

/** Its title, with a saved person's name in place of their number. */
export const titleOf = (transaction: Described, book?: SavedNumbers): string =>
  transactionTitle(
    transaction,
    book?.saved.get(transaction.counterparty.phone ?? '')?.name ?? undefined,
  );

export function partyOf(transaction: Described, book?: SavedNumbers): Party {
  const { type, counterparty, detail } = transaction;
  const { name, phone, network, providerName } = counterparty;
  const what = TYPE_LABELS[type];
  // Behind the other party's name and mark, these would pass for money from or to them.
  if (type === 'reversal' || type === 'recovery')
    return { name: titleOf(transaction, book), what: '', mark: { icon: 'rotate-ccw' } };
  if (phone && network)
    return {
      name: book?.labelOf(phone) ?? formatPhone(phone),
      what,
      mark: lineMark(book, { phone, network }, type),
    };
  if (isCardCharge(type)) {
    const merchant = partyName(transaction);
    return { name: merchant, what, mark: { name: merchant } };
  }
  if (detail.cardId) {
    const mark = { icon: 'credit-card' } as const;
    return { name, what: type === 'credit' ? 'Card withdrawal' : what, mark };
  }
  return { name: formatPhone(name), what, mark: { name: providerName ?? name, icon: ICONS[type] } };
}
