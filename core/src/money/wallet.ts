import type { Wallet } from './api/wallet';

/** Below zero while the wallet owes. A copy saved by release 1.1.0 has no debt. */
export const netBalanceKobo = ({
  balanceKobo,
  debtKobo = 0,
}: Pick<Wallet, 'balanceKobo' | 'debtKobo'>): number => balanceKobo - debtKobo;
