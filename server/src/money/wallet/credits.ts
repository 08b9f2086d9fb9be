import { formatNaira } from '@money-transfer/core/money/naira';
import { CreditNotice } from '@money-transfer/core/partners/bank';
import { batched } from '../../platform/batched';
import type { Tx } from '../../platform/db/database';
import { statement } from '../../platform/db/statement';
import { newId } from '../../platform/ids';
import type { NoticeHandler } from '../deps';
import { raiseFlag } from '../flags/raise';
import { creditWallets, type Credit } from '../ledger/credit';
import { postForOperator } from '../ledger/post';
import { alertStatusChanges } from '../wording/status-alerts';

const insertNew = statement<{ partnerRef: string; userId: string | null }>(`
  WITH told AS (
    SELECT * FROM json_to_recordset($1) AS notice (
      "partnerRef" text, "sessionId" text, "amountKobo" bigint, "accountNumber" text
    )
  ), fresh AS (
    INSERT INTO inbound_credits (partner_ref, session_id, amount_kobo, created_at)
    SELECT "partnerRef", nullif("sessionId", ''), "amountKobo", $2 FROM told ORDER BY 2, 1
    ON CONFLICT DO NOTHING RETURNING partner_ref
  )
  SELECT partner_ref, (SELECT user_id FROM wallets WHERE virtual_account_number = "accountNumber")
  FROM fresh JOIN told ON "partnerRef" = partner_ref`);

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

function creditOf(userId: string, notice: CreditNotice): Credit {
  const { partnerRef, amountKobo, sessionId, senderName, senderBank, narration } = notice;
  return {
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

async function bookCredits(tx: Tx, now: Date, notices: CreditNotice[]): Promise<void> {
  const rows = await insertNew(tx, JSON.stringify(notices), now);
  const ownerByRef = new Map(rows.map(({ partnerRef, userId }) => [partnerRef, userId]));

  const credits: Credit[] = [];
  for (const notice of notices) {
    const userId = ownerByRef.get(notice.partnerRef);
    if (userId) credits.push(creditOf(userId, notice));
    else if (userId === null) await holdInSuspense(tx, now, notice);
    else await flagIfAmountChanged(tx, now, notice);
  }
  await alertStatusChanges(tx, now, await creditWallets(tx, now, credits));
}

export const creditNotices: NoticeHandler<CreditNotice> = {
  type: 'credit',
  from: ['bank'],
  schema: CreditNotice,
  handle: batched<CreditNotice, void>(
    ({ db, clock }, notices) =>
      db.transaction().execute((tx) => bookCredits(tx, clock.now(), notices)),
    ({ partnerRef }) => partnerRef,
  ),
};
