import { Keyboard } from 'react-native';
import { newAttempt, type PaymentDraft } from '../../services/pay/payments';
import {
  showCheckout,
  useCheckoutStore,
  type Change,
  type PaymentOptions,
} from '../../stores/checkout';

/** Gives `pay(draft)`, which opens Confirm. The PIN, the Result and recovery follow by themselves. */
export function usePayment(
  options: PaymentOptions = {},
): (draft: PaymentDraft, change?: Change) => void {
  return (draft, change) => {
    if (useCheckoutStore.getState().checkout?.sending) return;
    Keyboard.dismiss();
    showCheckout({ attempt: newAttempt(draft), options, change });
  };
}
