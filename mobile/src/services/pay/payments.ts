import type { Delay } from '@money-transfer/core/money/api/delays';
import type { BundleTerms, Purchase } from '@money-transfer/core/money/api/payments';
import type { Transaction } from '@money-transfer/core/money/api/transactions';
import type { ReceiptRow } from '@money-transfer/core/money/receipt';
import type { Bundle } from '@money-transfer/core/top-ups/bundles';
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
  /** Its data bundles as they were shown. The server sells them on no other terms. */
  bundles?: Bundle[];
  /** The server has given a new total, so the prices in `bundles` are out of date. */
  repriced?: boolean;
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

function termsShown(draft: PaymentDraft, purchase: Purchase): { expectedBundle?: BundleTerms } {
  const bundle =
    purchase.type === 'data' && draft.bundles?.find(({ id }) => id === purchase.productId);
  if (!bundle) return {};
  const { allowanceMb, validityHours, restrictions, bonuses, unlimited, speedMbps } = bundle;
  const terms = { allowanceMb, validityHours, restrictions, bonuses, unlimited, speedMbps };
  return { expectedBundle: draft.repriced ? terms : { ...terms, priceKobo: bundle.priceKobo } };
}

export async function sendPayment(
  { draft, references }: PaymentAttempt,
  pin: string,
): Promise<Transaction[]> {
  const consent = { pin, expectedTotalKobo: draftTotalKobo(draft) };
  if ('purchase' in draft) {
    const body = {
      ...consent,
      ...draft.purchase,
      ...termsShown(draft, draft.purchase),
      reference: references[0],
    };
    return [await api('POST /payments', { body })];
  }
  const lines = draft.lines.map((line, index) => ({
    ...line,
    ...termsShown(draft, line),
    reference: references[index] ?? '',
  }));
  return (await api('POST /payments/batch', { body: { ...consent, lines } })).items;
}
