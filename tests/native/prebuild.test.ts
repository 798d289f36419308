/** Generates both phone projects in a scratch copy, and reads what they declare. Nothing is compiled. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const APP_ID = 'app.distancedirectionfinder';
const ANDROID = 'android/app/src/main';
const IOS = 'ios/DistanceDirectionFinder';

const nameOf = (element) => element.$['android:name'];
const kept = (elements) => elements.filter(({ $ }) => $['tools:node'] !== 'remove').map(nameOf);

describe.each(['', 'a-maps-key'])('with GOOGLE_MAPS_API_KEY="%s"', (key) => {
  const root = mkdtempSync(join(tmpdir(), 'prebuild-'));
  const read = (path) => readFileSync(join(root, path), 'utf8');
  const expo = (...args) =>
    execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
      cwd: root,
      env: { ...process.env, GOOGLE_MAPS_API_KEY: key, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  let manifest;
  let application;

  beforeAll(async () => {
    for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src']) {
      cpSync(path, join(root, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
    expo('prebuild', '--no-install');
    const path = join(root, ANDROID, 'AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
    [application] = manifest.application;
  }, 180_000);

  afterAll(() => rmSync(root, { recursive: true }));

  test('Android has the key, and the app knows, only when one is given', () => {
    const entries = application['meta-data'].filter((entry) => nameOf(entry).endsWith('geo.API_KEY'));
    expect(entries.map(({ $ }) => $['android:value'])).toEqual(key ? [key] : []);
    expect(JSON.parse(expo('config', '--json', '--type', 'public')).extra.hasMapsKey).toBe(key !== '');
  });

  test('Android asks for foreground location, the network and vibration alone', () => {
    expect(kept(manifest['uses-permission']).map((name) => name.split('.').pop())).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('Android backup and device transfer are off', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(read(`${ANDROID}/res/xml/data_extraction_rules.xml`)).toMatch(/<device-transfer>[^]*"database"/);
  });

  test('Android can see navigation apps, and takes the links of the widget', () => {
    const schemes = (intents) => intents.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    expect(schemes(manifest.queries[0].intent)).toContain('geo');
    expect(schemes(application.activity[0]['intent-filter'])).toEqual(['distancefinder']);
  });

  test("Android's widget refreshes each half hour, and its picture goes through the guard", () => {
    expect(kept(application.receiver)).toEqual(['.widget.SavedPlaces']);
    expect(read(`${ANDROID}/res/xml/widgetprovider_savedplaces.xml`)).toContain('PeriodMillis="1800000"');
    expect(kept(application.provider)).toEqual(['ddf.widget.LauncherImageProvider']);
    expect(existsSync(join(root, ANDROID, 'java/ddf/widget/LauncherImageProvider.java'))).toBe(true);

    // The guard relies on these two facts about the library.
    const library = 'node_modules/react-native-android-widget/android/src/main';
    const provider = readFileSync(
      `${library}/java/com/reactnativeandroidwidget/RNWidgetImageProvider.java`,
      'utf8',
    );
    expect(provider).toContain('AUTHORITY_SUFFIX = ".rnwidget.imageprovider"');
    expect(provider).toMatch(/public class RNWidgetImageProvider[^]*public ParcelFileDescriptor openFile\(/);
  });

  test('iOS has the widget extension, and an App Group as its only entitlement', () => {
    const project = read(`${IOS}.xcodeproj/project.pbxproj`);
    expect(project).toContain('com.apple.product-type.app-extension');
    expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}.widget"`);
    expect(read('ios/ExpoWidgetsTarget/SavedPlaces.swift')).toContain('.systemMedium');
    for (const target of [`${IOS}/DistanceDirectionFinder`, 'ios/ExpoWidgetsTarget/ExpoWidgetsTarget']) {
      expect(read(`${target}.entitlements`).match(/(?<=<key>|<string>)[^<]+/g)).toEqual([
        'com.apple.security.application-groups',
        `group.${APP_ID}`,
      ]);
    }
  });

  test('iOS asks for location only while in use, keeps the motion string and has the link scheme', () => {
    const plist = read(`${IOS}/Info.plist`);
    expect(plist.match(/\w+UsageDescription/g)).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(plist).not.toMatch(/UIBackgroundModes|LiveActivities/);
    expect(plist).toContain('<string>distancefinder</string>');
  });
});
