// Finds out what became of a payment. Each answer is kept as it comes: on a weak signal, a check
// that needed several in a row might never finish.
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import { fetchTransaction, isPending, listTransactions } from '../history/transactions';

/** What is known of one line of a payment. */
export interface LineStatus {
  reference: string;
  /** Null when the server had no such payment, and undefined until it has answered. */
  transaction?: Transaction | null;
  /** Lists leave out tokens and gift codes. */
  inFull?: boolean;
}

export const isFinal = ({ transaction, inFull }: LineStatus): boolean =>
  !!transaction && !!inFull && !isPending(transaction);

async function checkLine(known: LineStatus): Promise<LineStatus> {
  const { reference } = known;
  let latest = known;
  try {
    const transaction = known.transaction ?? (await listTransactions({ reference })).items[0];
    if (!transaction) return { reference, transaction: null };
    latest = { ...known, transaction };
    return { reference, transaction: await fetchTransaction(transaction.id), inFull: true };
  } catch {
    return latest;
  }
}

/** Asks about the lines that have not ended or, once all have, about each: one may be reversed. */
export function checkLines(lines: LineStatus[]): Promise<LineStatus[]> {
  const waiting = !lines.every(isFinal);
  return Promise.all(lines.map((line) => (waiting && isFinal(line) ? line : checkLine(line))));
}
