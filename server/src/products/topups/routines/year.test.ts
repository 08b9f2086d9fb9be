import { after, DAY_MS, MINUTE_MS, watDay } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { expect, it } from 'vitest';
import { ok } from '../../../../test/harness';
import {
  advanceTo,
  alertsOf,
  dataLine,
  payTurn,
  routineOf,
  start,
} from '../../../../test/worlds/routines';
import { airtimeLine, bundle, DAD, MONTHLY_2GB, MUM, world } from '../../../../test/worlds/top-ups';

const BOLA = '+2348025550303';

it('runs a family through a year of month ends, with all that changes on the way', async () => {
  const user = await world.createUser({ balanceKobo: naira(200_000) });
  for (const [name, phone] of Object.entries({ Mum: MUM, Dad: DAD, Bola: BOLA })) {
    await ok(user.api.put(`/top-ups/numbers/${phone}`, { name }));
  }
  await ok(user.api.put('/top-ups/reminders', { on: false }));
  const monthly = await bundle(user);
  const lines = [
    dataLine(MUM, monthly),
    airtimeLine(DAD, 500, 'glo'),
    airtimeLine(BOLA, 200, 'airtel'),
  ];
  const family = await start(user, { every: 'month', day: 31 }, lines);

  const CHANGES = {
    '2027-05-31': () => world.control('bundles', { code: MONTHLY_2GB, priceKobo: naira(1_800) }),
    '2027-07-31': () => world.control('bundles', { code: MONTHLY_2GB, withdrawn: true }),
    '2027-09-30': () => ok(user.api.put(`/top-ups/numbers/${MUM}`, { network: 'airtel' })),
    '2027-11-30': () => ok(user.api.delete(`/top-ups/numbers/${BOLA}`)),
  };
  const DAYS = [
    ...[
      '03-31',
      '04-30',
      '05-31',
      '06-30',
      '07-31',
      '08-31',
      '09-30',
      '10-31',
      '11-30',
      '12-31',
    ].map((day) => `2027-${day}`),
    ...['01-31', '02-29', '03-31'].map((day) => `2028-${day}`),
  ];
  const turns = {};
  let spentKobo = 0;
  for (const [index, day] of DAYS.entries()) {
    await CHANGES[day]?.();
    await advanceTo(`${day}T08:59`);
    expect(await alertsOf(user)).toHaveLength(index);
    await world.advance(MINUTE_MS);
    turns[day] = await routineOf(user, family);
    expect(await user.balanceKobo()).toBe(naira(200_000) - spentKobo);
    await ok(payTurn(user, turns[day]));
    spentKobo += turns[day].totalKobo;
    expect(await routineOf(user, family)).toMatchObject({ dueAt: null });
  }

  const alerts = await alertsOf(user);
  expect(alerts.map(({ createdAt }) => watDay(createdAt))).toEqual(DAYS);
  expect(await user.balanceKobo()).toBe(naira(200_000) - spentKobo);
  expect(alerts[0]).toMatchObject({
    title: '“Family” is due',
    body: '₦2,200 for Mum, Dad and Bola. Nothing is paid without your PIN.',
    link: { to: 'routine', routineId: family.id },
  });

  // Each change is marked once, and is then the usual thing.
  const marked = DAYS.filter((_, index) => alerts[index].body.includes('has changed for Mum'));
  expect(marked).toEqual(['2027-05-31', '2027-07-31', '2027-09-30']);
  const [repriced, replaced, ported] = marked.map((day) => turns[day].lines[0]);
  expect(repriced).toMatchObject({ amountKobo: naira(1_800), wasKobo: naira(1_500) });
  expect(replaced).toMatchObject({
    replaces: '2 GB, 30 days',
    bundle: { provider: 'mtn', active: true },
  });
  expect(ported).toMatchObject({
    movedFrom: 'mtn',
    network: 'airtel',
    bundle: { provider: 'airtel' },
  });
  expect(DAYS.map((day) => turns[day].lines.filter(({ reference }) => reference).length)).toEqual([
    3, 3, 3, 3, 3, 3, 3, 3, 2, 2, 2, 2, 2,
  ]);
});

it('renews a bundle on the last morning of each, for a year, and sends no reminder beside it', async () => {
  const user = await world.createUser({ balanceKobo: naira(200_000) });
  const routine = await start(user, { every: 'bundle' }, [dataLine(MUM, await bundle(user))]);
  const days = [];
  for (let turn = 0; turn < 12; turn += 1) {
    days.push(watDay(world.clock.now()));
    await ok(payTurn(user, await routineOf(user, routine)));
    await world.advance(29 * DAY_MS);
    expect(await alertsOf(user)).toHaveLength(turn + 1);
    await advanceTo(`${watDay(after(world.clock.now(), DAY_MS))}T09:00`);
  }
  const alerts = await alertsOf(user);
  expect(alerts.map(({ createdAt }) => watDay(createdAt))).toEqual([
    ...days,
    watDay(world.clock.now()),
  ]);
  expect(await user.balanceKobo()).toBe(naira(200_000 - 12 * 1_500));
});
