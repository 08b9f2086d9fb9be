import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money';
import { DAY_MS, MINUTE_MS, watDay } from '@money-transfer/core/time';
import { sql } from 'kysely';
import { afterEach, describe, expect, it } from 'vitest';
import { createCard } from '../../test/cards';
import { ok, sharedWorld } from '../../test/harness';
import { openFlags, postNotice } from '../../test/notices';
import { verifyByPhone } from '../../test/users';
import { raiseFlag } from '../flags/raise';
import { createAgent } from '../support/agents';
import { audit } from './audit';
import { CHECKS } from './audit-checks';
import { endFlag } from './end-flag';
import { countKeyUse } from './keys';
import { reconcile } from './reconcile';
import { restoreAccess, setUserStatus } from './users';

let losesNotices = false;
const world = sharedWorld({ sandbox: { interceptNotice: () => (losesNotices ? [] : [0]) } });
const mandate = { actor: 'operator:test', reason: 'Checked with the partner.' };
const end = (flag, ending) => endFlag(world.server.services, flag.id, ending, mandate);
const flagOn = async (kind, subject) =>
  (await openFlags(world, kind)).find((flag) => flag.subject.includes(subject));

const reconcileToday = () => reconcile(world.server.services, watDay(world.clock.now()));
const startSwap = (user) =>
  ok(
    user.api.post('/swaps', {
      reference: randomUUID(),
      network: 'mtn',
      airtimeKobo: naira(1_000),
      expectedPayoutKobo: naira(800),
    }),
  );
const airtimeFrom = ({ phone }, amountKobo, more = {}) =>
  world.control('swaps/airtime', { senderPhone: phone, network: 'mtn', amountKobo, ...more });

async function airtimeWith(payment, user) {
  await world.control('switches', { payment });
  const sent = await ok(user.pay(user.airtime(naira(100))));
  await world.idle();
  return sent;
}

afterEach(async () => expect((await audit(world.db)).faults).toEqual([]));

describe('the audit', () => {
  it.each([
    [
      'Entries sum',
      "ALTER TABLE entries DISABLE TRIGGER USER; UPDATE entries SET amount_kobo = 1 WHERE account = 'bank'",
    ],
    ['Each wallet equals', 'UPDATE wallets SET balance_kobo = balance_kobo + 1'],
    [
      'Each card equals',
      'INSERT INTO card_balances SELECT gen_random_uuid(), user_id, 0, 5 FROM wallets',
    ],
    ['Each wallet moved', "UPDATE transactions SET amount_kobo = 1 WHERE type = 'credit'"],
    ['Each reversed', "DELETE FROM transactions WHERE type = 'reversal'"],
    ['Each reversed', "UPDATE transactions SET status = 'successful' WHERE status = 'reversed'"],
    ['Each final status', "UPDATE alerts SET status = NULL WHERE status = 'reversed'"],
    ['Each pending', "UPDATE transactions SET status = 'pending' WHERE status = 'reversed'"],
    [
      'All the money',
      "INSERT INTO entries SELECT user_id, kobo, now(), NULL, account FROM wallets, (VALUES (1, 'suspense'), (-1, 'bank')) AS sides (kobo, account)",
    ],
  ])('catches a breach of "%s"', async (claim, tampering) => {
    await airtimeWith('fail', await world.createUser({ balanceKobo: naira(100) }));
    const { findFaults } = CHECKS.find((check) => check.claim.startsWith(claim));
    const tx = await world.db.startTransaction().execute();
    try {
      await sql.raw(tampering).execute(tx);
      expect((await sql.raw(findFaults).execute(tx)).rows).not.toEqual([]);
    } finally {
      await tx.rollback().execute();
    }
  });
});

