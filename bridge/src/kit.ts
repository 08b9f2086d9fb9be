import type { Clock } from '@money-transfer/core/common/time';
import type { PartnerName } from '@money-transfer/core/partners/common';
import type { Logger } from 'pino';
import type { Store } from './store';
import type { Timers } from './timers';
import type { Context } from './vendor';

/** What each part of a running bridge is handed. */
export interface Kit {
  partner: PartnerName;
  store: Store;
  clock: Clock;
  timers: Timers;
  log: Logger;
  /** Runs the operator's code, with a deadline. What it throws is logged, and comes out as a Refusal. */
  callVendor<Result>(name: string, call: (context: Context) => Promise<Result>): Promise<Result>;
  /** For work that nobody waits for. A failure is logged. */
  inBackground(what: string, work: () => Promise<unknown>): void;
}
