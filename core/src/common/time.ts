export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The only source of time, so that tests cover a day without waiting for one. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const after = (moment: Date, durationMs: number): Date =>
  new Date(moment.getTime() + durationMs);

/** A date whose UTC fields read as a wall clock in Lagos. West Africa Time is UTC+1 all year. */
export const wallClock = (moment: Date | string | number): Date => after(new Date(moment), HOUR_MS);

/** The West Africa Time day of a moment, as YYYY-MM-DD. */
export const watDay = (moment: Date): string => wallClock(moment).toISOString().slice(0, 10);

export const startOfWatDay = (day: string): Date => new Date(`${day}T00:00:00+01:00`);

export const watMonth = (moment: Date): string => watDay(moment).slice(0, 7);

/** By the calendar in Lagos. A month after 31 January is the last day of February. */
export function monthsAfter(moment: Date, months: number): Date {
  const clock = wallClock(moment);
  const day = clock.getUTCDate();
  clock.setUTCMonth(clock.getUTCMonth() + months);
  if (clock.getUTCDate() !== day) clock.setUTCDate(0);
  return after(clock, -HOUR_MS);
}
