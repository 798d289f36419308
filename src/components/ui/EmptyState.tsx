/** An empty state: what is so, and what to do next. */
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette, useStrings } from '@/hooks/usePreferences';
import { space } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.blank}>
      <Icon name={icon} size={48} tone="faint" />
      <Label size="lg" weight="600" role="heading" aria-level={2} isCentred>
        {title}
      </Label>
      <Label size="sm" tone="second" isCentred style={styles.hint}>
        {hint}
      </Label>
      {children}
    </View>
  );
}

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      color={usePalette().accent}
      aria-label={useStrings().common.loading}
      style={styles.blank}
    />
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.md },
  hint: { maxWidth: 320, marginBottom: space.sm },
});
