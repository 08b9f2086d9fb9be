import type { PartnerName } from '@money-transfer/core/partners/common';
import type { z } from 'zod';
import type { Tx } from '../platform/db/database';
import type { Feature } from '../platform/feature';
import type { Platform } from '../platform/platform';
import type { PaymentKind } from './payment-kind';

export interface Notice {
  type: string;
}

export interface NoticeHandler<Body extends Notice = Notice> {
  type: Body['type'];
  from: readonly PartnerName[];
  /** Only the fields that it names are stored, which keeps card secrets out. */
  schema: z.ZodType<Body>;
  /** The partner's statement repeats this notice, field for field, so reconciliation expects it. */
  onStatement?: boolean;
  /** Must be safe repeated, concurrent and out of order. What it returns is the reply. */
  handle(deps: MoneyDeps, notice: Body, partner: PartnerName): Promise<object | void>;
}

/** Why this user cannot close their account yet. Runs with their wallet locked. */
export type ClosingBlocker = (tx: Tx, userId: string) => Promise<string | undefined>;

/** The platform, and what the products have plugged into the money core. */
export interface MoneyDeps extends Platform {
  paymentKinds: PaymentKind[];
  eventHandlers: NoticeHandler[];
  closingBlockers: ClosingBlocker[];
}

export interface MoneyFeature extends Feature<MoneyDeps> {
  paymentKinds?: PaymentKind[];
  events?: NoticeHandler[];
  closingBlocker?: ClosingBlocker;
}
