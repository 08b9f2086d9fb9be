// Each release's data, opened by today's code. A kept dump never changes: add a migration instead.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { audit } from '../../src/operator/audit/audit';
import { findMatches } from '../../src/operator/support/console/matches';
import { openDatabase } from '../../src/platform/db/open';
import { jsonClient } from '../client';
import { newDatabase, ok, startWorld } from '../harness';
import { postNotice } from '../notices';
import { PASSWORD, SIGN_IN_PIN, TRANSACTION_PIN, verifyByPhone } from '../users';

const FOLDER = new URL('releases/', import.meta.url);
const RELEASES = readdirSync(FOLDER).flatMap((name) => /^(.+)\.sql$/.exec(name)?.[1] ?? []);

/** What every dump must hold. No release has made a `fee` row, or left a payment `failed`. */
const KINDS = {
  'transactions.type':
    'airtime cable card_create card_fund card_refund card_spend credit data electricity giftcard reversal swap transfer',
  'transactions.status': 'pending reversed successful',
  'entries.account': 'bank biller card card_hold fees issuer suspense wallet',
  'users.status': 'active closed locked',
  'cards.status': 'active frozen terminated',
  'swaps.status': 'paid rejected submitted verifying',
  'tickets.status': 'answered closed open',
  'flags.kind':
    'amount_mismatch card_shortfall closure_overdue float_exhausted pending_too_long statement_difference success_after_refund suspense swap_overdue unknown_card unknown_order unmatched_swap',
};

const EARLY_RELEASES = ['1.0.0', '1.1.0'];

/** Their dumps have no refunded fee, nor a swap that its biller turned down, so these make one of each. */
const FILL_GAPS = `
  UPDATE transactions SET amount_kobo = amount_kobo - 100, fee_kobo = 100 WHERE id = (
    SELECT id FROM transactions WHERE status = 'reversed' AND fee_kobo = 0 LIMIT 1
  );
  UPDATE swaps SET reason = 'The line is barred.' WHERE status = 'rejected';
  INSERT INTO alerts (id, user_id, position, created_at, category, title, body, link)
  SELECT id, user_id, 0, created_at, 'money_in', 'Airtime swap rejected', reason,
    jsonb_build_object('to', 'swap', 'swapId', id)
  FROM swaps WHERE status = 'rejected';`;

/** Nor has one a block, a lock or a price rise. These are written as every release stored them. */
const FILL_CARD_GAPS = `
  UPDATE cards SET controls = controls || '{"blockedMerchants": ["AMZN Mktp US*2K4LM81Q0", "bet king"],
    "merchantLock": true, "lockedTo": "Films"}' WHERE status = 'active';
  INSERT INTO card_spending SELECT card_id, month, 'filmsa81kd02', 'FILMS*A81KD02', 500, 0
  FROM card_spending WHERE merchant = 'Films';
  UPDATE card_billings SET rose_from_kobo = 90000 WHERE merchant = 'Films';`;

/** Loads a dump, and says what it holds before any migration has touched it. */
async function restore(location, dump, isEarly) {
  const { db, close } = await openDatabase(location, pino({ level: 'silent' }));
  await sql.raw(dump).execute(db);
  if (isEarly) await sql.raw(FILL_GAPS + FILL_CARD_GAPS).execute(db);

  const emptyTables = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`SELECT 1 FROM ${sql.table(name)} LIMIT 1`.execute(db);
    if (rows.length === 0) emptyTables.push(name);
  }
  const kinds = {};
  for (const column of Object.keys(KINDS)) {
    const [table] = column.split('.');
    const rows = await db.selectFrom(table).select(`${column} as kind`).distinct().execute();
    kinds[column] = rows.map(({ kind }) => kind);
  }
  const deliveries = await db.selectFrom('alertDeliveries').selectAll().execute();
  const { rows: sent } =
    await sql`SELECT id FROM swaps WHERE status = 'verifying' OR reason = 'The line is barred.'`.execute(
      db,
    );
  await close();
  return { emptyTables, kinds, deliveries, sentSwapIds: sent.map(({ id }) => id) };
}

