import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createCard } from '../../../test/cards';
import { ok, startWorld } from '../../../test/harness';
import { openFlags } from '../../../test/notices';
import { audit } from '../audit/audit';
import { reportOn } from './report';

const [FIRST_DAY, NEXT_DAY] = ['2027-03-10', '2027-03-11'];

let world;
beforeEach(async () => void (world = await startWorld()));
afterEach(() => world.close());

async function pay(user, body, outcome = 'succeed') {
  await world.control('switches', { payment: outcome });
  const payment = await ok(user.pay(body));
  await world.idle();
  return payment;
}

const tallyOf = (report, name) => report.products.find(({ product }) => product === name);

test('a day is told by product and network, and its money adds up', async () => {
  const user = await world.createUser({ balanceKobo: 5_000_000 });
  await pay(user, user.airtime(10_000));
  await pay(user, user.airtime(20_000, { network: 'glo' }), 'fail');
  const slow = await pay(user, user.airtime(30_000), 'code:processing');
  await pay(user, user.airtime(40_000), 'code:processing');
  await world.advance(8 * SECOND_MS);
  await world.control('notice', { transactionId: slow.id, outcome: 'successful' });
  await pay(user, user.transfer(600_000));
  await pay(user, user.transfer(100_000), 'fail');
  await world.control('switches', { payment: 'succeed' });
  await createCard(world, user, 200_000);
  await user.credit(7_000, { accountNumber: '0000000001' });
  await world.advance(MINUTE_MS);

  const report = await reportOn(world.db, FIRST_DAY);
  expect(tallyOf(report, 'airtime')).toMatchObject({
    count: 4,
    successful: 2,
    failed: 1,
    pending: 1,
    valueKobo: 40_000,
    successRate: 2 / 3,
    networks: [
      { network: 'mtn', count: 3, successRate: 1, medianDeliveryMs: 0, p95DeliveryMs: 8_000 },
      { network: 'glo', count: 1, successRate: 0, valueKobo: 0, medianDeliveryMs: null },
    ],
  });
  expect(tallyOf(report, 'credit')).toMatchObject({ valueKobo: 5_000_000, successRate: null });
  expect(report.hours[9]).toEqual({ hour: 9, successful: 4, failed: 2, pending: 1 });

  const { feeKobo: cardFeeKobo } = (await user.history('?type=card_create'))[0];
  expect(report).toMatchObject({
    feesKobo: 2_500 + cardFeeKobo,
    owedToCustomersKobo: (await user.balanceKobo()) + 200_000,
    onCardsKobo: 200_000,
    inSuspenseKobo: 7_000,
    partners: [
      { partner: 'bank', positionKobo: 4_407_000 },
      { partner: 'biller', positionKobo: -80_000 },
      { partner: 'issuer', positionKobo: 0 },
    ],
  });

  const texts = (await world.messages(user.phone)).filter(({ channel }) => channel === 'sms');
  expect(report.smsSent).toEqual({ codes: 1, alerts: texts.length - 1 });
  expect(report.smsSent.alerts).toBeGreaterThan(0);
});

test('a day ends at midnight in Lagos, and its money stays as it was', async () => {
  const user = await world.createUser({ balanceKobo: 1_000_000 });
  await world.advance(15 * HOUR_MS - SECOND_MS);
  const late = await pay(user, user.transfer(100_000));
  await world.advance(SECOND_MS);
  await world.control('notice', { transactionId: late.id, outcome: 'failed' });

  async function expectBothDays() {
    expect(await reportOn(world.db, FIRST_DAY)).toMatchObject({
      feesKobo: 1_000,
      owedToCustomersKobo: 899_000,
    });
    expect(await reportOn(world.db, NEXT_DAY)).toMatchObject({
      feesKobo: -1_000,
      feesToDateKobo: 0,
      owedToCustomersKobo: 1_000_000,
    });
  }
  const totalledDays = async () =>
    (await world.db.selectFrom('dayTotals').select('day').distinct().execute()).length;

  for (const days of [0, 1, 2]) {
    expect(await totalledDays()).toBe(days);
    await expectBothDays();
    await world.advance(days === 0 ? 2 * HOUR_MS : DAY_MS);
  }
  expect(await reportOn(world.db, '2027-03-09')).toMatchObject({
    products: [],
    owedToCustomersKobo: 0,
  });

  expect((await audit(world.db)).faults).toEqual([]);
  await sql`DELETE FROM day_totals WHERE day = ${FIRST_DAY} AND account = 'fees'`.execute(world.db);
  expect((await audit(world.db)).faults).toMatchObject([
    { examples: ['fees moved by 0 kobo on 2027-03-10, but its entries come to 1000'] },
  ]);
});

test('a float that would not last a day is flagged, until it is topped up', async () => {
  const user = await world.createUser({ balanceKobo: 9_000_000 });
  await pay(user, user.airtime(3_000_000));
  await pay(user, user.airtime(4_000_000), 'fail');
  async function tell(partner, balanceKobo) {
    await world.control('float', { partner, balanceKobo });
    await world.advance(5 * MINUTE_MS);
    return (await openFlags(world, 'float_low')).map(({ summary }) => summary);
  }

  expect(await tell('biller', 3_000_000)).toEqual([]);
  expect(await tell('biller', 2_999_999)).toEqual([
    'Our float with the biller is down to ₦29,999.99, and a day needs ₦30,000.00. Top it up.',
  ]);
  const { partners } = await reportOn(world.db, FIRST_DAY);
  expect(partners.map(({ float }) => float.isLow)).toEqual([false, true, false]);
  expect(await tell('biller', 8_000_000)).toEqual([]);

  // Nothing has been paid through the issuer, and its float is low all the same.
  expect(await tell('issuer', -500)).toEqual([expect.stringContaining('down to -₦5.00')]);
});

test('a bridge that tells no balance is neither flagged nor logged', async () => {
  await world.control('float', { partner: 'bank', balanceKobo: null });
  await world.advance(DAY_MS);
  const { partners } = await reportOn(world.db, NEXT_DAY);
  expect(partners.map(({ float }) => float === null)).toEqual([true, false, false]);
  expect(await openFlags(world, 'float_low')).toEqual([]);
  expect(world.logs.filter((line) => JSON.parse(line).level >= 40)).toEqual([]);
});
