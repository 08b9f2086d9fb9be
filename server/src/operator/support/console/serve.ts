import { fileURLToPath } from 'node:url';
import cookies from '@fastify/cookie';
import csrf from '@fastify/csrf-protection';
import forms from '@fastify/formbody';
import files from '@fastify/static';
import type { Problem } from '@money-transfer/core/common/api';
import { BRAND_ASSETS } from '@money-transfer/core/web/brand';
import type { FastifyError } from 'fastify';
import type { Api } from '../../../platform/http/api';
import { HTML, SCRIPTLESS_POLICY } from '../../../platform/http/pages';
import { notFound, Refusal } from '../../../platform/http/refusal';
import type { Platform } from '../../../platform/platform';
import { disputePages } from './dispute-pages';
import { flagPages } from './flag-pages';
import { lookupPages } from './lookup-pages';
import { fillTemplate } from './render';
import { reportPages } from './report-pages';
import { cookieOptions, requireAgent, signInPages } from './sign-in-pages';
import { ticketPages } from './ticket-pages';

const PUBLIC_FOLDER = fileURLToPath(new URL('./assets/public', import.meta.url));

/** Refusals are decided as on every other route, and then shown as a page. */
function showProblemsAsPages(scope: Api): void {
  scope.setNotFoundHandler(() => Promise.reject(notFound('page')));
  scope.setErrorHandler((error: FastifyError) => {
    if (!error.code?.startsWith('FST_CSRF')) throw error;
    throw new Refusal(
      403,
      'stale_form',
      'That form has expired. Go back, reload it and try again.',
    );
  });
  scope.addHook('onSend', async (_request, reply, payload) => {
    reply.header('content-security-policy', SCRIPTLESS_POLICY);
    if (!String(reply.getHeader('content-type')).includes('json')) return payload;
    reply.type(HTML);
    return fillTemplate('problem', JSON.parse(String(payload)) as Problem);
  });
}

async function servePages(scope: Api, deps: Platform): Promise<void> {
  await scope.register(cookies);
  await scope.register(forms);
  await scope.register(csrf, { cookieOpts: cookieOptions(deps), logLevel: 'debug' });
  showProblemsAsPages(scope);
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
    if (route.method === 'POST') route.preValidation = scope.csrfProtection;
  });

  signInPages(scope, deps);
  await scope.register(async (inside: Api) => {
    requireAgent(inside, deps);
    ticketPages(inside, deps);
    lookupPages(inside, deps);
    disputePages(inside, deps);
    flagPages(inside, deps);
    reportPages(inside, deps);
  });
}

/** The agents' console: plain pages and forms under /console. */
export async function serveConsole(api: Api, deps: Platform): Promise<void> {
  const root = [PUBLIC_FOLDER, fileURLToPath(BRAND_ASSETS)];
  await api.register(files, { root, prefix: '/console/static', wildcard: false });
  await api.register((scope: Api) => servePages(scope, deps), { prefix: '/console' });
}
