/** Hands things to other apps. */
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

import type { Place } from '@/types/place';
import { navigationUrl } from '@/utils/places/links';

/** Resolves to whether an app took the link. */
export function openOutside(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export async function openNavigation(place: Place): Promise<boolean> {
  const url = navigationUrl(place, Platform.OS);
  return (await Linking.canOpenURL(url).catch(() => false)) && openOutside(url);
}

export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
