import type { Api } from './http/api';
import type { Job, Queue } from './jobs/queue';
import type { ScheduledJob } from './jobs/scheduled';
import type { Platform } from './platform';

/** What a capability adds to the server. `Needs` is what its layer is handed. */
export interface Feature<Needs = Platform> {
  /**
   * SQL by name. All features' migrations run in name order, and a released one never changes.
   * Each is one commit beside live payments: alter a table in one, and fill or check it in another.
   * An index on an existing table is a migration of its own, `CREATE INDEX CONCURRENTLY name …`.
   */
  migrations?: Record<string, string>;
  /** Routes for an unlocked device, which find their user in `request.session`. */
  routes?: (api: Api, deps: Needs) => void | Promise<void>;
  /** Routes that check their own credentials, or need none. */
  openRoutes?: (api: Api, deps: Needs) => void | Promise<void>;
  queues?: Queue<Job, Needs>[];
  jobs?: ScheduledJob<Needs>[];
}
