import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { describe, expect, test } from 'vitest';
import { signedInAgent } from '../../../test/agents';
import { ok, sharedWorld } from '../../../test/harness';

const world = sharedWorld();

const words = (message) => ({ reference: randomUUID(), message });
const ticket = (fields = {}) => ({ subject: 'No airtime', ...words('It never came.'), ...fields });
const threadOf = (user, { id }) => ok(user.api.get(`/tickets/${id}`));
const write = (user, { id }, body) => user.api.post(`/tickets/${id}/messages`, body);
const bodies = ({ messages }) => messages.map(({ body }) => body);

describe('a user', () => {
  test('opens a ticket about their own transaction, and about nobody else’s', async () => {
    const [ada, bola] = [await world.createUser({ balanceKobo: 50_000 }), await world.createUser()];
    const [{ id: transactionId }] = await ada.history();

    const opened = await ok(ada.api.post('/tickets', ticket({ transactionId })));
    expect(opened).toMatchObject({
      status: 'open',
      transaction: { id: transactionId, amountKobo: 50_000 },
      messages: [{ author: 'user', body: 'It never came.' }],
    });
    expect((await bola.api.post('/tickets', ticket({ transactionId }))).status).toBe(404);
    expect((await ok(bola.api.get('/tickets'))).items).toEqual([]);
  });

  test('may resend a ticket or a message, even all at once, without doubling it', async () => {
    const user = await world.createUser();
    const thrice = (send) => Promise.all([send(), send(), send()].map(ok));
    const [sent, more] = [ticket(), words('Still nothing.')];

    const [opened] = await thrice(() => user.api.post('/tickets', sent));
    await thrice(() => write(user, opened, more));

    expect((await ok(user.api.get('/tickets'))).items).toHaveLength(1);
    expect(bodies(await threadOf(user, opened))).toEqual(['It never came.', 'Still nothing.']);
    expect((await write(user, opened, { ...more, message: 'Other words' })).status).toBe(409);
    expect((await user.api.post('/tickets', { ...sent, subject: 'Other' })).status).toBe(409);
  });

  test('may write 2,000 characters of any kind, with their line breaks', async () => {
    const user = await world.createUser();
    const opened = await ok(user.api.post('/tickets', ticket({ message: ' Ẹ kú\r\niṣẹ́ ' })));
    const longest = '🙏'.repeat(2_000);

    expect(bodies(await ok(write(user, opened, words(longest))))).toEqual(['Ẹ kú\niṣẹ́', longest]);
    for (const [message, why] of [
      [`${longest}!`, /at most 2000/],
      [' \n ', /Enter the message/],
    ]) {
      const { status, body } = await write(user, opened, words(message));
      expect([status, body.field, body.message]).toEqual([
        400,
        'message',
        expect.stringMatching(why),
      ]);
    }
  });

  test('opens ten tickets a day, and pages through them newest first', async () => {
    const user = await world.createUser();
    const subjects = [];
    for (let day = 0; day < 4; day++) {
      await world.advance(DAY_MS);
      let sent;
      for (let count = 0; count < 10; count++) {
        sent = ticket({ subject: `Ticket ${day}.${count}` });
        subjects.unshift((await ok(user.api.post('/tickets', sent))).subject);
      }
      expect((await user.api.post('/tickets', ticket())).status).toBe(429);
      expect((await user.api.post('/tickets', sent)).status).toBe(200);
    }
    const first = await ok(user.api.get('/tickets'));
    const second = await ok(user.api.get(`/tickets?cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items].map(({ subject }) => subject)).toEqual(subjects);
  });

  test('is asked for a new ticket after a hundred messages', async () => {
    const user = await world.createUser();
    const opened = await ok(user.api.post('/tickets', ticket()));
    for (let count = 1; count < 100; count++) {
      if (count % 25 === 0) await world.advance(10 * MINUTE_MS);
      await ok(write(user, opened, words(`Message ${count}`)));
    }
    expect((await write(user, opened, words('One more'))).body.code).toBe('ticket_full');
  });
});

describe('an agent', () => {
  async function setUp() {
    const user = await world.createUser();
    const opened = await ok(user.api.post('/tickets', ticket()));
    const agent = await signedInAgent(world);
    const page = await agent.open(`/console/tickets/${opened.id}`);
    return { user, opened, agent, page, status: async () => (await threadOf(user, opened)).status };
  }

  test('answers, the user reopens, the agent resolves, and the user reopens', async () => {
    const { user, opened, agent, status } = await setUp();

    await agent.answer(opened.id, 'We are checking.');
    expect(await status()).toBe('answered');
    await write(user, opened, words('Thank you.'));
    expect(await status()).toBe('open');
    await agent.answer(opened.id, '', 'resolve');
    expect(await status()).toBe('closed');
    const thread = await ok(write(user, opened, words('It happened again.')));

    expect(thread.status).toBe('open');
    expect(thread.messages.map(({ agentName }) => agentName)).toEqual([null, 'Ngozi', null, null]);
  });

  test('sends one reply and one alert, however often the form is posted', async () => {
    const { user, opened, page } = await setUp();
    const reply = () => page.submit({ intent: 'resolve', message: 'Refunded in full.' });
    await Promise.all([reply(), reply()]);

    const thread = await threadOf(user, opened);
    expect([thread.status, ...bodies(thread)]).toEqual([
      'closed',
      'It never came.',
      'Refunded in full.',
    ]);
    const alerts = await world.db
      .selectFrom('alerts')
      .select('link')
      .where('userId', '=', user.id)
      .where('category', '=', 'support')
      .execute();
    expect(alerts).toEqual([{ link: { to: 'ticket', ticketId: opened.id } }]);
  });

  test('cannot close over a message they have not seen, and keeps what they typed', async () => {
    const { user, opened, page, status } = await setUp();
    await write(user, opened, words('And now my data too.'));

    const again = await page.submit({ intent: 'resolve', message: 'All sorted.' });
    expect(again.status).toBe(409);
    expect(again.html).toContain('And now my data too.');
    expect(again.html).toContain('All sorted.</textarea>');
    expect(await status()).toBe('open');

    await again.submit({ intent: 'reply', message: 'Checking both.' });
    expect(await status()).toBe('answered');
  });
});
