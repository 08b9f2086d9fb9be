import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { BundleTerms, type Purchase } from '@money-transfer/core/money/api/payments';
import { formatNaira, sumKobo } from '@money-transfer/core/money/naira';
import { limitProblem } from '@money-transfer/core/money/spending-limits';
import { netBalanceKobo } from '@money-transfer/core/money/wallet';
import { referenceReused, Refusal, refused } from '../../platform/http/refusal';
import type { MoneyDeps } from '../deps';
import type { Attempt } from '../ledger/post';
import { isTransfer, type Draft, type Posting } from '../ledger/posting';
import { limitsOf } from '../ledger/spending-limits';
import {
  findKind,
  requireAmount,
  requireOnSale,
  type Payer,
  type PaymentKind,
} from '../payment-kind';
import { requireOpenLane } from './backlog';
import { paymentIdOf } from './payment-id';
import { chargeMoves } from '../ledger/accounts';

export interface Line {
  reference: string;
  purchase: Purchase;
  expectedBundle?: BundleTerms;
  /** Where the line sits in its request, such as `lines.2`, when it is one of several. */
  path?: string;
}

/** Covers what is bought, and neither the PIN nor the price that it had that day. */
export const fingerprintOf = ({ purchase }: Line): string => {
  const filled = Object.entries(purchase).filter(
    ([, value]) => value !== '' && value !== undefined,
  );
  return hash('sha256', JSON.stringify(filled.sort()), 'base64url').slice(0, 22);
};

export interface Debit {
  kind: PaymentKind;
  posting: Posting;
  amountKobo: number;
  feeKobo: number;
  stampDutyKobo: number;
  bundle?: BundleTerms;
}

export async function priceLine(deps: MoneyDeps, payer: Payer, line: Line): Promise<Debit> {
  const { purchase, reference, path } = line;
  try {
    const kind = findKind(deps, purchase.type);
    if (!kind)
      throw refused('not_offered', 'We do not offer that payment. Choose another kind.', {
        field: 'type',
      });
    if (kind.soldAs) requireOnSale(deps, kind.soldAs);
    const id = paymentIdOf(payer.userId, reference);
    const quote = await kind.price(deps, payer, purchase, id);
    const { amountKobo, feeKobo = 0, counterparty, detail, bundle, lane } = quote;
    requireAmount(deps, 'payment', amountKobo);
    requireOpenLane(deps, lane);

    const posting: Posting = {
      id,
      lane,
      moves: [
        { from: 'wallet', to: kind.partner, amountKobo },
        ...chargeMoves(feeKobo, detail?.stampDutyKobo),
      ],
      transaction: {
        type: purchase.type,
        direction: 'out',
        status: 'pending',
        fingerprint: fingerprintOf(line),
        reference,
        amountKobo,
        feeKobo,
        counterparty,
        detail,
      },
    };
    const stampDutyKobo = detail?.stampDutyKobo ?? 0;
    return { kind, posting, amountKobo, feeKobo, stampDutyKobo, bundle };
  } catch (error) {
    if (error instanceof Refusal && path) {
      error.problem.field = [path, error.problem.field].filter(Boolean).join('.');
    }
    throw error;
  }
}

export function requireExpectedTotal(debits: Debit[], expectedTotalKobo: number): void {
  const sumOf = (part: 'amountKobo' | 'feeKobo' | 'stampDutyKobo'): number =>
    sumKobo(debits.map((debit) => debit[part]));
  const totalKobo = sumOf('amountKobo') + sumOf('feeKobo');
  if (totalKobo === expectedTotalKobo) return;
  const message = `The total is now ${formatNaira(totalKobo)}. Confirm it to go on.`;
  throw new Refusal(409, 'price_changed', message, {
    totalKobo,
    feeKobo: sumOf('feeKobo'),
    stampDutyKobo: sumOf('stampDutyKobo'),
  });
}

const TERMS = BundleTerms.keyof().options;

/** The total hides a plan that shrank at the same price, and two prices whose changes cancel out. */
export function requireExpectedBundles(debits: Debit[], lines: Line[]): void {
  const changed = lines.find(({ expectedBundle = {} }, index) =>
    TERMS.some(
      (term) =>
        term in expectedBundle &&
        !isDeepStrictEqual(expectedBundle[term], debits[index]?.bundle?.[term]),
    ),
  );
  if (!changed) return;
  const message = "A bundle's price or terms have changed. Check it, then pay again.";
  throw new Refusal(409, 'bundle_changed', message, {
    field: [changed.path, 'productId'].filter(Boolean).join('.'),
  });
}

/** Puts into words why the ledger turned a draft down. */
export function refusalOf({ wallet, postedAt }: Attempt, draft: Draft): Refusal {
  const totalKobo = -draft.changeKobo;
  const shortByKobo = totalKobo - netBalanceKobo(wallet);
  if (shortByKobo > 0) {
    const owed = wallet.debtKobo > 0 ? `, since you owe ${formatNaira(wallet.debtKobo)}` : '';
    return refused(
      'insufficient_funds',
      `Your wallet is ${formatNaira(shortByKobo)} short${owed}. Fund it, then pay again.`,
      { shortByKobo },
    );
  }
  const { spend, transactions } = draft;
  const problem =
    spend &&
    limitProblem(limitsOf(wallet, spend.dailyMaxKobo ?? Infinity, postedAt), {
      amountKobo: spend.amountKobo,
      totalKobo,
      isTransfer: isTransfer(transactions),
    });
  return problem ? refused(problem.code, problem.message) : referenceReused('payment');
}
