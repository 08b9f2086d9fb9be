import { ORDER_PARTNERS } from '@money-transfer/core/partners/common';
import { DELIVERED } from '@money-transfer/core/partners/orders';
import { sql } from 'kysely';
import { audit } from '../../src/operator/audit/audit';
import { UnansweredQuery } from '../../src/operator/reconciliation/unlisted';
import { statementOf } from '../controls';
import { reportFaults, statementFaults } from './figures';

/** What each user should hold, worked out from the partners' books and never from ours. */
async function moneyFaults({ world, users, payments }) {
  const faults = [];
  const expected = new Map(users.map((user) => [user.id, user.outsideKobo]));
  const delivered = new Set();

  for (const partner of ORDER_PARTNERS) {
    for await (const { report } of statementOf(world.sandbox.partners[partner])) {
      if (report?.code !== DELIVERED) continue;
      const payment = payments.get(report.id);
      if (!payment || delivered.has(payment.reference)) {
        faults.push(`The ${partner} delivered order ${report.id}, which no payment accounts for.`);
        continue;
      }
      delivered.add(payment.reference);
      expected.set(
        payment.user.id,
        expected.get(payment.user.id) - payment.costKobo - payment.feeKobo,
      );
    }
  }

  const { rows } = await sql`
    SELECT user_id, balance_kobo - debt_kobo + coalesce(
      (SELECT sum(available_kobo + held_kobo) FROM card_balances WHERE user_id = wallets.user_id), 0
    ) AS kobo FROM wallets`.execute(world.db);
  for (const { userId, kobo } of rows) {
    if (kobo !== expected.get(userId)) {
      faults.push(
        `User ${userId} holds ${kobo} kobo, and by the partners' books should hold ${expected.get(userId)}.`,
      );
    }
  }
  return faults;
}

async function alertFaults({ world, users }) {
  const faults = [];
  for (const user of users) {
    const reached = new Set(
      (await world.messages(user.phone)).map((message) => message.data?.alertId ?? message.id),
    );
    const alerts = await world.db
      .selectFrom('alerts')
      .select('id')
      .where('userId', '=', user.id)
      .where('status', 'is not', null)
      .execute();
    faults.push(
      ...alerts.flatMap(({ id }) =>
        reached.has(id) ? [] : `Alert ${id} never reached its phone.`,
      ),
    );
  }
  return faults;
}

/** The daily reconciliation may meet one of the outages that the run causes, and rightly says so. */
const isOurOwnError = (line) => JSON.parse(line).err?.type !== UnansweredQuery.name;

/** Everything that is wrong at the end of a run. */
export async function findFaults(run) {
  const { db, logs } = run.world;
  const pending = await db
    .selectFrom('transactions')
    .select('id')
    .where('status', '=', 'pending')
    .execute();
  const flags = await db
    .selectFrom('flags')
    .select('summary')
    .where('resolvedAt', 'is', null)
    // A merchant may capture more than a card holds.
    .where('kind', '<>', 'card_shortfall')
    .execute();
  return [
    ...(await audit(db)).faults.map(({ claim, examples }) => `Not true: ${claim}: ${examples[0]}`),
    ...(await moneyFaults(run)),
    ...(await alertFaults(run)),
    ...(await reportFaults(run)),
    ...(await statementFaults(run)),
    ...pending.map(({ id }) => `Payment ${id} never settled.`),
    ...flags.map(({ summary }) => `Flagged: ${summary}`),
    ...logs.filter(isOurOwnError).map((line) => `Logged: ${line}`),
  ];
}
