/** Position in a browser. expo-location's web watch loses its fixes, so this asks the browser directly. */
import type { LocationService } from '@/types/device';

/** A dismissed prompt leaves the permission at "prompt"; watching again would ask again. */
let wasRefused = false;

export const locationService: LocationService = {
  isSimulated: false,

  async readAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'denied' || (state === 'prompt' && wasRefused) ? 'denied' : 'granted';
  },

  // The browser asks when the watch starts.
  askAccess: async () => {},
  resolveAccess: null,

  async watch(onFix, onEnd) {
    const id = navigator.geolocation.watchPosition(
      onFix,
      (error) => {
        // The other errors pass, and the watch goes on.
        if (error.code !== error.PERMISSION_DENIED) return;
        wasRefused = true;
        onEnd();
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
