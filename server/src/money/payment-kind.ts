import type { ProductLine } from '@money-transfer/core/business/products';
import { amountRule, isOnSale, type AmountName } from '@money-transfer/core/business/terms';
import type { BundleTerms, PaymentType, Purchase } from '@money-transfer/core/money/api/payments';
import type { Counterparty, Detail, Voucher } from '@money-transfer/core/money/api/transactions';
import { amountProblem } from '@money-transfer/core/money/limits';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import type { Customer, Order, Report } from '@money-transfer/core/partners/orders';
import type { Tx } from '../platform/db/database';
import { refused } from '../platform/http/refusal';
import type { Deps, Platform } from '../platform/platform';
import type { TransactionRow } from './ledger/tables';

export interface Payer {
  userId: string;
}

export interface Quote {
  amountKobo: number;
  feeKobo?: number;
  counterparty: Counterparty;
  detail?: Detail;
  /** For data, the bundle as it is sold today. */
  bundle?: BundleTerms;
  /** One of the kind's lanes. */
  lane: string;
}

export interface Delivery {
  detail?: Detail;
  voucher?: Voucher;
}

/** All that is particular to one kind of payment. The pipeline does the rest. */
export interface PaymentKind<Type extends PaymentType = PaymentType> {
  type: Type;
  /** The product that the operator can switch off. Without one, only `price` can refuse it. */
  soldAs?: ProductLine;
  partner: OrderPartner;
  /** Orders in one lane can wait on each other, and never on another lane's. */
  lanes: readonly string[];
  /** Prices a purchase or refuses it, before its payer is checked, so it changes nothing. `id` will be the payment's. */
  price(deps: Platform, payer: Payer, purchase: Purchase<Type>, id: string): Quote | Promise<Quote>;
  /** Refuses by a rule that parallel payments could slip past. Runs with the wallet locked. */
  check?(tx: Tx, userId: string): Promise<void>;
  order(payment: TransactionRow, readPayer: () => Promise<Customer>): Order | Promise<Order>;
  /** What a delivered order brought. Undefined keeps it pending until the rest arrives. */
  readDelivery?(
    payment: Pick<TransactionRow, 'id' | 'counterparty' | 'detail'>,
    report: Report,
  ): Delivery | undefined;
  /** Runs in the commit that marks it successful, with the wallet locked. */
  afterDelivery?(tx: Tx, now: Date, payment: TransactionRow, report: Report): Promise<void>;
  /** Runs in the commit that refunds a payment which had been delivered, to take that back. */
  undoDelivery?(tx: Tx, now: Date, payment: TransactionRow): Promise<void>;
}

export const findKind = (
  { paymentKinds }: { paymentKinds: PaymentKind[] },
  type: string,
): PaymentKind | undefined => paymentKinds.find((kind) => kind.type === type);

export function requireAmount(
  { business }: Deps<'business'>,
  name: AmountName,
  amountKobo: number,
  field = 'amountKobo',
): void {
  const problem = amountProblem(amountRule(business, name), amountKobo);
  if (problem) throw refused('amount_not_allowed', problem, { field });
}

export function requireOnSale({ business }: Deps<'business'>, line: ProductLine): void {
  if (isOnSale(business, line)) return;
  throw refused(
    'not_offered',
    'We do not sell this at the moment. Nothing was paid, and the rest of your wallet works as usual. Try again another day.',
  );
}

/** A field that `price` always sets, read back from the stored payment. */
export function stored<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new Error('A stored payment lacks a field that its order needs.');
  return value;
}
