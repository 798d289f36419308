/** A page's scrolling body, and the bar of buttons that stays under it. */
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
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

/** Under this height, as on a phone in landscape, the keyboard and the bar would leave no room for a field. */
const BAR_WITH_KEYBOARD_FROM = 500;

export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  const isHidden = useIsKeyboardUp() && height < BAR_WITH_KEYBOARD_FROM;
  return <WrapRow style={[CENTRED, styles.bar, isHidden && styles.hidden]}>{children}</WrapRow>;
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.md },
  hidden: { display: 'none' },
  bar: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.inset,
  },
});
