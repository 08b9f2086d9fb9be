import { hash } from 'node:crypto';
import { watDay } from '@money-transfer/core/common/time';
import type { Purchase } from '@money-transfer/core/money/api/payments';
import { AMOUNT_RULES, DAILY_MAX_KOBO } from '@money-transfer/core/money/limits';
import { formatNaira, sumKobo } from '@money-transfer/core/money/naira';
import type { Session } from '../../identity/auth/session';
import { Refusal, refused } from '../../platform/http/refusal';
import { newId } from '../../platform/ids';
import type { MoneyDeps } from '../deps';
import type { Posting } from '../ledger/posting';
import { spentOn, type WalletState } from '../ledger/wallets';
import { findKind, requireAmount } from '../payment-kind';

export interface Line {
  reference: string;
  purchase: Purchase;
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
  posting: Posting;
  amountKobo: number;
  totalKobo: number;
}

export async function priceLine(
  deps: MoneyDeps,
  payer: Session,
  line: Line,
  now: Date,
): Promise<Debit> {
  const { purchase, reference, path } = line;
  try {
    const kind = findKind(deps, purchase.type);
    if (!kind) throw refused('not_offered', 'We do not offer that payment.', { field: 'type' });
    const quote = await kind.price(deps, payer, purchase);
    const { amountKobo, feeKobo = 0, counterparty, detail, lane } = quote;
    requireAmount(AMOUNT_RULES.anyPayment, amountKobo);

    const posting: Posting = {
      id: newId(),
      lane,
      spend: { at: now, amountKobo },
      moves: [
        { from: 'wallet', to: kind.partner, amountKobo },
        { from: 'wallet', to: 'fees', amountKobo: feeKobo },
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
    return { posting, amountKobo, totalKobo: amountKobo + feeKobo };
  } catch (error) {
    if (error instanceof Refusal && path) {
      error.problem.field = [path, error.problem.field].filter(Boolean).join('.');
    }
    throw error;
  }
}

export function requireAffordable(
  wallet: WalletState,
  debits: Debit[],
  expectedTotalKobo: number,
  now: Date,
): void {
  const totalKobo = sumKobo(debits.map((debit) => debit.totalKobo));
  if (totalKobo !== expectedTotalKobo) {
    const message = `The total is now ${formatNaira(totalKobo)}. Confirm it to go on.`;
    throw new Refusal(409, 'price_changed', message, { totalKobo });
  }

  const shortByKobo = totalKobo - wallet.balanceKobo;
  if (shortByKobo > 0) {
    const message = `Your wallet is ${formatNaira(shortByKobo)} short.`;
    throw refused('insufficient_funds', message, { shortByKobo });
  }

  const leftTodayKobo = DAILY_MAX_KOBO - spentOn(wallet, watDay(now));
  if (sumKobo(debits.map((debit) => debit.amountKobo)) > leftTodayKobo) {
    throw refused(
      'daily_limit',
      `The daily limit is ${formatNaira(DAILY_MAX_KOBO)}. You can pay ${formatNaira(leftTodayKobo)} more today.`,
    );
  }
}
