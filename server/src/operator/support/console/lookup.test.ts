import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@money-transfer/core/common/time';
import { beforeAll, expect, test } from 'vitest';
import { signedInAgent } from '../../../../test/agents';
import { ok, sharedWorld } from '../../../../test/harness';

const world = sharedWorld();
let agent;
beforeAll(async () => void (agent = await signedInAgent(world)));

const lookUp = (q, by = agent) => by.open(`/console/lookup?${new URLSearchParams({ q })}`);

/** The ids that the page links to, under each heading. */
async function found(q) {
  const { status, html } = await lookUp(q);
  expect(status, q).toBe(200);
  const sections = [...html.matchAll(/<section[^>]* aria-label="([^"]+)">(.*?)<\/section>/gs)];
  return Object.fromEntries(
    sections.map(([, heading, rows]) => [
      heading.replace('&#39;', "'"),
      rows.match(/(?<=href="\/console\/\w+\/)[\w-]+/g) ?? [],
    ]),
  );
}

async function paid(user, body) {
  const { id } = await ok(user.pay(body));
  await world.advance(SECOND_MS);
  return user.transaction(id);
}

test('a phone number, account number or email opens its customer, however it is typed', async () => {
  const user = await world.createUser({ phone: '+2348091234567', balanceKobo: 70_000 });
  await paid(user, user.airtime(10_000));
  for (const q of [
    '0809 123 4567',
    '809-123-4567',
    '2348091234567',
    '\u202a+234 0809 123 4567',
    user.accountNumber,
    `Acct no: ${user.accountNumber.replace(/^.../, '$& ')}`,
    ` <${user.email.toUpperCase()}>`,
  ]) {
    expect((await lookUp(q)).location, q).toBe(`/console/customers/${user.id}`);
  }
  expect((await agent.open(`/console/customers/${user.id}`)).html).toContain('+₦700.00');
  for (const q of ['0809 123 4568', '0809 123']) {
    expect((await lookUp(q)).html).toContain('Nothing matches that. A phone number needs all 11');
  }
  expect(await lookUp('?!')).toMatchObject({ status: 400, html: expect.stringMatching(/a name,/) });
});

test('a wallet account that is also a phone number offers both, each labelled', async () => {
  const [holder, owner] = [
    await world.createUser(),
    await world.createUser({ phone: '+2349066324640' }),
  ];
  await world.db
    .updateTable('wallets')
    .set({ virtualAccountNumber: '9066324640' })
    .where('userId', '=', holder.id)
    .execute();

  expect(await found('9066324640')).toEqual({
    'Wallet account number': [holder.id],
    "Customer's phone number": [owner.id],
  });
  expect((await lookUp('0906 632 4640')).location).toBe(`/console/customers/${owner.id}`);
});

test('a name is found in any order and case, with or without its marks', async () => {
  const seun = await world.createUser({ firstName: 'Olúwaṣeun', lastName: 'Adéyẹmí-Cole' });
  const dan = await world.createUser({ firstName: 'Ɗanjuma', lastName: 'Sa’idu' });
  for (const q of ['oluwaseun adeyemi', 'COLE, Olúwaṣeun', 'Adéyẹmí-Cole'.normalize('NFD')]) {
    expect(await found(q), q).toEqual({ Name: [seun.id] });
  }
  for (const q of ['Danjuma', "sa'idu", 'Saidu Ɗanjuma']) {
    expect(await found(q), q).toEqual({ Name: [dan.id] });
  }
  expect(await found('Danjuma Cole')).toEqual({});
});

test('a payment is found by its reference, its SMS, its id or its partner’s reference', async () => {
  const user = await world.createUser({ balanceKobo: 70_000 });
  const { id, reference, partnerRef } = await paid(user, user.airtime(10_000));
  const sms = (await world.messages(user.phone)).find(({ text }) => text.includes('Ref ')).text;
  expect(sms).toContain(reference.slice(0, 8));

  for (const q of [
    ` ${reference} `,
    reference.slice(0, 8).toUpperCase(),
    reference.replaceAll('-', ''),
    `Ref ${reference.slice(0, 13)}`,
    `my ref is ${reference.slice(0, 13)}.`,
    `Reference:${reference}`,
    sms,
  ]) {
    expect(await found(q), q).toEqual({ Reference: [id] });
  }
  expect(await found(id.toUpperCase())).toEqual({ 'Transaction id': [id] });
  expect(await found(partnerRef.toLowerCase())).toEqual({
    'Session ID or partner reference': [id],
  });
});

test('a credit is found by its session id, also one that reached no wallet', async () => {
  const user = await world.createUser();
  const [sessionId, strayId] = ['000013270310090000123456789012', '100004270310090000000000000007'];
  await user.credit(50_000, { sessionId, partnerRef: 'REF-77/a' });
  await user.credit(4_200, { sessionId: strayId, accountNumber: '0000000001' });
  const [{ id }] = await user.history();

  for (const q of [sessionId, `Session ID: ${sessionId.replace(/.{6}/g, '$& ')}`, 'ref-77/A']) {
    expect(await found(q), q).toEqual({ 'Session ID or partner reference': [id] });
  }
  expect((await lookUp(strayId)).html).toMatch(
    /reached no wallet.*₦42\.00 came for unknown account 0000000001/s,
  );
});

test('a recipient’s number finds what anyone paid it, newest first, pending or not', async () => {
  const friend = await world.createUser();
  const [one, other] = [
    await world.createUser({ balanceKobo: 900_000 }),
    await world.createUser({ balanceKobo: 900_000, firstName: 'Bisi' }),
  ];
  const transfer = await paid(one, one.transfer(20_000));
  const topUps = [];
  for (const [payer, payment] of [
    [one, 'succeed'],
    [other, 'fail'],
    [one, 'code:processing'],
  ]) {
    await world.control('switches', { payment });
    topUps.unshift((await paid(payer, payer.airtime(10_000, { phone: friend.phone }))).id);
  }

  expect(await found('0123456789')).toEqual({ 'Payments to this number': [transfer.id] });
  expect(await found(friend.phone)).toEqual({
    "Customer's phone number": [friend.id],
    'Payments to this number': topUps,
  });
  expect((await lookUp(friend.phone)).html).toContain('Bisi Okafor');
});

test('a long list says that it is cut short', async () => {
  const user = await world.createUser({ balanceKobo: 900_000 });
  const top = () => ok(user.pay(user.airtime(5_000, { phone: '08050000001' })));
  await Promise.all(Array.from({ length: 26 }, top));
  await world.idle();
  expect((await found('08050000001'))['Payments to this number']).toHaveLength(25);
  expect((await lookUp('08050000001')).html).toContain('There are more than these.');
});

test('every lookup is recorded, found or not', async () => {
  const user = await world.createUser({ balanceKobo: 70_000 });
  const [{ id, reference }] = await user.history();
  const other = await signedInAgent(world);
  const unknown = randomUUID();
  for (const q of [`Ref ${reference}`, unknown, user.phone, user.email, 'Nobody Here']) {
    await lookUp(q, other);
  }
  await other.open(`/console/transactions/${id}`);

  const log = await world.db
    .selectFrom('auditLog')
    .selectAll()
    .where('actor', '=', `agent:${other.email}`)
    .orderBy('id')
    .execute();
  expect(log.map(({ action, subject }) => [action, subject])).toEqual([
    ['agent.enrol', other.email],
    ['agent.sign_in', other.email],
    ['lookup.reference', reference],
    ['lookup.reference', unknown],
    ['lookup.phone', user.phone],
    ['lookup.email', user.email],
    ['lookup.name', 'Nobody Here'],
    ['transaction.view', id],
  ]);
  await expect(world.db.deleteFrom('auditLog').execute()).rejects.toThrow('append-only');
});
