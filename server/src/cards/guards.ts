import { isInUse } from '@money-transfer/core/cards';
import { formatNairaShort } from '@money-transfer/core/money';
import { refused } from '../http/refusal';
import type { Card, Debt } from './store';

/** `attempt` ends the sentence "…, so it cannot". */
export function requireInUse(card: Card, attempt: string): void {
  if (isInUse(card)) return;
  const state = card.closing ? 'is being terminated' : 'is terminated';
  throw refused('card_terminated', `This card ${state}, so it cannot ${attempt}.`);
}

/** `attempt` ends the sentence "Fund it before you…". */
export function requireNoDebt(debt: Debt | null, attempt: string): void {
  if (!debt) return;
  const owed = formatNairaShort(debt.owedKobo);
  throw refused('card_owing', `One of your cards owes ${owed}. Fund it before you ${attempt}.`);
}
