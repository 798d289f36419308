/** The splash screen, which stays from the first import until it is hidden. */
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

preventAutoHideAsync().catch(() => {});

export const hideSplash: () => void = hide;
