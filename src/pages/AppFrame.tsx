/** The root of the app: starts the stores, and holds the stack and the dialog. */
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { QuestionDialog } from '@/components/frame/QuestionDialog';
import { useColorMode, usePalette, useStrings } from '@/hooks/usePreferences';
import { hideSplash } from '@/services/splash';
import { applyWindowTheme } from '@/services/windowTheme';
import { useSettingsStore } from '@/stores/settings';
import { startUp } from '@/stores/startUp';

/** Slow storage must not keep a driver from the speed. */
const SETTINGS_WAIT_MS = 1000;

/** The app stays out of sight until its theme and language are known. */
function useIsReady(): boolean {
  const hasAnswered = useSettingsStore(({ isLoaded, fault }) => isLoaded || fault !== null);
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    if (hasAnswered) return;
    const timer = setTimeout(() => setOverdue(true), SETTINGS_WAIT_MS);
    return () => clearTimeout(timer);
  }, [hasAnswered]);
  return hasAnswered || isOverdue;
}

export function AppFrame(): ReactElement {
  const { page } = usePalette();
  const colorMode = useColorMode();
  const { code } = useStrings();
  const isReady = useIsReady();
  useEffect(() => startUp(), []);
  useEffect(() => {
    if (!isReady) return;
    applyWindowTheme(page, colorMode, code);
    hideSplash();
  }, [isReady, page, colorMode, code]);

  return (
    <GestureHandlerRootView style={{ flex: 1, opacity: isReady ? 1 : 0 }}>
      <StatusBar style={colorMode === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: 'slide_from_right',
          contentStyle: { backgroundColor: page },
        }}
      />
      <QuestionDialog />
    </GestureHandlerRootView>
  );
}
