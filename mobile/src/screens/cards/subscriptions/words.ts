import type { Cadence } from '@money-transfer/core/cards/rules';
import type { Subscription } from '@money-transfer/core/cards/subscriptions/api';
import { formatPrice } from '@money-transfer/core/cards/subscriptions/prices';
import { formatDay } from '@money-transfer/core/common/wat-format';

export const PERIODS: Record<Cadence, string> = {
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};

/** "$9.99 (₦15,200) a month". */
export const costOf = (subscription: Subscription): string =>
  `${formatPrice(subscription)} a ${PERIODS[subscription.cadence]}`;

export function standingOf({ blocked, lapsed, nextDueAt }: Subscription): string {
  return blocked ? 'Blocked' : `${lapsed ? 'Was due' : 'Next'} on ${formatDay(nextDueAt)}`;
}
