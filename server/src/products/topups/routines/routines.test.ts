import { after, DAY_MS, HOUR_MS, MINUTE_MS, wallClock } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { WEEKDAYS } from '@money-transfer/core/top-ups/routines/schedule';
import { describe, expect, it } from 'vitest';
import { ok } from '../../../../test/harness';
import { PASSWORD, TRANSACTION_PIN } from '../../../../test/users';
import {
  advanceDays,
  alertsOf,
  change,
  dataLine,
  payTurn,
  routineOf,
  start,
} from '../../../../test/worlds/routines';
import {
  airtimeLine,
  bundle,
  DAD,
  data,
  get,
  MUM,
  paid,
  richUser,
  world,
} from '../../../../test/worlds/top-ups';

const LINES = [airtimeLine(MUM, 500), airtimeLine(DAD, 200, 'glo')];

/** Weekly, first falling due so many days from now. */
const inDays = (days) => ({
  every: 'week',
  weekday: WEEKDAYS[wallClock(after(world.clock.now(), days * DAY_MS)).getUTCDay()],
});
const reasons = ({ lines }) => lines.map(({ leftOut }) => leftOut?.reason);
const titles = async (user) => (await alertsOf(user)).map(({ title }) => title);

async function dueToday(lines = LINES) {
  const user = await richUser();
  const routine = await start(user, inDays(1), lines);
  await advanceDays(1);
  return [user, await routineOf(user, routine)];
}

