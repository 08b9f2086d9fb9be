// Why a purchase was declined and what mends it, in the same words in alerts and in the app.
import type { Decline } from './api';
import { formatNairaShort } from '../money/naira';

export type Remedy =
  | 'fund'
  | 'unfreeze'
  | 'unblock'
  | 'controls'
  | 'reveal'
  | 'support'
  | 'new_card'
  | 'allow_price'
  | 'agree'
  | 'retry';

export interface DeclineAdvice {
  /** "₦700 short". */
  cause: string;
  /** "Add it". */
  cure: string;
  remedy: Remedy;
}

export function adviseOn(decline: Decline): DeclineAdvice {
  const { reason, gapKobo = 0, lockedTo, walletFrozen } = decline;
  const gap = formatNairaShort(gapKobo);
  const overLimit = (limit: string): DeclineAdvice => ({
    cause: `${gap} over ${limit}`,
    cure: 'Raise it',
    remedy: 'controls',
  });

  switch (reason) {
    case 'insufficient_funds':
      return { cause: `${gap} short`, cure: 'Add it', remedy: 'fund' };
    case 'card_owing':
      return { cause: `A card owes ${gap}`, cure: 'Pay it off', remedy: 'fund' };
    case 'frozen':
      if (lockedTo)
        return { cause: `Open only to ${lockedTo}`, cure: 'Open it again', remedy: 'unfreeze' };
      return { cause: 'Frozen', cure: 'Unfreeze', remedy: 'unfreeze' };
    case 'wrong_expiry':
      return { cause: 'Wrong expiry date', cure: 'Check the details', remedy: 'reveal' };
    case 'not_approved':
      return {
        cause: 'Not approved in the app',
        cure: 'If it was you, pay again',
        remedy: 'retry',
      };
    case 'no_answer':
      return { cause: 'We did not answer in time', cure: 'Pay again', remedy: 'retry' };
    case 'betting_blocked':
      return { cause: 'Betting is off', cure: 'Allow it', remedy: 'controls' };
    case 'foreign_blocked':
      return { cause: 'Foreign merchants are off', cure: 'Allow them', remedy: 'controls' };
    case 'wrong_security_code':
      return { cause: 'Wrong security code', cure: 'Check the details', remedy: 'reveal' };
    case 'merchant_blocked':
      return { cause: 'Blocked merchant', cure: 'Unblock', remedy: 'unblock' };
    case 'merchant_locked':
      return { cause: `Locked to ${lockedTo}`, cure: 'Change the lock', remedy: 'controls' };
    case 'single_use':
      return {
        cause: lockedTo ? `Its one use is kept for ${lockedTo}` : 'Already used once',
        cure: 'Allow another',
        remedy: 'controls',
      };
    case 'free_trial':
      return { cause: 'Free-trial card', cure: 'Agree to pay', remedy: 'agree' };
    case 'price_rise':
      return {
        cause: 'Costs more than last time',
        cure: 'Review the new price',
        remedy: 'allow_price',
      };
    case 'purchase_limit':
      return overLimit('the limit for one purchase');
    case 'daily_limit':
      return overLimit('the daily limit');
    case 'monthly_limit':
      return overLimit('the monthly limit');
    case 'account_locked':
      if (walletFrozen)
        return {
          cause: 'Your wallet was frozen',
          cure: 'If it was you, pay again',
          remedy: 'retry',
        };
      return { cause: 'Account locked', cure: 'Contact support', remedy: 'support' };
    case 'terminated':
      return { cause: 'Card terminated', cure: 'Create a new card', remedy: 'new_card' };
  }
}

/** "₦700 short: add it". */
export function declineLine(decline: Decline): string {
  const { cause, cure } = adviseOn(decline);
  return `${cause}: ${cure.toLowerCase()}`;
}
