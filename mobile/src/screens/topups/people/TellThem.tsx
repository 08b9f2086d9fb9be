import { after, HOUR_MS } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatNairaShort } from '@money-transfer/core/money/naira';
import { formatPhone } from '@money-transfer/core/people/phone';
import { purchaseIn } from '@money-transfer/core/top-ups/rules';
import type { ReactElement } from 'react';
import { Button } from '../../../components/basics/Button';
import { notify } from '../../../components/feedback/notices';
import { useSavedNumbers } from '../../../hooks/topups/useSavedNumbers';
import { goTo } from '../../../navigation/routes';
import { shareText } from '../../../platform/shareText';

/** It leaves out the user's own name for them, which may not be for their eyes. */
function sentenceOf({ type, amountKobo, counterparty, detail, updatedAt }: Transaction): string {
  const goods =
    type === 'data'
      ? `${counterparty.providerName} data (${detail.productName})`
      : `${formatNairaShort(amountKobo)} ${counterparty.providerName} airtime`;
  const sent = `I have sent ${goods} to ${formatPhone(counterparty.phone ?? '')}.`;
  if (!detail.validityHours) return sent;
  const endsAt = after(new Date(updatedAt), detail.validityHours * HOUR_MS);
  return `${sent} It is valid until ${formatDay(endsAt)}.`;
}

async function tell(delivered: Transaction[]): Promise<void> {
  const outcome = await shareText(delivered.map(sentenceOf).join('\n'));
  if (outcome === 'copied') notify.success('Message copied');
}

/** A button for each other person whose top-up has been delivered. It opens the share sheet. */
export function TellThem({ transactions }: { transactions: Transaction[] }): ReactElement[] {
  const { ownPhone, labelOf } = useSavedNumbers();
  const byPerson = new Map<string, Transaction[]>();
  for (const transaction of transactions) {
    const phone = purchaseIn(transaction)?.phone;
    if (!phone || phone === ownPhone || transaction.status !== 'successful') continue;
    byPerson.set(labelOf(phone), [...(byPerson.get(labelOf(phone)) ?? []), transaction]);
  }
  return Array.from(byPerson, ([label, delivered]) => (
    <Button
      key={label}
      kind="secondary"
      compact
      icon="message-circle"
      label={`Tell ${label}`}
      onPress={() => tell(delivered)}
    />
  ));
}

/** Beneath a receipt. The name stays off the receipt itself, which may be shared. */
export function RecipientOfReceipt({ transaction }: { transaction: Transaction }): ReactElement {
  const { saved } = useSavedNumbers();
  const phone = purchaseIn(transaction)?.phone;
  const name = phone && saved.get(phone)?.name;
  return (
    <>
      <TellThem transactions={[transaction]} />
      {!!name && (
        <Button
          kind="quiet"
          compact
          icon="user"
          label={`See ${name}'s page`}
          onPress={() => goTo('Person', { phone })}
        />
      )}
    </>
  );
}
