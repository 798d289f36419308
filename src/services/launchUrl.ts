/** The link that last opened the app on Android. */
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

/** It is given once: the library keeps it while the process lives, and a later start from the icon would reopen it. */
export function takeLaunchUrl(): string | null {
  if (Platform.OS !== 'android') return null;
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}
