/** Generates both phone projects in a scratch copy, and reads what they declare. Nothing is compiled. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const APP_ID = 'app.distancedirectionfinder';
const ANDROID = 'android/app/src/main';
const IOS = 'ios/DistanceDirectionFinder';
const WIDGET_LIBRARY =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget';

const nameOf = (element) => element.$['android:name'];
const kept = (elements) => elements.filter(({ $ }) => $['tools:node'] !== 'remove').map(nameOf);

const require = createRequire(import.meta.url);
const autolinking = (command, platform) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'],
      {
        encoding: 'utf8',
      },
    ),
  );
const linkedModules = (platform) => autolinking('resolve', platform).modules;

/** The manifests that Gradle merges into the app's, of the libraries that come as source. */
function libraryManifests() {
  const folders = [
    ...linkedModules('android').flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(autolinking('react-native-config', 'android').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const paths = folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync);
  return Promise.all(paths.map(async (path) => (await XML.readXMLAsync({ path })).manifest));
}

test('each platform links only its own widget library, and only Android the motion sensors', () => {
  const namesOn = (platform) =>
    linkedModules(platform)
      .map(({ packageName }) => packageName)
      .filter((name) => ['expo-sensors', 'expo-widgets'].includes(name));
  expect([namesOn('android'), namesOn('apple')]).toEqual([['expo-sensors'], ['expo-widgets']]);
});

test('Reanimated is a version that keeps settled values, and `expo install --fix` leaves it alone', () => {
  const { version } = require('react-native-reanimated/package.json');
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  expect(require('../../package.json').expo.install.exclude).toContain('react-native-reanimated');
});

test("Android's widget is sized for the launcher, not for the way the app is turned", () => {
  const source = readFileSync(`${WIDGET_LIBRARY}/RNWidgetUtil.java`, 'utf8');
  expect(source.match(/(?<=boolean isPortrait = )\w+/g)).toEqual([
    'isLauncherPortrait',
    'isLauncherPortrait',
  ]);
});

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
  let merged;

  beforeAll(async () => {
    for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src']) {
      cpSync(path, join(root, path), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
    expo('prebuild', '--no-install');
    // A second run over the first must change nothing that is asserted.
    if (key) expo('prebuild', '--no-install', '--no-clean');
    const path = join(root, ANDROID, 'AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
    [application] = manifest.application;
    merged = [manifest, ...(await libraryManifests())];
  }, 180_000);

  afterAll(() => rmSync(root, { recursive: true }));

  test('Android has the key, and the app knows, only when one is given', () => {
    const entries = application['meta-data'].filter((entry) => nameOf(entry).endsWith('geo.API_KEY'));
    expect(entries.map(({ $ }) => $['android:value'])).toEqual(key ? [key] : []);
    expect(JSON.parse(expo('config', '--json', '--type', 'public')).extra.hasMapsKey).toBe(key !== '');
  });

  test('with its libraries, Android asks for foreground location, the network and vibration alone', () => {
    const declared = merged.flatMap((each) => each['uses-permission'] ?? []);
    const blocked = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const asked = new Set(declared.map(nameOf).filter((name) => !blocked.includes(name)));
    expect([...asked].map((name) => name.split('.').pop()).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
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

  test('Android can see the speech engine, the file picker and the share sheet', () => {
    const intents = merged.flatMap(({ queries = [] }) => queries.flatMap(({ intent = [] }) => intent));
    expect(intents.flatMap(({ action }) => action.map(nameOf))).toEqual(
      expect.arrayContaining(
        ['TTS_SERVICE', 'OPEN_DOCUMENT', 'SEND'].map((name) => `android.intent.action.${name}`),
      ),
    );
  });

  test("Android's widget refreshes each half hour, and its picture goes through the guard", () => {
    expect(kept(application.receiver)).toEqual(['.widget.SavedPlaces']);
    expect(read(`${ANDROID}/res/xml/widgetprovider_savedplaces.xml`)).toContain('PeriodMillis="1800000"');
    expect(kept(application.provider)).toEqual(['ddf.widget.LauncherImageProvider']);
    expect(existsSync(join(root, ANDROID, 'java/ddf/widget/LauncherImageProvider.java'))).toBe(true);

    // The guard relies on these two facts about the library.
    const provider = readFileSync(`${WIDGET_LIBRARY}/RNWidgetImageProvider.java`, 'utf8');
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

  test('iOS gives each permission text in Japanese too', () => {
    const japanese = read(`${IOS}/Supporting/ja.lproj/InfoPlist.strings`);
    expect(japanese.match(/\w+(?= = "\P{ASCII})/gu)).toEqual(
      read(`${IOS}/Info.plist`).match(/\w+UsageDescription/g),
    );
  });

  test("iOS starts from a scene, whose delegate passes on the widget's links", () => {
    expect(read(`${IOS}/Info.plist`)).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    const appDelegate = read(`${IOS}/AppDelegate.swift`);
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
    const sceneDelegate = readFileSync(
      'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
      'utf8',
    );
    // From a cold start, and while running.
    expect(sceneDelegate).toMatch(/connectionOptions\.urlContexts\.forEach \{\s*forwarder\.open/);
    expect(sceneDelegate).toMatch(/URLContexts\.forEach \{ forwarder\.open/);
  });

  test("iOS keeps the widget's data out of backups", () => {
    const launch = read(`${IOS}/AppDelegate.swift`).match(
      /didFinishLaunchingWithOptions[^]*?return super/,
    )[0];
    expect(launch).toContain(`forSecurityApplicationGroupIdentifier: "group.${APP_ID}"`);
    expect(launch.match(/setResourceValue\(true, forKey: \.isExcludedFromBackupKey\)/g)).toHaveLength(1);
  });

  test("the app and its widget both ship a privacy manifest that covers the App Group's defaults", () => {
    expect(read(`${IOS}/PrivacyInfo.xcprivacy`)).toMatch(/CategoryUserDefaults[^]*1C8F\.1/);
    const { objects } = IOSConfig.XcodeUtils.getPbxproj(root).hash.project;
    const manifestsOf = ({ buildPhases }) =>
      buildPhases
        .flatMap(({ value }) => objects.PBXResourcesBuildPhase[value]?.files ?? [])
        .map(({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]?.path)
        .filter((path) => path?.includes('PrivacyInfo.xcprivacy'));
    const targets = Object.values(objects.PBXNativeTarget).filter(({ buildPhases }) => buildPhases);
    expect(targets.map((target) => manifestsOf(target).length)).toEqual([1, 1]);
  });
});
