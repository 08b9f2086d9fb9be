import { watDay, watMonth } from '@money-transfer/core/common/time';
import type { Usage } from './tables';

export const newUsage = (now: Date): Usage => ({
  day: watDay(now),
  dayKobo: 0,
  month: watMonth(now),
  monthKobo: 0,
  wrongCodes: 0,
  declinesInARow: 0,
  lastDecline: null,
  round: 0,
});

export const spentOnDay = (usage: Usage, at: Date): number =>
  usage.day === watDay(at) ? usage.dayKobo : 0;

export const spentInMonth = (usage: Usage, at: Date): number =>
  usage.month === watMonth(at) ? usage.monthKobo : 0;

/** A released hold is negative, and frees only the day and month in which it was authorised. */
export function countSpending(usage: Usage, at: Date, amountKobo: number): void {
  if (watDay(at) >= usage.day) {
    usage.dayKobo = spentOnDay(usage, at) + amountKobo;
    usage.day = watDay(at);
  }
  if (watMonth(at) >= usage.month) {
    usage.monthKobo = spentInMonth(usage, at) + amountKobo;
    usage.month = watMonth(at);
  }
}

/** After a purchase, funding or a change by the holder, the last decline is old news. */
export function forgetDecline(usage: Usage): void {
  usage.lastDecline = null;
  usage.round += 1;
}
