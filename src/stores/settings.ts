/** The settings. */
import { SETTINGS_KEY } from '@/services/storage/keys';
import { settingsCodec } from '@/utils/stored/settingsCodec';

import { useLocaleStore } from './locale';
import { createStoredStore } from './storedStore';

export const [useSettingsStore, settingsJournal] = createStoredStore(
  SETTINGS_KEY,
  settingsCodec(useLocaleStore.getState().region),
);

export const changeSettings = settingsJournal.commit;
