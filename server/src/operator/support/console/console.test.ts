import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { AGENT_PASSWORD, consoleBrowser, newAgent, signedInAgent } from '../../../../test/agents';
import { ok, sharedWorld } from '../../../../test/harness';
import { raiseFlag } from '../../../money/flags/raise';
import { createAgent, disableAgent } from '../agents';

const world = sharedWorld();

// Each test gets a fresh minute of sign-ins from this address.
beforeEach(() => world.advance(MINUTE_MS));

const openTicket = (user, subject, message = 'Please help.') =>
  ok(user.api.post('/tickets', { reference: randomUUID(), subject, message }));
const isSignedIn = async (browser) => (await browser.open('/console')).status === 200;
const nextPage = ({ html }) => /rel="next" href="([^"]+)"/.exec(html)?.[1].replace('&amp;', '&');

describe('signing in', () => {
  test('takes the address in any case, and sets a cookie that scripts cannot read', async () => {
    const email = await newAgent(world);
    const browser = consoleBrowser(world);
    expect((await browser.open('/console')).location).toBe('/console/sign-in');

    const { headers } = await browser.signIn(` ${email.toUpperCase()} `);
    expect(headers.get('set-cookie')).toMatch(/; Path=\/console; HttpOnly; SameSite=Lax$/);
    await browser.enrol();
    expect(await isSignedIn(browser)).toBe(true);
  });

  test('locks for 15 minutes after five wrong passwords, alike for a stranger', async () => {
    const email = await newAgent(world);
    const browser = consoleBrowser(world);
    const page = await browser.open('/console/sign-in');
    for (const address of [email, 'nobody@example.com']) {
      const guess = () => page.submit({ email: address, password: 'wrong' });
      const guesses = await Promise.all(Array.from({ length: 8 }, guess));
      expect(guesses.filter(({ status }) => status === 422)).toHaveLength(4);
      expect(guesses.filter(({ status }) => status === 423)).toHaveLength(4);
    }

    await world.advance(14 * MINUTE_MS);
    expect((await browser.signIn(email)).html).toContain('Try again in 1 minute.');
    await world.advance(MINUTE_MS);
    expect((await browser.signIn(email)).status).toBe(303);
  });

  test('is limited for each network address', async () => {
    const page = await consoleBrowser(world).open('/console/sign-in');
    for (let count = 0; count < 30; count++) await page.submit({ email: 'x', password: 'x' });
    const email = await newAgent(world);
    expect((await page.submit({ email, password: AGENT_PASSWORD })).status).toBe(429);
  });

  test('ends on signing out, also for a copy of the cookie', async () => {
    const agent = await signedInAgent(world);
    const token = agent.cookies.get('agent');
    await (await agent.open('/console')).submit({}, '/console/sign-out');
    agent.cookies.set('agent', token);
    expect(await isSignedIn(agent)).toBe(false);
  });

  test('ends after an idle hour, and after twelve busy ones', async () => {
    const [idle, busy] = [await signedInAgent(world), await signedInAgent(world)];
    for (let step = 1; step <= 16; step++) {
      await world.advance(0.75 * HOUR_MS);
      expect(await isSignedIn(busy)).toBe(step < 16);
      if (step === 2) expect(await isSignedIn(idle)).toBe(false);
    }
  });

  test('ends for good when the agent is disabled', async () => {
    const { services } = world.server;
    const agent = await signedInAgent(world);
    const { email } = agent;
    const again = { email, name: 'Ngozi', password: 'another password' };
    await expect(createAgent(services, 'operator:test', again)).rejects.toThrow('already an agent');

    await disableAgent(services, 'operator:test', email);
    expect(await isSignedIn(agent)).toBe(false);
    expect((await agent.signIn(email)).status).toBe(422);

    await createAgent(services, 'operator:test', again);
    expect(await isSignedIn(agent)).toBe(false);
    expect((await agent.signIn(email, again.password)).status).toBe(303);
    await agent.enrol();
    expect(await isSignedIn(agent)).toBe(true);
  });
});

