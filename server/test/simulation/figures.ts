// Reports and statements, against sums that are made here from the ledger's own rows.
import { isDeepStrictEqual } from 'node:util';
import { watDay } from '@money-transfer/core/common/time';
import { sumKobo } from '@money-transfer/core/money/naira';
import { reportOn } from '../../src/operator/reports/report';
import { findPeriod, openStatement } from '../../src/products/statements/statement';

const totalOf = (rows, field = 'amountKobo') => sumKobo(rows.map((row) => row[field]));

export async function reportFaults({ world: { db, clock } }) {
  const dated = async (table) =>
    (await db.selectFrom(table).selectAll().execute()).map((row) => ({
      ...row,
      day: watDay(row.createdAt),
    }));
  const [entries, transactions] = [await dated('entries'), await dated('transactions')];
  const faults = [];
  function compare(what, reported, booked) {
    if (isDeepStrictEqual(reported, booked)) return;
    faults.push(`The report has ${what} as ${reported}, and the ledger as ${booked}.`);
  }

  for (const day of new Set(entries.map((entry) => entry.day))) {
    const report = await reportOn(db, day);
    const held = (...accounts) =>
      totalOf(entries.filter((entry) => entry.day <= day && accounts.includes(entry.account)));
    const fees = entries.filter((entry) => entry.day === day && entry.account === 'fees');
    const made = transactions.filter((transaction) => transaction.day === day);
    const successful = made.filter(({ status }) => status === 'successful');

    compare(`${day}'s fees`, report.feesKobo, totalOf(fees));
    compare(`${day}'s debts`, report.owedByCustomersKobo + held('debt'), 0);
    compare(`${day}'s suspense`, report.inSuspenseKobo, held('suspense'));
    compare(`${day}'s owed`, report.owedToCustomersKobo, held('wallet', 'card', 'card_hold'));
    compare(`${day}'s count`, totalOf(report.products, 'count'), made.length);
    compare(`${day}'s value`, totalOf(report.products, 'valueKobo'), totalOf(successful));
    for (const { partner, positionKobo } of report.partners) {
      compare(`${day}'s ${partner}`, positionKobo + held(partner), 0);
    }
  }

  const now = await reportOn(db, watDay(clock.now()));
  const wallets = await db.selectFrom('wallets').selectAll().execute();
  const cards = await db.selectFrom('cardBalances').selectAll().execute();
  compare('wallets', now.inWalletsKobo, totalOf(wallets, 'balanceKobo'));
  compare('cards', now.onCardsKobo, totalOf(cards, 'availableKobo') + totalOf(cards, 'heldKobo'));
  compare(
    'what partners hold',
    totalOf(now.partners, 'positionKobo') + now.owedByCustomersKobo,
    now.owedToCustomersKobo + now.inSuspenseKobo + now.feesToDateKobo + now.stampDutyToDateKobo,
  );
  return faults;
}

/** From the start, every statement opens at zero and closes at what the ledger's entries come to. */
export async function statementFaults({ world: { db, clock } }) {
  const wallets = await db.selectFrom('wallets').select('userId').execute();
  const cards = await db.selectFrom('cards').select(['userId', 'id as cardId']).execute();
  const entries = await db.selectFrom('entries').select(['ownerId', 'amountKobo']).execute();
  const entered = new Map();
  for (const { ownerId, amountKobo } of entries) {
    entered.set(ownerId, (entered.get(ownerId) ?? 0) + amountKobo);
  }
  const faults = [];
  for (const { userId, cardId } of [...wallets, ...cards]) {
    const query = { from: '2000-01-01', to: watDay(clock.now()), cardId };
    const { openingKobo, batches } = await openStatement(db, await findPeriod(db, userId, query));
    let closingKobo = openingKobo;
    for await (const lines of batches) closingKobo += totalOf(lines, 'changeKobo');
    const owner = cardId ?? userId;
    const enteredKobo = entered.get(owner) ?? 0;
    if (openingKobo !== 0 || closingKobo !== enteredKobo) {
      faults.push(
        `The statement of ${owner} runs from ${openingKobo} to ${closingKobo}, and its entries from 0 to ${enteredKobo}.`,
      );
    }
  }
  return faults;
}
