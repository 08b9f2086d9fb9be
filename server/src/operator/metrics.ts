import { watDay } from '@money-transfer/core/common/time';
import Fastify from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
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

/** Serves /metrics on a port of its own, for as long as the API runs. */
export async function serveMetrics(
  api: Api,
  deps: IdentityDeps & MoneyDeps,
  address: { host: string; port: number },
): Promise<void> {
  const registry = buildRegistry(deps);
  const exporter = Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await exporter.listen(address);
  api.addHook('onClose', () => exporter.close());
}
