import type { Problem } from '@money-transfer/core/api/common';

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** What to say beneath the dots when a request that carried the transaction PIN is refused. */
export function pinRefusal({ message, attemptsLeft, minutesLeft }: Problem): string {
  if (minutesLeft !== undefined) {
    return `Too many wrong PINs. Payments are locked for ${counted(minutesLeft, 'minute')}.`;
  }
  return attemptsLeft === undefined
    ? message
    : `Wrong PIN. ${counted(attemptsLeft, 'attempt')} left.`;
}
