import { formatNaira } from '@money-transfer/core/money/naira';
import { useEffect, useState, type ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { goTo } from '../../navigation/routes';
import { draftTotalKobo, type PaymentAttempt } from '../../services/pay/payments';
import { findUnansweredAttempt } from '../../services/pay/unansweredPayments';
import { showCheckout } from '../../stores/checkout';

/** Someone who got no answer often fills the form in again, and that would be a second payment. */
export function UnansweredWarning({
  attempt,
  sending,
}: {
  attempt: PaymentAttempt;
  sending?: boolean;
}): ReactElement | undefined {
  const [earlier, setEarlier] = useState<PaymentAttempt>();
  useEffect(() => void findUnansweredAttempt(attempt).then(setEarlier), [attempt]);

  function check(): void {
    showCheckout(null);
    if (earlier) goTo('Result', { attempt: earlier });
  }

  return (
    earlier && (
      <Callout
        tone="waiting"
        title="You may have paid already"
        message={`Your earlier payment of ${formatNaira(draftTotalKobo(earlier.draft))} got no answer, and may have gone through.`}
        action={sending ? undefined : { label: 'Check that payment', onPress: check }}
      />
    )
  );
}
