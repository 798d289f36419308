/** Colours the window behind the app, which shows while the phone rotates. */
import { setBackgroundColorAsync } from 'expo-system-ui';

export function applyWindowTheme(colour: string, _colorMode: 'light' | 'dark', _language: string): void {
  setBackgroundColorAsync(colour).catch(() => {});
}
