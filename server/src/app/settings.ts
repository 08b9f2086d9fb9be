import type { PartnerAccess, PartnerName } from '@money-transfer/core/partners/common';
import type { LevelWithSilent } from 'pino';

export type Mode = 'demo' | 'production';

export type DatabaseLocation = { url: string } | { directory: string } | 'memory';

export interface Settings {
  mode: Mode;
  host: string;
  port: number;
  database: DatabaseLocation;
  /** Base64, 32 bytes each. The first makes new secrets; the rest still open old ones. */
  secretKeys: string[];
  /** Old keys that only check the passwords and PINs which they hashed. */
  retiredKeys?: string[];
  partners: Record<PartnerName, PartnerAccess>;
  /** The app's web build, served at /app in the demo. */
  appDirectory?: string;
  logLevel?: LevelWithSilent;
  partnerTimeoutMs?: number;
  /** Addresses or ranges of the load balancers whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** Prometheus metrics have a port of their own, so the public one never shows them. */
  metrics?: { host: string; port: number };
}
