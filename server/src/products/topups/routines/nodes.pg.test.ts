import { DAY_MS, watDay } from '@money-transfer/core/common/time';
import { expect, it, onTestFinished } from 'vitest';
import { ok, startWorld } from '../../../../test/harness';
import { routinesJob } from './job';

const LINES = [{ type: 'airtime', phone: '08035550101', network: 'mtn', amountKobo: 10_000 }];

async function worldWith(userCount, schedules) {
  const world = await startWorld();
  onTestFinished(world.close);
  for (let count = 0; count < userCount; count += 1) {
    const { api } = await world.createUser({ balanceKobo: 1_000_000 });
    for (const schedule of schedules) {
      await ok(api.post('/top-ups/routines', { name: 'Family', schedule, lines: LINES }));
    }
  }
  const alertDays = async () => {
    const alerts = await world.db
      .selectFrom('alerts')
      .selectAll()
      .where('category', '=', 'reminder')
      .orderBy('id')
      .execute();
    const days = {};
    for (const { link, createdAt } of alerts) (days[link.routineId] ??= []).push(watDay(createdAt));
    return Object.values(days);
  };
  return { world, alertDays };
}

it('alerts once for each turn of a year, though two nodes take them at once', async () => {
  const { world, alertDays } = await worldWith(4, Array(15).fill({ every: 'month', day: 30 }));
  const nodes = [world.server, await world.addNode()];
  const days = Array.from({ length: 12 }, (_, month) => {
    const thirtieth = new Date(Date.UTC(2027, 2 + month, 30, 8));
    return month === 11 ? '2028-02-29' : watDay(thirtieth);
  });
  for (const day of days) {
    await world.advance(Date.parse(`${day}T09:00:00+01:00`) - world.clock.now().getTime(), () =>
      Promise.all(nodes.map(({ services }) => routinesJob.run(services))),
    );
  }
  expect(await alertDays()).toEqual(Array(60).fill(days));
});

it('opens only the latest turn when the server was down through several', async () => {
  const { world, alertDays } = await worldWith(1, [{ every: 'week', weekday: 'friday' }]);
  await world.restart({}, 17 * DAY_MS);
  await world.idle();
  expect(await alertDays()).toEqual([['2027-03-27']]);
  await world.advance(6 * DAY_MS);
  expect(await alertDays()).toEqual([['2027-03-27', '2027-04-02']]);
});
