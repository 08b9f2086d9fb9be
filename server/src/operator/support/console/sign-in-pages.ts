import type { CookieSerializeOptions } from '@fastify/cookie';
import { readEmail, readPassword } from '@money-transfer/core/common/fields';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { z } from 'zod';
import type { Api } from '../../../platform/http/api';
import type { Deps } from '../../../platform/platform';
import { rateLimit } from '../../../platform/rate-limits';
import { signedInAgent, signIn, signOut } from '../agent-sessions';
import type { Agent } from '../agents';
import { readField, showFormAgain } from './forms';
import { render } from './render';

declare module 'fastify' {
  interface FastifyRequest {
    agent: Agent;
  }
}

const COOKIE = 'agent';
const SIGN_IN_PAGE = '/console/sign-in';

const SignInForm = z.object({ email: z.string(), password: z.string() });

const limitAddress = rateLimit({ name: 'console-sign-in', max: 30, windowMs: MINUTE_MS });
const limitAgent = rateLimit({ name: 'console', max: 300, windowMs: MINUTE_MS });

export const cookieOptions = ({ mode }: Deps<'mode'>): CookieSerializeOptions => ({
  path: '/console',
  httpOnly: true,
  sameSite: 'lax',
  secure: mode === 'production',
});

export function signInPages(scope: Api, deps: Deps<'db' | 'keys' | 'clock' | 'mode'>): void {
  scope.get('/sign-in', (_request, reply) => render(reply, 'sign-in', { email: '' }));

  scope.post('/sign-in', { schema: { body: SignInForm } }, async ({ ip, body }, reply) => {
    try {
      await limitAddress(deps, ip);
      const email = readField('email', readEmail(body.email));
      const password = readField('password', readPassword(body.password.trim()));
      reply.setCookie(COOKIE, await signIn(deps, email, password), cookieOptions(deps));
      return reply.redirect('/console', 303);
    } catch (error) {
      return showFormAgain(reply, error, 'sign-in', { email: body.email });
    }
  });

  scope.post('/sign-out', async ({ cookies }, reply) => {
    await signOut(deps, cookies[COOKIE]);
    return reply.clearCookie(COOKIE, cookieOptions(deps)).redirect(SIGN_IN_PAGE, 303);
  });
}

/** Opens every page in this scope to signed-in agents only. */
export function requireAgent(scope: Api, deps: Deps<'db' | 'keys' | 'clock'>): void {
  scope.decorateRequest('agent');
  scope.addHook('onRequest', async (request, reply) => {
    const agent = await signedInAgent(deps, request.cookies[COOKIE]);
    if (!agent) return reply.redirect(SIGN_IN_PAGE, 303);
    await limitAgent(deps, agent.id);
    request.agent = agent;
  });
}
