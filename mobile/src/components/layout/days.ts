import { after, DAY_MS, startOfWatDay, watDay } from '@money-transfer/core/common/time';
import { formatClock, formatDay } from '@money-transfer/core/common/wat-format';

export interface Dated {
  id: string;
  createdAt: string;
}

export interface Day<Item> {
  key: string;
  label: string;
  items: Item[];
  /** The oldest day that is loaded, which the next page may add to. */
  isOldest: boolean;
}

export interface DayEntry<Item> {
  key: string;
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

export type DayRow<Item> = Day<Item> | DayEntry<Item>;

export function dayLabel(day: string, today: string): string {
  if (day === today) return 'Today';
  const start = startOfWatDay(day);
  return watDay(after(start, DAY_MS)) === today ? 'Yesterday' : formatDay(start);
}

/** For a row under no heading: the time if it was today, and otherwise the day. */
export function whenOf(moment: string, today: string): string {
  const day = watDay(new Date(moment));
  return day === today ? formatClock(moment) : dayLabel(day, today);
}

// Each new page regroups the whole list, so a row's day is worked out only once.
const knownDays = new WeakMap<Dated, string>();

function dayOf(item: Dated): string {
  const day = knownDays.get(item) ?? watDay(new Date(item.createdAt));
  knownDays.set(item, day);
  return day;
}

/** Items, newest first, each day's behind its heading. */
export function dayRows<Item extends Dated>(items: Item[], today: string): DayRow<Item>[] {
  const days = new Map<string, Item[]>();
  for (const item of items) {
    const key = dayOf(item);
    if (!days.get(key)?.push(item)) days.set(key, [item]);
  }
  return Array.from(days).flatMap(([key, ofDay], index) => [
    { key, label: dayLabel(key, today), items: ofDay, isOldest: index === days.size - 1 },
    ...ofDay.map((item, at) => ({
      key: item.id,
      item,
      isFirst: at === 0,
      isLast: at === ofDay.length - 1,
    })),
  ]);
}
