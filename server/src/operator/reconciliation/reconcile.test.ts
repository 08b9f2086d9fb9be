import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createCard } from '../../../test/cards';
import { ok } from '../../../test/harness';
import { openFlags, postNotice } from '../../../test/notices';
import {
  airtimeFrom,
  airtimeWith,
  end,
  faults,
  flagOn,
  reconcileToday,
  startSwap,
  world,
} from '../../../test/worlds/operations';
import { reconcile } from './reconcile';

const swapReceipt = ({ phone }, receiptId) => ({
  type: 'swap_receipt',
  receiptId,
  network: 'mtn',
  senderPhone: phone,
  amountKobo: 1,
});

const tell = (id, code) =>
  ok(postNotice(world, 'biller', { type: 'order', report: { id, code, amountKobo: naira(100) } }));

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
    await sql`UPDATE scheduled_jobs SET due_at = due_at + interval '12 days' WHERE name = 'reconciliation'`.execute(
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
    faults.losesNotices = true;
    await ok(user.api.post(`/swaps/${id}/sent`));
    await ok(card.act('terminate'));
    await world.idle();
    faults.losesNotices = false;

    await reconcileToday();
    expect(await user.balanceKobo()).toBe(naira(900));
    expect(await openFlags(world, 'statement_difference')).toEqual([]);
  });

  it('flags a swap receipt that no statement lists, and returns to a capture that failed to book', async () => {
    const user = await world.createUser({ balanceKobo: naira(1_100) });
    const card = await createCard(world, user, naira(100));
    await ok(postNotice(world, 'biller', swapReceipt(user, 'unlisted')));
    const capture = {
      id: 'unbooked',
      occurredAt: world.clock.now().toISOString(),
      amountKobo: 1,
      merchant: 'Jumia',
    };
    await card.capture(1, { ...capture, clearingId: capture.id, notify: false });
    await sql`ALTER TABLE partner_events ADD CONSTRAINT fault CHECK (key <> 'unbooked')`.execute(
      world.db,
    );
    const notice = { ...capture, type: 'card_clearing', kind: 'capture', cardId: card.id };
    expect((await postNotice(world, 'issuer', notice)).status).toBe(500);

    await expect(reconcileToday()).rejects.toThrow('violates check constraint "fault"');
    await sql`ALTER TABLE partner_events DROP CONSTRAINT fault`.execute(world.db);
    await reconcileToday();
    expect(await card.money()).toEqual([naira(100) - 1, 0]);
    const flags = await openFlags(world, 'statement_difference');
    expect(flags).toMatchObject([
      { summary: expect.stringContaining('We booked swap receipt unlisted') },
    ]);
    await end(flags[0], { action: 'dismiss' });
  });

  it('reads the later days while a query goes unanswered, and returns to its day', async () => {
    const user = await world.createUser({ balanceKobo: naira(100) });
    const { id } = await airtimeWith('down', user);
    await tell(id, 'delivered');
    await world.control('switches', { query: 'down' });
    await world.advance(DAY_MS);

    await ok(postNotice(world, 'biller', swapReceipt(user, 'a-day-later')));
    await world.advance(5 * DAY_MS);
    await expect(reconcileToday()).rejects.toThrow(`The biller did not answer about order ${id}.`);
    expect(await openFlags(world, 'statement_difference')).toMatchObject([
      { summary: expect.stringContaining('We booked swap receipt a-day-later') },
    ]);

    await world.control('switches/reset', {});
    await world.advance(MINUTE_MS);
    expect((await flagOn('statement_difference', id)).summary).toMatch(/has no record of it/);
    for (const flag of await openFlags(world, 'statement_difference')) {
      await end(flag, { action: 'dismiss' });
    }
  });

  it("reads the later days while one day's statement is missing, and returns to it", async () => {
    const { services } = world.server;
    const user = await world.createUser();
    await user.credit(700, { notify: false });
    const missingDay = watDay(new Date(world.clock.now().getTime() - DAY_MS));
    const from = encodeURIComponent(startOfWatDay(missingDay).toISOString());
    const call = (request) =>
      services.partners.call({
        ...request,
        path: request.path.includes(`from=${from}`) ? '/no-such-statement' : request.path,
      });
    const partners = { ...services.partners, call };

    await expect(reconcile({ ...services, partners }, watDay(world.clock.now()))).rejects.toThrow(
      `gave no statement for ${missingDay}`,
    );
    expect(await user.balanceKobo()).toBe(700);
    expect((await reconcileToday()).map(({ day }) => day)).toContain(missingDay);
  });

  it('flags what only one side has, and what the two disagree on', async () => {
    const user = await world.createUser({ balanceKobo: naira(500) });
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
    expect(subjects.sort()).toEqual([declinedThere.id, unknownThere.id, 'credit:unlisted'].sort());
    expect(await openFlags(world, 'unknown_order')).toMatchObject([{ subject: unknownHere }]);
    expect(await user.balanceKobo()).toBe(balanceKobo);
    expect(
      await end(await flagOn('success_after_refund', deliveredThere.id), { action: 'dismiss' }),
    ).toBe('₦100.00 is written off.');

    await end(await flagOn('statement_difference', unknownThere.id), { action: 'refund' });
    expect(await user.balanceKobo()).toBe(balanceKobo + naira(100));
  });
});
