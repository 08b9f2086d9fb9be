// What the products plug into the money core, and what it hands them back.
import type { PartnerName } from '@money-transfer/core/partners/common';
import type { z } from 'zod';
import type { Tx } from '../platform/db/database';
import type { Feature } from '../platform/feature';
import type { Platform } from '../platform/platform';
import type { NewFlag } from './flags/raise';
import type { WalletLock, WalletState } from './ledger/lock';
import type { TransactionRow } from './ledger/tables';
import type { PaymentKind } from './payment-kind';

export interface PartnerEvent {
  type: string;
}

export interface Incoming<Event = PartnerEvent> {
  partner: PartnerName;
  /** The road that it came by. A statement tells the partner's latest word; the rest may be stale. */
  source: 'reply' | 'notice' | 'query' | 'statement' | 'operator';
  event: Event;
  /** The pending payment that an order's report is about, if the caller has it at hand. */
  about?: { payment: TransactionRow; balanceKobo: number };
  /** What the user is told, when the decision is ours and not the partner's. */
  reason?: string;
}

export interface Admitted<Event = PartnerEvent> extends Incoming<Event> {
  /** Locked. Undefined when the event is about no wallet that we know. */
  wallet: WalletState | undefined;
  /** For the posting that it makes, so that a later flag can name its transaction. */
  postingId: string;
}

export interface Outcome {
  /** It was news, and changed our records. */
  booked?: boolean;
  /** It disagrees with our records, so nothing moved and this is flagged. */
  contradiction?: NewFlag;
  /** What a notice is answered with. */
  reply?: object;
}

/** What makes two tellings one event, beside its key. */
export interface Identity {
  /** A second id, by which it may be told again under another key. */
  alias?: string;
  amountKobo?: number;
}

export interface Booking {
  deps: MoneyDeps;
  tx: Tx;
  now: Date;
}

interface EventKind<Event extends PartnerEvent> {
  type: Event['type'];
  from: readonly PartnerName[];
  /** Only the fields that it names are stored, which keeps card secrets out. */
  schema: z.ZodType<Event>;
}

/** All that is particular to one kind of event. Locking, repeats and reconciliation come with it. */
export interface MoneyEvent<Event extends PartnerEvent = PartnerEvent> extends EventKind<Event> {
  /** The partner waits for our reply, so it counts only as a notice. */
  isQuestion?: boolean;
  /** The same on every repeat, and on the statement. */
  keyOf(event: Event): string;
  /** Finds the event's wallet by its subject, such as a card's id or an account number. */
  lock: WalletLock;
  subjectOf(event: Event): string;
  /** Runs first, outside any transaction. False means that there is nothing to book. */
  prepare?(deps: MoneyDeps, incoming: Incoming<Event>): boolean | Promise<boolean>;
  /**
   * An event that has one reaches `book` only once, and must be on the partner's statement. Without
   * one, `book` must be safe repeated.
   */
  identify?(admitted: Admitted<Event>): Identity | undefined;
  /** Books it with no transaction around it, where one statement can. Undefined leaves it to `book`. */
  bookAtOnce?(deps: MoneyDeps, incoming: Incoming<Event>): Promise<Outcome | undefined>;
  /** Books events with different keys, in any order, and answers in theirs. */
  book(booking: Booking, events: Admitted<Event>[]): Promise<Outcome[]>;
}

/** A notice that moves no money, and only sets us doing something. */
export interface Prompt<Event extends PartnerEvent = PartnerEvent> extends EventKind<Event> {
  react(deps: MoneyDeps, event: Event): Promise<void>;
}

export type EventHandler = MoneyEvent | Prompt;

/** Why this user cannot close their account yet. Runs with their wallet locked. */
export type ClosingBlocker = (tx: Tx, userId: string) => Promise<string | undefined>;

/** Acts in the commit that freezes this user's wallet, with the wallet locked. Safe repeated. */
export type FreezeHook = (booking: Booking, userId: string) => Promise<unknown>;

/**
 * The user's own record of whom they pay, as SQL for the statement that settles. Both pieces see a
 * payment's `"userId"` and `note`.
 */
export interface Recipients {
  /** Undefined for a payment that it keeps no record of. */
  noteOf(payment: TransactionRow): object | undefined;
  /** Selects the user's name for the recipient, which the alert then uses. */
  nameSql: string;
  /** Writes what is to be learnt from `saved`, which also has each `id`, `status` and `created_at`. */
  learnSql: string;
}

export interface MoneyDeps extends Platform {
  recipients: Recipients;
  paymentKinds: PaymentKind[];
  eventHandlers: EventHandler[];
  closingBlockers: ClosingBlocker[];
  freezeHooks: FreezeHook[];
}

export interface MoneyFeature extends Feature<MoneyDeps> {
  paymentKinds?: PaymentKind[];
  events?: EventHandler[];
  closingBlocker?: ClosingBlocker;
  onFreeze?: FreezeHook;
}
