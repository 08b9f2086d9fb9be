import { countOf } from '@money-transfer/core/common/words';
import { recordAlerts } from '../../outbox/record';
import { batched } from '../../platform/batched';
import { Refusal, refused } from '../../platform/http/refusal';
import type { Platform } from '../../platform/platform';
import { judgeGuesses, type Guess } from './credentials';

const judge = batched(
  (deps, guesses: Guess[]) => judgeGuesses(deps, deps.db, 'transaction_pin', guesses),
  ({ userId }) => userId,
);

/** The one counter behind every route that takes the transaction PIN. Call outside a transaction. */
export async function requireTransactionPin(
  deps: Platform,
  { userId, pinHash }: { userId: string; pinHash?: string },
  pin: string,
  field = 'pin',
): Promise<void> {
  const verdict = await judge(deps, { userId, secret: pin, hash: pinHash });
  if (verdict.outcome === 'right') return;
  if (verdict.outcome === 'wrong') {
    const { attemptsLeft } = verdict;
    const message = `Wrong transaction PIN. ${countOf(attemptsLeft, 'attempt')} left.`;
    throw refused('wrong_pin', message, { field, attemptsLeft });
  }

  const { minutesLeft, byThisGuess } = verdict;
  const message = `Too many wrong PINs. Payments are locked for ${countOf(minutesLeft, 'minute')}.`;
  if (byThisGuess) {
    const body = `${message} If this was not you, change your password and PINs.`;
    await recordAlerts(deps.db, deps.clock.now(), [
      { userId, category: 'security', title: 'Payments locked', body },
    ]);
  }
  throw new Refusal(423, 'payments_locked', message, {
    minutesLeft,
    attemptsLeft: byThisGuess ? 0 : undefined,
  });
}
