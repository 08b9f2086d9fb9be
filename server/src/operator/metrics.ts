import cluster from 'node:cluster';
import { watDay } from '@money-transfer/core/common/time';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import { AggregatorRegistry, collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import { signUpSmsThisHour } from '../identity/auth/sign-up-budget';
import type { IdentityDeps } from '../identity/deps';
import type { MoneyDeps } from '../money/deps';
import { expectedWaitMs } from '../money/payments/backlog';
import { lanesOf } from '../money/payments/lanes';
import type { Api } from '../platform/http/api';

function buildRegistry(deps: IdentityDeps & MoneyDeps): Registry {
  const { db, clock, partners } = deps;
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  /** Read from the database at each scrape, so every node gives the same answer. */
  function gauge(
    name: string,
    help: string,
    label: string,
    query: (now: Date) => RawBuilder<unknown>,
  ): void {
    new Gauge({
      name: `money_transfer_${name}`,
      help,
      labelNames: [label],
      aggregator: 'max',
      registers,
      async collect() {
        const { rows } = await sql<{ label: string; value: number }>`
          SELECT * FROM (${query(clock.now())}) AS reading (label, value)`.execute(db);
        this.reset();
        for (const row of rows) this.set({ [label]: row.label }, row.value);
      },
    });
  }

  gauge(
    'pending_payments',
    'Payments that wait for an outcome.',
    'lane',
    () => sql`SELECT lane, count(*) FROM orders GROUP BY 1`,
  );
  gauge(
    'oldest_pending_seconds',
    'The age of the oldest pending payment.',
    'lane',
    (now) => sql`SELECT lane, extract(epoch FROM ${now} - min(created_at)) FROM orders GROUP BY 1`,
  );
  gauge(
    'oldest_undelivered_alert_seconds',
    'The age of the oldest alert whose push or SMS has not gone out yet.',
    'lane',
    (now) => sql`
      SELECT lane, extract(epoch FROM ${now} - min((SELECT created_at FROM alerts WHERE id = alert_id)))
      FROM alert_deliveries GROUP BY 1`,
  );
  gauge(
    'open_flags',
    'Flagged items that wait for the operator.',
    'kind',
    () => sql`SELECT kind, count(*) FROM flags WHERE resolved_at IS NULL GROUP BY 1`,
  );
  gauge(
    'float_kobo',
    'The balance that each partner last told today.',
    'partner',
    (now) => sql`SELECT partner, balance_kobo FROM floats WHERE day = ${watDay(now)}`,
  );

  new Gauge({
    name: 'money_transfer_sign_up_sms',
    help: 'SMS sent for sign-ups in this clock hour, and their budget.',
    labelNames: ['figure'],
    aggregator: 'max',
    registers,
    async collect() {
      this.set({ figure: 'sent' }, await signUpSmsThisHour(deps));
      this.set({ figure: 'budget' }, deps.signUpBudget.smsPerHour);
    },
  });

  new Gauge({
    name: 'money_transfer_lane_wait_seconds',
    help: 'How long this node expects a new payment to wait before it is sent.',
    labelNames: ['lane'],
    aggregator: 'max',
    registers,
    collect() {
      for (const lane of lanesOf(deps)) this.set({ lane }, expectedWaitMs(deps, lane) / 1000);
    },
  });

  new Counter({
    name: 'money_transfer_partner_errors_total',
    help: "This node's calls to a partner that got no usable reply.",
    labelNames: ['partner'],
    registers,
    collect() {
      this.reset();
      for (const [partner, count] of partners.failures) this.inc({ partner }, count);
    },
  });
  return registry;
}

interface Address {
  host: string;
  port: number;
}

async function serveText(address: Address, read: () => Promise<string>): Promise<FastifyInstance> {
  const exporter = Fastify().get('/metrics', async (_request, reply) =>
    reply.type(Registry.PROMETHEUS_CONTENT_TYPE).send(await read()),
  );
  await exporter.listen(address);
  return exporter;
}

/** Serves /metrics on a port of its own while the API runs. A worker gives its own to its supervisor. */
export async function serveMetrics(
  api: Api,
  deps: IdentityDeps & MoneyDeps,
  address: Address,
): Promise<void> {
  const registry = buildRegistry(deps);
  if (cluster.isWorker) return AggregatorRegistry.setRegistries(registry);
  const exporter = await serveText(address, () => registry.metrics());
  api.addHook('onClose', () => exporter.close());
}

/** Making the registry is what has a worker answer its supervisor's scrapes. */
export const answerScrapes = (): void => void new AggregatorRegistry();

/** The whole node's figures: counts and memory are added up over its processes. */
export function serveClusterMetrics(address: Address): Promise<FastifyInstance> {
  const registry = new AggregatorRegistry();
  return serveText(address, () => registry.clusterMetrics());
}
