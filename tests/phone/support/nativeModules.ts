/** Fakes the device behind React Native's own modules and the two widget libraries. Runs after each module reset. */
import { device } from './device';

function handOver(what) {
  if (device.widgetFails) throw new Error('widget failed');
  device.widget = what;
}

export function reportDimensions() {
  const metrics = (size) => ({ ...size, scale: 3, fontScale: 1 });
  const { screen, window } = device;
  require('react-native').Dimensions.set({ window: metrics(window ?? screen), screen: metrics(screen) });
}

export function fakeNativeModules() {
  const {
    AppState,
    Linking,
    NativeModules,
    Platform,
    Share,
    TurboModuleRegistry,
    Vibration,
  } = require('react-native');
  reportDimensions();

  AppState.addEventListener = (event, listener) => {
    if (event === 'change') device.appStateListeners.add(listener);
    return { remove: () => device.appStateListeners.delete(listener) };
  };
  Vibration.vibrate = () => void (device.vibrations += 1);
  Share.share = async (content) => (device.shared.push(content), { action: 'sharedAction' });
  Linking.canOpenURL = async () => device.hasNavigationApp;
  Linking.openURL = Linking.sendIntent = async (url) => void device.opened.push(url);
  Linking.openSettings = async () => void device.opened.push('app settings');

  if (Platform.OS === 'android') {
    NativeModules.AndroidWidget = device.hasWidgetModule && {
      getWidgetInfo: async (widgetName) => (
        handOver(device.widget),
        [{ widgetName, widgetId: 1, width: 320, height: 160 }]
      ),
      drawWidgetById: (config, name) => handOver({ name, ...config }),
    };
    const { get } = TurboModuleRegistry;
    TurboModuleRegistry.get = (name) =>
      name === 'AndroidWidget' ? NativeModules.AndroidWidget || null : get(name);
    return;
  }

  class Widget {
    constructor(name, layout) {
      Object.assign(this, { name, layout });
    }
    updateTimeline([{ props }]) {
      handOver({ ...this, props });
    }
  }
  const core = require('expo-modules-core');
  for (const loader of ['requireOptionalNativeModule', 'requireNativeModule']) {
    const load = core[loader];
    core[loader] = (name) =>
      name === 'ExpoWidgets' ? (device.hasWidgetModule ? { Widget } : null) : load(name);
  }
}
