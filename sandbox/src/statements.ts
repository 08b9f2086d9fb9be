import { isDeepStrictEqual } from 'node:util';
import { lineKeyOf, type CheckedNotice } from '@money-transfer/bridge/notices/kinds';
import type { Clock } from '@money-transfer/core/common/time';
import { ORDER_PARTNERS, type OrderPartner } from '@money-transfer/core/partners/common';
import { StatementQuery } from '@money-transfer/core/partners/statements';
import { z } from 'zod';
import type { App } from './http';
import type { Store } from './store/store';

export interface Statements {
  /** A line has the shape of its notice. Recording it again changes the line, which a later day lists too. */
  record(partner: OrderPartner, line: CheckedNotice, key?: string): void;
}

interface Entry {
  partner: OrderPartner;
  takenAtMs: number;
  changedAtMs?: number;
  line: object;
}

const PAGE_SIZE = 1000;

const querystring = StatementQuery.extend({ cursor: z.coerce.number().int().min(0).default(0) });

export function serveStatements(app: App, store: Store, clock: Clock): Statements {
  const saved = store.map<Entry>('statements');
  // A cursor is a position in this list, so reading a whole statement walks it once.
  const entries = [...saved.values()];

  for (const partner of ORDER_PARTNERS) {
    app.get(`/${partner}/statement`, { schema: { querystring } }, ({ query }) => {
      const [fromMs, toMs] = [Date.parse(query.from), Date.parse(query.to)];
      const isInRange = (atMs = NaN): boolean => atMs >= fromMs && atMs < toMs;
      const items: object[] = [];
      let position = query.cursor;
      for (; position < entries.length && items.length < PAGE_SIZE; position++) {
        const entry = entries[position];
        if (entry?.partner === partner && [entry.takenAtMs, entry.changedAtMs].some(isInRange)) {
          items.push(entry.line);
        }
      }
      return { items, nextCursor: position < entries.length ? String(position) : null };
    });
  }

  return {
    record(partner, line, key = lineKeyOf(line)) {
      const known = saved.get(`${partner}/${key}`);
      const nowMs = clock.now().getTime();
      const entry = known ?? { partner, takenAtMs: nowMs, line };
      if (known && !isDeepStrictEqual(known.line, line))
        Object.assign(entry, { line, changedAtMs: nowMs });
      saved.set(`${partner}/${key}`, entry);
      if (!known) entries.push(entry);
    },
  };
}
