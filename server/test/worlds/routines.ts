import { watDay } from '@money-transfer/core/common/time';
import { purchaseOf } from '@money-transfer/core/top-ups/rules';
import { ok } from '../harness';
import { TRANSACTION_PIN } from '../users';
import { get, world } from './top-ups';

export const dataLine = (phone, { id }) => ({ type: 'data', phone, productId: id });

/** To a wall-clock time in Lagos, such as 2027-03-31T09:00. */
export const advanceTo = (time) =>
  world.advance(Date.parse(`${time}:00+01:00`) - world.clock.now().getTime());

/** To this time of day, so many days on. */
export const advanceDays = (days, time = '09:00') =>
  advanceTo(`${watDay(new Date(world.clock.now().getTime() + days * 86_400_000))}T${time}`);

export async function start(user, schedule, lines, name = 'Family') {
  const routine = await ok(user.api.post('/top-ups/routines', { name, schedule, lines }));
  await world.idle();
  return routine;
}

export async function change(user, { id }, body) {
  const routine = await ok(user.api.patch(`/top-ups/routines/${id}`, body));
  await world.idle();
  return routine;
}

export const routineOf = async (user, { id }) =>
  (await get(user, 'routines')).items.find((routine) => routine.id === id);

/** Pays as the app does, and gives the reply. */
export async function payTurn(user, { lines, totalKobo }) {
  const reply = await user.api.post('/payments/batch', {
    pin: TRANSACTION_PIN,
    expectedTotalKobo: totalKobo,
    lines: lines
      .filter(({ reference }) => reference)
      .map((line) => ({ ...purchaseOf(line), reference: line.reference })),
  });
  await world.idle();
  return reply;
}

/** Oldest first. */
export const alertsOf = (user) =>
  world.db
    .selectFrom('alerts')
    .select(['title', 'body', 'link', 'createdAt'])
    .where('userId', '=', user.id)
    .where('category', '=', 'reminder')
    .orderBy('position')
    .execute();
