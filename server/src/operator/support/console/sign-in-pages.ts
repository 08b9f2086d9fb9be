import type { CookieSerializeOptions } from '@fastify/cookie';
import { digitsReader, readEmail, readPassword } from '@money-transfer/core/common/fields';
import { MINUTE_MS } from '@money-transfer/core/common/time';
import { renderSVG } from 'uqr';
import { z } from 'zod';
import type { Api } from '../../../platform/http/api';
import { refused } from '../../../platform/http/refusal';
import type { Deps } from '../../../platform/platform';
import { rateLimit } from '../../../platform/rate-limits';
import { signedInAgent, signOut } from '../agent-sessions';
import type { Agent } from '../agents';
import { enrolmentLink } from '../authenticators';
import { finishSignIn, readSecondStep, startSignIn } from '../second-step';
import { readField, showFormAgain } from './forms';
import { render } from './render';

declare module 'fastify' {
  interface FastifyRequest {
    agent: Agent;
  }
}

const COOKIE = 'agent';
const STEP_COOKIE = 'second-step';
const SIGN_IN_PAGE = '/console/sign-in';

const SignInForm = z.object({ email: z.string(), password: z.string() });
const CodeForm = z.object({ code: z.string() });
const readCode = digitsReader('code', 6);

const limitAddress = rateLimit({ name: 'console-sign-in', max: 30, windowMs: MINUTE_MS });
const limitCodes = rateLimit({ name: 'console-code', max: 30, windowMs: MINUTE_MS });
const limitAgent = rateLimit({ name: 'console', max: 300, windowMs: MINUTE_MS });

export const cookieOptions = ({ mode }: Deps<'mode'>): CookieSerializeOptions => ({
  path: '/console',
  httpOnly: true,
  sameSite: 'lax',
  secure: mode === 'production',
});

type SignInDeps = Deps<'db' | 'keys' | 'clock' | 'mode' | 'business'>;

/** What the page for the code shows. Undefined once the sign-in has lapsed. */
async function codePage(deps: SignInDeps, token?: string): Promise<object | undefined> {
  const step = await readSecondStep(deps, token);
  if (!step?.newSecret) return step;
  const link = enrolmentLink(step.newSecret, `${deps.business.name} support`, step.email);
  return { ...step, qrCode: renderSVG(link, { border: 4 }) };
}

export function signInPages(scope: Api, deps: SignInDeps): void {
  scope.get('/sign-in', (_request, reply) => render(reply, 'sign-in', { email: '' }));

  scope.post('/sign-in', { schema: { body: SignInForm } }, async ({ ip, body }, reply) => {
    try {
      await limitAddress(deps, ip);
      const email = readField('email', readEmail(body.email));
      const password = readField('password', readPassword(body.password.trim()));
      reply.setCookie(STEP_COOKIE, await startSignIn(deps, email, password), cookieOptions(deps));
      return reply.redirect('/console/code', 303);
    } catch (error) {
      return showFormAgain(reply, error, 'sign-in', { email: body.email });
    }
  });

  scope.get('/code', async ({ cookies }, reply) => {
    const page = await codePage(deps, cookies[STEP_COOKIE]);
    return page ? render(reply, 'code', page) : reply.redirect(SIGN_IN_PAGE, 303);
  });

  scope.post('/code', { schema: { body: CodeForm } }, async ({ ip, body, cookies }, reply) => {
    try {
      await limitCodes(deps, ip);
      const code = readField('code', readCode(body.code));
      const token = await finishSignIn(deps, code, cookies[STEP_COOKIE]);
      if (!token) throw refused('lapsed', 'That sign-in has lapsed. Sign in again.');
      return reply
        .clearCookie(STEP_COOKIE, cookieOptions(deps))
        .setCookie(COOKIE, token, cookieOptions(deps))
        .redirect('/console', 303);
    } catch (error) {
      const page = await codePage(deps, cookies[STEP_COOKIE]);
      return showFormAgain(reply, error, page ? 'code' : 'sign-in', page ?? { email: '' });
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
