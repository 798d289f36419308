/** Tells the user that the list is full. */
import { ask } from '@/stores/question';

import { useStrings } from './usePreferences';

export function useListFullAlert(): () => void {
  const { storage, common } = useStrings();
  return () => void ask({ title: storage.fullTitle, body: storage.full, confirm: common.ok });
}
