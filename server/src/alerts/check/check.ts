import type { CheckResult } from '@money-transfer/core/alerts/check/api';
import { presentTransaction } from '../../money/ledger/present';
import type { TransactionRow } from '../../money/ledger/tables';
import { movesCardOnly } from '../../money/wording/words';
import type { Deps } from '../../platform/platform';
import { presentCredit } from '../credits/read';
import { selectReferenced } from './queries';
import { claimIn, judge } from './reading/claim';
import { daysIn } from './reading/dates';
import { referencesIn } from './reading/references';
import { senderIn } from './reading/sender';
import { searchCredits } from './search';

const reachedWallet = (row: TransactionRow): boolean =>
  row.direction === 'in' &&
  row.status === 'successful' &&
  !movesCardOnly(row) &&
  !row.detail.recoveryId;

const compact = (text: string): string => text.replace(/[\s-]/g, '').toLowerCase();

/** Typed in groups, a reference would read as several figures. */
const isOnlyReference = (
  text: string,
  { reference, detail, partnerRef }: TransactionRow,
): boolean =>
  [reference, detail.sessionId, partnerRef].some(
    (id) => id && compact(id).startsWith(compact(text)),
  );

/** Holds a text against this user's own ledger. Anyone else's payment is simply not found. */
export async function checkText(
  { db, clock }: Deps<'db' | 'clock'>,
  userId: string,
  message: string,
): Promise<CheckResult> {
  const now = clock.now();
  const { openings, bankIds, stated, text } = referencesIn(message);
  const [row] =
    openings.length + bankIds.length > 0
      ? await selectReferenced(db, userId, openings, bankIds)
      : [];
  const claim = claimIn(row && isOnlyReference(text, row) ? '' : text);
  const checkedAt = now.toISOString();

  if (!row) {
    const [sender, days] = [senderIn(text), daysIn(text)];
    const found = await searchCredits(db, { userId, now, claim, sender, stated, days });
    return { ...found, claimedKobo: claim.kobo, transaction: null, checkedAt };
  }
  const verdict = reachedWallet(row) ? judge(claim, row.amountKobo) : 'not_received';
  return {
    verdict,
    claimedKobo: verdict === 'unclear' ? null : (claim.kobo ?? claim.garbledKobo),
    transaction: presentTransaction(row),
    similar: [],
    credits: row.isCredit ? [presentCredit(row)] : [],
    fromSender: [],
    shortByKobo: null,
    checkedAt,
  };
}
