import { isOnSale } from '@money-transfer/core/business/terms';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { purchaseIn } from '@money-transfer/core/top-ups/rules';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { useBusiness } from '../../stores/business';
import { useSavedNumbers } from '../../hooks/topups/useSavedNumbers';
import { goTo } from '../../navigation/routes';
import { isPending } from '../../services/history/transactions';
import { PersonSheet } from './people/PersonSheet';
import { RecipientOfReceipt, TellThem } from './people/TellThem';
import { CheaperPlanNote } from './plans/CheaperPlan';
import { NotArrivedButton } from './missing/NotArrived';
import { RetryFailed } from './lists/RetryFailed';
import { SaveListButton } from './lists/SaveListButton';

/** Not while it is pending, when buying again would be the very mistake to avoid. */
function BuyAgainButton({ transaction }: { transaction: Transaction }): ReactElement | null {
  const business = useBusiness();
  const bought = purchaseIn(transaction);
  if (!bought || !isOnSale(business, bought.type) || isPending(transaction)) return null;
  return (
    <Button
      kind="secondary"
      compact
      icon="repeat"
      label="Buy again"
      onPress={() => goTo('BuyAgain', { transactionId: transaction.id })}
    />
  );
}

export const ReceiptActions = (props: { transaction: Transaction }): ReactElement => (
  <>
    <BuyAgainButton {...props} />
    <RecipientOfReceipt {...props} />
    <NotArrivedButton {...props} />
  </>
);

function SaveNumberButton({ phone }: { phone: string }): ReactElement | null {
  const [saving, setSaving] = useState(false);
  if (useSavedNumbers().nameOf(phone)) return null;
  return (
    <>
      <Button
        kind="quiet"
        compact
        icon="user-plus"
        label="Save this number"
        onPress={() => setSaving(true)}
      />
      {saving && <PersonSheet person={{ phone }} onClose={() => setSaving(false)} />}
    </>
  );
}

/** What a Result offers after a top-up: to keep the list or the number, or to try again. */
export function AfterTopUp({ transactions }: { transactions: Transaction[] }): ReactElement | null {
  const lines = transactions.flatMap((transaction) => purchaseIn(transaction) ?? []);
  const [[first], [line]] = [transactions, lines];
  if (!first || !line) return null;
  if (lines.length > 1) {
    return (
      <>
        <RetryFailed transactions={transactions} />
        <TellThem transactions={transactions} />
        <SaveListButton lines={lines} />
      </>
    );
  }
  return first.status === 'successful' ? (
    <>
      {line.type === 'data' && <CheaperPlanNote {...first.counterparty} />}
      <TellThem transactions={transactions} />
      <SaveNumberButton phone={line.phone} />
    </>
  ) : (
    <BuyAgainButton transaction={first} />
  );
}
