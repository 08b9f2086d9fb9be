import { MINUTE_MS } from '../common/time';
import { sumKobo } from '../money/naira';
import type { ShopCredit } from './api';
import { spokenAmount } from './spoken-amount';
import { spokenName } from './spoken-name';

const FRESH_FOR_MS = MINUTE_MS;
/** Reading out more than this would keep the next customer waiting. */
const MAX_EARLIER = 10;

/** An older credit must not pass for the payment of whoever is at the counter now. */
export const isFresh = ({ createdAt }: ShopCredit, now: string): boolean =>
  Date.parse(now) - Date.parse(createdAt) < FRESH_FOR_MS;

function paymentOf({ amountKobo, senderName }: ShopCredit): string {
  const name = spokenName(senderName);
  return `${spokenAmount(amountKobo)} ${name ? `from ${name}` : 'received'}`;
}

/** What shop mode says of these credits, a sentence each. `now` is the server's time. */
export function announcementsOf(credits: ShopCredit[], now: string): string[] {
  const earlier = credits.filter((credit) => !isFresh(credit, now));
  const total = spokenAmount(sumKobo(earlier.map(({ amountKobo }) => amountKobo)));
  return [
    ...(earlier.length > MAX_EARLIER
      ? [`Earlier, ${earlier.length} payments came. Together they make ${total}`]
      : earlier.map((credit) => `Earlier, ${paymentOf(credit)}`)),
    ...credits
      .filter((credit) => isFresh(credit, now))
      .map((credit) => paymentOf(credit).replace(/^./, (first) => first.toUpperCase())),
  ];
}
