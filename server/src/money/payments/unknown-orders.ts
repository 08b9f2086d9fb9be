import { formatNaira } from '@money-transfer/core/money/naira';
import { isFailureCode, type OrderNotice } from '@money-transfer/core/partners/orders';
import { isTrialId } from '@money-transfer/core/partners/trials';
import type { Admitted, Booking, Outcome } from '../deps';
import { clearFlags, raiseFlag } from '../flags/raise';
import { findPayer } from './payment-id';

/** A report on an order that we have no payment for: a stranger's, or one that a restore forgot. */
export async function explainUnknownOrder(
  { tx, now }: Booking,
  { partner, wallet, event: { report } }: Admitted<OrderNotice>,
): Promise<Outcome> {
  const { id: subject, code, amountKobo } = report;
  const theirs = `The ${partner} has order ${subject} as "${code}" for ${formatNaira(amountKobo)}`;
  if (isTrialId(subject)) {
    // It spent from the float, so a person should see it once. It is no difference between our books.
    const summary = `Order ${subject}, for ${formatNaira(amountKobo)}, is marked as a trial by bridge check. Dismiss this if you ran one.`;
    await raiseFlag(
      tx,
      now,
      { kind: 'unknown_order', subject, summary, partner },
      { reread: true },
    );
    return {};
  }
  // With a wallet, the id is that of another partner's order.
  const payer = wallet ? undefined : await findPayer(tx, subject);
  if (!payer) {
    return {
      contradiction: {
        kind: 'unknown_order',
        subject,
        summary: `${theirs}, and we have no such payment.`,
      },
    };
  }
  if (isFailureCode(code)) {
    const resolution = `The ${partner} did not deliver it, so nothing is owed.`;
    await clearFlags(tx, now, { kinds: ['forgotten_payment'], subjects: [subject] }, resolution);
    return {};
  }
  const summary = `${theirs}. It is a payment by ${payer.phone} whose debit we no longer have.`;
  return {
    contradiction: { kind: 'forgotten_payment', subject, summary, userId: payer.id, amountKobo },
  };
}
