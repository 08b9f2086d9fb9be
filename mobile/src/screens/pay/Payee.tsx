import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { transactionTitle } from '@money-transfer/core/money/receipt';
import type { ReactElement } from 'react';
import { Mark } from '../../components/basics/Mark';
import { ListRow } from '../../components/layout/ListRow';
import { partyOf } from '../../components/money/party';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';

/** Who a payment was for, and what it bought them. */
export function Payee({ payment }: { payment: Transaction }): ReactElement {
  const { name, mark } = partyOf(payment, useSavedNumbers());
  const title = transactionTitle(payment);
  const facts = [
    !title.includes(name) && name,
    payment.counterparty.bankName,
    payment.detail.productName,
  ];
  return (
    <ListRow
      leading={<Mark {...mark} />}
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
    />
  );
}
