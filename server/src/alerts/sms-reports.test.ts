import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inboxOf, received } from '../../test/alerts';
import { ok, sharedWorld } from '../../test/harness';
import { postNotice } from '../../test/notices';
import { alertTrails } from './trail';

const world = sharedWorld();

async function textedAlert() {
  const user = await world.createUser();
  await user.credit(500_000);
  await received(world, user);
  const [{ id, transactionId }] = await inboxOf(user, '?filter=money_in');
  return {
    user,
    report: (status) => world.control('sms-report', { id, status }),
    steps: async () =>
      (await alertTrails(world.db, transactionId))[0].trail.slice(-2).map(({ label }) => label),
  };
}

test("a delivery report ends the alert's trail, for its owner and for agents", async () => {
  const { user, report, steps } = await textedAlert();
  expect((await steps()).at(-1)).toBe('Sent by SMS');

  await report('failed');
  expect(await steps()).toEqual(['Sent by SMS', 'SMS not delivered']);
  await report('delivered');
  expect(await steps()).toEqual(['Sent by SMS', 'SMS delivered']);
  const [alert] = await inboxOf(user, '?filter=money_in');
  expect(alert.delivery.sms).toMatchObject({ outcome: 'sent', report: { status: 'delivered' } });
});

test('a delivery stands, whatever comes beside it or after it', async () => {
  const { report, steps } = await textedAlert();
  await Promise.all(['failed', 'delivered', 'failed', 'delivered'].map(report));
  await report('failed');
  expect(await steps()).toEqual(['Sent by SMS', 'SMS delivered']);
});

test('a report on a text that is no alert, such as a sign-in code, is taken', async () => {
  for (const id of [randomUUID(), 'code/7']) {
    expect(
      await ok(postNotice(world, 'sms', { type: 'sms_report', id, status: 'delivered' })),
    ).toEqual({});
  }
});
