import { MINUTE_MS } from '@money-transfer/core/common/time';
import { describe, expect, it } from 'vitest';
import { jsonClient } from '../../../../test/client';
import { ok } from '../../../../test/harness';
import { holder, world } from '../../../../test/worlds/cards';

const NO_PIN = { pin: undefined };

describe('a control', () => {
  it('tightens without the PIN, and loosens only with it', async () => {
    const { card } = await holder();
    const limits = ['purchaseLimitKobo', 'dailyLimitKobo', 'monthlyLimitKobo'];
    const switches = ['blockBetting', 'blockForeign', 'merchantLock', 'singleUse'];
    const pairs = [
      ...limits.flatMap((name) => [900, null].map((more) => [{ [name]: 500 }, { [name]: more }])),
      ...switches.map((name) => [{ [name]: true }, { [name]: false }]),
      [{ block: 'Jumia' }, { unblock: 'JUMIA' }],
    ];
    for (const [tighter, looser] of pairs) {
      await ok(card.change({ ...tighter, ...NO_PIN }));
      const { controls } = await ok(card.change({ ...tighter, name: 'Same', ...NO_PIN }));
      const { status, body } = await card.change({ ...looser, name: 'Other', ...NO_PIN });
      expect([status, body.code], JSON.stringify(looser)).toEqual([422, 'pin_required']);
      expect(await card.read()).toMatchObject({ controls, name: 'Same' });
      expect((await ok(card.change(looser))).controls).not.toEqual(controls);
    }
    expect((await card.change({ block: 'Konga', pin: '9081' })).body.code).toBe('wrong_pin');
  });

  it.each([
    [{ merchantLock: true }, 100],
    [{ singleUse: true }, 100],
    [{ singleUse: true }, 0],
  ])('%j takes the PIN to set afresh after a charge of %i', async (control, amountKobo) => {
    const { card } = await holder();
    await ok(card.change(control));
    await card.authorise(amountKobo);
    expect((await card.change({ ...control, ...NO_PIN })).body.code).toBe('pin_required');
  });

  it('switches off betting, and foreign merchants', async () => {
    const { card } = await holder();
    const dollars = { currency: 'USD', amountMinor: 999 };
    const sales = [
      { category: '7995', country: 'NG' },
      { country: 'us' },
      { original: dollars },
      { country: 'NGA', original: dollars },
      {},
    ];
    const reasons = () => Promise.all(sales.map((sale) => card.reasonFor(100, sale)));
    await ok(card.change({ blockBetting: true }));
    expect(await reasons()).toEqual(['betting_blocked', null, null, null, null]);
    await ok(card.change({ blockBetting: false, blockForeign: true }));
    expect(await reasons()).toEqual([null, 'foreign_blocked', 'foreign_blocked', null, null]);
  });
});

it('a reveal needs no PIN on that device for three minutes, which revealing so does not extend', async () => {
  const { user, card } = await holder();
  await world.advance(3 * MINUTE_MS - 1);
  expect(await ok(card.act('reveal', NO_PIN))).toEqual(card.secrets);
  await world.advance(1);
  expect((await card.act('reveal', NO_PIN)).body.code).toBe('pin_required');

  await ok(card.act('reveal'));
  const { accessToken } = await user.addOlderDevice();
  const other = jsonClient(
    () => world.server.url,
    () => ({ authorization: `Bearer ${accessToken}` }),
  );
  expect(await other.post(`/cards/${card.id}/reveal`, {})).toMatchObject({
    status: 422,
    body: { code: 'pin_required' },
  });
});
