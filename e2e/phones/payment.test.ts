// The exported JavaScript, from start-up to a payment, against the built server and sandbox.
import { readFileSync } from 'node:fs';
import { naira } from '@money-transfer/core/money/naira';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { launchDemo, type DemoProcess } from '../../scripts/demo-process';
import { sandboxAt } from '../support/sandbox';
import { signUpOverApi } from '../support/users';
import { BUILT_IN_ADDRESS, bundlePath, PLATFORMS, type Platform } from './bundles';
import { launchApp } from './launch';
import { Device } from './stand-ins/expo-modules';

let demo: DemoProcess;

beforeAll(async () => {
  demo = await launchDemo({ data: 'memory' });
});
afterAll(() => demo.stop());

const bundleOf = (platform: Platform) => readFileSync(bundlePath(platform), 'utf8');

async function signInAndPay(platform: Platform, bundle: string) {
  const { serverUrl, sandboxUrl } = demo;
  const sandbox = sandboxAt(sandboxUrl);
  const user = await signUpOverApi(serverUrl, sandbox);
  const device = new Device();

  const app = launchApp({ platform, bundle, device, serverUrl });
  await app.press('Sign in');
  await app.fill('Phone number', user.phone);
  await app.fill('Password', user.password);
  await app.press('Continue');
  await app.find('textbox', 'SMS code');
  await app.fill('SMS code', await sandbox.smsCode(user.phone));
  await app.enterPin(user.signInPin + user.transactionPin);

  // The unread count and money in both come down the live feed, which is read as a stream.
  await app.find('button', /Alerts, \d+ unread/);
  await app.press('Allow notifications');
  await app.waitFor('the permission', () => device.allowsNotifications);
  await sandbox.credit(user.accountNumber, naira(5_000));
  await app.waitFor('the sound of money in', () => device.soundsPlayed > 0);

  await app.press('Airtime', '₦500', 'Continue');
  await app.enterPin(user.transactionPin);
  await app.find('heading', 'Payment successful');
  await app.waitFor('a notification of the payment', () =>
    [...device.tray.values()].find(({ title, body }) => (title + body).includes('₦500')),
  );
  return { app, device, user };
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  test('signs in, hears of money in, buys airtime, and shows it after a restart', async () => {
    const bundle = bundleOf(platform);
    const { app, device, user } = await signInAndPay(platform, bundle);
    await app.press('View receipt');
    await app.find('button', 'Share image');
    app.quit();

    const again = launchApp({ platform, bundle, device, serverUrl: demo.serverUrl });
    await again.find('heading', 'Welcome back');
    await again.enterPin(user.signInPin);
    await again.read('₦4,500');
    await again.tap('tab', /History/);
    await again.find('button', /Airtime.*₦500/i);

    expect([...app.faults, ...again.faults]).toEqual([]);
  });
});

test.each([
  {
    fault: 'a global that only browsers have',
    sound: JSON.stringify(BUILT_IN_ADDRESS),
    planted: 'localStorage.getItem("server")',
    error: 'localStorage is not defined',
  },
  {
    fault: 'a missing polyfill',
    sound: 'global.crypto.getRandomValues = getRandomValues',
    planted: '',
    error: 'getRandomValues is not a function',
  },
  {
    fault: 'a method that Hermes lacks',
    sound: JSON.stringify(BUILT_IN_ADDRESS),
    planted: `["${BUILT_IN_ADDRESS}"].toSorted()[0]`,
    error: 'toSorted is not a function',
  },
])('$fault, planted in the bundle, stops that journey', async ({ sound, planted, error }) => {
  const bundle = bundleOf('android').replace(sound, planted);
  await expect(signInAndPay('android', bundle)).rejects.toThrow(error);
});
