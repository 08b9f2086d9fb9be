import { EventEmitter } from 'node:events';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { systemClock, type Clock } from '@money-transfer/core/common/time';
import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { IdentityDeps } from '../identity/deps';
import type { MoneyDeps, MoneyFeature } from '../money/deps';
import { walletHooks } from '../money/wallet/hooks';
import { requireKeysInUse } from '../operator/keys/usage';
import { signUpBudgetOf } from '../operator/sign-up-budget';
import { openDatabase } from '../platform/db/open';
import type { Detour } from '../platform/db/embedded-driver';
import { migrate } from '../platform/db/migrate';
import { requireMigrated } from '../platform/db/schema';
import type { Feature } from '../platform/feature';
import { createKeyring } from '../platform/keyring';
import { createPartnerClient } from '../platform/partners/client';
import type { Settings } from './settings';
import { savedNumbers } from '../products/topups/people/networks';

export type AppFeature = Feature<Services> & Omit<MoneyFeature, keyof Feature>;

/** A whole node. Each layer below sees only its own part of it. */
export interface Services extends IdentityDeps, MoneyDeps {
  settings: Settings;
  features: AppFeature[];
  close(): Promise<void>;
}

export interface Overrides {
  clock?: Clock;
  logTo?: DestinationStream;
  detour?: Detour;
}

// A pipe keeps a write of up to 4 KB whole, so the lines of several processes do not mix.
const standardOutput = (): DestinationStream =>
  destination({ sync: false, minLength: 2_048, maxWrite: 4_096, periodicFlush: 100 });

export const createLog = ({ logLevel = 'info' }: Settings, logTo = standardOutput()): Logger =>
  // PostgreSQL quotes the offending row in the first two fields.
  pino({ level: logLevel, redact: ['err.detail', 'err.where', 'err.client'] }, logTo);

/** A node migrates its database. A command requires that to have been done. */
export async function openServices(
  role: 'node' | 'command',
  settings: Settings,
  features: AppFeature[],
  { clock = systemClock, logTo, detour }: Overrides = {},
): Promise<Services> {
  const log = createLog(settings, logTo);
  const keys = createKeyring(settings.secretKeys, settings.retiredKeys);
  const database = await openDatabase(settings.database, log, {
    role,
    detour,
    connections: settings.connections,
  });
  const { patientDb } = database;
  try {
    if (role === 'node') await migrate(patientDb, settings.mode, features, log);
    else await requireMigrated(patientDb, features, settings.mode);
    if (settings.mode === 'production') await requireKeysInUse(patientDb, keys);
  } catch (error) {
    await database.close();
    throw error;
  }
  const partners = createPartnerClient(settings, clock, log);

  const services: Omit<Services, 'wallets'> = {
    settings,
    features,
    signUpBudget: signUpBudgetOf({ db: database.db, clock }, settings.signUpSmsPerHour ?? Infinity),
    paymentKinds: features.flatMap(({ paymentKinds = [] }) => paymentKinds),
    recipients: savedNumbers,
    eventHandlers: features.flatMap(({ events = [] }) => events),
    closingBlockers: features.flatMap(({ closingBlocker }) => closingBlocker ?? []),
    freezeHooks: features.flatMap(({ onFreeze }) => onFreeze ?? []),
    mode: settings.mode,
    business: settings.business ?? DEFAULT_BUSINESS,
    db: database.db,
    patientDb,
    listen: database.listen,
    processName: database.processName,
    clock,
    keys,
    partners,
    log,
    wakeUps: new EventEmitter(),
    workers: new Map(),
    async close() {
      await partners.hangUp();
      await database.close();
    },
  };
  return Object.assign(services, { wallets: walletHooks(services) });
}
