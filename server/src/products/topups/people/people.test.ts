import { naira } from '@money-transfer/core/money/naira';
import { DAY_MS, HOUR_MS, SECOND_MS, watDay } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../../test/harness';
import {
  bundle,
  DAD,
  data,
  get,
  MONTHLY_2GB,
  MUM,
  paid,
  richUser,
  world,
} from '../../../../test/worlds/top-ups';

describe('people', () => {
  it('are added, renamed and removed, under any form of their number', async () => {
    const [user, other] = [await world.createUser(), await world.createUser()];
    await ok(user.api.put('/top-ups/numbers/0803-555-0101', { network: 'glo' }));
    await ok(user.api.put('/top-ups/numbers/2348035550101', { name: 'Mum' }));
    const renamed = await ok(user.api.put(`/top-ups/numbers/${MUM}`, { name: ' Ìyá  Ṣadé ' }));
    expect(renamed.numbers).toEqual([{ phone: MUM, name: 'Ìyá Ṣadé', network: 'glo' }]);
    expect((await get(other, 'saved')).numbers).toEqual([]);
    expect((await ok(user.api.delete('/top-ups/numbers/08035550101'))).numbers).toEqual([]);
  });

  it.each([
    ['0803', { name: 'Mum' }, 'phone'],
    [MUM, { name: '  ' }, 'name'],
    [MUM, { name: 'a'.repeat(41) }, 'name'],
    [MUM, { network: 'safaricom' }, 'network'],
    [MUM, {}, undefined],
  ])('refuses %s with %j', async (phone, change, field) => {
    const user = await world.createUser();
    const { status, body } = await user.api.put(`/top-ups/numbers/${phone}`, change);
    expect([status, body.field]).toEqual([400, field]);
  });

  it('lists each recent purchase once, without failures or removed numbers', async () => {
    const user = await richUser();
    for (const amount of [350, 700, 350])
      await paid(user, user.airtime(naira(amount), { phone: MUM }));
    await paid(user, data(user, await bundle(user), DAD));
    await world.control('switches', { payment: 'fail' });
    for (const amount of [900, 900]) await paid(user, user.airtime(naira(amount)));
    await ok(user.api.delete(`/top-ups/numbers/${DAD}`));

    expect(await get(user, 'habits')).toMatchObject({
      recent: [
        { phone: DAD, bundle: { code: MONTHLY_2GB }, removed: true },
        { phone: MUM, amountKobo: naira(350), removed: false, pending: false },
        { phone: MUM, amountKobo: naira(700) },
      ],
      usualAmountsKobo: [100, 200, 350, 500, 1_000, 2_000].map(naira),
    });

    await world.control('switches', { payment: 'succeed' });
    await world.advance(SECOND_MS);
    await paid(user, user.airtime(naira(100), { phone: DAD }));
    expect((await get(user, 'habits')).recent[0]).toMatchObject({ phone: DAD, removed: false });
  });

  it("never shows one user's purchase to another", async () => {
    const [user, other] = [await richUser(), await world.createUser()];
    const { id } = await paid(user, user.airtime(naira(100)));
    expect((await other.api.get(`/top-ups/again/${id}`)).status).toBe(404);
    expect((await get(other, 'habits')).recent).toEqual([]);
  });
});

describe("a person's page", () => {
  it('has what each number usually gets, and the bundle that ends last', async () => {
    const user = await richUser();
    const { updatedAt } = await paid(user, data(user, await bundle(user)));
    await paid(user, data(user, await bundle(user, 'mtn-1024mb-24h')));
    for (const amount of [200, 200, 900])
      await paid(user, user.airtime(naira(amount), { phone: MUM }));
    await paid(user, user.airtime(naira(100), { phone: DAD }));
    await ok(user.api.delete(`/top-ups/numbers/${DAD}`));
    await world.control('switches', { payment: 'fail' });
    await paid(user, data(user, await bundle(user), user.phone));

    expect((await get(user, 'people')).numbers).toMatchObject([
      {
        phone: MUM,
        usual: [{ bundle: { code: 'mtn-1024mb-24h' } }, { amountKobo: naira(200) }],
        data: {
          endsAt: new Date(Date.parse(updatedAt) + 30 * DAY_MS).toISOString(),
          renewal: { bundle: { code: MONTHLY_2GB } },
        },
      },
    ]);
  });

  it('adds up what was delivered to all their numbers, and lists every receipt', async () => {
    const [user, other] = [await richUser(), await world.createUser()];
    for (const phone of [MUM, DAD])
      await ok(user.api.put(`/top-ups/numbers/${phone}`, { name: 'Mum' }));
    await paid(user, user.airtime(naira(200), { phone: MUM }));
    await world.advance(31 * DAY_MS);
    await paid(user, user.airtime(naira(300), { phone: DAD }));
    await paid(user, user.airtime(naira(700)));
    await world.control('switches', { payment: 'fail' });
    await paid(user, user.airtime(naira(900), { phone: MUM }));

    const { months, receipts, complete } = await get(user, 'people/08035550101');
    expect([months.map(({ totalKobo }) => totalKobo), complete]).toEqual([
      [300, 200, 0, 0, 0, 0].map(naira),
      true,
    ]);
    expect(receipts.map(({ amountKobo }) => amountKobo)).toEqual([900, 300, 200].map(naira));
    expect((await get(other, 'people/08035550101')).receipts).toEqual([]);
  });
});

