// What `money-transfer/bridge` exports.
import { systemClock } from '@money-transfer/core/common/time';
import type { Catalogue } from '@money-transfer/core/partners/catalogue';
import type { PartnerName } from '@money-transfer/core/partners/common';
import { environmentReader } from '@money-transfer/core/partners/environment';
import { pino } from 'pino';
import type { z } from 'zod';
import { runBridge } from './bridge';
import { readBridgeSettings } from './settings';
import type { Bridge, Vendors } from './vendor';

export { neverConnected } from '@money-transfer/core/partners/connection';
export type { FailureCode } from '@money-transfer/core/partners/orders';
export { toKobo, toNaira } from './amounts';
export { NotTaken } from './vendor';
export type {
  Bridge,
  Callback,
  Context,
  Notice,
  Order,
  OrderContext,
  Outcome,
  Vendors,
  Wallet,
} from './vendor';

export type Offer = z.input<typeof Catalogue>['offers'][number];

/** Serves a partner's protocol from your vendor's calls. Rejects, naming each, if settings are wrong. */
export async function startBridge<Partner extends PartnerName>(
  partner: Partner,
  vendor: Vendors[Partner],
  env: Record<string, string | undefined> = process.env,
): Promise<Bridge<Partner>> {
  const settings = readBridgeSettings(partner, environmentReader(env));
  return runBridge(partner, vendor, { settings, clock: systemClock, log: pino() });
}
