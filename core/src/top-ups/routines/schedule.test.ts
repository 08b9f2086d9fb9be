import { expect, it } from 'vitest';
import { watDay } from '../../common/time';
import { describeSchedule, latestTurn, turnAfter } from './schedule';

function turnsOf2027(schedule) {
  const days = [];
  for (let turn = new Date('2027-01-01T00:00:00+01:00'); ;) {
    turn = turnAfter(schedule, turn);
    if (watDay(turn) > '2028') return days;
    days.push(watDay(turn).slice(5));
  }
}

it.each([
  [31, '31 28 31 30 31 30 31 31 30 31 30 31'],
  [30, '30 28 30 30 30 30 30 30 30 30 30 30'],
  [1, '01 01 01 01 01 01 01 01 01 01 01 01'],
])('day %i falls once in each month', (day, expected) => {
  const turns = turnsOf2027({ every: 'month', day });
  expect(turns.map((turn) => turn.slice(3)).join(' ')).toBe(expected);
});

it('2027 has 53 Fridays, from its first day to its last', () => {
  const fridays = turnsOf2027({ every: 'week', weekday: 'friday' });
  expect([fridays.length, fridays[0], fridays.at(-1)]).toEqual([53, '01-01', '12-31']);
});

it('a turn begins at nine in Lagos', () => {
  const latest = (time) => watDay(latestTurn({ every: 'month', day: 25 }, new Date(time)));
  expect(['2027-03-25T07:59:59Z', '2027-03-25T08:00:00Z'].map(latest)).toEqual([
    '2027-02-25',
    '2027-03-25',
  ]);
});

it('names days as people do', () => {
  const named = [1, 2, 3, 11, 13, 22, 31].map((day) => describeSchedule({ every: 'month', day }));
  expect(named.map((words) => words.split(' ')[2]).join(' ')).toBe(
    '1st 2nd 3rd 11th 13th 22nd last',
  );
});
