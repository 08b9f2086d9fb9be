// When a routine falls due. Every turn is at nine in the morning, West Africa Time.
import { after, DAY_MS, HOUR_MS, startOfWatDay, wallClock, watDay } from '../../common/time';

export const MAX_ROUTINES = 20;

/** A shorter bundle would be about to end on the day that it was bought. */
export const MIN_RENEWED_HOURS = 48;

export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export type CalendarSchedule =
  { every: 'month'; day: number } | { every: 'week'; weekday: Weekday };
export type Schedule = CalendarSchedule | { every: 'bundle' };

export const morningOf = (moment: Date): Date => after(startOfWatDay(watDay(moment)), 9 * HOUR_MS);

/** The latest nine o'clock that is not after this moment. */
export function lastMorning(moment: Date): Date {
  const morning = morningOf(moment);
  return morning <= moment ? morning : after(morning, -DAY_MS);
}

/** A day that the month lacks means its last. */
function fallsOn(schedule: CalendarSchedule, morning: Date): boolean {
  const clock = wallClock(morning);
  if (schedule.every === 'week') return WEEKDAYS[clock.getUTCDay()] === schedule.weekday;
  const endsMonth = after(clock, DAY_MS).getUTCDate() === 1;
  return endsMonth ? schedule.day >= clock.getUTCDate() : schedule.day === clock.getUTCDate();
}

function nearestTurn(schedule: CalendarSchedule, from: Date, stepMs: number): Date {
  let morning = from;
  while (!fallsOn(schedule, morning)) morning = after(morning, stepMs);
  return morning;
}

export const turnAfter = (schedule: CalendarSchedule, moment: Date): Date =>
  nearestTurn(schedule, after(lastMorning(moment), DAY_MS), DAY_MS);

export const latestTurn = (schedule: CalendarSchedule, moment: Date): Date =>
  nearestTurn(schedule, lastMorning(moment), -DAY_MS);

export const weekdayName = (weekday: Weekday): string =>
  weekday.charAt(0).toUpperCase() + weekday.slice(1);

export function monthDayName(day: number): string {
  if (day === 31) return 'last day';
  const suffix = day > 3 && day < 21 ? undefined : ['th', 'st', 'nd', 'rd'][day % 10];
  return `${day}${suffix ?? 'th'}`;
}

export function describeSchedule(schedule: Schedule): string {
  if (schedule.every === 'bundle') return 'When it runs out';
  return schedule.every === 'week'
    ? `Every ${weekdayName(schedule.weekday)}`
    : `On the ${monthDayName(schedule.day)} of each month`;
}
