// Their side of a reconciliation: each line of a statement, held against our records.
import { formatNaira } from '@money-transfer/core/money/naira';
import type { CreditNotice } from '@money-transfer/core/partners/bank';
import type { OrderPartner } from '@money-transfer/core/partners/common';
import {
  DELIVERED,
  isFailureCode,
  type OrderNotice,
  type Report,
} from '@money-transfer/core/partners/orders';
import type { MoneyDeps, Notice } from '../../money/deps';
import { digestOf } from '../../money/events/notice-store';
import type { NewFlag } from '../../money/flags/raise';
import type { TransactionRow } from '../../money/ledger/tables';
import { settle } from '../../money/payments/settle';
import { creditNotices } from '../../money/wallet/credits';
import type { Deps } from '../../platform/platform';

export type Difference = Omit<NewFlag, 'kind'> & Partial<Pick<NewFlag, 'kind'>>;

const isOrder = (line: Notice): line is OrderNotice => line.type === 'order';
const isCredit = (line: Notice): line is CreditNotice => line.type === 'credit';

/** What our own record of this line is found by. */
export function keyOf(line: Notice): string {
  if (isOrder(line)) return line.report.id;
  return isCredit(line) ? line.partnerRef : digestOf(line);
}

type Payment = Pick<TransactionRow, 'id' | 'userId' | 'status' | 'amountKobo'>;

export function orderDifference(
  partner: OrderPartner,
  payment: Payment | undefined,
  { id, code, amountKobo }: Pick<Report, 'id' | 'code' | 'amountKobo'>,
): Difference | undefined {
  const theirs = `The ${partner} has order ${id} as "${code}" for ${formatNaira(amountKobo)}`;
  if (!payment) return { subject: id, summary: `${theirs}, and we have no such payment.` };

  const expected = {
    pending: true,
    successful: code === DELIVERED,
    failed: false,
    reversed: isFailureCode(code),
  };
  const isSameAmount = payment.amountKobo === amountKobo;
  if (expected[payment.status] && isSameAmount) return undefined;
  const difference = {
    summary: `${theirs}, and we have it as ${payment.status} for ${formatNaira(payment.amountKobo)}.`,
    userId: payment.userId,
    transactionId: id,
  };
  // The same item that a late notice raises, so the loss is written off, and only once.
  return payment.status === 'reversed' && code === DELIVERED && isSameAmount
    ? { ...difference, kind: 'success_after_refund', subject: id }
    : { ...difference, subject: `${id}:${code}` };
}

export async function compareOrders(
  deps: MoneyDeps,
  partner: OrderPartner,
  lines: Notice[],
): Promise<Difference[]> {
  const reports = lines.filter(isOrder).map(({ report }) => report);
  if (reports.length === 0) return [];
  const rows = await deps.db
    .selectFrom('transactions')
    .select(['id', 'userId', 'status', 'amountKobo'])
    .where(
      'id',
      'in',
      reports.map(({ id }) => id),
    )
    .execute();
  const payments = new Map(rows.map((row) => [row.id, row]));

  // For a payment that is still pending, a statement is just one more status query.
  const undecided = reports.filter(({ id }) => payments.get(id)?.status === 'pending');
  await Promise.all(undecided.map((report) => settle(deps, { partner, report })));
  return reports.flatMap(
    (report) => orderDifference(partner, payments.get(report.id), report) ?? [],
  );
}

/** Books each credit whose notice never came, and says how many there were. */
export async function bookMissedCredits(deps: MoneyDeps, lines: Notice[]): Promise<number> {
  const credits = lines.filter(isCredit);
  if (credits.length === 0) return 0;
  const countBooked = async (): Promise<Map<string, number>> => {
    const rows = await deps.db
      .selectFrom('inboundCredits')
      .select(['partnerRef', 'amountKobo'])
      .where('partnerRef', 'in', credits.map(keyOf))
      .execute();
    return new Map(rows.map((row) => [row.partnerRef, row.amountKobo]));
  };

  const booked = await countBooked();
  for (const credit of credits) {
    // The handler also flags one that we booked at another amount.
    if (booked.get(credit.partnerRef) !== credit.amountKobo)
      await creditNotices.handle(deps, credit, 'bank');
  }
  return (await countBooked()).size - booked.size;
}

/** Card and swap lines agree when we booked that very notice. */
export async function compareOtherLines(
  { db }: Deps<'db'>,
  partner: OrderPartner,
  lines: Notice[],
): Promise<Difference[]> {
  const others = lines.filter((line) => !isOrder(line) && !isCredit(line));
  if (others.length === 0) return [];
  const rows = await db
    .selectFrom('notices')
    .select('digest')
    .where('digest', 'in', others.map(keyOf))
    .execute();
  const received = new Set(rows.map(({ digest }) => digest));
  return others
    .filter((line) => !received.has(keyOf(line)))
    .map((line) => ({
      subject: keyOf(line),
      summary: `The ${partner}'s statement lists a notice that never reached us. Have it sent again: ${JSON.stringify(line)}`,
    }));
}
