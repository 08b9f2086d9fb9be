// Flags about money that a user should not have: it is recovered from them, or written off.
import { formatNaira } from '@money-transfer/core/money/naira';
import { totalKobo } from '@money-transfer/core/money/transaction';
import { ORDER_PARTNERS, type OrderPartner } from '@money-transfer/core/partners/common';
import { DELIVERED } from '@money-transfer/core/partners/orders';
import type { Booking, MoneyDeps } from '../../money/deps';
import type { FlagRow } from '../../money/flags/tables';
import { postForOperator } from '../../money/ledger/post';
import type { TransactionRow } from '../../money/ledger/tables';
import { findTransactionRow } from '../../money/ledger/transactions';
import { stored } from '../../money/payment-kind';
import { latestCharge, partnerOf } from '../../money/payments/charges';
import { recoverCredit, recoverForgotten, recoverRefund } from '../../money/payments/recover';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { flaggedTransaction, type Decision, type Resolver } from './decision';

const WRITTEN_OFF = 'is written off.';
const WHOLE_ONLY = 'Only a credit can be taken back in part. Leave --amount out.';

const partnerOnFlag = (flag: FlagRow): OrderPartner =>
  stored(ORDER_PARTNERS.find((name) => name === flag.partner));

/** The order that a flag is about, if it is about one. */
export async function orderBehind(
  deps: MoneyDeps,
  flag: FlagRow,
): Promise<{ partner: OrderPartner; id: string } | undefined> {
  if (flag.kind === 'forgotten_payment') return { partner: partnerOnFlag(flag), id: flag.subject };
  const payment = await flaggedTransaction(deps.db, flag);
  const partner = payment && partnerOf(deps, payment);
  return partner && { partner, id: payment.id };
}

function describe(recovery: TransactionRow): string {
  const { owedKobo } = recovery.detail;
  const debt = owedKobo
    ? ` The wallet lacked ${formatNaira(owedKobo)} of it, which the user now owes.`
    : '';
  return `${formatNaira(totalKobo(recovery))} is taken back.${debt}`;
}

/** The partner has charged us. The user keeps both, and the loss is ours. */
async function writeOff(
  { tx, now }: Booking,
  partner: OrderPartner,
  amountKobo: number,
): Promise<string> {
  await postForOperator(tx, now, newId(), [{ from: 'fees', to: partner, amountKobo }]);
  return `${formatNaira(amountKobo)} ${WRITTEN_OFF}`;
}

const wasWrittenOff = async (db: Db, paymentId: string): Promise<boolean> =>
  (await db
    .selectFrom('flags')
    .select('id')
    .where('subject', '=', paymentId)
    .where('resolution', 'like', `%${WRITTEN_OFF}`)
    .executeTakeFirst()) !== undefined;

/** Takes back the flagged credit, or the refund of the flagged payment. */
export async function recover(
  booking: Booking,
  flag: FlagRow,
  { amountKobo, delivery }: Extract<Decision, { action: 'recover' }>,
): Promise<string> {
  const { tx } = booking;
  const flagged = await flaggedTransaction(tx, flag);
  if (flagged?.type === 'credit' || flagged?.type === 'swap') {
    return describe(await recoverCredit(booking, flagged, amountKobo));
  }
  if (flagged?.status !== 'reversed')
    throw new Error('Only a credit or a refund can be taken back.');
  if (amountKobo) throw new Error(WHOLE_ONLY);
  const payment = await latestCharge(tx, flagged);
  if (payment.status !== 'reversed') throw new Error('That money has been taken back already.');

  const report = { id: flagged.id, code: DELIVERED, amountKobo: payment.amountKobo, delivery };
  return describe(
    await recoverRefund(booking, payment, {
      report,
      wasWrittenOff: await wasWrittenOff(tx, payment.id),
    }),
  );
}

export const resolveWrongRefund: Resolver = async (booking, flag, decision) => {
  const payment = stored(await flaggedTransaction(booking.tx, flag));
  if (payment.detail.recoveryId) return 'The refund had been taken back already. No money moved.';
  if (decision.action === 'recover') return recover(booking, flag, decision);
  if (decision.action !== 'dismiss') {
    throw new Error(
      'This payment was refunded. Recover the refund, or dismiss the item to write it off.',
    );
  }
  return writeOff(booking, stored(partnerOf(booking.deps, payment)), payment.amountKobo);
};

export const resolveForgotten: Resolver = async (booking, flag, decision) => {
  const { subject: id, userId, amountKobo } = flag;
  if (await findTransactionRow(booking.tx, id))
    return 'The user has sent it again, and so has paid. No money moved.';
  const report = { id, code: DELIVERED, amountKobo: stored(amountKobo) };
  if (decision.action === 'dismiss')
    return writeOff(booking, partnerOnFlag(flag), report.amountKobo);
  if (decision.action !== 'recover')
    throw new Error('Recover this payment, or dismiss the item to write it off.');
  if (decision.amountKobo) throw new Error(WHOLE_ONLY);
  // We no longer know what it bought, and a token or code can be handed over only now.
  if (!decision.delivery) {
    throw new Error(
      `The ${flag.partner} has not confirmed delivery. Try again later, or give --delivery, as {} if it brought no token, code or card.`,
    );
  }
  return describe(
    await recoverForgotten(booking, stored(userId), partnerOnFlag(flag), {
      ...report,
      delivery: decision.delivery,
    }),
  );
};
