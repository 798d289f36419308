/** The device's language, region and clock form, read again on each return to the app. */
import { create } from 'zustand';

import { type DeviceLocale, readLocale } from '@/services/locale';

export const useLocaleStore = create<DeviceLocale>(readLocale);

export function refreshLocale(): void {
  useLocaleStore.setState(readLocale());
}
