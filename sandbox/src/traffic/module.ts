// A partner's bad hour: an allowance of calls, slow answers, or none at all.
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import { PARTNERS, type PartnerName } from '@money-transfer/core/partners/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { outage, Refusal } from '../http';
import type { SandboxModule } from '../module';
import { createLimiter, type Limiter } from './limiter';

const Shape = z.strictObject({
  callsPerSecond: z.number().min(0).max(100_000).describe('0 is no limit.'),
  limiter: z.enum(['window', 'bucket']),
  spanMs: z
    .int()
    .min(1)
    .max(60 * MINUTE_MS)
    .describe("A window's length, or how long an empty bucket takes to fill."),
  retryAfter: z.enum(['seconds', 'date', 'none']),
  delayMs: z.int().min(0).max(MINUTE_MS).describe('How long each answer takes.'),
  down: z.boolean().describe('Answers every call 503.'),
});
type Shape = z.infer<typeof Shape>;

const Partner = z.object({ partner: z.enum(PARTNERS).default('biller') });

const AT_EASE: Shape = {
  callsPerSecond: 0,
  limiter: 'window',
  spanMs: SECOND_MS,
  retryAfter: 'seconds',
  delayMs: 0,
  down: false,
};

/** Since the partner's shape last changed. */
interface Meter {
  limiter?: Limiter;
  counts: Record<'taken' | 'refused' | 'orders' | 'queries' | 'mostOpen', number>;
  open: number;
}

export type TrafficReport = Shape & Meter['counts'];

function askToWait(reply: FastifyReply, { retryAfter }: Shape, now: Date, waitMs: number): void {
  const roundedUp = (ms: number): number => Math.ceil(ms / SECOND_MS);
  reply.header('date', now.toUTCString());
  if (retryAfter === 'seconds') reply.header('retry-after', roundedUp(waitMs));
  if (retryAfter === 'date') {
    reply.header('retry-after', new Date(roundedUp(+now + waitMs) * SECOND_MS).toUTCString());
  }
}

export const traffic: SandboxModule = ({ app, store, clock, timers, page }) => {
  const shapes = store.map<Shape>('traffic');
  const meters = new Map<string, Meter>();

  function meterOf(partner: string, shape: Shape): Meter {
    const meter = meters.get(partner) ?? {
      limiter: shape.callsPerSecond > 0 ? createLimiter(shape) : undefined,
      counts: { taken: 0, refused: 0, orders: 0, queries: 0, mostOpen: 0 },
      open: 0,
    };
    meters.set(partner, meter);
    return meter;
  }

  function reportOf(partner: PartnerName): TrafficReport {
    const shape = shapes.get(partner) ?? AT_EASE;
    return { ...shape, ...meterOf(partner, shape).counts };
  }

  app.addHook('onRequest', ({ routeOptions: { url = '' } }, reply, done) => {
    const [, partner = '', resource, id] = url.split('/');
    const shape = shapes.get(partner);
    if (!shape) return done();
    const meter = meterOf(partner, shape);
    const { counts } = meter;
    const now = clock.now();
    const waitMs = meter.limiter?.(now.getTime()) ?? 0;
    if (shape.down || waitMs > 0) counts.refused += 1;
    if (shape.down) return done(outage());
    if (waitMs > 0) {
      askToWait(reply, shape, now, waitMs);
      return done(new Refusal(429, 'too_fast', 'That is over the allowance.'));
    }

    counts.taken += 1;
    if (resource === 'orders') counts[id ? 'queries' : 'orders'] += 1;
    counts.mostOpen = Math.max(counts.mostOpen, (meter.open += 1));
    reply.raw.once('close', () => (meter.open -= 1));
    if (shape.delayMs > 0) timers.after(shape.delayMs, done);
    else done();
  });

  app.get('/control/traffic', { schema: { querystring: Partner } }, ({ query }) =>
    reportOf(query.partner),
  );

  const Change = Shape.partial().extend(Partner.shape);
  app.post('/control/traffic', { schema: { body: Change } }, ({ body: { partner, ...change } }) => {
    shapes.set(partner, { ...(shapes.get(partner) ?? AT_EASE), ...change });
    meters.delete(partner);
    return reportOf(partner);
  });

  app.post('/control/traffic/reset', () => {
    for (const partner of PARTNERS) shapes.delete(partner);
    meters.clear();
    return {};
  });

  page.addPanel({
    name: 'traffic',
    title: 'Busy, slow and dead partners',
    assets: new URL('./assets/', import.meta.url),
  });
};
