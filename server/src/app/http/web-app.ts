import fastifyStatic from '@fastify/static';
import type { Settings } from '../settings';
import type { Api } from '../../platform/http/api';

/** Serves the app's web build at /app, and lets the sandbox's page frame it. */
export async function serveWebApp(api: Api, root: string, settings: Settings): Promise<void> {
  const sandbox = new URL(settings.partners.bank.url);
  const policy = [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self' data:",
    `frame-ancestors 'self' ${sandbox.origin} http://localhost:${sandbox.port}`,
  ].join('; ');

  api.addHook('onSend', async (request, reply) => {
    reply.raw.removeHeader('x-frame-options');
    reply.header('content-security-policy', policy);
    // Expo puts a hash of the content in these files' names.
    const hashed = /^\/app\/(_expo|assets)\//.test(request.url) && reply.statusCode < 400;
    reply.header('cache-control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
  });
  await api.register(fastifyStatic, { root, prefix: '/app', redirect: true, preCompressed: true });
  api.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
}
