// The operator's world, whose books must pass the audit after every test.
import { randomUUID } from 'node:crypto';
import { naira } from '@money-transfer/core/money/naira';
import { watDay } from '@money-transfer/core/common/time';
import { afterEach, expect } from 'vitest';
import { ok, sharedWorld } from '../harness';
import { openFlags } from '../notices';
import { audit } from '../../src/operator/audit/audit';
import { endFlag } from '../../src/operator/flags/resolve';
import { reconcile } from '../../src/operator/reconciliation/reconcile';

export const faults = { losesNotices: false };
export const world = sharedWorld({
  sandbox: { interceptNotice: () => (faults.losesNotices ? [] : [0]) },
});
export const note = { actor: 'operator:test', reason: 'Checked with the partner.' };
export const end = (flag, ending) => endFlag(world.server.services, flag.id, ending, note);
export const flagOn = async (kind, subject) =>
  (await openFlags(world, kind)).find((flag) => flag.subject.includes(subject));

export const reconcileToday = () => reconcile(world.server.services, watDay(world.clock.now()));
export const startSwap = (user) =>
  ok(
    user.api.post('/swaps', {
      reference: randomUUID(),
      network: 'mtn',
      airtimeKobo: naira(1_000),
      expectedPayoutKobo: naira(800),
    }),
  );
export const airtimeFrom = ({ phone }, amountKobo, more = {}) =>
  world.control('swaps/airtime', { senderPhone: phone, network: 'mtn', amountKobo, ...more });

export async function airtimeWith(payment, user) {
  await world.control('switches', { payment });
  const sent = await ok(user.pay(user.airtime(naira(100))));
  await world.idle();
  return sent;
}

afterEach(async () => expect((await audit(world.db)).faults).toEqual([]));
