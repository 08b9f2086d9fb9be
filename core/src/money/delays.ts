import { countOf } from '../common/words';
import { NETWORK_NAMES } from '../top-ups/networks';
import type { Delay } from './api/delays';

/** What a user is told of a delay, before the PIN and in a refusal. */
export function describeDelay({ network, minutes, refused }: Omit<Delay, 'type'>): string {
  const who = network ? `Our partner for ${NETWORK_NAMES[network]}` : 'Our partner';
  const wait =
    minutes < 120 ? countOf(minutes, 'minute') : countOf(Math.round(minutes / 60), 'hour');
  return refused
    ? `${who} is about ${wait} behind, so we cannot take this payment now. Try again later.`
    : `${who} is running behind. This payment may take about ${wait} to arrive.`;
}
