import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createCard } from '../../test/cards';
import { ok } from '../../test/harness';
import { openFlags } from '../../test/notices';
import { verifyByPhone } from '../../test/users';
import {
  airtimeFrom,
  airtimeWith,
  end,
  flagOn,
  note,
  startSwap,
  world,
} from '../../test/worlds/operations';
import { raiseFlag } from '../money/flags/raise';
import { createAgent } from './support/agents';
import { CHECKS } from './audit/checks';
import { countKeyUse } from './keys/usage';
import { restoreAccess, setUserStatus } from './users';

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
      { actor: note.actor, action: `flag.${action}`, detail: { reason: note.reason } },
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

  it('refunds no overdue payment that the partner has just delivered', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const { id } = await airtimeWith('code:099', user);
    await world.advance(DAY_MS);
    const flag = await flagOn('pending_too_long', id);
    await world.control('notice', { transactionId: id, outcome: 'successful' });

    expect(await end(flag, { action: 'refund' })).toContain('successful already');
    expect(await user.balanceKobo()).toBe(0);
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

  it('comes a day into a closure that the issuer never confirms, and frees its money', async () => {
    const user = await world.createUser({ balanceKobo: naira(1_100) });
    const card = await createCard(world, user, naira(100));
    await world.control('switches', { payment: 'down' });
    await ok(card.act('terminate'));
    await world.advance(DAY_MS - MINUTE_MS);
    expect(await flagOn('closure_overdue', card.id)).toBeUndefined();
    await world.advance(MINUTE_MS);
    const flag = await flagOn('closure_overdue', card.id);
    await expect(end(flag, { action: 'dismiss' })).rejects.toThrow('still open');
    await end(flag, { action: 'settle' });
    expect(await user.balanceKobo()).toBe(naira(100));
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
    await setUserStatus(world.server.services, user.phone, 'locked', note);
    expect((await user.pay(user.airtime(naira(100)))).body.code).toBe('account_locked');
    await setUserStatus(world.server.services, user.phone, 'active', note);
    expect((await user.pay(user.airtime(naira(100)))).status).toBe(200);
  });

  it('gets back in on a new SIM, and the old one opens nothing', async () => {
    const user = await world.createUser();
    const newPhone = '+2348099990000';
    const password = await restoreAccess(
      world.server.services,
      user.phone,
      { newPhone, resetSecrets: true },
      note,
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
  await createAgent(world.server.services, note.actor, {
    email: 'tunde@example.com',
    name: 'Tunde',
    password: 'a long password',
  });
  expect(await guarded()).toBe(before + 1);
});
