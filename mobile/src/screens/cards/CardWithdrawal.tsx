import { formatNaira, readAmount } from '@money-transfer/core/money/naira';
import { reject, type Reader } from '@money-transfer/core/common/reading';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { v4 as newReference } from 'uuid';
import { amountText } from '../../components/money/amount-text';
import { AmountField } from '../../components/money/AmountField';
import { Button } from '../../components/basics/Button';
import { notify } from '../../components/feedback/notices';
import { Page } from '../../components/layout/Page';
import { TransactionPinSheet } from '../../components/money/TransactionPinSheet';
import { useBalanceFigure } from '../../hooks/home/useHiddenBalance';
import { useIfFocused } from '../../hooks/common/useIfFocused';
import { useOnline } from '../../hooks/common/useOnline';
import { useReaderForm } from '../../hooks/common/useReaderForm';
import { withdrawFromCard } from '../../services/cards/cards';
import { refreshMoney } from '../../services/home/wallet';
import { returnToCard } from './routes';
import { CardLine, type CardProps } from './WithCard';

interface Withdrawal {
  amountKobo: number;
  reference: string;
}

export function CardWithdrawal({ card }: CardProps): ReactElement {
  const ifFocused = useIfFocused();
  const online = useOnline();
  // Outlives the sheet, so that trying the same amount again after no answer cannot move it twice.
  const [withdrawal, setWithdrawal] = useState<Withdrawal>();
  const [asking, setAsking] = useState(false);
  const figure = useBalanceFigure();
  const availableKobo = Math.max(0, card.balance);

  const readAvailable: Reader<number> = (typed) => {
    const amount = readAmount(typed);
    return amount.ok && amount.value > availableKobo
      ? reject(`This card has only ${formatNaira(availableKobo)} available. Enter that or less.`)
      : amount;
  };
  const { control, handleSubmit, setValue } = useReaderForm({ amountKobo: readAvailable });

  const confirm = handleSubmit(({ amountKobo }) => {
    Keyboard.dismiss();
    if (withdrawal?.amountKobo !== amountKobo)
      setWithdrawal({ amountKobo, reference: newReference() });
    setAsking(true);
  });

  async function submit(request: Withdrawal, pin: string): Promise<void> {
    const credit = await withdrawFromCard(card.id, { ...request, pin }).finally(refreshMoney);
    ifFocused(() => returnToCard(card.id));
    notify.success(`${formatNaira(credit.amountKobo)} is in your wallet`);
  }

  const all = (
    <Button
      kind="quiet"
      compact
      label="All"
      aria-label="Withdraw all"
      disabled={availableKobo === 0}
      onPress={() => setValue('amountKobo', amountText(availableKobo), { shouldValidate: true })}
    />
  );
  const held = card.held > 0 ? ` ${figure(card.held)} is on hold and cannot be withdrawn.` : '';

  return (
    <Page
      title="Withdraw to wallet"
      footer={<Button label="Continue" disabled={!online} onPress={confirm} />}
    >
      <CardLine card={card} />
      <AmountField
        control={control}
        name="amountKobo"
        hint={`Free and instant.${held}`}
        trailing={all}
      />
      {withdrawal && (
        <TransactionPinSheet
          visible={asking}
          title={`Withdraw ${formatNaira(withdrawal.amountKobo)}`}
          message="It goes to your wallet, with no fee."
          onSubmit={(pin) => submit(withdrawal, pin)}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
