import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { holder, world } from '../../../test/worlds/cards';
import { meetMerchants } from './merchants/directory';
import { selectLockedCards } from './store';

const rowsRead = async (tx) =>
  (
    await sql`SELECT sum(seq_tup_read + idx_tup_fetch)::int AS count FROM pg_stat_xact_user_tables
      WHERE relname IN ('card_billings', 'card_merchants')`.execute(tx)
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
