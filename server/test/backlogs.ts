import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@money-transfer/core/common/time';
import { naira } from '@money-transfer/core/money/naira';
import { ok } from './client';

/** Pays for this many top-ups, ten to a request. */
export async function buyTopUps(user, count, network = 'mtn') {
  const bought = [];
  while (bought.length < count) {
    const lines = Array.from({ length: Math.min(10, count - bought.length) }, () => ({
      type: 'airtime',
      reference: randomUUID(),
      amountKobo: naira(50),
      phone: user.phone,
      network,
    }));
    const body = user.payment({ lines, expectedTotalKobo: lines.length * naira(50) });
    bought.push(...(await ok(user.api.post('/payments/batch', body))).items);
  }
  return bought;
}

export const pendingCount = async ({ db }) =>
  (await db.selectFrom('orders').select('lane').execute()).length;

/** Moves the clock in steps, as a pace needs. */
export async function pass(world, durationMs, stepMs) {
  for (let passedMs = 0; passedMs < durationMs; passedMs += stepMs) await world.advance(stepMs);
}

/** Lets every partner recover, and every node finish its work and forget what it learnt. */
export async function recover(world) {
  await world.control('traffic/reset', {});
  await world.control('switches/reset', {});
  await world.advance(HOUR_MS);
  // On the hour, every limiter's window starts.
  await world.advance(2 * HOUR_MS - (world.clock.now() % HOUR_MS));
}
