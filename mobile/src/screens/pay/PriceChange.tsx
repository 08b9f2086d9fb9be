import { formatNaira } from '@money-transfer/core/money/naira';
import type { ReactElement } from 'react';
import { Button } from '../../components/basics/Button';
import { Callout } from '../../components/feedback/Callout';
import { draftTotalKobo } from '../../services/pay/payments';
import { showCheckout, type Checkout, type Change } from '../../stores/checkout';

/** Takes the pad's place, so that a PIN typed again from habit pays nothing new. */
export function PriceChange({
  checkout,
  change,
}: {
  checkout: Checkout;
  change: Change;
}): ReactElement {
  return (
    <>
      <Callout tone="waiting" {...change} />
      <Button
        label={`Accept ${formatNaira(draftTotalKobo(checkout.attempt.draft))}`}
        onPress={() => showCheckout({ ...checkout, change: undefined })}
      />
    </>
  );
}
