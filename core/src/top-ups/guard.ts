// The slips that cost people airtime. Each is a warning, and none stops a payment.
import type { RecentTopUp, TopUpPurchase } from './api';
import { formatPhone } from '../people/phone';
import { MINUTE_MS } from '../common/time';
import { purchaseKey, purchaseOf, topUpLabel } from './rules';
import { countOf } from '../common/words';

const REPEAT_WINDOW_MS = 10 * MINUTE_MS;

export interface GuardContext {
  recent: RecentTopUp[];
  /** The numbers that the user knows, their own included, each with what to call it. */
  names: Map<string, string>;
  now: Date;
}

function repeatWarning(purchase: TopUpPurchase, context: GuardContext): string | undefined {
  const key = purchaseKey(purchase);
  const earlier = context.recent.find((topUp) => purchaseKey(purchaseOf(topUp)) === key);
  if (!earlier) return undefined;
  const ageMs = context.now.getTime() - Date.parse(earlier.boughtAt);
  if (ageMs > REPEAT_WINDOW_MS) return undefined;

  const minutes = Math.floor(ageMs / MINUTE_MS);
  const when = minutes < 1 ? 'moments' : countOf(minutes, 'minute');
  const fate = earlier.pending ? ' It is still on its way.' : '';
  return `You bought ${topUpLabel(earlier)} for ${formatPhone(purchase.phone)} ${when} ago.${fate}`;
}

function slipWarning({ phone }: TopUpPurchase, { names }: GuardContext): string | undefined {
  if (names.has(phone)) return undefined;
  for (const [known, name] of names) {
    if (Array.from(known).filter((digit, place) => digit !== phone[place]).length === 1) {
      return `${formatPhone(phone)} is one digit away from ${name}, ${formatPhone(known)}. Check the number.`;
    }
  }
  return undefined;
}

export function mistakeWarnings(purchases: TopUpPurchase[], context: GuardContext): string[] {
  const keys = purchases.map(purchaseKey);
  const warnings = purchases.flatMap((purchase, index) => [
    slipWarning(purchase, context),
    repeatWarning(purchase, context),
    keys.indexOf(purchaseKey(purchase)) < index
      ? `This list has the same top-up for ${formatPhone(purchase.phone)} more than once.`
      : undefined,
  ]);
  return [...new Set(warnings.filter((warning) => warning !== undefined))];
}
