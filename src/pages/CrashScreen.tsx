/** Shown in place of the app when a render throws. */
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePalette, useStrings } from '@/hooks/usePreferences';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { trouble, common } = useStrings();
  return (
    <View style={[styles.page, { backgroundColor: usePalette().page }]}>
      <EmptyState icon="alert-circle-outline" title={trouble.crashTitle} hint={trouble.crashHint}>
        <ActionButton label={common.retry} emphasis="filled" onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
