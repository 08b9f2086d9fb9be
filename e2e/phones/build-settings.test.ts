// The command that Gradle and Xcode run for a release, on just the module that holds the settings.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { checkStoreSettings } from '../../mobile/build-settings';
import { ROOT } from '../../scripts/shell';
import { expo } from './expo';

const folder = mkdtempSync(join(tmpdir(), 'money-transfer-bundle-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function storeBundle(settings: NodeJS.ProcessEnv) {
  const output = join(folder, 'main.jsbundle');
  const entry = join(ROOT, 'mobile/src/platform/buildSettings.ts');
  const release = 'export:embed --platform android --dev false --minify false'.split(' ');
  await expo([...release, '--entry-file', entry, '--bundle-output', output], settings);
  return readFileSync(output, 'utf8');
}

test('a bundle holds the settings that it was built with, not those of the build before', async () => {
  const first = await storeBundle({ EXPO_PUBLIC_API_URL: 'https://first.test' });
  const second = await storeBundle({
    EXPO_PUBLIC_API_URL: 'https://second.test',
    EXPO_PUBLIC_ALERT_CHANNEL: 'gateway',
  });
  const settingsIn = (bundle: string) => bundle.match(/https:\/\/\w+\.test|\bgateway\b/g);
  expect(settingsIn(first)).toEqual(['https://first.test']);
  expect(settingsIn(second)).toEqual(['https://second.test', 'gateway']);
});

test('a store build with no address is refused', async () => {
  await expect(storeBundle({})).rejects.toThrow(/store build needs EXPO_PUBLIC_API_URL/);
});

test.each([
  '',
  'http://wallet.test',
  'wallet.test',
  'https://',
  'https://wallet.test ',
  'https://wallet.test:port',
  'https://wallet.test?key=1',
  'https://ada:secret@wallet.test',
])('a store build is refused the address "%s"', (address) => {
  expect(() => checkStoreSettings({ EXPO_PUBLIC_API_URL: address })).toThrow(/https address/);
});

test('a store build takes a port and a path, but no alert channel that does not exist', () => {
  const settings = { EXPO_PUBLIC_API_URL: 'https://wallet.test:8443/api/' };
  expect(() => checkStoreSettings(settings)).not.toThrow();
  expect(() => checkStoreSettings({ ...settings, EXPO_PUBLIC_ALERT_CHANNEL: 'push' })).toThrow(
    'EXPO_PUBLIC_ALERT_CHANNEL is local or gateway, not push.',
  );
});
