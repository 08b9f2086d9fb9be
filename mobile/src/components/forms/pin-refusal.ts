import type { Problem } from '@money-transfer/core/common/api';
import { countOf } from '@money-transfer/core/common/words';
import { paymentsLocked } from '@money-transfer/core/people/lockouts';

/** What to say beneath the dots when a request that carried the transaction PIN is refused. */
export function pinRefusal({ message, attemptsLeft, minutesLeft }: Problem): string {
  if (minutesLeft !== undefined) return paymentsLocked(minutesLeft);
  return attemptsLeft === undefined
    ? message
    : `Wrong PIN. ${countOf(attemptsLeft, 'attempt')} left.`;
}
