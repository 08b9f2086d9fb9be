import type { Page } from '@money-transfer/core/api/common';
import type { Purchase } from '@money-transfer/core/api/payments';
import type { Transaction } from '@money-transfer/core/api/transactions';
import type { ReceiptRow } from '@money-transfer/core/receipt';
import { v4 as newReference } from 'uuid';
import { api } from './client';
import { fetchTransaction, isPending, listTransactions } from './transactions';

/** What a screen wants paid, and how Confirm should describe it. Plain data: it is stored. */
export type PaymentDraft = {
  /** The recipient and what they get. Confirm adds the amount, fee and total. */
  rows: ReceiptRow[];
  amountKobo: number;
  feeKobo?: number;
  warnings?: string[];
} & ({ purchase: Purchase } | { lines: Purchase<'airtime' | 'data'>[] });

/** A draft with a reference for each of its lines. However often it is sent, it is paid once. */
export interface PaymentAttempt {
  draft: PaymentDraft;
  references: [string, ...string[]];
}

export const draftTotalKobo = ({ amountKobo, feeKobo = 0 }: PaymentDraft): number =>
  amountKobo + feeKobo;

export const draftPurchases = (draft: PaymentDraft): Purchase[] =>
  'lines' in draft ? draft.lines : [draft.purchase];

export function newAttempt(draft: PaymentDraft): PaymentAttempt {
  const furtherLines = draftPurchases(draft).slice(1);
  return { draft, references: [newReference(), ...furtherLines.map(() => newReference())] };
}

export async function sendPayment(
  { draft, references }: PaymentAttempt,
  pin: string,
): Promise<Transaction[]> {
  const consent = { pin, expectedTotalKobo: draftTotalKobo(draft) };
  const lines = draftPurchases(draft).map((line, index) => ({
    ...line,
    reference: references[index],
  }));
  return 'lines' in draft
    ? (await api.post<Page<Transaction>>('/payments/batch', { ...consent, lines })).items
    : [await api.post<Transaction>('/payments', { ...consent, ...lines[0] })];
}

async function findByReference(references: string[]): Promise<Transaction[]> {
  const pages = await Promise.all(references.map((reference) => listTransactions({ reference })));
  const found = pages.flatMap(({ items }) => items);
  // Lines are debited together, so a part of them means only that we asked during the commit.
  return found.length === references.length ? found : [];
}

/** The attempt's transactions as they stand now; none if the server has not received it. */
export async function checkPayment(
  { references }: PaymentAttempt,
  known: Transaction[],
): Promise<Transaction[]> {
  if (known.length === 0) {
    const found = await findByReference(references);
    return Promise.all(found.map(({ id }) => fetchTransaction(id)));
  }
  const waiting = known.some(isPending);
  return Promise.all(
    known.map((line) => (waiting && !isPending(line) ? line : fetchTransaction(line.id))),
  );
}
