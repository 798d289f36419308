/** Position and its permission on a phone. */
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationService } from '@/types/device';
import type { Access } from '@/types/position';

import { loadLastPosition } from './storage/lastPosition';

/** Every lower accuracy brings a distance filter on Android, and fixes then stop when the user does. */
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

function accessOf({ granted, android, ios }: Location.LocationPermissionResponse): Access {
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

export const locationService: LocationService = {
  isSimulated: false,

  async readAccess() {
    const [permission, isOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    // With location switched off, iOS reports the permission as denied too.
    return !isOn && (permission.granted || Platform.OS === 'ios') ? 'off' : accessOf(permission);
  },

  async askAccess() {
    const { status, granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted || !canAskAgain) return;
    // Android's lapsed "Only this time" reads as denied. A refusal erases the stored position, and a lapse does not.
    if (status === Location.PermissionStatus.UNDETERMINED || (await loadLastPosition()))
      await Location.requestForegroundPermissionsAsync();
  },

  async resolveAccess(access) {
    const isAndroid = Platform.OS === 'android';
    if (access === 'off') {
      return isAndroid
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings();
    }
    const { canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (access === 'denied' && canAskAgain) await Location.requestForegroundPermissionsAsync();
    else await Linking.openSettings();
  },

  async watch(onFix, onEnd) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      (fix) => {
        // On iOS a negative accuracy marks the position itself as invalid.
        if (!(Number(fix.coords.accuracy) < 0)) onFix(fix);
      },
      onEnd,
    );
    return () => subscription.remove();
  },
};
