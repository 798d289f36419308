/** The settings, and the colours and language that follow from them and the device. */
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { type Strings, stringsFor } from '@/i18n';
import { useLocaleStore } from '@/stores/locale';
import { useSettingsStore } from '@/stores/settings';
import { type Palette, PALETTES } from '@/theme/palette';
import type { Settings } from '@/types/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSettingsStore((state) => state.value[key]);
}

function watchColorScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export function useColorMode(): 'light' | 'dark' {
  const appearance = useSetting('appearance');
  // In a browser, `useColorScheme` misses a change that comes while its page is covered. So does a snapshot
  // function that is the same on each render, since React then skips its check when the page returns.
  const system = useSyncExternalStore(watchColorScheme, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );
  return appearance === 'system' ? system : appearance;
}

export function usePalette(): Palette {
  return PALETTES[useColorMode()];
}

export function useStrings(): Strings {
  const choice = useSetting('language');
  return useLocaleStore((locale) => stringsFor(choice, locale.languages));
}
