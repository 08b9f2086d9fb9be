import { HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { refused } from '../../platform/http/refusal';
import type { Platform } from '../../platform/platform';
import { rateLimit } from '../../platform/rate-limits';

const LOOKUP_LIFE_MS = HOUR_MS;

/** Lookups turn numbers into names, so they are rationed against harvesting. */
export const limitLookups = rateLimit({ name: 'lookups', max: 60, windowMs: MINUTE_MS });

export interface LookupSeal<Found> {
  /** The `lookupId`: what we found, encrypted for this user and this kind of payment alone. */
  seal(deps: Platform, userId: string, found: Found): string;
  open(deps: Platform, userId: string, lookupId: string): Found;
}

export const lookupSeal = <Found>(kind: string): LookupSeal<Found> => ({
  seal: ({ keys, clock }, userId, found) =>
    keys.seal(`lookup:${kind}:${userId}`, [clock.now().getTime() + LOOKUP_LIFE_MS, found]),

  open({ keys, clock }, userId, lookupId) {
    const opened = keys.open<[number, Found]>(`lookup:${kind}:${userId}`, lookupId);
    if (opened && opened[0] > clock.now().getTime()) return opened[1];
    throw refused('lookup_expired', 'Check the name again before you pay.', { field: 'lookupId' });
  },
});
