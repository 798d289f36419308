/** Every page's frame: the one header, the app-wide notices, and clearance from notches and the keyboard. */
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { usePalette, useStrings } from '@/hooks/usePreferences';
import { locationService } from '@/services/location';
import { BAR_TEXT_GROWTH, space, TOUCH } from '@/theme/metrics';

import { IconOnlyButton } from '../ui/ActionButton';
import { Label } from '../ui/Label';
import { PageBody } from './PageBody';
import { StorageNotice } from './StorageNotice';

interface ScreenProps {
  title: string;
  /** The list's toolbar. A page with one is the root, and has no way back. */
  toolbar?: ReactNode;
  /** A short state, such as the GPS badge, at the right end of the bar. */
  status?: ReactNode;
  /** No bar, only the way back, over the page's corner. */
  isBare?: boolean;
  children: ReactNode;
}

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({ title, toolbar, status, isBare, children }: ScreenProps): ReactElement {
  const { page, bar, rule, tint } = usePalette();
  const { common } = useStrings();
  const insets = useSafeAreaInsets();
  // The keyboard covers the home bar.
  const paddingBottom = useIsKeyboardUp() ? 0 : insets.bottom;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const back = <IconOnlyButton label={common.back} icon="arrow-back" onPress={goBack} />;
  // The bar's two ends are equally wide, to keep the title in the middle.
  const end = { minWidth: status ? 1.5 * TOUCH : TOUCH };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: page }]}>
      <View
        style={[
          sides,
          { paddingTop: insets.top },
          !isBare && [styles.ruled, { backgroundColor: bar, borderColor: rule }],
        ]}
      >
        {!isBare && (
          <View style={styles.header}>
            {!toolbar && <View style={[end, styles.start]}>{back}</View>}
            <Label
              size="lg"
              weight="600"
              role="heading"
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
              numberOfLines={toolbar ? 1 : 2}
              style={toolbar ? styles.rootTitle : styles.title}
            >
              {title}
            </Label>
            {toolbar ?? <View style={[end, styles.status]}>{status}</View>}
          </View>
        )}
      </View>
      {locationService.isSimulated && (
        <Label
          size="xs"
          tone="accent"
          weight="600"
          isCentred
          style={[styles.simulated, { backgroundColor: tint }]}
        >
          {common.simulated}
        </Label>
      )}
      <View testID="page" style={[styles.fill, sides, { paddingBottom }]}>
        <StorageNotice />
        <View style={styles.fill}>
          <PageBody>{children}</PageBody>
          {isBare && <View style={styles.corner}>{back}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ruled: { borderBottomWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.xs },
  title: { flex: 1, textAlign: 'center' },
  start: { alignItems: 'flex-start' },
  status: { alignItems: 'flex-end', maxWidth: '40%', paddingRight: space.inset },
  rootTitle: { flex: 1, marginLeft: space.inset },
  simulated: { padding: space.xs },
  corner: { position: 'absolute', top: space.xs, left: space.xs },
});
