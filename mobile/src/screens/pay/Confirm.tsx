import { formatNaira, formatNairaShort } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '../../components/feedback/Callout';
import { DetailRows } from '../../components/layout/DetailRows';
import { Sheet } from '../../components/layout/Sheet';
import { ShortfallCallout } from '../../components/money/ShortfallCallout';
import { Text } from '../../components/basics/Text';
import { TransactionPinPad } from '../../components/money/TransactionPinPad';
import { useOverview } from '../../hooks/home/useOverview';
import { Slot } from '../../navigation/feature';
import { draftTotalKobo } from '../../services/pay/payments';
import { showCheckout, useCheckoutStore, type Checkout } from '../../stores/checkout';
import { submitCheckout } from './submit-checkout';
import { UnansweredWarning } from './UnansweredWarning';

/** The one sheet on which every payment is checked and authorised. */
export function Confirm(): ReactElement | null {
  const checkout = useCheckoutStore((state) => state.checkout);
  return checkout && <ConfirmSheet {...checkout} />;
}

function ConfirmSheet({ attempt, sending, refusal, formerTotalKobo }: Checkout): ReactElement {
  const { draft } = attempt;
  const totalKobo = draftTotalKobo(draft);
  const overview = useOverview();
  // Only a balance fetched for this sheet may stand in the way of a payment.
  const balanceKobo =
    overview.isFetchedAfterMount && !overview.isError && !sending
      ? overview.data?.wallet.balanceKobo
      : undefined;
  const shortByKobo = refusal?.shortByKobo ?? totalKobo - (balanceKobo ?? totalKobo);
  const close = (): void => (sending ? undefined : showCheckout(null));

  return (
    <Sheet
      visible
      title="Confirm payment"
      onClose={close}
      footer={
        shortByKobo > 0 ? (
          <ShortfallCallout shortByKobo={shortByKobo} onLeave={close} />
        ) : (
          <TransactionPinPad onComplete={submitCheckout} refusal={refusal} disabled={sending} />
        )
      }
    >
      <View>
        <Text variant="amount" align="center">
          {formatNaira(totalKobo)}
        </Text>
        {!!draft.feeKobo && (
          <Text variant="caption" colour="muted" align="center">
            Includes a {formatNairaShort(draft.feeKobo)} fee
          </Text>
        )}
      </View>
      {formerTotalKobo !== undefined && (
        <Callout
          tone="waiting"
          title="The price has changed"
          message={`It was ${formatNaira(formerTotalKobo)} and is now ${formatNaira(totalKobo)}. Nothing was paid. Enter your PIN again to accept it.`}
        />
      )}
      <UnansweredWarning attempt={attempt} sending={sending} />
      {draft.warnings?.map((warning) => (
        <Callout key={warning} tone="waiting" message={warning} />
      ))}
      <Slot name="ConfirmWarning" props={{ draft }} />
      <DetailRows
        bare
        rows={[
          ...draft.rows,
          { label: 'Amount', value: formatNaira(draft.amountKobo) },
          { label: 'Fee', value: formatNaira(draft.feeKobo ?? 0) },
          { label: 'Total', value: formatNaira(totalKobo), strong: true },
        ]}
      />
    </Sheet>
  );
}
