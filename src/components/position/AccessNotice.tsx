/** Says why there is no good position, when the user can fix that. */
import type { ReactElement } from 'react';

import { useStrings } from '@/hooks/usePreferences';
import { usePositionStore } from '@/stores/position';
import { canResolveAccess, resolveAccess } from '@/stores/tracker';

import { Notice } from '../ui/Notice';

export function AccessNotice(): ReactElement | null {
  const words = useStrings().access;
  const access = usePositionStore((state) => state.access);
  if (access === null || access === 'granted') return null;
  return canResolveAccess ? (
    <Notice
      testID="access-notice"
      text={words[access]}
      action={{ label: words.remedies[access], onPress: resolveAccess }}
    />
  ) : (
    <Notice testID="access-notice" text={`${words[access]} ${words.inBrowser}`} />
  );
}
