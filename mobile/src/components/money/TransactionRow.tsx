import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { cardLabel, categoryName, signedAmount } from '@money-transfer/core/money/receipt';
import { shownStatus, STATUS_LABELS } from '@money-transfer/core/money/transaction';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import { memo, type ReactElement } from 'react';
import type { SavedNumbers } from '../../hooks/topups/useSavedNumbers';
import { goTo } from '../../navigation/routes';
import { MoneyRow } from './MoneyRow';
import { partyOf, titleOf } from './party';
import { StatusPill } from './StatusPill';

interface TransactionRowProps {
  transaction: Transaction;
  /** From the list, which reads it once for all its rows. */
  book: SavedNumbers;
  /** The time of day or, where no heading gives it, the day. */
  when: string;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  book,
  when,
}: TransactionRowProps): ReactElement {
  const { id, type, direction, detail, createdAt } = transaction;
  const { name, what, mark } = partyOf(transaction, book);
  const status = shownStatus(transaction);
  const amount = signedAmount(transaction);
  const title = titleOf(transaction, book);
  const savedName = !title.includes(name) && name;
  const spoken = [title, amount, STATUS_LABELS[status], savedName, cardLabel(transaction)];
  const onCard = type === 'card_spend' && detail.cardLast4;
  const category = onCard ? categoryName(transaction) : undefined;
  return (
    <MoneyRow
      spoken={[...spoken, formatMoment(createdAt)].filter(Boolean).join(', ')}
      mark={mark}
      title={name}
      amount={amount}
      amountColour={direction === 'in' && status === 'successful' ? 'positive' : 'text'}
      facts={[category, onCard ? `${category ? '' : 'Card '}•••• ${onCard}` : what, when]}
      pill={status !== 'successful' && <StatusPill status={status} />}
      onPress={() => goTo('Receipt', { id, preview: transaction })}
    />
  );
});
