// How real billers and networks misbehave. All of it is off until a control turns it on.
import { DELIVERED, PROCESSING } from '@money-transfer/core/partners/orders';
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { z } from 'zod';
import { Refusal } from '../http';
import type { SandboxContext } from '../module';
import type { OrderOf, Outcome } from '../orders/book';

const REPEAT_WINDOW_MS = 30 * SECOND_MS;
const QUERY_EMBARGO_MS = 2 * MINUTE_MS;
const QUERIES_PER_MINUTE = 2;

const Condition = z.enum(['ok', 'slow', 'stuck', 'failing', 'silent', 'reversing', 'no_float']);

const Quirks = z.strictObject({
  mtn: Condition,
  airtel: Condition,
  glo: Condition,
  '9mobile': Condition,
  repeats: z.enum(['ok', 'refused']),
  queries: z.enum(['ok', 'refused_early', 'capped']),
  delayMs: z
    .int()
    .min(0)
    .max(60 * MINUTE_MS)
    .describe('Until a delayed outcome follows.'),
});
type Quirks = z.infer<typeof Quirks>;

const NONE: Quirks = {
  mtn: 'ok',
  airtel: 'ok',
  glo: 'ok',
  '9mobile': 'ok',
  repeats: 'ok',
  queries: 'ok',
  delayMs: 15 * SECOND_MS,
};

function outcomeUnder(condition: z.infer<typeof Condition>, afterMs: number): Outcome {
  const changing = (code: string, laterCode: string): Outcome => ({
    code,
    later: { afterMs, outcome: { code: laterCode } },
  });
  return {
    ok: { code: DELIVERED },
    slow: changing(PROCESSING, DELIVERED),
    stuck: { code: PROCESSING },
    failing: { code: 'provider_down' },
    // The word sounds like success, and means that the network never answered.
    silent: changing('completed', 'cancelled'),
    reversing: changing(DELIVERED, 'reversed'),
    no_float: { code: 'float_exhausted' },
  }[condition];
}

export interface Biller {
  fulfil(order: OrderOf<'airtime' | 'data'>): Outcome;
  reset(): void;
}

export function playQuirks({ app, store, clock, queryGuards }: SandboxContext): Biller {
  const saved = store.map<Quirks>('top-up-quirks');
  const quirks = (): Quirks => saved.get('now') ?? NONE;
  // Filled only while the quirk that reads it is on.
  const lastSales = new Map<string, { id: string; atMs: number }>();
  const asked = new Map<string, { takenAtMs: number; answeredAtMs: number[] }>();

  app.get('/control/top-ups', quirks);
  app.post('/control/top-ups', { schema: { body: Quirks.partial() } }, ({ body }) => {
    saved.set('now', { ...quirks(), ...body });
    return quirks();
  });

  function refusesQuery(id: string): boolean {
    const { queries } = quirks();
    const order = asked.get(id);
    if (!order || queries === 'ok') return false;
    const nowMs = clock.now().getTime();
    if (queries === 'refused_early') return nowMs - order.takenAtMs < QUERY_EMBARGO_MS;
    order.answeredAtMs = order.answeredAtMs.filter((atMs) => nowMs - atMs < MINUTE_MS);
    if (order.answeredAtMs.length >= QUERIES_PER_MINUTE) return true;
    order.answeredAtMs.push(nowMs);
    return false;
  }

  queryGuards.push((id) => {
    if (refusesQuery(id)) throw new Refusal(429, 'too_soon', 'Ask again later.');
  });

  return {
    fulfil({ id, type, phone, network }) {
      const { repeats, queries, delayMs, [network]: condition } = quirks();
      const nowMs = clock.now().getTime();
      if (queries !== 'ok' && !asked.has(id)) asked.set(id, { takenAtMs: nowMs, answeredAtMs: [] });
      if (repeats === 'refused') {
        const service = `${type} ${network} ${phone}`;
        const last = lastSales.get(service);
        if (last && last.id !== id && nowMs - last.atMs < REPEAT_WINDOW_MS) {
          return { code: 'repeated_too_soon' };
        }
        lastSales.set(service, { id, atMs: nowMs });
      }
      return outcomeUnder(condition, delayMs);
    },
    reset() {
      saved.delete('now');
      lastSales.clear();
      asked.clear();
    },
  };
}
