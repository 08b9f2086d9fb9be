import { isDeepStrictEqual } from 'node:util';
import type { Clock } from '@money-transfer/core/common/time';
import { MAX_STATEMENT_LINES } from '@money-transfer/core/partners/statements';
import type { Store } from './store';

export interface StatementBook {
  /** Inside a change. A line that changes is listed on that day too. False when it is no news. */
  record(key: string, line: object): boolean;
  /** Inside a change. */
  strike(key: string): void;
  page(
    range: { from: Date; to: Date },
    cursor?: string,
  ): { items: object[]; nextCursor: string | null };
}

interface Entry {
  line: object;
  timesMs: number[];
}

type Position = [atMs: number, key: string];

const CURSOR = /^(\d{1,15})\.([\w-]{1,400})$/;
export const isCursor = (text: string): boolean => CURSOR.test(text);

const cursorAt = ([atMs, key]: Position): string =>
  `${atMs}.${Buffer.from(key).toString('base64url')}`;

function positionOf(cursor: string): Position {
  const [, atMs, key = ''] = CURSOR.exec(cursor) ?? [];
  return [Number(atMs), Buffer.from(key, 'base64url').toString()];
}

export function openStatementBook(store: Store, clock: Clock): StatementBook {
  const entries = store.table<Entry>('lines');
  const byTime = store.table<true, Position>('lines-by-time');

  return {
    record(key, told) {
      // As it will be read back, without its undefined fields.
      const line = JSON.parse(JSON.stringify(told)) as object;
      const known = entries.get(key);
      if (isDeepStrictEqual(known?.line, line)) return false;
      const nowMs = clock.now().getTime();
      entries.put(key, { line, timesMs: [...(known?.timesMs ?? []), nowMs] });
      byTime.put([nowMs, key], true);
      return true;
    },
    strike(key) {
      for (const atMs of entries.get(key)?.timesMs ?? []) byTime.remove([atMs, key]);
      entries.remove(key);
    },
    page({ from, to }, cursor) {
      const [fromMs, toMs] = [from.getTime(), to.getTime()];
      const positions = byTime.keys({
        start: cursor ? positionOf(cursor) : [fromMs, ''],
        end: [toMs, ''],
        limit: MAX_STATEMENT_LINES + 1,
      });
      const items = positions.slice(0, MAX_STATEMENT_LINES).flatMap(([atMs, key]) => {
        const entry = entries.get(key);
        // A line that changed twice in the range is listed once.
        return entry?.timesMs.find((timeMs) => timeMs >= fromMs && timeMs < toMs) === atMs
          ? entry.line
          : [];
      });
      const next = positions[MAX_STATEMENT_LINES];
      return { items, nextCursor: next ? cursorAt(next) : null };
    },
  };
}
