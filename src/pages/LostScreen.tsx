/** A link that matches no route. */
import type { ReactElement } from 'react';

import { DeadEnd } from '@/components/frame/DeadEnd';
import { Screen } from '@/components/frame/Screen';
import { useStrings } from '@/hooks/usePreferences';

export function LostScreen(): ReactElement {
  const { trouble, appName } = useStrings();
  return (
    <Screen title={appName}>
      <DeadEnd title={trouble.missingTitle} hint={trouble.missingHint} />
    </Screen>
  );
}
