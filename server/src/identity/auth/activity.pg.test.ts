import { MINUTE_MS } from '@money-transfer/core/common/time';
import { expect, it } from 'vitest';
import { ok, sharedWorld } from '../../../test/harness';

const world = sharedWorld();

it('counts the idle minutes from a request that a node served just before it stopped', async () => {
  const user = await world.createUser();
  await world.advance(3 * MINUTE_MS);
  await ok(user.raw.get('/wallet'));
  await world.restart();
  await world.advance(14 * MINUTE_MS);
  expect((await user.raw.get('/wallet')).body.code).toBe('token_expired');
  await world.advance(MINUTE_MS);
  expect((await user.raw.get('/wallet')).body.code).toBe('device_locked');
});
