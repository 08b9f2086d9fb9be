import { formatNaira } from '@money-transfer/core/money/naira';
import { CreditNotice } from '@money-transfer/core/partners/bank';
import type { Admitted, Booking, MoneyEvent, Outcome } from '../deps';
import { raiseFlag } from '../flags/raise';
import { creditWallets, type Credit } from '../ledger/credit';
import { walletLock } from '../ledger/lock';
import { postForOperator } from '../ledger/post';
import { alertStatusChanges } from '../wording/status-alerts';

async function holdInSuspense(
  { tx, now }: Booking,
  { event, postingId }: Admitted<CreditNotice>,
): Promise<void> {
  const { amountKobo, accountNumber, partnerRef } = event;
  await postForOperator(tx, now, postingId, [{ from: 'bank', to: 'suspense', amountKobo }]);
  await raiseFlag(tx, now, {
    kind: 'suspense',
    subject: postingId,
    summary: `${formatNaira(amountKobo)} came for unknown account ${accountNumber} (bank reference ${partnerRef}).`,
    amountKobo,
  });
}

function creditOf(userId: string, { event, postingId }: Admitted<CreditNotice>): Credit {
  const { partnerRef, amountKobo, sessionId, senderName, senderBank, narration } = event;
  return {
    id: postingId,
    userId,
    sources: [{ from: 'bank', amountKobo }],
    transaction: {
      type: 'credit',
      partnerRef,
      counterparty: { name: senderName || 'Bank transfer', bankName: senderBank || undefined },
      detail: { sessionId: sessionId || undefined, narration: narration || undefined },
    },
  };
}

async function bookCredits(booking: Booking, events: Admitted<CreditNotice>[]): Promise<Outcome[]> {
  const { tx, now } = booking;
  for (const admitted of events) if (!admitted.wallet) await holdInSuspense(booking, admitted);
  const credits = events.flatMap((admitted) => {
    const { wallet } = admitted;
    return wallet ? { ...creditOf(wallet.userId, admitted), wallet } : [];
  });
  await alertStatusChanges(tx, now, await creditWallets(tx, now, credits));
  return events.map(() => ({ booked: true }));
}

export const inboundCredits: MoneyEvent<CreditNotice> = {
  type: 'credit',
  from: ['bank'],
  schema: CreditNotice,
  keyOf: ({ partnerRef }) => partnerRef,
  subjectOf: ({ accountNumber }) => accountNumber,
  lock: walletLock('SELECT user_id FROM wallets WHERE virtual_account_number = key'),
  identify: ({ event }) => ({ alias: event.sessionId || undefined, amountKobo: event.amountKobo }),
  book: bookCredits,
};
