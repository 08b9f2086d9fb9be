import { randomUUID } from 'node:crypto';
import { applyRate, naira } from '@money-transfer/core/money/naira';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { DELIVERED } from '@money-transfer/core/partners/orders';
import { describe, expect, it } from 'vitest';
import { signedInAgent } from '../../../test/agents';
import { ok, sharedWorld } from '../../../test/harness';
import { postNotice } from '../../../test/notices';
import { audit } from '../../operator/audit/audit';
import { endEarly } from './end';
import { swaps } from './feature';

const world = sharedWorld();

const requestFor = (airtimeKobo, fields = {}) => ({
  reference: randomUUID(),
  network: 'mtn',
  airtimeKobo,
  expectedPayoutKobo: applyRate(airtimeKobo, 8000),
  ...fields,
});

async function started(airtimeKobo, fields = {}) {
  const user = await world.createUser();
  const request = requestFor(airtimeKobo, fields);
  const swap = await ok(user.api.post('/swaps', request));
  const sender = { senderPhone: user.phone, network: swap.network };
  return {
    user,
    request,
    swap,
    read: () => ok(user.api.get(`/swaps/${swap.id}`)),
    act: (action) => user.api.post(`/swaps/${swap.id}/${action}`),
    arrive: (amountKobo, more = {}) =>
      world.control('swaps/airtime', { ...sender, amountKobo, ...more }),
    reject: (reason) => world.control('swaps/reject', { swapId: swap.id, reason }),
  };
}

const rowsOf = (table, user) =>
  world.db.selectFrom(table).selectAll().where('userId', '=', user.id).execute();

describe('starting a swap', () => {
  it('names the verified number, and pays nothing on "I have sent" alone', async () => {
    const { user, swap, act, read } = await started(naira(2_000));
    expect(swap).toMatchObject({
      status: 'submitted',
      senderPhone: user.phone,
      receivingPhone: '+2348030000000',
      sample: true,
      payoutKobo: naira(1_600),
    });
    await ok(act('sent'));
    await world.advance(5 * MINUTE_MS);
    expect(await read()).toMatchObject({ status: 'verifying', transactionId: null });
    expect(await user.balanceKobo()).toBe(0);
  });

  it.each([naira(999), naira(20_001), naira(1_000) + 50])('refuses %i kobo', async (kobo) => {
    const user = await world.createUser();
    const reply = await user.api.post('/swaps', requestFor(kobo));
    expect(reply).toMatchObject({ status: 422, body: { field: 'airtimeKobo' } });
  });

  it('makes one swap of a request sent five times, and allows no second', async () => {
    const user = await world.createUser();
    const request = requestFor(naira(1_000));
    const post = (body) => user.api.post('/swaps', body);
    const replies = await Promise.all(Array.from({ length: 5 }, () => ok(post(request))));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect((await post({ ...request, network: 'glo' })).body.code).toBe('reference_reused');
    expect((await post(requestFor(naira(1_000)))).body.code).toBe('swap_open');
    expect((await ok(user.api.get('/swaps'))).items).toHaveLength(1);
  });

  it('keeps the rate that it quoted, in integers, and refuses a stale one', async () => {
    const quoted = { network: 'glo', expectedPayoutKobo: 114_730 };
    const { user, arrive } = await started(naira(1_639), quoted);
    await world.control('swaps/rate', { network: 'glo', rateBasisPoints: 5000 });
    await arrive(naira(1_639));
    expect(await user.balanceKobo()).toBe(114_730);

    expect(await user.api.post('/swaps', requestFor(naira(1_639), quoted))).toMatchObject({
      status: 409,
      body: { code: 'price_changed', totalKobo: 81_950 },
    });
    const { items } = await ok(user.api.get('/swaps/rates'));
    expect(items).toContainEqual({ network: 'glo', rateBasisPoints: 5000 });
  });

  it("hides one user's swap from another", async () => {
    const { swap, read } = await started(naira(1_000));
    const { api } = await world.createUser();
    const path = `/swaps/${swap.id}`;
    const replies = [api.get(path), api.post(`${path}/sent`), api.post(`${path}/cancel`)];
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([404, 404, 404]);
    expect((await read()).status).toBe('submitted');
  });
});

