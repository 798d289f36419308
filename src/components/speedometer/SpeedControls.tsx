/** Reset with its undo, the speed warning, and the mirrored view. */
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { useLayout } from '@/hooks/useLayout';
import { resetStats } from '@/stores/position';
import { useSettingsStore } from '@/stores/settings';
import { shownLimit } from '@/utils/speed/warning';

import { ActionButton } from '../ui/ActionButton';
import { WrapRow, GROW } from '../ui/Panel';
import { MirrorView } from './MirrorView';
import { WarningDialog } from './WarningDialog';

const UNDO_FOR_MS = 8000;

export function SpeedControls(): ReactElement {
  const { speed } = useStrings();
  const hasIcons = useLayout().column >= 370;
  const limit = useSettingsStore((state) => shownLimit(state.value));
  const [open, setOpen] = useState<'warning' | 'mirror' | null>(null);
  // A list, so that Undo brings everything back after more than one Reset.
  const [undos, setUndos] = useState<(() => void)[]>([]);
  const close = (): void => setOpen(null);

  useEffect(() => {
    if (undos.length === 0) return;
    const timer = setTimeout(() => setUndos([]), UNDO_FOR_MS);
    return () => clearTimeout(timer);
  }, [undos]);

  function undo(): void {
    [...undos].reverse().forEach((restore) => restore());
    setUndos([]);
  }

  return (
    <WrapRow>
      {undos.length > 0 && (
        <ActionButton
          label={speed.undo}
          icon="arrow-undo-outline"
          emphasis="filled"
          onPress={undo}
          style={styles.undo}
        />
      )}
      <ActionButton
        label={speed.reset}
        icon={hasIcons ? 'refresh-outline' : undefined}
        testID="speed-reset"
        onPress={() => setUndos([...undos, resetStats()])}
        style={GROW}
      />
      <ActionButton
        label={limit === null ? speed.warn : speed.warnAt(String(limit))}
        icon={hasIcons ? 'notifications-outline' : undefined}
        emphasis={limit === null ? 'plain' : 'tinted'}
        onPress={() => setOpen('warning')}
        style={GROW}
      />
      <ActionButton
        label={speed.mirror}
        icon={hasIcons ? 'swap-vertical-outline' : undefined}
        onPress={() => setOpen('mirror')}
        style={GROW}
      />
      {open === 'warning' && <WarningDialog onClose={close} />}
      {open === 'mirror' && <MirrorView onClose={close} />}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  undo: { width: '100%' },
});
