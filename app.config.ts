import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { scheme, widgetName } from './src/widget/identity.json';

const appId = process.env.DDF_APP_ID || 'app.distancedirectionfinder';
const groupIdentifier = `group.${appId}`;
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;
const INDIGO = '#4f46e5';
const widget = { name: widgetName, description: 'Distance and direction to four of your places.' };

const config: ExpoConfig = {
  name: 'Distance Direction Finder',
  slug: 'distance-direction-finder',
  version,
  scheme,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: {
    ja: {
      ios: {
        NSLocationWhenInUseUsageDescription:
          '現在地から、速度と、保存した場所までの距離と方角を求めます。位置情報はこの端末にのみ保存されます。',
        NSMotionUsageDescription:
          'このアプリはモーションやフィットネスのデータを読み取りません。位置情報ライブラリにその機能が含まれています。',
      },
    },
  },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those that it shares with the widget.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: INDIGO,
    },
    // Expo's template and libraries declare these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { typedRoutes: true },
  extra: { hasMapsKey: Boolean(mapsKey) },
  plugins: [
    // Mods run in reverse order, so this one has the last word.
    './plugins/withoutPush.ts',
    './plugins/withoutDataTransfer.ts',
    './plugins/withQueries.ts',
    './plugins/withPrivateWidgetImages.ts',
    './plugins/withWidgetPrivacyManifest.ts',
    ['./plugins/withoutWidgetBackup.ts', { groupIdentifier }],
    // Built with the iOS 27 SDK, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: INDIGO }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position gives your speed and the distance and direction to your saved places. It is stored only on this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Apple rejects an upload that links the motion code without this string.
        motionUsagePermission:
          'This app does not read motion or fitness data. Its location library includes that ability.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...widget,
            label: 'Places',
            minWidth: '250dp',
            minHeight: '140dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 1_800_000,
          },
        ],
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widget`,
        groupIdentifier,
        // A small widget has a single tap target, so its rows could not open their places.
        widgets: [{ ...widget, displayName: 'Places', ios: { supportedFamilies: ['systemMedium'] } }],
      },
    ],
  ],
};

export default config;
