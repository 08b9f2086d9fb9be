// The operator, who takes only the decisions that are a person's, after asking the partner.
import { watDay } from '@money-transfer/core/common/time';
import { applyRate } from '@money-transfer/core/money/naira';
import { openFlag } from '../../src/operator/flags/open';
import { endFlag } from '../../src/operator/flags/resolve';
import { reconcile } from '../../src/operator/reconciliation/reconcile';
import { openFlags } from '../notices';

const NOTE = { actor: 'operator:simulation', reason: 'Checked with the partner.' };

const end = (world, { id }, decision) => endFlag(world.server.services, id, decision, NOTE);

export const reconcileToday = (world) =>
  reconcile(world.server.services, watDay(world.clock.now()));

export async function recallCredit(world, transactionId) {
  const id = await openFlag(world.server.services, transactionId, NOTE);
  return end(world, { id }, { action: 'recover' });
}

/** The open flags of a kind whose orders the partner says that it has delivered. */
async function flagsOnDelivered(world, kind) {
  const found = [];
  for (const flag of await openFlags(world, kind)) {
    const [order] = await world.orders(flag.subject);
    if (order?.code === 'delivered') found.push({ ...flag, order });
  }
  return found;
}

/** What a restore leaves: debits to take again, and money whose swap or card we had forgotten. */
export async function recoverForgotten({ world, users, payments, counts }) {
  const flags = await flagsOnDelivered(world, 'forgotten_payment');
  // A card must exist before its funding can go onto it.
  const makesCard = ({ order }) => Number(order.type === 'card_create');
  for (const flag of flags.sort((a, b) => makesCard(b) - makesCard(a))) {
    await end(world, flag, { action: 'recover' });
    payments.get(flag.subject).feeKobo = 0;
    counts.forgottenRecovered += 1;
  }

  for (const flag of await openFlags(world, 'unmatched_swap')) {
    const { phone } = users.find(({ id }) => id === flag.userId);
    await end(world, flag, {
      action: 'assign',
      phone,
      amountKobo: applyRate(flag.amountKobo, 8_000),
    });
  }
  for (const flag of await openFlags(world, 'suspense')) {
    const holder = users.find(({ cards }) => cards.some(({ id }) => flag.summary.includes(id)));
    if (holder) await end(world, flag, { action: 'assign', phone: holder.phone });
  }
}

/** What a partner's false failure leaves: a flag to dismiss, or a refund to take back. */
export async function endFalseFailures({ world, falseFailures }) {
  for (const flag of await flagsOnDelivered(world, 'success_after_refund')) {
    if (falseFailures.has(flag.subject)) await end(world, flag, { action: 'recover' });
  }
  for (const flag of await openFlags(world, 'failure_after_success')) {
    if (falseFailures.has(flag.subject)) await end(world, flag, { action: 'dismiss' });
  }
}

/** What a won dispute and a refund of the same purchase leave: the issuer's money, paid twice. */
export async function returnSurpluses({ world, counts }) {
  for (const flag of await openFlags(world, 'suspense')) {
    if (flag.partner !== 'issuer') continue;
    await end(world, flag, { action: 'refund' });
    counts.surplusReturned += 1;
  }
}
