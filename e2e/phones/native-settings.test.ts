// What `expo prebuild` generates for Gradle and Xcode, made from a copy of the app's settings.
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { PNG } from 'pngjs';
import { globSync } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { version } from '../../package.json';
import { ROOT } from '../../scripts/shell';
import { expo } from './expo';

let project: string;

beforeAll(async () => {
  // Inside the checkout, so that it finds the same packages.
  project = mkdtempSync(join(ROOT, 'mobile/.expo/prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(ROOT, 'mobile', name), join(project, name), { recursive: true });
  }
  await expo(['prebuild', '--no-install', project]);
});
afterAll(() => rmSync(project, { recursive: true }));

const text = (path: string) => readFileSync(join(project, path), 'utf8');

function pixelsOf(path: string) {
  const { width, data } = PNG.sync.read(readFileSync(join(project, path)));
  const pixels = Array.from({ length: data.length / 4 }, (_, at) => ({
    colour: data.toString('hex', at * 4, at * 4 + 3),
    opacity: data[at * 4 + 3],
  }));
  return { width, pixels };
}

describe('Android', () => {
  const manifest = () => text('android/app/src/main/AndroidManifest.xml');

  test('asks for these permissions and no other, its packages’ own included', () => {
    const ofPackages = globSync(
      '{,mobile/}node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
      { cwd: ROOT },
    ).map((path) => readFileSync(join(ROOT, path), 'utf8'));
    const tags = [manifest(), ...ofPackages].join().match(/<uses-permission[^>]*>/g);
    const nameOf = (tag) => /android:name="(?:android\.permission\.)?(.*?)"/.exec(tag)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    const kept = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));

    expect([...kept].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('keeps out of backups and off plain HTTP, and carries the release’s version', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).not.toContain('usesCleartextTraffic');
    expect(text('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });

  test.each(['expo.modules.notifications', 'com.google.firebase.messaging'])(
    'gives %s our notification icon',
    (shower) => {
      expect(manifest()).toContain(
        `"${shower}.default_notification_icon" android:resource="@drawable/notification_icon"`,
      );
    },
  );

  test('has a notification icon that is a white shape on nothing', () => {
    const { width, pixels } = pixelsOf(
      'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
    );
    const inked = pixels.filter(({ opacity }) => opacity > 0);
    expect(width).toBe(96);
    expect(new Set(inked.map(({ colour }) => colour))).toEqual(new Set(['ffffff']));
    // Android draws only the outline of the opaque part, so a filled picture shows as a square.
    expect(inked.length / pixels.length).toBeLessThan(0.5);
  });
});

describe('iOS', () => {
  const info = () => plist.parse(text('ios/MoneyTransfer/Info.plist'));

  test('explains each permission in our own words, and has no other', () => {
    const reasons = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSContactsUsageDescription:
        'Choose who to top up from your contacts. They are never uploaded.',
      NSFaceIDUsageDescription: 'Face ID unlocks your wallet.',
      NSPhotoLibraryAddUsageDescription: 'Save the picture of a receipt to your photos.',
    });
  });

  test('plays no sound in the background', () => {
    expect(info().UIBackgroundModes ?? []).not.toContain('audio');
  });

  test('has a scene manifest, and an app delegate that serves its scene', () => {
    expect(info().UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
    expect(text('ios/MoneyTransfer/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('keeps off plain HTTP, and carries the release’s version', () => {
    expect(info()).toMatchObject({
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      CFBundleShortVersionString: version,
    });
  });

  test('has an icon of the size that the App Store takes, with nothing see-through', () => {
    const { width, pixels } = pixelsOf(
      'ios/MoneyTransfer/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    );
    expect([width, pixels.length]).toEqual([1024, 1024 * 1024]);
    expect(pixels.every(({ opacity }) => opacity === 255)).toBe(true);
    expect(pixels[0].colour).toBe('35297f');
  });
});
