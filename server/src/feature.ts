import type { Tx } from './db/database';
import type { Api } from './http/api';
import type { NoticeHandler } from './partners/notices';
import type { PaymentKind } from './payments/kind';
import type { Services } from './services';
import type { Chore } from './work/chores';
import type { Queue } from './work/queue';

/** What a capability adds to the server. */
export interface Feature {
  /** SQL by name. All features' migrations run in name order, and a released one never changes. */
  migrations?: Record<string, string>;
  /** Routes for an unlocked device, which find their user in `request.session`. */
  routes?(api: Api, services: Services): void | Promise<void>;
  /** Routes that check their own credentials, or need none. */
  openRoutes?(api: Api, services: Services): void | Promise<void>;
  paymentKinds?: PaymentKind[];
  notices?: NoticeHandler[];
  queues?: Queue[];
  chores?: Chore[];
  /** Why this user cannot close their account yet. Runs with their wallet locked. */
  closingBlocker?(tx: Tx, userId: string): Promise<string | undefined>;
}
