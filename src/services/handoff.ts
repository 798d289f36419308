/** Hands things to other apps. */
import { Linking, Platform, Share } from 'react-native';

import type { Place } from '@/types/place';
import { navigationUrl, shareText } from '@/utils/places/links';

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

/** Resolves to null once the sheet has been shown, or to the text where there is no sheet, as in many browsers. */
export function sharePlace(place: Place): Promise<string | null> {
  const message = shareText(place, Platform.OS);
  return Share.share({ message }).then(
    () => null,
    // A browser also rejects when the user closes its sheet.
    (error: Error) => (error.name === 'AbortError' ? null : message),
  );
}