describe('reconciliation', () => {
  it('runs daily, and books once a credit whose notice never came', async () => {
    const user = await world.createUser();
    const sessionId = randomUUID();
    await user.credit(700, { sessionId, notify: false });
    expect(await user.balanceKobo()).toBe(0);
    await world.advance(DAY_MS);
    expect(await user.balanceKobo()).toBe(700);
    await user.credit(700, { sessionId });
    await world.advance(DAY_MS);
    expect(await user.balanceKobo()).toBe(700);
    expect(await openFlags(world, 'statement_difference')).toEqual([]);
  });

  it('takes an old credit that it booked late for listed', async () => {
    const user = await world.createUser();
    const day = watDay(world.clock.now());
    await user.credit(900, { notify: false });
    await sql`UPDATE chores SET due_at = due_at + interval '12 days' WHERE name = 'reconciliation'`.execute(
      world.db,
    );
    await world.advance(10 * DAY_MS);
    await world.db.deleteFrom('reconciledDays').where('day', '>=', day).execute();
    await reconcileToday();
    await reconcileToday();
    expect(await user.balanceKobo()).toBe(900);
    expect(await openFlags(world, 'statement_difference')).toEqual([]);
  });

  it('accepts a swap receipt and a card closure that we fetched, their notices lost', async () => {
    const user = await world.createUser({ balanceKobo: naira(1_100) });
    const card = await createCard(world, user, naira(100));
    const { id } = await startSwap(user);
    await airtimeFrom(user, naira(1_000), { notify: false });
    losesNotices = true;
    await ok(user.api.post(`/swaps/${id}/sent`));
    await ok(card.act('terminate'));
    await world.idle();
    losesNotices = false;

    await reconcileToday();
    expect(await user.balanceKobo()).toBe(naira(900));
    expect(await openFlags(world, 'statement_difference')).toEqual([]);
  });

  it('flags a swap receipt that no statement lists, and a capture that failed to book', async () => {
    const user = await world.createUser({ balanceKobo: naira(1_100) });
    const card = await createCard(world, user, naira(100));
    const receipt = {
      type: 'swap_receipt',
      receiptId: 'unlisted',
      network: 'mtn',
      senderPhone: user.phone,
      amountKobo: 1,
    };
    await ok(postNotice(world, 'biller', receipt));
    const capture = {
      id: 'unbooked',
      occurredAt: world.clock.now().toISOString(),
      amountKobo: 1,
      merchant: 'Jumia',
    };
    await card.capture(1, { ...capture, clearingId: capture.id, notify: false });
    await sql`ALTER TABLE card_clearings ADD CONSTRAINT fault CHECK (id <> 'unbooked')`.execute(
      world.db,
    );
    const notice = { ...capture, type: 'card_clearing', kind: 'capture', cardId: card.id };
    expect((await postNotice(world, 'issuer', notice)).status).toBe(500);

    await reconcileToday();
    const flags = await openFlags(world, 'statement_difference');
    expect(flags.map(({ summary }) => summary).sort()).toEqual([
      expect.stringMatching(/^The issuer's statement lists a notice.*unbooked/),
      expect.stringContaining("We booked the biller's swap_receipt"),
    ]);
    await sql`ALTER TABLE card_clearings DROP CONSTRAINT fault`.execute(world.db);
    await ok(postNotice(world, 'issuer', notice));
    for (const flag of flags) await end(flag, { action: 'dismiss' });
  });

  it('flags what only one side has, and what the two disagree on', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
    const tell = (id, code) =>
      ok(
        postNotice(world, 'biller', {
          type: 'order',
          report: { id, code, amountKobo: naira(100) },
        }),
      );

    const declinedThere = await airtimeWith('code:099', user);
    await tell(declinedThere.id, 'delivered');
    const unknownThere = await airtimeWith('down', user);
    await tell(unknownThere.id, 'delivered');
    const deliveredThere = await airtimeWith('succeed', user);
    await tell(deliveredThere.id, 'reversed');
    await ok(
      postNotice(world, 'bank', {
        type: 'credit',
        accountNumber: user.accountNumber,
        amountKobo: 1,
        partnerRef: 'unlisted',
      }),
    );
    const unknownHere = randomUUID();
    const { url, apiKey } = world.sandbox.partners.biller;
    await fetch(`${url}/orders`, {
      method: 'POST',
      headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
      body: JSON.stringify({
        id: unknownHere,
        type: 'airtime',
        amountKobo: 5_000,
        phone: user.phone,
        network: 'mtn',
      }),
    });

    const balanceKobo = await user.balanceKobo();
    await reconcileToday();
    await reconcileToday();
    const subjects = (await openFlags(world, 'statement_difference')).map(({ subject }) => subject);
    expect(subjects.sort()).toEqual(
      [`${declinedThere.id}:099`, unknownThere.id, 'credit:unlisted', unknownHere].sort(),
    );
    expect(await user.balanceKobo()).toBe(balanceKobo);
    expect(
      await end(await flagOn('success_after_refund', deliveredThere.id), { action: 'dismiss' }),
    ).toBe('₦100.00 is written off.');

    await end(await flagOn('statement_difference', unknownThere.id), { action: 'refund' });
    expect(await user.balanceKobo()).toBe(balanceKobo + naira(100));
  });
});

