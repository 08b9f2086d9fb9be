import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatPhone } from '@money-transfer/core/people/phone';
import type { ReactElement } from 'react';
import { Mark } from '../../components/basics/Mark';
import { ListRow } from '../../components/layout/ListRow';
import { partyOf, titleOf } from '../../components/money/party';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';

/** Who a payment was for, and what it bought them. */
export function Payee({ payment }: { payment: Transaction }): ReactElement {
  const book = useSavedNumbers();
  const { name, mark } = partyOf(payment, book);
  const title = titleOf(payment, book);
  const number = formatPhone(payment.counterparty.phone ?? '');
  const facts = [
    !title.includes(name) && name,
    !title.includes(number) && number,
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
