/** Says when saved data could not be read or written. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import { placesJournal, usePlacesStore } from '@/stores/places';
import { settingsJournal, useSettingsStore } from '@/stores/settings';
import { saveSnapshot, useSnapshotStore } from '@/stores/snapshot';
import { space } from '@/theme/metrics';

import { CENTRED } from '../ui/ScrollColumn';
import { Notice } from '../ui/Notice';

function retryAll(): void {
  void placesJournal.retry();
  void settingsJournal.retry();
  saveSnapshot();
}

function acceptDamage(): void {
  usePlacesStore.setState({ wasDamaged: false });
  useSettingsStore.setState({ wasDamaged: false });
}

export function StorageNotice(): ReactElement | null {
  const { storage, common } = useStrings();
  const problems = [
    usePlacesStore((state) => state.fault ?? (state.wasDamaged && 'damaged')),
    useSettingsStore((state) => state.fault ?? (state.wasDamaged && 'damaged')),
    useSnapshotStore((state) => state.writeFailed && 'unwritten'),
  ] as const;
  const problem = problems.find(Boolean);
  if (!problem) return null;

  const retry = { label: common.retry, onPress: retryAll };
  const actions = {
    damaged: { label: common.ok, onPress: acceptDamage },
    unreadable: retry,
    unwritten: retry,
    slow: retry,
    newer: undefined,
  };
  return (
    <View style={[CENTRED, styles.margin]}>
      <Notice testID="storage-notice" text={storage[problem]} action={actions[problem]} />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: space.md, paddingTop: space.sm },
});
