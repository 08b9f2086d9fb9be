import type { Delay } from '@money-transfer/core/money/api/delays';
import type { Purchase } from '@money-transfer/core/money/api/payments';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { ReceiptRow } from '@money-transfer/core/money/receipt';
import { v4 as newReference } from 'uuid';
import { api } from '../client/client';

/** What a screen wants paid, and how Confirm should describe it. Plain data: it is stored. */
export type PaymentDraft = {
  /** The recipient first, who stays in view, then what they get. Confirm adds the figures. */
  rows: ReceiptRow[];
  amountKobo: number;
  feeKobo?: number;
  /** The part of the fee that is stamp duty. */
  stampDutyKobo?: number;
  warnings?: string[];
  /** Given when the server has chosen them, so that no other phone pays the same thing. */
  references?: PaymentAttempt['references'];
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
  if (draft.references) return { draft, references: draft.references };
  const furtherLines = draftPurchases(draft).slice(1);
  return { draft, references: [newReference(), ...furtherLines.map(() => newReference())] };
}

export const listDelays = async (): Promise<Delay[]> => (await api('GET /payments/delays')).items;

export async function sendPayment(
  { draft, references }: PaymentAttempt,
  pin: string,
): Promise<Transaction[]> {
  const consent = { pin, expectedTotalKobo: draftTotalKobo(draft) };
  if ('purchase' in draft) {
    const body = { ...consent, ...draft.purchase, reference: references[0] };
    return [await api('POST /payments', { body })];
  }
  const lines = draft.lines.map((line, index) => ({ ...line, reference: references[index] ?? '' }));
  return (await api('POST /payments/batch', { body: { ...consent, lines } })).items;
}