describe('a turn', () => {
  it('is paid once, however it is sent again or the routine is edited', async () => {
    const [user, turn] = await dueToday();
    const replies = await Promise.all([payTurn(user, turn), payTurn(user, turn)]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    const dearer = { totalKobo: naira(900), lines: [{ ...turn.lines[0], amountKobo: naira(900) }] };
    expect((await payTurn(user, dearer)).status).toBe(409);

    await change(user, turn, { lines: [LINES[1], airtimeLine(MUM, 900)] });
    await change(user, turn, { schedule: inDays(3) });
    await change(user, turn, { schedule: inDays(0) });
    await world.advance(HOUR_MS);
    expect(await routineOf(user, turn)).toMatchObject({ dueAt: null, totalKobo: naira(1_100) });
    expect([await user.balanceKobo(), await titles(user)]).toEqual([
      naira(49_300),
      ['“Family” is due'],
    ]);
  });

  it('alerts nobody whose wallet is frozen, and nor does a bundle that ends', async () => {
    const user = await richUser();
    await paid(user, data(user, await bundle(user)));
    await start(user, inDays(1), LINES);
    await ok(world.api.post('/auth/freeze', { phone: user.phone, password: PASSWORD }));
    await advanceDays(29, '09:10');
    expect(await titles(user)).toEqual([]);
  });

  it('asks again only for a line that was refunded, and three times at most', async () => {
    const [user, turn] = await dueToday();
    await world.control('top-ups', { glo: 'failing' });
    const seen = [];
    for (let tries = 0; tries < 3; tries += 1) {
      const today = await routineOf(user, turn);
      seen.push(today.totalKobo);
      await ok(payTurn(user, today));
    }
    expect(seen).toEqual([700, 200, 200].map(naira));
    expect([(await routineOf(user, turn)).dueAt, await user.balanceKobo()]).toEqual([
      null,
      naira(49_500),
    ]);
  });

  it('lets a line be skipped for that turn alone', async () => {
    const [user, turn] = await dueToday();
    const skipped = await change(user, turn, {
      turn: { at: turn.dueAt, line: turn.lines[1].key, skip: true },
    });
    expect([reasons(skipped), skipped.totalKobo]).toEqual([[undefined, 'skipped'], naira(500)]);
    await ok(payTurn(user, skipped));
    await advanceDays(7);
    // A skip that comes late is of a turn that is over.
    const next = await change(user, turn, { turn: { at: turn.dueAt, skip: true } });
    expect([reasons(next), next.dueAt]).toEqual([[undefined, undefined], turn.nextAt]);
  });

  it('can be skipped when it is due, or ahead of time', async () => {
    const [user, turn] = await dueToday();
    expect((await change(user, turn, { turn: { at: turn.dueAt, skip: true } })).dueAt).toBeNull();
    await change(user, turn, { turn: { at: turn.nextAt, skip: true } });
    await advanceDays(7);
    expect(await titles(user)).toHaveLength(1);
    await advanceDays(7);
    expect(await titles(user)).toHaveLength(2);
  });

  it('leaves out whoever was topped up in the meantime, says so, and takes them back', async () => {
    const user = await richUser();
    await ok(user.api.put(`/top-ups/numbers/${MUM}`, { name: 'Mum' }));
    const [monthly, daily] = [await bundle(user), await bundle(user, 'mtn-1024mb-24h')];
    const lines = [dataLine(MUM, monthly), dataLine(user.phone, monthly), ...LINES];
    const routine = await start(user, inDays(4), lines);
    await world.advance(MINUTE_MS);
    const { id, createdAt } = await paid(user, data(user, monthly));
    await paid(user, data(user, daily, user.phone));
    await advanceDays(4);
    expect((await alertsOf(user))[0].body).toMatch(
      /^₦2,200 for .* Left out: Mum \(topped up on \d+ \w+ 2027\)\./,
    );

    await paid(user, user.airtime(naira(100), { phone: DAD, network: 'glo' }));
    const turn = await routineOf(user, routine);
    expect(reasons(turn)).toEqual(['topped_up', undefined, undefined, 'topped_up']);
    expect(turn.lines[0].leftOut.at).toBe(createdAt);

    await world.control('notice', { transactionId: id, outcome: 'failed' });
    const whole = await change(user, turn, {
      turn: { at: turn.dueAt, line: turn.lines[3].key, skip: false },
    });
    expect(whole.totalKobo).toBe(naira(3_700));
  });
});

describe('a routine', () => {
  it('is silent while paused, and owes nothing for the turns that it missed', async () => {
    const [user, turn] = await dueToday();
    expect(await change(user, turn, { paused: true })).toMatchObject({ dueAt: null, nextAt: null });
    await advanceDays(15);
    await change(user, turn, { paused: false });
    expect(await titles(user)).toHaveLength(1);
    await advanceDays(6);
    expect(await titles(user)).toHaveLength(2);
  });

  it('warns once, the day before, when the wallet cannot pay all that is coming', async () => {
    const [short, enough] = [
      await world.createUser({ balanceKobo: naira(1_000) }),
      await world.createUser({ balanceKobo: naira(1_400) }),
    ];
    const routines = [];
    for (const user of [short, enough]) {
      for (const name of ['Home', 'Shop']) routines.push(await start(user, inDays(3), LINES, name));
    }
    await advanceDays(2, '08:59');
    expect(await alertsOf(short)).toEqual([]);
    await world.advance(MINUTE_MS);
    await change(short, routines[0], { name: 'House' });
    expect(await alertsOf(short)).toMatchObject([
      {
        body: '“Home” and “Shop” will need ₦1,400 tomorrow. Your wallet is ₦400 short.',
        link: { to: 'fund_wallet' },
      },
    ]);
    expect(await alertsOf(enough)).toEqual([]);
  });

  it('for bundles asks only for whoever runs out, each in their time', async () => {
    const user = await richUser();
    const [monthly, weekly] = [await bundle(user), await bundle(user, 'mtn-1024mb-168h')];
    await advanceDays(1, '14:00');
    await paid(user, data(user, weekly));
    await paid(user, data(user, monthly, user.phone));
    const routine = await start(user, { every: 'bundle' }, [
      dataLine(MUM, weekly),
      dataLine(user.phone, monthly),
    ]);
    await advanceDays(7, '08:59');
    expect(await titles(user)).toEqual([]);
    await world.advance(MINUTE_MS);
    expect(reasons(await routineOf(user, routine))).toEqual([undefined, 'has_data']);
    await advanceDays(2);
    expect(await titles(user)).toEqual(['“Family” is due']);

    await paid(user, data(user, monthly));
    expect(reasons(await routineOf(user, routine))).toEqual(['topped_up', 'has_data']);
    await advanceDays(21);
    expect(reasons(await routineOf(user, routine))).toEqual(['has_data', undefined]);
  });

  it('ends with the last person on it, and falls silent with a closed account', async () => {
    const [user, leaver] = [await richUser(), await world.createUser()];
    await start(user, inDays(2), [LINES[0]]);
    await start(leaver, inDays(2), LINES);
    await ok(user.api.delete(`/top-ups/numbers/${MUM}`));
    await ok(leaver.api.post('/account/close', { pin: TRANSACTION_PIN }));
    await advanceDays(2);
    expect([(await get(user, 'routines')).items, await titles(user), await titles(leaver)]).toEqual(
      [[], [], []],
    );
  });

  it.each([
    [{ every: 'month', day: 32 }, LINES, 400, 'schedule.day'],
    [{ every: 'week', weekday: 'someday' }, LINES, 400, 'schedule.weekday'],
    [{ every: 'bundle' }, LINES, 422, 'lines.0'],
    [{ every: 'month', day: 1 }, [airtimeLine(MUM, 5)], 422, 'lines.0.amountKobo'],
  ])('is refused with %j', async (schedule, lines, status, field) => {
    const user = await world.createUser();
    const reply = await user.api.post('/top-ups/routines', { name: 'Family', schedule, lines });
    expect([reply.status, reply.body.field]).toEqual([status, field]);
  });

  it('is one of twenty at most', async () => {
    const user = await world.createUser();
    const body = { name: 'Family', schedule: inDays(3), lines: LINES };
    for (let count = 0; count < 20; count += 1) await ok(user.api.post('/top-ups/routines', body));
    expect((await user.api.post('/top-ups/routines', body)).body.code).toBe('too_many');
  });
});
