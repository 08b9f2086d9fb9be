import { formatNaira } from '@money-transfer/core/money';
import { CreditNotice } from '@money-transfer/core/partners/bank';
import { alertStatusChanges } from '../alerts/record';
import type { Tx } from '../db/database';
import { statement } from '../db/statement';
import { raiseFlag } from '../flags/raise';
import { creditWallet } from '../ledger/credit';
import { postForOperator } from '../ledger/post';
import { newId } from '../ledger/posting';
import type { NoticeHandler } from '../partners/notices';

const insertIfNew = statement<{ userId: string | null }>(`
  INSERT INTO inbound_credits (partner_ref, session_id, amount_kobo, created_at)
  VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING
  RETURNING (SELECT user_id FROM wallets WHERE virtual_account_number = $5)`);

const selectDisagreeing = statement<{ amountKobo: number }>(`
  SELECT amount_kobo FROM inbound_credits
  WHERE (partner_ref = $1 OR session_id = $2) AND amount_kobo <> $3`);

async function flagIfAmountChanged(tx: Tx, now: Date, notice: CreditNotice): Promise<void> {
  const { partnerRef, sessionId, amountKobo } = notice;
  const [first] = await selectDisagreeing(tx, partnerRef, sessionId || null, amountKobo);
  if (!first) return;
  await raiseFlag(tx, now, {
    kind: 'amount_mismatch',
    subject: `credit:${partnerRef}`,
    summary: `The bank repeated credit ${partnerRef} as ${formatNaira(amountKobo)}. We booked ${formatNaira(first.amountKobo)}.`,
  });
}

async function holdInSuspense(tx: Tx, now: Date, notice: CreditNotice): Promise<void> {
  const { amountKobo, accountNumber, partnerRef } = notice;
  const id = newId();
  await postForOperator(tx, now, id, [{ from: 'bank', to: 'suspense', amountKobo }]);
  await raiseFlag(tx, now, {
    kind: 'suspense',
    subject: id,
    summary: `${formatNaira(amountKobo)} came for unknown account ${accountNumber} (bank reference ${partnerRef}).`,
    amountKobo,
  });
}

async function bookCredit(tx: Tx, now: Date, notice: CreditNotice): Promise<void> {
  const { partnerRef, amountKobo, accountNumber, senderName, senderBank, narration } = notice;
  const sessionId = notice.sessionId || undefined;

  const [fresh] = await insertIfNew(tx, partnerRef, sessionId, amountKobo, now, accountNumber);
  if (!fresh) return flagIfAmountChanged(tx, now, notice);
  if (!fresh.userId) return holdInSuspense(tx, now, notice);

  const credited = await creditWallet(tx, now, {
    userId: fresh.userId,
    sources: [{ from: 'bank', amountKobo }],
    transaction: {
      type: 'credit',
      partnerRef,
      counterparty: { name: senderName || 'Bank transfer', bankName: senderBank || undefined },
      detail: { sessionId, narration: narration || undefined },
    },
  });
  await alertStatusChanges(tx, now, [credited]);
}

export const creditNotices: NoticeHandler<CreditNotice> = {
  type: 'credit',
  from: ['bank'],
  schema: CreditNotice,
  handle: ({ db, clock }, notice) =>
    db.transaction().execute((tx) => bookCredit(tx, clock.now(), notice)),
};
