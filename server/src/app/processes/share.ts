// How a node's allowances are split between its processes.
import { availableParallelism } from 'node:os';
import { PARTNERS } from '@money-transfer/core/partners/common';
import { MIN_CONNECTIONS } from '../../platform/db/link';
import { DEFAULT_MAX_OPEN_CALLS } from '../../platform/partners/client';
import type { Settings } from '../settings';

export const DEFAULT_CONNECTIONS = 40;

/** One for each core, as far as the connections go. */
export const defaultProcessCount = (connections: number): number =>
  Math.max(1, Math.min(availableParallelism(), Math.floor(connections / MIN_CONNECTIONS)));

/** The settings of one of a node's processes. */
export function shareOf(settings: Settings): Settings {
  const { processCount = 1, connections = DEFAULT_CONNECTIONS, maxOpenCalls } = settings;
  const share = (total: number): number => Math.max(1, Math.floor(total / processCount));
  return {
    ...settings,
    connections: share(connections),
    maxOpenCalls: Object.fromEntries(
      PARTNERS.map((partner) => [
        partner,
        share(maxOpenCalls?.[partner] ?? DEFAULT_MAX_OPEN_CALLS),
      ]),
    ),
  };
}