describe('airtime that arrives', () => {
  it('adds up on both sides of "I have sent", and pays once', async () => {
    const { user, swap, act, read, arrive } = await started(naira(12_000));
    const first = await arrive(naira(5_000));
    await arrive(naira(5_000), { receiptId: first.receiptId });
    expect(await ok(act('sent'))).toMatchObject({ receivedKobo: naira(5_000) });
    expect(await user.balanceKobo()).toBe(0);

    const rest = [5_000, 2_000].map((amount) => [naira(amount), { receiptId: randomUUID() }]);
    await Promise.all([...rest, ...rest, ...rest].map((receipt) => arrive(...receipt)));
    await world.idle();
    const { status, transactionId } = await read();
    expect(status).toBe('paid');
    expect(await user.history('?type=swap')).toMatchObject([
      {
        id: transactionId,
        amountKobo: naira(9_600),
        direction: 'in',
        status: 'successful',
        detail: { swapId: swap.id, airtimeKobo: naira(12_000), rateBasisPoints: 8000 },
      },
    ]);
    expect(await user.balanceKobo()).toBe(naira(9_600));
    expect(await rowsOf('alerts', user)).toMatchObject([{ transactionId }]);
    expect(await rowsOf('flags', user)).toEqual([]);
  });

  it('stays paid through a late "I have sent", cancellation or rejection', async () => {
    const { user, act, read, arrive, reject } = await started(naira(1_000));
    await arrive(naira(1_000));
    await Promise.all([ok(act('sent')), ok(act('cancel')), reject('Too late.')]);
    expect(await read()).toMatchObject({ status: 'paid', reason: null });
    expect(await user.balanceKobo()).toBe(naira(800));
  });

  it('is found by asking when its notice is lost, and is on the statement', async () => {
    const { user, act, arrive } = await started(naira(1_000));
    await ok(act('sent'));
    await world.idle();
    const receipt = await arrive(naira(1_000), { notify: false });
    await world.advance(MINUTE_MS);
    expect(await user.balanceKobo()).toBe(naira(800));

    const { url, apiKey } = world.settings.partners.biller;
    const statement = await fetch(
      `${url}/statement?from=2027-01-01T00:00:00Z&to=2028-01-01T00:00:00Z`,
      { headers: { authorization: `Bearer ${apiKey}` } },
    );
    expect((await statement.json()).items).toContainEqual(receipt);
  });

  it('is flagged when it is on another network, or above the limit', async () => {
    const { user, arrive } = await started(naira(19_000));
    await arrive(naira(3_000), { network: 'airtel' });
    expect(await user.balanceKobo()).toBe(0);
    await arrive(naira(20_500));
    expect(await user.balanceKobo()).toBe(naira(16_000));
    const flags = await rowsOf('flags', user);
    expect(
      flags.map(({ kind, summary }) => `${kind}: ${summary.split(' airtime')[0]}`).sort(),
    ).toEqual(['unmatched_swap: ₦3,000.00 of Airtel', 'unmatched_swap: ₦500.00 of MTN']);
  });

  it('is flagged, and counts no more, when repeated with another amount', async () => {
    const { read, arrive } = await started(naira(2_000));
    const { receiptId } = await arrive(naira(1_000));
    await arrive(naira(2_000), { receiptId });
    expect(await read()).toMatchObject({ status: 'submitted', receivedKobo: naira(1_000) });
    const flags = await world.db.selectFrom('flags').select(['kind', 'subject']).execute();
    expect(flags).toContainEqual({ kind: 'amount_mismatch', subject: `swap_receipt:${receiptId}` });
  });
});

describe('a swap in History', () => {
  const found = async ({ user, swap }) => {
    const { html } = await (await signedInAgent(world)).open(`/console/lookup?q=${swap.reference}`);
    expect(html).toContain(`/console/transactions/${swap.id}`);
    expect(await user.history('?type=swap')).toHaveLength(1);
    return (await user.history(`?reference=${swap.reference}`))[0];
  };

  it('is pending from "I have sent", then paid for what arrived, under one reference', async () => {
    const run = await started(naira(8_000));
    const { user, swap, act, arrive, reject } = run;
    expect(await user.history()).toEqual([]);
    await Promise.all([ok(act('sent')), ok(act('sent'))]);
    const same = { id: swap.id, reference: swap.reference };
    const pending = { status: 'pending', amountKobo: naira(6_400), balanceAfterKobo: null };
    expect(await found(run)).toMatchObject({ ...same, ...pending });

    await user.credit(naira(100));
    await arrive(naira(5_000));
    await reject('The rest bounced.');
    const paid = { status: 'successful', amountKobo: naira(4_000), balanceAfterKobo: naira(4_100) };
    expect(await found(run)).toMatchObject({ ...same, ...paid });
    expect((await user.history())[0].id).toBe(swap.id);
  });

  it('fails with its reason, and the books still pass the audit', async () => {
    const run = await started(naira(1_000));
    await ok(run.act('sent'));
    await run.reject('The line is barred.');
    expect(await found(run)).toMatchObject({
      status: 'failed',
      balanceAfterKobo: null,
      detail: { failureReason: 'The line is barred.' },
    });
    expect(await audit(world.db)).toMatchObject({ faults: [] });
  });

  it.each(['successful', 'failed'])(
    'is no order, so a notice of %s moves nothing',
    async (outcome) => {
      const { user, swap, act } = await started(naira(1_000));
      await ok(act('sent'));
      const code = outcome === 'failed' ? 'provider_down' : DELIVERED;
      const report = { id: swap.id, code, amountKobo: swap.payoutKobo };
      await ok(postNotice(world, 'biller', { type: 'order', report }));
      await world.idle();
      expect(await user.history()).toMatchObject([{ status: 'pending' }]);
      expect(await user.balanceKobo()).toBe(0);
    },
  );

  it('is paid even when a payment has taken its reference', async () => {
    const { user, swap, act, arrive } = await started(naira(1_000));
    await user.credit(naira(100));
    const airtime = { type: 'airtime', phone: user.phone, network: 'mtn', amountKobo: naira(100) };
    await ok(user.pay(user.payment({ ...airtime, reference: swap.reference })));
    await ok(act('sent'));
    const [{ reference }] = await user.history('?type=swap');
    await arrive(naira(1_000));
    expect(await user.history('?type=swap')).toMatchObject([{ reference, status: 'successful' }]);
  });
});

