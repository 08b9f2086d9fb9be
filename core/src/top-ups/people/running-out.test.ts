import { expect, it } from 'vitest';
import { after, HOUR_MS } from '../../common/time';
import { describeEnd, isRunningOut, peopleInOrder } from './running-out';

const now = new Date('2027-03-10T22:00:00+01:00');
const ending = (hours, validityHours = 720) => ({
  endsAt: after(now, hours * HOUR_MS).toISOString(),
  validityHours,
  pending: false,
});

it('orders people by who runs out first, and joins the numbers that share a name', () => {
  const saved = Object.entries({ a: 'Aunty', b: 'Bola', m1: 'Mum', m2: 'mum', z: 'Zik' }).map(
    ([phone, name]) => ({ phone, name }),
  );
  const known = Object.entries({
    m1: ending(400),
    stranger: ending(30),
    m2: ending(5),
    z: ending(-20),
    b: ending(-100),
    daily: ending(-1, 24),
  }).map(([phone, data]) => ({ phone, data }));
  const order = peopleInOrder(saved, known, now).map(({ numbers }) =>
    numbers.map(({ phone }) => phone).join(),
  );
  expect(order).toEqual(['z', 'm2,m1', 'stranger', 'a', 'b', 'daily']);
});

it.each([
  [-100, 'ended on 6\u00A0Mar\u00A02027', false],
  [-23, 'ended yesterday', true],
  [1, 'should end today', true],
  [3, 'should end tomorrow', true],
  [27, 'should end in 2 days', false],
  [240, 'should end on 20\u00A0Mar\u00A02027', false],
])('%i hours from ten at night in Lagos, data %s', (hours, words, isUrgent) => {
  expect([describeEnd(ending(hours), now), isRunningOut(ending(hours), now)]).toEqual([
    words,
    isUrgent,
  ]);
});