describe('a flagged item', () => {
  it.each([
    ['settle', 'successful', 0],
    ['refund', 'reversed', naira(100)],
  ])('is ended once by %s, and the log says who and why', async (action, status, balanceKobo) => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const { id } = await airtimeWith('code:099', user);
    await world.advance(DAY_MS);
    const flag = await flagOn('pending_too_long', id);
    await expect(end(flag, { action: 'assign', phone: user.phone })).rejects.toThrow('suspense');
    await expect(end(flag, { action: 'dismiss' })).rejects.toThrow('still pending');
    await end(flag, { action });
    await expect(end(flag, { action })).rejects.toThrow('already');

    expect((await user.transaction(id)).status).toBe(status);
    expect(await user.balanceKobo()).toBe(balanceKobo);
    expect(
      await world.db.selectFrom('auditLog').selectAll().where('subject', '=', flag.id).execute(),
    ).toMatchObject([
      { actor: mandate.actor, action: `flag.${action}`, detail: { reason: mandate.reason } },
    ]);
  });

  it('ends by itself when the partner decides an overdue payment', async () => {
    const { id } = await airtimeWith(
      'code:099',
      await world.createUser({ balanceKobo: naira(100) }),
    );
    await world.advance(DAY_MS);
    expect(await flagOn('pending_too_long', id)).toBeDefined();
    await world.control('notice', { transactionId: id, outcome: 'successful' });
    await world.advance(MINUTE_MS);
    expect(await flagOn('pending_too_long', id)).toBeUndefined();
  });

  it('gives suspense money to a wallet or back to the bank, and never just drops it', async () => {
    const user = await world.createUser();
    await user.credit(300, { accountNumber: '0000000001' });
    await user.credit(400, { accountNumber: '0000000001' });
    const [first, second] = await openFlags(world, 'suspense');
    await expect(end(first, { action: 'dismiss' })).rejects.toThrow('assigned or refunded');
    await Promise.allSettled(
      [1, 2, 3].map(() => end(first, { action: 'assign', phone: user.phone })),
    );
    await end(second, { action: 'refund' });
    expect(await user.balanceKobo()).toBe(300);
    expect(await openFlags(world, 'suspense')).toEqual([]);
  });

  it('pays once for unmatched airtime, and never more than arrived', async () => {
    const user = await world.createUser();
    const { receiptId } = await airtimeFrom(user, naira(1_000));
    const flag = await flagOn('unmatched_swap', receiptId);
    const pay = (amountKobo) => end(flag, { action: 'assign', phone: user.phone, amountKobo });
    await expect(pay(undefined)).rejects.toThrow('--amount');
    await expect(pay(naira(1_000) + 1)).rejects.toThrow('at most ₦1,000.00');
    await Promise.allSettled([pay(naira(800)), pay(naira(800))]);
    expect(await user.balanceKobo()).toBe(naira(800));
  });

  it('stays on a swap that the biller cannot report, until the operator ends it', async () => {
    const user = await world.createUser();
    const { id } = await startSwap(user);
    await airtimeFrom(user, naira(500));
    await world.control('switches', { query: 'down' });
    await world.advance(DAY_MS + MINUTE_MS);
    await world.advance(2 * MINUTE_MS);
    const flag = await flagOn('swap_overdue', id);
    await expect(end(flag, { action: 'dismiss' })).rejects.toThrow('still open');
    await end(flag, { action: 'settle' });
    expect(await user.balanceKobo()).toBe(naira(400));
    await startSwap(user);
  });

  it.each([
    'amount_mismatch',
    'unknown_order',
    'unknown_card',
    'float_exhausted',
    'card_shortfall',
    'unmatched_swap',
  ])('of kind %s can be dismissed, and has no payment to refund', async (kind) => {
    const subject = randomUUID();
    await raiseFlag(world.db, world.clock.now(), { kind, subject, summary: 'Something is off.' });
    const flag = await flagOn(kind, subject);
    await expect(end(flag, { action: 'refund' })).rejects.toThrow(/dismiss it/i);
    await end(flag, { action: 'dismiss' });
    expect(await flagOn(kind, subject)).toBeUndefined();
  });

  it('writes off a success that came after the refund', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const { id } = await airtimeWith('fail', user);
    await world.control('notice', { transactionId: id, outcome: 'successful' });
    const flag = await flagOn('success_after_refund', id);
    await expect(end(flag, { action: 'settle' })).rejects.toThrow('refunded');
    await expect(end(flag, { action: 'refund' })).rejects.toThrow('refunded');
    expect(await end(flag, { action: 'dismiss' })).toBe('₦100.00 is written off.');
    expect(await user.balanceKobo()).toBe(naira(100));
  });
});

describe('a user', () => {
  it('can be locked and unlocked', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    await setUserStatus(world.server.services, user.phone, 'locked', mandate);
    expect((await user.pay(user.airtime(naira(100)))).body.code).toBe('account_locked');
    await setUserStatus(world.server.services, user.phone, 'active', mandate);
    expect((await user.pay(user.airtime(naira(100)))).status).toBe(200);
  });

  it('gets back in on a new SIM, and the old one opens nothing', async () => {
    const user = await world.createUser();
    const newPhone = '+2348099990000';
    const password = await restoreAccess(
      world.server.services,
      user.phone,
      { newPhone, resetSecrets: true },
      mandate,
    );
    expect((await user.raw.get('/wallet')).status).toBe(401);
    expect((await world.api.post('/auth/signin', { phone: user.phone, password })).status).toBe(
      422,
    );
    const challenge = await ok(world.api.post('/auth/signin', { phone: newPhone, password }));
    expect((await verifyByPhone(world, newPhone, challenge)).next).toBe('set_pins');
  });
});

it("counts an agent's password among what a key guards", async () => {
  const guarded = async () => (await countKeyUse(world.db))[0].credentials;
  await world.createUser();
  const before = await guarded();
  await createAgent(world.server.services, mandate.actor, {
    email: 'tunde@example.com',
    name: 'Tunde',
    password: 'a long password',
  });
  expect(await guarded()).toBe(before + 1);
});
