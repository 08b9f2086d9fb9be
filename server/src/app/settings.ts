import type { Business } from '@money-transfer/core/business/api';
import type { LevelWithSilent } from 'pino';
import type { DatabaseLocation } from '../platform/db/open';
import type { Mode } from '../platform/db/schema';
import type { PartnerSettings } from '../platform/partners/client';

export interface Settings extends PartnerSettings {
  mode: Mode;
  business?: Business;
  host: string;
  port: number;
  database: DatabaseLocation;
  processCount?: number;
  /** The most connections to PostgreSQL. */
  connections?: number;
  /** Base64, 32 bytes each. The first makes new secrets; the rest still open old ones. */
  secretKeys: string[];
  /** Old keys that only check the passwords and PINs which they hashed. */
  retiredKeys?: string[];
  /** The app's web build, served at /app in the demo. */
  appDirectory?: string;
  logLevel?: LevelWithSilent;
  /** Addresses or ranges of the load balancers whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** For the whole installation. The demo has no budget, since its SMS cost nothing. */
  signUpSmsPerHour?: number;
  /** Prometheus metrics have a port of their own, so the public one never shows them. */
  metrics?: { host: string; port: number };
}
