/** A layer over the whole app, and the dialog that sits in one. */
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, type ModalProps, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/usePreferences';
import { corner, space } from '@/theme/metrics';
import { SCRIM } from '@/theme/palette';

import { Label } from './Label';
import { WrapRow } from './Panel';

const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

interface OverlayProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

export function Overlay({ title, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

interface DialogProps extends OverlayProps {
  buttons: ReactNode;
  /** For a list that does its own scrolling, in place of `children`. */
  list?: ReactNode;
}

export function Dialog({ title, onClose, buttons, list, children }: DialogProps): ReactElement {
  const { bar, rule } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.centre, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}>
          <View style={[styles.box, { backgroundColor: bar, borderColor: rule }]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={[styles.scroller, list !== undefined && styles.whole]}
              contentContainerStyle={styles.body}
            >
              <Label size="lg" weight="600" role="heading">
                {title}
              </Label>
              {children}
            </ScrollView>
            {list}
            <WrapRow>{buttons}</WrapRow>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  box: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: corner.xl,
  },
  scroller: { flexGrow: 0 },
  whole: { flexShrink: 0 },
  body: { gap: space.md },
});
