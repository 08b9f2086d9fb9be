import type { Alert } from '@money-transfer/core/alerts/api/alerts';
import { after, DAY_MS } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';

/** A string is the heading of the day that follows. */
export type InboxRow = string | Alert;

export function groupByDay(alerts: Alert[], now: Date): InboxRow[] {
  const nearDays = { [formatDay(now)]: 'Today', [formatDay(after(now, -DAY_MS))]: 'Yesterday' };
  const headed = new Set<string>();
  return alerts.flatMap((alert) => {
    const day = formatDay(alert.createdAt);
    if (headed.has(day)) return [alert];
    headed.add(day);
    return [nearDays[day] ?? day, alert];
  });
}
