import { DAY_MS, HOUR_MS } from '@money-transfer/core/common/time';
import { formatDay } from '@money-transfer/core/common/wat-format';
import { naira } from '@money-transfer/core/money/naira';
import { expect, test } from 'vitest';
import { received } from '../../../test/alerts';
import { creditsOf, takeBack } from '../../../test/credits';
import { ok, sharedWorld } from '../../../test/harness';

const world = sharedWorld();
let serial = 0;
const newSessionId = () => `000013270310090000${String((serial += 1)).padStart(12, '0')}`;

async function trader() {
  const user = await world.createUser();
  return Object.assign(user, {
    check: (text) => ok(user.api.post('/alerts/check', { text })),
    async paidBy(senderName, wholeNaira, sessionId = newSessionId()) {
      await user.credit(naira(wholeNaira), { senderName, sessionId });
      return { ...(await user.history())[0], sessionId };
    },
  });
}

test('a reference is found however it is typed, and only by the user whom it paid', async () => {
  const user = await trader();
  const { id, reference, sessionId } = await user.paidBy('Studio 360 Ltd', 5_000);
  const [{ text }] = (await received(world, user)).sms;
  const spent = await ok(user.pay(user.airtime(5_000)));

  for (const real of [
    text,
    reference.slice(0, 8).toUpperCase(),
    reference.replaceAll('-', ' '),
    `Session ID: ${sessionId}`,
    sessionId.replace(/.{4}/g, '$& '),
    `N5,000\nSession ID ${sessionId.slice(0, 20)}\n${sessionId.slice(20)}`,
    `5000 ${sessionId}`,
    `N5,000 Fee N10 Total N5,010 Session ID ${sessionId}`,
  ]) {
    expect(await user.check(real), real).toMatchObject({
      verdict: 'genuine',
      transaction: { id },
      credits: [{ id }],
    });
  }
  for (const altered of [
    text.replace('5,000', '50,000'),
    `${text} plus NGN50,000`,
    `Sent 50000 Session ID ${sessionId}`,
    `50k ${reference}`,
  ]) {
    expect(await user.check(altered), altered).toMatchObject({
      verdict: 'altered',
      claimedKobo: naira(50_000),
    });
  }
  expect(await user.check(`Amount: ₦5,000,00.00 ${sessionId}`)).toMatchObject({
    verdict: 'altered',
    claimedKobo: naira(500_000),
  });
  expect(await user.check(`Bal N50,000 ${sessionId}`)).toMatchObject({
    verdict: 'unclear',
    claimedKobo: null,
    transaction: { amountKobo: naira(5_000) },
  });
  expect((await user.check(`NGN50 received. Ref ${spent.reference}`)).verdict).toBe('not_received');
  for (const others of [text, sessionId, '5000', 'Studio']) {
    expect(await (await trader()).check(others)).toMatchObject({
      verdict: 'not_found',
      transaction: null,
      similar: [],
    });
  }
});

test('an amount, a name or a message with no reference finds the credits that fit', async () => {
  const user = await trader();
  const bola = await user.paidBy('Bọ́lá Adéyẹmí', 5_000);
  const chidi = await user.paidBy('CHIDI EZE', 5_000);
  const small = await user.paidBy('CHIDI EZE', 250);

  for (const [text, ...fitting] of [
    ['5000', chidi, bola],
    ['You got N5,000', chidi, bola],
    ['Debit Amt:NGN5,010.75 Desc:TRF TO ADA OKAFOR Avail Bal:NGN250.00', chidi, bola],
    [`Debit Amt:NGN5,000.00 Date:${formatDay(bola.createdAt)}`, chidi, bola],
    ['adeyemi bola', bola],
    ['5k Bola', bola],
    ['eze', small, chidi],
    ['Chidi 250', small],
    ['You have received ₦5,000.00 from EZE CHIDI on 11 Jan 2027. Bal ₦250', chidi],
  ]) {
    expect(await user.check(text), text).toMatchObject({
      verdict: 'matches',
      transaction: null,
      similar: fitting.map(({ id }) => ({ id })),
    });
  }
  for (const [text, ...alike] of [
    ['50000'],
    ['Musa'],
    ['5000 Musa', chidi, bola],
    [`Debit Amt:NGN5,000.00 Date:${formatDay(Date.parse(bola.createdAt) - DAY_MS)}`, chidi, bola],
    [`N5,000 from Bola Adeyemi. Session ID ${newSessionId()}`, chidi, bola],
  ]) {
    expect(await user.check(text), text).toMatchObject({
      verdict: 'not_found',
      similar: alike.map(({ id }) => ({ id })),
    });
  }
});

test('a receipt’s session id does not count against a credit that came without one', async () => {
  const user = await trader();
  await user.paidBy('Bola Adeyemi', 5_000, '');
  expect((await user.check(`N5,000 Session ID ${newSessionId()}`)).verdict).toBe('matches');
});

test('less from the expected sender is short, until it is made up or handed over', async () => {
  const user = await trader();
  await user.paidBy('Bola Adeyemi', 100);
  await world.advance(2 * HOUR_MS);
  await user.paidBy('Chidi Eze', 4_000);
  const first = await user.paidBy('Bola Adeyemi', 3_000);
  expect(await user.check('5000 bola')).toMatchObject({
    verdict: 'not_found',
    fromSender: [{ id: first.id }],
    shortByKobo: naira(2_000),
  });
  expect(await user.check('5000')).toMatchObject({ fromSender: [], shortByKobo: null });

  await user.paidBy('Bola Adeyemi', 2_000);
  expect(await user.check('5000 bola')).toMatchObject({ fromSender: [{}, {}], shortByKobo: null });
  await ok(user.api.put(`/credits/${first.id}/handover`, {}));
  expect((await user.check('5000 bola')).shortByKobo).toBe(naira(3_000));
});

test('every way to a credit says that it was handed over', async () => {
  const user = await trader();
  const { id, sessionId } = await user.paidBy('Bola Adeyemi', 5_000);
  await ok(user.api.put(`/credits/${id}/handover`, { note: 'Rice' }));
  for (const text of ['5000', 'bola', sessionId, `Sent 50k ${sessionId}`]) {
    expect((await user.check(text)).credits).toMatchObject([{ id, handover: { note: 'Rice' } }]);
  }
});

test('money that was taken back, or is over a day old, fits nothing', async () => {
  const user = await trader();
  const old = await user.paidBy('Bola Adeyemi', 5_000);
  await world.advance(DAY_MS + HOUR_MS);
  await takeBack(world, await user.paidBy('Bola Adeyemi', 5_000));

  expect(await creditsOf(user)).toMatchObject([{ id: old.id }]);
  for (const text of ['5000', 'Bola'])
    expect(await user.check(text)).toMatchObject({ verdict: 'not_found', similar: [] });
  expect((await user.check(old.sessionId)).verdict).toBe('genuine');
});

test.each([
  ['3f2a', 'first 8 characters'],
  ['100,50', 'comma'],
  [' \u200b', 'Type an amount'],
  ['x'.repeat(1_001), 'too long'],
])('case %# gets a message, not a verdict', async (text, message) => {
  const { body } = await (await trader()).api.post('/alerts/check', { text });
  expect(body).toMatchObject({ field: 'text', message: expect.stringContaining(message) });
});
