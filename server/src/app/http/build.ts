import addressLimit from '@fastify/rate-limit';
import { MINUTE_MS, SECOND_MS } from '@money-transfer/core/common/time';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { requireSession } from '../../identity/auth/session';
import { serveMetrics } from '../../operator/metrics';
import type { Api } from '../../platform/http/api';
import { answerError, BODY_LIMIT_BYTES } from '../../platform/http/errors';
import { honourIdempotencyKeys } from '../../platform/idempotency';
import { nestingProblem } from '../../platform/http/nesting';
import { notFound, tooFast } from '../../platform/http/refusal';
import { serve } from '../../platform/http/serve';
import type { Services } from '../services';
import { createAddressCounts } from './address-counts';
import { checkHealth } from './health';
import { createGates } from './overload';
import { serveReference } from './reference';
import { serveWebApp } from './web-app';

// Loose, because a carrier puts thousands of people behind one address.
const REQUESTS_PER_ADDRESS_A_MINUTE = 30_000;

function createFastify({ log, settings }: Services): Api {
  const api: Api = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    childLoggerFactory: (logger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30 * SECOND_MS,
    // Node's own values would let a silent sender stay three times as long.
    http: { headersTimeout: 20 * SECOND_MS, connectionsCheckingInterval: 2 * SECOND_MS },
    trustProxy: settings.trustedProxies,
    frameworkErrors: answerError,
  }).withTypeProvider();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => Promise.reject(notFound('page')));

  // Many clients label even an empty body as JSON.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      parseJson(request, body || '{}', (error, value) =>
        done(error ?? nestingProblem(value), value),
      ),
  );

  api.addHook('onRequest', ({ socket }, reply, done) => {
    // A socket knows its address after a hang-up only if it was asked before. Rate limits need it.
    if (!socket.remoteAddress) return void socket.destroy();
    reply.header('cache-control', 'no-store');
    done();
  });
  // The route's pattern is logged, never the URL: queries hold account and phone numbers.
  api.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) });
    done();
  });
  return api;
}

export async function buildApi(
  services: Services,
  addressCounts = createAddressCounts(),
): Promise<Api> {
  const { settings, features } = services;
  const api = createFastify(services);

  const isProduction = settings.mode === 'production';
  // Built once. Fastify's own plugin for it builds every header again on each request.
  const secureHeaders = helmet({
    // The demo is plain HTTP, also to a phone on the same network.
    strictTransportSecurity: isProduction,
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: isProduction ? [] : null } },
  });
  api.addHook('onRequest', (request, reply, done) =>
    secureHeaders(request.raw, reply.raw, () => done()),
  );
  await api.register(addressLimit, {
    max: REQUESTS_PER_ADDRESS_A_MINUTE,
    timeWindow: MINUTE_MS,
    store: addressCounts.Store,
    errorResponseBuilder: (_request, { ttl }) => tooFast(ttl),
  });
  honourIdempotencyKeys(api, services);
  await serveReference(api);
  serve(api, 'GET /health', () => checkHealth(services));
  serve(api, 'GET /business', async () => services.business);

  const gates = createGates();
  await api.register(async (open: Api) => {
    // Once the body is in, so that slow senders, who may be anyone, hold no place.
    open.addHook('preValidation', gates.open);
    for (const { openRoutes } of features) {
      if (openRoutes) await open.register(async (scope: Api) => openRoutes(scope, services));
    }
  });
  await api.register(async (scope: Api) => {
    scope.addHook('onRequest', gates.signedIn);
    requireSession(scope, services);
    for (const feature of features) await feature.routes?.(scope, services);
  });

  if (settings.metrics) await serveMetrics(api, services, settings.metrics);

  const { appDirectory } = settings;
  if (appDirectory && !isProduction) {
    await api.register((scope: Api) => serveWebApp(scope, appDirectory, settings));
  }
  return api;
}
