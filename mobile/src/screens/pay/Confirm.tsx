import { netBalanceKobo } from '@money-transfer/core/money/wallet';
import { chargeLines } from '@money-transfer/core/business/terms';
import { countOf } from '@money-transfer/core/common/words';
import { describeDelay } from '@money-transfer/core/money/delays';
import { formatNaira, formatNairaShort } from '@money-transfer/core/money/naira';
import { limitProblem } from '@money-transfer/core/money/spending-limits';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { DetailRows } from '../../components/layout/DetailRows';
import { Sheet } from '../../components/layout/Sheet';
import { ShortfallCallout } from '../../components/money/ShortfallCallout';
import { Text } from '../../components/basics/Text';
import { TransactionPinPad } from '../../components/money/TransactionPinPad';
import { useOverview } from '../../hooks/home/useOverview';
import { usePaymentDelay } from '../../hooks/pay/usePaymentDelay';
import { Slot } from '../../navigation/feature';
import { draftPurchases, draftTotalKobo } from '../../services/pay/payments';
import { showCheckout, useCheckoutStore, type Checkout } from '../../stores/checkout';
import { FirstDayWarning } from './FirstDayWarning';
import { LimitCallout } from './LimitCallout';
import { PriceChange } from './PriceChange';
import { submitCheckout } from './submit-checkout';
import { UnansweredWarning } from './UnansweredWarning';

/** The one sheet on which every payment is checked and authorised. */
export function Confirm(): ReactElement | null {
  const checkout = useCheckoutStore((state) => state.checkout);
  return checkout && <ConfirmSheet checkout={checkout} />;
}

function ConfirmSheet({ checkout }: { checkout: Checkout }): ReactElement {
  const { attempt, sending, refusal, change } = checkout;
  const { draft } = attempt;
  const totalKobo = draftTotalKobo(draft);
  const overview = useOverview();
  // Only a balance or limit fetched for this sheet may stand in the way of a payment.
  const isFresh = overview.isFetchedAfterMount && !overview.isError && !sending;
  const fresh = isFresh ? overview.data : undefined;
  const balanceKobo = fresh && netBalanceKobo(fresh.wallet);
  const isTransfer = draftPurchases(draft).some(({ type }) => type === 'transfer');
  const overLimit =
    fresh?.limits && limitProblem(fresh.limits, { ...draft, totalKobo, isTransfer });
  const shortByKobo = refusal?.shortByKobo ?? totalKobo - (balanceKobo ?? totalKobo);
  const { delay, hasUnseenDelay } = usePaymentDelay(draft);
  const close = (): void => (sending ? undefined : showCheckout(null));

  // A list has too many recipients to pin. It pins their count, and each is read before the pad.
  const isList = 'lines' in draft;
  const [recipient, ...rows] = isList
    ? [
        {
          label: 'Recipients',
          value: countOf(new Set(draft.lines.map(({ phone }) => phone)).size, 'number'),
        },
      ]
    : draft.rows;

  async function submit(pin: string): Promise<void> {
    if (await hasUnseenDelay()) return;
    // The sheet may have been closed meanwhile, and another opened.
    if (useCheckoutStore.getState().checkout === checkout) await submitCheckout(pin);
  }

  function footer(): ReactElement {
    if (delay?.refused && !sending)
      return <Callout tone="negative" message={describeDelay(delay)} />;
    if (change) return <PriceChange checkout={checkout} change={change} />;
    if (shortByKobo > 0) return <ShortfallCallout shortByKobo={shortByKobo} onLeave={close} />;
    if (overLimit) return <LimitCallout problem={overLimit} onLeave={close} />;
    return <TransactionPinPad onComplete={submit} refusal={refusal} disabled={sending} />;
  }

  const summary = (
    <>
      <Text variant="amount" align="center">
        {formatNaira(totalKobo)}
      </Text>
      {!!draft.feeKobo && (
        <Text variant="caption" colour="muted" align="center">
          {draft.stampDutyKobo
            ? `Includes ${formatNairaShort(draft.feeKobo)} in fee and stamp duty`
            : `Includes a ${formatNairaShort(draft.feeKobo)} fee`}
        </Text>
      )}
      {recipient && <DetailRows bare rows={[recipient]} />}
    </>
  );

  const warnings = (
    <>
      <UnansweredWarning attempt={attempt} sending={sending} />
      {delay?.refused === false && <Callout tone="waiting" message={describeDelay(delay)} />}
      {!overLimit && <FirstDayWarning draft={draft} />}
      {draft.warnings?.map((warning) => (
        <Callout key={warning} tone="waiting" message={warning} />
      ))}
      <Slot name="ConfirmWarning" props={{ draft }} />
      {isList && <DetailRows bare rows={draft.rows} />}
    </>
  );

  return (
    <Sheet
      visible
      deferred
      title="Confirm payment"
      onClose={close}
      summary={summary}
      warnings={warnings}
      footer={footer()}
    >
      <DetailRows
        bare
        rows={[
          ...rows,
          { label: 'Amount', value: formatNaira(draft.amountKobo) },
          ...chargeLines({ feeKobo: 0, ...draft }).map(([label, kobo]) => ({
            label,
            value: formatNaira(kobo),
          })),
          { label: 'Total', value: formatNaira(totalKobo), strong: true },
        ]}
      />
    </Sheet>
  );
}
