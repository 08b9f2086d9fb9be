// Stores the reply to each request that carries an `Idempotency-Key`, for a client that loses it.
import { hash } from 'node:crypto';
import { IdempotencyHeaders, type RequestOutcome } from '@money-transfer/core/common/idempotency';
import type { Route, RouteTable } from '@money-transfer/core/common/route';
import { STORED_REPLY_LIFE_MS } from '@money-transfer/core/common/rules';
import { after, MINUTE_MS } from '@money-transfer/core/common/time';
import { ROUTES } from '@money-transfer/core/routes';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { statement } from './db/statement';
import type { Feature } from './feature';
import { expiry } from './jobs/expiry';
import type { Platform } from './platform';
import { rateLimit } from './rate-limits';
import type { Api } from './http/api';
import { Refusal, referenceReused } from './http/refusal';
import { serve } from './http/serve';

/** A request with no reply by now was cut short, perhaps after its commit. */
const LONGEST_REQUEST_MS = MINUTE_MS;

interface StoredRequest {
  /**
   * A hash of the method and path, or null when the key was cancelled unused. The body is left out:
   * comparing it would let whoever holds a key test PINs without being counted.
   */
  target: string | null;
  sealedReply: string | null;
  createdAt: Date;
}

const insertKey = statement(`
  INSERT INTO idempotency_keys (key_hash, target, created_at) VALUES ($1, $2, $3)
  ON CONFLICT DO NOTHING RETURNING 1`);
const selectKey = statement<StoredRequest>(
  'SELECT target, sealed_reply, created_at FROM idempotency_keys WHERE key_hash = $1',
);
const storeReply = statement('UPDATE idempotency_keys SET sealed_reply = $2 WHERE key_hash = $1');

// Anyone can make these rows, where a signed-in user has a limit already.
const limitAddress = rateLimit({ name: 'idempotency-keys', max: 1_200, windowMs: MINUTE_MS });

const digest = (text: string): string => hash('sha256', text, 'base64url');

/** Takes the key, or gives the request that has it. The primary key settles every race. */
async function claim(
  { db, clock }: Platform,
  key: string,
  target: string | null,
): Promise<StoredRequest | undefined> {
  if ((await insertKey(db, digest(key), target, clock.now())).length > 0) return undefined;
  return (await selectKey(db, digest(key)))[0];
}

function outcomeOf({ keys, clock }: Platform, key: string, stored?: StoredRequest): RequestOutcome {
  if (!stored?.target) return { state: 'not_received' };
  if (stored.sealedReply) {
    return keys.open<RequestOutcome>(`reply:${key}`, stored.sealedReply) ?? { state: 'unknown' };
  }
  const isRecent = clock.now() < after(stored.createdAt, LONGEST_REQUEST_MS);
  return { state: isRecent ? 'in_progress' : 'unknown' };
}

function answerRepeat(outcome: RequestOutcome, reply: FastifyReply): void {
  if (outcome.state === 'answered') return void reply.code(outcome.status).send(outcome.body);
  reply.send(
    outcome.state === 'not_received'
      ? new Refusal(
          409,
          'request_cancelled',
          'That request came too late, and changed nothing. Try again.',
        )
      : new Refusal(
          503,
          'outcome_unknown',
          'We have that request, and no answer to it yet. Check again in a moment.',
        ),
  );
}

/** Gives every declared route its `Idempotency-Key`, but for reads and those that are `keyless`. */
export function honourIdempotencyKeys(api: Api, deps: Platform): void {
  const claimedKeys = new WeakMap<FastifyRequest, string>();

  /** What became of the request that this one repeats. Undefined when it is the first. */
  async function earlierOutcome(
    { access }: Route,
    request: FastifyRequest,
  ): Promise<RequestOutcome | undefined> {
    const key = request.headers['idempotency-key'];
    if (typeof key !== 'string') return undefined;
    if (access === 'public') await limitAddress(deps, request.ip);
    const target = digest(`${request.method} ${request.url}`);
    const earlier = await claim(deps, key, target);
    if (!earlier) return void claimedKeys.set(request, key);
    if (earlier.target && earlier.target !== target) throw referenceReused('request');
    return outcomeOf(deps, key, earlier);
  }

  async function onSend(
    request: FastifyRequest,
    reply: FastifyReply,
    json: unknown,
  ): Promise<void> {
    const key = claimedKeys.get(request);
    if (!key) return;
    const outcome = { state: 'answered', status: reply.statusCode, body: JSON.parse(String(json)) };
    // The change is made, so its reply goes out even when it cannot be stored.
    await storeReply(deps.db, digest(key), deps.keys.seal(`reply:${key}`, outcome)).catch(
      (error: unknown) => deps.log.error({ err: error }, 'reply not stored'),
    );
  }

  api.addHook('onRoute', (options) => {
    const route = (ROUTES as RouteTable)[`${options.method} ${options.url}` as keyof RouteTable];
    if (!route || route.keyless || options.method === 'GET') return;
    options.schema = { ...options.schema, headers: IdempotencyHeaders };
    // After the caller and the input have passed, so that a refusal for either uses up no key.
    options.preHandler = (request, reply, proceed) =>
      void earlierOutcome(route, request).then(
        (outcome) => (outcome ? answerRepeat(outcome, reply) : proceed()),
        proceed,
      );
    options.onSend = onSend;
  });
}

export const idempotency: Feature = {
  migrations: {
    '140-idempotency-keys': `
      CREATE TABLE idempotency_keys (
        key_hash text PRIMARY KEY,
        target text,
        sealed_reply text,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX idempotency_keys_age ON idempotency_keys (created_at);`,
  },

  openRoutes(api, deps) {
    serve(api, 'POST /requests/outcome', async ({ ip, body: { idempotencyKey: key } }) => {
      await limitAddress(deps, ip);
      return outcomeOf(deps, key, await claim(deps, key, null));
    });
  },

  jobs: [expiry({ table: 'idempotency_keys', since: 'created_at', keepMs: STORED_REPLY_LIFE_MS })],
};
