import { environmentReader } from '@money-transfer/core/partners/environment';
import { describe, expect, test } from 'vitest';
import { startKit } from '../../test/harness';
import { hasKannel, startKannel } from '../../test/kannel';
import { kannelVendor, readKannelSettings } from './kannel';

const phone = '+2348031234567';
const LOOPBACK = '0100007F';

async function startBridgeTo(kannel, env = {}) {
  const settings = readKannelSettings(environmentReader({ ...kannel.env, ...env }));
  const kit = await startKit('sms', kannelVendor(settings, true));
  const send = async (id, text, to = phone) =>
    (await kit.call('/messages', { id, phone: to, text, route: 'transactional' })).status;
  return Object.assign(kit, { send });
}

describe.runIf(hasKannel)('with Kannel', () => {
  test('each text arrives once and as written, and its delivery is reported', async () => {
    const kannel = await startKannel();
    expect(kannel.boundTo()).toEqual(Array(4).fill(LOOPBACK));
    const { send, restart, told } = await startBridgeTo(kannel);
    const texts = ['482913 is your code', 'NGN5,000 from "A&B=C+D %d #1?" @ £5 Résumé &to=0809'];
    expect([await send('code%d&a', texts[0]), await send('alert', texts[1])]).toEqual([200, 200]);
    await expect
      .poll(() =>
        told()
          .map(({ type, id, status }) => `${type} ${id} ${status}`)
          .sort(),
      )
      .toEqual(['sms_report alert delivered', 'sms_report code%d&a delivered']);

    await restart();
    expect(await send('alert', texts[1])).toBe(409);
    await expect.poll(() => kannel.texts(phone)).toEqual(texts);
    expect(kannel.logs()).not.toContain('482913');
  });

  test('a text that Kannel did not take can be sent again, and a barred number is reported', async () => {
    const kannel = await startKannel({ core: 'black-list-receiver-regex = 9999$' });
    const mistyped = await startBridgeTo(kannel, { KANNEL_PASSWORD: 'mistyped' });
    expect([await mistyped.send('a', 'One'), await mistyped.send('a', 'One')]).toEqual([503, 503]);
    expect(mistyped.logged.join()).toContain('Authorization failed');
    expect(mistyped.logged.join()).not.toContain('mistyped');

    const { send, told } = await startBridgeTo(kannel);
    await kannel.stopSmsbox();
    expect(await send('a', 'One')).toBe(503);
    await kannel.startSmsbox();
    expect(await send('a', 'One')).toBe(200);
    await expect.poll(() => kannel.texts(phone)).toEqual(['One']);

    const barred = () => send('b', 'Two', '+2348031239999');
    expect([await barred(), await barred()]).toEqual([502, 409]);
    await expect.poll(told).toContainEqual({ type: 'sms_report', id: 'b', status: 'failed' });
  });
});

test("Kannel's final reports become notices, and its interim ones do not", async () => {
  const { bridge, told } = await startBridgeTo({ env: {} });
  for (const report of [4, 8, 2, 16, 1]) {
    await fetch(
      `${bridge.callbackUrl}?id=${Buffer.from(`m${report}`).toString('hex')}&report=${report}`,
    );
  }
  await expect
    .poll(() =>
      told()
        .map(({ id, status }) => `${id} ${status}`)
        .sort(),
    )
    .toEqual(['m1 delivered', 'm16 failed', 'm2 failed']);
});
