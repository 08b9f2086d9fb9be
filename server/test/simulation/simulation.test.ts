import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { findKind } from '../../src/money/payment-kind';
import { refund } from '../../src/money/payments/refund';
import { jsonClient, ok } from '../client';
import { OPERATIONS } from './operations';
import { simulate } from './simulate';

const seed = process.env.SIMULATION_SEED ?? '1';
const operations = Number(process.env.SIMULATION_OPERATIONS ?? 1_500);

it(
  `loses no kobo in ${operations} operations (SIMULATION_SEED=${seed})`,
  { timeout: 300_000 + operations * 20 },
  async () => {
    const { faults, counts, dropped, payments } = await simulate({ seed, operations });
    console.log(
      JSON.stringify({
        seed,
        operations,
        payments,
        faults: faults.length,
        dropped,
        tookEffect: counts,
      }),
    );
    expect(faults.slice(0, 20)).toEqual([]);
    expect(Object.keys(OPERATIONS).filter((name) => counts[name] === 0)).toEqual([]);
    expect(Object.keys(dropped).filter((type) => dropped[type] === 0)).toEqual([]);
    expect(counts.surplusReturned).toBeGreaterThan(0);
    // Only PostgreSQL is dumped and restored.
    expect(counts.forgottenRecovered > 0).toBe(Boolean(process.env.TEST_DATABASE_URL));
  },
);

describe('the simulation catches a planted', () => {
  const faultsAfter = async (sabotage) =>
    (await simulate({ seed, operations: 100, sabotage })).faults.join('\n');

  const anyPayment = ({ db }) =>
    db
      .selectFrom('transactions')
      .selectAll()
      .where('type', '=', 'airtime')
      .where('status', '=', 'successful')
      .executeTakeFirstOrThrow();

  it('double refund', async () => {
    const faults = await faultsAfter(async (run) => {
      const { world } = run;
      const payment = await anyPayment(world);
      run.calm = true;
      await world.control('notice', { transactionId: payment.id, outcome: 'failed' });
      run.calm = false;
      await sql`DROP INDEX transactions_one_reversal`.execute(world.db);
      const deps = world.server.services;
      const lastYear = { ...payment, createdAt: new Date(0) };
      await world.db
        .transaction()
        .execute((tx) => refund({ deps, tx, now: world.clock.now() }, lastYear, 'declined'));
    });
    expect(faults).toMatch(/has 2 refunds/);
    expect(faults).toMatch(/by the partners' books should hold/);
  });

  it('lost capture', async () => {
    const faults = await faultsAfter(async (run) => {
      const { world, users } = run;
      const { id: cardId, userId } = await world.db
        .selectFrom('cards')
        .selectAll()
        .executeTakeFirstOrThrow();
      const { url, apiKey } = world.sandbox.partners.issuer;
      const { number } = await ok(
        jsonClient(
          () => url,
          () => ({ authorization: `Bearer ${apiKey}` }),
        ).get(`/cards/${cardId}/secrets`),
      );
      // As if it had been recorded as booked, and its money had not moved.
      const seen = {
        type: 'card_clearing',
        key: 'lost',
        partner: 'issuer',
        amountKobo: 700,
        listed: false,
      };
      await world.db
        .insertInto('partnerEvents')
        .values({ ...seen, bookedAt: world.clock.now() })
        .execute();
      await world.control('card', {
        action: 'capture',
        number,
        amountKobo: 700,
        clearingId: 'lost',
      });
      users.find(({ id }) => id === userId).outsideKobo -= 700;
    });
    const [, held, due] =
      /^User \S+ holds (-?\d+) kobo, .* should hold (-?\d+)\.$/.exec(faults) ?? [];
    expect(held - due, faults).toBe(700);
  });

  it('lost alert', async () => {
    const swallowCreditAlerts = sql`
      CREATE FUNCTION swallow() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RETURN NULL; END';
      CREATE TRIGGER unwritten BEFORE INSERT ON alerts FOR EACH ROW
        WHEN (NEW.category = 'money_in') EXECUTE FUNCTION swallow();
      CREATE TRIGGER unsent BEFORE INSERT ON alert_deliveries FOR EACH ROW EXECUTE FUNCTION swallow()`;
    const faults = await faultsAfter(({ world }) => swallowCreditAlerts.execute(world.db));
    expect(faults).toMatch(/no alert says so/);
    expect(faults).toMatch(/never reached its phone/);
  });

  it('double delivery', async () => {
    const faults = await faultsAfter(async (run) => {
      const { url, apiKey } = run.world.sandbox.partners.biller;
      const biller = jsonClient(
        () => url,
        () => ({ authorization: `Bearer ${apiKey}` }),
      );
      const order = findKind(run.world.server.services, 'airtime').order(
        await anyPayment(run.world),
      );
      run.calm = true;
      await ok(biller.post('/orders', { ...order, id: randomUUID() }));
      run.calm = false;
    });
    expect(faults).toMatch(/which no payment accounts for/);
    expect(faults).toMatch(/Flagged: .* we have no such payment/);
  });
});
