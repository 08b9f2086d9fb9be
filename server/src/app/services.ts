import { EventEmitter } from 'node:events';
import { systemClock, type Clock } from '@money-transfer/core/common/time';
import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { openDatabase, type Db } from '../platform/db/database';
import type { Listen } from '../platform/db/driver';
import { migrate } from '../platform/db/migrate';
import type { Feature } from '../platform/feature';
import { createKeyring, type Keyring } from '../platform/keyring';
import { requireKeysInUse } from '../operator/keys/usage';
import { createPartnerClient, type PartnerClient } from '../platform/partners/client';
import type { Settings } from './settings';

/** Everything that a capability may use, passed in so that tests can steer time. */
export interface Services {
  settings: Settings;
  features: Feature[];
  db: Db;
  listen: Listen;
  clock: Clock;
  keys: Keyring;
  partners: PartnerClient;
  log: Logger;
  /** Emit a queue's name, and the lane if it is known, to have this node look for its due rows now. */
  wakeUps: EventEmitter;
  close(): Promise<void>;
}

export interface Overrides {
  clock?: Clock;
  logTo?: DestinationStream;
}

export async function openServices(
  settings: Settings,
  features: Feature[],
  { clock = systemClock, logTo = destination({ sync: false }) }: Overrides = {},
): Promise<Services> {
  const log = pino(
    // PostgreSQL quotes the offending row in these two fields.
    { level: settings.logLevel ?? 'info', redact: ['err.detail', 'err.where', 'err.client'] },
    logTo,
  );
  const keys = createKeyring(settings.secretKeys, settings.retiredKeys);
  const database = await openDatabase(settings.database, log);
  try {
    await migrate(database.db, settings.mode, features);
    if (settings.mode === 'production') await requireKeysInUse(database.db, keys);
  } catch (error) {
    await database.close();
    throw error;
  }
  const partners = createPartnerClient(settings, log);

  return {
    settings,
    features,
    db: database.db,
    listen: database.listen,
    clock,
    keys,
    partners,
    log,
    wakeUps: new EventEmitter(),
    async close() {
      await partners.hangUp();
      await database.close();
    },
  };
}
