import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { holder, world } from '../../../test/worlds/cards';
import { authorisationRequests } from './authorise/authorise';
import { meetMerchants } from './merchants/directory';
import { selectLockedCards } from './store';

const rowsRead = async (tx, tables = ['card_billings', 'card_merchants']) =>
  (
    await sql`SELECT sum(seq_tup_read + idx_tup_fetch)::int AS count FROM pg_stat_xact_user_tables
      WHERE relname = ANY (${tables})`.execute(tx)
  ).rows[0].count;

it('reads no more for a decision after 20,000 merchants and plans than after 2,000', async () => {
  const { user, card } = await holder();
  async function readAfter(from, to) {
    const each = sql`generate_series(${from}::int, ${to}::int) AS n`;
    await sql`
      INSERT INTO card_billings (card_id, merchant, amount_kobo, charged_at, billing_day, cadence, next_due_at, price_guard)
      SELECT ${card.id}::uuid, 'Plan ' || n, n, now(), 1, 'monthly', now(), n = 1 FROM ${each}`.execute(
      world.db,
    );
    await sql`
      INSERT INTO card_merchants
      SELECT ${user.id}::uuid, n, 'PAYSTACK*SHOP ' || n, 'shared', NULL, now() FROM ${each}`.execute(
      world.db,
    );
    await sql`ANALYZE card_billings, card_merchants`.execute(world.db);
    return world.db.transaction().execute(async (tx) => {
      const before = await rowsRead(tx);
      const cards = await selectLockedCards(tx, [card.id]);
      const charge = { cardId: card.id, merchant: `Another ${to}`, merchantId: 'shared' };
      await meetMerchants(tx, world.clock.now(), cards, [charge]);
      expect(cards[0].plans).toHaveLength(101);
      return (await rowsRead(tx)) - before;
    });
  }

  const early = await readAfter(1, 2_000);
  expect(early).toBeGreaterThan(100);
  expect(await readAfter(2_001, 20_000)).toBeLessThanOrEqual(Math.min(early + 5, 120));
});

it('reads a few rows for a check, a raise and a decline, after 20,000 purchases', async () => {
  const { card } = await holder();
  const { authorisationId } = await card.authorise(100);
  const each = sql`generate_series(1, 20000) AS n`;
  await sql`
    INSERT INTO card_authorisations (card_id, id, merchant, amount_kobo, held_kobo, captured_kobo, created_at)
    SELECT ${card.id}::uuid, n, 'Shop', 1, 0, 1, now() FROM ${each}`.execute(world.db);
  await sql`
    INSERT INTO card_activity (id, card_id, kind, amount_kobo, repeat_key, created_at)
    SELECT gen_random_uuid(), ${card.id}::uuid, 'decline', 1, n, now() FROM ${each}`.execute(
    world.db,
  );
  await sql`ANALYZE card_authorisations, card_activity`.execute(world.db);

  const requests = [
    { authorisationId: 'check', amountKobo: 0 },
    { authorisationId, raiseId: 'more', amountKobo: 200 },
    { authorisationId: 'short', amountKobo: 10 ** 8 },
  ].map((asked) => ({ wallet: {}, event: { ...asked, cardId: card.id, merchant: 'Test Shop' } }));
  await world.db.transaction().execute(async (tx) => {
    const tables = ['card_authorisations', 'card_activity'];
    const before = await rowsRead(tx, tables);
    const answers = await authorisationRequests.book({ tx, now: world.clock.now() }, requests);
    expect(answers.map(({ reply }) => reply.reason)).toEqual([null, null, 'insufficient_funds']);
    expect((await rowsRead(tx, tables)) - before).toBeLessThanOrEqual(10);
  });
});

it('decides purchases with one statement to read and one to write', async () => {
  const { card } = await holder();
  const requests = ['one', 'two'].map((authorisationId) => ({
    wallet: {},
    event: { authorisationId, amountKobo: 100, cardId: card.id, merchant: 'Test Shop' },
  }));
  onTestFinished(() => vi.restoreAllMocks());
  await world.db.transaction().execute(async (tx) => {
    const sent = vi.spyOn(tx.getExecutor(), 'executeQuery');
    await authorisationRequests.book({ tx, now: world.clock.now() }, requests);
    expect(sent).toHaveBeenCalledTimes(2);
  });
  expect(await card.money()).toEqual([499_800, 200]);
});
