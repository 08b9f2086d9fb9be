import type { Problem } from '@money-transfer/core/common/api';
import { create } from 'zustand';
import type { PaymentAttempt } from '../services/pay/payments';
import { onSignOut } from '../services/auth/session';

export interface PaymentOptions {
  /** Confirm has closed over something to fix: a `field`, a `replacementId` or an expired lookup. */
  onRefused?: (problem: Problem) => void;
  /** The price moved. Confirm asks again by itself; this is the moment to refresh a catalogue. */
  onRepriced?: () => void;
  /** The payment has left, and its Result is about to open. */
  onSent?: () => void;
  /** The Result's Done comes back to this screen. Otherwise it leads Home, away from the form. */
  returnHere?: boolean;
}

/** How a payment differs from what the user asked for. */
export interface Change {
  title: string;
  message: string;
}

/** The payment that Confirm is showing. */
export interface Checkout {
  attempt: PaymentAttempt;
  options: PaymentOptions;
  /** An earlier send went unanswered and may yet arrive, whatever this one is told. */
  isRetry?: boolean;
  sending?: boolean;
  refusal?: Problem;
  /** No PIN is taken until a tap has accepted it. */
  change?: Change;
}

export const useCheckoutStore = create<{ checkout: Checkout | null }>(() => ({ checkout: null }));

export const showCheckout = (checkout: Checkout | null): void =>
  useCheckoutStore.setState({ checkout });

onSignOut(() => showCheckout(null));