describe('expiry reminders', () => {
  const remindersOf = (user) =>
    world.db
      .selectFrom('alerts')
      .select(['title', 'link'])
      .where('userId', '=', user.id)
      .where('category', '=', 'reminder')
      .orderBy('title')
      .execute();
  const advanceTo = (days, time) => {
    const day = watDay(new Date(world.clock.now().getTime() + days * DAY_MS));
    return world.advance(Date.parse(`${day}T${time}+01:00`) - world.clock.now().getTime());
  };

  it('come once, on the morning before the bundle ends, and pay nothing', async () => {
    const user = await richUser();
    await ok(user.api.put(`/top-ups/numbers/${MUM}`, { name: 'Mum' }));
    const monthly = await bundle(user);
    const { id } = await paid(user, data(user, monthly));
    for (const phone of [DAD, user.phone]) await paid(user, data(user, monthly, phone));

    await advanceTo(29, '08:50');
    expect(await remindersOf(user)).toEqual([]);
    await advanceTo(0, '09:00');
    const sent = await remindersOf(user);
    expect(sent).toMatchObject([
      { title: "Mum's 2 GB should end tomorrow", link: { to: 'buy_again', transactionId: id } },
      { title: 'The 2 GB on 0805 555 0202 should end tomorrow' },
      { title: 'Your 2 GB should end tomorrow' },
    ]);
    await world.advance(HOUR_MS);
    expect(await remindersOf(user)).toEqual(sent);
    expect(await user.balanceKobo()).toBe(naira(45_500));
  });

  it('skip what was refunded, renewed, bought for a day or switched off', async () => {
    const [user, quiet] = [await richUser(), await richUser()];
    const weekly = await bundle(user, 'mtn-1024mb-168h');
    const refunded = await paid(user, data(user, weekly, DAD));
    await paid(user, data(user, weekly, MUM));
    await paid(user, data(user, await bundle(user, 'mtn-1024mb-24h'), user.phone));
    await paid(quiet, data(quiet, weekly));

    await world.advance(2 * HOUR_MS);
    await world.control('notice', { transactionId: refunded.id, outcome: 'failed' });
    await paid(user, data(user, await bundle(user), MUM));
    expect((await ok(quiet.api.put('/top-ups/reminders', { on: false }))).remindersOn).toBe(false);
    await advanceTo(6, '10:00');
    expect([await remindersOf(user), await remindersOf(quiet)]).toEqual([[], []]);
  });

  it('count from the delivery when that came days after the payment', async () => {
    const user = await richUser();
    await world.control('top-ups', { mtn: 'stuck' });
    const { id } = await paid(user, data(user, await bundle(user, 'mtn-1024mb-168h')));
    await advanceTo(2, '12:00');
    await world.control('notice', { transactionId: id, outcome: 'successful' });
    await advanceTo(5, '12:00');
    expect(await remindersOf(user)).toEqual([]);
    await advanceTo(1, '12:00');
    expect(await remindersOf(user)).toHaveLength(1);
  });
});

describe('spending', () => {
  it('adds up deliveries by West Africa Time month and by person', async () => {
    const user = await richUser();
    await world.advance(Date.parse('2027-12-31T23:30:00+01:00') - world.clock.now().getTime());
    await paid(user, user.airtime(naira(200), { phone: DAD }));
    await world.advance(HOUR_MS);
    await paid(user, user.airtime(naira(300), { phone: MUM }));
    await paid(user, data(user, await bundle(user)));
    await world.control('switches', { payment: 'fail' });
    await paid(user, user.airtime(naira(900)));

    const { months, people, complete } = await get(user, 'spending');
    expect(months.slice(0, 2)).toEqual([
      { month: '2028-01', airtimeKobo: naira(300), dataKobo: naira(1_500) },
      { month: '2027-12', airtimeKobo: naira(200), dataKobo: 0 },
    ]);
    expect([months.at(-1).month, complete]).toEqual(['2027-08', true]);
    expect(people).toEqual([
      { phone: MUM, totalKobo: naira(1_800) },
      { phone: DAD, totalKobo: naira(200) },
    ]);
  });
});
