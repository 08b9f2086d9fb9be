import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { signedAmount } from '@money-transfer/core/money/receipt';
import { shownStatus, STATUS_LABELS } from '@money-transfer/core/money/transaction';
import { formatMoment } from '@money-transfer/core/common/wat-format';
import type { ReactElement } from 'react';
import type { Choice } from '../../components/forms/choice';
import { PickerField } from '../../components/forms/PickerField';
import { useTransactionList } from '../../hooks/history/useTransactionList';
import { titleOf } from '../../components/money/party';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';

const EVERYTHING = {};
const NONE: Choice<string> = { value: '', label: 'None' };

const figuresOf = (transaction: Transaction): string =>
  [
    signedAmount(transaction),
    STATUS_LABELS[shownStatus(transaction)],
    formatMoment(transaction.createdAt),
  ].join(' · ');

interface TransactionPickerProps {
  /** Offered first, however old it is. */
  about?: Transaction;
  value: string;
  onChange: (transactionId: string) => void;
}

export function TransactionPicker({
  about,
  value,
  onChange,
}: TransactionPickerProps): ReactElement {
  const { rows, more } = useTransactionList(EVERYTHING);
  const book = useSavedNumbers();
  const transactions = about ? [about, ...rows.filter(({ id }) => id !== about.id)] : rows;
  const choices = transactions.map((transaction) => ({
    value: transaction.id,
    label: titleOf(transaction, book),
    detail: figuresOf(transaction),
  }));
  const olderHint = more === 'none' ? undefined : 'For an older one, tap Get help on its receipt.';
  return (
    <PickerField
      label="Transaction (optional)"
      placeholder="None"
      choices={[NONE, ...choices]}
      value={value}
      onChange={onChange}
      hint={choices.find((choice) => choice.value === value)?.detail ?? olderHint}
    />
  );
}
