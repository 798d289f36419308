/** Says when saved data could not be read or written, and lets the user erase what was damaged. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/hooks/usePreferences';
import type { Strings } from '@/i18n';
import { ask } from '@/stores/question';
import { resolveDamage, retryStorage, useStorageHealth } from '@/stores/storageHealth';
import { space } from '@/theme/metrics';

import { LinkRow } from '../ui/LinkRow';
import { Notice } from '../ui/Notice';
import { CENTRED } from '../ui/ScrollColumn';

async function confirmErase({ storage, common }: Strings): Promise<void> {
  const question = { title: storage.eraseTitle, body: storage.eraseBody, confirm: storage.erase };
  if (await ask({ ...question, cancel: common.cancel, isDestructive: true })) resolveDamage('erase');
}

export function StorageNotice(): ReactElement | null {
  const strings = useStrings();
  const { storage, common } = strings;
  const problem = useStorageHealth((health) => health.problem);
  if (!problem) return null;

  const retry = { action: { label: common.retry, onPress: retryStorage } };
  const damaged = {
    action: { label: storage.keepDamaged, onPress: () => resolveDamage('keep') },
    otherAction: { label: storage.erase, onPress: () => confirmErase(strings) },
  };
  const actions = { damaged, unreadable: retry, unwritten: retry, slow: retry, newer: {} };
  return (
    <View style={[CENTRED, styles.margin]}>
      <Notice testID="storage-notice" text={storage[problem]} {...actions[problem]} />
    </View>
  );
}

/** A row for Settings, there only while damaged text is kept. */
export function EraseDamagedRow(): ReactElement | null {
  const strings = useStrings();
  if (!useStorageHealth((health) => health.hasDamagedText)) return null;
  return (
    <LinkRow
      label={strings.storage.eraseDamaged}
      icon="trash-outline"
      onPress={() => confirmErase(strings)}
    />
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: space.md, paddingTop: space.sm },
});
