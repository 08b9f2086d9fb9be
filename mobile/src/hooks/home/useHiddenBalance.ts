import { HIDDEN_BALANCE, withoutBalances } from '@money-transfer/core/money/hidden-balance';
import { formatNaira } from '@money-transfer/core/money/naira';
import { useAppearanceStore } from '../../theme/appearance';

export const useIsBalanceHidden = (): boolean =>
  useAppearanceStore(({ balanceHidden }) => balanceHidden);

const hiddenFigure = (): string => HIDDEN_BALANCE;
const asWritten = (text: string): string => text;

/** Use it in place of `formatNaira` for what a wallet or a card holds, or owes. */
export const useBalanceFigure = (): ((balanceKobo: number) => string) =>
  useIsBalanceHidden() ? hiddenFigure : formatNaira;

/** For sentences that may state a balance, such as alerts and refusals. */
export const useBalanceWords = (): ((text: string) => string) =>
  useIsBalanceHidden() ? withoutBalances : asWritten;
