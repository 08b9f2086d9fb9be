import type { EventEmitter } from 'node:events';
import type { Business } from '@money-transfer/core/business/api';
import type { Clock } from '@money-transfer/core/common/time';
import type { Logger } from 'pino';
import type { Db } from './db/database';
import type { Listen } from './db/driver';
import type { Mode } from './db/schema';
import type { Keyring } from './keyring';
import type { PartnerClient } from './partners/client';

/** A place for one job on this node. Whoever writes its row leases it `until` then, and hands it over. */
export interface Slot<Job> {
  until: Date;
  /** Call it exactly once: with the job when its row is committed, and otherwise with nothing. */
  fill(job?: Job): void;
}

/** A node's connections to the outside, passed in so that tests can steer time. */
export interface Platform {
  mode: Mode;
  business: Business;
  db: Db;
  /** For work that reads whole tables. Its statements may run for hours, on connections of their own. */
  patientDb: Db;
  listen: Listen;
  /** Its `application_name` in the database. */
  processName: string;
  clock: Clock;
  keys: Keyring;
  partners: PartnerClient;
  log: Logger;
  /** Emit a queue's name, and the lane if it is known, to have this node look for its due rows now. */
  wakeUps: EventEmitter;
  /** By queue. A command has none. */
  workers: Map<string, { takeSlot(lane: string): Slot<never> | undefined }>;
}

/** The parts of the platform that one function uses. */
export type Deps<Name extends keyof Platform> = Pick<Platform, Name>;
