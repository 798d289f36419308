/** Replaces each library's edge with the device. Sentinels and errors follow the libraries' native sources. */
import { device as mockDevice } from './device';

process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: mockDevice.storage,
}));

jest.mock('expo-location', () => {
  const types = jest.requireActual('expo-location/build/Location.types');
  const isIos = require('react-native').Platform.OS === 'ios';
  const permission = async () => ({
    status: mockDevice.permission,
    granted: mockDevice.permission === 'granted',
    canAskAgain: mockDevice.permission !== 'denied' || mockDevice.canAskAgain,
    ...(isIos
      ? { ios: { accuracy: mockDevice.isApproximate ? 'reduced' : 'full' } }
      : { android: { accuracy: mockDevice.isApproximate ? 'coarse' : 'fine' } }),
  });
  const subscribe = (set, entry) => ({ remove: (set.add(entry), () => set.delete(entry)) });
  return {
    Accuracy: types.LocationAccuracy,
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: () => {
      mockDevice.prompts += 1;
      mockDevice.permission = mockDevice.answerToPrompt;
      return permission();
    },
    hasServicesEnabledAsync: async () => mockDevice.isLocationOn,
    watchPositionAsync: async (options, onFix, onError) => {
      mockDevice.watchesStarted += 1;
      return subscribe(mockDevice.watches, { options, onFix, onError });
    },
    watchHeadingAsync: async (onHeading, onError) =>
      subscribe(mockDevice.headingWatches, { onHeading, onError }),
    geocodeAsync: async (text) => {
      if (!isIos && mockDevice.permission !== 'granted') throw { code: 'ERR_LOCATION_UNAUTHORIZED' };
      return mockDevice.geocode(text);
    },
    reverseGeocodeAsync: (point) => mockDevice.reverseGeocode(point),
  };
});

jest.mock('expo-screen-orientation', () => {
  const { Orientation } = jest.requireActual('expo-screen-orientation/src/ScreenOrientation.types');
  const names = ['PORTRAIT_UP', 'LANDSCAPE_RIGHT', 'PORTRAIT_DOWN', 'LANDSCAPE_LEFT'];
  function orientationName() {
    const quarters = mockDevice.rotationDeg / 90;
    if (require('react-native').Platform.OS === 'ios')
      return mockDevice.hasRotated ? names[quarters] : 'UNKNOWN';
    // Android guesses from the window's shape how the device is built.
    const { width, height } = mockDevice.window ?? mockDevice.screen;
    return names[(quarters + Number(width > height !== (quarters % 2 === 1))) % 4];
  }
  return { Orientation, getOrientationAsync: async () => Orientation[orientationName()] };
});

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    addListener(listener) {
      const { rotationDeg, motionListeners } = mockDevice;
      const frames = setInterval(
        () => listener({ orientation: rotationDeg === 270 ? -90 : rotationDeg }),
        16,
      );
      motionListeners.add(listener);
      return { remove: () => (clearInterval(frames), motionListeners.delete(listener)) };
    },
  },
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockDevice.launchUrl,
  clearInitialURL: () => void (mockDevice.launchUrl = null),
}));

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => void (mockDevice.isSplashUp = true),
  hide: () => void (mockDevice.isSplashUp = false),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: mockDevice.language, regionCode: 'FR' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: mockDevice.isOnline }),
}));

jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) => !mockDevice.isClipboardRefused && Boolean((mockDevice.clipboard = text)),
}));

jest.mock('expo-speech', () => ({
  speak: (text, { language }) => void mockDevice.spoken.push({ text, language }),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockDevice.awakeTags.add(tag),
  deactivateKeepAwake: async (tag) => void mockDevice.awakeTags.delete(tag),
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    version: '1.0.0',
    scheme: 'distancefinder',
    extra: { hasMapsKey: mockDevice.hasMapsKey },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('react-native-maps', () => {
  const { createElement } = require('react');
  const MapView = (props) => ((mockDevice.mapRenders += 1), createElement('MapView', props));
  return {
    __esModule: true,
    default: MapView,
    Marker: (props) => createElement('Marker', { testID: 'marker', ...props }),
  };
});

// No routing vendor ships, so its stand-in is the only way to a road estimate.
jest.mock('@/services/routing', () =>
  jest.requireActual(mockDevice.hasRouting ? '@/services/routing.demo' : '@/services/routing'),
);

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// expo-router's test library swaps in a Reanimated that does nothing; arrows need the real one.
jest.mock('expo-router/build/testing-library/mocks', () => require('react-native-gesture-handler/jestSetup'));

// No layout runs here, so the list is told that it has a phone's room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(78),
  };
});

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 0, left: 0, right: 0, bottom: mockDevice.homeBarHeight }),
}));
