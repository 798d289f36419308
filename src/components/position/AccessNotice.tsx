/** Says why there is no good position, when the user can mend that. */
import type { ReactElement } from 'react';

import { useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import { canMendAccess, mendAccess } from '@/stores/tracker';

import { Notice } from '../ui/Notice';

export function AccessNotice(): ReactElement | null {
  const words = useStrings().access;
  const access = usePositionStore((state) => state.access);
  if (access === null || access === 'granted') return null;
  return canMendAccess ? (
    <Notice
      testID="access-notice"
      text={words[access]}
      action={{ label: words.mend[access], onPress: mendAccess }}
    />
  ) : (
    <Notice testID="access-notice" text={`${words[access]} ${words.inBrowser}`} />
  );
}
