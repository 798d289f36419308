/** A page's scrolling body, and the bar of buttons that stays under it. */
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import { COLUMN, space } from '@/theme/metrics';

import { WrapRow } from './Panel';

export const CENTRED: ViewStyle = { width: '100%', maxWidth: COLUMN, alignSelf: 'center' };

export function ScrollColumn({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={[CENTRED, styles.body]}>
      {children}
    </ScrollView>
  );
}

export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return <WrapRow style={[CENTRED, styles.bar]}>{children}</WrapRow>;
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.md },
  bar: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.inset,
  },
});
