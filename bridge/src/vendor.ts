// What an operator writes: the calls to their vendor.
import type { CALLS } from '@money-transfer/core/partners/calls';
import type { OrderPartner, PartnerName } from '@money-transfer/core/partners/common';
import type {
  AuthorisationAnswer,
  AuthorisationRequest,
} from '@money-transfer/core/partners/issuer';
import type {
  FailureCode,
  Order as AnyOrder,
  ORDER_TYPES,
  Report,
} from '@money-transfer/core/partners/orders';
import type { z } from 'zod';
import type { NOTICES } from './notices/kinds';

export type Order<Partner extends OrderPartner = OrderPartner> = Extract<
  AnyOrder,
  { type: (typeof ORDER_TYPES)[Partner][number] }
>;

export type Notice<Partner extends PartnerName = PartnerName> = z.input<
  (typeof NOTICES)[Partner][number]
>;

export interface Outcome {
  /** A failure code refunds the user at once, so give one only when nothing was delivered. */
  code: 'delivered' | 'processing' | FailureCode;
  /** The vendor's own id for the order. */
  partnerRef?: Report['partnerRef'];
  /** The token, gift code or card. The kit keeps asking until an order that needs one has it. */
  delivery?: Report['delivery'];
}

/** How a bridge speaks to the wallet. Each resolves once what it was told is on the disk. */
export interface Wallet<Partner extends PartnerName = PartnerName> {
  /** Signs and sends a notice until it is taken, and lists its money on the statement. Safe to repeat. */
  tell(notice: Notice<Partner>): Promise<void>;
  /** Asks `findOrder` about an order now, even a finished one, and passes on any change. */
  recheck(orderId: string): Promise<void>;
  /** Passes on news of an order, for a vendor that cannot be asked for it. */
  report(orderId: string, outcome: Outcome): Promise<void>;
  /** Asks whether a card may be charged. With no answer in 4 s it declines, and frees any hold. */
  authorise(request: Omit<AuthorisationRequest, 'type'>): Promise<AuthorisationAnswer>;
}

export interface Context<Partner extends PartnerName = PartnerName> {
  /** Pass it to `fetch`. It aborts when the kit stops waiting. */
  signal: AbortSignal;
  wallet: Wallet<Partner>;
  /** Where the vendor can call `onCallback`. It holds a secret. */
  callbackUrl: string;
}

export interface OrderContext<
  Partner extends OrderPartner = OrderPartner,
> extends Context<Partner> {
  /** When the order first came. It never changes, so a vendor's request id can be made from it. */
  takenAt: Date;
  /** As an earlier outcome gave it. */
  partnerRef?: string;
}

export interface Callback {
  query: URLSearchParams;
  headers: Record<string, string | string[] | undefined>;
  /** The bytes as they came, for checking the vendor's signature. */
  body: Buffer;
}

export interface OrderCalls<Partner extends OrderPartner = OrderPartner> {
  /** Called once the order's id is on the disk. Whatever it throws, but NotTaken, leaves the order pending. */
  placeOrder(order: Order<Partner>, context: OrderContext<Partner>): Promise<Outcome>;
  /** Called until the order is decided, backing off. It must buy nothing. */
  findOrder(
    order: Order<Partner>,
    context: OrderContext<Partner>,
  ): Promise<Outcome | { code: 'not_found' }>;
  /**
   * True only if the vendor never delivers one request id twice. The kit then places an order again
   * when the vendor does not know it. Otherwise `placeOrder` is never repeated.
   */
  refusesReusedIds?: boolean;
  /** The vendor's own list of credits or card charges, read with each statement, in case a callback was lost. */
  listEvents?(
    range: { from: Date; to: Date },
    context: Context<Partner>,
  ): Promise<Notice<Partner>[]>;
}

type Inputs<Call> = Call extends { path: `${string}{id}${string}` }
  ? [id: string]
  : Call extends { body: infer Body }
    ? [request: z.output<Body>]
    : [];

/** A call about one id gives undefined when the vendor does not know it. */
type Reply<Call> = Call extends { reply: infer Schema }
  ? z.input<Schema> | (Call extends { path: `${string}{id}${string}` } ? undefined : never)
  : never;

type Calls<Partner extends PartnerName> = {
  -readonly [Name in keyof (typeof CALLS)[Partner]]: (
    ...inputs: [...Inputs<(typeof CALLS)[Partner][Name]>, context: Context<Partner>]
  ) => Promise<Reply<(typeof CALLS)[Partner][Name]>>;
};

interface Callbacks<Partner extends PartnerName> {
  /** A GET or POST from the vendor. What it gives is sent back as JSON. If it throws, the vendor gets a 502. */
  onCallback?(callback: Callback, context: Context<Partner>): Promise<unknown>;
}

type OrderVendor<
  Partner extends OrderPartner,
  Needed extends keyof Calls<Partner>,
> = OrderCalls<Partner> &
  Pick<Calls<Partner>, Needed> &
  Partial<Omit<Calls<Partner>, Needed>> &
  Callbacks<Partner>;

/** A call that is left out answers 404. */
export interface Vendors {
  bank: OrderVendor<'bank', 'banks' | 'openAccount' | 'nameEnquiry'>;
  biller: OrderVendor<'biller', 'catalogue'>;
  issuer: OrderVendor<'issuer', 'cardSecrets' | 'closeCard'>;
  sms: Calls<'sms'> & Callbacks<'sms'>;
  push: Calls<'push'> & Callbacks<'push'>;
}

/**
 * Throw it only when the vendor surely did nothing: it was never reached, or turned the call away
 * unread. The kit forgets the id, and the wallet sends it again later.
 */
export class NotTaken extends Error {
  constructor(
    readonly reason: 'busy' | 'down',
    readonly details: { retryAfterSeconds?: number; why?: string } = {},
  ) {
    super(details.why ?? `The vendor is ${reason}.`);
  }
}

export interface Bridge<Partner extends PartnerName = PartnerName> extends Wallet<Partner> {
  url: string;
  /** Where the vendor can call `onCallback`. It holds a secret. */
  callbackUrl: string;
  /** Gives open calls to the vendor 5 seconds to end. */
  close(): Promise<void>;
}
