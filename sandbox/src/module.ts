import type { Clock } from '@money-transfer/core/common/time';
import type { ServeBatches } from './batches';
import type { Catalogue } from './catalogue';
import type { App } from './http';
import type { Notices } from './notices/notices';
import type { OrderBook } from './orders/book';
import type { ControlPage } from './page/page';
import type { Statements } from './statements';
import type { Store } from './store/store';
import type { Switches } from './switches';
import type { Timers } from '@money-transfer/bridge/timers';

export interface SandboxContext {
  /** Routes under a partner's name (`/biller/...`) need the API key; `/control/...` does not. */
  app: App;
  clock: Clock;
  timers: Timers;
  store: Store;
  switches: Switches;
  serveBatches: ServeBatches;
  notices: Notices;
  orders: OrderBook;
  /** Each sees an order's id before it is reported on, and may throw a refusal. */
  queryGuards: ((id: string) => void)[];
  catalogue: Catalogue;
  statements: Statements;
  page: ControlPage;
}

/** One part of a partner. It runs once, before the sandbox listens. */
export type SandboxModule = (context: SandboxContext) => void;
