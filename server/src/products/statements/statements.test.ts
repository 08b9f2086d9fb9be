import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import { DAY_MS, HOUR_MS, MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createCard } from '../../../test/cards';
import { ok, sharedWorld } from '../../../test/harness';
import { chargeWallet } from '../../money/ledger/charge';
import { newId } from '../../platform/ids';

const stampDuty = { fromKobo: 1_000_000, amountKobo: 5_000 };
const world = sharedWorld({
  settings: { business: { ...DEFAULT_BUSINESS, fees: { ...DEFAULT_BUSINESS.fees, stampDuty } } },
});

const today = () => watDay(world.clock.now());
const queryOf = (query) => new URLSearchParams({ from: today(), to: today(), ...query });
const printable = (user, query) => user.api.get(`/statement/printable?${queryOf(query)}`);

async function download(user, query = {}) {
  // Renews the token, if the clock has passed it.
  await user.balanceKobo();
  const response = await fetch(`${world.server.url}/statement?${queryOf(query)}`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  expect(response.status, String(bytes)).toBe(200);
  return { response, bytes, rows: parse(bytes, { bom: true, columns: true }) };
}

const cellsOf = ({ rows }, ...columns) => rows.map((row) => columns.map((name) => row[name]));
const figuresOf = (csv) => cellsOf(csv, 'Description', 'Money in', 'Money out', 'Balance');

async function pay(user, body, payment = 'succeed') {
  await world.control('switches', { payment });
  const paid = await ok(user.pay(body));
  await world.idle();
  return paid;
}

test('the wallet’s rows lead from its opening balance to its closing one', async () => {
  const user = await world.createUser({ balanceKobo: 5_000_050 });
  await world.advance(DAY_MS);
  const transfer = () => user.transfer(1_000_000, { expectedTotalKobo: 1_007_500 });
  const { reference } = await pay(user, transfer());
  await pay(user, transfer(), 'fail');
  await pay(user, user.airtime(10_000), 'code:processing');
  const day = today();
  await world.advance(DAY_MS);
  await user.credit(99);

  const csv = await download(user, { from: day, to: day });
  expect(cellsOf(csv, 'Status', 'Money in', 'Money out', 'Fee', 'Stamp duty', 'Balance')).toEqual([
    ['', '', '', '', '', '50000.50'],
    ['Successful', '', '10075.00', '25.00', '50.00', '39925.50'],
    ['Reversed', '', '10075.00', '25.00', '50.00', '29850.50'],
    ['Refunded', '10075.00', '', '-25.00', '-50.00', '39925.50'],
    ['Pending', '', '100.00', '', '', '39825.50'],
    ['', '', '', '', '', '39825.50'],
  ]);
  expect(csv.rows[1]).toMatchObject({
    Date: `${day} 09:00:00`,
    Description: expect.stringMatching(/^To .* 0123456789$/),
    Reference: reference,
  });
  expect(csv.response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(await ok(printable(user, { from: day, to: day }))).toMatchObject({
    openingKobo: 5_000_050,
    inKobo: 1_007_500,
    outKobo: 2_025_000,
    closingKobo: 3_982_550,
  });
});

test('days end at midnight in Lagos, and days with nothing keep their balance', async () => {
  const user = await world.createUser();
  const day = today();
  await world.advance(15 * HOUR_MS - 1);
  await user.credit(100);
  await world.advance(1);
  await user.credit(20);
  await world.advance(9 * HOUR_MS);

  const balances = async (query) => cellsOf(await download(user, query), 'Balance').flat();
  expect(await balances({ from: day, to: day })).toEqual(['0.00', '1.00', '1.00']);
  expect(await balances({})).toEqual(['1.00', '1.20', '1.20']);
  expect(await balances({ from: '2020-01-01', to: '2020-12-31' })).toEqual(['0.00', '0.00']);
  expect(await balances({ from: '2099-01-01', to: '2099-01-01' })).toEqual(['1.20', '1.20']);
  expect(await printable(user, { to: day })).toMatchObject({
    status: 400,
    body: { field: 'from' },
  });
});

test('a debt takes the balance below zero, until money comes in', async () => {
  const user = await world.createUser({ balanceKobo: 10_000 });
  const transaction = { type: 'recovery', amountKobo: 25_000, counterparty: { name: 'Bank' } };
  const charge = { id: newId(), userId: user.id, to: 'bank', transaction };
  await world.db.transaction().execute((tx) => chargeWallet(tx, world.clock.now(), charge));
  await user.credit(5_000);
  expect(
    cellsOf(await download(user), 'Balance')
      .flat()
      .join(' '),
  ).toBe('0.00 100.00 -150.00 -100.00 -100.00');
});

test('names keep their letters, and nobody’s text is a formula', async () => {
  const user = await world.createUser();
  await user.credit(100, { senderName: 'Ṣadé "Ìyá" Ọláwálé, Ɗanjuma', narration: 'rent; ₦5' });
  for (const text of ['=HYPERLINK("x")', '+1+1', '-2+3', '@SUM(A1)', 'a;=1+1', 'a;"=1+1"']) {
    await user.credit(100, { senderName: text, narration: text });
  }

  const { bytes, rows } = await download(user);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rows[1].Description).toMatch(/^From Ṣadé "Ìyá" Ọláwálé, Ɗanjuma · .*rent; ₦5$/);
  expect(rows[2].Description).toContain('=HYPERLINK("x")');
  const cells = [...rows.flatMap(Object.values), ...String(bytes).split(/;|\r\n/)];
  expect(cells.filter((cell) => /^[ "]*[=+@-]/.test(cell))).toEqual([]);
});

test('a card’s statement adds up through holds, refunds and a replacement', async () => {
  const user = await world.createUser({ balanceKobo: 2_000_000 });
  const card = await createCard(world, user, 500_000);
  await card.buy(120_000, { merchant: 'NETFLIX.COM 866-579-7172' });
  await card.refund(20_000, { merchant: 'NETFLIX.COM' });
  await ok(card.withdraw(50_000));
  const { authorisationId } = await card.authorise(70_000);
  await world.advance(MINUTE_MS);
  const next = await card.replace();
  await world.advance(MINUTE_MS);
  await card.capture(60_000, { authorisationId, merchant: 'SPOTIFY' });

  expect(figuresOf(await download(user, { cardId: card.id }))).toEqual([
    ['Opening balance', '', '', '0.00'],
    ['Funded from the wallet', '5000.00', '', '5000.00'],
    ['Paid Netflix', '', '1200.00', '3800.00'],
    ['Refund from Netflix', '200.00', '', '4000.00'],
    ['Returned to the wallet', '', '500.00', '3500.00'],
    ['Moved over at a replacement', '', '3500.00', '0.00'],
    ['Closing balance', '', '', '0.00'],
  ]);
  expect(figuresOf(await download(user, { cardId: next.id }))).toEqual([
    ['Opening balance', '', '', '0.00'],
    ['Moved over at a replacement', '3500.00', '', '3500.00'],
    ['Paid Spotify', '', '600.00', '2900.00'],
    ['Closing balance', '', '', '2900.00'],
  ]);
  const wallet = await download(user);
  expect(wallet.rows.at(-1).Balance).toBe('14500.00');
  expect(String(wallet.bytes)).not.toContain('Netflix');
  expect((await printable(await world.createUser(), { cardId: card.id })).status).toBe(404);
});

test('a long statement skips no row between batches, and is refused as a PDF', async () => {
  const user = await world.createUser({ balanceKobo: 100 });
  // Three to a microsecond, so that batches end between rows with the same time.
  const addCredits = (count) =>
    sql`
      WITH added AS (
        INSERT INTO transactions
        SELECT copy.* FROM (SELECT * FROM transactions WHERE user_id = ${user.id} LIMIT 1) AS first,
          generate_series(1, ${count}::int) AS n, jsonb_populate_record(first::text::transactions,
          jsonb_build_object('id', gen_random_uuid(), 'reference', gen_random_uuid(),
            'created_at', created_at + n / 3 * interval '1 microsecond')) AS copy
      )
      UPDATE wallets SET balance_kobo = balance_kobo + 100 * ${count}::int WHERE user_id = ${user.id}
    `.execute(world.db);

  await addCredits(999);
  expect((await ok(printable(user))).lines).toHaveLength(1_000);
  await addCredits(1);
  expect(await printable(user)).toMatchObject({
    status: 422,
    body: { code: 'too_long', message: expect.stringContaining('fewer days, or save a CSV') },
  });

  const { rows } = await download(user);
  expect(new Set(rows.slice(1, -1).map((row) => row.Reference)).size).toBe(1_001);
  expect([rows.length, rows[0].Balance, rows.at(-1).Balance]).toEqual([1_003, '0.00', '1001.00']);
});
