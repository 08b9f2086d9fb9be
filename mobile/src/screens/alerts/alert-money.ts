import type { Alert, AlertTransaction } from '@money-transfer/core/alerts/api/alerts';
import type { AlertCategory } from '@money-transfer/core/alerts/rules';
import { formatNairaShort, sumKobo } from '@money-transfer/core/money/naira';
import { totalKobo } from '@money-transfer/core/money/transaction';

/** As in History, only what moved the wallet has a sign, and it includes the fee. */
export function amountOf(transaction: AlertTransaction): string {
  const { type, status, direction } = transaction;
  const amount = formatNairaShort(totalKobo(transaction));
  if (status !== 'successful' || type === 'card_spend' || type === 'card_refund') return amount;
  return `${direction === 'in' ? '+' : '−'}${amount}`;
}

/** The payments whose success a later alert took back. */
export const undoneIn = (alerts: Alert[]): Set<string | null> =>
  new Set(
    alerts
      .filter(
        ({ transaction }) => transaction?.status === 'reversed' || transaction?.status === 'failed',
      )
      .map(({ transactionId }) => transactionId),
  );

/** What entered the wallet, or left it for good, by these alerts. */
export const movedKobo = (
  alerts: Alert[],
  way: AlertCategory,
  undone: Set<string | null>,
): number =>
  sumKobo(
    alerts.flatMap(({ category, transaction, transactionId }) =>
      category === way && transaction?.status === 'successful' && !undone.has(transactionId)
        ? [totalKobo(transaction)]
        : [],
    ),
  );
