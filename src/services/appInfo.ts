/** What the build says about itself. */
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const appVersion: string = Constants.expoConfig?.version ?? '';

/** Google's map crashes on Android without a key. Apple's needs none. */
export function canShowMapTiles(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey === true;
}

export const publisherLinks: { help?: string; contact?: string } = {
  help: process.env.EXPO_PUBLIC_HELP_URL,
  contact: process.env.EXPO_PUBLIC_CONTACT_URL,
};