describe('a swap that ends early', () => {
  it('is rejected with its reason and one alert, and takes no more airtime', async () => {
    const { user, swap, read, arrive, reject } = await started(naira(1_000));
    await reject('The line is barred.');
    await reject('The line is barred.');
    await arrive(naira(1_000));
    expect(await read()).toMatchObject({ status: 'rejected', reason: 'The line is barred.' });
    expect(await rowsOf('alerts', user)).toMatchObject([
      { body: expect.stringContaining('barred'), link: { to: 'swap', swapId: swap.id } },
    ]);
    expect(await rowsOf('flags', user)).toMatchObject([{ kind: 'unmatched_swap' }]);
    expect(await user.balanceKobo()).toBe(0);
  });

  it('pays for a receipt that its rejection overtook', async () => {
    const { read, arrive, reject } = await started(naira(8_000));
    await arrive(naira(5_000), { notify: false });
    await reject('The rest bounced.');
    expect(await read()).toMatchObject({ status: 'paid', payoutKobo: naira(4_000) });
  });

  it('pays for what arrived when it expires, and is rejected if nothing did', async () => {
    const [partSent, unsent] = [await started(naira(8_000)), await started(naira(8_000))];
    await partSent.arrive(naira(5_000));
    await partSent.arrive(naira(1_000), { notify: false });
    await world.advance(HOUR_MS);
    expect(await partSent.read()).toMatchObject({ status: 'paid', payoutKobo: naira(4_800) });
    expect(await partSent.user.balanceKobo()).toBe(naira(4_800));
    expect(await unsent.read()).toMatchObject({
      status: 'rejected',
      reason: 'The time to send the airtime ran out.',
    });
  });

  it('stays open while the biller cannot say, and is flagged after a day', async () => {
    const { user, read, act } = await started(naira(1_000));
    await world.control('switches', { query: 'down' });
    await world.advance(DAY_MS + MINUTE_MS);
    expect((await act('cancel')).status).toBe(503);
    expect((await read()).status).toBe('submitted');
    expect(await rowsOf('flags', user)).toMatchObject([{ kind: 'swap_overdue' }]);
  });

  it('loses its flag when a notice or its user ends it', async () => {
    const [paid, cancelled] = [await started(naira(1_000)), await started(naira(1_000))];
    const flags = async () => [
      ...(await rowsOf('flags', paid.user)),
      ...(await rowsOf('flags', cancelled.user)),
    ];
    await world.control('switches', { query: 'down' });
    await world.advance(DAY_MS + MINUTE_MS);
    expect(await flags()).toMatchObject([{ resolvedAt: null }, { resolvedAt: null }]);

    await paid.arrive(naira(1_000));
    await endEarly(world.server.services, cancelled.swap.id, { reason: 'No.', byUser: true });
    expect((await paid.read()).status).toBe('paid');
    expect(await flags()).toMatchObject(Array(2).fill({ resolution: 'The swap has ended.' }));
  });

  it('can be cancelled until "I have sent", and keeps the account open until then', async () => {
    const { user, act } = await started(naira(1_000));
    const blocker = () => world.db.transaction().execute((tx) => swaps.closingBlocker(tx, user.id));
    expect(await blocker()).toMatch(/swap is still open/);
    expect(await ok(act('cancel'))).toMatchObject({ status: 'rejected' });
    expect(await blocker()).toBeUndefined();

    const { id } = await ok(user.api.post('/swaps', requestFor(naira(2_000))));
    await ok(user.api.post(`/swaps/${id}/sent`));
    expect((await user.api.post(`/swaps/${id}/cancel`)).body.code).toBe('swap_verifying');
  });
});