describe('the pages', () => {
  test('refuse a form without this browser’s token', async () => {
    const user = await world.createUser();
    const { id } = await openTicket(user, 'Forms');
    const [agent, other] = [await signedInAgent(world), await signedInAgent(world)];
    const page = await agent.open(`/console/tickets/${id}`);

    for (const _csrf of ['', (await other.open('/console')).hidden._csrf]) {
      const { status, html } = await page.submit({ _csrf, intent: 'reply', message: 'Hello' });
      expect([status, html]).toEqual([403, expect.stringContaining('That form has expired.')]);
    }
    expect((await ok(user.api.get(`/tickets/${id}`))).messages).toHaveLength(1);
  });

  test('show what people typed as text, under a policy that allows no script', async () => {
    const user = await world.createUser();
    const { id } = await openTicket(user, '</title><i>subject', '<i>message</i> <%= it %>');
    const agent = await signedInAgent(world);
    const paths = ['', `/tickets/${id}`, `/customers/${user.id}`, '/lookup?q="><i>'];

    for (const path of paths) {
      const { html, headers } = await agent.open(`/console${path}`);
      expect(html).toContain('&lt;i&gt;');
      expect(html).not.toMatch(/<i>|<script/);
      expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'(?!.*script)/);
      expect(headers.get('cache-control')).toBe('no-store');
    }
  });

  test('explain a wrong address in words', async () => {
    const agent = await signedInAgent(world);
    for (const path of ['/nowhere', `/tickets/${randomUUID()}`, `/customers/${randomUUID()}`]) {
      const { status, html } = await agent.open(`/console${path}`);
      expect([status, html]).toEqual([404, expect.stringContaining('<p>We could not find that')]);
    }
  });

  test('page the queue oldest first, skipping nothing as tickets are answered', async () => {
    const opened = [];
    for (let person = 0; person < 3; person++) {
      const user = await world.createUser();
      for (let count = 0; count < 10; count++) opened.push((await openTicket(user, 'Queued')).id);
    }
    const agent = await signedInAgent(world);
    const first = await agent.open('/console');
    await agent.answer(opened[0], 'Answered.');
    const second = await agent.open(nextPage(first));

    const listed = (first.html + second.html).match(/(?<=\/console\/tickets\/)[\w-]+/g);
    expect(listed.slice(-30)).toEqual(opened);
    expect(nextPage(second)).toBeUndefined();
    expect((await agent.open('/console?status=answered')).html).toContain(opened[0]);
  });

  test('list the open flags only', async () => {
    for (const subject of ['waiting', 'ended']) {
      const flag = { kind: 'suspense', subject, summary: `Money ${subject}`, amountKobo: 123_456 };
      await raiseFlag(world.db, world.clock.now(), flag);
    }
    const ended = { resolvedAt: world.clock.now() };
    await world.db.updateTable('flags').set(ended).where('subject', '=', 'ended').execute();

    const { html } = await (await signedInAgent(world)).open('/console/flags');
    expect(html).toMatch(/Money waiting.*₦1,234\.56/s);
    expect(html).not.toContain('Money ended');
  });
});

test('the report’s page charts the day, and warns of a low float', async () => {
  const user = await world.createUser({ balanceKobo: 900_000 });
  await world.control('float', { partner: 'biller', balanceKobo: 100 });
  await ok(user.pay(user.airtime(123_400, { network: 'glo' })));
  await world.advance(5 * MINUTE_MS);
  const agent = await signedInAgent(world);

  const { html } = await agent.open('/console/report');
  expect(html).toContain('The float with the biller is low: ₦1.00');
  expect(html).toMatch(/Success by network.*Glo.*100\.0% of 1.*width="100\.00%"/s);
  expect(html).toMatch(/Airtime<\/th><td>1<\/td><td>0<\/td><td>0<\/td><td>₦1,234\.00/);
  expect((await agent.open('/console/report?day=2026-01-01')).html).toContain('No transactions');
  expect(await agent.open('/console/report?day=2099-01-01')).toMatchObject({
    status: 400,
    html: expect.stringContaining('That day has not begun.'),
  });
});

test('a transaction’s page tells how its alert was delivered', async () => {
  const user = await world.createUser({ balanceKobo: 70_000 });
  const [{ id }] = await user.history();
  await world.idle();
  const { html } = await (await signedInAgent(world)).open(`/console/transactions/${id}`);
  expect(html).toMatch(/No phone has notifications on.*Sent by SMS/s);
});
