/** The speed warning: judges the speed on screen, and alerts once for each crossing. */
import { create } from 'zustand';

import { stringsFor } from '@/i18n';
import { sayAloud, vibrateOnce } from '@/services/speedAlert';
import { advanceWarning, NO_WARNING, shownLimit, type Warning } from '@/utils/speed/warning';

import { useLocaleStore } from './locale';
import { usePositionStore } from './position';
import { useSettingsStore } from './settings';

export const useWarningStore = create<Warning>(() => NO_WARNING);

export function updateWarning(): void {
  const settings = useSettingsStore.getState().value;
  const previous = useWarningStore.getState();
  const next = advanceWarning(previous, usePositionStore.getState().reading.speedMps, settings);
  if (next.isOver !== previous.isOver || next.hasFired !== previous.hasFired) useWarningStore.setState(next);
  if (!next.hasFired || previous.hasFired) return;

  vibrateOnce();
  if (!settings.speakWarning) return;
  const { speed, time } = stringsFor(settings.language, useLocaleStore.getState().languages);
  sayAloud(speed.spokenWarning(shownLimit(settings)!), time.locale);
}