async function signIn(world, phone) {
  const challenge = await ok(world.api.post('/auth/signin', { phone, password: PASSWORD }));
  const { refreshToken } = await verifyByPhone(world, phone, challenge);
  const pins = { refreshToken, signInPin: SIGN_IN_PIN, transactionPin: TRANSACTION_PIN };
  const { accessToken } = await ok(world.api.post('/auth/pins', pins));
  return jsonClient(
    () => world.server.url,
    () => ({ authorization: `Bearer ${accessToken}` }),
  );
}

test('this release has its dump', () => expect(RELEASES).toContain(manifest.version));

describe.each(RELEASES)('the data of release %s', (release) => {
  const read = (extension) => readFileSync(new URL(`${release}.${extension}`, FOLDER), 'utf8');
  const facts = JSON.parse(read('json'));
  const isEarly = EARLY_RELEASES.includes(release);
  let directory, held, world, user;
  const clear = (fields) =>
    ok(
      postNotice(world, 'issuer', {
        type: 'card_clearing',
        cardId: facts.card.id,
        merchant: 'Books',
        occurredAt: world.clock.now(),
        ...fields,
      }),
    );

  beforeAll(async () => {
    directory = mkdtempSync(join(tmpdir(), 'money-transfer-upgrade-'));
    const fresh = await newDatabase();
    const database = fresh === 'memory' ? { directory } : fresh;
    held = await restore(database, read('sql'), isEarly);
    world = await startWorld({
      settings: { mode: 'production', database, secretKeys: [facts.throwawayKey] },
    });
    await world.advance(Date.parse(facts.takenAt) - world.clock.now() + 15 * MINUTE_MS);
    user = await signIn(world, facts.phone);
  });

  afterAll(async () => {
    await world?.close();
    rmSync(directory, { recursive: true });
  });

  test('has rows in every table, and every kind of record', () => {
    expect(held.emptyTables).toEqual([]);
    for (const [column, kinds] of Object.entries(KINDS)) {
      expect(held.kinds[column], column).toEqual(expect.arrayContaining(kinds.split(' ')));
    }
  });

  test('passes the audit', async () => {
    expect(await audit(world.db)).toMatchObject({ faults: [] });
  });

  test('shows a user their money', async () => {
    expect(await ok(user.get('/wallet'))).toMatchObject({ balanceKobo: facts.balanceKobo });
    expect(await ok(user.get(`/cards/${facts.card.id}`))).toMatchObject(facts.card);
  });

  test('opens an electricity token and a gift code', async () => {
    const detailOf = async ({ id }) => (await ok(user.get(`/transactions/${id}`))).detail;
    expect(facts.electricity.token).toMatch(/^\d{20}$/);
    expect((await detailOf(facts.electricity)).token).toBe(facts.electricity.token);
    expect(await detailOf(facts.giftCard)).toMatchObject({ giftCode: facts.giftCard.giftCode });
  });

  test.each(['transactions', 'alerts', 'cards', 'swaps', 'tickets', 'beneficiaries'])(
    'lists their %s',
    async (list) => expect((await ok(user.get(`/${list}`))).items).not.toEqual([]),
  );

  test('finds each swap that was sent by its reference, and a payout by its own too', async () => {
    const find = async (reference) =>
      (await ok(user.get(`/transactions?reference=${reference}`))).items;
    const paid = (await ok(user.get('/swaps'))).items.find(({ status }) => status === 'paid');
    const [payout] = await find(paid.reference);
    expect(payout.id).toBe(paid.transactionId);
    expect(await find(payout.reference)).toEqual([payout]);
    const lookUp = async (reference) =>
      (await findMatches(world.db, { references: [reference], codes: [] }))[0].transactions;
    expect(await lookUp(paid.reference.slice(0, 8))).toEqual([
      { ...payout, owner: expect.any(String) },
    ]);

    const sent = await world.db
      .selectFrom('swaps')
      .selectAll()
      .where('id', 'in', held.sentSwapIds)
      .execute();
    for (const { id, reference } of sent)
      expect(await lookUp(reference)).toMatchObject([
        { id, type: 'swap', counterparty: { name: expect.stringMatching(/^0\d{3} \d{3} \d{4}$/) } },
      ]);
  });

  test('knows the fee in each refund', async () => {
    const { rows } = await sql`
      SELECT payment.fee_kobo, coalesce((refund.detail ->> 'refundedFeeKobo')::bigint, 0) AS shown_kobo
      FROM transactions AS refund JOIN transactions AS payment ON payment.id = refund.parent_id
      WHERE refund.type = 'reversal'`.execute(world.db);
    expect(rows.some(({ feeKobo }) => feeKobo > 0)).toBe(true);
    expect(rows.filter(({ feeKobo, shownKobo }) => feeKobo !== shownKobo)).toEqual([]);
  });

  test('finishes the payment that was pending', async () => {
    const payment = await ok(user.get(`/transactions/${facts.pendingId}`));
    expect(payment.status).toBe('successful');
  });

  test('sends the alert that was queued', async () => {
    const { text } = held.deliveries.findLast(({ lane }) => lane === 'sms');
    expect(await world.messages(facts.phone)).toContainEqual(expect.objectContaining({ text }));
  });

  test('books nothing again that it had booked', async () => {
    const { virtualAccountNumber: accountNumber } = await ok(user.get('/wallet'));
    const [credit] = (await ok(user.get('/transactions?type=credit&limit=1'))).items;
    const [refund] = (await ok(user.get('/transactions?type=card_refund'))).items;
    const { sessionId } = credit.detail;
    const repeat = { type: 'credit', accountNumber, amountKobo: credit.amountKobo };
    await ok(postNotice(world, 'bank', { ...repeat, partnerRef: credit.partnerRef }));
    await ok(postNotice(world, 'bank', { ...repeat, partnerRef: 'another', sessionId }));
    await clear({ kind: 'refund', id: refund.partnerRef, amountKobo: refund.amountKobo });
    expect(await ok(user.get('/wallet'))).toMatchObject({ balanceKobo: facts.balanceKobo });
    expect(await ok(user.get(`/cards/${facts.card.id}`))).toMatchObject(facts.card);
  });

  test('captures the hold that was open, and pays the swap that was', async () => {
    const [{ id: authorisationId }] = (await ok(user.get(`/cards/${facts.card.id}/holds`))).items;
    await clear({
      kind: 'capture',
      id: 'after-upgrade',
      authorisationId,
      amountKobo: facts.card.held,
    });
    expect(await ok(user.get(`/cards/${facts.card.id}`))).toMatchObject({ ...facts.card, held: 0 });

    const [{ network, senderPhone, airtimeKobo, payoutKobo }] = (await ok(user.get('/swaps')))
      .items;
    await world.control('swaps/airtime', { network, senderPhone, amountKobo: airtimeKobo });
    expect(await ok(user.get('/wallet'))).toMatchObject({
      balanceKobo: facts.balanceKobo + payoutKobo,
    });
    expect(await audit(world.db)).toMatchObject({ faults: [] });
  });

  test.runIf(isEarly)(
    "keeps a card's blocks, lock, spending and subscription, and applies them to new descriptors",
    async () => {
      const { id: cardId } = facts.card;
      const list = async (part) => (await ok(user.get(`/cards/${cardId}/${part}`))).items;
      const reasonAt = async (merchant) => {
        const request = { type: 'card_authorisation', authorisationId: randomUUID(), cardId };
        const sale = { merchant, amountKobo: 100, codeCheck: 'absent' };
        return (await ok(postNotice(world, 'issuer', { ...request, ...sale }))).reason;
      };
      expect(await reasonAt('AMZN Mktp US*7B1XC03R2')).toBe('merchant_blocked');
      expect(await reasonAt('BETKING 88213345 LAGOS NG')).toBe('merchant_blocked');
      expect(await reasonAt('Taxi')).toBe('merchant_locked');
      expect(await reasonAt('FILMS*Q77PL19')).toBeNull();
      expect((await list('spending')).at(-1).merchants[0]).toEqual({
        name: 'Films',
        spentKobo: 100_500,
      });

      const [plan] = await list('subscriptions');
      expect(plan).toMatchObject({
        merchantName: 'Films',
        cadence: 'monthly',
        roseFromKobo: 90_000,
      });
      await world.advance(Date.parse(plan.nextDueAt) - world.clock.now());
      await clear({
        kind: 'capture',
        id: 'renewal',
        merchant: 'FILMS*Z90TT31',
        amountKobo: 100_000,
      });
      user = await signIn(world, facts.phone);
      expect(await list('subscriptions')).toMatchObject([
        { id: plan.id, roseFromKobo: null, nextDueAt: expect.stringMatching(/^2027-05-10/) },
      ]);
    },
  );
});
