import { expect, test } from 'vitest';
import { startBench } from '../../test/harness';

const phone = '+2348031234567';
const sms = (id) => ({ id, phone, text: `Text ${id}`, route: 'transactional' });
const push = (token) => ({
  id: 'alert',
  token,
  tokenKind: 'fcm',
  phone,
  title: 'Money in',
  body: 'From Ada',
  androidChannel: 'money-in',
  priority: 'high',
  data: {},
});
const inbox = async (call) => (await call('/control/messages?phone=0803 123 4567')).body.items;

test('a phone gets each id once, newest first', async () => {
  const { call } = await startBench();
  for (const id of ['a', 'b', 'a']) await call('/sms/messages', sms(id));
  await call('/sms/messages', { ...sms('c'), phone: '+2348050001111' });
  for (const token of ['one', 'two', 'one']) await call('/push/messages', push(token));

  expect(await inbox(call)).toMatchObject([
    { channel: 'push', token: 'two', text: 'Money in\nFrom Ada' },
    { channel: 'push', token: 'one' },
    { channel: 'sms', text: 'Text b' },
    { channel: 'sms', text: 'Text a' },
  ]);
});

test('an SMS refused in an outage goes out when it is sent again', async () => {
  const { call } = await startBench();
  await call('/control/switches', { sms: 'fail' });
  expect((await call('/sms/messages', sms('a'))).status).toBe(503);
  expect(await inbox(call)).toEqual([]);

  await call('/control/switches/reset', {});
  await call('/sms/messages', sms('a'));
  expect(await inbox(call)).toHaveLength(1);
});

test.each([
  ['fail', 'refused'],
  ['silent', 'accepted'],
  ['dead', 'dead_token'],
])('the push switch at %s answers %s and delivers nothing', async (position, outcome) => {
  const { call } = await startBench();
  await call('/control/switches', { push: position });

  expect((await call('/push/messages', push('one'))).body).toEqual({ outcome });
  expect(await inbox(call)).toEqual([]);
});
