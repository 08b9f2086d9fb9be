import type { Problem } from '@money-transfer/core/common/api';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { formatNaira } from '@money-transfer/core/money/naira';
import { forgetOutcome } from '../../hooks/pay/usePaymentOutcome';
import { goTo, goToTab } from '../../navigation/routes';
import { haptics } from '../../platform/haptics';
import { RequestFailure } from '../../services/client/failure';
import { draftTotalKobo, sendPayment } from '../../services/pay/payments';
import { forgetAttempt, rememberAttempt } from '../../services/pay/unansweredPayments';
import { showCheckout, useCheckoutStore, type Checkout } from '../../stores/checkout';
import { refreshBusiness } from '../../services/home/business';

const NOT_STORED: Problem = {
  code: 'not_stored',
  message: 'Nothing was sent, because this phone could not save the payment. Free some space.',
};

/** Refusals that Confirm deals with itself, even when they name a field. */
const CONFIRM_CODES = ['wrong_pin', 'payments_locked', 'insufficient_funds'];

/** Refusals that may mean that the operator's terms have changed. */
const STALE_TERMS_CODES = ['price_changed', 'amount_not_allowed', 'not_offered'];

const belongsToForm = ({ code, field, replacementId }: Problem): boolean =>
  !CONFIRM_CODES.includes(code) && (code === 'lookup_expired' || !!field || !!replacementId);

/** A reused reference is no refusal of the payment: it means that an earlier send arrived. */
const isRefusal = (error: unknown): error is RequestFailure =>
  error instanceof RequestFailure && !error.unanswered && error.problem.code !== 'reference_reused';

function openResult({ attempt, options }: Checkout, accepted?: Transaction[]): void {
  forgetOutcome(attempt);
  showCheckout(null);
  options.onSent?.();
  if (!options.returnHere) goToTab('Home');
  goTo('Result', { attempt, accepted });
}

function showRefusal(checkout: Checkout, refusal: Problem): void {
  const { attempt, options } = checkout;
  haptics.error();
  if (STALE_TERMS_CODES.includes(refusal.code)) refreshBusiness(0);
  if (refusal.code === 'price_changed' && refusal.totalKobo !== undefined) {
    const { totalKobo, feeKobo = 0, stampDutyKobo } = refusal;
    const price = { amountKobo: totalKobo - feeKobo, feeKobo, stampDutyKobo, repriced: true };
    showCheckout({
      ...checkout,
      attempt: { ...attempt, draft: { ...attempt.draft, ...price } },
      change: {
        title: 'The price has changed',
        message: `It was ${formatNaira(draftTotalKobo(attempt.draft))} and is now ${formatNaira(totalKobo)}. Nothing was paid.`,
      },
      refusal: undefined,
    });
    options.onRepriced?.();
  } else if (options.onRefused && belongsToForm(refusal)) {
    showCheckout(null);
    options.onRefused(refusal);
  } else {
    showCheckout({ ...checkout, refusal });
  }
}

/** Sends what Confirm shows. Anything short of a clear refusal ends on the Result. */
export async function submitCheckout(pin: string): Promise<void> {
  const { checkout } = useCheckoutStore.getState();
  if (!checkout || checkout.sending || checkout.change) return;
  const sending = { ...checkout, sending: true, refusal: undefined };
  showCheckout(sending);
  try {
    await rememberAttempt(checkout.attempt);
  } catch {
    return showRefusal(checkout, NOT_STORED);
  }

  const reply = await sendPayment(checkout.attempt, pin).then(
    (accepted) => ({ accepted, refusal: undefined }),
    (error: unknown) => ({
      accepted: undefined,
      refusal: isRefusal(error) ? error.problem : undefined,
    }),
  );
  // The user was signed out while we waited.
  if (useCheckoutStore.getState().checkout !== sending) return;
  if (!reply.refusal) return openResult(checkout, reply.accepted);
  if (!checkout.isRetry) void forgetAttempt(checkout.attempt);
  showRefusal(checkout, reply.refusal);
}
