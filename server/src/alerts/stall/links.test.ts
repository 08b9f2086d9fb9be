import { DAY_MS, HOUR_MS, MINUTE_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { Linter } from 'eslint';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { creditsOf } from '../../../test/credits';
import { ok, sharedWorld } from '../../../test/harness';
import { makeLink, secretOf } from '../../../test/stall';
import { TRANSACTION_PIN } from '../../../test/users';
import { setUserStatus } from '../../operator/users';

const world = sharedWorld();
const NOTE = { actor: 'operator:test', reason: 'A test.' };

const watch = (link, fields = {}) =>
  world.api.post('/counter/watch', { linkSecret: secretOf(link), ...fields });
const mark = (link, { id }, handedOver = true) =>
  world.api.post('/counter/handover', { linkSecret: secretOf(link), creditId: id, handedOver });
const listed = async (user) => (await ok(user.api.get('/assistant-links'))).items;

test('a link shows today’s money in as it comes, and nothing else', async () => {
  const user = await world.createUser({ balanceKobo: naira(80_000) });
  await world.advance(DAY_MS);
  const link = await makeLink(user);
  const empty = await ok(watch(link));
  expect(empty.view).toMatchObject({ count: 0, rows: [] });

  const waiting = ok(watch(link, { seen: empty.version }));
  // Money out wakes the watch, and must not even show as an answer.
  await ok(user.pay(user.airtime(naira(700))));
  await world.idle();
  await user.credit(naira(5_000), { senderName: 'Bola Adeyemi' });
  const [credit] = (await waiting).view.rows;
  await ok(user.api.put(`/credits/${credit.id}/handover`, { note: 'Owes me more' }));

  expect((await ok(watch(link))).view).toEqual({
    day: '11 Mar 2027',
    count: 1,
    openCount: 0,
    rows: [
      {
        id: credit.id,
        amount: '₦5,000',
        sender: 'Bola Adeyemi',
        detail: '9:00 am · Sandbox Bank',
        handedOverAt: '9:00 am',
        canUndo: false,
      },
    ],
  });
  expect(await listed(user)).toMatchObject([{ name: 'Chidi', lastOpenedAt: expect.any(String) }]);
});

test('an assistant marks only today’s credits, and undoes only their own slip, at once', async () => {
  const [user, stranger] = [await world.createUser({ balanceKobo: 100 }), await world.createUser()];
  await world.advance(DAY_MS);
  await Promise.all([user.credit(200), user.credit(300), stranger.credit(400)]);
  const [first, second, yesterdays] = await creditsOf(user);
  const link = await makeLink(user);
  expect((await mark(link, yesterdays)).status).toBe(404);
  expect((await mark(link, (await creditsOf(stranger))[0])).status).toBe(404);

  await ok(mark(link, first));
  await ok(mark(link, first, false));
  expect((await ok(watch(link))).view.openCount).toBe(2);
  await ok(mark(link, first));
  await ok(user.api.put(`/credits/${second.id}/handover`, {}));
  expect((await mark(link, second, false)).body.code).toBe('cannot_undo');
  expect((await mark(link, second)).body.code).toBe('already_handed_over');
  await ok(mark(link, first));
  await world.advance(MINUTE_MS);
  expect((await mark(link, first)).body.code).toBe('already_handed_over');
  expect((await mark(link, first, false)).body.code).toBe('cannot_undo');
  expect((await creditsOf(user)).map(({ handover }) => handover?.by)).toEqual([
    'assistant',
    'owner',
    undefined,
  ]);
});

const ENDINGS = {
  revoked: (user, link) => ok(user.api.delete(`/assistant-links/${link.id}`)),
  async 'frozen, and lifted'(user) {
    await ok(world.api.post('/auth/freeze', { phone: user.phone, password: user.password }));
    await world.advance(MINUTE_MS);
    expect(await listed(await user.addDevice())).toEqual([]);
  },
  async 'locked, and unlocked'(user) {
    await setUserStatus(world.server.services, user.phone, 'locked', NOTE);
    const request = { name: 'Chidi', days: 1, pin: TRANSACTION_PIN };
    expect((await user.api.post('/assistant-links', request)).body.code).toBe('account_locked');
    await setUserStatus(world.server.services, user.phone, 'active', NOTE);
    expect(await listed(user)).toEqual([]);
  },
  closed: (user) => ok(user.api.post('/account/close', { pin: TRANSACTION_PIN })),
};

test.each(Object.keys(ENDINGS))('a link ends for good, an open page too: %s', async (ending) => {
  const user = await world.createUser();
  const link = await makeLink(user);
  const waiting = watch(link, { seen: (await ok(watch(link))).version });
  await ENDINGS[ending](user, link);
  for (const reply of [await waiting, await watch(link), await mark(link, link)]) {
    expect(reply).toMatchObject({ status: 401, body: { code: 'link_ended' } });
  }
});

test('a link takes the PIN, is one of five at most, and ends at midnight', async () => {
  const user = await world.createUser();
  const request = (pin) => user.api.post('/assistant-links', { name: 'Ngozi', days: 1, pin });
  expect((await request('0000')).body.code).toBe('wrong_pin');
  const week = await makeLink(user);
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => request(TRANSACTION_PIN)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 422]);

  const { body: today } = replies.find(({ status }) => status === 200);
  expect(today.expiresAt).toMatch(/T23:00:00/);
  await world.advance(Date.parse(today.expiresAt) - world.clock.now().getTime() - 1);
  await ok(watch(today));
  await world.advance(1);
  expect((await watch(today)).status).toBe(401);
  expect(await listed(user)).toMatchObject([{ id: week.id }]);
  await world.advance(HOUR_MS);
  const kept = world.db.selectFrom('assistantLinks').select('id').where('userId', '=', user.id);
  expect(await kept.execute()).toEqual([{ id: week.id }]);
});

test('the secret is in no log, table or message, and the owner is told of the link', async () => {
  const user = await world.createUser();
  const link = await makeLink(user);
  await ok(watch(link));
  await watch(link, { limit: 'many' });
  await world.idle();

  const messages = JSON.stringify(await world.messages(user.phone));
  const places = [messages, ...world.logs];
  for (const { name } of await world.db.introspection.getTables()) {
    const { rows } = await sql`SELECT whole::text FROM ${sql.table(name)} AS whole`.execute(
      world.db,
    );
    places.push(JSON.stringify(rows));
  }
  expect(messages).toContain("Assistant's link made");
  expect(places.join()).toContain('/counter/watch');
  expect(places.filter((text) => text.includes(secretOf(link)))).toEqual([]);
});

test('the page is one document of under 10 KB, whose script is ES5', async () => {
  const page = await (await fetch(`${world.server.url}/counter`)).text();
  expect(Buffer.byteLength(page)).toBeLessThan(10_000);
  const [, script] = /<script>(.+)<\/script>/s.exec(page);
  const languageOptions = { ecmaVersion: 5, sourceType: 'script' };
  expect(new Linter().verify(script, { languageOptions })).toEqual([]);
});
