/** The root of the app: starts the stores, and holds the stack and the dialog. */
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { QuestionDialog } from '@/components/frame/QuestionDialog';
import { useColorMode, usePalette, useStrings } from '@/hooks/usePreferences';
import { applyWindowTheme } from '@/services/windowTheme';
import { startUp } from '@/stores/startUp';

export function AppFrame(): ReactElement {
  const { page } = usePalette();
  const colorMode = useColorMode();
  const { code } = useStrings();
  useEffect(() => startUp(), []);
  useEffect(() => applyWindowTheme(page, colorMode, code), [page, colorMode, code]);

  return (
    <GestureHandlerRootView>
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
