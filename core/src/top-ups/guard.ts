// The slips that cost people airtime. Each is a warning, and none stops a payment.
import type { RecentTopUp, SavedNumber, TopUp, TopUpPurchase } from './api';
import { describeBundle } from './bundles';
import { NETWORK_NAMES, type Network } from './networks';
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

const calling = ({ phone }: TopUpPurchase, { names }: GuardContext): string =>
  names.get(phone) ?? formatPhone(phone);

function repeatWarning(purchase: TopUpPurchase, context: GuardContext): string | undefined {
  const key = purchaseKey(purchase);
  const earlier = context.recent.find((topUp) => purchaseKey(purchaseOf(topUp)) === key);
  if (!earlier) return undefined;
  const ageMs = context.now.getTime() - Date.parse(earlier.boughtAt);
  if (ageMs > REPEAT_WINDOW_MS) return undefined;

  const minutes = Math.floor(ageMs / MINUTE_MS);
  const when = minutes < 1 ? 'moments' : countOf(minutes, 'minute');
  const fate = earlier.pending ? ' It is still on its way.' : '';
  return `You bought ${topUpLabel(earlier)} for ${calling(purchase, context)} ${when} ago.${fate}`;
}

function slipWarning({ phone }: TopUpPurchase, { names }: GuardContext): string | undefined {
  if (names.has(phone)) return undefined;
  for (const [known, name] of names) {
    if (digitsApart(known, phone) === 1) {
      return `${formatPhone(phone)} is one digit away from ${name}, ${formatPhone(known)}. Check the number.`;
    }
  }
  return undefined;
}

/** For a top-up that is bound for another network than its number is kept on. */
export function networkWarning(
  number: SavedNumber | undefined,
  network: Network | undefined,
): string | undefined {
  if (!number?.network || !network || network === number.network) return undefined;
  const who = number.name ?? formatPhone(number.phone);
  return `${who} is saved on ${NETWORK_NAMES[number.network]}, and this goes to ${NETWORK_NAMES[network]}.`;
}

/** Why a quote is not on the network that it was asked for. */
export function moveNote({ network, movedFrom, bundle }: TopUp): string | undefined {
  if (!movedFrom) return undefined;
  const moved = `This number is now on ${NETWORK_NAMES[network]}, not ${NETWORK_NAMES[movedFrom]}.`;
  if (!bundle) return moved;
  return bundle.active
    ? `${moved} The nearest plan there is ${describeBundle(bundle)}.`
    : `${moved} It has no plan like ${describeBundle(bundle)}.`;
}

export const digitsApart = (a: string, b: string): number =>
  Array.from(a).filter((digit, place) => digit !== b[place]).length;

export function mistakeWarnings(purchases: TopUpPurchase[], context: GuardContext): string[] {
  const keys = purchases.map(purchaseKey);
  const warnings = purchases.flatMap((purchase, index) => [
    slipWarning(purchase, context),
    repeatWarning(purchase, context),
    keys.indexOf(purchaseKey(purchase)) < index
      ? `This list has the same top-up for ${calling(purchase, context)} more than once.`
      : undefined,
  ]);
  return [...new Set(warnings.filter((warning) => warning !== undefined))];
}
