import type { Tx } from './db/database';
import type { Api } from './http/api';
import type { NoticeHandler } from '../money/events/notices';
import type { PaymentKind } from '../money/payments/kind';
import type { Services } from '../app/services';
import type { ScheduledJob } from './jobs/scheduled';
import type { Queue } from './jobs/queue';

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
  jobs?: ScheduledJob[];
  /** Why this user cannot close their account yet. Runs with their wallet locked. */
  closingBlocker?(tx: Tx, userId: string): Promise<string | undefined>;
}
