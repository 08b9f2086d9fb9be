import { countOf } from '@money-transfer/core/common/words';
import { paymentsLocked } from '@money-transfer/core/people/lockouts';
import { transactInTurn } from '../../platform/db/in-turn';
import { Refusal, refused } from '../../platform/http/refusal';
import type { Deps } from '../../platform/platform';
import { recordSecurityEvent } from './security-events';
import { checkCredential } from './credentials';
import type { GuessResult } from './guesses';

/** The one counter behind every route that takes the transaction PIN. Call outside a transaction. */
export async function requireTransactionPin(
  deps: Deps<'db' | 'keys' | 'clock'>,
  { userId, deviceId, pinHash }: { userId: string; deviceId?: string; pinHash?: string },
  pin: string,
  field = 'pin',
): Promise<void> {
  const result = await checkCredential(deps, 'transaction_pin', {
    userId,
    secret: pin,
    hash: pinHash,
  });
  await refuseUnlessRight(deps, { userId, deviceId }, result, field);
}

export async function refuseUnlessRight(
  deps: Deps<'db' | 'clock'>,
  { userId, deviceId }: { userId: string; deviceId?: string },
  result: GuessResult,
  field = 'pin',
): Promise<void> {
  if (result.outcome === 'right') return;
  if (result.outcome === 'wrong') {
    const { attemptsLeft } = result;
    const message = `Wrong transaction PIN. ${countOf(attemptsLeft, 'attempt')} left.`;
    throw refused('wrong_pin', message, { field, attemptsLeft });
  }

  const { minutesLeft, byThisGuess } = result;
  const message = paymentsLocked(minutesLeft);
  if (byThisGuess) {
    const alert = `${message} Not you? Freeze your wallet now.`;
    await transactInTurn(deps.db, userId, (tx) =>
      recordSecurityEvent(tx, deps.clock.now(), {
        userId,
        deviceId,
        title: 'Payments locked',
        alert,
      }),
    );
  }
  throw new Refusal(423, 'payments_locked', message, {
    minutesLeft,
    attemptsLeft: byThisGuess ? 0 : undefined,
  });
}
