import { transactionTitle } from '@money-transfer/core/money/receipt';
import { shownStatus } from '@money-transfer/core/money/transaction';
import { sql } from 'kysely';
import type { TransactionRow } from '../../money/ledger/tables';
import type { Db } from '../../platform/db/database';
import type { Account, Movement, Wording } from './account';

type Row = Movement &
  Pick<TransactionRow, 'reference' | 'type' | 'status' | 'feeKobo' | 'counterparty' | 'detail'>;

function describe(row: Row): Wording {
  const { type, reference, counterparty, detail } = row;
  const { bankName, accountNumber, meterNumber, smartcardNumber } = counterparty;
  const where = [bankName, accountNumber ?? meterNumber ?? smartcardNumber].filter(Boolean);
  const words = [transactionTitle(row), where.join(' '), detail.productName, detail.narration];

  const chargesKobo = type === 'reversal' ? (detail.refundedFeeKobo ?? 0) : row.feeKobo;
  const dutyKobo = chargesKobo > 0 ? (detail.stampDutyKobo ?? 0) : 0;
  const signed = (amountKobo: number): number =>
    type === 'reversal' ? 0 - amountKobo : amountKobo;
  return {
    description: words.filter(Boolean).join(' · '),
    reference,
    status: shownStatus(row),
    feeKobo: signed(chargesKobo - dutyKobo),
    stampDutyKobo: signed(dutyKobo),
  };
}

/** Its balance is less any debt, which is what the rows of History add up to. */
export async function walletAccount(db: Db, userId: string): Promise<Account<Row>> {
  const { accountName, virtualAccountNumber, virtualBankName } = await db
    .selectFrom('wallets')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    holder: accountName,
    name: virtualAccountNumber ? `Wallet ${virtualAccountNumber}, ${virtualBankName}` : 'Wallet',
    balance: sql`SELECT balance_kobo - debt_kobo FROM wallets WHERE user_id = ${userId}`,
    movements: sql`
      SELECT id, created_at, reference, type, status, fee_kobo, counterparty, detail,
        CASE direction WHEN 'in' THEN amount_kobo ELSE -amount_kobo - fee_kobo END AS change_kobo
      FROM transactions WHERE user_id = ${userId} AND balance_after_kobo IS NOT NULL`,
    describe,
  };
}
